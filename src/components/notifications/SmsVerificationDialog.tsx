import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import FormPhone from '@components/calls/FormPhone';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import { Button, Dialog, FormText } from '@ui';
import { useSmsVerification } from '@viewmodels/notifications/SmsVerificationViewModel';

export default function SmsVerificationDialog({
  onClose,
}: {
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const verification = useSmsVerification(onClose);
  const { pendingPhone, submitStep } = verification;
  return (
    <Dialog
      visible
      title={t('sms.title')}
      message={
        pendingPhone &&
        t('sms.codeSent', { phone: formatPhoneNumber(pendingPhone) })
      }
      error={verification.error}
      action={{
        label: t(pendingPhone ? 'sms.verify' : 'sms.sendCode'),
        busy: verification.busy,
        onPress: submitStep,
      }}
      onClose={onClose}
    >
      {pendingPhone ? (
        <>
          <FormText
            autoFocus
            control={verification.codeControl}
            name="code"
            label={t('sms.code')}
            inputMode="numeric"
            autoComplete="one-time-code"
            onSubmitEditing={submitStep}
          />
          <Button
            variant="link"
            label={t('sms.restart')}
            onPress={verification.restart}
          />
        </>
      ) : (
        <FormPhone
          autoFocus
          control={verification.phoneControl}
          name="phone"
          label={t('sms.phone')}
          onSubmitEditing={submitStep}
        />
      )}
    </Dialog>
  );
}
