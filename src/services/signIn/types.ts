import type {
  AuthorizationGrant,
  AuthorizationRequest,
} from '@models/signIn/OpenId';
import type {
  Assertion,
  Attestation,
  CreationOptions,
  RequestOptions,
} from '@models/signIn/WebAuthn';

export type AuthorizationIntent = 'signIn' | 'link' | 'reauthenticate';

/** The OpenID provider's login page. Failures are Refusals. */
export interface ProviderAuthorization {
  /** A browser leaves the app and resolves to null. `takeRedirect` has the result once it returns. */
  authorize(
    request: AuthorizationRequest,
    intent: AuthorizationIntent,
  ): Promise<AuthorizationGrant | null>;
  /** The result of the redirect that opened the app, once, if it was started with `intent`. `signIn` discards any other. */
  takeRedirect(intent: AuthorizationIntent): Promise<AuthorizationGrant> | null;
}

/** The system's passkey prompts. Failures, including cancellation, are Refusals. */
export interface Passkeys {
  isSupported(): boolean;
  createCredential(options: CreationOptions): Promise<Attestation>;
  getAssertion(options: RequestOptions): Promise<Assertion>;
}
