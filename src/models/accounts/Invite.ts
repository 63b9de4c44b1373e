import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import type { Role } from './User';

/** Lets one person join, with the role and customer it names. Its id is the code. */
export interface Invite {
  id: string;
  orgId: string;
  role: Role;
  customerId: string | null;
  createdBy: string;
  expiresAt: number;
}

export const invites = defineCollection<Invite>('invites');

export const INVITE_DAYS = 7;
export const INVITE_CODE_LENGTH = 12;
/** Without the characters that are misread for one another. */
export const INVITE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const inviteCodeSchema = z
  .string()
  .toUpperCase()
  .overwrite(code => code.replace(/[\s\p{Pd}]/gu, ''))
  .regex(new RegExp(`^[A-Z0-9]{${INVITE_CODE_LENGTH}}$`), 'inviteCode');

export const formatInviteCode = (code: string): string =>
  code.replace(/(.{4})(?=.)/g, '$1-');

export const isOpen = ({ expiresAt }: Invite, now: number): boolean =>
  now < expiresAt;
