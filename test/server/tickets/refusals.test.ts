import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import type { Operation } from '@models/common/Operation';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import * as declared from '@models/tickets/TicketOperations';
import { type Newcomer, signUp } from '../../../dev/sample/actors';
import { eventsOf, raise, reply } from '../../support/tickets';
import {
  openWorkshop,
  overwrite,
  person,
  refusalOf,
  type Workshop,
} from '../../support/workshop';

const { ticketFieldsSchema: _, ...operations } = declared;
type Name = keyof typeof operations;

const FOR_CUSTOMERS = [
  'openTicket',
  'sendMessage',
  'changeStatus',
  'rateTicket',
];

let shop: Workshop;
let rival: Workshop;
let newcomer: Newcomer;
let payload;

const refusal = (actor: Newcomer, name: Name, fields = {}) =>
  refusalOf(
    actor.run(operations[name] as Operation, { ...payload, ...fields }),
  );

beforeAll(async () => {
  [shop, rival] = await Promise.all([openWorkshop(), openWorkshop()]);
  newcomer = await signUp(shop.server, person('Newcomer'));
  const { operator, agent, machineId } = shop;
  const otherId = await raise(operator, machineId);
  // Valid for every command, as each takes only its own fields.
  payload = {
    ticketId: await raise(operator, machineId),
    ticketIds: [otherId],
    otherId,
    intoId: otherId,
    machineId,
    toMachineId: machineId,
    messageId: randomUUID(),
    replyId: randomUUID(),
    assigneeId: null,
    title: 'Title',
    name: 'Name',
    body: 'Body',
    reason: 'Reason',
    priority: 'high',
    move: 'resolve',
    score: 5,
    following: true,
    target: { part: 'title' },
  };
  await agent.run(operations.storeSavedReply, payload);
});

describe.each(
  (Object.keys(operations) as Name[]).filter(name => name !== 'searchTickets'),
)('%s', name => {
  test('is refused outside the organisation', async () => {
    const outsider = name === 'rateTicket' ? rival.operator : rival.admin;
    expect(await refusal(outsider, name)).toBe('notFound');
    expect(await refusal(newcomer, name)).toBe('forbidden');
  });

  test('is refused to a customer who has no say', async () => {
    const [customer, code] = FOR_CUSTOMERS.includes(name)
      ? [shop.other.operator, 'notFound']
      : [shop.operator, 'forbidden'];
    expect(await refusal(customer, name)).toBe(code);
  });
});

const citation = { sourceId: 'a-r1', kind: 'document', title: 'A', page: 1 };

test.each<[Name, object]>([
  ['openTicket', { channel: 'phone' }],
  ['openTicket', { requesterId: 'someone-else' }],
  ['sendMessage', { audience: 'staff' }],
  ['sendMessage', { status: 'resolved' }],
  ['sendMessage', { citations: [citation] }],
  ['changeStatus', { move: 'resolve' }],
  ['changeStatus', { move: 'resume' }],
])('a customer cannot send %s with %j', async (name, fields) => {
  expect(await refusal(shop.operator, name, fields)).toBe('forbidden');
});

test('staff cannot rate their own work, and a newcomer cannot search', async () => {
  expect(await refusal(shop.admin, 'rateTicket')).toBe('forbidden');
  expect(await refusal(newcomer, 'searchTickets', { text: 'ram' })).toBe(
    'forbidden',
  );
});

test("another organisation's ticket or machine cannot be the second party", async () => {
  const own = await raise(rival.admin, rival.machineId);
  const fields = { ticketId: own, ticketIds: [own, payload.ticketId] };
  const names = ['linkTickets', 'mergeTicket', 'moveTicket', 'assignTickets'];
  for (const name of names as Name[]) {
    expect(await refusal(rival.admin, name, fields)).toBe('notFound');
  }
  expect(await eventsOf(payload.ticketId)).toHaveLength(1);
});

const ids = (count: number) => Array.from({ length: count }, (__, n) => `${n}`);
const { titleLength, textLength, files, bulkTickets } = TICKET_LIMITS;

test.each<[string, Name, object]>([
  ['a blank title', 'openTicket', { title: '  ' }],
  ['a long title', 'openTicket', { title: 'x'.repeat(titleLength + 1) }],
  ['an empty message', 'sendMessage', { body: ' \n' }],
  ['a long message', 'sendMessage', { body: 'x'.repeat(textLength + 1) }],
  ['too many files', 'sendMessage', { attachmentKeys: ids(files + 1) }],
  [
    'waiting by note',
    'sendMessage',
    { audience: 'staff', status: 'waiting_customer' },
  ],
  ['waiting with no message', 'changeStatus', { move: 'wait' }],
  ['a priority with no reason', 'changePriority', { reason: ' ' }],
  ['a duplicate with no reason', 'closeAsDuplicate', { reason: '' }],
  ['too many tickets', 'assignTickets', { ticketIds: ids(bulkTickets + 1) }],
  ['a path for an id', 'sendMessage', { ticketId: 'a/b' }],
])('%s is invalid', async (__, name, fields) => {
  expect(await refusal(shop.agent, name, fields)).toBe('invalid');
});

test('tickets need no module or plan, and take the longest message', async () => {
  const { orgId, operator, machineId } = rival;
  await overwrite(organizations, orgId, {
    enabledModules: [],
    freeModules: [],
  });
  const id = await raise(operator, machineId);
  const body = ids(textLength).join(' ').slice(0, textLength);
  expect(await refusalOf(reply(operator, id, body))).toBeNull();
});
