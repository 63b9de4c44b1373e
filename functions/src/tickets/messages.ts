import { isStaff } from '@models/accounts/Access';
import { users } from '@models/accounts/User';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { sourceRefOf } from '@models/manuals/Source';
import { sideOf, type Ticket } from '@models/tickets/Ticket';
import {
  type TicketMessage,
  ticketMessages,
} from '@models/tickets/TicketMessage';
import { sendMessage } from '@models/tickets/TicketOperations';
import type { ReplyStatus } from '@models/tickets/TicketStatus';
import { sharingOf } from '@server/manuals/chat/sharing';
import { loadReadableSource } from '@server/manuals/library/sources';
import {
  canContinueTicket,
  divertReply,
  findDivertedOpening,
} from '@server/triage/appRequests';
import {
  type Desk,
  handleAtDesk,
  loadCase,
  loadQuietly,
  ticketReads,
} from './desk';
import { linkedId } from './links';
import { openFollowUp } from './opening';
import { indexMessage } from './search/wordIndex';
import type { TicketCase } from './ticketCase';
import { receive, uploadReads, withoutEmpty } from './writing';

type Draft = PayloadOf<typeof sendMessage>;

const UNDETERMINED_LANGUAGE = 'und';

export async function addMessage(
  desk: Desk,
  ticketCase: TicketCase,
  draft: Draft & Pick<TicketMessage, 'isAutomatic'>,
): Promise<void> {
  const { work, caller, channel } = desk;
  const { messageId, audience, body, citations, isAutomatic } = draft;
  const { ticket } = ticketCase;
  const side = sideOf(caller);
  const isNote = audience === 'staff';
  const activity = ticketCase.nextActivity();
  const { written, fileTexts } = await receive(
    desk,
    ticketMessages,
    messageId,
    draft,
  );
  const cited = citations.map(({ title, page }) => `${title} (${page})`);
  const publicKind = isAutomatic ? 'message.automatic' : 'message.sent';
  const event = ticketCase.record(isNote ? 'message.noted' : publicKind, {
    audience,
    facts: { messageId, side, writtenAt: written.writtenAt },
    texts: withoutEmpty({ body, citations: cited.join('\n'), ...fileTexts }),
  });
  const message: TicketMessage = {
    ...written,
    id: messageId,
    orgId: ticket.orgId,
    customerId: ticket.customerId,
    audience,
    machineId: ticket.machineId,
    ticketId: ticket.id,
    authorId: caller.id,
    authorSide: side,
    channel,
    body,
    lang: work.current(users, caller.id)?.language ?? UNDETERMINED_LANGUAGE,
    citations,
    redactedAt: null,
    eventId: event.id,
    createdAt: activity.at,
    ...(isAutomatic && { isAutomatic }),
  };
  work.put(ticketMessages, message);
  indexMessage(desk, ticket, message);
  if (isNote) {
    ticketCase.updateInternals({ lastNote: activity });
  } else {
    ticketCase.update({ lastActivity: activity });
  }
}

export async function addNote(desk: Desk, draft: Draft): Promise<TicketCase> {
  let ticketCase = await loadQuietly(desk, draft.ticketId);
  while (ticketCase.ticket.mergedInto) {
    ticketCase = await loadQuietly(desk, ticketCase.ticket.mergedInto);
  }
  await addMessage(desk, ticketCase, draft);
  return ticketCase;
}

/** Where a ticket's conversation goes on. Each step leads to a ticket that closed later, so there is no loop. */
export async function loadLatestCase(
  desk: Desk,
  ticketId: string,
): Promise<TicketCase> {
  const ticketCase = await loadCase(desk, ticketId);
  const { ticket } = ticketCase;
  const nextId = ticket.mergedInto ?? linkedId(ticket, 'followUp');
  return nextId ? loadLatestCase(desk, nextId) : ticketCase;
}

/** A queued reply may arrive after the ticket has moved on. Its text counts all the same. */
function setStatusIfLegal(ticketCase: TicketCase, status: ReplyStatus): void {
  const kind = status === 'resolved' ? 'resolve' : 'wait';
  const result = ticketCase.tryMove({ kind });
  if (result.ok) {
    ticketCase.advance(result);
  }
}

async function requireSharedSources(
  desk: Desk,
  ticket: Ticket,
  { citations }: Draft,
): Promise<void> {
  if (citations.length === 0) {
    return;
  }
  const [isShared, ...cards] = await Promise.all([
    sharingOf(desk, ticket),
    ...citations.map(({ sourceId }) =>
      loadReadableSource(desk, sourceRefOf(sourceId).recordId),
    ),
  ]);
  const unsharedCard = cards.find(card => !isShared(card));
  if (unsharedCard) {
    throw new Refusal('sourceNotShared', { title: unsharedCard.title });
  }
}

export async function addReply(
  desk: Desk,
  latestCase: TicketCase,
  draft: Draft,
): Promise<TicketCase> {
  const { caller } = desk;
  const ticketCase =
    latestCase.ticket.status === 'closed' && !isStaff(caller)
      ? await openFollowUp(desk, latestCase)
      : latestCase;
  const progress = ticketCase.plan({ kind: `${sideOf(caller)}Reply` });
  await requireSharedSources(desk, ticketCase.ticket, draft);
  await addMessage(desk, ticketCase, draft);
  ticketCase.advance(progress);
  if (draft.status) {
    setStatusIfLegal(ticketCase, draft.status);
  }
  const { participantIds } = ticketCase.internals;
  const isCustomerUser = desk.actorType === 'user' && !isStaff(caller);
  if (isCustomerUser && !participantIds.includes(caller.id)) {
    ticketCase.updateInternals({
      participantIds: [...participantIds, caller.id],
    });
  }
  return ticketCase;
}

/** Null if the reply went to triage. */
async function routeReply(
  desk: Desk,
  draft: Draft,
): Promise<TicketCase | null> {
  const item = await findDivertedOpening(desk, draft.ticketId);
  if (item && item.state !== 'filed') {
    await divertReply(desk, draft, item);
    return null;
  }
  const latestCase = await loadLatestCase(
    desk,
    item?.ticketId ?? draft.ticketId,
  );
  if (!(await canContinueTicket(desk, latestCase.ticket))) {
    await divertReply(desk, draft, latestCase.ticket);
    return null;
  }
  return addReply(desk, latestCase, draft);
}

const isForStaffToSend = ({ audience, status, citations }: Draft): boolean =>
  audience === 'staff' || status !== null || citations.length > 0;

export const messageHandler = handleAtDesk(sendMessage, {
  reads: draft => [
    [ticketMessages, draft.messageId],
    ...ticketReads(draft),
    ...uploadReads(draft),
  ],
  async apply(desk, draft) {
    if (isForStaffToSend(draft) && !isStaff(desk.caller)) {
      throw new Refusal('forbidden');
    }
    const add = draft.audience === 'staff' ? addNote : routeReply;
    const ticket = (await add(desk, draft))?.ticket;
    return {
      ticketId: ticket?.id ?? draft.ticketId,
      number: ticket?.number ?? null,
      statusSkipped: draft.status !== null && draft.status !== ticket?.status,
    };
  },
});
