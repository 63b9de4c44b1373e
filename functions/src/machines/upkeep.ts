import { Refusal } from '@models/common/Refusal';
import {
  eventId,
  historyEvents,
  historyHeads,
} from '@models/history/HistoryEvent';
import { eventsNewestFirst } from '@models/history/HistoryQueries';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import {
  deleteMachine,
  editMachine,
  restoreMachine,
} from '@models/machines/MachineOperations';
import { NO_POSITION } from '@models/machines/Position';
import {
  addMissingModelPlans,
  switchModelPlans,
} from '@server/maintenance/laterMachines';
import { handle } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import { restampTickets } from '@server/tickets/restamp';
import { loadMachineWithLog, machineReads } from './loadMachine';
import { recordMachine } from './recordMachine';
import { addMachineReferences } from './references';
import { saveMachine } from './saveMachine';
import { queueRestamp, RESTAMP_BATCH_SIZE } from './transfer/restamp';

/** Includes the events that name a site or plan, which the restamp effect leaves behind. */
async function shareMachineEvents(
  work: UnitOfWork,
  { id, orgId, customerId }: Machine,
): Promise<void> {
  const query = eventsNewestFirst({
    orgId,
    machineId: id,
    topic: 'machine',
    customerId: null,
  });
  for (const event of await work.query({
    ...query,
    pageSize: RESTAMP_BATCH_SIZE,
  })) {
    work.put(historyEvents, { ...event, customerId });
  }
}

export const upkeepHandlers = [
  handle(editMachine, {
    reads: machineReads,
    async apply(context, { machineId, position, ...fields }) {
      const { machine, log } = await loadMachineWithLog(context, machineId);
      if (!IN_SERVICE.includes(machine.state)) {
        throw new Refusal('machineArchived');
      }
      const after = {
        ...machine,
        ...fields,
        ...(position === null ? NO_POSITION : position),
      };
      if (after.customerId !== machine.customerId) {
        if (machine.customerId) {
          throw new Refusal('ownerIsFixed');
        }
        await shareMachineEvents(context.work, after);
        queueRestamp(context, machine);
      }
      await addMachineReferences(context, machine, after);
      await restampTickets(context, machine, after);
      await recordMachine(context, log, 'machine.edited', {
        before: machine,
        after,
      });
      if (after.modelId !== machine.modelId) {
        await switchModelPlans(context, after);
      }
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
        const after: Machine = { ...machine, state: 'active' };
        await recordMachine(context, log, 'machine.restored', {
          before: machine,
          after,
        });
        await addMissingModelPlans(context, after);
      }
      return null;
    },
  }),
];
