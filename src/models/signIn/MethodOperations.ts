import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { authorizationGrantSchema, authorizationRequestSchema } from './OpenId';
import {
  platformSchema,
  signInMethodSchema,
  signInOptionsSchema,
} from './SignInMethod';
import { codeAnswerSchema } from './SignInOperations';
import { attestationSchema, creationOptionsSchema } from './WebAuthn';

const REQUESTS_PER_MINUTE = 60;

export const listSignInMethods = defineRequest({
  type: 'signInMethod.list',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: z.object({}),
  result: z.object({
    methods: z.array(signInMethodSchema),
    options: signInOptionsSchema,
    /** From this instant, a change requires reauthentication. */
    editableUntil: z.number(),
  }),
});

/** Replaces the user's previous e-mail address or phone number. */
export const linkAddress = defineRequest({
  type: 'signInMethod.linkAddress',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: codeAnswerSchema,
  result: z.null(),
});

export const startProviderLink = defineRequest({
  type: 'signInMethod.startProvider',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: z.object({ platform: platformSchema }),
  result: authorizationRequestSchema,
});

/** Accepts only the grant of the caller's own `startProviderLink`. */
export const linkProvider = defineRequest({
  type: 'signInMethod.linkProvider',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: authorizationGrantSchema,
  result: z.null(),
});

export const startPasskeyRegistration = defineRequest({
  type: 'signInMethod.startPasskey',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: z.object({}),
  result: z.object({ flowId: idSchema, options: creationOptionsSchema }),
});

export const linkPasskey = defineRequest({
  type: 'signInMethod.linkPasskey',
  roles: ROLES,
  perMinute: REQUESTS_PER_MINUTE,
  payload: z.object({
    flowId: idSchema,
    attestation: attestationSchema,
    platform: platformSchema,
  }),
  result: z.null(),
});

export const removeSignInMethod = defineCommand({
  type: 'signInMethod.remove',
  roles: ROLES,
  payload: z.object({ methodId: idSchema }),
  result: z.null(),
});

export const signOutOtherDevices = defineCommand({
  type: 'signInMethod.signOutOtherDevices',
  roles: ROLES,
  payload: z.object({}),
  result: z.null(),
});
