import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useUserSession } from '@context/ServicesContext';
import { refusalText } from '@i18n/messages';
import { recordOperatingHours } from '@models/maintenance/MaintenanceOperations';
import {
  completeWorkOrder,
  recordFieldWork,
} from '@models/workOrders/WorkOrderOperations';
import { useNavigator } from '@navigation/hooks';
import { useStoreSelector } from '@store/hooks';
import type { Confirmation } from '@viewmodels/common/ConfirmationViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { getHoursLane } from '@viewmodels/maintenance/HoursViewModel';
import { useQueued } from '@viewmodels/outbox/QueuedViewModel';

export interface UnsentLane {
  entryCount: number;
  /** Why the server refused the lane's first entry. */
  refusal: string | null;
  /** How many entries `requestDiscard` would delete. */
  discardCount: number;
  sendAgain(): void;
  requestDiscard(): void;
  discardDialog: Confirmation<unknown>['dialog'];
}

/** After these refusals, the server would also refuse every later entry of the lane. */
const CLOSED_REFUSALS = ['workOrderDone', 'workOrderCancelled'];

export function useUnsentLane(lane: string): UnsentLane {
  const { i18n } = useTranslation();
  const { outbox } = useUserSession();
  const [isConfirming, setIsConfirming] = useState(false);
  const entries = useStoreSelector(state => state.outbox.unsent).filter(
    entry => entry.lane === lane,
  );
  const refused = entries.filter(({ refusal }) => refusal);
  const reason = refused[0]?.refusal;
  const discardable =
    reason && CLOSED_REFUSALS.includes(reason.code) ? entries : refused;
  const resending = useTask(() =>
    Promise.all(refused.map(({ id }) => outbox.sendAgain(id))),
  );
  const discarding = useTask(async () => {
    await outbox.discard(discardable.map(({ id }) => id));
    setIsConfirming(false);
  });
  return {
    entryCount: entries.length,
    refusal: reason ? resending.error ?? refusalText(i18n, reason) : null,
    discardCount: discardable.length,
    sendAgain: resending.run,
    requestDiscard: () => setIsConfirming(true),
    discardDialog: {
      visible: isConfirming,
      busy: discarding.busy,
      error: discarding.error,
      onConfirm: discarding.run,
      onClose: () => setIsConfirming(false),
    },
  };
}

/** Opens the oldest refused entry's screen. A closed work order is in no list that would show its refusal. */
export function useRefusedWorkOpener(): (() => void) | null {
  const { navigate } = useNavigator();
  const refused = [
    ...useQueued(recordFieldWork),
    ...useQueued(completeWorkOrder),
    ...useQueued(recordOperatingHours),
  ].find(({ refusal }) => refusal);
  if (!refused) {
    return null;
  }
  const { machineId } = refused.payload;
  return refused.lane === getHoursLane(machineId)
    ? () => navigate('Machine', { machineId, tab: 'maintenance' })
    : () => navigate('WorkOrder', { workOrderId: refused.lane });
}
