import { uniq } from 'es-toolkit';
import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { emailSchema } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import { type Role, roleSchema } from './User';

/** Lets one person join, with the role and customer it names. Its id is the code. */
export interface Invite {
  id: string;
  orgId: string;
  role: Role;
  customerId: string | null;
  /** Where the code was mailed. Absent for a code that the admin passes on. */
  email?: string;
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

export const formatInviteLink = (appUrl: string, code: string): string =>
  `${appUrl.replace(/\/$/, '')}/?invite=${code}`;

export const parseInviteLink = (link: string): string | undefined =>
  inviteCodeSchema.safeParse(/[?&]invite=(\w+)/.exec(link)?.[1]).data;

/** Mails in one command, and in one UTC day. */
export const INVITE_MAIL_LIMITS = {
  perCommand: 25,
  perAddress: 3,
  perOrganization: 200,
  perHost: 2000,
} as const;

export const addressListSchema = z
  .array(emailSchema)
  .overwrite(uniq)
  .max(INVITE_MAIL_LIMITS.perCommand);

/** Splits at commas, semicolons and white space. `Name <address>` gives the address. */
const splitAddresses = (text: string): string[] =>
  text
    .split(/[,;\n]/)
    .flatMap(
      entry => /^[^<@]*<([^<>]*)>\s*$/.exec(entry)?.[1] ?? entry.split(/\s+/),
    )
    .filter(Boolean);

export const inviteFormSchema = roleSchema.safeExtend({
  addresses: z
    .string()
    .transform(splitAddresses)
    .refine(
      addresses =>
        addresses.every(address => emailSchema.safeParse(address).success),
      'addressList',
    )
    .pipe(addressListSchema),
  language: z.enum(LANGUAGES),
});

export const isOpen = ({ expiresAt }: Invite, now: number): boolean =>
  now < expiresAt;
