import { useState, type ReactElement } from 'react';
import { ChoiceDialog, type ChoiceListProps } from '../dialogs/ChoiceDialog';
import { Field } from './Field';
import { PickerButton, type PickerProps } from './PickerButton';
import type { OneValue } from './ValueProps';

export type SelectProps<Value extends string = string> = PickerProps &
  ChoiceListProps<Value>;

export function SelectField<Value extends string>({
  value,
  onChange,
  options,
  searchable,
  add,
  emptyMessage,
  ...field
}: SelectProps<Value> & OneValue<Value>): ReactElement {
  const [visible, setVisible] = useState(false);
  const text = options.find(option => option.value === value)?.label ?? '';
  return (
    <Field {...field}>
      <PickerButton {...field} text={text} onPress={() => setVisible(true)} />
      <ChoiceDialog
        visible={visible}
        title={field.label}
        options={options}
        searchable={searchable}
        add={add}
        emptyMessage={emptyMessage}
        value={value}
        onChange={onChange}
        onClose={() => setVisible(false)}
      />
    </Field>
  );
}
