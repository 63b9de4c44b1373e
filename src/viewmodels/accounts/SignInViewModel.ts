import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { requestSignInCode } from '@models/accounts/AccountOperations';
import { supportedLanguage } from '@models/common/Language';
import { useStoreSelector } from '@store/hooks';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export interface SentCode {
  email: string;
  challengeId: string;
  isRepeat: boolean;
}

export interface SignIn {
  hasExpired: boolean;
  control: Control<{ email: string }>;
  sent: SentCode | null;
  sending: boolean;
  error: string | undefined;
  sendCode(): void;
  changeAddress(): void;
}

const addressSchema = requestSignInCode.payload.pick({ email: true });

export function useSignIn(): SignIn {
  const { i18n } = useTranslation();
  const form = useSchemaForm(addressSchema, { email: '' });
  const request = useOperation(requestSignInCode);
  const [sent, setSent] = useState<SentCode | null>(null);

  const sendCode = form.handleSubmit(async ({ email }) => {
    const language = supportedLanguage(i18n.language);
    const outcome = await request.run({ email, language });
    if (outcome.ok) {
      setSent({ ...outcome.result, email, isRepeat: sent !== null });
    }
  });

  return {
    hasExpired: useStoreSelector(state => state.session.phase === 'expired'),
    control: form.control,
    sent,
    sending: request.busy,
    error: request.error,
    sendCode: () => request.busy || sendCode(),
    changeAddress() {
      request.clearError();
      setSent(null);
    },
  };
}
