import type { ReactElement } from 'react';
import { Controller } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import CustomerSelect from '@components/machines/CustomerSelect';
import DirectorySelect from '@components/machines/DirectorySelect';
import { IN_SERVICE } from '@models/machines/Machine';
import { DOCUMENT_AUDIENCES } from '@models/manuals/Document';
import { FormChips } from '@ui';
import type { DocumentForm } from '@viewmodels/documents/DocumentFormViewModel';
import { machineDirectory } from '@viewmodels/machines/PickerViewModel';

export default function AudienceFields({
  control,
  audience,
  modelIds,
  busy,
}: DocumentForm): ReactElement {
  const { t } = useTranslation('documents');
  const modelId = modelIds.length === 1 ? modelIds[0] : undefined;
  return (
    <>
      <FormChips
        control={control}
        name="audience"
        label={t('audience.label')}
        hint={t(`audienceHint.${audience}`)}
        disabled={busy}
        options={DOCUMENT_AUDIENCES.map(value => ({
          value,
          label: t(`audience.${value}`),
        }))}
      />
      {audience === 'customer' && (
        <Controller
          control={control}
          name="customerId"
          render={({ field: { value, onChange }, fieldState: { error } }) => (
            <CustomerSelect
              required
              existingOnly
              disabled={busy}
              value={value}
              onChange={onChange}
              error={error?.message}
            />
          )}
        />
      )}
      {audience === 'machines' && (
        <Controller
          control={control}
          name="machineIds"
          render={({
            field: { value = [], onChange },
            fieldState: { error },
          }) => (
            <DirectorySelect
              required
              multiple
              kind="machine"
              label={t('form.machines')}
              directory={machineDirectory(IN_SERVICE, { modelId })}
              disabled={busy}
              chosen={value}
              onPick={id =>
                onChange(
                  value.includes(id)
                    ? value.filter(other => other !== id)
                    : [...value, id],
                )
              }
              error={error?.message}
            />
          )}
        />
      )}
    </>
  );
}
