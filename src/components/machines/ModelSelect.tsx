import type { ReactElement } from 'react';
import {
  modelDirectory,
  useNameAdder,
} from '@viewmodels/machines/PickerViewModel';
import DirectorySelect, { type SelectOneProps } from './DirectorySelect';

/** Staff can also add a model here, unless `existingOnly` is set. */
export default function ModelSelect({
  value,
  onChange,
  existingOnly,
  ...field
}: SelectOneProps & { existingOnly?: boolean }): ReactElement {
  const adder = useNameAdder('model');
  return (
    <DirectorySelect
      {...field}
      kind="model"
      directory={modelDirectory}
      adder={existingOnly ? null : adder}
      chosen={value ? [value] : []}
      onPick={onChange}
    />
  );
}
