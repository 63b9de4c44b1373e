import { beforeEach, expect, test } from 'vitest';
import { mailOriginals } from '@models/mail/MailOriginal';
import { slaBadge } from '@models/sla/SlaBadge';
import { redact } from '@models/tickets/TicketOperations';
import {
  composeDeliveryReport,
  createMessageId,
} from '../../support/mailSamples';
import {
  listMessages,
  listQueuedMail,
  listRecords,
  listTickets,
  listTriageItems,
  type MailWorkshop,
  openMailWorkshop,
  receiveMail,
  receiveSource,
} from '../../support/serviceMailbox';
import { reply, resolve } from '../../support/tickets';
import { at, DAY } from '../tickets/support';

const ABSENCE_NOTICE = {
  subject: 'Away until May 5',
  text: 'I am away.',
  headers: { 'Auto-Submitted': 'auto-replied' },
};

let workshop: MailWorkshop;
beforeEach(async () => {
  workshop = await openMailWorkshop();
});

async function openTicketByMail() {
  const inReplyTo = createMessageId();
  await receiveMail(workshop, { messageId: inReplyTo, at: at(0) });
  const [{ id: ticketId }] = await listTickets(workshop);
  return { ticketId, inReplyTo };
}

test('fault 4: the acknowledgement is not a first response', async () => {
  const { ticketId } = await openTicketByMail();
  const [acknowledged] = await listTickets(workshop);
  expect(await listQueuedMail(workshop)).toHaveLength(1);
  expect(
    slaBadge(acknowledged.clocks, acknowledged.responseDueAt + 1),
  ).toMatchObject({ state: 'red', clock: 'response' });

  await reply(workshop.agent, ticketId, 'We are on it.', { at: at(70) });
  expect(await listTickets(workshop)).toMatchObject([
    { firstResponseAt: at(70) },
  ]);
});

test('fault 8: an absence notice and a bounce open no ticket and get no answer', async () => {
  await receiveMail(workshop, ABSENCE_NOTICE);
  await receiveSource(
    workshop,
    composeDeliveryReport({
      recipient: workshop.contact.email,
      messageId: createMessageId(),
    }),
  );

  expect(await listTickets(workshop)).toEqual([]);
  expect(await listQueuedMail(workshop)).toEqual([]);
  expect(await listTriageItems(workshop)).toMatchObject([
    { state: 'dismissed' },
    { state: 'dismissed' },
  ]);
});

test("generated mail from a customer's system waits for staff", async () => {
  await receiveMail(workshop, {
    headers: { 'Auto-Submitted': 'auto-generated' },
  });
  expect(await listTriageItems(workshop)).toMatchObject([
    { state: 'waiting', reason: 'automatic' },
  ]);
});

test.each(['resolved', 'waiting_customer'] as const)(
  'fault 9: an absence notice is kept and does not move a %s ticket',
  async status => {
    const { ticketId, inReplyTo } = await openTicketByMail();
    await reply(workshop.agent, ticketId, 'Please check.', {
      status,
      at: at(10),
    });
    const [{ clocks, autoCloseAt, course }] = await listTickets(workshop);
    const queuedMail = await listQueuedMail(workshop);
    await receiveMail(workshop, { ...ABSENCE_NOTICE, inReplyTo, at: at(20) });

    expect(await listTickets(workshop)).toMatchObject([
      { status, clocks, autoCloseAt, course },
    ]);
    expect((await listMessages(workshop))[1]).toMatchObject({
      body: 'I am away.',
      isAutomatic: true,
    });
    expect(await listQueuedMail(workshop)).toEqual(queuedMail);
  },
);

test('fault 10: a reply on day 6 reopens the ticket', async () => {
  const { ticketId, inReplyTo } = await openTicketByMail();
  await resolve(workshop.agent, ticketId, at(10));
  await receiveMail(workshop, { inReplyTo, at: at(6 * DAY) });

  expect(await listTickets(workshop)).toMatchObject([
    { status: 'in_progress' },
  ]);
});

test('fault 10: a reply on day 8 opens a linked ticket on the same machine', async () => {
  const { ticketId, inReplyTo } = await openTicketByMail();
  await resolve(workshop.agent, ticketId, at(10));
  await receiveMail(workshop, { inReplyTo, text: 'Again.', at: at(8 * DAY) });

  const [origin, followUp] = await listTickets(workshop);
  expect(origin.status).toBe('closed');
  expect(followUp).toMatchObject({
    status: 'open',
    machineId: workshop.machineId,
    requester: { id: workshop.contact.id },
    links: [{ kind: 'origin', ticketId }],
  });
  expect(await listMessages(workshop)).toMatchObject([
    { ticketId: followUp.id, body: 'Again.' },
  ]);
});

test('fault 11: a message shows all new text, and its original is stored', async () => {
  const { inReplyTo } = await openTicketByMail();
  const text = '> Pressure?\n180 bar\n> Oil level?\nFull';
  await receiveMail(workshop, { inReplyTo, text, at: at(5) });

  const [message] = await listMessages(workshop);
  expect(message.body).toBe('180 bar\n\nFull');
  expect(await listRecords(workshop, mailOriginals)).toContainEqual(
    expect.objectContaining({ id: message.id, fullText: text }),
  );
});

test('redaction deletes the original mail', async () => {
  const { ticketId, inReplyTo } = await openTicketByMail();
  await receiveMail(workshop, { inReplyTo, at: at(5) });
  const [{ id: messageId }] = await listMessages(workshop);
  await workshop.agent.run(redact, {
    ticketId,
    target: { part: 'message', messageId },
  });
  await workshop.agent.run(redact, {
    ticketId,
    target: { part: 'description' },
  });

  expect(await listRecords(workshop, mailOriginals)).toEqual([]);
});
