import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import type { sendMessage } from '@models/tickets/TicketOperations';
import type { Queued } from '@viewmodels/outbox/QueuedViewModel';

export type QueuedMessage = Queued<typeof sendMessage>;

export type ThreadRow = { id: string } & (
  | { kind: 'opening' }
  /** Stands for what has not been loaded yet. */
  | { kind: 'gap' }
  | { kind: 'message'; message: TicketMessage }
  | { kind: 'event'; event: HistoryEvent }
  | { kind: 'queued'; entry: QueuedMessage }
);

/** Newest first. */
interface Loaded<T> {
  items: readonly T[];
  hasMore: boolean;
}

const reachOf = <T>(
  { items, hasMore }: Loaded<T>,
  timeOf: (item: T) => number,
): number => {
  const oldest = items.at(-1);
  return hasMore && oldest ? timeOf(oldest) : -Infinity;
};

/** The opening has a card of its own, and a move is in two machines' logs. */
const isWorthARow = ({ kind, changes, machineId }: HistoryEvent): boolean =>
  kind !== 'ticket.opened' &&
  (kind !== 'ticket.moved' || changes.machineId?.to === machineId);

interface Woven {
  rows: ThreadRow[];
  /** The list whose next page would show more. */
  shortest: 'messages' | 'events' | null;
}

/** Oldest first, and only as far back as both lists reach, so that nothing is missing between two rows. */
export function weaveThread(
  messages: Loaded<TicketMessage>,
  events: Loaded<HistoryEvent>,
  queued: readonly QueuedMessage[],
): Woven {
  const messageReach = reachOf(messages, ({ createdAt }) => createdAt);
  const reach = Math.max(
    messageReach,
    reachOf(events, ({ at }) => at),
  );
  const isWhole = reach === -Infinity;

  // The sort is stable, so a reply stays ahead of the status change that it caused.
  const past = [
    ...events.items.filter(isWorthARow).map(event => ({
      kind: 'event' as const,
      id: event.id,
      at: event.at,
      event,
    })),
    ...messages.items.map(message => ({
      kind: 'message' as const,
      id: message.id,
      at: message.createdAt,
      message,
    })),
  ]
    .filter(({ at }) => at >= reach)
    .reverse()
    .sort((a, b) => a.at - b.at);

  const arrived = new Set(messages.items.map(({ id }) => id));
  const coming = queued
    .filter(({ id }) => !arrived.has(id))
    .filter(
      ({ result, lane }) =>
        !result || (result.ticketId === lane && result.number !== null),
    )
    .map(entry => ({ kind: 'queued' as const, id: entry.id, entry }));

  const shorter = reach === messageReach ? 'messages' : 'events';
  return {
    rows: [
      { kind: 'opening', id: 'opening' },
      ...(isWhole ? [] : [{ kind: 'gap' as const, id: 'gap' }]),
      ...past,
      ...coming,
    ],
    shortest: isWhole ? null : shorter,
  };
}
