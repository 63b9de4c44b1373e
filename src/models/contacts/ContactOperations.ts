import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { emailSchema, idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { contactFieldsSchema } from './Contact';

export type ContactRefusal = 'addressTaken' | 'tooManyCc';

const contactReference = z.object({ contactId: idSchema });

/** Creates the contact under a client-generated id, or updates it. Its customer never changes. */
export const saveContact = defineCommand({
  type: 'contact.save',
  roles: STAFF_ROLES,
  payload: contactFieldsSchema.extend({
    ...contactReference.shape,
    customerId: idSchema,
  }),
  result: z.null(),
});

/** Deletes the address and phone number. The name stays on tickets and in the history. */
export const deleteContact = defineCommand({
  type: 'contact.delete',
  roles: STAFF_ROLES,
  payload: contactReference,
  result: z.null(),
});

const ticketReference = z.object({
  ticketId: idSchema,
  machineId: idSchema.optional(),
});

export const changeRequester = defineCommand({
  type: 'ticket.changeRequester',
  roles: STAFF_ROLES,
  payload: ticketReference.extend({ requesterId: idSchema }),
  result: z.null(),
});

/** Adds a user or contact of the ticket's customer to its Cc recipients, or removes one. */
export const changeCc = defineCommand({
  type: 'ticket.changeCc',
  roles: STAFF_ROLES,
  payload: ticketReference.extend({
    personId: idSchema,
    included: z.boolean(),
  }),
  result: z.null(),
});

/** Decides on an address from an inbound mail. Approving an unknown address creates its contact. */
export const reviewProposedCc = defineCommand({
  type: 'ticket.reviewProposedCc',
  roles: STAFF_ROLES,
  payload: ticketReference.extend({
    address: emailSchema,
    approved: z.boolean(),
  }),
  result: z.null(),
});
