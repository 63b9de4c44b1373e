import type { IconName } from '@ui';

export const PLAN_ICON: IconName = 'shield-star-outline';
export const TERMS_ICON: IconName = 'timer-outline';
