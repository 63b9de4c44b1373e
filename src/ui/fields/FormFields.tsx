import type { ComponentType, ReactElement } from 'react';
import {
  useController,
  type Control,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { ChipsField, MultiChipsField, type ChipsProps } from './ChipsField';
import { DateField, TimeField } from './MomentFields';
import type { MomentProps } from './MomentInputProps';
import { SelectField, type SelectProps } from './SelectField';
import { TextField, type TextFieldProps } from './TextField';
import { Checkbox, SwitchRow, type ToggleProps } from './Toggles';

interface Binding<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
}

/** Holds the text as typed. A number is parsed by the form's schema, never per keystroke. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> &
  Omit<
    TextFieldProps,
    'value' | 'onChangeText' | 'onBlur' | 'ref'
  >): ReactElement {
  const { field, fieldState } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={field.ref}
      value={String(field.value ?? '')}
      onChangeText={field.onChange}
      onBlur={field.onBlur}
      error={fieldState.error?.message ?? props.error}
    />
  );
}

interface Controlled<Value> {
  value: Value;
  onChange: (value: Value) => void;
  error?: string | null;
}

/** Ties a field to react-hook-form. `blank` stands in while the form has no value. */
export function bound<Props, Value>(
  Input: ComponentType<Props & Controlled<Value>>,
  blank: Value,
) {
  return function BoundField<Values extends FieldValues, Output>(
    props: Props & Binding<Values, Output>,
  ): ReactElement {
    const { control, name } = props;
    const { field, fieldState } = useController({ control, name });
    const change = (value: Value): void => {
      field.onChange(value);
      field.onBlur();
    };
    return (
      <Input
        {...props}
        value={field.value ?? blank}
        onChange={change}
        error={fieldState.error?.message}
      />
    );
  };
}

type Single = string | null;
type Several = readonly string[];

export const FormSelect = bound<SelectProps, Single>(SelectField, null);
export const FormChips = bound<ChipsProps, Single>(ChipsField, null);
export const FormMultiChips = bound<ChipsProps, Several>(MultiChipsField, []);
export const FormDate = bound<MomentProps, Single>(DateField, null);
export const FormTime = bound<Omit<MomentProps, 'min' | 'max'>, Single>(
  TimeField,
  null,
);
export const FormSwitch = bound<ToggleProps, boolean>(SwitchRow, false);
export const FormCheckbox = bound<ToggleProps, boolean>(Checkbox, false);
