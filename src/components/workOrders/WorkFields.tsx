import type { ReactElement } from 'react';
import type { Control, FieldPath } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { WORK_ORDER_TYPES } from '@models/workOrders/WorkOrder';
import { FormCard, FormChips, FormText } from '@ui';
import { MAINTENANCE_ICONS } from './workOrderStyles';

type WorkValues = Record<'title' | 'type' | 'checklist', string>;

/** The fields that a plan and a work order share. */
export default function WorkFields<Values extends WorkValues, Output>({
  control,
  hint,
}: {
  control: Control<Values, unknown, Output>;
  hint?: string;
}): ReactElement {
  const { t } = useTranslation('workOrders');
  const bindField = (name: keyof WorkValues) => ({
    control,
    name: name as FieldPath<Values>,
  });
  return (
    <FormCard
      icon={MAINTENANCE_ICONS.workOrder}
      title={t('form.work')}
      hint={hint}
    >
      <FormText {...bindField('title')} required label={t('form.title')} />
      <FormChips
        {...bindField('type')}
        label={t('kind')}
        options={WORK_ORDER_TYPES.map(value => ({
          value,
          label: t(`type.${value}`),
        }))}
      />
      <FormText
        {...bindField('checklist')}
        multiline
        label={t('checklist')}
        hint={t('form.checklistHint')}
      />
    </FormCard>
  );
}
