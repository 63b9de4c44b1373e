import { isStaff } from '@models/accounts/Access';
import { MINUTE } from '@models/common/Time';
import { customers } from '@models/machines/Customer';
import { type Machine, machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import { isUnread, markId, readMarks } from '@models/tickets/ReadMark';
import type { Ticket } from '@models/tickets/Ticket';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { statusAt } from '@models/tickets/TicketMoves';
import type { TicketStatus } from '@models/tickets/TicketStatus';
import { useNavigator } from '@navigation/hooks';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useMember,
  useNow,
  usePersonName,
} from '@viewmodels/common/SessionViewModel';
import type { QueuedTicket } from './TicketRowsViewModel';

type Placed = Pick<Machine, 'serial' | 'modelId' | 'customerId'>;

export interface Whereabouts {
  /** Serial and model. */
  machine: string;
  /** Empty for the customer's own people. */
  customer: string;
}

function useWhereabouts(placed: Placed | null): Whereabouts {
  const customerId = isStaff(useMember()) ? placed?.customerId : null;
  const model = useRecord(machineModels, placed?.modelId).record;
  return {
    machine: [placed?.serial, model?.name].filter(Boolean).join(' · '),
    customer: useRecord(customers, customerId).record?.name ?? '',
  };
}

interface TicketSummary extends Whereabouts {
  status: TicketStatus;
  assignee: string;
  unread: boolean;
  tags: string[];
}

export function useTicketCard(ticket: Ticket): TicketSummary {
  const member = useMember();
  const internals = useRecord(
    ticketInternals,
    isStaff(member) ? ticket.id : null,
  );
  const mark = useRecord(readMarks, markId(member.id, ticket.id));
  return {
    ...useWhereabouts(ticket),
    status: statusAt(ticket, useNow(MINUTE)),
    assignee: usePersonName(ticket.assigneeId),
    unread:
      mark.phase !== 'loading' &&
      internals.phase !== 'loading' &&
      isUnread(member.id, ticket, internals.record, mark.record),
    tags: internals.record?.tags ?? [],
  };
}

export function useUnsentTicketCard({
  payload,
}: QueuedTicket): Whereabouts & { edit(): void } {
  const navigator = useNavigator();
  return {
    ...useWhereabouts(useRecord(machines, payload.machineId).record),
    edit: () => navigator.navigate('NewTicket', { ticketId: payload.ticketId }),
  };
}
