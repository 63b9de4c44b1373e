import type { Member } from '@models/accounts/User';
import { machines } from '@models/machines/Machine';
import {
  mayReadSource,
  SOURCE_MODULES,
  type SourceCard,
} from '@models/manuals/Source';
import { moduleBarrier } from '@models/plans/Entitlement';
import type { Ticket } from '@models/tickets/Ticket';
import {
  type Context,
  loadOrganization,
  loadVisible,
} from '@server/pipeline/context';

/** For staff: tells which sources the ticket's customer may read at its machine. */
export async function sharingOf(
  context: Context,
  { machineId, customerId }: Pick<Ticket, 'machineId' | 'customerId'>,
): Promise<(card: SourceCard) => boolean> {
  const [organization, machine] = await Promise.all([
    loadOrganization(context),
    loadVisible(context, machines, machineId),
  ]);
  const customer: Member = { ...context.caller, role: 'customer', customerId };
  return card =>
    card.modelIds.includes(machine.modelId) &&
    mayReadSource(customer, card, machine) &&
    !moduleBarrier(customer, organization, machine, SOURCE_MODULES[card.kind]);
}
