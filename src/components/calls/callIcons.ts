import type { IconName } from '@ui';

export const CALL_ICONS = {
  dial: 'phone-outline',
  log: 'phone-log-outline',
  onCall: 'phone-clock',
  nobody: 'phone-off-outline',
} satisfies Record<string, IconName>;
