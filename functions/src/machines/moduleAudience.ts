import type { Audience } from '@models/accounts/Access';
import type { Module } from '@models/accounts/Organization';
import type { Machine } from '@models/machines/Machine';
import { moduleBarrier } from '@models/plans/Entitlement';
import { type Context, loadOrganization } from '@server/pipeline/context';

/** Who may read an event of `module`: the machine's customer only if they can use the module on it. */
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
