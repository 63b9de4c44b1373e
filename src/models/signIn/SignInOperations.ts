import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineSignInStep } from '@models/common/Operation';
import { authorizationGrantSchema, authorizationRequestSchema } from './OpenId';
import {
  LONG_SIGN_IN_CODE,
  platformSchema,
  recipientSchema,
  SIGN_IN_CODE,
  signInOptionsSchema,
} from './SignInMethod';
import { assertionSchema, requestOptionsSchema } from './WebAuthn';

export type SignInRefusal =
  | 'signInMethodOff'
  | 'signInFlowExpired'
  | 'signInNotRecent'
  | 'signInOfOtherAccount'
  | 'lastSignInMethod'
  | 'tooManySignInMethods'
  | 'tooManySignInAttempts'
  | 'tooManySignInCodes'
  | 'wrongSignInCode'
  | 'wrongRecoveryCode'
  | 'mailUnavailable'
  | 'providerRefused'
  | 'providerUnavailable'
  | 'passkeyRejected'
  | 'passkeyNotUsed'
  | 'passkeyNotCreated'
  | 'passkeyExists';

const createCodeSchema = (digitCount: number): z.ZodString =>
  z
    .string()
    .overwrite(code => code.replace(/\s/g, ''))
    .regex(new RegExp(`^\\d{${digitCount}}$`), 'signInCode');

export const shortCodeSchema = createCodeSchema(SIGN_IN_CODE.digits);

export const codeAnswerSchema = z.object({
  challengeId: idSchema,
  code: z.union([shortCodeSchema, createCodeSchema(LONG_SIGN_IN_CODE.digits)]),
});
export type CodeAnswer = z.output<typeof codeAnswerSchema>;

const language = z.enum(LANGUAGES);
/** Set when a signed-in user reauthenticates. Any other account is then refused, and none is created. */
const expectedUserId = idSchema.optional();
/** A Firebase custom token. */
const tokenSchema = z.object({ token: z.string() });

export const getSignInOptions = defineSignInStep({
  type: 'signIn.getOptions',
  roles: [],
  payload: z.object({}),
  result: signInOptionsSchema,
});

export const requestSignInCode = defineSignInStep({
  type: 'signIn.requestCode',
  roles: [],
  payload: recipientSchema.and(z.object({ language })),
  result: z.object({ challengeId: idSchema, isLong: z.boolean() }),
});

export const redeemSignInCode = defineSignInStep({
  type: 'signIn.redeemCode',
  roles: [],
  payload: codeAnswerSchema.extend({
    expectedUserId,
    /** From `finishProviderSignIn`: links that provider account to the same user. */
    signUpFlowId: idSchema.optional(),
  }),
  result: tokenSchema,
});

export const startProviderSignIn = defineSignInStep({
  type: 'signIn.startProvider',
  roles: [],
  payload: z.object({ platform: platformSchema }),
  result: authorizationRequestSchema,
});

const providerSignUpSchema = z.object({
  signUpFlowId: idSchema,
  /** The provider's claim. It only prefills the form. */
  email: z.string().nullable(),
});
export type ProviderSignUp = z.output<typeof providerSignUpSchema>;

/** Where the host sends codes, a new provider account continues with `redeemSignInCode` or `signUpWithProvider`. */
export const finishProviderSignIn = defineSignInStep({
  type: 'signIn.finishProvider',
  roles: [],
  payload: authorizationGrantSchema.extend({ expectedUserId, language }),
  result: z.union([tokenSchema, providerSignUpSchema]),
});

/** Creates a user whose only method is the provider. */
export const signUpWithProvider = defineSignInStep({
  type: 'signIn.signUpWithProvider',
  roles: [],
  payload: z.object({ signUpFlowId: idSchema, language }),
  result: tokenSchema,
});

export const startPasskeySignIn = defineSignInStep({
  type: 'signIn.startPasskey',
  roles: [],
  payload: z.object({}),
  result: z.object({ flowId: idSchema, options: requestOptionsSchema }),
});

export const finishPasskeySignIn = defineSignInStep({
  type: 'signIn.finishPasskey',
  roles: [],
  payload: z.object({
    flowId: idSchema,
    assertion: assertionSchema,
    expectedUserId,
  }),
  result: tokenSchema,
});
