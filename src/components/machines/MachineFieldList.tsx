import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDate, FormText, glyphs } from '@ui';
import type { MachineForm } from '@viewmodels/machines/MachineFormViewModel';
import CustomerSelect from './CustomerSelect';
import ModelSelect from './ModelSelect';
import PositionField from './PositionField';

export default function MachineFieldList({
  form: { control, mode, edited },
}: {
  form: MachineForm;
}): ReactElement {
  const { t } = useTranslation('machines');
  const model = useController({ control, name: 'modelId' });
  const customer = useController({ control, name: 'customerId' });
  const position = useController({ control, name: 'position' }).field;
  const isOwned = !!edited.record?.customerId;
  return (
    <>
      <FormText
        required
        control={control}
        name="serial"
        label={t('field.serial')}
        placeholder={t('form.serialPlaceholder')}
        icon={glyphs.serial}
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
      />
      <ModelSelect
        required
        value={model.field.value}
        onChange={model.field.onChange}
        error={model.fieldState.error?.message}
      />
      {mode !== 'register' && (
        <CustomerSelect
          placeholder={t('noCustomer')}
          hint={t(isOwned ? 'refusals.ownerIsFixed' : 'form.customerHint')}
          disabled={isOwned}
          value={customer.field.value}
          onChange={customer.field.onChange}
          onClear={() => customer.field.onChange(null)}
        />
      )}
      <FormText
        control={control}
        name="site"
        label={t('field.site')}
        placeholder={t('form.sitePlaceholder')}
        icon={glyphs.place}
      />
      <PositionField
        value={position.value ?? null}
        onChange={position.onChange}
      />
      <FormDate
        control={control}
        name="installDate"
        label={t('field.installDate')}
      />
    </>
  );
}
