import { useState } from 'react';
import { isStaff } from '@models/accounts/Access';
import {
  type TriageItem,
  triageNewestFirst,
  triageOldestFirst,
} from '@models/triage/TriageItem';
import { useNavigator } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export type TriageTab = 'waiting' | 'dismissed';

/** Bounds the reads of Home. A longer queue is counted by the server. */
const SUMMARY_PAGE_SIZE = 5;

interface TriageSummary {
  waitingCount: number;
  oldestItem: TriageItem | undefined;
  openQueue(): void;
}

/** Empty for a customer. */
export function useTriageSummary(): TriageSummary {
  const navigator = useNavigator();
  const member = useMember();
  const query = isStaff(member)
    ? triageOldestFirst({ orgId: member.orgId, state: 'waiting' })
    : null;
  const { items, hasMore } = useList(
    query && { ...query, pageSize: SUMMARY_PAGE_SIZE },
  );
  const serverCount = useCount('triage', hasMore ? query : null);
  return {
    waitingCount: Math.max(serverCount ?? 0, items.length),
    oldestItem: items[0],
    openQueue: () => navigator.navigate('Triage'),
  };
}

interface TriageQueue {
  tab: TriageTab;
  setTab(tab: TriageTab): void;
  waitingCount: number;
  list: LiveList<TriageItem>;
  openItem(itemId: string): void;
  goBack(): void;
}

export function useTriageQueue(): TriageQueue {
  const navigator = useNavigator();
  const { orgId } = useMember();
  const [tab, setTab] = useState<TriageTab>('waiting');
  const buildQuery = tab === 'waiting' ? triageOldestFirst : triageNewestFirst;
  return {
    tab,
    setTab,
    waitingCount: useTriageSummary().waitingCount,
    list: useList(buildQuery({ orgId, state: tab })),
    openItem: itemId => navigator.navigate('TriageItem', { itemId }),
    goBack: navigator.goBack,
  };
}
