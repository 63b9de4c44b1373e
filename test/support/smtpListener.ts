import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { type ParsedMail, simpleParser } from 'mailparser';
import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { LOOPBACK } from '../../dev/stack/addresses';

export const MAILBOX_PASSWORD = 'test-mailbox-password';

/** An SMTP server on loopback that requires MAILBOX_PASSWORD and keeps what it receives. */
export async function startSmtpListener(
  options: SMTPServerOptions = {
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
  },
) {
  const received: { recipients: string[]; mail: ParsedMail }[] = [];
  /** SMTP reply codes for recipients that are to be rejected. */
  const rejections = new Map<string, number>();
  const logins: { isEncrypted: boolean }[] = [];
  const listener = new SMTPServer({
    ...options,
    disableReverseLookup: true,
    closeTimeout: 100,
    onAuth({ username, password }, session, callback) {
      logins.push({ isEncrypted: session.secure });
      callback(
        password === MAILBOX_PASSWORD ? null : new Error('Invalid password'),
        { user: username },
      );
    },
    onRcptTo({ address }, _session, callback) {
      const responseCode = rejections.get(address);
      callback(
        responseCode
          ? Object.assign(new Error('Rejected'), { responseCode })
          : null,
      );
    },
    onData(stream, { envelope }, callback) {
      const recipients = envelope.rcptTo.map(({ address }) => address);
      simpleParser(stream).then(mail => {
        received.push({ recipients, mail });
        callback();
      }, callback);
    },
  });
  // A client that rejects the certificate resets the connection.
  listener.on('error', () => undefined);
  const socketServer = listener.listen(0, LOOPBACK);
  await once(socketServer, 'listening');
  return {
    port: (socketServer.address() as AddressInfo).port,
    rejections,
    logins,
    getMailsTo: (address: string) =>
      received
        .filter(({ recipients }) => recipients.includes(address))
        .map(({ mail }) => mail),
    stop: () => new Promise<void>(resolve => listener.close(resolve)),
  };
}

export type SmtpListener = Awaited<ReturnType<typeof startSmtpListener>>;
