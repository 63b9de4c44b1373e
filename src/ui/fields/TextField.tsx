import type { ReactElement } from 'react';
import { Field, type FieldProps } from './Field';
import { TextBox, type TextBoxProps } from './TextBox';

export type TextFieldProps = FieldProps & Omit<TextBoxProps, 'invalid'>;

export function TextField({
  label,
  required,
  hint,
  error,
  ...input
}: TextFieldProps): ReactElement {
  return (
    <Field label={label} required={required} hint={hint} error={error}>
      <TextBox
        aria-label={label}
        aria-required={required}
        accessibilityHint={error ?? hint}
        invalid={!!error}
        {...input}
      />
    </Field>
  );
}
