import {
  changesBetween,
  type HistoryEvent,
} from '@models/history/HistoryEvent';
import { customers } from '@models/machines/Customer';
import type { Machine } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { formatPosition, getPosition } from '@models/machines/Position';
import { subscriptions } from '@models/plans/Subscription';
import type { MachineLog } from '@server/history/machineLog';
import { applyMachineState } from '@server/maintenance/machineState';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { saveMachine } from './saveMachine';

export type MachineEventKind = `machine.${
  | 'added'
  | 'claimed'
  | 'confirmed'
  | 'rejected'
  | 'edited'
  | 'planChanged'
  | 'resold'
  | 'takenBack'
  | 'customerCorrected'
  | 'archived'
  | 'restored'}`;

interface MachineChange {
  before: Machine | null;
  after: Machine;
  facts?: HistoryEvent['facts'];
}

const LOGGED_FIELDS = [
  'serial',
  'model',
  'customerId',
  'installDate',
  'plan',
  'state',
] as const;

/** Models and plans are logged by the name they had then. Loading them also proves they are ours. */
async function describe(
  context: Context,
  machine: Machine,
): Promise<
  Machine & {
    model: string;
    plan: string | null;
    customer: string;
    position: string;
  }
> {
  const [model, plan, customer] = await Promise.all([
    loadInOrganization(context, machineModels, machine.modelId),
    machine.subscriptionId
      ? loadInOrganization(context, subscriptions, machine.subscriptionId)
      : null,
    machine.customerId
      ? loadInOrganization(context, customers, machine.customerId)
      : null,
  ]);
  return {
    ...machine,
    model: model.name,
    plan: plan?.name ?? null,
    customer: customer?.name ?? '',
    position: formatPosition(getPosition(machine)),
  };
}

/** Saves a machine and logs what changed. Where nothing did, it gives null and logs nothing. */
export async function recordMachine(
  context: Context,
  log: MachineLog,
  kind: MachineEventKind,
  { before, after, facts }: MachineChange,
): Promise<HistoryEvent | null> {
  const [was, is] = await Promise.all([
    before && describe(context, before),
    describe(context, after),
    saveMachine(context.work, before, after),
  ]);
  const changes = changesBetween(was, is, LOGGED_FIELDS);
  const texts = Object.fromEntries(
    (['site', 'position', 'customer'] as const)
      .filter(field => is[field] !== (was?.[field] ?? ''))
      .map(field => [field, is[field]]),
  );
  if (Object.keys({ ...changes, ...texts }).length === 0) {
    return null;
  }
  const event = log.append({
    kind,
    refId: after.id,
    customerId: after.customerId,
    facts: { serial: after.serial, ...facts },
    changes,
    texts,
  });
  if (before) {
    await applyMachineState(context, before, after);
  }
  return event;
}
