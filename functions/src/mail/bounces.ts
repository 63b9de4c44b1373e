import { ticketMessages } from '@models/tickets/TicketMessage';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { raiseAlert } from '@server/alerts/raiseAlert';
import { findPerson } from '@server/contacts/people';
import { type Desk, loadQuietly } from '@server/tickets/desk';

export interface FailedDelivery {
  ticketId: string;
  recipientId: string;
  /** The ticket message that the mail carried, if any. */
  messageId: string | null;
}

/** Marks the message and alerts its author. It changes neither status nor clocks. */
export async function recordFailedDelivery(
  desk: Desk,
  { ticketId, recipientId, messageId }: FailedDelivery,
): Promise<void> {
  const [ticketCase, message] = await Promise.all([
    loadQuietly(desk, ticketId),
    messageId ? desk.work.get(ticketMessages, messageId) : null,
  ]);
  const undeliveredTo = message?.undeliveredTo ?? [];
  if (undeliveredTo.includes(recipientId)) {
    return;
  }
  const event = ticketCase.record('message.bounced', {
    audience: 'staff',
    facts: { recipientId, messageId },
    rule: TICKET_RULES.mailbox,
  });
  if (message) {
    desk.work.put(ticketMessages, {
      ...message,
      undeliveredTo: [...undeliveredTo, recipientId],
    });
    const author = await findPerson(desk, message.authorId);
    raiseAlert(desk, event, author ? [author.id] : []);
  }
}
