import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { assignPlan } from '@models/plans/PlanOperations';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { TICKET_LIMITS } from '@models/tickets/TicketLimits';
import {
  assignTicket,
  assignTickets,
  closeAsDuplicate,
  deleteSavedReply,
  followTicket,
  linkTickets,
  mergeTicket,
  moveTicket,
  storeSavedReply,
  tagTicket,
} from '@models/tickets/TicketOperations';
import { savedRepliesByName } from '@models/tickets/TicketQueries';
import {
  eventsOf,
  note,
  raise,
  reply,
  resolve,
  threadOf,
  ticketOf,
} from '../../support/tickets';
import {
  openWorkshop,
  refusalOf,
  stored,
  storedAll,
  type Workshop,
} from '../../support/workshop';
import { termsOf } from '../../unit/sla/support';
import { addPlan, setPolicy } from '../plans/support';
import {
  anotherMachine,
  at,
  badgeAt,
  expectSoundHistory,
  storyOf,
} from './support';

let shop: Workshop;
let secondId: string;
beforeAll(async () => {
  shop = await openWorkshop();
  secondId = await anotherMachine(shop, 'SN-003');
});

const open = (machineId = shop.machineId) =>
  raise(shop.operator, machineId, { at: at(0) });

test('bulk assignment spans machines, and skips closed tickets', async () => {
  const { admin, agent } = shop;
  const [one, two, three] = [await open(), await open(), await open(secondId)];
  const closed = await open();
  await agent.run(closeAsDuplicate, { ticketId: closed, reason: 'Sent twice' });
  const ticketIds = [one, two, three, closed, one];

  expect(
    await admin.run(assignTickets, { ticketIds, assigneeId: agent.id }),
  ).toEqual({ skippedIds: [closed] });
  for (const id of [one, two, three]) {
    expect((await ticketOf(id)).assigneeId).toBe(agent.id);
    expect(await storyOf(id)).toHaveLength(3);
  }
  expect((await eventsOf(closed)).at(-1)).toMatchObject({
    changes: { status: { to: 'closed' } },
    texts: { reason: { value: 'Sent twice' } },
  });
  await expectSoundHistory(shop.machineId);
});

test('a ticket goes only to staff of its organisation, and can be given back', async () => {
  const { agent, operator } = shop;
  const [ticketId, rival] = await Promise.all([open(), openWorkshop()]);
  const assignTo = (assigneeId: string | null) =>
    refusalOf(agent.run(assignTicket, { ticketId, assigneeId }));

  expect(await assignTo(operator.id)).toBe('notAnAgent');
  expect(await assignTo(rival.agent.id)).toBe('notAnAgent');
  await assignTo(agent.id);
  await assignTo(null);
  expect(await ticketOf(ticketId)).toMatchObject({
    assigneeId: null,
    status: 'in_progress',
  });
});

test('tags ignore case, two agents’ changes both hold, and there is a limit', async () => {
  const { agent, admin } = shop;
  const ticketId = await open();
  await agent.run(tagTicket, {
    ticketId,
    add: [' Warranty ', 'WARRANTY', 'x'],
  });
  await Promise.all([
    agent.run(tagTicket, { ticketId, add: ['hydraulics'] }),
    admin.run(tagTicket, { ticketId, remove: ['X'] }),
  ]);
  const add = Array.from({ length: TICKET_LIMITS.tags }, (_, n) => `tag ${n}`);

  expect(await refusalOf(agent.run(tagTicket, { ticketId, add }))).toBe(
    'tooManyTags',
  );
  expect(await stored(ticketInternals, ticketId)).toMatchObject({
    tags: ['warranty', 'hydraulics'],
  });
});

test('a link shows on both tickets, once, until it is taken away', async () => {
  const [ticketId, otherId] = [await open(), await open(secondId)];
  await shop.agent.run(linkTickets, { ticketId, otherId });
  await shop.agent.run(linkTickets, { ticketId: otherId, otherId: ticketId });
  expect((await ticketOf(otherId)).links).toMatchObject([
    { kind: 'related', ticketId },
  ]);

  await shop.agent.run(linkTickets, { ticketId, otherId, linked: false });
  for (const id of [ticketId, otherId]) {
    expect((await ticketOf(id)).links).toEqual([]);
    expect((await storyOf(id)).slice(1)).toEqual([
      'ticket.linked',
      'ticket.unlinked',
    ]);
  }
});

test('a merge keeps the earliest deadline, the breach and the followers, and moves no message', async () => {
  const { agent, admin, operator, machineId } = shop;
  const ticketId = await raise(operator, secondId, {
    priority: 'high',
    at: at(0),
  });
  await reply(operator, ticketId, 'Before', { at: at(1) });
  await admin.run(followTicket, { ticketId, following: true });
  const intoId = await open();
  await agent.run(mergeTicket, { ticketId, intoId }, { at: at(70) });

  expect(await ticketOf(ticketId)).toMatchObject({
    status: 'closed',
    mergedInto: intoId,
  });
  expect(await ticketOf(intoId)).toMatchObject({
    responseDueAt: at(60),
    resolveDueAt: at(480),
    links: [{ kind: 'mergedFrom', ticketId }],
  });
  expect(await stored(ticketInternals, intoId)).toMatchObject({
    followerIds: [admin.id],
  });
  expect(await storyOf(ticketId)).toContain('sla.breach');
  expect(await expectSoundHistory(secondId)).toContainEqual(
    expect.objectContaining({ kind: 'ticket.mergedInto', refId: ticketId }),
  );
  expect(await expectSoundHistory(machineId)).toContainEqual(
    expect.objectContaining({ kind: 'ticket.mergedFrom', refId: intoId }),
  );

  await reply(operator, ticketId, 'Queued', { at: at(71) });
  await note(agent, ticketId, 'Queued note', { at: at(72) });
  await resolve(agent, intoId, at(73));
  expect(await threadOf(agent, ticketId)).toMatchObject([{ body: 'Before' }]);
  expect(await threadOf(agent, intoId)).toMatchObject([
    { body: 'Queued', machineId },
    { body: 'Queued note' },
  ]);
  expect(await badgeAt(intoId, 74)).toBe('missed');
});

test('of two tickets merged into each other at once, one stays', async () => {
  const [one, other] = [await open(), await open(secondId)];
  const outcomes = await Promise.all([
    refusalOf(shop.agent.run(mergeTicket, { ticketId: one, intoId: other })),
    refusalOf(shop.admin.run(mergeTicket, { ticketId: other, intoId: one })),
  ]);
  expect(outcomes.sort()).toEqual([null, 'wrongStatus']);
});

test("a move recounts on the new machine's terms, and earlier events stay in the old log", async () => {
  const { admin, agent, machineId } = shop;
  const toMachineId = await anotherMachine(shop, 'SN-004');
  const planId = await addPlan(admin, { ownPolicy: true });
  await setPolicy(admin, termsOf(), { planId });
  await admin.run(assignPlan, { machineId: toMachineId, planId });
  const ticketId = await open();
  await agent.run(moveTicket, { ticketId, toMachineId }, { at: at(100) });
  await reply(agent, ticketId, 'Moved', { machineId, at: at(101) });

  expect(await ticketOf(ticketId)).toMatchObject({
    machineId: toMachineId,
    serial: 'SN-004',
    resolveDueAt: at(480),
  });
  const kindsIn = async (logId: string) =>
    (await expectSoundHistory(logId))
      .filter(({ refId }) => refId === ticketId)
      .map(({ kind }) => kind);
  expect(await kindsIn(machineId)).toEqual(['ticket.opened', 'ticket.moved']);
  expect(await kindsIn(toMachineId)).toEqual([
    'ticket.moved',
    'message.sent',
    'ticket.statusChanged',
  ]);
});

test('links, merges and moves stay within one customer', async () => {
  const { agent, other } = shop;
  const ticketId = await open();
  const theirs = await raise(other.operator, other.machineId);
  expect(
    await Promise.all(
      [
        agent.run(linkTickets, { ticketId, otherId: theirs }),
        agent.run(mergeTicket, { ticketId, intoId: theirs }),
        agent.run(moveTicket, { ticketId, toMachineId: other.machineId }),
        agent.run(mergeTicket, { ticketId, intoId: ticketId }),
      ].map(refusalOf),
    ),
  ).toEqual([...Array(3).fill('otherCustomer'), 'sameTicket']);
});

test('saved replies are shared by the staff', async () => {
  const { agent, admin, orgId } = shop;
  const saved = {
    replyId: randomUUID(),
    name: 'Photo',
    body: 'Hi {requester}',
  };
  await agent.run(storeSavedReply, saved);
  await admin.run(storeSavedReply, { ...saved, status: 'waiting_customer' });
  expect(await storedAll(savedRepliesByName({ orgId }))).toMatchObject([
    { name: 'Photo', status: 'waiting_customer' },
  ]);

  await agent.run(deleteSavedReply, saved);
  expect(await storedAll(savedRepliesByName({ orgId }))).toEqual([]);
});
