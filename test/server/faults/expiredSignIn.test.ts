import { randomBytes, randomUUID } from 'node:crypto';
import { range } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { openTicket, sendMessage } from '@models/tickets/TicketOperations';
import { valueKept } from '@store/keptSlice';
import { selectMember } from '@store/selectors';
import { connectDevice, until } from '../../support/headlessApp';
import { threadOf, ticketOf } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';

const BODIES = range(10).map(index => `Message ${index}`);
const DRAFT = { shelf: 'drafts', key: 'question/press', value: 'Which oil?' };

/** The emulators accept any ID token. This answers as Cloud Functions do once `idToken` has expired. */
function expireIdToken(idToken: string) {
  const realFetch = fetch;
  const error = { status: 'UNAUTHENTICATED', message: 'Unauthenticated' };
  const spy = vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (url, options) =>
      new Headers(options?.headers).get('Authorization') === `Bearer ${idToken}`
        ? Response.json({ error }, { status: 401 })
        : realFetch(url, options),
    );
  onTestFinished(() => spy.mockRestore());
}

/** The operator's app, with a ticket, its photo, its messages and a draft that it wrote offline. */
async function openFullOutbox() {
  const workshop = await openWorkshop();
  const network = { isOnline: false, commandCount: 0 };
  const device = await connectDevice(workshop.operator, {
    network: transport => async (endpoint, envelope) => {
      if (!network.isOnline) {
        throw new Error('Offline');
      }
      const reply = await transport(endpoint, envelope);
      network.commandCount += Number(endpoint === 'command');
      return reply;
    },
  });
  const { store, sessions } = await device.launch();
  onTestFinished(() => sessions.close().then(device.disconnect));

  const { outbox, unsent } = sessions.latest;
  const ticketId = randomUUID();
  const photo = await unsent.keepFile({
    key: randomUUID(),
    ...device.disk.pick('leak.jpg', 'image/jpeg', randomBytes(2000)),
  });
  await outbox.add(openTicket, {
    id: ticketId,
    lane: ticketId,
    payload: {
      ticketId,
      machineId: workshop.machineId,
      title: 'Oil leak',
      attachmentKeys: [photo.key],
    },
    files: [photo],
  });
  for (const body of BODIES) {
    const id = randomUUID();
    const payload = { ticketId, messageId: id, body };
    await outbox.add(sendMessage, { id, lane: ticketId, payload });
  }
  store.dispatch(valueKept(DRAFT));

  async function reconnectWithExpiredToken() {
    expireIdToken(await device.clients.auth.currentUser.getIdToken());
    network.isOnline = true;
    outbox.wake();
  }

  return {
    ...workshop,
    store,
    network,
    reconnectWithExpiredToken,
    async revokeSession() {
      const { auth } = workshop.server;
      await auth.updateUser(workshop.operator.id, { disabled: true });
      await reconnectWithExpiredToken();
      await until(store, state => state.session.phase === 'expired');
      await auth.updateUser(workshop.operator.id, { disabled: false });
    },
    async signInAs(user) {
      await device.signIn(user);
      await until(store, state => selectMember(state)?.id === user.id);
    },
    async expectSentOnce() {
      await until(store, state => state.outbox.unsent.length === 0);
      expect(await ticketOf(ticketId)).toMatchObject({
        openedBy: workshop.operator.id,
        attachmentKeys: [photo.key],
      });
      const thread = await threadOf(workshop.operator, ticketId);
      expect(thread.map(({ body }) => body)).toEqual(BODIES);
    },
  };
}

test('a token that only the server considers expired is renewed, and the outbox is sent', async () => {
  const app = await openFullOutbox();
  await app.reconnectWithExpiredToken();
  await app.expectSentOnce();
});

test('after a revoked session, the same user gets back their outbox and drafts', async () => {
  const app = await openFullOutbox();
  await app.revokeSession();
  await app.signInAs(app.operator);

  expect(app.store.getState().kept.drafts).toEqual({
    [DRAFT.key]: DRAFT.value,
  });
  await app.expectSentOnce();
});

test('after a revoked session, another user neither sees nor sends the outbox', async () => {
  const app = await openFullOutbox();
  await app.revokeSession();
  await app.signInAs(app.agent);

  const { outbox, kept } = app.store.getState();
  expect([outbox.unsent, kept.drafts]).toEqual([[], {}]);
  expect(app.network.commandCount).toBe(0);

  await app.signInAs(app.operator);
  await app.expectSentOnce();
});
