import { scopeOf } from '@models/accounts/Access';
import { positionIn } from '@models/common/QueryMatch';
import { keysOf } from '@models/common/SearchWords';
import type { Context } from '@server/pipeline/context';
import { readPage } from '@server/pipeline/runQuery';
import { entriesNewestFirst, type WordEntry } from './wordIndex';

/** No ticket above `number` holds the word. With a `ticketId`, the one at `number` does. */
export interface Lead {
  number: number;
  ticketId: string | null;
}

const FIRST_PAGE_SIZE = 20;
/** For a word that is so much more common than another that a full page would be skipped. */
const PROBE_PAGE_SIZE = 5;

/** Walks down the numbers of the tickets in which the caller can see a word that begins so. */
export class WordCursor {
  pagesRead = 0;
  /** The last page's entries per ticket number. */
  private density = 0;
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

  private choosePageSize(highest: number, fullPageSize: number): number {
    if (!this.lastOfFullPage) {
      return FIRST_PAGE_SIZE;
    }
    const skippedCount = (this.lastOfFullPage.number - highest) * this.density;
    return skippedCount > fullPageSize ? PROBE_PAGE_SIZE : fullPageSize;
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
    const pageSize = this.choosePageSize(highest, query.pageSize);
    const page = await readPage(server.db, { ...query, pageSize }, after);
    this.pagesRead += 1;
    this.hits = page.filter(({ words }) => words.includes(` ${this.word}`));
    this.lastOfFullPage = page[pageSize - 1];
    if (page[0] && this.lastOfFullPage) {
      this.density =
        pageSize / (page[0].number - this.lastOfFullPage.number + 1);
    }
  }
}
