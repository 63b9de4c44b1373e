import { beforeEach, describe, expect, onTestFinished, test } from 'vitest';
import { users } from '@models/accounts/User';
import { MINUTE } from '@models/common/Time';
import {
  linkProvider,
  startProviderLink,
} from '@models/signIn/MethodOperations';
import {
  finishProviderSignIn,
  signUpWithProvider,
  startProviderSignIn,
} from '@models/signIn/SignInOperations';
import { FLOW_LIMITS } from '@server/signIn/flows';
import { startOpenIdProvider } from '../../../dev/stack/openIdProvider';
import { authorizeAtProvider } from '../../support/openId';
import { createSignInFixture, decodeToken } from '../../support/signIn';
import { refusalOf } from '../../support/workshop';

const EMAIL = 'technician@example.test';

let fixture, server, runAsVisitor;
beforeEach(() => {
  fixture = createSignInFixture();
  ({ server, runAsVisitor } = fixture);
});

const startSignIn = (platform = 'web') =>
  runAsVisitor(startProviderSignIn, { platform });

async function obtainGrant({ email = EMAIL, platform = 'web', nonce } = {}) {
  const request = await startSignIn(platform);
  request.parameters.nonce = nonce ?? request.parameters.nonce;
  return { ...(await authorizeAtProvider(request, email)), platform };
}

async function obtainLinkGrant(member) {
  const platform = 'web';
  const request = await member.run(startProviderLink, { platform });
  return { ...(await authorizeAtProvider(request, EMAIL)), platform };
}

const finishSignIn = grant =>
  runAsVisitor(finishProviderSignIn, { ...grant, language: 'en' });

const signInAs = async options =>
  decodeToken(await finishSignIn(await obtainGrant(options))).uid;

const signUpWithoutAddress = async ({ signUpFlowId }) =>
  decodeToken(
    await runAsVisitor(signUpWithProvider, { signUpFlowId, language: 'en' }),
  ).uid;

const startSignUp = async (email = EMAIL) =>
  finishSignIn(await obtainGrant({ email }));

async function switchToNewProvider() {
  const provider = await startOpenIdProvider(server.settings.APP_URL);
  onTestFinished(provider.stop);
  Object.assign(server.settings, provider.settings);
  return provider;
}

test.each(['web', 'ios', 'android'])(
  'a later sign-in on %s opens the same account',
  async platform => {
    const userId = await signUpWithoutAddress(await startSignUp());

    expect(await signInAs({ platform })).toBe(userId);
  },
);

test('a host that sends no codes creates the user at once', async () => {
  Object.assign(server, { mailer: null, smsSender: null });

  expect(await fixture.readUser(await signInAs())).toMatchObject({
    email: null,
    orgId: null,
  });
});

describe('an e-mail claim, although marked as verified,', () => {
  test('does not open the existing account of that address', async () => {
    const member = await fixture.createMember();
    const signUp = await startSignUp(member.email);

    expect(await signUpWithoutAddress(signUp)).not.toBe(member.id);
  });

  test('does not capture a later sign-up of that address', async () => {
    const providerUserId = await signUpWithoutAddress(await startSignUp());

    expect(await fixture.signInByCode({ email: EMAIL })).not.toBe(
      providerUserId,
    );
  });

  test('does not reveal whether the address has an account', async () => {
    const member = await fixture.createMember();

    expect(Object.keys(await startSignUp(member.email))).toEqual(
      Object.keys(await startSignUp()),
    );
  });
});

describe('linking', () => {
  test('a mailed code at the first sign-in links the existing account', async () => {
    const { id, email } = await fixture.createMember();
    const { signUpFlowId } = await startSignUp();
    await fixture.signInByCode({ email }, { signUpFlowId });

    expect(await signInAs()).toBe(id);
  });

  test('a wrong code links nothing', async () => {
    const { email } = await fixture.createMember();
    const { signUpFlowId } = await startSignUp();
    const code = '0'.repeat(16);
    await refusalOf(fixture.signInByCode({ email }, { signUpFlowId, code }));

    expect(await startSignUp()).not.toHaveProperty('token');
  });

  test('a signed-in member links the provider', async () => {
    const member = await fixture.createMember();
    await member.run(linkProvider, await obtainLinkGrant(member));

    expect(await signInAs()).toBe(member.id);
  });

  test('a link that another member started is refused', async () => {
    const grant = await obtainLinkGrant(await fixture.createMember());
    const member = await fixture.createMember();

    expect(await refusalOf(member.run(linkProvider, grant))).toBe(
      'signInFlowExpired',
    );
  });

  test("a visitor's sign-in cannot be finished as a link", async () => {
    const member = await fixture.createMember();
    const grant = await obtainGrant();

    expect(await refusalOf(member.run(linkProvider, grant))).toBe(
      'signInFlowExpired',
    );
  });

  test('a link cannot be finished as a sign-in', async () => {
    const grant = await obtainLinkGrant(await fixture.createMember());

    expect(await refusalOf(finishSignIn(grant))).toBe('signInFlowExpired');
  });

  test('the same subject at another issuer is another account', async () => {
    await signUpWithoutAddress(await startSignUp());
    await switchToNewProvider();

    expect(await startSignUp()).not.toHaveProperty('token');
  });

  test('a sign-up works once', async () => {
    const signUp = await startSignUp();
    await signUpWithoutAddress(signUp);

    expect(await refusalOf(signUpWithoutAddress(signUp))).toBe(
      'signInFlowExpired',
    );
  });

  test('a flow that the provider has not confirmed cannot sign up', async () => {
    const { flowId } = await startSignIn();

    expect(
      await refusalOf(signUpWithoutAddress({ signUpFlowId: flowId })),
    ).toBe('signInFlowExpired');
  });

  test('reauthenticating with an unlinked provider account creates no user', async () => {
    const member = await fixture.createMember();
    const grant = { ...(await obtainGrant()), expectedUserId: member.id };

    expect(await refusalOf(finishSignIn(grant))).toBe('signInOfOtherAccount');
    expect(await fixture.countRecords(users)).toBe(1);
  });
});

describe('a grant is refused', () => {
  test('when it is replayed', async () => {
    const grant = await obtainGrant();
    await finishSignIn(grant);

    expect(await refusalOf(finishSignIn(grant))).toBe('signInFlowExpired');
  });

  test('when its flow has expired', async () => {
    const grant = await obtainGrant();
    fixture.clock.now += FLOW_LIMITS.minutes * MINUTE;

    expect(await refusalOf(finishSignIn(grant))).toBe('signInFlowExpired');
  });

  test.each([
    ['flowId', 'signInFlowExpired'],
    ['code', 'providerRefused'],
    ['state', 'providerRefused'],
    ['issuer', 'providerRefused'],
    ['codeVerifier', 'providerRefused'],
  ])('with a guessed %s', async (field, refusal) => {
    const grant = { ...(await obtainGrant()), [field]: 'a'.repeat(64) };

    expect(await refusalOf(finishSignIn(grant))).toBe(refusal);
  });

  test('when the ID token has another nonce', async () => {
    const grant = await obtainGrant({ nonce: 'other' });

    expect(await refusalOf(finishSignIn(grant))).toBe('providerRefused');
  });

  test('when it was issued to another client', async () => {
    const grant = { ...(await obtainGrant()), platform: 'ios' };

    expect(await refusalOf(finishSignIn(grant))).toBe('providerRefused');
  });
});

test('an outage before the redirect is reported', async () => {
  (await switchToNewProvider()).stop();

  expect(await refusalOf(startSignIn())).toBe('providerUnavailable');
});

test('an outage after the redirect is reported', async () => {
  const provider = await switchToNewProvider();
  const grant = await obtainGrant();
  provider.stop();

  expect(await refusalOf(finishSignIn(grant))).toBe('providerUnavailable');
});

test('without OIDC_ISSUER the provider is refused', async () => {
  server.settings.OIDC_ISSUER = undefined;

  expect(await refusalOf(startSignIn())).toBe('signInMethodOff');
});
