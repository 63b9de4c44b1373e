import { randomUUID } from 'node:crypto';
import type { InputOf } from '@models/common/Operation';
import { saveContact } from '@models/contacts/ContactOperations';
import type { Workshop } from './workshop';

/** Creates a contact, by default of the workshop's first customer and with a unique address. */
export async function createContact(
  { agent, customerId }: Workshop,
  fields: Partial<InputOf<typeof saveContact>> & { email?: string } = {},
) {
  const payload = {
    contactId: randomUUID(),
    customerId,
    name: 'Shift Lead',
    email: `${randomUUID().slice(0, 8)}@plant.example`,
    language: 'en' as const,
    ...fields,
  };
  await agent.run(saveContact, payload);
  return { ...payload, id: payload.contactId };
}
