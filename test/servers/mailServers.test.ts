import { randomBytes, randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { SendMailOptions } from 'nodemailer';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { type MailboxFields, mailboxes } from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { MAX_IMPORT_ATTEMPTS } from '@server/mail/inbound/importInbox';
import { pollMailboxes } from '@server/mail/inbound/pollMailboxes';
import { storeFile } from '@server/media/attachments';
import {
  composeMail,
  createMessageId,
  SERVICE_ADDRESS,
} from '../support/mailSamples';
import {
  createMailboxFields,
  deliverQueuedMail,
  listMessages,
  listRecords,
  listTicketEvents,
  listTickets,
  listTriageItems,
  openMailWorkshop,
} from '../support/serviceMailbox';
import { type SmtpListener, startSmtpListener } from '../support/smtpListener';
import { reply } from '../support/tickets';
import { breakBucket } from './support/bucketFaults';
import { type Dovecot, getTlsFiles, startDovecot } from './support/dovecot';
import { startTruncatingProxy } from './support/truncatingProxy';

const DROP_AFTER_BYTES = 100_000;
const LARGE_ATTACHMENT = {
  filename: 'trace.bin',
  content: randomBytes(10 * DROP_AFTER_BYTES),
};

let dovecot: Dovecot;
let smtp: SmtpListener;
beforeAll(async () => {
  const { certificateFile, keyFile } = getTlsFiles();
  dovecot = await startDovecot();
  smtp = await startSmtpListener({
    cert: readFileSync(certificateFile),
    key: readFileSync(keyFile),
  });
});
afterAll(() => Promise.all([dovecot.stop(), smtp.stop()]));

async function openImapWorkshop(imapPort = dovecot.tlsPort) {
  const username = randomUUID();
  const fields: MailboxFields = {
    ...createMailboxFields(),
    username,
    imap: { host: 'localhost', port: imapPort, security: 'tls' },
    smtp: { host: 'localhost', port: smtp.port, security: 'starttls' },
  };
  const workshop = await openMailWorkshop(fields);
  const { server, orgId, contact } = workshop;
  const appendSource = (source: Buffer, receivedAt?: Date) =>
    dovecot.withInbox(username, client =>
      client.append('INBOX', source, [], receivedAt),
    );
  return {
    ...workshop,
    username,
    appendSource,
    appendMail: async (options: SendMailOptions, receivedAt?: Date) =>
      appendSource(
        await composeMail({
          from: contact.email,
          text: 'It stops.',
          ...options,
        }),
        receivedAt,
      ),
    async pollNow() {
      await server.db.doc(`${mailboxes.name}/${orgId}`).update({ pollAt: 0 });
      await pollMailboxes(server);
      return (await listRecords(workshop, mailboxes))[0];
    },
    listTitles: async () =>
      (await listTickets(workshop)).map(({ title }) => title),
  };
}

async function openWorkshopBehindProxy() {
  const proxy = await startTruncatingProxy(dovecot.tlsPort, DROP_AFTER_BYTES);
  onTestFinished(proxy.stop);
  const workshop = await openImapWorkshop(proxy.port);
  await workshop.appendMail({ subject: 'First' });
  await workshop.appendMail({
    subject: 'Second',
    attachments: [LARGE_ATTACHMENT],
  });
  await workshop.appendMail({ subject: 'Third' });
  return { workshop, proxy };
}

test('a mail opens a ticket, the reply arrives threaded, and the answer joins the ticket', async () => {
  const workshop = await openImapWorkshop();
  const { server, agent, contact } = workshop;
  const messageId = createMessageId();
  await workshop.appendMail({ messageId });
  await workshop.pollNow();
  const [{ id: ticketId }] = await listTickets(workshop);

  const checklist = Buffer.from('1. Read the gauge');
  const key = await storeFile(server, agent, {
    name: 'Prüfliste.txt',
    contentType: 'text/plain',
    bytes: checklist,
  });
  await reply(agent, ticketId, 'What is the pressure?', {
    attachmentKeys: [key],
    status: 'waiting_customer',
  });
  await deliverQueuedMail(workshop);
  const [, sent] = smtp.getMailsTo(contact.email);
  expect(sent).toMatchObject({
    from: { value: [{ address: SERVICE_ADDRESS }] },
    subject: expect.stringMatching(/^Re: \[#1-\w+\] Ram stops halfway$/),
    inReplyTo: messageId,
    references: expect.arrayContaining([messageId]),
    text: expect.stringContaining('What is the pressure?'),
    attachments: [{ filename: 'Prüfliste.txt', content: checklist }],
  });

  await workshop.appendMail({
    subject: 'Re: Ram',
    inReplyTo: sent.messageId,
    text: '180 bar\n\nOn 04/01/2027 09:15, Service wrote:\n> What is the pressure?',
    attachments: [{ filename: 'gauge.txt', content: '180' }],
  });
  await workshop.pollNow();
  expect((await listMessages(workshop))[1]).toMatchObject({
    ticketId,
    body: '180 bar',
    files: [{ name: 'gauge.txt' }],
  });
  const events = await listTicketEvents(workshop, ticketId);
  expect(
    events.map(({ kind, changes, actor, channel }) => [
      changes.status?.to ?? kind,
      actor.id,
      channel,
    ]),
  ).toEqual([
    ['ticket.opened', contact.id, 'email'],
    ['message.acknowledged', 'mailbox', 'system'],
    ['message.sent', agent.id, 'app'],
    ['in_progress', agent.id, 'app'],
    ['waiting_customer', agent.id, 'app'],
    ['message.sent', contact.id, 'email'],
    ['in_progress', contact.id, 'email'],
  ]);
});

test('a connection that drops mid-fetch loses and doubles nothing', async () => {
  const { workshop, proxy } = await openWorkshopBehindProxy();
  expect((await workshop.pollNow()).failures.imap).toBe('connection');
  expect(await workshop.listTitles()).toEqual(['First']);

  proxy.limit.bytes = Infinity;
  expect((await workshop.pollNow()).failures.imap).toBeNull();
  expect(await listTickets(workshop)).toMatchObject([
    { title: 'First' },
    { title: 'Second', files: [{ size: LARGE_ATTACHMENT.content.length }] },
    { title: 'Third' },
  ]);
});

test('a mail that can never be fetched is reported and blocks no other', async () => {
  const { workshop } = await openWorkshopBehindProxy();
  for (let attempt = 0; attempt <= MAX_IMPORT_ATTEMPTS; attempt++) {
    await workshop.pollNow();
  }
  expect(await workshop.listTitles()).toEqual(['First', 'Third']);
  expect(await listTriageItems(workshop)).toMatchObject([
    { reason: 'unreadable' },
  ]);
});

test('a mail with an attachment waits out a failure of the file store', async () => {
  const workshop = await openImapWorkshop();
  await workshop.appendMail({ attachments: [LARGE_ATTACHMENT] });
  const repairBucket = breakBucket(workshop.server);
  for (let attempt = 0; attempt <= MAX_IMPORT_ATTEMPTS; attempt++) {
    await workshop.pollNow();
  }
  expect(await listTickets(workshop)).toEqual([]);

  repairBucket();
  await workshop.pollNow();
  expect(await listTickets(workshop)).toMatchObject([
    { files: [{ size: LARGE_ATTACHMENT.content.length }] },
  ]);
});

test('a UIDVALIDITY change loses and doubles nothing', async () => {
  const workshop = await openImapWorkshop();
  await workshop.appendMail({ subject: 'First' });
  await workshop.appendMail({ subject: 'Second' });
  const before = await workshop.pollNow();

  // After renumbering, the new mail has UID 2, which the old cursor has passed.
  await dovecot.withInbox(workshop.username, client =>
    client.messageDelete('1'),
  );
  await dovecot.resetUids(workshop.username);
  await workshop.appendMail({ subject: 'Third' });
  const after = await workshop.pollNow();

  expect(after.cursor?.uidValidity).not.toBe(before.cursor?.uidValidity);
  expect(after.cursor?.lastUid).toBe(2);
  expect(await workshop.listTitles()).toEqual(['First', 'Second', 'Third']);
});

test('reading the mailbox by hand loses and doubles nothing', async () => {
  const workshop = await openImapWorkshop();
  const { username } = workshop;
  await workshop.appendMail({ subject: 'Read first' });
  await dovecot.withInbox(username, client =>
    client.messageFlagsAdd('1', ['\\Seen']),
  );
  await workshop.pollNow();
  expect(await workshop.listTitles()).toEqual(['Read first']);

  await dovecot.withInbox(username, async client => {
    await client.messageFlagsRemove('1', ['\\Seen']);
    await client.messageCopy('1', 'INBOX');
  });
  await workshop.pollNow();
  expect(await workshop.listTitles()).toEqual(['Read first']);
  expect(
    await dovecot.withInbox(username, client => client.search({ seen: false })),
  ).toEqual([1, 2]);
});

test('mail from before the mailbox was connected is not imported', async () => {
  const workshop = await openImapWorkshop();
  await workshop.appendMail({ subject: 'Old' }, new Date(Date.now() - DAY / 2));
  await workshop.appendMail({ subject: 'New' });
  await workshop.pollNow();
  expect(await workshop.listTitles()).toEqual(['New']);
});

test('an unreadable and an oversized mail block no other', async () => {
  const workshop = await openImapWorkshop();
  const content = Buffer.alloc(MAIL_LIMITS.inboundBytes * 0.75);
  await workshop.appendSource(Buffer.from('no headers at all\r\n'));
  await workshop.appendMail({
    subject: 'Video',
    attachments: [{ filename: 'ram.mp4', content }],
  });
  await workshop.appendMail({ subject: 'Readable' });
  await workshop.pollNow();

  expect(await workshop.listTitles()).toEqual(['Readable']);
  const items = await listTriageItems(workshop);
  expect(items.map(({ reason, title }) => [reason, title]).sort()).toEqual([
    ['tooLarge', 'Video'],
    ['unreadable', ''],
  ]);
});
