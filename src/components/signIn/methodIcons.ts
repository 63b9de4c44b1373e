import type { MethodKind } from '@models/signIn/SignInMethod';
import { glyphs, type IconName } from '@ui';

export const METHOD_ICONS: Record<MethodKind, IconName> = {
  email: glyphs.mail,
  phone: 'cellphone-message',
  provider: glyphs.company,
  passkey: 'account-key-outline',
};
