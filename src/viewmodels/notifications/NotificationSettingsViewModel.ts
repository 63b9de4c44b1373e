import { union, without } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import {
  ALERT_CATEGORIES,
  ALERT_CHANNELS,
  type AlertCategory,
  type AlertChannel,
  alertPreferences,
  DEFAULT_CHANNEL_SETTINGS,
  STAFF_ONLY_CATEGORIES,
} from '@models/alerts/AlertPreferences';
import { smsNumbers } from '@models/sms/SmsNumber';
import { getSmsAvailability } from '@models/sms/SmsOperations';
import { useNavigator } from '@navigation/hooks';
import { type LoadPhase, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOwnWrite } from '@viewmodels/common/OwnWriteViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface NotificationSettings {
  phase: LoadPhase;
  /** The channels on offer. SMS is among them only with a gateway and a verified number. */
  channels: AlertChannel[];
  rows: { category: AlertCategory; enabledChannels: AlertChannel[] }[];
  isSmsAvailable: boolean;
  verifiedPhone: string | null;
  saveError: string | undefined;
  setChannels(category: AlertCategory, selected: readonly AlertChannel[]): void;
  retry(): void;
  goBack(): void;
}

export function useNotificationSettings(): NotificationSettings {
  const member = useMember();
  const { id } = member;
  const preferences = useRecord(alertPreferences, id);
  const verifiedPhone = useRecord(smsNumbers, id).record?.phone ?? null;
  const availability = useRequest(getSmsAvailability, {});
  const write = useOwnWrite();

  const settings = preferences.record ?? DEFAULT_CHANNEL_SETTINGS;
  const isSmsAvailable = availability.result?.available ?? !!verifiedPhone;
  const channels = ALERT_CHANNELS.filter(
    channel => channel !== 'sms' || (isSmsAvailable && verifiedPhone),
  );
  const categories = ALERT_CATEGORIES.filter(
    category => isStaff(member) || !STAFF_ONLY_CATEGORIES.includes(category),
  );

  return {
    phase: preferences.phase === 'missing' ? 'ready' : preferences.phase,
    channels,
    rows: categories.map(category => ({
      category,
      enabledChannels: channels.filter(channel =>
        settings[channel].includes(category),
      ),
    })),
    isSmsAvailable,
    verifiedPhone,
    saveError: write.error,
    setChannels(category, selected) {
      const fields = { ...settings, id };
      for (const channel of channels) {
        fields[channel] = selected.includes(channel)
          ? union(settings[channel], [category])
          : without(settings[channel], category);
      }
      void write.run([{ collection: alertPreferences.name, id, fields }]);
    },
    retry: preferences.retry,
    goBack: useNavigator().goBack,
  };
}
