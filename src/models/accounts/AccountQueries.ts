import { defineQuery } from '@models/common/Query';
import { invites } from './Invite';
import { profiles, users } from './User';

export const profilesByName = defineQuery(profiles, {
  where: ['orgId', 'role', 'customerId', 'active'],
  orderBy: 'displayName',
  pageSize: 200,
});

export const usersByName = defineQuery(users, {
  where: ['orgId', 'role', 'customerId', 'active'],
  orderBy: 'displayName',
  pageSize: 50,
});

export const usersByEmail = defineQuery(users, {
  where: ['orgId'],
  orderBy: 'email',
});

export const invitesMatching = defineQuery(invites, {
  where: ['orgId', 'role', 'email', 'createdBy'],
  pageSize: 200,
});

export const invitesByExpiry = defineQuery(invites, {
  where: ['orgId'],
  orderBy: 'expiresAt',
  direction: 'desc',
});
