import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useUserSession } from '@context/ServicesContext';
import type { Collection, Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { matching } from '@models/common/QueryMatch';
import { listKey, recordKey } from '@services/live/liveData';
import type { WatchState } from '@services/live/watch';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline, selectRecord, selectTable } from '@store/selectors';
import type { State } from '@store/store';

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

export function unansweredPhase(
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

/** Loads every page of `list`, and returns it. */
export function useWholeList<T>(list: LiveList<T>): LiveList<T> {
  useEffect(() => {
    if (list.hasMore) {
      list.loadMore();
    }
  }, [list]);
  return list;
}

/** Follows a query's first record. Use it where the rules deny a listener on a missing document. */
export function useFirstRecord<T extends Stored>(
  query: Query<T> | null,
): LiveRecord<T> {
  const { items, phase, retry } = useList(query);
  const record = items[0] ?? null;
  return {
    record,
    phase: phase === 'ready' && !record ? 'missing' : phase,
    retry,
  };
}

/** `second` follows once every page of `first` is loaded. */
export const concatLists = <T>(
  first: LiveList<T>,
  second: LiveList<T>,
): LiveList<T> =>
  first.hasMore
    ? first
    : {
        ...(first.phase === 'ready' ? second : first),
        items: [...first.items, ...second.items],
      };

function selectRecordPhase(
  state: State,
  collection: Collection,
  id: string | null | undefined,
): LoadPhase | 'missing' {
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
  const phase = useStoreSelector(state =>
    selectRecordPhase(state, collection, id),
  );
  return { record, phase, retry: reconnect };
}

/** Follows several records. `items` leaves out those that are missing or not yet loaded. */
export function useRecords<T extends Stored>(
  collection: Collection<T>,
  ids: readonly string[],
): Pick<LiveList<T>, 'items' | 'phase'> {
  const { live } = useUserSession();
  const joinedIds = ids.join(' ');
  useEffect(() => {
    const stops = joinedIds
      .split(' ')
      .filter(Boolean)
      .map(id => live.followRecord(collection.name, id));
    return () => stops.forEach(stop => stop());
  }, [live, collection, joinedIds]);

  const items = useStoreSelector(
    state => ids.flatMap(id => selectRecord(state, collection, id) ?? []),
    shallowEqual,
  );
  const phase = useStoreSelector(state =>
    ids
      .map(id => selectRecordPhase(state, collection, id))
      .find(
        recordPhase => recordPhase !== 'ready' && recordPhase !== 'missing',
      ),
  );
  return { items, phase: phase ?? 'ready' };
}
