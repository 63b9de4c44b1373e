import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { type AddressInfo, createServer } from 'node:net';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import type { MailServer } from '@models/mail/Mailbox';
import { testMailbox } from '@models/mail/MailOperations';
import {
  classifyFailure,
  createSmtpTransport,
  type Endpoint,
  withImapClient,
} from '@server/mail/mailbox/connections';
import { LOOPBACK } from '../../dev/stack/addresses';
import {
  createMailboxFields,
  type MailWorkshop,
  openMailWorkshop,
} from '../support/serviceMailbox';
import {
  MAILBOX_PASSWORD,
  type SmtpListener,
  startSmtpListener,
} from '../support/smtpListener';
import { type Dovecot, getTlsFiles, startDovecot } from './support/dovecot';

let dovecot: Dovecot;
let smtp: Record<MailServer['security'], SmtpListener>;
let workshop: MailWorkshop;
beforeAll(async () => {
  const { certificateFile, keyFile } = getTlsFiles();
  const certificate = {
    cert: readFileSync(certificateFile),
    key: readFileSync(keyFile),
  };
  dovecot = await startDovecot();
  smtp = {
    tls: await startSmtpListener({ ...certificate, secure: true }),
    starttls: await startSmtpListener(certificate),
  };
  workshop = await openMailWorkshop();
});
afterAll(() =>
  Promise.all([dovecot.stop(), smtp.tls.stop(), smtp.starttls.stop()]),
);

const testConnection = (
  host: string,
  security: MailServer['security'],
  password = MAILBOX_PASSWORD,
) =>
  workshop.admin.run(testMailbox, {
    ...createMailboxFields(),
    password,
    imap: {
      host,
      security,
      port: security === 'tls' ? dovecot.tlsPort : dovecot.startTlsPort,
    },
    smtp: { host, security, port: smtp[security].port },
  });

test.each(['tls', 'starttls'] as const)(
  'the connection test passes with %s',
  async security => {
    expect(await testConnection('localhost', security)).toEqual({
      imap: null,
      smtp: null,
    });
    expect(smtp[security].logins.at(-1)).toEqual({ isEncrypted: true });
  },
);

test.each(['tls', 'starttls'] as const)(
  'a certificate for another name is rejected with %s',
  async security => {
    expect(await testConnection(LOOPBACK, security)).toEqual({
      imap: 'tls',
      smtp: 'tls',
    });
  },
);

test('the connection test reports a wrong password', async () => {
  expect(await testConnection('localhost', 'tls', 'wrong')).toEqual({
    imap: 'login',
    smtp: 'login',
  });
});

/** A loopback endpoint with the TLS requirement of a public one. */
const createStrictEndpoint = (port: number): Endpoint => ({
  address: LOOPBACK,
  servername: 'localhost',
  requiresTls: true,
  port,
  security: 'starttls',
  username: 'service',
  password: MAILBOX_PASSWORD,
});

test('the password is not sent to an SMTP server without STARTTLS', async () => {
  const plainSmtp = await startSmtpListener();
  onTestFinished(plainSmtp.stop);
  const transport = await createSmtpTransport(
    createStrictEndpoint(plainSmtp.port),
  );

  expect(await transport.verify().catch(classifyFailure)).toBe('tls');
  expect(plainSmtp.logins).toEqual([]);
});

test('the password is not sent to an IMAP server without STARTTLS', async () => {
  let received = '';
  const plainImap = createServer(socket => {
    socket.on('error', () => undefined);
    socket.write('* OK [CAPABILITY IMAP4rev1] ready\r\n');
    socket.on('data', line => {
      received += line;
      socket.write(`${String(line).split(' ')[0]} OK done\r\n`);
    });
  }).listen(0, LOOPBACK);
  await once(plainImap, 'listening');
  onTestFinished(() => {
    plainImap.close();
  });
  const endpoint = createStrictEndpoint(
    (plainImap.address() as AddressInfo).port,
  );

  expect(
    await withImapClient(endpoint, 30_000, client => client.noop()).catch(
      classifyFailure,
    ),
  ).toBe('tls');
  expect(received).not.toMatch(/LOGIN|AUTHENTICATE/);
});
