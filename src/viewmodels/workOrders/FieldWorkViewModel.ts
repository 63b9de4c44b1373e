import { useUserSession } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import type { QueuedFile } from '@models/common/OutboxEntry';
import { applyFieldChange, applySignOff } from '@models/workOrders/FieldWork';
import { isOpen, type WorkOrder } from '@models/workOrders/WorkOrder';
import {
  completeWorkOrder,
  type FieldChange,
  getReference,
  recordFieldWork,
  signOffSchema,
} from '@models/workOrders/WorkOrderOperations';
import { newId } from '@services/server/api';
import { type Task, useTask } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { type Queued, useQueued } from '@viewmodels/outbox/QueuedViewModel';

export interface FieldWork
  extends Task<[change: FieldChange, file?: QueuedFile], void> {
  canEdit: boolean;
}

/** Returns a function that applies this device's queued changes to a cached work order. */
export function useQueuedChanges(): (stored: WorkOrder) => WorkOrder {
  const userId = useMember().id;
  const changes = useQueued(recordFieldWork);
  const signOffs = useQueued(completeWorkOrder);
  return stored => {
    if (!isOpen(stored)) {
      return stored;
    }
    const isApplicable = ({ lane, refusal }: Queued): boolean =>
      lane === stored.id && !refusal;
    const changed = changes
      .filter(isApplicable)
      .reduce(
        (workOrder, { payload, files }) =>
          applyFieldChange(workOrder, payload.change, userId, files),
        stored,
      );
    const signOff = signOffs.find(isApplicable);
    return signOff
      ? applySignOff(changed, signOffSchema.parse(signOff.payload), userId)
      : changed;
  };
}

/** Every change goes through the outbox, in the work order's lane. */
export function useFieldWork(workOrder: WorkOrder): FieldWork {
  const { outbox } = useUserSession();
  const task = useTask((change: FieldChange, file?: QueuedFile) =>
    outbox.add(recordFieldWork, {
      id: newId(),
      lane: workOrder.id,
      payload: { ...getReference(workOrder), change },
      files: file && [file],
    }),
  );
  return { ...task, canEdit: isStaff(useMember()) && isOpen(workOrder) };
}
