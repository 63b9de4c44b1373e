import { compact, uniq } from 'es-toolkit';
import type { Profile, User } from '@models/accounts/User';
import { type Language, supportedLanguage } from '@models/common/Language';
import { type Contact, contacts } from '@models/contacts/Contact';
import { smsNumbers } from '@models/sms/SmsNumber';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** The identifiers of the person who is being erased. */
export interface DataSubject {
  orgId: string;
  /** Null for staff. */
  customerId: string | null;
  /** The user, and the contact that they were before they had an account. */
  ids: string[];
  names: string[];
  addresses: string[];
  phones: string[];
  language: Language;
}

/** The contact with the id of `profile`, or else the one with the address of `user`. */
export async function findContactOf(
  work: UnitOfWork,
  { id, orgId }: Profile,
  user: User | null,
): Promise<Contact | null> {
  const addressKey = user?.email
    ? await work.get(uniqueKeys, uniqueKeyId(orgId, contacts, user.email))
    : null;
  return work.get(contacts, addressKey?.recordId ?? id);
}

const listDistinct = (...values: (string | null | undefined)[]): string[] =>
  uniq(compact(values));

export async function describeSubject(
  work: UnitOfWork,
  { id, orgId, customerId, displayName }: Profile,
  user: User | null,
  contact: Contact | null,
): Promise<DataSubject> {
  const smsNumber = await work.get(smsNumbers, id);
  return {
    orgId,
    customerId,
    ids: listDistinct(id, contact?.id),
    names: listDistinct(displayName, contact?.name),
    addresses: listDistinct(user?.email, contact?.email),
    phones: listDistinct(user?.phone, smsNumber?.phone, contact?.phone),
    language: supportedLanguage((user ?? contact)?.language ?? ''),
  };
}
