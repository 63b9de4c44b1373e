import { Refusal } from '@models/common/Refusal';
import {
  eventId,
  historyEvents,
  historyHeads,
} from '@models/history/HistoryEvent';
import { eventsInOrder } from '@models/history/HistoryQueries';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import {
  deleteMachine,
  editMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { handle } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { restampTickets } from '@server/tickets/restamp';
import { loadMachineWithLog, machineReads } from './loadMachine';
import { recordMachine } from './recordMachine';
import { saveMachine } from './saveMachine';

/** A first owner may read the machine's own past. Tickets from before stay with staff. */
async function shareMachineEvents(
  work: UnitOfWork,
  { id, orgId, customerId }: Machine,
): Promise<void> {
  for (const event of await work.query(
    eventsInOrder({ orgId, machineId: id, topic: 'machine' }),
  )) {
    work.put(historyEvents, { ...event, customerId });
  }
}

export const upkeepHandlers = [
  handle(editMachine, {
    reads: machineReads,
    async apply(context, { machineId, ...fields }) {
      const { machine, log } = await loadMachineWithLog(context, machineId);
      if (!IN_SERVICE.includes(machine.state)) {
        throw new Refusal('machineArchived');
      }
      const after = { ...machine, ...fields };
      if (after.customerId !== machine.customerId) {
        if (machine.customerId) {
          throw new Refusal('ownerIsFixed');
        }
        await shareMachineEvents(context.work, after);
      }
      await restampTickets(context, machine, after);
      await recordMachine(context, log, 'machine.edited', {
        before: machine,
        after,
      });
      return null;
    },
  }),

  handle(deleteMachine, {
    reads: machineReads,
    async apply(context, { machineId }) {
      const { machine, log } = await loadMachineWithLog(context, machineId);
      if (!IN_SERVICE.includes(machine.state)) {
        throw new Refusal('machineArchived');
      }
      const hasHistory = log.head().seq > 1;
      if (hasHistory) {
        await recordMachine(context, log, 'machine.archived', {
          before: machine,
          after: { ...machine, state: 'archived' },
        });
      } else {
        await saveMachine(context.work, machine, null);
        context.work.remove(historyEvents, eventId(machineId, 1));
        context.work.remove(historyHeads, machineId);
      }
      return { archived: hasHistory };
    },
  }),

  handle(restoreMachine, {
    reads: machineReads,
    async apply(context, { machineId }) {
      const { machine, log } = await loadMachineWithLog(context, machineId);
      if (!IN_SERVICE.includes(machine.state)) {
        await recordMachine(context, log, 'machine.restored', {
          before: machine,
          after: { ...machine, state: 'active' },
        });
      }
      return null;
    },
  }),
];
