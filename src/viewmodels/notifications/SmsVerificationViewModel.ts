import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import {
  type PhoneFields,
  phoneFieldsSchema,
} from '@models/common/PhoneNumber';
import { sendSmsCode, verifySmsCode } from '@models/sms/SmsOperations';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';

interface SmsVerification {
  /** The number that the code was sent to. Null during the first step. */
  pendingPhone: string | null;
  phoneControl: Control<PhoneFields>;
  codeControl: Control<{ code: string }>;
  busy: boolean;
  error: string | undefined;
  submitStep(): void;
  restart(): void;
}

export function useSmsVerification(onVerified: () => void): SmsVerification {
  const { t } = useTranslation('notifications');
  const [pendingPhone, setPendingPhone] = useState<string | null>(null);
  const phoneForm = useSchemaForm(phoneFieldsSchema, { phone: '' });
  const codeForm = useSchemaForm(verifySmsCode.payload, { code: '' });
  const sendTask = useOperation(sendSmsCode);
  const verifyTask = useOperation(verifySmsCode);

  const submitPhone = phoneForm.handleSubmit(async ({ phone }) => {
    if ((await sendTask.run({ phone })).ok) {
      setPendingPhone(phone);
    }
  });

  const submitCode = codeForm.handleSubmit(async ({ code }) => {
    const outcome = await verifyTask.run({ code });
    if (outcome.ok && outcome.result.verified) {
      onVerified();
    } else if (outcome.ok) {
      codeForm.setError('code', { message: t('sms.wrongCode') });
    }
  });

  const { busy, error } = pendingPhone ? verifyTask : sendTask;
  return {
    pendingPhone,
    phoneControl: phoneForm.control,
    codeControl: codeForm.control,
    busy,
    error,
    submitStep() {
      if (!busy) {
        void (pendingPhone ? submitCode() : submitPhone());
      }
    },
    restart() {
      codeForm.reset();
      verifyTask.clearError();
      setPendingPhone(null);
    },
  };
}
