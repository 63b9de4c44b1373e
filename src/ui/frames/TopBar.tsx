import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { layout, useIsDesktop } from '../layout';
import { BrandMark } from '../primitives/BrandMark';
import { Text } from '../primitives/Text';
import { palette, sizes, space } from '../tokens';
import { BackButton } from './BackButton';

export interface TopBarProps {
  title: string;
  subtitle?: string;
  onBack?: () => void;
  /** Icon buttons of the `onHeader` variant. */
  actions?: ReactNode;
}

export function TopBar({
  title,
  subtitle,
  onBack,
  actions,
  dark,
}: TopBarProps & { dark: boolean }): ReactElement {
  // On a desktop, the sidebar shows the mark.
  const hasMark = !useIsDesktop() && !onBack && dark;
  return (
    <View style={[layout.row, styles.bar]}>
      {onBack && <BackButton onPress={onBack} />}
      {hasMark && <BrandMark size={sizes.target} />}
      <View style={layout.fill}>
        <Text
          role="heading"
          variant="bar"
          color={palette.white}
          numberOfLines={2}
        >
          {title}
        </Text>
        {!!subtitle && (
          <Text
            variant="caption"
            color={dark ? palette.onNavy : palette.onBlue}
            numberOfLines={1}
          >
            {subtitle}
          </Text>
        )}
      </View>
      {!!actions && <View style={layout.row}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { minHeight: sizes.target, gap: space.md },
});
