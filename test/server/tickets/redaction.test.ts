import { beforeAll, expect, test } from 'vitest';
import { linkToMedia } from '@models/media/MediaOperations';
import {
  changePriority,
  changeStatus,
  closeAsDuplicate,
  moveTicket,
  rateTicket,
  redact,
  type RedactionTarget,
  renameTicket,
} from '@models/tickets/TicketOperations';
import { storeFile } from '@server/media/attachments';
import { openServer } from '@server/openServer';
import { isolatedDatabase } from '../../support/isolatedDatabase';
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
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';
import { anotherMachine, at, DAY, expectSoundHistory } from './support';

let shop: Workshop;
beforeAll(async () => {
  shop = await openWorkshop();
});

const strike = (ticketId: string, target: RedactionTarget) =>
  shop.agent.run(redact, { ticketId, target });

test('redacted words are left in no document of the database', async () => {
  const server = openServer({ db: isolatedDatabase() });
  const { operator, agent, machineId } = await openWorkshop(server);
  const secret = 'жук';
  const holders = async () => {
    const all = await Promise.all(
      (await server.db.listCollections()).map(collection => collection.get()),
    );
    return all
      .flatMap(({ docs }) => docs)
      .filter(doc => JSON.stringify(doc.data()).includes(secret.slice(0, 2)))
      .map(({ ref }) => ref.parent.id);
  };
  const file = { name: secret, contentType: '', bytes: Buffer.from('1') };
  const [key, messageKey] = await Promise.all([
    storeFile(server, operator, file),
    storeFile(server, operator, file),
  ]);
  const ticketId = await raise(operator, machineId, {
    title: secret,
    description: secret,
    attachmentKeys: [key],
    at: at(0),
  });
  const { messageId } = await reply(operator, ticketId, secret, {
    attachmentKeys: [messageKey],
  });
  await agent.run(renameTicket, { ticketId, title: `${secret} again` });
  const rating = { ticketId, score: 1, comment: secret };
  await resolve(agent, ticketId, at(1));
  await operator.run(rateTicket, rating, { at: at(1) });
  await operator.run(changeStatus, { ticketId, move: 'reopen' });
  await resolve(agent, ticketId, at(2));
  await operator.run(rateTicket, rating, { at: at(2) });
  const followUp = await reply(operator, ticketId, 'Again', {
    at: at(8 * DAY),
  });
  await resolve(agent, followUp.ticketId, at(8 * DAY));
  await reply(operator, ticketId, 'And again', { at: at(16 * DAY) });
  expect(new Set(await holders()).size).toBe(5);

  const targets: RedactionTarget[] = [
    { part: 'description' },
    { part: 'ratingComment' },
    { part: 'message', messageId },
    { part: 'file', messageId: null, key },
  ];
  for (const target of targets) {
    await agent.run(redact, { ticketId, target });
  }
  await agent.run(redact, { ...followUp, target: { part: 'title' } });

  expect(await holders()).toEqual([]);
});

test('a redaction is an event of its own, once, in the log that holds the text', async () => {
  const { operator, agent, machineId } = shop;
  const ticketId = await raise(operator, machineId);
  const { messageId } = await reply(operator, ticketId, 'The PIN is 4711');
  const toMachineId = await anotherMachine(shop, 'SN-003');
  await agent.run(moveTicket, { ticketId, toMachineId });
  await strike(ticketId, { part: 'message', messageId });
  await strike(ticketId, { part: 'message', messageId });

  const [sent, , redacted] = (await expectSoundHistory(machineId)).slice(-3);
  expect(sent.texts.body).toMatchObject({ value: null, salt: null });
  expect(redacted).toMatchObject({
    kind: 'ticket.redacted',
    actor: { id: agent.id },
    audience: 'everyone',
    erases: [sent.texts.body.digest],
  });
  expect(await threadOf(operator, ticketId)).toMatchObject([
    { body: '', redactedAt: expect.any(Number) },
  ]);
});

test('one file goes, and the text and other files stay', async () => {
  const { operator, machineId } = shop;
  const ticketId = await raise(operator, machineId);
  const [key, kept] = [await upload(operator), await upload(operator)];
  const { messageId } = await reply(operator, ticketId, 'Two files', {
    attachmentKeys: [key, kept],
  });
  await strike(ticketId, { part: 'file', messageId, key });

  expect(await threadOf(operator, ticketId)).toMatchObject([
    { body: 'Two files', attachmentKeys: [kept], redactedFiles: 1 },
  ]);
  expect(await refusalOf(operator.run(linkToMedia, { key }))).toBe('notFound');
  expect(await refusalOf(operator.run(linkToMedia, { key: kept }))).toBeNull();
  await expectSoundHistory(machineId);
});

test("a note's redaction is as hidden as the note", async () => {
  const ticketId = await raise(shop.operator, shop.machineId);
  const before = await ticketOf(ticketId);
  const { messageId } = await note(shop.agent, ticketId, 'Oops');
  await strike(ticketId, { part: 'message', messageId });

  expect(await ticketOf(ticketId)).toEqual(before);
  expect((await eventsOf(ticketId)).at(-1)).toMatchObject({
    kind: 'ticket.redacted',
    audience: 'staff',
  });
});

test('a follow-up of a ticket with a redacted title has none either', async () => {
  const ticketId = await raise(shop.operator, shop.machineId);
  await strike(ticketId, { part: 'title' });
  await resolve(shop.agent, ticketId);
  await shop.operator.run(changeStatus, { ticketId, move: 'close' });
  const followUp = await reply(shop.operator, ticketId, 'Again');

  expect(await ticketOf(followUp.ticketId)).toMatchObject({
    title: '',
    redactedTexts: ['title'],
  });
});

test("another ticket's message or file is out of reach", async () => {
  const { operator, machineId } = shop;
  const key = await upload(operator);
  const holder = await raise(operator, machineId, { attachmentKeys: [key] });
  const { messageId } = await reply(operator, holder, 'Stays');
  const ticketId = await raise(operator, machineId);

  expect(
    await Promise.all([
      refusalOf(strike(ticketId, { part: 'message', messageId })),
      refusalOf(strike(ticketId, { part: 'file', messageId: null, key })),
      refusalOf(operator.run(linkToMedia, { key })),
    ]),
  ).toEqual(['notFound', 'notFound', null]);
});

async function findReasonEvent(ticketId: string) {
  const events = await eventsOf(ticketId);
  return events.filter(({ texts }) => texts.reason)[0];
}

test.each([changePriority, closeAsDuplicate])(
  'the reason given for $type can be redacted',
  async operation => {
    const { operator, agent, machineId } = shop;
    const ticketId = await raise(operator, machineId);
    const payload = {
      ticketId,
      priority: 'high' as const,
      reason: 'He is ill',
    };
    await agent.run(operation, payload);
    const { id: eventId } = await findReasonEvent(ticketId);

    await agent.run(redact, { ticketId, target: { part: 'reason', eventId } });

    const { texts } = await findReasonEvent(ticketId);
    expect(texts.reason).toMatchObject({ value: null, salt: null });
    await expectSoundHistory(machineId);
  },
);

test("a reason cannot be redacted through another ticket's id", async () => {
  const { operator, agent, machineId } = shop;
  const ticketId = await raise(operator, machineId);
  await agent.run(closeAsDuplicate, { ticketId, reason: 'Reported twice' });
  const { id: eventId } = await findReasonEvent(ticketId);

  const redaction = agent.run(redact, {
    ticketId: await raise(operator, machineId),
    target: { part: 'reason', eventId },
  });

  expect(await refusalOf(redaction)).toBe('notFound');
});
