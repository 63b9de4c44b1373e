import { randomUUID } from 'node:crypto';
import {
  type Member,
  memberOf,
  profiles,
  type Role,
  type User,
  users,
} from '@models/accounts/User';
import { NAME_LENGTH } from '@models/common/Fields';
import { type Language, supportedLanguage } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import {
  type Contact,
  type ContactFields,
  contacts,
  type MailAddress,
} from '@models/contacts/Contact';
import { nameKeyOf } from '@models/machines/Named';
import type { Requester } from '@models/tickets/Ticket';
import type { Context } from '@server/pipeline/context';
import { uniqueKeyId, uniqueKeys } from '@server/pipeline/uniqueKeys';
import { getIdentityId, identities } from '@server/signIn/identities';

/** An active user or a contact. */
export interface Person extends Member<Role>, Requester {
  name: string;
  email: string | null;
  language: Language;
}

type Lookup = Pick<Context, 'work'> & { caller: Pick<Member, 'orgId'> };

function convertUser(user: User): Person | null {
  const member = memberOf(user);
  return (
    member && {
      ...member,
      type: 'user',
      name: user.displayName,
      email: user.email,
      language: supportedLanguage(user.language),
    }
  );
}

function convertContact(contact: Contact): Person {
  const { id, orgId, customerId, name, email, language } = contact;
  const member: Member<Role> = { id, orgId, customerId, role: 'customer' };
  return { ...member, type: 'contact', name, email, language };
}

/** Null unless `id` is an active user or a contact in the caller's organisation. */
export async function findPerson(
  { work, caller }: Lookup,
  id: string,
): Promise<Person | null> {
  const [user, contact] = await Promise.all([
    work.get(users, id),
    work.get(contacts, id),
  ]);
  const person = user ? convertUser(user) : contact && convertContact(contact);
  return person?.orgId === caller.orgId ? person : null;
}

/** A member's account takes precedence over a contact, even a deactivated one, which gives null. */
export async function findPersonByAddress(
  lookup: Lookup,
  address: string,
): Promise<Person | null> {
  const { work, caller } = lookup;
  const [identity, contactKey] = await Promise.all([
    work.get(identities, getIdentityId('email', address)),
    work.get(uniqueKeys, uniqueKeyId(caller.orgId, contacts, address)),
  ]);
  const user = identity && (await work.get(users, identity.userId));
  if (user?.orgId === caller.orgId) {
    return convertUser(user);
  }
  return contactKey && findPerson(lookup, contactKey.recordId);
}

export const belongsToCustomer = (
  person: Person | null,
  customerId: string | null,
): person is Person & { customerId: string } =>
  customerId !== null && person?.customerId === customerId;

export async function loadCustomerPerson(
  context: Context,
  id: string,
  customerId: string | null,
): Promise<Person> {
  const person = await findPerson(context, id);
  if (!belongsToCustomer(person, customerId)) {
    throw new Refusal('notARequester');
  }
  return person;
}

/** Moves the contact's unique key from `oldAddress` to `newAddress`. */
export async function moveAddressKey(
  context: Context,
  contactId: string,
  oldAddress: string | null,
  newAddress: string | null,
): Promise<void> {
  const { work } = context;
  const { orgId } = context.caller;
  if (oldAddress === newAddress) {
    return;
  }
  if (newAddress) {
    const id = uniqueKeyId(orgId, contacts, newAddress);
    const owner = await findPersonByAddress(context, newAddress);
    if (owner || work.current(uniqueKeys, id)) {
      throw new Refusal('addressTaken', { address: newAddress });
    }
    work.put(uniqueKeys, { id, orgId, recordId: contactId });
  }
  if (oldAddress) {
    work.remove(uniqueKeys, uniqueKeyId(orgId, contacts, oldAddress));
  }
}

/** Creates or updates a contact together with its profile and address key. */
export async function putContact(
  context: Context,
  fields: ContactFields & Pick<Contact, 'id' | 'customerId'>,
): Promise<Person> {
  const { work, now } = context;
  const { orgId } = context.caller;
  const { id, customerId, name, email } = fields;
  const [previous, user] = await Promise.all([
    work.get(contacts, id),
    work.get(users, id),
    work.get(profiles, id),
  ]);
  const isIdAvailable = previous
    ? previous.customerId === customerId
    : !user && !work.current(profiles, id);
  if (!isIdAvailable) {
    throw new Refusal('notFound');
  }
  await moveAddressKey(context, id, previous?.email ?? null, email);
  const contact: Contact = {
    ...fields,
    orgId,
    nameKey: nameKeyOf(name),
    createdAt: previous?.createdAt ?? now,
  };
  work.put(contacts, contact);
  work.put(profiles, {
    id,
    orgId,
    customerId,
    role: 'customer',
    displayName: name,
    active: false,
  });
  return convertContact(contact);
}

/** Refuses an address that belongs to staff or to another customer. `language` defaults to the caller's. */
export async function findOrCreatePerson(
  context: Context,
  { name, address }: MailAddress,
  customerId: string | null,
  language: Language | null = null,
): Promise<Person> {
  const { work, caller } = context;
  const person = await findPersonByAddress(context, address);
  if (belongsToCustomer(person, customerId)) {
    return person;
  }
  if (!customerId) {
    throw new Refusal('notARequester');
  }
  const callerLanguage = work.current(users, caller.id)?.language ?? '';
  return putContact(context, {
    id: randomUUID(),
    customerId,
    name: (name || address).slice(0, NAME_LENGTH),
    email: address,
    phone: null,
    language: language ?? supportedLanguage(callerLanguage),
  });
}
