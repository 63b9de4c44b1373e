import { randomUUID } from 'node:crypto';
import { isStaff } from '@models/accounts/Access';
import { HOUR } from '@models/common/Time';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import type { MailDetails } from '@models/mail/MailOriginal';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import type { IncomingRequest, TriageReason } from '@models/triage/TriageItem';
import {
  belongsToCustomer,
  findPersonByAddress,
  type Person,
} from '@server/contacts/people';
import { recordFailedDelivery } from '@server/mail/bounces';
import type { AutomaticKind } from '@server/mail/parsing/automatic';
import { extractTicketTags } from '@server/mail/parsing/subject';
import { findReferences } from '@server/mail/references';
import { tryToSpend } from '@server/pipeline/rateLimit';
import type { Desk } from '@server/tickets/desk';
import { loadLatestCase } from '@server/tickets/messages';
import { canContinueTicket } from '@server/triage/appRequests';
import { addDismissedItem, addToTriage } from '@server/triage/enqueue';
import {
  actAs,
  fileAsAutomaticReply,
  fileAsReply,
  fileAsTicket,
} from '@server/triage/filing';
import { selectMachine } from './selectMachine';

/** A parsed mail whose attachments are stored. */
export interface Delivery {
  request: IncomingRequest & { mail: MailDetails };
  references: string[];
  automaticKind: AutomaticKind | null;
  /** Sends the mail to triage whatever its content. */
  forcedReason: TriageReason | null;
}

export const MAIL_OUTCOMES = [
  'ticket',
  'message',
  'bounce',
  'triage',
  'dismissed',
] as const;
export type MailOutcome = (typeof MAIL_OUTCOMES)[number];

type Routing =
  | { outcome: MailOutcome }
  | { reason: TriageReason; isDismissed?: boolean };

const DISMISS_AS_AUTOMATIC: Routing = {
  reason: 'automatic',
  isDismissed: true,
};

async function routeAutomaticMail(
  desk: Desk,
  { request, automaticKind }: Delivery,
  sender: Person | null,
  ticket: Ticket | null,
): Promise<Routing> {
  if (ticket && belongsToCustomer(sender, ticket.customerId)) {
    await fileAsAutomaticReply(
      actAs(desk, sender, 'email'),
      request,
      ticket.id,
      randomUUID(),
    );
    return { outcome: 'message' };
  }
  // A customer's own system may be reporting a real fault, so staff decide.
  const mayBeRequest = automaticKind === 'generated' && sender !== null;
  return mayBeRequest ? { reason: 'automatic' } : DISMISS_AS_AUTOMATIC;
}

async function routePersonalMail(
  desk: Desk,
  { request }: Delivery,
  sender: Person | null,
  ticket: Ticket | null,
): Promise<Routing> {
  if (!sender) {
    return { reason: 'unknownSender' };
  }
  if (isStaff(sender) || !sender.customerId) {
    return { reason: 'staffSender' };
  }
  if (ticket && ticket.customerId !== sender.customerId) {
    return { reason: 'otherCustomer' };
  }
  const senderDesk = actAs(desk, sender, 'email');
  if (ticket) {
    const latestCase = await loadLatestCase(senderDesk, ticket.id);
    if (!(await canContinueTicket(senderDesk, latestCase.ticket))) {
      return { reason: 'machineUnavailable' };
    }
    await fileAsReply(senderDesk, request, latestCase, randomUUID());
    return { outcome: 'message' };
  }
  const { text, mail } = request;
  const selection = await selectMachine(desk, sender.customerId, [
    mail.subject,
    text,
    mail.fullText,
  ]);
  if ('reason' in selection) {
    return selection;
  }
  await fileAsTicket(senderDesk, request, {
    ...selection,
    ticketId: randomUUID(),
    requesterId: null,
  });
  return { outcome: 'ticket' };
}

async function routeBySender(
  desk: Desk,
  delivery: Delivery,
  sender: Person | null,
  ticket: Ticket | null,
): Promise<Routing> {
  const isAutomatic = delivery.automaticKind !== null;
  if (delivery.forcedReason) {
    return { reason: delivery.forcedReason, isDismissed: isAutomatic };
  }
  const isWithinLimit =
    !sender ||
    (await tryToSpend(desk, {
      key: `${sender.id}_mail`,
      most: MAIL_LIMITS.mailsPerSenderPerHour,
      perMs: HOUR,
    }));
  if (!isWithinLimit) {
    return { reason: 'rateLimited', isDismissed: isAutomatic };
  }
  const route = isAutomatic ? routeAutomaticMail : routePersonalMail;
  return route(desk, delivery, sender, ticket);
}

/** Files a mail as a ticket, a message or a bounce. Everything else becomes a triage item. */
export async function routeMail(
  desk: Desk,
  delivery: Delivery,
): Promise<MailOutcome> {
  const { request } = delivery;
  const { from, subject, messageId } = request.mail;
  const [sender, references, [ownReference]] = await Promise.all([
    from && findPersonByAddress(desk, from.address),
    findReferences(desk, [
      ...delivery.references,
      ...extractTicketTags(subject),
    ]),
    findReferences(desk, [messageId]),
  ]);
  const sentMail = references.find(({ outbound }) => outbound);
  if (delivery.automaticKind === 'bounce' && sentMail?.outbound) {
    await recordFailedDelivery(desk, {
      ...sentMail.outbound,
      ticketId: sentMail.ticketId,
    });
    return 'bounce';
  }
  const ticketId = references[0]?.ticketId ?? null;
  const ticket = ticketId ? await desk.work.get(tickets, ticketId) : null;
  const routing = ownReference?.outbound
    ? DISMISS_AS_AUTOMATIC
    : await routeBySender(desk, delivery, sender, ticket);
  if ('outcome' in routing) {
    return routing.outcome;
  }
  const addItem = routing.isDismissed ? addDismissedItem : addToTriage;
  await addItem(desk, randomUUID(), request, {
    reason: routing.reason,
    senderId: sender?.id ?? null,
    customerId: sender?.customerId ?? null,
    ticketId,
  });
  return routing.isDismissed ? 'dismissed' : 'triage';
}
