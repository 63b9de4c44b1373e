import { NativeModules, Platform } from 'react-native';
import { authorize } from 'react-native-app-auth';
import { authorizationGrantSchema } from '@models/signIn/OpenId';
import { providerAuthorization } from '@services/signIn/providerAuthorization';

const nativePasskeys = { create: jest.fn(), get: jest.fn() };
NativeModules.Passkey = nativePasskeys;
jest
  .spyOn(Platform, 'Version', 'get')
  .mockReturnValue(Platform.select({ ios: '18.0', android: 35 }));
const { passkeys } = jest.requireActual('@services/signIn/passkeys');

const expectRefusal = (promise, code) =>
  expect(promise).rejects.toMatchObject({ reason: { code } });

describe('the provider', () => {
  const REQUEST = {
    flowId: 'flow',
    authorizationEndpoint: 'https://sso.example.test/auth',
    tokenEndpoint: 'https://sso.example.test/token',
    clientId: 'client',
    redirectUrl: 'com.serialwright.app://sign-in/callback',
    scopes: ['openid'],
    parameters: { state: 'state', nonce: 'nonce', prompt: 'login' },
  };
  const codeVerifier = 'v'.repeat(43);

  beforeEach(() =>
    authorize.mockResolvedValue({
      authorizationCode: 'code',
      codeVerifier,
      additionalParameters: { iss: 'https://sso.example.test' },
    }),
  );

  test("is opened with PKCE and the server's state and nonce", async () => {
    await providerAuthorization.authorize(REQUEST, 'signIn');

    expect(authorize.mock.lastCall[0]).toMatchObject({
      usePKCE: true,
      skipCodeExchange: true,
      additionalParameters: REQUEST.parameters,
    });
  });

  test('gives a grant that the server accepts', async () => {
    const grant = await providerAuthorization.authorize(REQUEST, 'signIn');

    expect(authorizationGrantSchema.parse(grant)).toEqual({
      flowId: 'flow',
      platform: Platform.OS,
      code: 'code',
      state: 'state',
      issuer: 'https://sso.example.test',
      codeVerifier,
    });
  });

  test.each([
    ['access_denied', 'providerRefused'],
    ['authentication_failed', 'providerRefused'],
    ['temporarily_unavailable', 'providerUnavailable'],
  ])('error %s is the refusal %s', async (code, refusal) => {
    authorize.mockRejectedValue({ code });

    await expectRefusal(
      providerAuthorization.authorize(REQUEST, 'signIn'),
      refusal,
    );
  });
});

describe('passkeys', () => {
  const OPTIONS = { challenge: 'Y2hhbGxlbmdl', user: { id: 'dXNlcg' } };

  test("an assertion is the system's answer to the server's challenge", async () => {
    nativePasskeys.get.mockImplementation(async request =>
      JSON.stringify({ id: JSON.parse(request).challenge }),
    );

    expect(await passkeys.getAssertion(OPTIONS)).toEqual({
      id: OPTIONS.challenge,
    });
  });

  test('a cancelled prompt is a refusal', async () => {
    nativePasskeys.get.mockRejectedValue({ code: 'UserCancelled' });

    await expectRefusal(passkeys.getAssertion(OPTIONS), 'passkeyNotUsed');
  });

  test.each([
    ['CredentialAlreadyExists', 'passkeyExists'],
    ['NoCreateOption', 'passkeyNotCreated'],
  ])('creation error %s is the refusal %s', async (code, refusal) => {
    nativePasskeys.create.mockRejectedValue({ code });

    await expectRefusal(passkeys.createCredential(OPTIONS), refusal);
  });
});
