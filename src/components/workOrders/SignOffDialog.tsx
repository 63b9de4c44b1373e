import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import HoursField from '@components/maintenance/HoursField';
import type { Machine } from '@models/machines/Machine';
import type { WorkOrder } from '@models/workOrders/WorkOrder';
import { Dialog, FormDate, FormText } from '@ui';
import { useSignOffForm } from '@viewmodels/workOrders/SignOffViewModel';

interface Props {
  workOrder: WorkOrder;
  machine: Machine | null;
  onClose(): void;
}

export default function SignOffDialog({
  workOrder,
  machine,
  onClose,
}: Props): ReactElement {
  const { t } = useTranslation('workOrders');
  const { form, hoursContext, uncheckedCount, submit, busy, error } =
    useSignOffForm(workOrder, machine, onClose);
  const { control } = form;
  return (
    <Dialog
      visible
      title={t('signOff.title')}
      message={t('signOff.message')}
      action={{ label: t('transition.signOff'), onPress: submit, busy }}
      error={error}
      onClose={onClose}
    >
      {uncheckedCount > 0 && (
        <FormText
          required
          multiline
          minLines={2}
          control={control}
          name="uncheckedReason"
          label={t('signOff.uncheckedReason')}
          hint={t('signOff.uncheckedCount', { count: uncheckedCount })}
        />
      )}
      <FormDate
        required
        control={control}
        name="date"
        label={t('doneDate')}
        max={hoursContext.today}
      />
      <FormProvider {...form}>
        <HoursField {...hoursContext} />
      </FormProvider>
      <FormText
        multiline
        minLines={2}
        control={control}
        name="notes"
        label={t('signOff.notes')}
        hint={t('visibleToCustomer')}
      />
    </Dialog>
  );
}
