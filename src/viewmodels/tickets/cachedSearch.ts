import type { Ticket } from '@models/tickets/Ticket';

type Searchable = Pick<
  Ticket,
  'id' | 'number' | 'serial' | 'title' | 'description'
>;

/** Without case, accents and punctuation, so that "sn001" finds "SN-001". */
const plain = (text: string): string =>
  text
    .normalize('NFKD')
    .replace(/[\p{M}\p{P}]/gu, '')
    .toLowerCase();

/** The tickets at hand that hold every word: the one with that number first, then the newest. */
export function searchAtHand<T extends Searchable>(
  text: string,
  tickets: readonly T[],
  otherTextsOf: (ticketId: string) => string[],
): T[] {
  const words = plain(text).split(/\s+/).filter(Boolean);
  const isNumbered = ({ number }: T): boolean =>
    words.join(' ') === `${number}`;
  function holdsWords({ id, serial, title, description }: T): boolean {
    const held = plain(
      [serial, title, description, ...otherTextsOf(id)].join(' '),
    );
    return words.length > 0 && words.every(word => held.includes(word));
  }
  return [
    ...tickets.filter(isNumbered),
    ...tickets
      .filter(ticket => !isNumbered(ticket) && holdsWords(ticket))
      .sort((a, b) => b.number - a.number),
  ];
}
