import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import ModelSelect from '@components/machines/ModelSelect';

interface Props {
  value: string | undefined;
  onChange(modelId?: string): void;
}

export default function ModelFilter({ value, onChange }: Props): ReactElement {
  const { t } = useTranslation('knowledge');
  return (
    <ModelSelect
      existingOnly
      placeholder={t('allModels')}
      value={value}
      onChange={onChange}
      onClear={() => onChange(undefined)}
    />
  );
}
