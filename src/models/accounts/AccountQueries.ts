import { defineQuery } from '@models/common/Query';
import { invites } from './Invite';
import { profiles } from './User';

export const profilesByName = defineQuery(profiles, {
  where: ['orgId', 'role', 'customerId', 'active'],
  orderBy: 'displayName',
  pageSize: 200,
});

export const invitesByExpiry = defineQuery(invites, {
  where: ['orgId'],
  orderBy: 'expiresAt',
  direction: 'desc',
});
