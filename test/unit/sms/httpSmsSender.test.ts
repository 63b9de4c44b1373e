import { afterEach, beforeEach, expect, test } from 'vitest';
import { readSettings } from '@server/settings';
import { createHttpSmsSender } from '@server/sms/httpSmsSender';
import { startSmsGateway } from '../../../dev/stack/smsGateway';

const PHONE = '+4917612345678';

let gateway;
beforeEach(async () => {
  gateway = await startSmsGateway();
});
afterEach(() => gateway.stop());

const createSender = SMS_GATEWAY_URL =>
  createHttpSmsSender(
    readSettings({
      APP_URL: 'https://app.example',
      MAIL_FROM: 'service@app.example',
      SMTP_URL: 'smtps://mail.example',
      SIGNING_SECRET: 'x'.repeat(32),
      SMS_GATEWAY_URL,
    }),
  );

test.each([
  ['Ticket #1, SN-001 - Frist gefährdet (Lösung)', '0'],
  ['Urgent : Ticket #1, SN-001 - Échéance à risque (Première réponse)', '0'],
  ['Ticket #1, SN-001 - Plazo en riesgo (Resolución)', '2'],
  ['Ticket #1, ПРЕСС-7 - Deadline missed', '2'],
])('%j is sent with coding %s', async (text, coding) => {
  await createSender(gateway.sendUrl).send({ to: PHONE, text });
  const received = await (await fetch(gateway.inboxUrl)).json();
  expect(received).toMatchObject([{ to: PHONE, text, coding }]);
});

test('a refusal throws, without the password in its message', async () => {
  const url = new URL(gateway.sendUrl);
  url.password = 'wrong';
  await expect(
    createSender(url.href).send({ to: PHONE, text: 'Test' }),
  ).rejects.toThrow(/^SMS gateway returned HTTP 403\.$/);
});

test('there is no sender without SMS_GATEWAY_URL', () => {
  expect(createSender(undefined)).toBeNull();
});

test('a gateway URL without TLS is rejected by the settings', () => {
  expect(() => createSender('http://sms.example/cgi-bin/sendsms')).toThrow(
    /SMS_GATEWAY_URL/,
  );
});
