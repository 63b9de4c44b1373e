import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { RetryingListener } from '@services/live/retryingListener';
import type { Database, Stop } from '@services/server/backend';

/** Follows one page outside the store, which would save network addresses and speech to disk. */
export function listenUncached<T extends Stored>(
  database: Database,
  query: Query<T>,
  onRecords: (records: T[]) => void,
): Stop {
  const listener = new RetryingListener(
    observer =>
      database.listenToList(query, { after: null, through: null }, observer),
    {
      next: ({ records, confirmed }) => confirmed && onRecords(records as T[]),
      // The call's record and the link's status already tell the user of a failure.
      fail: () => undefined,
    },
  );
  return () => listener.stop();
}
