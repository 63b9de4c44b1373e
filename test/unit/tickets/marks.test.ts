import { expect, test } from 'vitest';
import { isPresent, PRESENCE_RENEWAL_MS } from '@models/tickets/Presence';
import { isUnread, latestActivityAt } from '@models/tickets/ReadMark';

const ticket = { lastActivity: { at: 10, by: 'operator' } };
const noted = { lastNote: { at: 20, by: 'colleague' } };

test("a ticket is unread until the mark reaches another's latest activity", () => {
  expect(isUnread('agent', ticket, null, null)).toBe(true);
  expect(isUnread('agent', ticket, null, { readThrough: 10 })).toBe(false);
  expect(isUnread('agent', ticket, noted, { readThrough: 10 })).toBe(true);
  const readThrough = latestActivityAt(ticket, noted);
  expect(isUnread('agent', ticket, noted, { readThrough })).toBe(false);
});

test('whoever wrote last has nothing unread', () => {
  expect(isUnread('operator', ticket, null, null)).toBe(false);
  expect(isUnread('colleague', ticket, noted, null)).toBe(false);
});

test('presence outlasts one lost renewal, and not two', () => {
  expect(isPresent({ seenAt: 0 }, 2 * PRESENCE_RENEWAL_MS)).toBe(true);
  expect(isPresent({ seenAt: 0 }, 3 * PRESENCE_RENEWAL_MS)).toBe(false);
});
