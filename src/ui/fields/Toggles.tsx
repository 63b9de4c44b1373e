import type { ReactElement } from 'react';
import { Platform, Pressable, StyleSheet, Switch, View } from 'react-native';
import { layout } from '../layout';
import { Text } from '../primitives/Text';
import { TickBox } from '../primitives/TickBox';
import { Touchable } from '../primitives/Touchable';
import { palette, sizes, space } from '../tokens';
import { FieldError, FieldHint, type FieldProps } from './Field';

export interface ToggleProps extends Omit<FieldProps, 'required'> {
  disabled?: boolean;
}

interface Props extends ToggleProps {
  value: boolean;
  onChange: (value: boolean) => void;
}

const TRACK = { false: palette.muted, true: palette.action };
const BROWSER_LOOK = Platform.select({
  web: { activeThumbColor: palette.white, style: { height: 26 } },
});

export function SwitchRow({
  label,
  hint,
  error,
  value,
  onChange,
  disabled,
}: Props): ReactElement {
  return (
    <View>
      <View style={[layout.row, styles.row]}>
        <Pressable
          accessible={false}
          tabIndex={-1}
          disabled={disabled}
          onPress={() => onChange(!value)}
          style={styles.words}
        >
          <Text variant="label">{label}</Text>
          <FieldHint hint={hint} />
        </Pressable>
        <Switch
          aria-label={label}
          value={value}
          disabled={disabled}
          onValueChange={onChange}
          trackColor={TRACK}
          thumbColor={palette.white}
          {...BROWSER_LOOK}
        />
      </View>
      <FieldError error={error} />
    </View>
  );
}

export function Checkbox(props: Props): ReactElement {
  const { label, hint, error, value, onChange, disabled } = props;
  return (
    <View>
      <Touchable
        role="checkbox"
        aria-checked={value}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={[layout.row, styles.row]}
      >
        <TickBox checked={value} />
        <View style={styles.words}>
          <Text variant="label">{label}</Text>
          <FieldHint hint={hint} />
        </View>
      </Touchable>
      <FieldError error={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { gap: space.md },
  words: { flex: 1, justifyContent: 'center', minHeight: sizes.target },
});
