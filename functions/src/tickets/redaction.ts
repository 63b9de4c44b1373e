import { defineQuery } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import {
  type HistoryEvent,
  historyEvents,
  historyHeads,
} from '@models/history/HistoryEvent';
import { mailOriginals } from '@models/mail/MailOriginal';
import type { Ticket, TicketText, Written } from '@models/tickets/Ticket';
import {
  fileTextName,
  type TicketEventKind,
} from '@models/tickets/TicketEvents';
import {
  type TicketMessage,
  ticketMessages,
} from '@models/tickets/TicketMessage';
import { redact, type RedactionTarget } from '@models/tickets/TicketOperations';
import { clearSealedTexts } from '@server/history/machineLog';
import { discardUpload } from '@server/media/attachments';
import { type Context, loadVisible } from '@server/pipeline/context';
import { type Desk, handleAtDesk, loadQuietly, ticketReads } from './desk';
import { linkedId } from './links';
import { indexMessage, indexTicket } from './search/wordIndex';
import type { TicketCase } from './ticketCase';

export const eventsOfKind = defineQuery(historyEvents, {
  where: ['orgId', 'refId', 'kind'],
  pageSize: 500,
});

const messageIdOf = (target: ErasureTarget): string | null =>
  'messageId' in target ? target.messageId : null;

/** A message and a video call are erased with all of their texts. */
type ErasureTarget = RedactionTarget | { part: 'videoCall' };

function covers(target: ErasureTarget, textName: string): boolean {
  const name = target.part === 'file' ? fileTextName(target.key) : target.part;
  return ['message', 'videoCall'].includes(target.part) || textName === name;
}

/** The erasure is recorded in the log that holds the event, even if the ticket has moved since. */
export async function eraseEventTexts(
  desk: Desk,
  ticketCase: TicketCase,
  event: HistoryEvent,
  target: ErasureTarget,
): Promise<void> {
  const erases = Object.entries(event.texts)
    .filter(([name, { value }]) => value !== null && covers(target, name))
    .map(([, { digest }]) => digest);
  if (erases.length === 0) {
    return;
  }
  clearSealedTexts(desk, event, erases);
  await desk.work.get(historyHeads, event.machineId);
  const facts = { part: target.part, messageId: messageIdOf(target) };
  ticketCase.record(
    'ticket.redacted',
    { audience: event.audience, facts, erases },
    event.machineId,
  );
}

async function eraseFromEventsOfKind(
  desk: Desk,
  ticketCase: TicketCase,
  kind: TicketEventKind,
  target: RedactionTarget,
): Promise<void> {
  const { orgId, id: refId } = ticketCase.ticket;
  const events = await desk.work.query(eventsOfKind({ orgId, refId, kind }));
  for (const event of events) {
    await eraseEventTexts(desk, ticketCase, event, target);
  }
}

export async function discardFiles<T extends Written>(
  context: Context,
  written: T,
  target: RedactionTarget,
): Promise<T> {
  const gone = written.attachmentKeys.filter(key =>
    covers(target, fileTextName(key)),
  );
  if (target.part === 'file' && gone.length === 0) {
    throw new Refusal('notFound');
  }
  await Promise.all(gone.map(key => discardUpload(context, key)));
  const files = written.files.filter(({ key }) => !gone.includes(key));
  return {
    ...written,
    files,
    attachmentKeys: files.map(({ key }) => key),
    redactedFiles: written.redactedFiles + gone.length,
  };
}

/** Takes the target out of the record's history event, and gives the record without the target's files. */
async function strip<T extends Ticket | TicketMessage>(
  desk: Desk,
  ticketCase: TicketCase,
  written: T,
  target: RedactionTarget,
): Promise<T> {
  const [event, stripped] = await Promise.all([
    loadVisible(desk, historyEvents, written.eventId),
    discardFiles(desk, written, target),
  ]);
  await eraseEventTexts(desk, ticketCase, event, target);
  if (target.part !== 'file') {
    desk.work.remove(mailOriginals, written.id);
  }
  return stripped;
}

async function redactInMessage(
  desk: Desk,
  ticketCase: TicketCase,
  message: TicketMessage,
  target: RedactionTarget,
): Promise<void> {
  if (message.ticketId !== ticketCase.ticket.id) {
    throw new Refusal('notFound');
  }
  const stripped = await strip(desk, ticketCase, message, target);
  const redactedAt = message.redactedAt ?? desk.now;
  const redacted =
    target.part === 'message'
      ? { ...stripped, body: '', citations: [], redactedAt }
      : stripped;
  desk.work.put(ticketMessages, redacted);
  indexMessage(desk, ticketCase.ticket, redacted);
}

const marking = (
  { redactedTexts }: Ticket,
  part: TicketText,
): Partial<Ticket> => ({ redactedTexts: [...redactedTexts, part] });

async function redactInTicket(
  desk: Desk,
  ticketCase: TicketCase,
  target: RedactionTarget,
): Promise<void> {
  const { part } = target;
  const ticket = await strip(desk, ticketCase, ticketCase.ticket, target);
  ticketCase.update(ticket);
  if ((part === 'title' || part === 'description') && ticket[part]) {
    ticketCase.update({ [part]: '', ...marking(ticket, part) });
  }
  if (part === 'title') {
    await eraseFromEventsOfKind(desk, ticketCase, 'ticket.renamed', target);
  }
  indexTicket(desk, ticketCase.ticket);
}

/** A follow-up has its origin's title, so the whole line of them loses it. */
async function redactCopiedTitles(desk: Desk, start: Ticket): Promise<void> {
  for (const direction of ['origin', 'followUp'] as const) {
    let id = linkedId(start, direction);
    while (id) {
      const relative = await loadQuietly(desk, id);
      await redactInTicket(desk, relative, { part: 'title' });
      id = linkedId(relative.ticket, direction);
    }
  }
}

/** Comments on earlier resolutions are only in the history, and go too. */
async function redactRatingComments(
  desk: Desk,
  ticketCase: TicketCase,
): Promise<void> {
  const part = 'ratingComment';
  const { ticket } = ticketCase;
  const { rating } = ticket;
  await eraseFromEventsOfKind(desk, ticketCase, 'ticket.rated', { part });
  if (rating?.comment) {
    ticketCase.update({
      rating: { ...rating, comment: '' },
      ...marking(ticket, part),
    });
  }
}

async function redactReason(
  desk: Desk,
  ticketCase: TicketCase,
  eventId: string,
): Promise<void> {
  const event = await loadVisible(desk, historyEvents, eventId);
  if (event.refId !== ticketCase.ticket.id || !event.texts.reason) {
    throw new Refusal('notFound');
  }
  await eraseEventTexts(desk, ticketCase, event, { part: 'reason', eventId });
}

export const redactionHandler = handleAtDesk(redact, {
  reads(payload) {
    const messageId = messageIdOf(payload.target);
    return [
      ...ticketReads(payload),
      ...(messageId ? [[ticketMessages, messageId] as const] : []),
    ];
  },
  async apply(desk, { ticketId, target }) {
    const ticketCase = await loadQuietly(desk, ticketId);
    const messageId = messageIdOf(target);
    if (messageId) {
      const message = await loadVisible(desk, ticketMessages, messageId);
      await redactInMessage(desk, ticketCase, message, target);
    } else if (target.part === 'reason') {
      await redactReason(desk, ticketCase, target.eventId);
    } else if (target.part === 'ratingComment') {
      await redactRatingComments(desk, ticketCase);
    } else {
      await redactInTicket(desk, ticketCase, target);
    }
    if (target.part === 'title') {
      await redactCopiedTitles(desk, ticketCase.ticket);
    }
    return null;
  },
});
