import type { TFunction } from 'i18next';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import type { SignInMethod } from '@models/signIn/SignInMethod';

export const getMethodTitle = (
  t: TFunction<'signIn'>,
  { kind, isUsable }: SignInMethod,
  providerName: string | null,
): string =>
  kind === 'provider' && isUsable && providerName
    ? providerName
    : t(`kind.${kind}`);

export const getMethodAddress = ({ kind, label }: SignInMethod): string =>
  kind === 'phone' && label ? formatPhoneNumber(label) : label ?? '';
