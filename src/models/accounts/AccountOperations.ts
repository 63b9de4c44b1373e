import { z } from 'zod';
import { emailSchema, idSchema, nameSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import {
  defineCommand,
  defineRequest,
  defineSignInStep,
} from '@models/common/Operation';
import { inviteCodeSchema } from './Invite';
import { ownNameSchema, ROLES } from './User';

export type AccountRefusal =
  | 'wrongSignInCode'
  | 'tooManySignInCodes'
  | 'mailUnavailable'
  | 'wrongInviteCode';

export const SIGN_IN_CODE = { digits: 6, minutes: 10, tries: 5 } as const;

export const requestSignInCode = defineSignInStep({
  type: 'signIn.requestCode',
  roles: [],
  payload: z.object({ email: emailSchema, language: z.enum(LANGUAGES) }),
  result: z.object({ challengeId: idSchema }),
});

export const redeemSignInCode = defineSignInStep({
  type: 'signIn.redeemCode',
  roles: [],
  payload: z.object({
    challengeId: idSchema,
    code: z
      .string()
      .overwrite(code => code.replace(/\s/g, ''))
      .regex(new RegExp(`^\\d{${SIGN_IN_CODE.digits}}$`), 'signInCode'),
  }),
  result: z.object({ token: z.string() }),
});

/** Every reply carries the server's time; this asks for nothing else. */
export const readServerTime = defineRequest({
  type: 'time.read',
  roles: ROLES,
  payload: z.null(),
  result: z.null(),
});

export const createOrganization = defineCommand({
  type: 'organization.create',
  roles: ['newcomer'],
  payload: ownNameSchema.extend({ name: nameSchema }),
  result: z.object({ orgId: idSchema }),
});

export const acceptInvite = defineCommand({
  type: 'invite.accept',
  roles: ['newcomer'],
  payload: ownNameSchema.extend({ code: inviteCodeSchema }),
  result: z.object({ orgId: idSchema }),
});

export const createInvite = defineCommand({
  type: 'invite.create',
  roles: ['admin'],
  payload: z
    .object({ role: z.enum(ROLES), customerId: idSchema.nullable() })
    .refine(({ role, customerId }) => role !== 'customer' || customerId, {
      path: ['customerId'],
      message: 'required',
    })
    .overwrite(({ role, customerId }) => ({
      role,
      customerId: role === 'customer' ? customerId : null,
    })),
  result: z.object({ code: z.string(), expiresAt: z.number() }),
});

export const revokeInvite = defineCommand({
  type: 'invite.revoke',
  roles: ['admin'],
  payload: z.object({ code: inviteCodeSchema }),
  result: z.null(),
});
