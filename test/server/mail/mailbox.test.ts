import { afterAll, beforeAll, expect, test } from 'vitest';
import { saveMailbox, testMailbox } from '@models/mail/MailOperations';
import { openServer } from '@server/openServer';
import {
  createMailboxFields,
  type MailWorkshop,
  openMailWorkshop,
} from '../../support/serviceMailbox';
import {
  MAILBOX_PASSWORD,
  type SmtpListener,
  startSmtpListener,
} from '../../support/smtpListener';
import { openWorkshop, refusalOf } from '../../support/workshop';

let smtp: SmtpListener;
let workshop: MailWorkshop;
const getFields = () => createMailboxFields(smtp.port);
beforeAll(async () => {
  smtp = await startSmtpListener();
  workshop = await openMailWorkshop(getFields());
});
afterAll(() => smtp.stop());

test('no document holds the password in plain text', async () => {
  const collections = await workshop.server.db.listCollections();
  const snapshots = await Promise.all(
    collections.map(collection => collection.get()),
  );
  const dump = JSON.stringify(
    snapshots.flatMap(({ docs }) => docs.map(snapshot => snapshot.data())),
  );
  expect(dump).toContain('"password":');
  expect(dump).not.toContain(MAILBOX_PASSWORD);
});

test.each([saveMailbox, testMailbox])(
  '$type is refused for an agent',
  async operation => {
    const { agent } = workshop;
    expect(await refusalOf(agent.run(operation, getFields()))).toBe(
      'forbidden',
    );
  },
);

test('the connection test uses the stored password if none is entered', async () => {
  const result = await workshop.admin.run(testMailbox, {
    ...getFields(),
    password: '',
  });
  expect(result.smtp).toBeNull();
});

test('the connection test reports a wrong password', async () => {
  const result = await workshop.admin.run(testMailbox, {
    ...getFields(),
    password: 'wrong',
  });
  expect(result.smtp).toBe('login');
});

test.each([saveMailbox, testMailbox])(
  '$type does not reuse the stored password for another host',
  async operation => {
    const fields = { ...getFields(), password: '' };
    fields.smtp.host = 'localhost';
    expect(await refusalOf(workshop.admin.run(operation, fields))).toBe(
      'passwordRequired',
    );
  },
);

test('production settings refuse a loopback server without logging in', async () => {
  const { db, settings } = workshop.server;
  const { admin } = await openWorkshop(
    openServer({ db, settings: { ...settings, ALLOW_LOOPBACK_HOSTS: false } }),
  );
  const loginCount = smtp.logins.length;

  expect(await refusalOf(admin.run(saveMailbox, getFields()))).toBe(
    'hostNotPublic',
  );
  expect((await admin.run(testMailbox, getFields())).smtp).toBe(
    'hostNotPublic',
  );
  expect(smtp.logins).toHaveLength(loginCount);
});
