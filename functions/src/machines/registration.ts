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
  type MachineFormFields,
} from '@models/machines/MachineOperations';
import { NO_POSITION } from '@models/machines/Position';
import { idsWithRole, raiseAlert } from '@server/alerts/raiseAlert';
import { newLog, openLog } from '@server/history/machineLog';
import {
  addMissingModelPlans,
  copyModelPlans,
  loadModelPlans,
} from '@server/maintenance/laterMachines';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { loadMachineWithLog, machineReads } from './loadMachine';
import { recordMachine } from './recordMachine';
import { addMachineReferences } from './references';

export async function registerMachine(
  context: Context,
  { position, ...fields }: MachineFormFields,
  state: 'active' | 'claimed',
): Promise<{ machineId: string; event: HistoryEvent | null }> {
  const machine: Machine = {
    ...fields,
    ...(position ?? NO_POSITION),
    id: randomUUID(),
    orgId: context.caller.orgId,
    operatingHours: 0,
    subscriptionId: null,
    state,
    createdAt: context.now,
  };
  const kind = state === 'claimed' ? 'machine.claimed' : 'machine.added';
  const [event] = await Promise.all([
    recordMachine(context, newLog(context, machine.id), kind, {
      before: null,
      after: machine,
    }),
    addMachineReferences(context, null, machine),
  ]);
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
    // Machines of one model write the same entitlement and model plans.
    getContendedId: ({ modelId }) => modelId,
    async apply(context, fields) {
      const [{ machineId }, plans] = await Promise.all([
        registerMachine(context, fields, 'active'),
        loadModelPlans(context, fields.modelId),
      ]);
      await copyModelPlans(
        context,
        await loadInOrganization(context, machines, machineId),
        plans,
      );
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
        : await registerMachine(context, { ...fields, customerId }, 'claimed');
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
      if (confirmed) {
        await addMissingModelPlans(context, { ...machine, state: 'active' });
      }
      if (decision && claim) {
        raiseAlert(context, decision, [claim.actor.id]);
      }
      return null;
    },
  }),
];
