export const PRIVACY_ICON = 'shield-account-outline';
export const ERASURE_ICON = 'account-remove-outline';
