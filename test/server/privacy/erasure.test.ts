import { range } from 'es-toolkit';
import { beforeAll, describe, expect, test } from 'vitest';
import { sendInvites } from '@models/accounts/AccountOperations';
import { requestCall } from '@models/calls/CallOperations';
import { DAY, HOUR } from '@models/common/Time';
import { exportHistory } from '@models/history/HistoryOperations';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { erasures } from '@models/privacy/Erasure';
import {
  deleteOwnAccount,
  erasePerson,
} from '@models/privacy/PrivacyOperations';
import { arCaptions } from '@models/remote/Caption';
import { leaveCall } from '@models/remote/RemoteOperations';
import { sendSmsCode, verifySmsCode } from '@models/sms/SmsOperations';
import { ticketMessages } from '@models/tickets/TicketMessage';
import { uploads } from '@server/media/upload';
import { requeueStalledErasures } from '@server/privacy/erasure/erasureJobs';
import { SCAN_PAGE_SIZE } from '@server/privacy/scan';
import { bringIn, signUp } from '../../../dev/sample/actors';
import { startConversation } from '../../support/chat';
import { createContact } from '../../support/contacts';
import { purgeDiscardedUploads } from '../../support/fullWorkshop';
import { appendEvents, createMessageDraft } from '../../support/history';
import { addRepair, signOff } from '../../support/maintenance';
import {
  addOwnShift,
  extractCode,
  generateMobileNumber,
  HOTLINE,
  listSmsTo,
} from '../../support/onCall';
import { addTestPart, loadRecord, placeOrder } from '../../support/orders';
import {
  confirmErasure,
  createFastClockServer,
  drainEffects,
  eraseUser,
  exportData,
  searchDatabase,
} from '../../support/privacy';
import { connectCall } from '../../support/remote';
import {
  getServerAt,
  listMessages,
  listRecords,
  listTickets,
  openMailWorkshop,
  receiveMail,
} from '../../support/serviceMailbox';
import { note, raise, reply, resolve } from '../../support/tickets';
import { person } from '../../support/workshop';

async function verifyPhone(user) {
  const phone = generateMobileNumber();
  await user.run(sendSmsCode, { phone });
  const [sms] = await listSmsTo(phone);
  await user.run(verifySmsCode, { code: extractCode(sms.text) });
  return phone;
}

const verifyHistory = async (user, machineId, includeInternal = true) =>
  (
    await user.run(exportHistory, {
      machineId,
      fileType: 'json',
      includeInternal,
    })
  ).verification;

describe('an operator who was a contact first, and used the app, mail and SMS', () => {
  let workshop;
  let user;
  let identifiers: string[];
  let collectionsBefore: string[];
  let ticketCountBefore: number;

  beforeAll(async () => {
    workshop = await openMailWorkshop();
    const { server, admin, agent, customerId, machineId } = workshop;
    const fields = person('Night Operator');
    const from = { name: 'Operator, Night', address: fields.email };
    await createContact(workshop, { name: 'N. Operator', email: fields.email });
    await receiveMail(workshop, { from, subject: 'SN-001 is noisy' });
    await admin.run(sendInvites, {
      role: 'customer',
      customerId,
      addresses: [fields.email],
      language: 'en',
    });
    user = await bringIn(server, admin, fields, 'customer', customerId);
    const phone = await verifyPhone(user);

    const ticketId = await raise(user, machineId);
    await reply(user, ticketId, 'Oil drips from the ram.');
    await user.run(requestCall, { ticketId, phone });
    await resolve(agent, await raise(user, machineId));
    await startConversation(user, { machineId })('Which oil does it take?');
    const partId = await addTestPart(workshop, { onHand: 5 });
    await placeOrder({ ...workshop, partId }, 1, { actor: user });

    await receiveMail(workshop, { from, subject: '', text: '' });
    await receiveMail(workshop, {
      from,
      subject: 'SN-001 photos',
      attachments: range(MAIL_LIMITS.attachmentCount + 1).map(index => ({
        filename: `reading-${index}.txt`,
        content: `${index} bar`,
      })),
    });
    const quotation = `See below.\n\nOn Monday, Night Operator <${user.email}> wrote:\n> It leaks.`;
    await receiveMail(workshop, {
      cc: from,
      subject: 'SN-001 leaks',
      text: quotation,
    });
    await receiveMail(workshop, { from: 'buyer@unknown.example', cc: from });
    await verifyHistory(admin, machineId);
    await exportData(workshop, admin, 'organization');

    identifiers = [
      user.displayName,
      from.name,
      'N. Operator',
      user.email,
      phone.slice(3),
    ];
    collectionsBefore = (await searchDatabase(workshop, identifiers)).map(
      path => path.split('/')[0],
    );
    ticketCountBefore = (await listTickets(workshop)).length;
    await eraseUser(workshop, user);
    await purgeDiscardedUploads(workshop);
  });

  test('was named in many collections before the erasure', () => {
    expect(collectionsBefore).toEqual(
      expect.arrayContaining([
        'contacts',
        'effects',
        'historyEvents',
        'identities',
        'mailOriginals',
        'profiles',
        'smsNumbers',
        'ticketInternals',
        'tickets',
        'triageItems',
        'uploadParts',
        'users',
      ]),
    );
  });

  test('is named in no stored document afterwards', async () => {
    expect(await searchDatabase(workshop, identifiers)).toEqual([]);
  });

  test('is in no export that can still be downloaded', async () => {
    const contentTypes = (await listRecords(workshop, uploads)).map(
      ({ contentType }) => contentType,
    );

    expect(contentTypes).not.toContain('application/zip');
  });

  test('leaves their tickets and messages', async () => {
    expect(await listTickets(workshop)).toHaveLength(ticketCountBefore);
    expect(await listMessages(workshop)).toContainEqual(
      expect.objectContaining({
        authorId: user.id,
        body: 'Oil drips from the ram.',
      }),
    );
  });

  test.each(['admin', 'operator'])(
    'leaves a history that verifies for the %s',
    async reader => {
      expect(
        await verifyHistory(workshop[reader], workshop.machineId),
      ).toMatchObject({ valid: true });
    },
  );

  test('is a new user when they sign in again', async () => {
    expect((await signUp(workshop.server, user)).id).not.toBe(user.id);
  });
});

test("an agent's shifts and work orders keep none of their details", async () => {
  const workshop = await openMailWorkshop();
  const { agent } = workshop;
  await addOwnShift(agent, Date.now() - HOUR, Date.now() + HOUR);
  await signOff(agent, await addRepair(workshop));

  await eraseUser(workshop, agent);

  expect(
    await searchDatabase(workshop, [agent.displayName, agent.email, HOTLINE]),
  ).toEqual([]);
});

test("a participant's erasure removes the transcript from the call and the history", async () => {
  const workshop = await openMailWorkshop();
  const { server, admin, agent, operator, machineId } = workshop;
  const call = await connectCall(workshop);
  const text = 'This is the night shift speaking.';
  await server.db.doc(`${arCaptions.name}/caption`).create({
    id: 'caption',
    sessionId: call.sessionId,
    speakerId: operator.id,
    language: 'en',
    text,
    translation: null,
    at: Date.now(),
  });
  await agent.run(leaveCall, call);
  expect(await searchDatabase(workshop, [text])).toHaveLength(3);

  await eraseUser(workshop, operator);

  expect(await searchDatabase(workshop, [text])).toEqual([]);
  expect(await verifyHistory(admin, machineId)).toMatchObject({ valid: true });
});

test('a contact without an account is erased', async () => {
  const workshop = await openMailWorkshop();
  const { admin, contact } = workshop;
  await receiveMail(workshop, { subject: 'SN-001 is noisy' });

  await admin.run(erasePerson, { personId: contact.id });
  await drainEffects(workshop, 'erasure');

  expect(await searchDatabase(workshop, [contact.name, contact.email])).toEqual(
    [],
  );
});

test('a user in no organisation erases their own account', async () => {
  const workshop = await openMailWorkshop();
  const newcomer = await signUp(workshop.server, person('New Person'));

  await newcomer.run(deleteOwnAccount, {});

  expect(await searchDatabase(workshop, [newcomer.email])).toEqual([]);
});

describe('typed text', () => {
  const SIGNED = 'It leaks. Regards, North Operator';

  async function openSignedThread() {
    const workshop = await openMailWorkshop();
    const ticketId = await raise(workshop.operator, workshop.machineId);
    const { messageId } = await reply(workshop.operator, ticketId, SIGNED);
    const loadBody = async () =>
      (await loadRecord(workshop, ticketMessages, messageId)).body;
    return { ...workshop, ticketId, loadBody };
  }

  test('stays unless the admin includes it', async () => {
    const thread = await openSignedThread();

    await eraseUser(thread, thread.operator);

    expect(await thread.loadBody()).toBe(SIGNED);
  });

  test('loses only the name, also in the history and the search index', async () => {
    const thread = await openSignedThread();

    await eraseUser(thread, thread.operator, { includeTypedText: true });

    expect(await thread.loadBody()).toBe('It leaks. Regards, […]');
    expect(await searchDatabase(thread, ['North Operator'])).toEqual([]);
  });

  test('is recorded as erased for staff and for the customer', async () => {
    const thread = await openSignedThread();
    const { admin, agent, ticketId, machineId } = thread;
    await note(agent, ticketId, 'Ask North Operator first.');

    await eraseUser(thread, thread.operator, { includeTypedText: true });

    expect([
      await verifyHistory(admin, machineId, true),
      await verifyHistory(admin, machineId, false),
    ]).toMatchObject([
      { valid: true, redactedCount: 2 },
      { valid: true, redactedCount: 1 },
    ]);
  });

  test('of a namesake at another customer stays', async () => {
    const thread = await openSignedThread();
    const { operator, machineId } = thread.other;
    const ticketId = await raise(operator, machineId);
    const { messageId } = await reply(operator, ticketId, SIGNED);

    await eraseUser(thread, thread.operator, { includeTypedText: true });

    const { body } = await loadRecord(thread, ticketMessages, messageId);
    expect(body).toBe(SIGNED);
  });
});

test('an erasure that runs out of time continues from its cursor', async () => {
  const workshop = await openMailWorkshop();
  const { operator } = workshop;
  const draft = createMessageDraft(`Regards, ${operator.displayName}`);
  await appendEvents(workshop, Array(SCAN_PAGE_SIZE + 5).fill(draft));
  await confirmErasure(workshop, operator, { includeTypedText: true });

  const server = createFastClockServer(workshop);
  const effectCount = await drainEffects(workshop, 'erasure', server);

  expect(effectCount).toBeGreaterThan(1);
  expect(await searchDatabase(workshop, [operator.displayName])).toEqual([]);
});

test('the sweep restarts an erasure whose effect was given up', async () => {
  const workshop = await openMailWorkshop();
  const { server, operator } = workshop;
  await confirmErasure(workshop, operator);
  await server.db.recursiveDelete(server.db.collection('effects'));

  const laterServer = getServerAt(workshop, Date.now() + 4 * DAY);
  await requeueStalledErasures(laterServer);
  await drainEffects(workshop, 'erasure', laterServer);

  expect(await loadRecord(workshop, erasures, operator.id)).toMatchObject({
    completedAt: laterServer.now(),
  });
});
