import { range } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { users } from '@models/accounts/User';
import { MINUTE } from '@models/common/Time';
import {
  linkAddress,
  linkProvider,
  removeSignInMethod,
  startPasskeyRegistration,
  startProviderLink,
} from '@models/signIn/MethodOperations';
import {
  MAX_METHODS_PER_USER,
  RECENT_SIGN_IN_MINUTES,
} from '@models/signIn/SignInMethod';
import { getSignInOptions } from '@models/signIn/SignInOperations';
import { sendSmsCode, verifySmsCode } from '@models/sms/SmsOperations';
import { getIdentityId, identities } from '@server/signIn/identities';
import { extractCode, generateMobileNumber } from '../../support/onCall';
import { createSignInFixture } from '../../support/signIn';
import { refusalOf } from '../../support/workshop';

const phone = generateMobileNumber();

let fixture, member;
beforeEach(async () => {
  fixture = createSignInFixture();
  member = await fixture.createMember();
});

const addAddress = async (recipient, user = member) =>
  user.run(linkAddress, await fixture.requestCode(recipient));

const tryRemove = ({ id }, user = member) =>
  refusalOf(user.run(removeSignInMethod, { methodId: id }));

const writeIdentity = identity =>
  fixture.server.db.doc(`${identities.name}/${identity.id}`).set(identity);

test('the options name only what the host has configured', async () => {
  const { server } = fixture;
  server.mailer = null;
  server.settings.PASSKEY_PLATFORMS = undefined;

  expect(await fixture.runAsVisitor(getSignInOptions, {})).toEqual({
    addressKinds: ['phone'],
    providerName: 'Example SSO',
    passkeyPlatforms: [],
  });
});

describe('adding', () => {
  test('a linked number opens the same account', async () => {
    await addAddress({ phone });

    expect(await fixture.signInByCode({ phone })).toBe(member.id);
  });

  test('a wrong code links nothing', async () => {
    const { challengeId } = await fixture.requestCode({ phone });
    const answer = { challengeId, code: '0'.repeat(16) };

    expect(await refusalOf(member.run(linkAddress, answer))).toBe(
      'wrongSignInCode',
    );
    expect(await member.listMethods()).toMatchObject([{ kind: 'email' }]);
  });

  test('a number verified for alerts is not a sign-in method', async () => {
    await member.run(sendSmsCode, { phone });
    const code = extractCode(fixture.send.mock.lastCall[0].text);
    await member.run(verifySmsCode, { code });

    expect(await fixture.signInByCode({ phone })).not.toBe(member.id);
  });

  test('a new e-mail address replaces the old one', async () => {
    const email = 'new@example.test';
    await addAddress({ email });

    expect(await member.listMethods()).toMatchObject([{ label: email }]);
    expect(await fixture.signInByCode({ email: member.email })).not.toBe(
      member.id,
    );
  });

  test('two addresses added at once leave one', async () => {
    await Promise.all(
      ['a@example.test', 'b@example.test'].map(email => addAddress({ email })),
    );
    const { email } = await fixture.readUser(member.id);

    expect(await member.listMethods()).toMatchObject([
      { id: getIdentityId('email', email) },
    ]);
  });

  test("another member's address is refused, even with its code", async () => {
    const { email } = await fixture.createMember();

    expect(await refusalOf(addAddress({ email }))).toBe('signInOfOtherAccount');
  });

  test('a number moves from a user who never joined an organisation', async () => {
    const emptyUserId = await fixture.signInByCode({ phone });
    await addAddress({ phone });

    expect(await fixture.signInByCode({ phone })).toBe(member.id);
    expect(await fixture.readUser(emptyUserId)).toBeNull();
  });

  test('the number of methods is limited', async () => {
    await Promise.all(
      range(1, MAX_METHODS_PER_USER).map(index =>
        writeIdentity({
          id: `key-${index}`,
          userId: member.id,
          kind: 'passkey',
        }),
      ),
    );

    expect(await refusalOf(addAddress({ phone }))).toBe('tooManySignInMethods');
  });
});

describe('removing', () => {
  let emailMethod, phoneMethod;
  beforeEach(async () => {
    await addAddress({ phone });
    [emailMethod, phoneMethod] = await member.listMethods();
  });

  test('a removed number no longer opens the account', async () => {
    await tryRemove(phoneMethod);

    expect(await fixture.signInByCode({ phone })).not.toBe(member.id);
  });

  test('a removed address is cleared from the user', async () => {
    await tryRemove(emailMethod);

    expect(await fixture.readUser(member.id)).toMatchObject({
      email: null,
      phone,
    });
  });

  test('the last method stays, also when both are removed at once', async () => {
    const refusals = await Promise.all([
      tryRemove(emailMethod),
      tryRemove(phoneMethod),
    ]);

    expect(refusals.filter(Boolean)).toEqual(['lastSignInMethod']);
    expect(await member.listMethods()).toHaveLength(1);
  });

  test('a method that the host has turned off does not count as remaining', async () => {
    fixture.server.smsSender = null;

    expect(await tryRemove(emailMethod)).toBe('lastSignInMethod');
  });

  test("another user's method is not found", async () => {
    const other = await fixture.createMember();

    expect(await tryRemove(phoneMethod, other)).toBe('notFound');
  });
});

describe('reauthentication', () => {
  const grant = {
    flowId: 'flow',
    platform: 'web',
    code: 'code',
    state: 'state',
    issuer: null,
    codeVerifier: 'a'.repeat(43),
  };

  test.each([
    [linkAddress, { challengeId: 'challenge', code: '123456' }],
    [startProviderLink, { platform: 'web' }],
    [linkProvider, grant],
    [startPasskeyRegistration, {}],
    [removeSignInMethod, { methodId: 'method' }],
  ])('$type requires a recent sign-in', async (operation, payload) => {
    fixture.clock.now += RECENT_SIGN_IN_MINUTES * MINUTE;

    expect(await refusalOf(member.run(operation, payload))).toBe(
      'signInNotRecent',
    );
  });

  test("an address that is not the expected user's creates no account", async () => {
    const signIn = fixture.signInByCode(
      { phone },
      { expectedUserId: member.id },
    );

    expect(await refusalOf(signIn)).toBe('signInOfOtherAccount');
    expect(await fixture.countRecords(users)).toBe(1);
  });
});

describe('an identity stored by version 0.1.0', () => {
  beforeEach(async () => {
    await writeIdentity({
      id: getIdentityId('email', member.email),
      userId: member.id,
    });
  });

  test('signs its user in', async () => {
    expect(await fixture.signInByCode({ email: member.email })).toBe(member.id);
  });

  test('is listed as the e-mail address', async () => {
    expect(await member.listMethods()).toMatchObject([
      { kind: 'email', label: member.email, isUsable: true },
    ]);
  });

  test('is replaced by a new address', async () => {
    await addAddress({ email: 'new@example.test' });

    expect(await member.listMethods()).toHaveLength(1);
  });
});

test('replacing an address revokes the other sessions, and adding one does not', async () => {
  const loadRevocation = async () =>
    (await fixture.readUser(member.id)).revocation;
  const signedInAt = fixture.clock.now;
  fixture.clock.now += MINUTE;

  await addAddress({ phone });
  expect(await loadRevocation()).toBeUndefined();

  await addAddress({ email: 'new@example.test' });
  expect(await loadRevocation()).toEqual({
    at: fixture.clock.now,
    keptSignInAt: signedInAt,
  });
});
