import type { IconName } from '@ui';

export const TRIAGE_ICON: IconName = 'inbox-arrow-down-outline';
