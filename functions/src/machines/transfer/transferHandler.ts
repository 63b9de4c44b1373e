import { union } from 'es-toolkit';
import { DateTime } from 'luxon';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import type { Machine } from '@models/machines/Machine';
import { NO_POSITION } from '@models/machines/Position';
import {
  transferMachine,
  type TransferReason,
} from '@models/machines/TransferOperations';
import { loadMachineWithLog, machineReads } from '@server/machines/loadMachine';
import {
  type MachineEventKind,
  recordMachine,
} from '@server/machines/recordMachine';
import { addMachineReferences } from '@server/machines/references';
import { resetSensorPanel } from '@server/telemetry/sensors';
import { closeTicketsForTransfer } from '@server/tickets/closeForTransfer';
import { handleAtDesk } from '@server/tickets/desk';
import { queueRestamp } from './restamp';

const EVENT_KINDS: Record<TransferReason, MachineEventKind> = {
  resale: 'machine.resold',
  takeBack: 'machine.takenBack',
  correction: 'machine.customerCorrected',
};

/** No time zone has a later date, so an admin's "today" is always accepted. */
const LATEST_TIME_ZONE = 'UTC+14';

function validateTransfer(
  machine: Machine,
  { fromCustomerId, transferDate }: PayloadOf<typeof transferMachine>,
  now: number,
): void {
  if (machine.state !== 'active') {
    throw new Refusal(
      machine.state === 'claimed' ? 'claimPending' : 'machineArchived',
    );
  }
  if (machine.customerId !== fromCustomerId) {
    throw new Refusal('editedMeanwhile');
  }
  const dayStart = DateTime.fromISO(transferDate, { zone: LATEST_TIME_ZONE });
  if (dayStart.toMillis() > now) {
    throw new Refusal('transferDateInFuture');
  }
}

export const transferHandler = handleAtDesk(transferMachine, {
  reads: machineReads,
  async apply(desk, transfer) {
    const { machineId, reason, fromCustomerId, toCustomerId, transferDate } =
      transfer;
    const { machine, log } = await loadMachineWithLog(desk, machineId);
    validateTransfer(machine, transfer, desk.now);
    await closeTicketsForTransfer(desk, machine);
    await resetSensorPanel(desk, machine);
    await addMachineReferences(desk, machine, {
      ...machine,
      customerId: toCustomerId,
    });

    const isCorrection = reason === 'correction';
    const before = isCorrection
      ? machine
      : { ...machine, subscriptionId: null };
    if (before.subscriptionId !== machine.subscriptionId) {
      // A separate event, because it names the previous customer's plan.
      await recordMachine(desk, log, 'machine.planChanged', {
        before: machine,
        after: before,
      });
    }
    await recordMachine(desk, log, EVENT_KINDS[reason], {
      before,
      after: {
        ...before,
        ...(!isCorrection && { site: '', ...NO_POSITION }),
        customerId: toCustomerId,
        transferredAt: desk.now,
        formerCustomerIds: union(machine.formerCustomerIds ?? [], [
          fromCustomerId,
        ]),
      },
      facts: { transferDate },
    });
    queueRestamp(desk, machine);
    return null;
  },
});
