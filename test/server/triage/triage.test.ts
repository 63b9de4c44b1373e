import { beforeEach, expect, test } from 'vitest';
import { alerts } from '@models/alerts/Alert';
import { contacts } from '@models/contacts/Contact';
import { linkToMedia } from '@models/media/MediaOperations';
import { DISMISSED_RETENTION_DAYS } from '@models/triage/TriageItem';
import {
  convertTriageItem,
  dismissTriageItem,
  joinTriageItem,
} from '@models/triage/TriageOperations';
import { sweepTriage } from '@server/triage/sweepTriage';
import { createMessageId } from '../../support/mailSamples';
import {
  getServerAt,
  listMessages,
  listQueuedMail,
  listRecords,
  listTicketEvents,
  listTickets,
  listTriageItems,
  type MailWorkshop,
  openMailWorkshop,
  receiveMail,
} from '../../support/serviceMailbox';
import { raise } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { at, DAY } from '../tickets/support';

const SENDER_ADDRESS = 'night@plant.example';

let workshop: MailWorkshop;
beforeEach(async () => {
  workshop = await openMailWorkshop();
});

async function receiveItem(options: Parameters<typeof receiveMail>[1] = {}) {
  await receiveMail(workshop, {
    from: `Night Shift <${SENDER_ADDRESS}>`,
    attachments: [{ filename: 'log.txt', content: 'E42' }],
    at: at(0),
    ...options,
  });
  return (await listTriageItems(workshop))[0];
}

function convertItem(
  itemId: string,
  now = at(30),
  requesterId: string | null = null,
) {
  const { agent, machineId } = workshop;
  return agent.run(
    convertTriageItem,
    { itemId, machineId, title: 'Ram stops', requesterId },
    { at: now },
  );
}

const listAgentAlertKinds = async () =>
  (await listRecords(workshop, alerts, 'at'))
    .filter(({ userId }) => userId === workshop.agent.id)
    .map(({ kind }) => kind);

test('staff are alerted on arrival, at amber and at the breach, once each', async () => {
  const { clock } = await receiveItem();
  for (const now of [
    clock.amberAt - 1,
    clock.amberAt,
    clock.amberAt,
    clock.dueAt + 1,
    clock.dueAt + 2,
  ]) {
    await sweepTriage(getServerAt(workshop, now));
  }
  expect(await listAgentAlertKinds()).toEqual([
    'triage.received',
    'triage.amber',
    'triage.breach',
  ]);
});

test("a converted item's clocks run from its arrival", async () => {
  const item = await receiveItem();
  await convertItem(item.id);
  expect(await listTickets(workshop)).toMatchObject([
    {
      createdAt: at(0),
      responseDueAt: item.clock.dueAt,
      firstResponseAt: null,
      title: 'Ram stops',
      description: item.text,
      files: item.files,
    },
  ]);
});

test('a conversion after the deadline records the breach and who converted', async () => {
  const item = await receiveItem();
  const { ticketId } = await convertItem(item.id, item.clock.dueAt + 1);
  expect(await listTicketEvents(workshop, ticketId)).toMatchObject([
    { kind: 'ticket.opened', actor: { type: 'contact' }, channel: 'email' },
    { kind: 'sla.amber' },
    { kind: 'sla.breach' },
    { kind: 'ticket.triaged', actor: { id: workshop.agent.id } },
    { kind: 'message.acknowledged' },
  ]);
});

test('the sender becomes a contact, and their next reply joins the ticket', async () => {
  const messageId = createMessageId();
  await convertItem(
    (
      await receiveItem({ messageId, headers: { 'Content-Language': 'de-CH' } })
    ).id,
  );

  expect(await listRecords(workshop, contacts)).toContainEqual(
    expect.objectContaining({
      name: 'Night Shift',
      email: SENDER_ADDRESS,
      language: 'de',
      customerId: workshop.customerId,
    }),
  );
  expect(
    await receiveMail(workshop, {
      from: SENDER_ADDRESS,
      inReplyTo: messageId,
      at: at(40),
    }),
  ).toBe('message');
});

test('a filed item keeps no content and no triage alert', async () => {
  const { ticketId } = await convertItem((await receiveItem()).id);
  expect(await listTriageItems(workshop)).toMatchObject([
    { state: 'filed', ticketId, title: '', text: '', mail: null, files: [] },
  ]);
  expect(await listAgentAlertKinds()).toEqual(['ticket.opened']);
});

test('a file is open to staff in triage, and to the customer once it is in their ticket', async () => {
  const { agent, operator } = workshop;
  const {
    id,
    attachmentKeys: [key],
  } = await receiveItem();
  expect(await refusalOf(agent.run(linkToMedia, { key }))).toBeNull();
  expect(await refusalOf(operator.run(linkToMedia, { key }))).toBe('notFound');

  await convertItem(id);
  expect(await refusalOf(operator.run(linkToMedia, { key }))).toBeNull();
});

test('two simultaneous conversions open one ticket', async () => {
  const { id } = await receiveItem();
  const results = await Promise.allSettled([convertItem(id), convertItem(id)]);
  expect(results.map(({ status }) => status).sort()).toEqual([
    'fulfilled',
    'rejected',
  ]);
  expect(await listTickets(workshop)).toHaveLength(1);
  expect(await refusalOf(convertItem(id))).toBe('alreadyTriaged');
});

test("a colleague's forwarded mail needs a requester of the customer", async () => {
  const { admin, agent, contact } = workshop;
  const { id } = await receiveItem({ from: admin.email });
  expect(await refusalOf(convertItem(id))).toBe('senderNotOfCustomer');

  await convertItem(id, at(30), contact.id);
  expect(await listTickets(workshop)).toMatchObject([
    { openedBy: agent.id, requester: { id: contact.id } },
  ]);
});

test("an item joins a ticket as its sender's message", async () => {
  const { agent, operator, machineId } = workshop;
  const ticketId = await raise(operator, machineId, { at: at(0) });
  const item = await receiveItem();
  await agent.run(
    joinTriageItem,
    { itemId: item.id, ticketId },
    { at: at(30) },
  );

  expect(await listMessages(workshop)).toMatchObject([
    {
      ticketId,
      authorSide: 'customer',
      channel: 'email',
      body: item.text,
      files: item.files,
      writtenAt: at(0),
    },
  ]);
});

test("a colleague's mail joins a ticket only as a note", async () => {
  const { admin, agent, operator, machineId } = workshop;
  const ticketId = await raise(operator, machineId);
  const payload = {
    itemId: (await receiveItem({ from: admin.email })).id,
    ticketId,
  };
  expect(await refusalOf(agent.run(joinTriageItem, payload))).toBe(
    'senderNotOfCustomer',
  );

  await agent.run(joinTriageItem, { ...payload, asNote: true });
  expect(await listMessages(workshop)).toMatchObject([
    { audience: 'staff', authorId: agent.id },
  ]);
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a dismissed item can return to the queue with its clock', async () => {
  const { id: itemId, clock } = await receiveItem();
  await workshop.agent.run(dismissTriageItem, { itemId });
  expect(await listAgentAlertKinds()).toEqual([]);

  await workshop.agent.run(dismissTriageItem, { itemId, dismissed: false });
  expect(await listTriageItems(workshop)).toMatchObject([
    { state: 'waiting', clock },
  ]);
});

test('a dismissed item is deleted with its files after the retention period', async () => {
  const { agent } = workshop;
  const {
    id: itemId,
    attachmentKeys: [key],
  } = await receiveItem();
  await agent.run(dismissTriageItem, { itemId }, { at: at(0) });
  await sweepTriage(getServerAt(workshop, at(DISMISSED_RETENTION_DAYS * DAY)));

  expect(await listTriageItems(workshop)).toEqual([]);
  expect(await refusalOf(agent.run(linkToMedia, { key }))).toBe('notFound');
});

test('customers and other organisations cannot act on an item', async () => {
  const { id: itemId } = await receiveItem();
  const { admin: otherAdmin } = await openWorkshop(workshop.server);
  expect(
    await refusalOf(workshop.operator.run(dismissTriageItem, { itemId })),
  ).toBe('forbidden');
  expect(await refusalOf(otherAdmin.run(dismissTriageItem, { itemId }))).toBe(
    'notFound',
  );
});
