import { useEffect, useRef } from 'react';
import { useIsFocused } from '@react-navigation/native';
import { clamp, delay, noop } from 'es-toolkit';
import { useServices, useUserSession } from '@context/ServicesContext';
import { COUNT_LIMIT, type Query } from '@models/common/Query';
import { MINUTE, SECOND } from '@models/common/Time';
import { useStoreSelector, useWholeStore } from '@store/hooks';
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
  const { live } = useUserSession();
  const store = useWholeStore();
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
    const recount = async (): Promise<void> => {
      await delay(clamp(countedAt.current + SECOND - Date.now(), 0, SECOND));
      // A list's first answer changes `table`, so an earlier count would only be repeated.
      await live.waitForAnswers(query.collection);
      if (
        isCurrent &&
        table === selectTable(store.getState(), query.collection)
      ) {
        countedAt.current = Date.now();
        const counted = await database.count(query);
        if (isCurrent) {
          keep(counted);
        }
      }
    };
    // On failure the last count stands until the next is taken.
    recount().catch(noop);
    return () => {
      isCurrent = false;
    };
  }, [database, live, store, query, keep, table, isOnline, isShown, minute]);

  return query ? count : null;
}

export const countLabel = (count: number): string =>
  count >= COUNT_LIMIT ? `${COUNT_LIMIT - 1}+` : String(count);
