import type { User } from '@models/accounts/User';
import { mayRun } from '@models/common/Operation';
import {
  type Erasure,
  erasuresNewestFirst,
  selectDeletionRequests,
} from '@models/privacy/Erasure';
import { erasePerson } from '@models/privacy/PrivacyOperations';
import { useNavigator } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useDeletionRequests(): {
  requests: LiveList<User>;
  openRequest(user: User): void;
  goBack(): void;
} {
  const { navigate, goBack } = useNavigator();
  return {
    requests: useList(selectDeletionRequests(useMember().orgId)),
    openRequest: ({ id }) => navigate('Erasure', { personId: id }),
    goBack,
  };
}

/** Null while no request is open, and for a member who may not erase. */
export function useDeletionRequestSummary(): {
  count: number;
  oldestRequestedAt: number | null;
  openRequests(): void;
} | null {
  const { navigate } = useNavigator();
  const member = useMember();
  const query = selectDeletionRequests(member.orgId);
  const [oldest] = useList(
    mayRun(member, erasePerson) ? { ...query, pageSize: 1 } : null,
  ).items;
  const count = useCount('deletionRequests', oldest ? query : null);
  return oldest
    ? {
        count: count || 1,
        oldestRequestedAt: oldest.deletionRequestedAt,
        openRequests: () => navigate('DeletionRequests'),
      }
    : null;
}

export const useErasures = (): LiveList<Erasure> =>
  useList(erasuresNewestFirst({ orgId: useMember().orgId }));
