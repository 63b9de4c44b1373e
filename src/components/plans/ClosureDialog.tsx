import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Holiday } from '@models/sla/BusinessCalendar';
import { Dialog, FormDate, FormText } from '@ui';
import { useClosureForm } from '@viewmodels/plans/PolicyPartsViewModel';

interface Props {
  onAdd(days: Holiday[]): void;
  onClose(): void;
}

export default function ClosureDialog({ onAdd, onClose }: Props): ReactElement {
  const { t } = useTranslation('sla');
  const { control, submit } = useClosureForm(onAdd);
  return (
    <Dialog
      visible
      title={t('holiday.add')}
      action={{ label: t('holiday.confirmAdd'), onPress: submit }}
      onClose={onClose}
    >
      <FormText
        control={control}
        name="name"
        label={t('holiday.name')}
        hint={t('holiday.nameHint')}
      />
      <FormDate
        required
        control={control}
        name="first"
        label={t('holiday.first')}
      />
      <FormDate
        control={control}
        name="last"
        label={t('holiday.last')}
        hint={t('holiday.lastHint')}
      />
    </Dialog>
  );
}
