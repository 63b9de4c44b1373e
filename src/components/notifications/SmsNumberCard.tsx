import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { formatPhoneNumber } from '@models/common/PhoneNumber';
import { removeSmsNumber } from '@models/sms/SmsOperations';
import { Button, glyphs, layout, Notice, Pill, RowCard } from '@ui';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import SmsVerificationDialog from './SmsVerificationDialog';

export default function SmsNumberCard({
  phone,
}: {
  phone: string | null;
}): ReactElement {
  const { t } = useTranslation('notifications');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const removeTask = useOperation(removeSmsNumber);
  return (
    <RowCard
      icon="cellphone-message"
      title={t('sms.title')}
      body={phone ? formatPhoneNumber(phone) : t('sms.none')}
      badges={
        !!phone && (
          <Pill tone="success" icon={glyphs.check} label={t('sms.verified')} />
        )
      }
    >
      <View style={layout.wrap}>
        <Button
          compact
          variant="outline"
          label={t(phone ? 'sms.change' : 'sms.add')}
          onPress={() => setIsDialogOpen(true)}
        />
        {!!phone && (
          <Button
            compact
            variant="quiet"
            label={t('sms.remove')}
            busy={removeTask.busy}
            onPress={() => removeTask.run({})}
          />
        )}
      </View>
      {!!removeTask.error && (
        <Notice tone="danger" message={removeTask.error} />
      )}
      {isDialogOpen && (
        <SmsVerificationDialog onClose={() => setIsDialogOpen(false)} />
      )}
    </RowCard>
  );
}
