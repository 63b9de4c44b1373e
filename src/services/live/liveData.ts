import isEqual from 'fast-deep-equal';
import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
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

interface SharedWatch {
  collection: string;
  watch: Watch;
  users: number;
  closing?: ReturnType<typeof setTimeout>;
}

/** Going back and forth between screens should not read everything again. */
const LINGER = 20 * SECOND;

export const recordKey = (collection: string, id: string): string =>
  `${collection}/${id}`;
export const listKey = (query: Query): string => JSON.stringify(query);

/** The one owner of listeners. Screens that show the same thing share one. */
export class LiveData {
  private readonly watches = new Map<string, SharedWatch>();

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

  retryNow(): void {
    this.watches.forEach(({ watch }) => watch.retryNow());
  }

  stop(): void {
    this.watches.forEach((shared, key) => this.close(key, shared));
  }

  private share(
    key: string,
    collection: string,
    open: (report: (news: WatchNews) => void) => Watch,
  ): Stop {
    const shared = this.watches.get(key) ?? {
      collection,
      users: 0,
      watch: open(news => this.take(key, collection, news)),
    };
    this.watches.set(key, shared);
    shared.users += 1;
    clearTimeout(shared.closing);
    return () => {
      shared.users -= 1;
      if (shared.users === 0 && this.watches.has(key)) {
        shared.closing = setTimeout(() => this.close(key, shared), LINGER);
      }
    };
  }

  private close(key: string, { watch, closing }: SharedWatch): void {
    clearTimeout(closing);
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
    const siblings = [...this.watches.values()].filter(
      shared => shared.collection === collection,
    );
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
