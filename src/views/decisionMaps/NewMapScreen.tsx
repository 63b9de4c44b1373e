import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import ConnectionBanner from '@components/common/ConnectionBanner';
import LeaveDialog from '@components/common/LeaveDialog';
import ModelSelect from '@components/machines/ModelSelect';
import { FormCard, FormFrame, FormText } from '@ui';
import { useNewMapForm } from '@viewmodels/decisionMaps/MapDraftsViewModel';

export default function NewMapScreen(): ReactElement {
  const { t } = useTranslation('decisionMaps');
  const { control, submitForm, busy, error, guard, goBack } = useNewMapForm();
  return (
    <FormFrame
      title={t('drafts.add')}
      onBack={goBack}
      banner={<ConnectionBanner />}
      error={error}
      submit={{ label: t('form.create'), busy, onPress: submitForm }}
    >
      <FormCard>
        <FormText
          control={control}
          name="title"
          required
          label={t('form.title')}
          hint={t('form.titleHint')}
        />
        <Controller
          control={control}
          name="modelId"
          render={({ field, fieldState }) => (
            <ModelSelect
              required
              value={field.value}
              error={fieldState.error?.message}
              onChange={field.onChange}
            />
          )}
        />
      </FormCard>
      <LeaveDialog guard={guard} />
    </FormFrame>
  );
}
