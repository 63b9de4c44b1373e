import { randomBytes, randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { rotateIntakeSecret, saveMailbox } from '@models/mail/MailOperations';
import { askManuals } from '@models/manuals/ChatOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import {
  redeemSignInCode,
  requestSignInCode,
} from '@models/signIn/SignInOperations';
import { openTicket } from '@models/tickets/TicketOperations';
import { createApiClient, getApiUrl } from '../../support/api';
import type { connectDevice } from '../../support/headlessApp';
import { waitForMail } from '../../support/mailbox';
import { composeMail, signIntakeRequest } from '../../support/mailSamples';
import { extractCode } from '../../support/onCall';
import { createMailboxFields } from '../../support/serviceMailbox';
import { stack } from '../../support/stack';
import { person, refusalOf, type Workshop } from '../../support/workshop';

type PrepareRequest = (
  workshop: Workshop,
  device: Awaited<ReturnType<typeof connectDevice>>,
) => Promise<{
  sendRequest(): Promise<unknown>;
  expectAppliedOnce(): Promise<void>;
}>;

async function expectOneDocument({ server }, collection, field, value) {
  const query = server.db.collection(collection).where(field, '==', value);
  expect((await query.get()).size).toBe(1);
}

async function postBody(url, headers, body) {
  const response = await fetch(url, { method: 'POST', headers, body });
  expect(response.ok).toBe(true);
}

/** One request to each HTTP Function of the running stack, by the Function's name. */
export const REPEATED_REQUESTS: Record<string, PrepareRequest> = {
  async command(workshop, { api }) {
    const { machineId } = workshop;
    const ticketId = randomUUID();
    const payload = { ticketId, machineId, title: 'From the app' };
    return {
      sendRequest: () => api.call(openTicket, payload, ticketId),
      expectAppliedOnce: () =>
        expectOneDocument(workshop, 'historyEvents', 'refId', ticketId),
    };
  },

  async request(workshop, { api }) {
    const conversationId = randomUUID();
    const payload = {
      conversationId,
      turnId: randomUUID(),
      machineId: workshop.machineId,
      question: 'What does E04 mean?',
    };
    return {
      sendRequest: () => api.call(askManuals, payload),
      expectAppliedOnce: () =>
        expectOneDocument(
          workshop,
          'chatTurns',
          'conversationId',
          conversationId,
        ),
    };
  },

  async signIn(workshop, { api }) {
    const { email } = person('New User');
    const { challengeId } = await api.call(requestSignInCode, {
      email,
      language: 'en',
    });
    const code = extractCode((await waitForMail(email)).text);
    return {
      // A code is valid once, so a repeat may be refused.
      sendRequest: () =>
        refusalOf(api.call(redeemSignInCode, { challengeId, code })),
      expectAppliedOnce: () =>
        expectOneDocument(workshop, 'users', 'email', email),
    };
  },

  async api(workshop) {
    const { token } = await createApiClient(workshop);
    const title = randomUUID();
    const headers = {
      Authorization: `Bearer ${token}`,
      'Content-Type': 'application/json',
      'Idempotency-Key': title,
    };
    const body = JSON.stringify({ serial: 'SN-001', title });
    return {
      sendRequest: () => postBody(getApiUrl('/tickets'), headers, body),
      expectAppliedOnce: () =>
        expectOneDocument(workshop, 'tickets', 'title', title),
    };
  },

  async mailIntake(workshop) {
    const { admin, operator, orgId } = workshop;
    await admin.run(saveMailbox, createMailboxFields());
    const { secret } = await admin.run(rotateIntakeSecret, {});
    const subject = randomUUID();
    const source = await composeMail({
      from: operator.email,
      subject,
      text: 'It stops at 120 mm.',
    });
    const url = `${stack().functionsUrl}/mailIntake/${orgId}`;
    return {
      sendRequest: () =>
        postBody(url, signIntakeRequest(secret, source), source),
      expectAppliedOnce: () =>
        expectOneDocument(workshop, 'tickets', 'title', subject),
    };
  },

  async media(_workshop, { media, disk }) {
    const key = randomUUID();
    const bytes = randomBytes(PART_BYTES + 1);
    const file = disk.pick('ram.jpg', 'image/jpeg', bytes);
    return {
      sendRequest: () => media.put(key, file),
      async expectAppliedOnce() {
        const response = await fetch(await media.getUrl(key));
        const stored = Buffer.from(await response.arrayBuffer());
        expect(stored.equals(bytes)).toBe(true);
      },
    };
  },
};
