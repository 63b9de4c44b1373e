import type { IconName } from '@ui';

export const REVIEW_ICON: IconName = 'message-alert-outline';
export const PIN_ICON: IconName = 'pin-outline';
export const GLOSSARY_ICON: IconName = 'book-alphabet';
