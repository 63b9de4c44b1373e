import { partition } from 'es-toolkit';
import { profiles } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { assignTicket, assignTickets } from '@models/tickets/TicketOperations';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { UNFINISHED_STATUSES } from '@models/tickets/TicketStatus';
import type { Context } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';
import { type Desk, handleAtDesk, loadCase, ticketReads } from './desk';
import { isActiveStaff } from './ticketAlerts';
import type { TicketCase } from './ticketCase';

const assigneeReads = (assigneeId: string | null): Read[] =>
  assigneeId ? [[profiles, assigneeId]] : [];

export async function requireAssignable(
  { work, caller }: Context,
  assigneeId: string | null,
): Promise<void> {
  if (!assigneeId) {
    return;
  }
  const profile = await work.get(profiles, assigneeId);
  if (!profile || !isActiveStaff(profile, caller.orgId)) {
    throw new Refusal('notAnAgent');
  }
  work.guard(profiles, profile);
}

const isClosed = ({ ticket }: TicketCase): boolean =>
  ticket.status === 'closed';

function assign(ticketCase: TicketCase, to: string | null): void {
  const from = ticketCase.ticket.assigneeId;
  if (from === to) {
    return;
  }
  ticketCase.record('ticket.assigned', {
    changes: { assigneeId: { from, to } },
  });
  ticketCase.update({ assigneeId: to });
  if (to) {
    ticketCase.advance(ticketCase.plan({ kind: 'assign' }));
  }
}

/** Unassigns one page of the unfinished tickets of `assigneeId`, and returns how many. */
export async function releaseTickets(
  desk: Desk,
  assigneeId: string,
): Promise<number> {
  const { orgId } = desk.caller;
  const assigned = await desk.work.query(
    ticketsByUrgency({ orgId, assigneeId, status: UNFINISHED_STATUSES }),
  );
  const cases = await Promise.all(assigned.map(({ id }) => loadCase(desk, id)));
  cases.forEach(ticketCase => assign(ticketCase, null));
  return cases.length;
}

export const assignmentHandlers = [
  handleAtDesk(assignTicket, {
    reads: payload => [
      ...ticketReads(payload),
      ...assigneeReads(payload.assigneeId),
    ],
    async apply(desk, { ticketId, assigneeId }) {
      const ticketCase = await loadCase(desk, ticketId);
      await requireAssignable(desk, assigneeId);
      if (isClosed(ticketCase)) {
        throw new Refusal('wrongStatus');
      }
      assign(ticketCase, assigneeId);
      return null;
    },
  }),

  handleAtDesk(assignTickets, {
    reads: ({ ticketIds, assigneeId }) => [
      ...ticketIds.flatMap(ticketId => ticketReads({ ticketId })),
      ...assigneeReads(assigneeId),
    ],
    async apply(desk, { ticketIds, assigneeId }) {
      const cases = await Promise.all(ticketIds.map(id => loadCase(desk, id)));
      await requireAssignable(desk, assigneeId);
      const [skipped, assignable] = partition(cases, isClosed);
      assignable.forEach(ticketCase => assign(ticketCase, assigneeId));
      return { skippedIds: skipped.map(({ ticket }) => ticket.id) };
    },
  }),
];
