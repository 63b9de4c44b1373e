import { beforeEach, expect, test } from 'vitest';
import { users } from '@models/accounts/User';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { ingestMail } from '@server/mail/inbound/ingestMail';
import {
  composeMail,
  createMessageId,
  joinMailLines,
} from '../../support/mailSamples';
import {
  listMessages,
  listQueuedMail,
  listTicketEvents,
  listTickets,
  listTriageItems,
  type MailWorkshop,
  openMailWorkshop,
  receiveMail,
  receiveSource,
} from '../../support/serviceMailbox';
import { anotherMachine, at } from '../tickets/support';

let workshop: MailWorkshop;
beforeEach(async () => {
  workshop = await openMailWorkshop();
});

const listTriageReasons = async () =>
  (await listTriageItems(workshop)).map(({ reason }) => reason);

test("a contact's mail opens a ticket on their only machine", async () => {
  const { contact, machineId } = workshop;
  await receiveMail(workshop, {
    attachments: [{ filename: 'log.txt', content: 'E42' }],
  });

  const [ticket] = await listTickets(workshop);
  expect(ticket).toMatchObject({
    machineId,
    channel: 'email',
    title: 'Ram stops halfway',
    description: 'It stops at 120 mm.',
    requester: { type: 'contact', id: contact.id },
    files: [{ name: 'log.txt', size: 3 }],
  });
  expect((await listTicketEvents(workshop, ticket.id))[0]).toMatchObject({
    kind: 'ticket.opened',
    actor: { type: 'contact', id: contact.id },
    channel: 'email',
  });
});

test("a user's mail opens a ticket on the machine that it names", async () => {
  const { operator } = workshop;
  const machineId = await anotherMachine(workshop, 'SN-003');
  await receiveMail(workshop, { from: operator.email, text: 'sn-003 leaks.' });

  expect(await listTickets(workshop)).toMatchObject([
    { machineId, requester: { type: 'user', id: operator.id } },
  ]);
});

test.each([
  ['no serial', 'It leaks.', 'noMachine'],
  ["another customer's serial", 'SN-002 leaks.', 'noMachine'],
  ['two serials', 'SN-001 and SN-003 leak.', 'severalMachines'],
])(
  'with two machines, a mail with %s waits in triage',
  async (_, text, reason) => {
    await anotherMachine(workshop, 'SN-003');
    await receiveMail(workshop, { text });

    expect(await listTriageReasons()).toEqual([reason]);
    expect(await listTickets(workshop)).toEqual([]);
  },
);

test('an unknown sender waits in triage and gets no mail', async () => {
  await receiveMail(workshop, { from: 'new@plant.example', text: 'SN-001' });

  expect(await listTriageReasons()).toEqual(['unknownSender']);
  expect(await listQueuedMail(workshop)).toEqual([]);
});

test('a deactivated user is an unknown sender', async () => {
  const { server, operator } = workshop;
  await server.db.doc(`${users.name}/${operator.id}`).update({ active: false });
  await receiveMail(workshop, { from: operator.email });

  expect(await listTriageReasons()).toEqual(['unknownSender']);
});

test('a known address that failed DMARC waits in triage', async () => {
  await receiveMail(workshop, {
    headers: { 'Authentication-Results': 'mx.maker.example; dmarc=fail' },
  });
  expect(await listTriageReasons()).toEqual(['unverifiedSender']);
});

test.each([
  ['staffSender', () => workshop.agent.email],
  ['otherCustomer', () => workshop.other.operator.email],
  ['unknownSender', () => 'new@plant.example'],
])(
  'a threaded reply does not join the ticket: %s',
  async (reason, getAddress) => {
    const messageId = createMessageId();
    await receiveMail(workshop, { messageId });
    await receiveMail(workshop, { from: getAddress(), inReplyTo: messageId });

    const [ticket] = await listTickets(workshop);
    expect(ticket.firstResponseAt).toBeNull();
    expect(await listMessages(workshop)).toEqual([]);
    expect(await listTriageItems(workshop)).toMatchObject([
      { reason, ticketId: ticket.id },
    ]);
  },
);

test('a ticket number in the subject does not thread without its token', async () => {
  await receiveMail(workshop);
  const subject = 'Re: [#1-0000000000] Ram stops halfway';
  expect(await receiveMail(workshop, { subject })).toBe('ticket');
});

test.each([
  ['with', [`Message-ID: ${createMessageId()}`]],
  ['without', []],
])(
  'fault 12: a mail %s a Message-ID, delivered twice at once, opens one ticket',
  async (_, headers) => {
    const lines = [
      ...headers,
      `From: ${workshop.contact.email}`,
      'Subject: Ram',
      '',
      'It stops.',
    ];
    await Promise.all(
      ['mx1', 'mx2'].map(host =>
        receiveSource(
          workshop,
          joinMailLines([`Received: by ${host}`, ...lines]),
        ),
      ),
    );

    const openedTickets = await listTickets(workshop);
    expect(openedTickets).toHaveLength(1);
    expect(await listTicketEvents(workshop, openedTickets[0].id)).toMatchObject(
      [{ kind: 'ticket.opened' }, { kind: 'message.acknowledged' }],
    );
  },
);

test("fault 13: a reply to the sender's own first mail joins its ticket", async () => {
  const messageId = createMessageId();
  await receiveMail(workshop, { messageId });
  await receiveMail(workshop, {
    references: messageId,
    text: 'Also at 80 mm.',
  });

  const openedTickets = await listTickets(workshop);
  expect(openedTickets).toHaveLength(1);
  expect(await listMessages(workshop)).toMatchObject([
    { ticketId: openedTickets[0].id, body: 'Also at 80 mm.' },
  ]);
});

test('an unreadable mail waits in triage with its source attached', async () => {
  await receiveSource(workshop, Buffer.from([0xff, 0xfe, 0x00, 0x01]));
  expect(await listTriageItems(workshop)).toMatchObject([
    { reason: 'unreadable', files: [{ name: 'original.eml', size: 4 }] },
  ]);
});

test('an oversized mail waits in triage with its text only', async () => {
  const source = await composeMail({
    from: workshop.contact.email,
    text: 'Video attached.',
    attachments: [{ filename: 'ram.mp4', content: 'start' }],
  });
  const size = MAIL_LIMITS.inboundBytes + 1;
  await ingestMail(workshop.server, workshop.orgId, {
    source,
    size,
    arrivedAt: Date.now(),
  });

  expect(await listTriageItems(workshop)).toMatchObject([
    { reason: 'tooLarge', text: 'Video attached.', files: [] },
  ]);
});

test('attachments over the count limit stay available in the attached source', async () => {
  const attachments = Array.from(
    { length: MAIL_LIMITS.attachmentCount + 5 },
    (_, index) => ({ filename: `${index}.txt`, content: 'x' }),
  );
  await receiveMail(workshop, { attachments });

  const [{ files }] = await listTickets(workshop);
  expect(files).toHaveLength(MAIL_LIMITS.attachmentCount + 1);
  expect(files.at(-1)?.name).toBe('original.eml');
});

test('fault 8: an unmarked mail flood stops the acknowledgements, then the tickets', async () => {
  for (let count = 0; count <= MAIL_LIMITS.mailsPerSenderPerHour; count++) {
    await receiveMail(workshop, { at: at(0) });
  }
  expect(await listQueuedMail(workshop)).toHaveLength(
    MAIL_LIMITS.acknowledgementsPerRecipientPerHour,
  );
  expect(await listTriageReasons()).toEqual(['rateLimited']);
});
