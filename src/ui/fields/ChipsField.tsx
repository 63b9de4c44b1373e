import type { ReactElement } from 'react';
import { View } from 'react-native';
import { layout } from '../layout';
import { Chip } from '../primitives/Chip';
import { toggled, type Choice } from '../primitives/Choice';
import { Field, type FieldProps } from './Field';
import type { ManyValues, OneValue } from './ValueProps';

export interface ChipsProps<Value extends string = string> extends FieldProps {
  options: readonly Choice<Value>[];
  disabled?: boolean;
}

/** One of a few options, all in view. */
export function ChipsField<Value extends string>(
  props: ChipsProps<Value> & OneValue<Value>,
): ReactElement {
  const { value, onChange } = props;
  return <Chips {...props} role="radio" chosen={[value]} onPick={onChange} />;
}

export function MultiChipsField<Value extends string>(
  props: ChipsProps<Value> & ManyValues<Value>,
): ReactElement {
  const { value, onChange } = props;
  const toggle = (picked: Value): void => onChange(toggled(value, picked));
  // The boxes show that several can be chosen.
  const options = props.options.map(
    (option): Choice<Value> => ({
      ...option,
      icon: value.includes(option.value)
        ? 'checkbox-marked'
        : 'checkbox-blank-outline',
    }),
  );
  return (
    <Chips
      {...props}
      options={options}
      role="checkbox"
      chosen={value}
      onPick={toggle}
    />
  );
}

interface Props<Value extends string> extends ChipsProps<Value> {
  role: 'radio' | 'checkbox';
  chosen: readonly (Value | null)[];
  onPick: (value: Value) => void;
}

function Chips<Value extends string>({
  options,
  disabled,
  role,
  chosen,
  onPick,
  ...field
}: Props<Value>): ReactElement {
  return (
    <Field {...field}>
      <View
        role={role === 'radio' ? 'radiogroup' : 'group'}
        aria-label={field.label}
        style={layout.wrap}
      >
        {options.map(({ value, label, icon, disabled: barred }) => (
          <Chip
            key={value}
            role={role}
            label={label}
            icon={icon}
            disabled={disabled || barred}
            selected={chosen.includes(value)}
            onPress={() => onPick(value)}
          />
        ))}
      </View>
    </Field>
  );
}
