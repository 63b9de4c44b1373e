import { beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { profiles } from '@models/accounts/User';
import { linkToMedia } from '@models/media/MediaOperations';
import { tickets } from '@models/tickets/Ticket';
import {
  assignTicket,
  changeStatus,
  followTicket,
  rateTicket,
  tagTicket,
} from '@models/tickets/TicketOperations';
import { bringIn } from '../../../dev/sample/actors';
import { waitForMail } from '../../support/mailbox';
import { giveManual } from '../../support/manuals';
import {
  eventsOf,
  note,
  raise,
  reply,
  resolve,
  threadOf,
  ticketOf,
  upload,
} from '../../support/tickets';
import {
  openWorkshop,
  overwrite,
  person,
  refusalOf,
  type Workshop,
} from '../../support/workshop';
import { at, DAY, storyOf, toldOf } from './support';

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
});

const open = () => raise(shop.operator, shop.machineId, { at: at(0) });

async function openResolved() {
  const id = await open();
  await resolve(shop.agent, id, at(0));
  return id;
}

test('notes, tags and followers leave no trace that the customer can read', async () => {
  const { agent, operator, server } = shop;
  const ticketId = await open();
  const stored = () => server.db.doc(`${tickets.name}/${ticketId}`).get();
  const before = await stored();
  const key = await upload(agent);
  const late = { at: at(DAY) };
  await note(agent, ticketId, 'Goodwill', { ...late, attachmentKeys: [key] });
  await agent.run(tagTicket, { ticketId, add: ['warranty'] }, late);
  await agent.run(followTicket, { ticketId, following: true }, late);

  expect((await stored()).updateTime).toEqual(before.updateTime);
  expect(await threadOf(operator, ticketId)).toEqual([]);
  expect(await threadOf(agent, ticketId)).toHaveLength(1);
  expect((await eventsOf(ticketId)).map(({ audience }) => audience)).toEqual([
    'everyone',
    'staff',
    'staff',
    'staff',
  ]);
  expect(await toldOf(operator, ticketId)).toEqual([]);
  expect(await refusalOf(operator.run(linkToMedia, { key }))).toBe('notFound');
});

test('messages of one instant, or from a server whose clock is behind, keep their order', async () => {
  const { agent, operator } = shop;
  const id = await open();
  await reply(operator, id, 'one', { at: at(5) });
  await note(agent, id, 'two', { at: at(5) });
  await reply(agent, id, 'three', { at: at(5) });
  await reply(operator, id, 'four', { at: at(4) });

  expect(await threadOf(agent, id)).toMatchObject(
    ['one', 'two', 'three', 'four'].map((body, index) => ({
      body,
      createdAt: at(5) + index,
    })),
  );
});

test('a reply that names its machine takes one round of reads', async () => {
  const { server, agent, operator, machineId } = shop;
  const ticketId = await open();
  await agent.run(assignTicket, { ticketId, assigneeId: agent.id });
  const rounds = vi.spyOn(server.db, 'getAll');
  const queries = vi.spyOn(server.db, 'collection');
  onTestFinished(() => [rounds, queries].forEach(spy => spy.mockRestore()));
  await reply(agent, ticketId, 'Which oil?', { machineId, at: at(1) });
  await reply(operator, ticketId, 'HLP 46', { machineId, at: at(2) });

  expect(rounds).toHaveBeenCalledTimes(2);
  expect(queries).not.toHaveBeenCalled();
});

test('a stale hint at the machine does no harm', async () => {
  const id = await open();
  await reply(shop.operator, id, 'Hello', { machineId: shop.other.machineId });
  expect((await eventsOf(id)).map(({ machineId }) => machineId)).toEqual([
    shop.machineId,
    shop.machineId,
  ]);
});

test('a manual that the customer cannot read is cited in notes alone', async () => {
  const { agent, operator } = shop;
  const id = await open();
  const citing = async (audience: 'everyone' | 'staff') => {
    const pages = [['Tighten the bolts to 60 Nm.']];
    const { sourceId } = await giveManual(shop, pages, { audience });
    return {
      citations: [
        { sourceId, kind: 'document' as const, title: audience, page: 1 },
      ],
    };
  };
  const [shared, hidden] = await Promise.all([
    citing('everyone'),
    citing('staff'),
  ]);
  await reply(agent, id, '60 Nm', shared);
  await note(agent, id, '60 Nm', hidden);

  expect(await refusalOf(reply(agent, id, '60 Nm', hidden))).toBe(
    'sourceNotShared',
  );
  expect(await threadOf(operator, id)).toMatchObject([shared]);
});

test('a queued reply keeps its text when its status is no longer possible', async () => {
  const id = await openResolved();
  const sent = await reply(shop.admin, id, 'Which oil do you use?', {
    status: 'waiting_customer',
    at: at(30),
  });

  expect(sent.statusSkipped).toBe(true);
  expect((await ticketOf(id)).status).toBe('resolved');
  expect(await threadOf(shop.operator, id)).toMatchObject([
    { body: 'Which oil do you use?' },
  ]);
});

test('fault 10: with the sweep held back, day 6 reopens and day 8 opens a linked ticket', async () => {
  const { operator, machineId } = shop;
  const [early, late] = [await openResolved(), await openResolved()];
  await reply(operator, early, 'Again', { at: at(6 * DAY) });
  const sent = await reply(operator, late, 'New noise', { at: at(8 * DAY) });

  expect((await ticketOf(early)).status).toBe('in_progress');
  expect(await ticketOf(late)).toMatchObject({
    status: 'closed',
    links: [{ kind: 'followUp', ticketId: sent.ticketId, number: sent.number }],
  });
  expect(await ticketOf(sent.ticketId)).toMatchObject({
    status: 'open',
    machineId,
    responseDueAt: at(8 * DAY + 240),
    links: [{ kind: 'origin', ticketId: late }],
  });
  expect(await threadOf(operator, late)).toEqual([]);
  expect(await threadOf(operator, sent.ticketId)).toMatchObject([
    { body: 'New noise' },
  ]);
  expect((await eventsOf(late)).slice(-2)).toMatchObject([
    { actor: { type: 'system', id: 'autoClose' } },
    { kind: 'ticket.followedUp' },
  ]);
});

test('late replies share one follow-up, even at once, until that is closed too', async () => {
  const { operator, agent } = shop;
  const id = await openResolved();
  const sent = await Promise.all(
    ['a', 'b', 'c'].map(body => reply(operator, id, body, { at: at(8 * DAY) })),
  );
  const followUp = sent[0].ticketId;
  await reply(agent, id, 'd', { status: 'resolved', at: at(9 * DAY) });
  expect(await threadOf(operator, followUp)).toHaveLength(4);

  const { ticketId } = await reply(operator, id, 'e', { at: at(20 * DAY) });
  expect((await ticketOf(ticketId)).links).toMatchObject([
    { kind: 'origin', ticketId: followUp },
  ]);
});

test('only the customer confirms a resolution, and then staff can add notes but no reply', async () => {
  const { operator, agent } = shop;
  const ticketId = await openResolved();
  const confirmation = { ticketId, move: 'close' } as const;
  expect(await refusalOf(agent.run(changeStatus, confirmation))).toBe(
    'forbidden',
  );
  await operator.run(changeStatus, confirmation);

  expect((await ticketOf(ticketId)).status).toBe('closed');
  expect(
    await Promise.all([
      refusalOf(operator.run(changeStatus, { ticketId, move: 'reopen' })),
      refusalOf(reply(agent, ticketId, 'One more thing')),
      refusalOf(note(agent, ticketId, 'Invoice sent')),
    ]),
  ).toEqual(['wrongStatus', 'wrongStatus', null]);
});

test('each resolution is rated once', async () => {
  const { operator, agent } = shop;
  const ticketId = await open();
  const rate = (score: number, minute: number) =>
    refusalOf(
      operator.run(rateTicket, { ticketId, score }, { at: at(minute) }),
    );

  expect(await rate(5, 1)).toBe('wrongStatus');
  await resolve(agent, ticketId, at(2));
  expect([await rate(2, 3), await rate(5, 4)]).toEqual([null, 'alreadyRated']);
  await operator.run(changeStatus, { ticketId, move: 'reopen' }, { at: at(5) });
  await resolve(agent, ticketId, at(6));
  await rate(4, 7);
  expect((await ticketOf(ticketId)).rating).toMatchObject({ score: 4 });
  expect((await storyOf(ticketId)).slice(-4)).toEqual([
    'ticket.rated',
    'in_progress',
    'resolved',
    'ticket.rated',
  ]);
});

test('alerts reach those who work on the ticket, and a note no one who has left the staff', async () => {
  const { server, admin, agent, operator, customerId } = shop;
  const ticketId = await open();
  const [follower, bystander] = await Promise.all([
    bringIn(server, admin, person('Second Technician'), 'agent'),
    bringIn(server, admin, person('Night Operator'), 'customer', customerId),
  ]);
  await follower.run(followTicket, { ticketId, following: true });
  await reply(operator, ticketId, 'Anyone?');
  await admin.run(assignTicket, { ticketId, assigneeId: agent.id });
  await note(admin, ticketId, 'Key account');
  await overwrite(profiles, follower.id, { role: 'customer', customerId });
  await note(admin, ticketId, 'No charge');
  await reply(agent, ticketId, 'Done', { status: 'resolved' });

  expect(await toldOf(admin, ticketId)).toEqual([
    'ticket.opened',
    'message.sent',
  ]);
  expect((await toldOf(agent, ticketId)).slice(2)).toEqual([
    'ticket.assigned',
    'message.noted',
    'message.noted',
  ]);
  expect(await toldOf(follower, ticketId)).toEqual([
    'message.sent',
    'message.noted',
    'message.sent',
    'resolved',
  ]);
  expect(await toldOf(operator, ticketId)).toEqual([
    'message.sent',
    'resolved',
  ]);
  expect(await toldOf(bystander, ticketId)).toEqual([]);
});

test("with no requester, a reply is announced to the customer's users", async () => {
  const { agent, operator, other, machineId } = shop;
  const id = await raise(agent, machineId);
  await reply(agent, id, 'When may we come?');
  expect(await toldOf(operator, id)).toEqual(['message.sent']);
  expect(await toldOf(other.operator, id)).toEqual([]);
});

test("the resolution mail is in the requester's language, with a link and the history's head", async () => {
  const { server, admin, agent, customerId, machineId } = shop;
  const german = { ...person('Schichtleitung'), language: 'de' } as const;
  const requester = await bringIn(
    server,
    admin,
    german,
    'customer',
    customerId,
  );
  const id = await raise(requester, machineId);
  await reply(agent, id, 'Erledigt', { status: 'resolved' });

  const { number } = await ticketOf(id);
  const { seq, hash } = (await eventsOf(id)).at(-1)!;
  const { subject, text } = await waitForMail(requester.email);
  expect(subject).toBe(`Ticket #${number} zu SN-001 ist gelöst`);
  expect(text).toContain(
    new URL(`/tickets/${id}`, server.settings.APP_URL).href,
  );
  expect(text).toContain(`Eintrag: ${seq}\nHash: ${hash}`);
});
