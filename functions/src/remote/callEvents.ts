import { Refusal } from '@models/common/Refusal';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import {
  type ArSession,
  arSessions,
  CALL_LIMITS,
} from '@models/remote/ArSession';
import type { TicketEventKind } from '@models/tickets/TicketEvents';
import type { EventDraft } from '@server/history/machineLog';
import { type Desk, loadCase } from '@server/tickets/desk';

/** Stores `session`, with an event about it on its ticket. */
export async function saveWithEvent(
  desk: Desk,
  session: ArSession,
  kind: TicketEventKind,
  { facts, texts }: Pick<EventDraft, 'facts' | 'texts'> = {},
): Promise<HistoryEvent> {
  const ticketCase =
    desk.cases.find(({ ticket }) => ticket.id === session.ticketId) ??
    (await loadCase(desk, session.ticketId));
  const event = ticketCase.record(kind, {
    facts: { ...facts, sessionId: session.id },
    texts,
  });
  const eventIds = [...session.eventIds, event.id];
  desk.work.put(arSessions, { ...session, eventIds });
  return event;
}

/** For the events that a user can repeat. */
export function requireEventCapacity({ eventIds }: ArSession): void {
  if (eventIds.length >= CALL_LIMITS.eventCount) {
    throw new Refusal('callLimitReached');
  }
}
