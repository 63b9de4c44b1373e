import { useContext, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';
import {
  NavigationContainerRefContext,
  useLinkTo,
} from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import {
  type Alert,
  alertsNewestFirst,
  getAlertScope,
} from '@models/alerts/Alert';
import {
  isChannelEnabled,
  preferencesOfUser,
} from '@models/alerts/AlertPreferences';
import { summarizeAlert } from '@models/alerts/AlertSummary';
import { supportedLanguage } from '@models/common/Language';
import { localNotifications } from '@services/device/localNotifications';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

/** A larger burst of alerts notifies only of the newest. */
const MAX_BURST_SIZE = 5;

/** Shows a system notification for each alert raised while the app runs, and opens its record when pressed. */
export function useLocalNotifications(): void {
  const { t, i18n } = useTranslation(['notifications', 'alerts']);
  const member = useMember();
  const { clock } = useServices();
  const navigation = useContext(NavigationContainerRefContext);
  const [mountedAt] = useState(() => clock.now());
  const [handledIds] = useState(() => new Set<string>());
  const preferences = useList(preferencesOfUser({ userId: member.id }));
  const { items: newAlerts } = useList({
    ...alertsNewestFirst(getAlertScope(member), { from: mountedAt }),
    pageSize: MAX_BURST_SIZE,
  });

  function isRecordVisible({ refId }: Alert): boolean {
    const params = navigation?.getCurrentRoute()?.params ?? {};
    return (
      AppState.currentState === 'active' &&
      Object.values(params).includes(refId)
    );
  }

  const showNotification = useEffectEvent(async (alert: Alert) => {
    const shouldShow =
      !alert.read &&
      isChannelEnabled(preferences.items[0] ?? null, 'device', alert) &&
      !isRecordVisible(alert) &&
      (await localNotifications.hasPermission());
    if (!shouldShow) {
      return;
    }
    const language = supportedLanguage(i18n.language);
    const { heading, text, path } = summarizeAlert(alert, language);
    await localNotifications.show({
      id: alert.id,
      title: heading,
      body: text,
      path,
      urgent: alert.urgent,
      channelName: t(alert.urgent ? 'category.urgent' : 'alerts:title'),
    });
  });

  const hasPreferences = preferences.phase !== 'loading';
  useEffect(() => {
    const unhandled = newAlerts.filter(({ id }) => !handledIds.has(id));
    for (const alert of hasPreferences ? unhandled.reverse() : []) {
      handledIds.add(alert.id);
      // If the system rejects the notification, the alert is still in the inbox.
      showNotification(alert).catch(() => undefined);
    }
  }, [newAlerts, hasPreferences, handledIds]);

  const openPath = useEffectEvent(useLinkTo());
  useEffect(() => {
    const unsubscribe = localNotifications.onPress(path => openPath(path));
    return () => {
      unsubscribe();
      // Sign-out unmounts this hook, and the next user must not see these notifications.
      void localNotifications.dismissAll();
    };
  }, []);
}
