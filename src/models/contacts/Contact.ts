import { z } from 'zod';
import { defineCollection } from '@models/common/Collection';
import { emailSchema, lineSchema, nameSchema } from '@models/common/Fields';
import { type Language, LANGUAGES } from '@models/common/Language';
import { defineQuery } from '@models/common/Query';

/**
 * A customer's employee who has no account. Only staff read this record. Everyone else resolves
 * the name through a profile with the same id, which is never `active`.
 */
export interface Contact {
  id: string;
  orgId: string;
  customerId: string;
  name: string;
  nameKey: string;
  /** Unique in the organisation. */
  email: string | null;
  phone: string | null;
  /** The language of mail to this contact. */
  language: Language;
  createdAt: number;
}

export interface MailAddress {
  /** The display name; empty if the header has none. */
  name: string;
  address: string;
}

export const contacts = defineCollection<Contact>('contacts');

export const contactsByName = defineQuery(contacts, {
  where: ['orgId', 'customerId'],
  orderBy: 'nameKey',
});

/** Applies to a ticket's approved Cc recipients and to its proposed ones, separately. */
export const MAX_CC_COUNT = 20;

const MAX_PHONE_LENGTH = 40;

const blankAsNullSchema = z
  .string()
  .trim()
  .nullable()
  .default(null)
  .transform(text => text || null);

export const contactFieldsSchema = z.object({
  name: nameSchema,
  email: blankAsNullSchema.pipe(emailSchema.nullable()),
  phone: blankAsNullSchema.pipe(lineSchema(MAX_PHONE_LENGTH).nullable()),
  language: z.enum(LANGUAGES),
});
export type ContactFields = z.output<typeof contactFieldsSchema>;

export const formatAddress = ({ name, address }: MailAddress): string =>
  name ? `${name} <${address}>` : address;
