import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { Machine } from '@models/machines/Machine';
import { Dialog, FormDate } from '@ui';
import { useHoursForm } from '@viewmodels/maintenance/HoursViewModel';
import HoursField from './HoursField';

export default function HoursDialog({
  machine,
  onClose,
}: {
  machine: Machine;
  onClose(): void;
}): ReactElement {
  const { t } = useTranslation(['maintenance', 'common']);
  const { form, hoursContext, submit, busy, error } = useHoursForm(
    machine,
    onClose,
  );
  return (
    <Dialog
      visible
      title={t('hours.enter')}
      action={{ label: t('common:save'), onPress: submit, busy }}
      error={error}
      onClose={onClose}
    >
      <FormDate
        required
        control={form.control}
        name="date"
        label={t('hours.date')}
        max={hoursContext.today}
      />
      <FormProvider {...form}>
        <HoursField {...hoursContext} required />
      </FormProvider>
    </Dialog>
  );
}
