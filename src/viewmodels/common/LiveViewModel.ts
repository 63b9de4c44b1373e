import { useEffect, useMemo } from 'react';
import { useUserSession } from '@context/ServicesContext';
import type { Collection, Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { matching } from '@models/common/QueryMatch';
import { listKey, recordKey } from '@services/live/liveData';
import type { WatchState } from '@services/live/watch';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline, selectRecord, selectTable } from '@store/selectors';

export type LoadPhase = 'loading' | 'ready' | 'offline' | 'error';

export interface LiveList<T> {
  /** Cached records until the server has answered. */
  items: T[];
  phase: LoadPhase;
  hasMore: boolean;
  loadMore(): void;
  retry(): void;
}

export interface LiveRecord<T> {
  record: T | null;
  /** Only the server's answer makes it `missing`, never being offline. */
  phase: LoadPhase | 'missing';
  retry(): void;
}

function unansweredPhase(
  watch: WatchState | undefined,
  isOnline: boolean,
): LoadPhase {
  if (!isOnline) {
    return 'offline';
  }
  return watch ? 'error' : 'loading';
}

/** The same object for as long as the query means the same, so callers need not memoise it. */
export function useStableQuery<T extends Stored>(
  query: Query<T> | null,
): Query<T> | null {
  const text = JSON.stringify(query);
  return useMemo(() => JSON.parse(text), [text]);
}

/** Follows a query. Null follows nothing and gives an empty list. */
export function useList<T extends Stored>(
  wanted: Query<T> | null,
): LiveList<T> {
  const { live, reconnect } = useUserSession();
  const query = useStableQuery(wanted);
  useEffect(() => (query ? live.followList(query) : undefined), [live, query]);

  const key = query && listKey(query);
  const table = useStoreSelector(
    state => query && selectTable<T>(state, query.collection),
  );
  const watch = useStoreSelector(state =>
    key ? state.records.watches[key] : undefined,
  );
  const isOnline = useStoreSelector(selectIsOnline);
  // Offline there is no next page, so whatever else is cached is shown.
  const through = (isOnline && watch?.through) || null;

  return useMemo(
    () => ({
      items:
        query && table
          ? matching(query, Object.values(table), { after: null, through })
          : [],
      phase:
        !query || watch?.answer === 'given'
          ? 'ready'
          : unansweredPhase(watch, isOnline),
      hasMore: through !== null,
      loadMore: () => query && live.loadMore(query),
      retry: reconnect,
    }),
    [query, table, watch, isOnline, through, live, reconnect],
  );
}

/** Follows one record. With no id it is `missing`. */
export function useRecord<T extends Stored>(
  collection: Collection<T>,
  id: string | null | undefined,
): LiveRecord<T> {
  const { live, reconnect } = useUserSession();
  useEffect(
    () => (id ? live.followRecord(collection.name, id) : undefined),
    [live, collection, id],
  );

  const record = useStoreSelector(state => selectRecord(state, collection, id));
  const phase = useStoreSelector((state): LiveRecord<T>['phase'] => {
    if (selectRecord(state, collection, id)) {
      return 'ready';
    }
    const watch = id
      ? state.records.watches[recordKey(collection.name, id)]
      : undefined;
    const isAnswered = watch && watch.answer !== 'failed';
    return !id || isAnswered
      ? 'missing'
      : unansweredPhase(watch, selectIsOnline(state));
  });
  return { record, phase, retry: reconnect };
}
