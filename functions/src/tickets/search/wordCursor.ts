import { scopeOf } from '@models/accounts/Access';
import { positionIn } from '@models/common/QueryMatch';
import type { Context } from '@server/pipeline/context';
import { readPage } from '@server/pipeline/runQuery';
import { entriesNewestFirst, type WordEntry } from './wordIndex';
import { keysOf } from './words';

/** No ticket above `number` holds the word. With a `ticketId`, the one at `number` does. */
export interface Lead {
  number: number;
  ticketId: string | null;
}

/** Walks down the numbers of the tickets in which the caller can see a word that begins so. */
export class WordCursor {
  pagesRead = 0;
  private hits: WordEntry[] = [];
  private lastOfFullPage: WordEntry | undefined;

  constructor(
    private readonly context: Context,
    private readonly word: string,
  ) {}

  /** Reads one page at most. `highest` must never rise. */
  async seek(highest: number): Promise<Lead> {
    const next = (): Lead | undefined =>
      this.hits.find(({ number }) => number <= highest);
    if (!next() && (this.pagesRead === 0 || this.lastOfFullPage)) {
      await this.readFrom(highest);
    }
    return (
      next() ?? { number: this.lastOfFullPage?.number ?? 0, ticketId: null }
    );
  }

  private async readFrom(highest: number): Promise<void> {
    const { server, caller } = this.context;
    const query = entriesNewestFirst(scopeOf(caller), {
      containing: keysOf(this.word).at(-1),
      to: highest,
    });
    const last = this.lastOfFullPage;
    const after =
      last && last.number <= highest ? positionIn(query, last) : undefined;
    const page = await readPage(server.db, query, after);
    this.pagesRead += 1;
    this.hits = page.filter(({ words }) => words.includes(` ${this.word}`));
    this.lastOfFullPage = page[query.pageSize - 1];
  }
}
