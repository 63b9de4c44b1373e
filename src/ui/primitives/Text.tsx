import type { ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { typeScale, type TextVariant } from '../tokens';

interface Props extends TextProps {
  variant?: TextVariant;
  color?: string;
  centered?: boolean;
}

export function Text({
  variant = 'body',
  color,
  centered,
  style,
  ...rest
}: Props): ReactElement {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      {...rest}
      style={[
        typeScale[variant],
        color !== undefined && { color },
        centered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
