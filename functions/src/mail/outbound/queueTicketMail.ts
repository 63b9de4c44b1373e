import { randomUUID } from 'node:crypto';
import { uniqBy } from 'es-toolkit';
import { HOUR } from '@models/common/Time';
import { type Mailbox, mailboxes } from '@models/mail/Mailbox';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { TICKET_RULES } from '@models/tickets/TicketEvents';
import { getMailRecipientIds } from '@models/tickets/TicketInternals';
import { belongsToCustomer, findPerson } from '@server/contacts/people';
import { addEffect } from '@server/effects/effect';
import { newLog } from '@server/history/machineLog';
import { formatTicketTag } from '@server/mail/parsing/subject';
import { putReference } from '@server/mail/references';
import type { Context } from '@server/pipeline/context';
import { tryToSpend } from '@server/pipeline/rateLimit';
import { sign } from '@server/signature';
import type { TicketCase } from '@server/tickets/ticketCase';
import type { TicketMailTask } from './ticketMailTask';

type Content = Pick<TicketMailTask, 'isAcknowledgement' | 'messageId' | 'head'>;

function getContent(
  context: Context,
  { ticket, events }: TicketCase,
): Content | null {
  const isAcknowledgement = events.some(({ kind }) => kind === 'ticket.opened');
  const isResolved = events.some(
    ({ changes }) => changes.status?.to === 'resolved',
  );
  const reply = events.find(
    ({ kind, facts }) => kind === 'message.sent' && facts.side === 'staff',
  );
  if (!isAcknowledgement && !isResolved && !reply) {
    return null;
  }
  return {
    isAcknowledgement,
    messageId: reply ? String(reply.facts.messageId) : null,
    head: isResolved ? newLog(context, ticket.machineId).head() : null,
  };
}

async function filterReachable(
  context: Context,
  personIds: string[],
  customerId: string | null,
): Promise<string[]> {
  const people = await Promise.all(
    personIds.map(id => findPerson(context, id)),
  );
  const reachable = people
    .filter(person => belongsToCustomer(person, customerId))
    .filter(({ email }) => email !== null);
  return uniqBy(reachable, ({ email }) => email).map(({ id }) => id);
}

function queueMail(
  context: Context,
  mailbox: Mailbox,
  { ticket, internals }: TicketCase,
  recipientId: string,
  content: Content,
): void {
  const domain = mailbox.address.split('@')[1];
  const token = sign(context.server, ['ticketMail', ticket.id]).slice(0, 32);
  const subjectTag = formatTicketTag(ticket.number, token);
  // Some providers replace the Message-ID, so every mail also references a constant id.
  const threadId = `<${token}@${domain}>`;
  const mailId = `<${randomUUID()}@${domain}>`;
  putReference(context, subjectTag, ticket.id);
  putReference(context, threadId, ticket.id);
  putReference(context, mailId, ticket.id, {
    recipientId,
    messageId: content.messageId,
  });
  addEffect(context, {
    ...content,
    kind: 'ticketMail',
    ticketId: ticket.id,
    recipientId,
    mailId,
    subjectTag,
    references: [threadId, ...internals.mailReferences],
  });
}

/** The rate limit ends a loop with an auto-responder that does not mark its mail. */
async function tryToAcknowledge(
  context: Context,
  ticketCase: TicketCase,
  recipientId: string,
): Promise<boolean> {
  const isAllowed =
    recipientId === ticketCase.ticket.requester?.id &&
    (await tryToSpend(context, {
      key: `${recipientId}_acknowledgement`,
      most: MAIL_LIMITS.acknowledgementsPerRecipientPerHour,
      perMs: HOUR,
    }));
  if (isAllowed) {
    ticketCase.record('message.acknowledged', {
      facts: { recipientId },
      rule: TICKET_RULES.mailbox,
    });
  }
  return isAllowed;
}

/** Queues the mails for this command's opening, staff reply or resolution. Returns their recipients' ids. */
export async function queueTicketMail(
  context: Context,
  ticketCase: TicketCase,
): Promise<string[]> {
  const { orgId, customerId } = ticketCase.ticket;
  const content = getContent(context, ticketCase);
  const personIds = getMailRecipientIds(ticketCase);
  if (!content || personIds.length === 0) {
    return [];
  }
  const [mailbox, reachableIds] = await Promise.all([
    context.work.get(mailboxes, orgId),
    filterReachable(context, personIds, customerId),
  ]);
  if (!mailbox) {
    return [];
  }
  const recipientIds: string[] = [];
  for (const id of reachableIds) {
    if (
      !content.isAcknowledgement ||
      (await tryToAcknowledge(context, ticketCase, id))
    ) {
      queueMail(context, mailbox, ticketCase, id, content);
      recipientIds.push(id);
    }
  }
  return recipientIds;
}
