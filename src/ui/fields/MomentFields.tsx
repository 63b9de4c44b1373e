import type { ReactElement } from 'react';
import { Field } from './Field';
import { MomentInput } from './MomentInput';
import type { MomentInputProps } from './MomentInputProps';

/** Its value is YYYY-MM-DD. */
export function DateField(props: Omit<MomentInputProps, 'mode'>): ReactElement {
  return (
    <Field {...props}>
      <MomentInput {...props} mode="date" />
    </Field>
  );
}

/** Its value is HH:mm. */
export function TimeField(
  props: Omit<MomentInputProps, 'mode' | 'min' | 'max'>,
): ReactElement {
  return (
    <Field {...props}>
      <MomentInput {...props} mode="time" />
    </Field>
  );
}
