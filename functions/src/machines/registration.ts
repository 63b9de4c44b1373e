import { randomUUID } from 'node:crypto';
import { STAFF_ROLES } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import {
  eventId,
  type HistoryEvent,
  historyEvents,
} from '@models/history/HistoryEvent';
import { type Machine, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import {
  addMachine,
  claimMachine,
  decideClaim,
  type MachineFields,
} from '@models/machines/MachineOperations';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { newLog, openLog } from '@server/history/machineLog';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { loadMachineWithLog, machineReads } from './loadMachine';
import { recordMachine } from './recordMachine';

async function register(
  context: Context,
  fields: MachineFields,
  state: 'active' | 'claimed',
): Promise<{ machineId: string; event: HistoryEvent | null }> {
  const machine: Machine = {
    ...fields,
    id: randomUUID(),
    orgId: context.caller.orgId,
    lat: null,
    lng: null,
    operatingHours: 0,
    subscriptionId: null,
    state,
    createdAt: context.now,
  };
  const kind = state === 'claimed' ? 'machine.claimed' : 'machine.added';
  const event = await recordMachine(
    context,
    newLog(context, machine.id),
    kind,
    { before: null, after: machine },
  );
  return { machineId: machine.id, event };
}

/** Logs, for staff alone, that a customer tried to register a machine that is not theirs. */
async function logContestedClaim(
  context: Context,
  machineId: string,
  serial: string,
): Promise<HistoryEvent> {
  const [machine, log] = await Promise.all([
    context.work.get(machines, machineId),
    openLog(context, machineId),
  ]);
  if (machine?.customerId === context.caller.customerId) {
    throw new Refusal('duplicateSerial', { serial });
  }
  return log.append({
    kind: 'machine.claimContested',
    refId: machineId,
    customerId: null,
    audience: 'staff',
    facts: { serial, claimantCustomerId: context.caller.customerId },
  });
}

export const registrationHandlers = [
  handle(addMachine, {
    async apply(context, fields) {
      const { machineId } = await register(context, fields, 'active');
      return { machineId };
    },
  }),

  handle(claimMachine, {
    async apply(context, fields) {
      const { orgId, customerId } = context.caller;
      const [holder, staffIds] = await Promise.all([
        context.work.get(
          uniqueKeys,
          uniqueKeyId(orgId, machines, fields.serial),
        ),
        idsWithRole(context, STAFF_ROLES),
        loadInOrganization(context, machineModels, fields.modelId),
      ]);
      const { machineId, event } = holder
        ? {
            machineId: null,
            event: await logContestedClaim(
              context,
              holder.recordId,
              fields.serial,
            ),
          }
        : await register(context, { ...fields, customerId }, 'claimed');
      if (event) {
        raiseAlert(context, event, staffIds);
      }
      return { machineId };
    },
  }),

  handle(decideClaim, {
    reads: machineReads,
    async apply(context, { machineId, confirmed }) {
      const [{ machine, log }, claim] = await Promise.all([
        loadMachineWithLog(context, machineId),
        context.work.get(historyEvents, eventId(machineId, 1)),
      ]);
      if (machine.state !== 'claimed') {
        throw new Refusal('claimDecided');
      }
      const decision = await recordMachine(
        context,
        log,
        confirmed ? 'machine.confirmed' : 'machine.rejected',
        {
          before: machine,
          after: { ...machine, state: confirmed ? 'active' : 'rejected' },
        },
      );
      if (decision && claim) {
        raiseAlert(context, decision, [claim.actor.id]);
      }
      return null;
    },
  }),
];
