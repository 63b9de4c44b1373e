import type { HistoryEvent } from '@models/history/HistoryEvent';
import { type Ticket, TICKET_TEXTS } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import type { RedactionTarget } from '@models/tickets/TicketOperations';

export interface Redactable {
  id: string;
  target: RedactionTarget;
  fileName?: string;
}

function textsOf(source: Ticket | TicketMessage): RedactionTarget[] {
  if ('body' in source) {
    return source.redactedAt ? [] : [{ part: 'message', messageId: source.id }];
  }
  // An earlier rating's comment lives on in the history, so any rating counts.
  const held = { ...source, ratingComment: source.rating };
  return TICKET_TEXTS.filter(
    part => held[part] && !source.redactedTexts.includes(part),
  ).map(part => ({ part }));
}

export type RedactionSource = Ticket | TicketMessage | HistoryEvent;

/** The parts of `source` that have not been redacted yet. */
export function listRedactables(source: RedactionSource): Redactable[] {
  if ('seq' in source) {
    const target = { part: 'reason', eventId: source.id } as const;
    return source.texts.reason?.value ? [{ id: target.part, target }] : [];
  }
  const messageId = 'body' in source ? source.id : null;
  return [
    ...textsOf(source).map(target => ({ id: target.part, target })),
    ...source.files.map(({ key, name }) => ({
      id: key,
      target: { part: 'file' as const, messageId, key },
      fileName: name,
    })),
  ];
}
