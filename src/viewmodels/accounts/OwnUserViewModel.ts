import { type User, users } from '@models/accounts/User';
import { useStoreSelector } from '@store/hooks';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';

export const useOwnUser = (): LiveRecord<User> =>
  useRecord(
    users,
    useStoreSelector(state => state.session.userId),
  );
