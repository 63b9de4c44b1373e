import type { Audience } from '@models/accounts/Access';
import type { PayloadOf } from '@models/common/Operation';
import type { Channel } from '@models/history/HistoryEvent';
import type { sendMessage } from '@models/tickets/TicketOperations';
import type { IncomingRequest } from '@models/triage/TriageItem';
import type { Person } from '@server/contacts/people';
import { linkMail } from '@server/mail/inbound/linkMail';
import { reassignUploads } from '@server/media/attachments';
import { type Desk, loadQuietly } from '@server/tickets/desk';
import { addMessage, addNote, addReply } from '@server/tickets/messages';
import { openCase } from '@server/tickets/opening';
import type { TicketCase } from '@server/tickets/ticketCase';

/** The same command, continued with `person` as its actor and with that person's access. */
export function actAs(desk: Desk, person: Person, channel: Channel): Desk {
  const { id, orgId, role, customerId, type } = person;
  return {
    ...desk,
    caller: { id, orgId, role, customerId },
    actorType: type,
    channel,
  };
}

/** Opens a ticket in the caller's name, with clocks from the request's arrival. */
export async function fileAsTicket(
  desk: Desk,
  request: IncomingRequest,
  target: { ticketId: string; machineId: string; requesterId: string | null },
): Promise<TicketCase> {
  const {
    channel,
    title,
    text,
    priority,
    attachmentKeys,
    writtenAt,
    arrivedAt,
    mail,
  } = request;
  await reassignUploads(desk, attachmentKeys);
  const ticketCase = await openCase(desk, {
    ...target,
    channel,
    title,
    description: text,
    priority,
    attachmentKeys,
    writtenAt,
    arrivedAt,
    chatTurnId: null,
  });
  ticketCase.catchUp();
  if (mail) {
    await linkMail(
      desk,
      ticketCase,
      { id: target.ticketId, audience: 'everyone' },
      mail,
    );
  }
  return ticketCase;
}

type Draft = PayloadOf<typeof sendMessage>;

async function fileAsMessage(
  desk: Desk,
  { text, attachmentKeys, writtenAt, mail }: IncomingRequest,
  target: { ticketId: string; messageId: string; audience: Audience },
  addDraft: (draft: Draft) => Promise<TicketCase>,
): Promise<TicketCase> {
  await reassignUploads(desk, attachmentKeys);
  const ticketCase = await addDraft({
    ...target,
    body: text,
    attachmentKeys,
    writtenAt,
    status: null,
    citations: [],
  });
  if (mail) {
    const { messageId: id, audience } = target;
    await linkMail(desk, ticketCase, { id, audience }, mail);
  }
  return ticketCase;
}

export const fileAsReply = (
  desk: Desk,
  request: IncomingRequest,
  latestCase: TicketCase,
  messageId: string,
): Promise<TicketCase> =>
  fileAsMessage(
    desk,
    request,
    { ticketId: latestCase.ticket.id, messageId, audience: 'everyone' },
    draft => addReply(desk, latestCase, draft),
  );

export const fileAsNote = (
  desk: Desk,
  request: IncomingRequest,
  ticketId: string,
  messageId: string,
): Promise<TicketCase> =>
  fileAsMessage(
    desk,
    request,
    { ticketId, messageId, audience: 'staff' },
    draft => addNote(desk, draft),
  );

/** Adds the message without a move, so status and clocks stay as they are, even on a closed ticket. */
export const fileAsAutomaticReply = (
  desk: Desk,
  request: IncomingRequest,
  ticketId: string,
  messageId: string,
): Promise<TicketCase> =>
  fileAsMessage(
    desk,
    request,
    { ticketId, messageId, audience: 'everyone' },
    async draft => {
      const ticketCase = await loadQuietly(desk, ticketId);
      await addMessage(desk, ticketCase, { ...draft, isAutomatic: true });
      return ticketCase;
    },
  );
