import { useCallback } from 'react';
import { type Draft, type DraftKind, getDraftKey } from '@models/common/Drafts';
import { useStoreSelector, useWholeStore } from '@store/hooks';
import { type Shelf, valueKept } from '@store/keptSlice';

type Update<T> = T | null | ((current: T | null) => T | null);

/** Like `useState`, for JSON values. Null means that nothing is kept. */
export type Kept<T> = [value: T | null, keep: (update: Update<T>) => void];

function useKept<T>(shelf: Shelf, key: string): Kept<T> {
  const store = useWholeStore();
  const userId = useStoreSelector(state => state.session.userId);
  const value = useStoreSelector(
    state => (state.kept[shelf][key] ?? null) as T | null,
  );
  const keep = useCallback(
    (update: Update<T>) => {
      const { session, kept } = store.getState();
      // A late answer must not land in the next user's session.
      if (session.userId === userId) {
        const current = (kept[shelf][key] ?? null) as T | null;
        store.dispatch(
          valueKept({
            shelf,
            key,
            value: update instanceof Function ? update(current) : update,
          }),
        );
      }
    },
    [store, userId, shelf, key],
  );
  return [value, keep];
}

/** What the user is writing. It outlasts leaving the screen, a restart and a sign-out. */
export const useDraft = <Kind extends DraftKind>(
  kind: Kind,
  id?: string,
): Kept<Draft<Kind>> => useKept('drafts', getDraftKey(kind, id));

/** Something from the server, kept for offline use until sign-out. */
export const useOfflineCopy = <T>(key: string): Kept<T> =>
  useKept('copies', key);
