import { useContext, type ReactElement } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useScaledTextStyle } from '../fontScale';
import { MaxFontScaleContext } from '../FontScaling';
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
  const maxFontSizeMultiplier = useContext(MaxFontScaleContext);
  const props = { maxFontSizeMultiplier, ...rest };
  const scaledStyle = useScaledTextStyle(
    [
      typeScale[variant],
      color !== undefined && { color },
      centered && styles.centered,
      style,
    ],
    props,
  );
  return <NativeText {...props} style={scaledStyle} />;
}

const styles = StyleSheet.create({ centered: { textAlign: 'center' } });
