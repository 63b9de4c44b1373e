import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import type { CodeAnswer } from '@models/signIn/SignInOperations';
import { useTask } from '@viewmodels/common/OperationViewModel';
import type { SentCode } from './CodeRequestViewModel';

export interface CodeHandler {
  /** If it returns a token, the app signs in with it. */
  redeemCode(answer: CodeAnswer): Promise<{ token: string } | null>;
  onAccepted?(): void;
}

interface CodeEntry {
  code: string;
  busy: boolean;
  error: string | undefined;
  /** Submits as soon as the last digit is there. */
  type(text: string): void;
  submit(): void;
}

/** Digits typed or pasted behind a complete code replace it. */
function extractDigits(
  previousCode: string,
  text: string,
  digitCount: number,
): string {
  const digits = text.replace(/\D/g, '');
  const added =
    previousCode.length === digitCount && digits.startsWith(previousCode)
      ? digits.slice(digitCount)
      : '';
  return (added || digits).slice(0, digitCount);
}

export function useCodeEntry(
  { challengeId, format }: SentCode,
  { redeemCode, onAccepted }: CodeHandler,
): CodeEntry {
  const { t } = useTranslation('signIn');
  const { identity } = useServices();
  const [code, setCode] = useState('');
  const [isTooShort, setIsTooShort] = useState(false);
  const [isAccepted, setIsAccepted] = useState(false);
  // A code works once, so its token is kept in case the step after it has to be repeated.
  const redeemed = useRef<{ token: string } | null>(null);

  const redemption = useTask(async (digits: string) => {
    redeemed.current ??= await redeemCode({ challengeId, code: digits });
    if (redeemed.current) {
      await identity.signIn(redeemed.current.token);
    }
    setIsAccepted(true);
    onAccepted?.();
  });
  const busy = redemption.busy || isAccepted;

  function submitCode(digits: string): void {
    if (digits.length < format.digits) {
      setIsTooShort(true);
    } else if (!busy) {
      void redemption.run(digits);
    }
  }

  return {
    code,
    busy,
    error: isTooShort
      ? t('code.tooShort', { digits: format.digits })
      : redemption.error,
    type(text) {
      const digits = extractDigits(code, text, format.digits);
      if (busy || digits === code) {
        return;
      }
      setCode(digits);
      setIsTooShort(false);
      redemption.clearError();
      if (digits.length === format.digits) {
        submitCode(digits);
      }
    },
    submit: () => submitCode(code),
  };
}
