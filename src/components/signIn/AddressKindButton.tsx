import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { SignIn } from '@viewmodels/signIn/SignInViewModel';
import MethodButton from './MethodButton';

/** Switches between mail and SMS, if the host offers both. */
export default function AddressKindButton({
  signIn: { otherAddressKind, selectAddressKind },
}: {
  signIn: SignIn;
}): ReactElement | null {
  const { t } = useTranslation('signIn');
  return otherAddressKind ? (
    <MethodButton
      kind={otherAddressKind}
      label={t(`use.${otherAddressKind}`)}
      onPress={() => selectAddressKind(otherAddressKind)}
    />
  ) : null;
}
