import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { platformSchema } from './SignInMethod';

export const WEB_REDIRECT_PATH = '/sign-in/callback';
/** Its scheme is declared in android/app/build.gradle and Info.plist. */
export const NATIVE_REDIRECT_URL = 'com.serialwright.app://sign-in/callback';

export const authorizationRequestSchema = z.object({
  /** Unlike `state`, it never appears in a URL. */
  flowId: idSchema,
  authorizationEndpoint: z.string(),
  tokenEndpoint: z.string(),
  clientId: z.string(),
  redirectUrl: z.string(),
  scopes: z.array(z.string()),
  parameters: z.object({
    state: z.string(),
    nonce: z.string(),
    prompt: z.literal('login'),
  }),
});
export type AuthorizationRequest = z.output<typeof authorizationRequestSchema>;

/** The provider's response and the PKCE verifier, which the server exchanges for an ID token. */
export const authorizationGrantSchema = z.object({
  flowId: idSchema,
  platform: platformSchema,
  code: z.string().min(1).max(8192),
  state: z.string().max(128),
  /** The `iss` response parameter of RFC 9207. */
  issuer: z.string().max(2048).nullable(),
  codeVerifier: z.string().min(43).max(128),
});
export type AuthorizationGrant = z.output<typeof authorizationGrantSchema>;
