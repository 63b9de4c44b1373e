import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout } from '../layout';
import { FirstLineIcon } from '../primitives/FirstLineIcon';
import { Text } from '../primitives/Text';
import { useAnnouncement } from '../primitives/useAnnouncement';
import { faces, glyphs, palette, space } from '../tokens';

export interface FieldProps {
  label: string;
  required?: boolean;
  hint?: string;
  error?: string | null;
}

/** Puts a label above any control, and its error and hint below. */
export function Field({
  label,
  required,
  hint,
  error,
  children,
}: FieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={styles.field}>
      <Text variant="label">
        {label}
        {required && (
          <Text aria-hidden variant="label" color={palette.danger}>
            {'\u00a0*'}
          </Text>
        )}
      </Text>
      {children}
      <FieldError error={error} />
      <FieldHint hint={hint} />
    </View>
  );
}

export function FieldHint({ hint }: Pick<FieldProps, 'hint'>): ReactNode {
  return (
    !!hint && (
      <Text variant="caption" style={styles.hint}>
        {hint}
      </Text>
    )
  );
}

export function FieldError({ error }: Pick<FieldProps, 'error'>): ReactNode {
  useAnnouncement(error);
  return (
    !!error && (
      <View role="alert" aria-live="polite" style={styles.error}>
        <FirstLineIcon
          textVariant="caption"
          name={glyphs.error}
          size={18}
          color={palette.danger}
        />
        <Text variant="caption" color={palette.danger} style={layout.shrink}>
          {error}
        </Text>
      </View>
    )
  );
}

const styles = StyleSheet.create({
  field: { gap: space.xs },
  hint: { fontFamily: faces.medium },
  error: { flexDirection: 'row', gap: space.xxs },
});
