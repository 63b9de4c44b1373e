import { randomUUID } from 'node:crypto';
import { createTransport, type SendMailOptions } from 'nodemailer';
import { Webhook } from 'standardwebhooks';

export const SERVICE_ADDRESS = 'service@maker.example';

export const createMessageId = () => `<${randomUUID()}@plant.example>`;

/** Encodes a mail as a mail program would. */
export async function composeMail(options: SendMailOptions): Promise<Buffer> {
  const { message } = await createTransport({
    streamTransport: true,
    buffer: true,
    newline: 'windows',
  }).sendMail({
    from: 'operator@plant.example',
    to: SERVICE_ADDRESS,
    subject: 'Ram stops halfway',
    ...options,
  });
  return message as Buffer;
}

/** Joins literal lines, for headers and encodings that `composeMail` would normalise. */
export const joinMailLines = (
  lines: string[],
  encoding: BufferEncoding = 'utf8',
): Buffer => Buffer.from(`${lines.join('\r\n')}\r\n`, encoding);

interface ReportOptions {
  recipient: string;
  messageId: string;
  action?: 'failed' | 'delayed';
}

/** An RFC 3464 report in the layout of a German Exchange server, with a Latin-1 body. */
export const composeDeliveryReport = ({
  recipient,
  messageId,
  action = 'failed',
}: ReportOptions): Buffer =>
  joinMailLines([
    'Return-Path: <>',
    'From: Microsoft Outlook <MicrosoftExchange329e71ec88ae@plant.example>',
    `To: <${SERVICE_ADDRESS}>`,
    `Message-ID: ${createMessageId()}`,
    'Subject: Unzustellbar: Ram stops halfway',
    'Content-Type: multipart/report; report-type=delivery-status;',
    '\tboundary="part"',
    '',
    '--part',
    'Content-Type: text/plain; charset="iso-8859-1"',
    'Content-Transfer-Encoding: quoted-printable',
    '',
    'Fehler bei der Nachrichtenzustellung an folgende Empf=E4nger:',
    '--part',
    'Content-Type: message/delivery-status',
    '',
    'Reporting-MTA: dns;mx.plant.example',
    '',
    `Final-Recipient: rfc822;${recipient}`,
    `Action: ${action}`,
    `Status: ${action === 'failed' ? '5.1.10' : '4.4.7'}`,
    '',
    '--part',
    'Content-Type: text/rfc822-headers',
    '',
    'Message-ID:',
    `\t${messageId}`,
    'Subject: Ram stops halfway',
    '',
    '--part--',
  ]);

export function signIntakeRequest(
  secret: string,
  body: Buffer,
  signedAt = new Date(),
) {
  const id = randomUUID();
  return {
    'content-type': 'message/rfc822',
    'webhook-id': id,
    'webhook-timestamp': String(Math.floor(signedAt.getTime() / 1000)),
    'webhook-signature': new Webhook(secret).sign(id, signedAt, body),
  };
}
