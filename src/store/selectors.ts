import { createSelector, lruMemoize } from '@reduxjs/toolkit';
import isEqual from 'fast-deep-equal';
import { memberOf, type User, users } from '@models/accounts/User';
import type { Collection, Stored } from '@models/common/Collection';
import type { State } from './store';

const NO_RECORDS = {};

export const selectTable = <T extends Stored = Stored>(
  state: State,
  collection: string,
): Record<string, T> =>
  (state.records.tables[collection] ?? NO_RECORDS) as Record<string, T>;

export function selectRecord<T extends Stored>(
  state: State,
  collection: Collection<T>,
  id: string | null | undefined,
): T | null {
  const record = id ? selectTable<T>(state, collection.name)[id] : null;
  // An id from a link could name something that every object has, such as `constructor`.
  return record && record.id === id ? record : null;
}

export const selectUser = (state: State): User | null =>
  selectRecord(state, users, state.session.userId);

export const selectMember = createSelector(
  [selectUser],
  user => user && memberOf(user),
  {
    memoize: lruMemoize,
    memoizeOptions: { resultEqualityCheck: isEqual },
  },
);

/** `awaitingUser` is signed in with nothing cached; `newcomer` is in no organisation yet. */
export type Stage =
  | 'starting'
  | 'signedOut'
  | 'awaitingUser'
  | 'deactivated'
  | 'newcomer'
  | 'member';

export function selectStage(state: State): Stage {
  const user = selectUser(state);
  if (!state.session.userId) {
    return state.session.phase === 'starting' ? 'starting' : 'signedOut';
  }
  if (!user) {
    return 'awaitingUser';
  }
  if (!user.active) {
    return 'deactivated';
  }
  return memberOf(user) ? 'member' : 'newcomer';
}

export const selectIsOnline = ({ connection }: State): boolean =>
  connection.hasNetwork && connection.serverAnswers;

export const selectIsReconnecting = (state: State): boolean =>
  !selectIsOnline(state) ||
  Object.values(state.records.watches).some(
    ({ answer }) => answer === 'failed',
  );
