import { randomUUID } from 'node:crypto';
import { vi } from 'vitest';
import { users } from '@models/accounts/User';
import { listSignInMethods } from '@models/signIn/MethodOperations';
import {
  redeemSignInCode,
  requestSignInCode,
} from '@models/signIn/SignInOperations';
import { openServer } from '@server/openServer';
import { perform } from '@server/pipeline/perform';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { handlerFor } from '@server/subjects';
import { foundOrganization } from '../../dev/sample/actors';
import { isolatedDatabase } from './isolatedDatabase';
import { person } from './workshop';

export const decodeToken = ({ token }) =>
  JSON.parse(Buffer.from(token.split('.')[1], 'base64url').toString());

/** A server with its own database, a settable clock, and mocks for mail and SMS. */
export function createSignInFixture() {
  const clock = { now: Date.UTC(2030, 0, 1) };
  /** Receives mail and SMS alike. */
  const send = vi.fn(async () => {});
  const server = openServer({
    db: isolatedDatabase(),
    mailer: { send },
    smsSender: { send },
    now: () => clock.now,
  });
  const runAs = (sender, operation, payload) =>
    perform(server, handlerFor(operation.type), sender, {
      id: randomUUID(),
      payload,
    });
  const runAsVisitor = (operation, payload, ipAddress = '192.0.2.1') =>
    runAs({ type: 'visitor', id: ipAddress }, operation, payload);

  /** The code is that of the latest message to the recipient, so request codes for one address in sequence. */
  async function requestCode(fields, ipAddress?: string) {
    const payload = { language: 'en', ...fields };
    const result = await runAsVisitor(requestSignInCode, payload, ipAddress);
    const { email, phone } = requestSignInCode.payload.parse(payload);
    const [message] = send.mock.calls.findLast(
      ([{ to }]) => to === (email ?? phone),
    );
    const code = message.text.match(/\d[\d ]+\d/)[0];
    return { ...result, result, message, code };
  }

  /** An admin whose session signed in at the clock's present time. */
  async function createMember() {
    const { id, email } = await foundOrganization(
      server,
      'Example Machines',
      person('Service Lead'),
    );
    const sender = { type: 'user', id, authenticatedAt: clock.now };
    const run = (operation, payload) => runAs(sender, operation, payload);
    const listMethods = async () => (await run(listSignInMethods, {})).methods;
    return { id, email, run, listMethods };
  }

  const redeemCode = async answer =>
    decodeToken(await runAsVisitor(redeemSignInCode, answer));

  return {
    server,
    clock,
    send,
    runAsVisitor,
    requestCode,
    redeemCode,
    createMember,
    /** Returns the id of the user. */
    signInByCode: async (recipient, fields = {}) =>
      (await redeemCode({ ...(await requestCode(recipient)), ...fields })).uid,
    readUser: id => new UnitOfWork(server.db).get(users, id),
    countRecords: async ({ name }) =>
      (await server.db.collection(name).get()).size,
  };
}
