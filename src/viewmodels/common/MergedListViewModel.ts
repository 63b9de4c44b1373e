import { useEffect, useMemo } from 'react';
import { shallowEqual } from 'react-redux';
import { useUserSession } from '@context/ServicesContext';
import type { Collection, Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { matching } from '@models/common/QueryMatch';
import { listKey } from '@services/live/liveData';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline, selectTable } from '@store/selectors';
import { type LiveList, unansweredPhase } from './LiveViewModel';

/** Follows several queries of `collection` and concatenates their results, where rules refuse a single query. */
export function useMergedList<T extends Stored>(
  collection: Collection<T>,
  queries: Query<T>[],
): LiveList<T> {
  const { live, reconnect } = useUserSession();
  const serialized = JSON.stringify(queries);
  const stable = useMemo<Query<T>[]>(
    () => JSON.parse(serialized),
    [serialized],
  );
  useEffect(() => {
    const stops = stable.map(query => live.followList(query));
    return () => stops.forEach(stop => stop());
  }, [live, stable]);

  const table = useStoreSelector(state =>
    selectTable<T>(state, collection.name),
  );
  const watches = useStoreSelector(
    state => stable.map(query => state.records.watches[listKey(query)]),
    shallowEqual,
  );
  const isOnline = useStoreSelector(selectIsOnline);
  const items = useMemo(
    () => stable.flatMap(query => matching(query, Object.values(table))),
    [stable, table],
  );
  const unanswered = watches.filter(watch => watch?.answer !== 'given');
  return {
    items,
    phase:
      unanswered.length > 0
        ? unansweredPhase(unanswered[0], isOnline)
        : 'ready',
    hasMore: isOnline && watches.some(watch => watch?.through),
    loadMore: () => stable.forEach(query => live.loadMore(query)),
    retry: reconnect,
  };
}
