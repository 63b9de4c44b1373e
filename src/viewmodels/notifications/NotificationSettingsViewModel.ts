import { union, without } from 'es-toolkit';
import { isStaff } from '@models/accounts/Access';
import {
  ALERT_CATEGORIES,
  ALERT_CHANNELS,
  type AlertCategory,
  type AlertChannel,
  alertPreferences,
  DEFAULT_CHANNEL_SETTINGS,
  preferencesOfUser,
  STAFF_ONLY_CATEGORIES,
} from '@models/alerts/AlertPreferences';
import { smsNumberOfUser } from '@models/sms/SmsNumber';
import { getSmsAvailability } from '@models/sms/SmsOperations';
import { useNavigator } from '@navigation/hooks';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import { type LoadPhase, useList } from '@viewmodels/common/LiveViewModel';
import { useOwnWrite } from '@viewmodels/common/OwnWriteViewModel';
import { useRequest } from '@viewmodels/common/RequestViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface NotificationSettings {
  phase: LoadPhase;
  /** The channels on offer. Mail requires an address; SMS a gateway and a verified number. */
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
  const preferences = useList(preferencesOfUser({ userId: id }));
  const [savedSettings] = preferences.items;
  const verifiedPhone =
    useList(smsNumberOfUser({ userId: id })).items[0]?.phone ?? null;
  const availability = useRequest(getSmsAvailability, {});
  const write = useOwnWrite();
  const hasEmail = !!useOwnUser().record?.email;

  const settings = savedSettings ?? DEFAULT_CHANNEL_SETTINGS;
  const isSmsAvailable = availability.result?.available ?? !!verifiedPhone;
  const isOffered: Record<AlertChannel, boolean> = {
    device: true,
    email: hasEmail,
    sms: isSmsAvailable && !!verifiedPhone,
  };
  const channels = ALERT_CHANNELS.filter(channel => isOffered[channel]);
  const categories = ALERT_CATEGORIES.filter(
    category => isStaff(member) || !STAFF_ONLY_CATEGORIES.includes(category),
  );

  return {
    phase: savedSettings ? 'ready' : preferences.phase,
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
      const fields = { ...settings, id, userId: id };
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
