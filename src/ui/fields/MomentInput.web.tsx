import { useState, type CSSProperties, type ReactElement } from 'react';
import { View } from 'react-native';
import { useFontScale } from '../fontScale';
import { MAX_FONT_SCALE } from '../FontScaling';
import { inputType, sizes } from '../tokens';
import { inputBox } from './inputBox';
import type { MomentInputProps } from './MomentInputProps';

const bare: CSSProperties = {
  ...inputType,
  flex: 1,
  minWidth: 0,
  minHeight: sizes.target,
  padding: 0,
  border: 0,
  background: 'none',
};

// Without a latest date, browsers accept six-digit years.
const LAST_DATE = '9999-12-31';

export function MomentInput({
  mode,
  value,
  onChange,
  min,
  max = LAST_DATE,
  label,
  required,
  error,
  disabled,
}: MomentInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const fontSize =
    inputType.fontSize * Math.min(useFontScale(), MAX_FONT_SCALE);
  return (
    <View style={inputBox({ focused, invalid: !!error, disabled })}>
      <input
        type={mode}
        aria-label={label}
        aria-required={required}
        aria-invalid={!!error}
        disabled={disabled}
        {...(mode === 'date' && { min, max })}
        value={value ?? ''}
        onChange={event => onChange(event.target.value || null)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={{ ...bare, fontSize }}
      />
    </View>
  );
}
