import { useState } from 'react';
import {
  type Alert,
  alertsNewestFirst,
  getAlertScope,
} from '@models/alerts/Alert';
import { markAllAlertsRead } from '@models/alerts/AlertOperations';
import { useNavigator } from '@navigation/hooks';
import { useCount } from '@viewmodels/common/CountViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export type AlertTab = 'all' | 'unread';

interface AlertInbox {
  tab: AlertTab;
  alerts: LiveList<Alert>;
  unreadCount: number;
  /** Null while there is nothing to mark. */
  markAllRead: (() => void) | null;
  isMarking: boolean;
  markError: string | undefined;
  setTab(tab: AlertTab): void;
  goBack(): void;
}

export function useUnreadAlertCount(): number {
  const scope = getAlertScope(useMember());
  const unread = alertsNewestFirst({ ...scope, read: false });
  // Counts have no listener: listening to the newest alert triggers a recount when one arrives.
  useList({ ...unread, pageSize: 1 });
  return useCount('alerts/unread', unread) ?? 0;
}

export function useAlertInbox(): AlertInbox {
  const scope = getAlertScope(useMember());
  const [tab, setTab] = useState<AlertTab>('all');
  const read = tab === 'unread' ? false : undefined;
  const alerts = useList(alertsNewestFirst({ ...scope, read }));
  const unreadCount = useUnreadAlertCount();
  const marking = useOperation(markAllAlertsRead);
  const [newest] = alerts.items;
  return {
    tab,
    alerts,
    unreadCount,
    markAllRead:
      newest && unreadCount > 0
        ? () => marking.run({ until: newest.at })
        : null,
    isMarking: marking.busy,
    markError: marking.error,
    setTab,
    goBack: useNavigator().goBack,
  };
}
