import { expect, test } from 'vitest';
import { matching } from '@models/common/QueryMatch';
import { foldTicket } from '@models/sla/TicketClocks';
import { storedStanding, type Ticket } from '@models/tickets/Ticket';
import { type Queue, queueQuery } from '@models/tickets/TicketQueues';
import { at, ticket } from '../sla/support';

const agent = {
  id: 'me',
  orgId: 'o',
  role: 'agent',
  customerId: null,
} as const;

const row = (id, course, fields = {}) =>
  ({
    id,
    orgId: 'o',
    customerId: 'north',
    assigneeId: null,
    ...storedStanding(foldTicket(course, at(0))),
    ...fields,
  } as Ticket);

const ROWS = [
  row('resolved first', ticket({ 10: 'resolve', 40: 'close' })),
  row('resolved last', ticket({ 20: 'resolve' }), { assigneeId: 'me' }),
  row('paused', ticket({ 5: 'wait' }), { assigneeId: 'me' }),
  row('paused too late', ticket({ 250: 'wait' }), { assigneeId: 'other' }),
  row('low', ticket({}, { priority: 'low' }), { customerId: 'south' }),
  row('high', ticket()),
];

const listed = (queue: Queue, minute = 300, filters = {}, member = {}) =>
  matching(
    queueQuery(queue, { ...agent, ...member }, at(minute), filters),
    ROWS,
  ).map(({ id }) => id);

test.each<[Queue, string[]]>([
  ['open', ['high', 'paused too late', 'low', 'paused']],
  ['mine', ['paused']],
  ['unassigned', ['high', 'low']],
  ['waiting', ['paused too late', 'paused']],
  ['atRisk', ['high', 'paused too late']],
  ['finished', ['resolved last', 'resolved first']],
])('the queue %s holds %j', (queue, ids) => {
  expect(listed(queue)).toEqual(ids);
});

test('a ticket becomes at risk by time alone', () => {
  expect([listed('atRisk', 47), listed('atRisk', 48)]).toEqual([[], ['high']]);
});

test("filters narrow a queue, and never widen a customer's scope", () => {
  const south = { customerId: 'south' };
  expect(listed('open', 0, south)).toEqual(['low']);
  expect(listed('open', 0, { status: 'open', priority: 'high' })).toEqual([
    'high',
  ]);
  expect(
    listed('open', 0, south, { role: 'customer', customerId: 'north' }),
  ).not.toContain('low');
});
