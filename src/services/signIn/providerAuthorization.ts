import { type AppAuthError, authorize } from 'react-native-app-auth';
import { APP_PLATFORM } from './appPlatform';
import { createProviderRefusal } from './providerErrors';
import type { ProviderAuthorization } from './types';

/** What the native modules return with `skipCodeExchange`. The library's types omit this case. */
interface CodeResponse {
  authorizationCode: string;
  codeVerifier?: string;
  additionalParameters?: { iss?: string };
}

export const providerAuthorization: ProviderAuthorization = {
  async authorize(request) {
    const { authorizationEndpoint, tokenEndpoint, parameters } = request;
    const response: CodeResponse = await authorize({
      serviceConfiguration: { authorizationEndpoint, tokenEndpoint },
      clientId: request.clientId,
      redirectUrl: request.redirectUrl,
      scopes: request.scopes,
      additionalParameters: parameters,
      usePKCE: true,
      // The server exchanges the code, so the app holds neither a client secret nor the provider's tokens.
      skipCodeExchange: true,
    }).catch((error: AppAuthError) => {
      throw createProviderRefusal(error.code);
    });
    return {
      flowId: request.flowId,
      platform: APP_PLATFORM,
      code: response.authorizationCode,
      codeVerifier: response.codeVerifier ?? '',
      issuer: response.additionalParameters?.iss ?? null,
      // AppAuth has compared the response's state with this one, and does not return it on Android.
      state: parameters.state,
    };
  },

  takeRedirect: () => null,
};
