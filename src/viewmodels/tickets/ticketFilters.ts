import {
  type Queue,
  QUEUE_STATUSES,
  type TicketFilters,
} from '@models/tickets/TicketQueues';
import { isFinished } from '@models/tickets/TicketStatus';

export type FilterField = keyof TicketFilters;

export const fieldsSetIn = (filters: TicketFilters): FilterField[] =>
  (Object.keys(filters) as FilterField[]).filter(
    field => filters[field] !== undefined,
  );

export const passesFilters = (
  filters: TicketFilters,
  ticket: TicketFilters,
): boolean =>
  fieldsSetIn(filters).every(field => ticket[field] === filters[field]);

/** Leaves out the filters that contradict the queue. */
export function filtersWithin(
  queue: Queue,
  filters: TicketFilters,
): TicketFilters {
  const fixesAssignee = queue === 'mine' || queue === 'unassigned';
  return {
    ...filters,
    status: QUEUE_STATUSES[queue].find(status => status === filters.status),
    assigneeId: fixesAssignee ? undefined : filters.assigneeId,
  };
}

/** The current queue, unless the filters ask for tickets that it cannot hold. */
export function queueHolding(filters: TicketFilters, current: Queue): Queue {
  if (passesFilters(filters, filtersWithin(current, filters))) {
    return current;
  }
  return filters.status && isFinished(filters.status) ? 'finished' : 'open';
}
