import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';
import { ticketFieldsSchema } from '@models/tickets/TicketOperations';

export type TriageRefusal = 'alreadyTriaged' | 'senderNotOfCustomer';

const itemReference = z.object({ itemId: idSchema });
const ticketReference = z.object({ ticketId: idSchema });

/** A null `requesterId` means the sender, who becomes a contact if the address is unknown. */
export const conversionFieldsSchema = ticketFieldsSchema.pick({
  machineId: true,
  title: true,
  priority: true,
  requesterId: true,
});

/** Opens a ticket whose clocks run from the item's arrival. */
export const convertTriageItem = defineCommand({
  type: 'triage.convert',
  roles: STAFF_ROLES,
  payload: conversionFieldsSchema.extend(itemReference.shape),
  result: ticketReference,
});

/** Adds the item to a ticket: as its sender's message, or as the caller's internal note. */
export const joinTriageItem = defineCommand({
  type: 'triage.join',
  roles: STAFF_ROLES,
  payload: itemReference.extend({
    ...ticketReference.shape,
    asNote: z.boolean().default(false),
  }),
  /** Where it went, which may be a follow-up. */
  result: ticketReference,
});

/** With `dismissed` false, returns a dismissed item to the queue. */
export const dismissTriageItem = defineCommand({
  type: 'triage.dismiss',
  roles: STAFF_ROLES,
  payload: itemReference.extend({ dismissed: z.boolean().default(true) }),
  result: z.null(),
});
