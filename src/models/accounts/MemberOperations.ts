import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { roleSchema } from './User';

export type MemberRefusal =
  | 'lastAdmin'
  | 'inviteMailUnavailable'
  | 'tooManyInvites'
  | 'tooManyInvitesTo';

export const changeMemberRole = defineCommand({
  type: 'member.changeRole',
  roles: ['admin'],
  payload: roleSchema.safeExtend({ userId: idSchema }),
  result: z.null(),
});

export const setMemberActive = defineCommand({
  type: 'member.setActive',
  roles: ['admin'],
  payload: z.object({ userId: idSchema, active: z.boolean() }),
  result: z.null(),
});
