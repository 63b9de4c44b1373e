import { z } from 'zod';
import { idSchema, nameSchema, timeZoneSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { defineCommand, defineRequest } from '@models/common/Operation';
import { addressListSchema, inviteCodeSchema } from './Invite';
import { ownNameSchema, ROLES, roleSchema } from './User';

export type AccountRefusal = 'wrongInviteCode';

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
  payload: ownNameSchema.extend({
    name: nameSchema,
    /** The device's. One that the server does not know is ignored. */
    timeZone: timeZoneSchema.optional().catch(undefined),
  }),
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
  payload: roleSchema,
  result: z.object({ code: z.string(), expiresAt: z.number() }),
});

/** Mails each address a code of its own, which replaces any that was mailed to it before. */
export const sendInvites = defineCommand({
  type: 'invite.send',
  roles: ['admin'],
  payload: roleSchema.safeExtend({
    addresses: addressListSchema.min(1),
    language: z.enum(LANGUAGES),
  }),
  /** By index of `addresses`. Members get no mail. */
  result: z.object({ areMembers: z.array(z.boolean()) }),
});

export const revokeInvite = defineCommand({
  type: 'invite.revoke',
  roles: ['admin'],
  payload: z.object({ code: inviteCodeSchema }),
  result: z.null(),
});
