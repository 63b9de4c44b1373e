import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  modelDirectory,
  useNameAdder,
} from '@viewmodels/machines/PickerViewModel';
import DirectorySelect, { type SelectFieldProps } from './DirectorySelect';

interface Props extends Omit<SelectFieldProps, 'onClear'> {
  value: readonly string[];
  onChange(ids: string[]): void;
}

export default function ModelMultiSelect({
  value,
  onChange,
  ...field
}: Props): ReactElement {
  const { t } = useTranslation('machines');
  const toggle = (id: string): void =>
    onChange(
      value.includes(id) ? value.filter(other => other !== id) : [...value, id],
    );
  return (
    <DirectorySelect
      label={t('picker.models')}
      {...field}
      multiple
      kind="model"
      directory={modelDirectory}
      adder={useNameAdder('model')}
      chosen={value}
      onPick={toggle}
    />
  );
}
