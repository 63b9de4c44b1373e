import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { idSchema, nameSchema } from '@models/common/Fields';
import { formatPhoneNumber } from '@models/common/PhoneNumber';

export const ROLES = ['admin', 'agent', 'customer'] as const;
export const STAFF_ROLES = ['admin', 'agent'] as const;
export type Role = (typeof ROLES)[number];

/** A `newcomer` is signed in but in no organisation; `system` is a timer or trigger. */
export type CallerRole = Role | 'newcomer' | 'system';

/** Ends the sessions that signed in before `at`. A session is identified by its sign-in time. */
export interface SessionRevocation {
  at: number;
  keptSignInAt: number | null;
}

export interface User {
  id: string;
  /** Verified by a mailed code. Null if the user signs in only by other methods. */
  email: string | null;
  /** The E.164 number that the user signs in with, if any. */
  phone?: string | null;
  displayName: string;
  /** BCP-47. */
  language: string;
  orgId: string | null;
  role: Role | null;
  customerId: string | null;
  active: boolean;
  /** Whether the user has verified a `phone`. */
  phoneDialable: boolean;
  deletionRequestedAt: number | null;
  revocation?: SessionRevocation | null;
  /** The latest use of a recovery code, and the admin who created it. */
  recovery?: { at: number; adminId: string } | null;
  /** Set once the personal fields have been erased. */
  erasedAt?: number;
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

/** A customer needs a `customerId`. For staff it is set to null. */
export const roleSchema = z
  .object({ role: z.enum(ROLES), customerId: idSchema.nullable() })
  .refine(({ role, customerId }) => role !== 'customer' || customerId, {
    path: ['customerId'],
    message: 'required',
  })
  .overwrite(fields =>
    fields.role === 'customer' ? fields : { ...fields, customerId: null },
  );
export type RoleChoice = z.output<typeof roleSchema>;

/** The e-mail address or, without one, the phone number, for display. Empty if there is neither. */
export const getUserAddress = ({
  email,
  phone,
}: Partial<Pick<User, 'email' | 'phone'>>): string =>
  email ?? (phone ? formatPhoneNumber(phone) : '');

export function memberOf({
  id,
  orgId,
  role,
  customerId,
  active,
}: User): Member<Role> | null {
  return active && orgId && role ? { id, orgId, role, customerId } : null;
}

export const isSessionRevoked = (
  { revocation }: User,
  signedInAt: number,
): boolean =>
  !!revocation &&
  signedInAt < revocation.at &&
  signedInAt !== revocation.keptSignInAt;
