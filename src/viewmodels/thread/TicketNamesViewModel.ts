import { customers } from '@models/machines/Customer';
import { machineModels } from '@models/machines/MachineModel';
import type { Ticket } from '@models/tickets/Ticket';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { usePersonName } from '@viewmodels/common/SessionViewModel';

type TicketNames = Record<
  'model' | 'customer' | 'requester' | 'assignee',
  string
>;

/** Each is empty while it loads, and where the ticket has none. */
export function useTicketNames(ticket: Ticket | null): TicketNames {
  return {
    model: useRecord(machineModels, ticket?.modelId).record?.name ?? '',
    customer: useRecord(customers, ticket?.customerId).record?.name ?? '',
    requester: usePersonName(ticket?.requester?.id),
    assignee: usePersonName(ticket?.assigneeId),
  };
}
