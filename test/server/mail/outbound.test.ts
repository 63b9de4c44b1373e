import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { alerts } from '@models/alerts/Alert';
import { HOUR } from '@models/common/Time';
import { reviewProposedCc } from '@models/contacts/ContactOperations';
import { mailboxes } from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { deleteMailbox } from '@models/mail/MailOperations';
import { ticketInternals } from '@models/tickets/TicketInternals';
import { redact } from '@models/tickets/TicketOperations';
import { storeFile } from '@server/media/attachments';
import { createContact } from '../../support/contacts';
import {
  composeDeliveryReport,
  SERVICE_ADDRESS,
} from '../../support/mailSamples';
import {
  createMailboxFields,
  deliverQueuedMail,
  listMessages,
  listQueuedMail,
  listRecords,
  listTicketEvents,
  listTickets,
  type MailWorkshop,
  openMailWorkshop,
  receiveMail,
  receiveSource,
} from '../../support/serviceMailbox';
import {
  type SmtpListener,
  startSmtpListener,
} from '../../support/smtpListener';
import { note, raise, reply, resolve } from '../../support/tickets';

let smtp: SmtpListener;
let workshop: MailWorkshop;
beforeAll(async () => {
  smtp = await startSmtpListener();
});
afterAll(() => smtp.stop());
beforeEach(async () => {
  workshop = await openMailWorkshop(createMailboxFields(smtp.port));
});

/** Delivers the queue and returns the mails that `address` has received so far. */
async function collectMails(address = workshop.contact.email) {
  await deliverQueuedMail(workshop);
  return smtp.getMailsTo(address);
}

async function openTicketByMail(
  options: Parameters<typeof receiveMail>[1] = {},
) {
  await receiveMail(workshop, options);
  await deliverQueuedMail(workshop);
  return (await listTickets(workshop))[0].id;
}

test('fault 8: the acknowledgement is marked as automatic, and a reply is not', async () => {
  await reply(workshop.agent, await openTicketByMail(), 'We are on it.');
  const mails = await collectMails();
  expect(mails.map(({ headers }) => headers.get('auto-submitted'))).toEqual([
    'auto-replied',
    undefined,
  ]);
});

test('fault 8: a reply that loops back to the mailbox is dismissed', async () => {
  await reply(workshop.agent, await openTicketByMail(), 'We are on it.');
  const [, { messageId, subject }] = await collectMails();
  expect(
    await receiveMail(workshop, { from: SERVICE_ADDRESS, messageId, subject }),
  ).toBe('dismissed');
});

test('a note is never mailed', async () => {
  await note(workshop.agent, await openTicketByMail(), 'Out of warranty.');
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a reply to a ticket from the app is not mailed', async () => {
  const { agent, operator, machineId } = workshop;
  await reply(agent, await raise(operator, machineId), 'We are on it.');
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a user who wrote by mail gets the reply by mail, with a link', async () => {
  const { agent, operator } = workshop;
  const ticketId = await openTicketByMail({ from: operator.email });
  await reply(agent, ticketId, 'We are on it.');

  const [, mail] = await collectMails(operator.email);
  expect(mail.text).toMatch(
    new RegExp(`^We are on it.*/tickets/${ticketId}`, 's'),
  );
});

test('the subject tag threads an answer that has no references', async () => {
  await openTicketByMail();
  const [{ subject }] = await collectMails();
  expect(await receiveMail(workshop, { subject: `AW: ${subject}` })).toBe(
    'message',
  );
});

test("the resolution mail has the history's head, in the contact's language", async () => {
  const { agent, machineId } = workshop;
  const contact = await createContact(workshop, { language: 'de' });
  const ticketId = await raise(agent, machineId, { requesterId: contact.id });
  await resolve(agent, ticketId);

  const [, mail] = await collectMails(contact.email);
  const head = (await listTicketEvents(workshop, ticketId)).at(-1);
  expect(mail.text).toContain(`Eintrag: ${head?.seq}\nHash: ${head?.hash}`);
});

test('a Cc address gets replies only after staff approve it', async () => {
  const { agent } = workshop;
  const address = 'maintenance@plant.example';
  const ticketId = await openTicketByMail({
    cc: [`Maintenance <${address}>`, agent.email],
  });
  expect(await listRecords(workshop, ticketInternals)).toMatchObject([
    { proposedCc: [{ name: 'Maintenance', address }] },
  ]);

  await reply(agent, ticketId, 'Before approval.');
  await agent.run(reviewProposedCc, { ticketId, address, approved: true });
  await reply(agent, ticketId, 'After approval.');
  expect(await collectMails(address)).toMatchObject([
    { text: expect.stringContaining('After approval.') },
  ]);
});

test('a file over the size limit is named instead of attached', async () => {
  const { server, agent } = workshop;
  const bytes = Buffer.alloc(MAIL_LIMITS.outboundAttachmentBytes + 1);
  const key = await storeFile(server, agent, {
    name: 'ram.mp4',
    contentType: 'video/mp4',
    bytes,
  });
  await reply(agent, await openTicketByMail(), 'See the video.', {
    attachmentKeys: [key],
  });

  expect((await collectMails())[1]).toMatchObject({
    attachments: [],
    text: expect.stringContaining('too large for e-mail: ram.mp4'),
  });
});

test('a reply that is redacted before delivery is not sent', async () => {
  const ticketId = await openTicketByMail();
  const { messageId } = await reply(workshop.agent, ticketId, 'Wrong ticket.');
  await workshop.agent.run(redact, {
    ticketId,
    target: { part: 'message', messageId },
  });
  expect(await collectMails()).toHaveLength(1);
});

test('a bounce marks the failed message, alerts its author and moves nothing', async () => {
  const { agent, contact } = workshop;
  await reply(agent, await openTicketByMail(), 'Please check.', {
    status: 'waiting_customer',
  });
  const [, { messageId = '' }] = await collectMails();
  const ticketsBefore = await listTickets(workshop);
  await receiveSource(
    workshop,
    composeDeliveryReport({ recipient: contact.email, messageId }),
  );

  expect(await listMessages(workshop)).toMatchObject([
    { undeliveredTo: [contact.id] },
  ]);
  expect(await listRecords(workshop, alerts)).toContainEqual(
    expect.objectContaining({ kind: 'message.bounced', userId: agent.id }),
  );
  expect(await listTickets(workshop)).toEqual(ticketsBefore);
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a permanent SMTP rejection marks the message and is not retried', async () => {
  const { agent, contact } = workshop;
  await reply(agent, await openTicketByMail(), 'Please check.');
  smtp.rejections.set(contact.email, 550);
  await deliverQueuedMail(workshop);

  expect(await listMessages(workshop)).toMatchObject([
    { undeliveredTo: [contact.id] },
  ]);
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a temporary SMTP failure shows on the mailbox until a retry succeeds', async () => {
  const { email } = workshop.contact;
  const getSmtpFailure = async () =>
    (await listRecords(workshop, mailboxes))[0].failures.smtp;
  smtp.rejections.set(email, 451);
  await openTicketByMail();
  expect(await getSmtpFailure()).toBe('connection');

  smtp.rejections.delete(email);
  await deliverQueuedMail(workshop, Date.now() + HOUR);
  expect(smtp.getMailsTo(email)).toHaveLength(1);
  expect(await getSmtpFailure()).toBeNull();
});

test('without a service mailbox, contacts get no mail', async () => {
  const { admin, agent, contact, machineId } = workshop;
  await admin.run(deleteMailbox, {});
  await resolve(
    agent,
    await raise(agent, machineId, { requesterId: contact.id }),
  );
  expect(await listQueuedMail(workshop)).toEqual([]);
});
