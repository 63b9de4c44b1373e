import { beforeEach, expect, test } from 'vitest';
import { MINUTE } from '@models/common/Time';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { disableIntake, rotateIntakeSecret } from '@models/mail/MailOperations';
import { handleIntakeRequest } from '@server/mail/inbound/httpIntake';
import { openServer } from '@server/openServer';
import { rateWindowOf } from '@server/pipeline/rateLimit';
import { joinMailLines, signIntakeRequest } from '../../support/mailSamples';
import {
  createMailboxFields,
  getServerAt,
  listTickets,
  type MailWorkshop,
  openMailWorkshop,
} from '../../support/serviceMailbox';
import { stack } from '../../support/stack';

let workshop: MailWorkshop;
let secret: string;
let source: Buffer;
beforeEach(async () => {
  workshop = await openMailWorkshop(createMailboxFields(), openServer());
  ({ secret } = await workshop.admin.run(rotateIntakeSecret, {}));
  source = joinMailLines(
    [
      `From: ${workshop.contact.email}`,
      'Subject: Leck',
      'Content-Type: text/plain; charset=iso-8859-1',
      'Content-Transfer-Encoding: 8bit',
      '',
      'Öl läuft aus.',
    ],
    'latin1',
  );
});

const postSource = (headers = signIntakeRequest(secret, source)) =>
  fetch(`${stack().functionsUrl}/mailIntake/${workshop.orgId}`, {
    method: 'POST',
    headers,
    body: new Uint8Array(source),
  });

const callHandler = (body: Buffer, at?: number) =>
  handleIntakeRequest(getServerAt(workshop, at), {
    method: 'POST',
    path: `/${workshop.orgId}`,
    headers: signIntakeRequest(secret, source),
    body,
  });

test('a signed 8-bit mail opens one ticket, however often it is posted', async () => {
  expect(await (await postSource()).json()).toEqual({ outcome: 'ticket' });
  expect(await (await postSource()).json()).toEqual({ outcome: 'ticket' });
  expect(await listTickets(workshop)).toMatchObject([
    { description: 'Öl läuft aus.' },
  ]);
});

test('the signature of another body is refused', async () => {
  const response = await postSource(
    signIntakeRequest(secret, Buffer.from('other')),
  );
  expect(response.status).toBe(401);
  expect(await listTickets(workshop)).toEqual([]);
});

test('an expired signature is refused', async () => {
  const signedAt = new Date(Date.now() - 10 * MINUTE);
  expect(
    (await postSource(signIntakeRequest(secret, source, signedAt))).status,
  ).toBe(401);
});

test.each([rotateIntakeSecret, disableIntake])(
  '$type revokes the secret',
  async operation => {
    await workshop.admin.run(operation, {});
    expect((await callHandler(source)).status).toBe(401);
  },
);

test('an oversized mail is refused before its signature is checked', async () => {
  expect(
    await callHandler(Buffer.alloc(MAIL_LIMITS.inboundBytes + 1)),
  ).toMatchObject({
    status: 413,
    body: { error: { message: 'The body exceeds 30 MB.' } },
  });
});

test('a request over the rate limit is refused', async () => {
  const now = Date.now();
  const most = MAIL_LIMITS.intakeRequestsPerMinute;
  const [collection, id] = rateWindowOf(
    { key: `${workshop.orgId}_mailIntake`, most, perMs: MINUTE },
    now,
  );
  await workshop.server.db.doc(`${collection.name}/${id}`).set({ count: most });

  expect(await callHandler(source, now)).toMatchObject({
    status: 429,
    headers: { 'Retry-After': '60' },
  });
});
