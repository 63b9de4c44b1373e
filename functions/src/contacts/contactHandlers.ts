import { contacts } from '@models/contacts/Contact';
import { deleteContact, saveContact } from '@models/contacts/ContactOperations';
import { customers } from '@models/machines/Customer';
import { loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { moveAddressKey, putContact } from './people';

export const contactHandlers = [
  handle(saveContact, {
    reads: ({ contactId, customerId }) => [
      [contacts, contactId],
      [customers, customerId],
    ],
    async apply(context, { contactId, ...fields }) {
      await loadVisible(context, customers, fields.customerId);
      await putContact(context, { ...fields, id: contactId });
      return null;
    },
  }),

  handle(deleteContact, {
    reads: ({ contactId }) => [[contacts, contactId]],
    async apply(context, { contactId }) {
      const { email } = await loadVisible(context, contacts, contactId);
      await moveAddressKey(context, contactId, email, null);
      context.work.remove(contacts, contactId);
      return null;
    },
  }),
];
