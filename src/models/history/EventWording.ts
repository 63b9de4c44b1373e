import { formatOrderNumber } from '@models/orders/Order';
import { ticketLabel } from '@models/tickets/Ticket';
import { formatWorkOrderNumber } from '@models/workOrders/WorkOrder';
import { type Detail, detailsOf, QUOTED_TEXTS } from './EventDetails';
import { topicOf } from './HistoryEvent';
import { type Happening, lookUp, type Voice, wordFor } from './Voice';

/** An event in plain words. */
export interface Telling {
  title: string;
  /** What it concerns: "Ticket #12", or else its topic. */
  subject: string;
  who: string;
  when: string;
  channel: string | null;
  quote: string | null;
  details: Detail[];
}

/** The title where more than the kind decides it. */
function particularTitle(
  { kind, changes, facts }: Happening,
  { words, nameOf }: Voice,
): string | undefined {
  switch (kind) {
    case 'workOrder.assigned':
    case 'ticket.assigned': {
      const assigneeId = changes.assigneeId?.to;
      return assigneeId
        ? words.assignedTo(nameOf(String(assigneeId)) ?? words.someone)
        : words.unassigned;
    }
    case 'ticket.statusChanged':
      return (
        lookUp(words.reached, changes.status?.to) ??
        (changes.status?.from === 'resolved' ? words.reopened : undefined)
      );
    case 'message.sent':
      return facts.side === 'customer' ? words.customerMessage : undefined;
    case 'manual.asked':
      return facts.answered ? undefined : words.unanswered;
    default: {
      const { otherNumber: number } = facts;
      return typeof number === 'number'
        ? lookUp(words.kindWithOther, kind)?.(ticketLabel({ number }))
        : undefined;
    }
  }
}

function getSubject(event: Happening, { words }: Voice): string {
  const { kind, facts } = event;
  if (ticketIdOf(event) !== null) {
    return words.ticket(ticketLabel({ number: Number(facts.number) }));
  }
  const topic = wordFor(words.topic, topicOf(kind));
  if (typeof facts.workOrderNumber === 'number') {
    return `${topic} ${formatWorkOrderNumber(facts.workOrderNumber)}`;
  }
  return typeof facts.orderNumber === 'number'
    ? `${topic} ${formatOrderNumber(facts.orderNumber)}`
    : topic;
}

export function tell(event: Happening, voice: Voice): Telling {
  const { kind, actor, channel, texts = {} } = event;
  const { words } = voice;
  const quoted = QUOTED_TEXTS.map(name => texts[name]).find(Boolean);
  return {
    title: particularTitle(event, voice) ?? wordFor(words.kind, kind),
    subject: getSubject(event, voice),
    who:
      actor.type === 'system'
        ? lookUp(words.rule, actor.id) ?? words.system
        : voice.nameOf(actor.id) ?? words.someone,
    when: voice.dateTime(event.at),
    channel: channel ? wordFor(words.channel, channel) : null,
    quote: quoted ? quoted.value ?? words.redacted : null,
    details: detailsOf(event, voice),
  };
}

export const ticketIdOf = ({ kind, refId }: Happening): string | null =>
  ['ticket', 'message', 'sla'].includes(topicOf(kind)) ? refId : null;

const idIn = (value: unknown): string | null =>
  typeof value === 'string' ? value : null;

/** Everyone whose name `tell` may ask for. */
export function namedIn({ actor, changes, facts }: Happening): {
  people: [string | null, string | null, string | null];
  customer: string | null;
} {
  return {
    people: [
      actor.type === 'system' ? null : actor.id,
      idIn(changes.assigneeId?.from ?? facts.agentId),
      idIn(
        changes.assigneeId?.to ??
          facts.requesterId ??
          facts.recipientId ??
          facts.operatorId,
      ),
    ],
    customer: idIn(facts.claimantCustomerId),
  };
}

export const dotted = (...parts: (string | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');
