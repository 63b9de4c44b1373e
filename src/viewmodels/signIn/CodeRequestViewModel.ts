import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { getUserAddress } from '@models/accounts/User';
import { supportedLanguage } from '@models/common/Language';
import {
  type PhoneFields,
  phoneFieldsSchema,
} from '@models/common/PhoneNumber';
import {
  type AddressKind,
  type CodeFormat,
  describeRecipient,
  emailFieldsSchema,
  LONG_SIGN_IN_CODE,
  type Recipient,
  SIGN_IN_CODE,
} from '@models/signIn/SignInMethod';
import { requestSignInCode } from '@models/signIn/SignInOperations';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

export interface SentCode {
  challengeId: string;
  kind: AddressKind;
  displayAddress: string;
  format: CodeFormat;
  isRepeat: boolean;
}

export interface CodeRequest {
  emailControl: Control<{ email: string }>;
  phoneControl: Control<PhoneFields>;
  sent: SentCode | null;
  busy: boolean;
  error: string | undefined;
  setAddress(kind: AddressKind, address: string): void;
  /** Sends a code to the address in the field of `kind`. */
  sendCode(kind: AddressKind): void;
  /** Returns to the address field, which keeps its text. */
  reset(): void;
}

export function useCodeRequest(): CodeRequest {
  const { i18n } = useTranslation();
  const emailForm = useSchemaForm(emailFieldsSchema, { email: '' });
  const phoneForm = useSchemaForm(phoneFieldsSchema, { phone: '' });
  const request = useOperation(requestSignInCode);
  const [sent, setSent] = useState<SentCode | null>(null);

  async function sendTo(recipient: Recipient): Promise<void> {
    const language = supportedLanguage(i18n.language);
    const outcome = await request.run({ ...recipient, language });
    if (outcome.ok) {
      setSent({
        challengeId: outcome.result.challengeId,
        kind: describeRecipient(recipient).kind,
        displayAddress: getUserAddress(recipient),
        format: outcome.result.isLong ? LONG_SIGN_IN_CODE : SIGN_IN_CODE,
        isRepeat: sent !== null,
      });
    }
  }

  return {
    emailControl: emailForm.control,
    phoneControl: phoneForm.control,
    sent,
    busy: request.busy,
    error: request.error,
    setAddress: (kind, address) =>
      kind === 'email'
        ? emailForm.setValue('email', address)
        : phoneForm.setValue('phone', address),
    sendCode(kind) {
      if (!request.busy) {
        void (kind === 'email' ? emailForm : phoneForm).handleSubmit(sendTo)();
      }
    },
    reset() {
      request.clearError();
      setSent(null);
    },
  };
}
