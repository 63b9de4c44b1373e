import { z } from 'zod';
import { STAFF_ROLES } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import { defineCommand } from '@models/common/Operation';

/** Stops the ticket's escalation. A no-op if it has none, for example because a colleague was first. */
export const acknowledgeTicket = defineCommand({
  type: 'ticket.acknowledge',
  roles: STAFF_ROLES,
  payload: z.object({ ticketId: idSchema, machineId: idSchema.optional() }),
  result: z.null(),
});

export const acknowledgeTriageItem = defineCommand({
  type: 'triage.acknowledge',
  roles: STAFF_ROLES,
  payload: z.object({ itemId: idSchema }),
  result: z.null(),
});
