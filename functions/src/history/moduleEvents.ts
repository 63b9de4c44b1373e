import type { Audience } from '@models/accounts/Access';
import type { Module } from '@models/accounts/Organization';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { Machine } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import { type Context, loadOrganization } from '@server/pipeline/context';
import { type EventDraft, newLog } from './machineLog';

/** `everyone` if the machine's customer can use `module` on it now. */
export async function getModuleAudience(
  context: Context,
  machine: Machine,
  module: Module,
): Promise<Audience> {
  const barrier = moduleBarrier(
    { ...context.caller, role: 'customer', customerId: machine.customerId },
    await loadOrganization(context),
    machine,
    module,
  );
  return barrier ? 'staff' : 'everyone';
}

/**
 * Appends an event that the machine's customer may read only if they can use `module` on it now.
 * Requires the machine's history head to be loaded.
 */
export async function appendModuleEvent(
  context: Context,
  machine: Machine,
  module: Module,
  draft: Omit<EventDraft, 'audience'>,
): Promise<HistoryEvent> {
  const audience = await getModuleAudience(context, machine, module);
  return newLog(context, machine.id).append({ ...draft, audience });
}
