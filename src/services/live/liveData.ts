import { noop } from 'es-toolkit';
import isEqual from 'fast-deep-equal';
import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { getPageEnd, matching } from '@models/common/QueryMatch';
import { SECOND } from '@models/common/Time';
import type { Database, Stop } from '@services/server/backend';
import {
  type Watch,
  watchList,
  type WatchNews,
  watchRecord,
  type WatchState,
} from './watch';

export interface LiveUpdate {
  key: string;
  collection: string;
  changed: Stored[];
  goneIds: string[];
  state?: WatchState;
}

export interface LiveSink {
  cached(collection: string): Record<string, Stored>;
  updated(update: LiveUpdate): void;
  closed(key: string): void;
}

type OpenWatch = (report: (news: WatchNews) => void) => Watch;

interface SharedWatch {
  collection: string;
  watch: Watch;
  users: number;
  closing?: ReturnType<typeof setTimeout>;
  /** Resolves with the server's first answer, or when the watch closes. */
  firstAnswer: Promise<void>;
  resolveFirstAnswer(): void;
}

/** Going back and forth between screens should not read everything again. */
export const LINGER_MS = 20 * SECOND;

export const recordKey = (collection: string, id: string): string =>
  `${collection}/${id}`;
export const listKey = (query: Query): string => JSON.stringify(query);

/** The one owner of listeners. Screens that show the same thing share one. */
export class LiveData {
  private readonly watches = new Map<string, SharedWatch>();
  private isStopped = false;

  constructor(
    private readonly database: Database,
    private readonly sink: LiveSink,
  ) {}

  followRecord(collection: string, id: string): Stop {
    return this.share(recordKey(collection, id), collection, report =>
      watchRecord(this.database, collection, id, report),
    );
  }

  followList(query: Query): Stop {
    return this.share(listKey(query), query.collection, report =>
      watchList(this.database, query, report),
    );
  }

  loadMore(query: Query): void {
    this.watches.get(listKey(query))?.watch.loadMore?.();
  }

  /** Caches a query's first page that no listener delivered. Where a listener knows a record, its answer stands. */
  cachePage(query: Query, records: Stored[]): void {
    const watches = this.listWatches(query.collection);
    const isWatched = (record: Stored): boolean =>
      watches.some(
        ({ watch }) => watch.holds(record.id) || watch.covers(record),
      );
    const window = { after: null, through: getPageEnd(query, records) };
    this.take(listKey(query), query.collection, {
      records: records.filter(record => !isWatched(record)),
      expected: cached => matching(query, Object.values(cached), window),
    });
  }

  /** Resolves once every open watch on `collection` has had an answer. */
  async waitForAnswers(collection: string): Promise<void> {
    await Promise.all(
      this.listWatches(collection).map(({ firstAnswer }) => firstAnswer),
    );
  }

  retryNow(): void {
    this.watches.forEach(({ watch }) => watch.retryNow());
  }

  stop(): void {
    this.isStopped = true;
    this.watches.forEach((shared, key) => this.close(key, shared));
  }

  private share(key: string, collection: string, open: OpenWatch): Stop {
    // Screens still render between `stop` and their unmounting, and `sink` is shared with the next session.
    if (this.isStopped) {
      return noop;
    }
    const shared =
      this.watches.get(key) ?? this.openWatch(key, collection, open);
    this.watches.set(key, shared);
    shared.users += 1;
    clearTimeout(shared.closing);
    return () => {
      shared.users -= 1;
      if (shared.users === 0 && this.watches.has(key)) {
        shared.closing = setTimeout(() => this.close(key, shared), LINGER_MS);
      }
    };
  }

  private openWatch(
    key: string,
    collection: string,
    open: OpenWatch,
  ): SharedWatch {
    let resolveFirstAnswer = noop;
    const firstAnswer = new Promise<void>(resolve => {
      resolveFirstAnswer = resolve;
    });
    const watch = open(news => {
      this.take(key, collection, news);
      if (news.state) {
        resolveFirstAnswer();
      }
    });
    return { collection, users: 0, watch, firstAnswer, resolveFirstAnswer };
  }

  private listWatches(collection: string): SharedWatch[] {
    return [...this.watches.values()].filter(
      shared => shared.collection === collection,
    );
  }

  private close(
    key: string,
    { watch, closing, resolveFirstAnswer }: SharedWatch,
  ): void {
    clearTimeout(closing);
    resolveFirstAnswer();
    watch.stop();
    this.watches.delete(key);
    this.sink.closed(key);
  }

  /** A cached record that the server no longer gives has changed, gone or been withheld, so it is dropped. */
  private take(
    key: string,
    collection: string,
    { records, expected, state }: WatchNews,
  ): void {
    const cached = this.sink.cached(collection);
    const given = new Set(records.map(({ id }) => id));
    const siblings = this.listWatches(collection);
    this.sink.updated({
      key,
      collection,
      state,
      changed: records.filter(record => !isEqual(record, cached[record.id])),
      goneIds: (expected?.(cached) ?? [])
        .map(({ id }) => id)
        .filter(
          id =>
            !given.has(id) && !siblings.some(({ watch }) => watch.holds(id)),
        ),
    });
  }
}
