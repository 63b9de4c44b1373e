import { randomUUID } from 'node:crypto';
import { createTransport } from 'nodemailer';
import { expect, test } from 'vitest';
import { mailsTo, waitForMail } from '../../support/mailbox';

const newAddress = () => `${randomUUID()}+tag@example.com`;
const send = (to: string, subject: string) =>
  createTransport(process.env.SMTP_URL).sendMail({
    from: process.env.MAIL_FROM,
    to,
    subject,
    text: 'Grüße',
  });

test('mail sent by SMTP is read once, in order, and only by its recipient', async () => {
  const [address, other] = [newAddress(), newAddress()];
  await send(address, 'First');
  await send(address, 'Second');
  await send(address, 'Third');

  const third = await waitForMail(address, { matching: /Third/ });
  expect(third.text.trim()).toBe('Grüße');
  expect((await waitForMail(address)).subject).toBe('First');
  expect((await waitForMail(address)).subject).toBe('Second');
  await expect(waitForMail(address, { timeoutMs: 0 })).rejects.toThrow();
  expect(await mailsTo(other)).toEqual([]);
});
