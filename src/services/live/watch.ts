import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import {
  getPageEnd,
  matching,
  type Position,
  type Window,
} from '@models/common/QueryMatch';
import type { Database } from '@services/server/backend';
import { RetryingListener } from './retryingListener';

/** A watch has no state until the server has answered. */
export interface WatchState {
  answer: 'given' | 'denied' | 'failed';
  /** How far a list has been loaded; null once that is to its end. */
  through: Position | null;
}

export interface WatchNews {
  records: Stored[];
  /** Picks the cached records that would have been in `records` if they were still current. */
  expected?: (cached: Record<string, Stored>) => Stored[];
  state?: WatchState;
}

export interface Watch {
  holds(id: string): boolean;
  /** Whether the server's answer would include `record`, if that version of it were current. */
  covers(record: Stored): boolean;
  loadMore?(): void;
  retryNow(): void;
  stop(): void;
}

type Report = (news: WatchNews) => void;

export function watchRecord(
  database: Database,
  collection: string,
  id: string,
  report: Report,
): Watch {
  let exists = false;
  let isAnswered = false;
  const answered = (records: Stored[], answer: WatchState['answer']): void => {
    exists = records.length > 0;
    isAnswered = answer !== 'failed';
    const expected: WatchNews['expected'] = cached =>
      cached[id] && answer !== 'failed' ? [cached[id]] : [];
    report({ records, expected, state: { answer, through: null } });
  };
  const listener = new RetryingListener(
    observer => database.listenToRecord(collection, id, observer),
    {
      next: ({ records, confirmed }) =>
        confirmed ? answered(records, 'given') : report({ records }),
      fail: cause => answered([], cause),
    },
  );
  return {
    holds: other => exists && other === id,
    covers: record => isAnswered && record.id === id,
    retryNow: () => listener.retryNow(),
    stop: () => listener.stop(),
  };
}

interface Page {
  window: Window;
  ids: Set<string>;
  answer?: WatchState['answer'];
  listener?: RetryingListener;
}

/**
 * A live list, one listener per page. Every page but the last is bounded by positions and not by
 * a count, so a record that moves falls into exactly one page and no page is read again.
 */
export function watchList(
  database: Database,
  query: Query,
  report: Report,
): Watch {
  const pages: Page[] = [];
  let through: Position | null = null;

  function answered(
    page: Page,
    records: Stored[],
    answer: WatchState['answer'],
  ): void {
    page.answer = answer;
    page.ids = new Set(records.map(({ id }) => id));
    const window = { ...page.window };
    if (!window.through && answer !== 'failed') {
      window.through = through = getPageEnd(query, records);
    }
    const trouble = pages.find(
      other => other.answer && other.answer !== 'given',
    );
    report({
      records,
      expected: cached =>
        answer === 'failed'
          ? []
          : matching(query, Object.values(cached), window),
      state: { answer: trouble?.answer ?? 'given', through },
    });
  }

  function addPage(window: Window, ids = new Set<string>()): void {
    const page: Page = { window, ids };
    pages.push(page);
    page.listener = new RetryingListener(
      observer => database.listenToList(query, window, observer),
      {
        next: ({ records, confirmed }) =>
          confirmed ? answered(page, records, 'given') : report({ records }),
        fail: cause => answered(page, [], cause),
      },
    );
  }

  addPage({ after: null, through: null });
  return {
    holds: id => pages.some(({ ids }) => ids.has(id)),
    covers: record =>
      pages.every(({ answer }) => answer === 'given') &&
      matching(query, [record], { after: null, through }).length > 0,
    loadMore() {
      const [last, end] = [pages.at(-1), through];
      if (last?.answer === 'given' && end) {
        pages.pop();
        addPage({ after: last.window.after, through: end }, last.ids);
        addPage({ after: end, through: null });
        last.listener?.stop();
      }
    },
    retryNow: () => pages.forEach(({ listener }) => listener?.retryNow()),
    stop: () => pages.forEach(({ listener }) => listener?.stop()),
  };
}
