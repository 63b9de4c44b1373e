import { expect, test } from 'vitest';
import type { HistoryEvent } from '@models/history/HistoryEvent';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import { type QueuedMessage, weaveThread } from '@viewmodels/thread/threadRows';

const buildMessagePage = (times: number[], hasMore = false) => ({
  items: times.map(at => ({ id: `m${at}`, createdAt: at } as TicketMessage)),
  hasMore,
});
const buildEvent = (at: number, fields: Partial<HistoryEvent> = {}) =>
  ({ id: `e${at}`, at, kind: 'ticket.assigned', ...fields } as HistoryEvent);
const buildEventPage = (times: number[], hasMore = false) => ({
  items: times.map(at => buildEvent(at)),
  hasMore,
});

function summarizeRows(...args: Parameters<typeof weaveThread>) {
  const { rows, shortest } = weaveThread(...args);
  return [rows.map(({ id }) => id).join(' '), shortest];
}

test('rows run oldest first, with a reply ahead of the change it caused', () => {
  expect(
    summarizeRows(buildMessagePage([5, 2]), buildEventPage([5, 3]), []),
  ).toEqual(['opening m2 e3 m5 e5', null]);
});

test('rows reach back only as far as both lists do', () => {
  expect(
    summarizeRows(buildMessagePage([9, 7], true), buildEventPage([8, 1]), []),
  ).toEqual(['opening gap m7 e8 m9', 'messages']);
  expect(
    summarizeRows(
      buildMessagePage([9, 2], true),
      buildEventPage([8], true),
      [],
    ),
  ).toEqual(['opening gap e8 m9', 'events']);
});

test('the opening and a move each show once', () => {
  const changes = { machineId: { from: 'old', to: 'new' } };
  const items = [
    ...['old', 'new'].map(id =>
      buildEvent(2, { id, machineId: id, kind: 'ticket.moved', changes }),
    ),
    buildEvent(1, { kind: 'ticket.opened' }),
  ];
  const [rows] = summarizeRows(
    buildMessagePage([]),
    { items, hasMore: false },
    [],
  );
  expect(rows).toBe('opening new');
});

test('a queued message shows until it has arrived, here or elsewhere', () => {
  const queued = [
    { id: 'm1', result: null },
    { id: 'moved', result: { ticketId: 'other' } },
    { id: 'sent', result: { ticketId: 'this' } },
    { id: 'unsent', result: null },
  ].map(entry => ({ ...entry, lane: 'this' } as QueuedMessage));
  const [rows] = summarizeRows(
    buildMessagePage([1]),
    buildEventPage([]),
    queued,
  );
  expect(rows).toBe('opening m1 sent unsent');
});
