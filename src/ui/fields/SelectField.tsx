import { useState, type ReactElement } from 'react';
import {
  ChoiceDialog,
  MultiChoiceDialog,
  type ChoiceListProps,
} from '../dialogs/ChoiceDialog';
import type { DialogProps } from '../dialogs/Dialog';
import { Field } from './Field';
import { PickerButton, type PickerProps } from './PickerButton';
import type { ManyValues, OneValue } from './ValueProps';

export type SelectProps<Value extends string = string> = PickerProps &
  ChoiceListProps<Value>;

export function SelectField<Value extends string>({
  value,
  onChange,
  ...select
}: SelectProps<Value> & OneValue<Value>): ReactElement {
  return (
    <Select {...select} chosen={[value]}>
      {dialog => <ChoiceDialog {...dialog} value={value} onChange={onChange} />}
    </Select>
  );
}

export function MultiSelectField<Value extends string>({
  value,
  onChange,
  ...select
}: SelectProps<Value> & ManyValues<Value>): ReactElement {
  return (
    <Select {...select} chosen={value}>
      {dialog => (
        <MultiChoiceDialog {...dialog} value={value} onChange={onChange} />
      )}
    </Select>
  );
}

interface Props<Value extends string> extends SelectProps<Value> {
  chosen: readonly (Value | null)[];
  children: (dialog: DialogProps & ChoiceListProps<Value>) => ReactElement;
}

function Select<Value extends string>({
  chosen,
  children,
  options,
  searchable,
  add,
  emptyMessage,
  ...field
}: Props<Value>): ReactElement {
  const [visible, setVisible] = useState(false);
  const text = options
    .filter(option => chosen.includes(option.value))
    .map(option => option.label)
    .join(', ');
  const list = { options, searchable, add, emptyMessage };
  const onClose = (): void => setVisible(false);
  return (
    <Field {...field}>
      <PickerButton {...field} text={text} onPress={() => setVisible(true)} />
      {children({ ...list, visible, title: field.label, onClose })}
    </Field>
  );
}
