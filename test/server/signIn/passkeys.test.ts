import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { MINUTE } from '@models/common/Time';
import {
  linkPasskey,
  removeSignInMethod,
  startPasskeyRegistration,
} from '@models/signIn/MethodOperations';
import {
  finishPasskeySignIn,
  startPasskeySignIn,
} from '@models/signIn/SignInOperations';
import { FLOW_LIMITS } from '@server/signIn/flows';
import { createSignInFixture, decodeToken } from '../../support/signIn';
import { createAuthenticator } from '../../support/softwareAuthenticator';
import { refusalOf } from '../../support/workshop';

const ANDROID_FINGERPRINT = Array(32).fill('FB').join(':');
const ANDROID_ORIGIN = `android:apk-key-hash:${'-_v7'.repeat(10)}-_s`;

let fixture, member, authenticator, origin;
beforeEach(async () => {
  fixture = createSignInFixture();
  origin = fixture.server.settings.APP_URL;
  member = await fixture.createMember();
  authenticator = createAuthenticator();
  await member.run(
    linkPasskey,
    await createRegistration(member, authenticator),
  );
});

async function createRegistration(user, device, overrides = {}) {
  const { flowId, options } = await user.run(startPasskeyRegistration, {});
  const attestation = device.createAttestation({
    ...options,
    origin,
    ...overrides,
  });
  return { flowId, attestation, platform: 'web' };
}

const startSignIn = () => fixture.runAsVisitor(startPasskeySignIn, {});

async function signChallenge(overrides = {}, device = authenticator) {
  const { flowId, options } = await startSignIn();
  const assertion = device.createAssertion({
    ...options,
    origin,
    ...overrides,
  });
  return { flowId, assertion };
}

const finishSignIn = async answer =>
  decodeToken(await fixture.runAsVisitor(finishPasskeySignIn, answer)).uid;

const trySignIn = async (overrides, device) =>
  refusalOf(finishSignIn(await signChallenge(overrides, device)));

describe('signing in', () => {
  test('opens the account that registered the passkey', async () => {
    expect(await finishSignIn(await signChallenge())).toBe(member.id);
  });

  test('accepts the origin of a configured Android certificate', async () => {
    fixture.server.settings.ANDROID_CERT_FINGERPRINTS = [ANDROID_FINGERPRINT];

    expect(await trySignIn({ origin: ANDROID_ORIGIN })).toBeNull();
  });

  test.each([
    { challenge: 'Z3Vlc3NlZA' },
    { origin: 'https://other.example.test' },
    { origin: ANDROID_ORIGIN },
    { rpId: 'other.example.test' },
    { isVerified: false },
  ])('refuses an assertion with %j', async overrides => {
    expect(await trySignIn(overrides)).toBe('passkeyRejected');
  });

  test('refuses another key under the same credential id', async () => {
    const otherKey = createAuthenticator(authenticator.credentialId);

    expect(await trySignIn({}, otherKey)).toBe('passkeyRejected');
  });

  test('refuses a signature counter that did not increase', async () => {
    await finishSignIn(await signChallenge({ counter: 5 }));

    expect(await trySignIn({ counter: 5 })).toBe('passkeyRejected');
  });

  test('accepts one of two concurrent copies of an assertion', async () => {
    const answer = await signChallenge();
    const refusals = await Promise.all(
      [answer, answer].map(copy => refusalOf(finishSignIn(copy))),
    );

    expect(refusals.filter(Boolean)).toEqual(['signInFlowExpired']);
  });

  test('refuses an expired challenge', async () => {
    const answer = await signChallenge();
    fixture.clock.now += FLOW_LIMITS.minutes * MINUTE;

    expect(await refusalOf(finishSignIn(answer))).toBe('signInFlowExpired');
  });

  test('refuses a removed passkey', async () => {
    const [, passkey] = await member.listMethods();
    await member.run(removeSignInMethod, { methodId: passkey.id });

    expect(await trySignIn()).toBe('passkeyRejected');
  });

  test('is limited per network', async () => {
    const limit = vi
      .spyOn(FLOW_LIMITS, 'networkPerHour', 'get')
      .mockReturnValue(1);
    onTestFinished(() => limit.mockRestore());
    await startSignIn();

    expect(await refusalOf(startSignIn())).toBe('tooManySignInAttempts');
  });

  test('is refused without PASSKEY_PLATFORMS', async () => {
    fixture.server.settings.PASSKEY_PLATFORMS = undefined;

    expect(await refusalOf(startSignIn())).toBe('signInMethodOff');
  });
});

describe('registration', () => {
  test('excludes the passkeys that the user already has', async () => {
    const { options } = await member.run(startPasskeyRegistration, {});

    expect(options.excludeCredentials).toMatchObject([
      { id: authenticator.credentialId.toString('base64url') },
    ]);
  });

  test("cannot overwrite another user's credential id", async () => {
    const other = await fixture.createMember();
    const otherKey = createAuthenticator(authenticator.credentialId);
    const registration = await createRegistration(other, otherKey);

    expect(await refusalOf(other.run(linkPasskey, registration))).toBe(
      'signInOfOtherAccount',
    );
  });

  test("cannot use another user's challenge", async () => {
    const other = await fixture.createMember();
    const registration = await createRegistration(other, createAuthenticator());

    expect(await refusalOf(member.run(linkPasskey, registration))).toBe(
      'signInFlowExpired',
    );
  });

  test.each([
    { challenge: 'Z3Vlc3NlZA' },
    { origin: 'https://other.example.test' },
    { isVerified: false },
  ])('refuses an attestation with %j', async overrides => {
    const device = createAuthenticator();
    const registration = await createRegistration(member, device, overrides);

    expect(await refusalOf(member.run(linkPasskey, registration))).toBe(
      'passkeyRejected',
    );
  });

  test('refuses a malformed attestation object', async () => {
    const registration = await createRegistration(
      member,
      createAuthenticator(),
    );
    registration.attestation.response.attestationObject = 'AAAA';

    expect(await refusalOf(member.run(linkPasskey, registration))).toBe(
      'passkeyRejected',
    );
  });
});
