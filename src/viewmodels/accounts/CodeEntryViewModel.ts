import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import {
  redeemSignInCode,
  SIGN_IN_CODE,
} from '@models/accounts/AccountOperations';
import { useTask } from '@viewmodels/common/OperationViewModel';

interface CodeEntry {
  code: string;
  busy: boolean;
  error: string | undefined;
  /** Signs in as soon as the last digit is there. */
  type(text: string): void;
  submit(): void;
}

/** Digits typed or pasted behind a complete code replace it. */
function digitsAfterTyping(before: string, text: string): string {
  const digits = text.replace(/\D/g, '');
  const added =
    before.length === SIGN_IN_CODE.digits && digits.startsWith(before)
      ? digits.slice(before.length)
      : '';
  return (added || digits).slice(0, SIGN_IN_CODE.digits);
}

export function useCodeEntry(challengeId: string): CodeEntry {
  const { t } = useTranslation('accounts');
  const { api, identity } = useServices();
  const [code, setCode] = useState('');
  const [isTooShort, setIsTooShort] = useState(false);
  const [isAccepted, setIsAccepted] = useState(false);
  // A code works once, so its token is kept in case the step after it has to be repeated.
  const redeemed = useRef<{ token: string } | null>(null);

  const signIn = useTask(async (digits: string) => {
    redeemed.current ??= await api.call(redeemSignInCode, {
      challengeId,
      code: digits,
    });
    await identity.signIn(redeemed.current.token);
    setIsAccepted(true);
  });
  const busy = signIn.busy || isAccepted;

  function submit(digits: string): void {
    if (digits.length < SIGN_IN_CODE.digits) {
      setIsTooShort(true);
    } else if (!busy) {
      void signIn.run(digits);
    }
  }

  return {
    code,
    busy,
    error: isTooShort ? t('validation.signInCode') : signIn.error,
    type(text) {
      const digits = digitsAfterTyping(code, text);
      if (busy || digits === code) {
        return;
      }
      setCode(digits);
      setIsTooShort(false);
      signIn.clearError();
      if (digits.length === SIGN_IN_CODE.digits) {
        submit(digits);
      }
    },
    submit: () => submit(code),
  };
}
