import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import { topicOf } from '@models/history/HistoryEvent';
import type { Alert } from './Alert';

/** firestore.rules repeats both lists. */
export const ALERT_CHANNELS = ['device', 'email', 'sms'] as const;
export type AlertChannel = (typeof ALERT_CHANNELS)[number];

export const ALERT_CATEGORIES = [
  'urgent',
  'messages',
  'tickets',
  'deadlines',
  'machines',
] as const;
export type AlertCategory = (typeof ALERT_CATEGORIES)[number];

export const STAFF_ONLY_CATEGORIES: readonly AlertCategory[] = [
  'urgent',
  'deadlines',
];

/** The categories enabled on each channel. The in-app inbox always receives every alert. */
export type ChannelSettings = Record<AlertChannel, readonly AlertCategory[]>;

/** Owned and written by the user whose id it has. */
export interface AlertPreferences extends ChannelSettings {
  id: string;
  userId: string;
}

export const alertPreferences =
  defineCollection<AlertPreferences>('alertPreferences');

/** A query, because the rules deny a listener on a missing document. */
export const preferencesOfUser = defineQuery(alertPreferences, {
  where: ['userId'],
  pageSize: 1,
});

/** Applies until the user saves preferences. SMS also requires a verified number. */
export const DEFAULT_CHANNEL_SETTINGS: ChannelSettings = {
  device: ALERT_CATEGORIES,
  email: ALERT_CATEGORIES,
  sms: ['urgent'],
};

const CATEGORY_BY_TOPIC: Record<string, AlertCategory> = {
  message: 'messages',
  ticket: 'tickets',
  triage: 'tickets',
  sla: 'deadlines',
};

/** An urgent alert also belongs to the category of its event, and either one enables it. */
export function isChannelEnabled(
  settings: ChannelSettings | null,
  channel: AlertChannel,
  { kind, urgent }: Pick<Alert, 'kind' | 'urgent'>,
): boolean {
  const enabled = (settings ?? DEFAULT_CHANNEL_SETTINGS)[channel];
  const category = CATEGORY_BY_TOPIC[topicOf(kind)] ?? 'machines';
  return enabled.includes(category) || (urgent && enabled.includes('urgent'));
}
