import { TICKET_RULES } from '@models/tickets/TicketEvents';
import type { Sender } from '@server/pipeline/handler';

/** The system actor of the commands that the mailbox itself runs. */
export const createMailboxSender = (orgId: string): Sender => ({
  type: 'system',
  id: TICKET_RULES.mailbox,
  orgId,
});
