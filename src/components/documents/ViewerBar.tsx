import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { glyphs, IconButton, layout, palette, space, Text } from '@ui';

interface Props {
  title: string;
  onClose(): void;
  children?: ReactNode;
}

export default function ViewerBar({
  title,
  onClose,
  children,
}: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <View style={[layout.row, styles.bar]}>
      <IconButton
        variant="onHeader"
        icon={glyphs.close}
        label={t('close')}
        onPress={onClose}
      />
      <Text
        role="heading"
        variant="label"
        color={palette.white}
        numberOfLines={2}
        maxFontSizeMultiplier={1.3}
        style={layout.fill}
      >
        {title}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { paddingHorizontal: space.md, paddingVertical: space.sm },
});
