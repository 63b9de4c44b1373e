import { isEqual, keyBy } from 'es-toolkit';
import type { Stored } from '@models/common/Collection';
import type { Database, Observer, Stop } from '@services/server/backend';

/** One billed answer of Firestore to a listener or a count. */
export interface ReadEntry {
  kind: 'listener' | 'count';
  collection: string;
  /** At least 1, which is what an empty result, or a count up to COUNT_LIMIT, is billed as. */
  documentReads: number;
  isDenied: boolean;
  at: number;
}

export interface ReadLog {
  entries: ReadEntry[];
  /** The listeners and counts that await their first answer. */
  pending: Set<object>;
}

/** Wraps `database`, so that `log` records what Firestore would bill for it. */
export function logReads(database: Database, log: ReadLog): Database {
  function addEntry(
    kind: ReadEntry['kind'],
    collection: string,
    { documentCount = 0, isDenied = false } = {},
  ): void {
    const documentReads = Math.max(1, documentCount);
    log.entries.push({
      kind,
      collection,
      documentReads,
      isDenied,
      at: Date.now(),
    });
  }

  function listen(
    collection: string,
    observer: Observer,
    start: (loggingObserver: Observer) => Stop,
  ): Stop {
    let previous: Record<string, Stored> = {};
    log.pending.add(observer);
    const stop = start({
      next(snapshot) {
        if (snapshot.confirmed) {
          const isFirst = log.pending.delete(observer);
          const documentCount = snapshot.records.filter(
            record => !isEqual(record, previous[record.id]),
          ).length;
          previous = keyBy(snapshot.records, ({ id }) => id);
          if (isFirst || documentCount > 0) {
            addEntry('listener', collection, { documentCount });
          }
        }
        observer.next(snapshot);
      },
      fail(cause) {
        log.pending.delete(observer);
        addEntry('listener', collection, { isDenied: cause === 'denied' });
        observer.fail(cause);
      },
    });
    return () => {
      log.pending.delete(observer);
      stop();
    };
  }

  return {
    ...database,
    listenToRecord: (collection, id, observer) =>
      listen(collection, observer, loggingObserver =>
        database.listenToRecord(collection, id, loggingObserver),
      ),
    listenToList: (query, window, observer) =>
      listen(query.collection, observer, loggingObserver =>
        database.listenToList(query, window, loggingObserver),
      ),
    count(query) {
      const counting = database.count(query);
      log.pending.add(counting);
      return counting.finally(() => {
        log.pending.delete(counting);
        addEntry('count', query.collection);
      });
    },
  };
}
