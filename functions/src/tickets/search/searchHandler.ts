import { compact, sumBy } from 'es-toolkit';
import { maySee, scopeOf } from '@models/accounts/Access';
import { askedWords } from '@models/common/SearchWords';
import { type Ticket, tickets } from '@models/tickets/Ticket';
import { searchTickets } from '@models/tickets/TicketOperations';
import { ticketsWithNumber } from '@models/tickets/TicketQueries';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { WordCursor } from './wordCursor';

const RESULTS_PER_PAGE = 20;

/** After this many reads of the index, an answer ends early and says where to go on. */
const INDEX_PAGES_PER_ANSWER = 40;

interface Found {
  tickets: Ticket[];
  next: number | null;
}

/** Each word's cursor skips to the lowest number that another has reached, so the rarest word sets the cost. */
async function findByWords(
  context: Context,
  words: string[],
  before: number,
): Promise<Found> {
  const cursors = words.map(word => new WordCursor(context, word));
  const ids: string[] = [];
  let highest = cursors.length > 0 ? before - 1 : 0;
  const mayReadOn = (): boolean =>
    highest === before - 1 ||
    sumBy(cursors, ({ pagesRead }) => pagesRead) < INDEX_PAGES_PER_ANSWER;

  while (highest > 0 && ids.length < RESULTS_PER_PAGE && mayReadOn()) {
    const leads = await Promise.all(
      cursors.map(cursor => cursor.seek(highest)),
    );
    const ticketId = leads[0]?.ticketId;
    highest = Math.min(...leads.map(({ number }) => number));
    if (ticketId && leads.every(lead => lead.ticketId === ticketId)) {
      ids.push(ticketId);
      highest -= 1;
    }
  }
  const found = await Promise.all(ids.map(id => context.work.get(tickets, id)));
  return {
    tickets: compact(found).filter(ticket => maySee(context.caller, ticket)),
    next: highest > 0 ? highest + 1 : null,
  };
}

export const searchHandler = handle(searchTickets, {
  async apply(context, { text, before }) {
    const { work, caller } = context;
    const number = Number(/^#?(\d{1,9})$/.exec(text)?.[1] ?? 0);
    const [numbered, worded] = await Promise.all([
      number && !before
        ? work.query(ticketsWithNumber({ ...scopeOf(caller), number }))
        : [],
      findByWords(context, askedWords(text), before ?? Number.MAX_SAFE_INTEGER),
    ]);
    const others = worded.tickets.filter(ticket => ticket.number !== number);
    return { tickets: [...numbered, ...others], next: worded.next };
  },
});
