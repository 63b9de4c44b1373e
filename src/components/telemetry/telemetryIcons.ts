import type { AlarmStatus } from '@models/telemetry/Alarm';
import { glyphs, type IconName, type Tone } from '@ui';

export const SENSOR_ICON: IconName = 'chart-line';
export const ALARM_ICON: IconName = 'alarm-light-outline';
export const LIMIT_ICON: IconName = 'tune-vertical-variant';
export const STALE_ICON: IconName = 'access-point-off';

export const ALARM_STYLES: Record<AlarmStatus, { icon: IconName; tone: Tone }> =
  {
    active: { icon: ALARM_ICON, tone: 'danger' },
    recovered: { icon: glyphs.success, tone: 'success' },
    merged: { icon: 'call-merge', tone: 'neutral' },
    dismissed: { icon: 'cancel', tone: 'neutral' },
  };
