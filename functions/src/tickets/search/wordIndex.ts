import { uniq } from 'es-toolkit';
import type { Audience } from '@models/accounts/Access';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { indexedWords, keysOf } from '@models/common/SearchWords';
import type { Ticket, Written } from '@models/tickets/Ticket';
import type { TicketMessage } from '@models/tickets/TicketMessage';
import type { Attempt } from '@server/pipeline/context';

/** The words of one message, or of a ticket's own text, serial or tags. A reply adds one and reads none. */
export interface WordEntry {
  id: string;
  orgId: string;
  /** Null where only staff may find it. */
  customerId: string | null;
  ticketId: string;
  number: number;
  keys: string[];
  /** Each after a space. */
  words: string;
}

export const ticketWords = defineCollection<WordEntry>('ticketWords', {
  unindexed: ['keys', 'words'],
});

export const entriesNewestFirst = defineQuery(ticketWords, {
  where: ['orgId', 'customerId'],
  contains: 'keys',
  orderBy: 'number',
  direction: 'desc',
  pageSize: 60,
});

/** Keeps an entry within Firestore's 40,000 index rows a document. */
const WORDS_PER_ENTRY = 2000;

type Writer = Pick<Attempt, 'work'>;

function writeEntry(
  { work }: Writer,
  id: string,
  ticket: Ticket,
  audience: Audience,
  texts: string[],
): void {
  const words = indexedWords(texts.join(' ')).slice(0, WORDS_PER_ENTRY);
  if (words.length === 0) {
    return work.remove(ticketWords, id);
  }
  work.merge(ticketWords, id, {
    id,
    orgId: ticket.orgId,
    customerId: audience === 'staff' ? null : ticket.customerId,
    ticketId: ticket.id,
    number: ticket.number,
    keys: uniq(words.flatMap(keysOf)),
    words: words.map(word => ` ${word}`).join(''),
  } satisfies WordEntry);
}

const fileNames = ({ files }: Written): string[] =>
  files.map(({ name }) => name);

/** A separate entry, so that correcting a serial does not rewrite the ticket's other words. */
export const indexSerial = (writer: Writer, ticket: Ticket): void =>
  writeEntry(writer, `serial_${ticket.id}`, ticket, 'everyone', [
    ticket.serial,
  ]);

export function indexTicket(writer: Writer, ticket: Ticket): void {
  indexSerial(writer, ticket);
  writeEntry(writer, `ticket_${ticket.id}`, ticket, 'everyone', [
    ticket.title,
    ...fileNames(ticket),
    ticket.description,
  ]);
}

export const indexMessage = (
  writer: Writer,
  ticket: Ticket,
  message: TicketMessage,
): void =>
  writeEntry(writer, `message_${message.id}`, ticket, message.audience, [
    ...fileNames(message),
    message.body,
  ]);

export const indexTags = (
  writer: Writer,
  ticket: Ticket,
  tags: string[],
): void => writeEntry(writer, `tags_${ticket.id}`, ticket, 'staff', tags);
