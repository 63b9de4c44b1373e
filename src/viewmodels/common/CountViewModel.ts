import { useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '@context/ServicesContext';
import { COUNT_LIMIT, type Query } from '@models/common/Query';
import { MINUTE, SECOND } from '@models/common/Time';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline, selectTable } from '@store/selectors';
import { useOfflineCopy } from './KeptViewModel';
import { useStableQuery } from './LiveViewModel';
import { useNow } from './SessionViewModel';

/**
 * How many records match, up to COUNT_LIMIT; null until known. Counts have no listener, so while its
 * screen shows, one is taken again each minute and when a record of its collection changes.
 * `name` is what the last count is kept under for offline use.
 */
export function useCount(name: string, wanted: Query | null): number | null {
  const { database } = useServices();
  const query = useStableQuery(wanted);
  const [count, keep] = useOfflineCopy<number>(`count/${name}`);
  const table = useStoreSelector(
    state => query && selectTable(state, query.collection),
  );
  const isOnline = useStoreSelector(selectIsOnline);
  const isShown = useIsFocused();
  const minute = useNow(MINUTE);
  const countedAt = useRef(0);

  useEffect(() => {
    if (!query || !isOnline || !isShown) {
      return undefined;
    }
    let isCurrent = true;
    const recount = (): void => {
      countedAt.current = Date.now();
      // On failure the last count stands until the next is taken.
      database.count(query).then(
        counted => isCurrent && keep(counted),
        () => undefined,
      );
    };
    const timer = setTimeout(
      recount,
      Math.max(0, Math.min(SECOND, countedAt.current + SECOND - Date.now())),
    );
    return () => {
      isCurrent = false;
      clearTimeout(timer);
    };
  }, [database, query, keep, table, isOnline, isShown, minute]);

  return query ? count : null;
}

export const countLabel = (count: number): string =>
  count >= COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : String(count);
