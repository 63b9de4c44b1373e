import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { nameSchema } from '@models/common/Fields';

export const ROLES = ['admin', 'agent', 'customer'] as const;
export const STAFF_ROLES = ['admin', 'agent'] as const;
export type Role = (typeof ROLES)[number];

/** A `newcomer` is signed in but in no organisation; `system` is a timer or trigger. */
export type CallerRole = Role | 'newcomer' | 'system';

export interface User {
  id: string;
  email: string;
  displayName: string;
  /** BCP-47. */
  language: string;
  orgId: string | null;
  role: Role | null;
  customerId: string | null;
  active: boolean;
  phoneDialable: boolean;
  deletionRequestedAt: number | null;
  createdAt: number;
}

/** What others in the organisation may know of a user. Records refer to people by id alone. */
export interface Profile {
  id: string;
  orgId: string;
  /** An API key's profile only names it as an author, and is never active. */
  role: Role | 'apiKey';
  customerId: string | null;
  displayName: string;
  active: boolean;
}

/** Whoever acts inside an organisation: all that access rules need to know. */
export interface Member<R extends CallerRole = Role | 'system'> {
  id: string;
  orgId: string;
  role: R;
  customerId: string | null;
}

export const users = defineCollection<User>('users');
export const profiles = defineCollection<Profile>('profiles');

export const ownNameSchema = z.object({ displayName: nameSchema });

export function memberOf({
  id,
  orgId,
  role,
  customerId,
  active,
}: User): Member<Role> | null {
  return active && orgId && role ? { id, orgId, role, customerId } : null;
}
