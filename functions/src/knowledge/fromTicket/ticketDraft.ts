import { compact, uniq } from 'es-toolkit';
import { profilesByName } from '@models/accounts/AccountQueries';
import { profiles, STAFF_ROLES } from '@models/accounts/User';
import { supportedLanguage } from '@models/common/Language';
import { Refusal } from '@models/common/Refusal';
import { ARTICLE_LIMITS } from '@models/knowledge/Article';
import { draftFromTicket } from '@models/knowledge/KnowledgeOperations';
import { customers } from '@models/machines/Customer';
import { machines } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import type { Side } from '@models/tickets/TicketMoves';
import { messagesNewestFirst } from '@models/tickets/TicketQueries';
import { languageOf } from '@server/manuals/chat/enquiries';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import type { KnownIdentifiers } from './anonymizer';
import { HEADINGS } from './strings';

/** Applies to the ticket's messages and to the customer's machines. */
const QUERY_LIMIT = 200;

/** For the customer's other machines. A shorter match, such as "200", is more likely a value. */
const MIN_SERIAL_LENGTH = 5;

/**
 * The newest public messages that fit an article's body, oldest first. Messages after the last staff
 * reply are omitted, because they acknowledge the solution rather than describe the problem.
 */
async function loadPublicMessages(
  { work }: Context,
  { id: ticketId, orgId }: Ticket,
): Promise<TicketMessage[]> {
  const newestFirst = await work.query({
    ...messagesNewestFirst({ orgId, ticketId, audience: 'everyone' }),
    pageSize: QUERY_LIMIT,
  });
  const lastReplyIndex = newestFirst.findIndex(
    ({ authorSide }) => authorSide === 'staff',
  );
  const messages: TicketMessage[] = [];
  let totalLength = 0;
  for (const message of newestFirst.slice(Math.max(lastReplyIndex, 0))) {
    totalLength += message.body.length;
    if (totalLength > ARTICLE_LIMITS.bodyLength) {
      break;
    }
    messages.unshift(message);
  }
  return messages;
}

async function loadKnownIdentifiers(
  { work }: Context,
  { orgId, customerId, machineId, serial, openedBy, requester }: Ticket,
  messages: TicketMessage[],
): Promise<KnownIdentifiers> {
  const authorIds = messages.map(({ authorId }) => authorId);
  const participantIds = compact(uniq([openedBy, requester?.id, ...authorIds]));
  const [participants, staff, customerUsers, customer, machine, ownedMachines] =
    await Promise.all([
      Promise.all(participantIds.map(id => work.get(profiles, id))),
      work.query(profilesByName({ orgId, role: STAFF_ROLES })),
      customerId ? work.query(profilesByName({ orgId, customerId })) : [],
      customerId ? work.get(customers, customerId) : null,
      work.get(machines, machineId),
      work.query({
        ...machinesBySerial({ orgId, customerId }),
        pageSize: QUERY_LIMIT,
      }),
    ]);
  const people = compact([...participants, ...staff, ...customerUsers]);
  const otherSerials = ownedMachines
    .map(owned => owned.serial)
    .filter(({ length }) => length >= MIN_SERIAL_LENGTH);
  return {
    personNames: uniq(people.map(({ displayName }) => displayName)),
    customerName: customer?.name ?? '',
    site: machine?.site ?? '',
    serials: [serial, ...otherSerials],
  };
}

export const ticketDraftHandler = handle(draftFromTicket, {
  reads: ({ ticketId }) => [[tickets, ticketId]],
  async apply(context, { ticketId }) {
    const ticket = await loadVisible(context, tickets, ticketId);
    if (ticket.resolvedAt === null) {
      throw new Refusal('ticketNotResolved');
    }
    const messages = await loadPublicMessages(context, ticket);
    const language = supportedLanguage(languageOf(context));
    // Imported on demand because the phone number metadata is large.
    const { createAnonymizer } = await import('./anonymizer');
    const anonymizeText = createAnonymizer(
      await loadKnownIdentifiers(context, ticket, messages),
      language,
    );
    const listBodies = (side: Side): string[] =>
      messages
        .filter(({ authorSide }) => authorSide === side)
        .map(({ body }) => anonymizeText(body));
    return {
      title: anonymizeText(ticket.title),
      body: compact([
        HEADINGS[language].problem,
        anonymizeText(ticket.description),
        ...listBodies('customer'),
        HEADINGS[language].solution,
        ...listBodies('staff'),
      ]).join('\n\n'),
      modelIds: [ticket.modelId],
      audience: 'staff' as const,
    };
  },
});
