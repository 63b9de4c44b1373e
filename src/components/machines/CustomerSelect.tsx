import type { ReactElement } from 'react';
import {
  customerDirectory,
  useNameAdder,
} from '@viewmodels/machines/PickerViewModel';
import DirectorySelect, { type SelectOneProps } from './DirectorySelect';

/** Staff can also add a customer here, unless `existingOnly` is set. */
export default function CustomerSelect({
  value,
  onChange,
  existingOnly,
  ...field
}: SelectOneProps & { existingOnly?: boolean }): ReactElement {
  const adder = useNameAdder('customer');
  return (
    <DirectorySelect
      {...field}
      kind="customer"
      directory={customerDirectory}
      adder={existingOnly ? null : adder}
      chosen={value ? [value] : []}
      onPick={onChange}
    />
  );
}
