import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Card } from '../cards/Card';
import { layout } from '../layout';
import { BrandMark } from '../primitives/BrandMark';
import { Gradient } from '../primitives/Gradient';
import { Text } from '../primitives/Text';
import { corners, lifts, palette, sizes, space } from '../tokens';
import { BackButton } from './BackButton';
import { FormScrollView } from './FormScrollView';
import type { FrameProps } from './Frame';
import { Page } from './Page';
import { StatusBarBackground } from './StatusBarBackground';

interface Props
  extends Pick<
    FrameProps,
    'title' | 'subtitle' | 'onBack' | 'banner' | 'children'
  > {
  /** Under the card. */
  footer?: ReactNode;
}

export function SignInFrame({
  title,
  subtitle,
  onBack,
  banner,
  footer,
  children,
}: Props): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const insets = useSafeAreaInsets();
  return (
    <Page>
      <StatusBarBackground />
      <FormScrollView
        bounces={false}
        contentContainerStyle={{ paddingBottom: insets.bottom + space.xl }}
      >
        <Gradient blend="detailHeader" towards="bottom" style={styles.header}>
          <View style={styles.mark}>
            <BrandMark size={64} />
          </View>
          <Text
            variant="brand"
            color={palette.white}
            maxFontSizeMultiplier={1.3}
          >
            {t('common:productName')}
          </Text>
          <Text centered variant="label" color={palette.onBlue}>
            {t('tagline')}
          </Text>
          {onBack && <BackButton onPress={onBack} style={styles.back} />}
        </Gradient>
        <View style={[layout.column, layout.stack, styles.column]}>
          <Card style={styles.card}>
            <View style={styles.words}>
              <Text role="heading" variant="title">
                {title}
              </Text>
              {!!subtitle && <Text color={palette.muted}>{subtitle}</Text>}
            </View>
            {banner}
            {children}
          </Card>
          {footer}
        </View>
      </FormScrollView>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: {
    alignItems: 'center',
    paddingHorizontal: space.gutter,
    paddingTop: 32,
    paddingBottom: 52,
    borderBottomLeftRadius: corners.signIn,
    borderBottomRightRadius: corners.signIn,
  },
  mark: {
    marginBottom: space.md,
    padding: space.xxs,
    borderRadius: corners.tile,
    backgroundColor: palette.white,
  },
  back: { position: 'absolute', top: space.md, left: space.gutter },
  column: { maxWidth: sizes.signIn, marginTop: -space.xl },
  card: {
    gap: space.lg,
    padding: space.gutter,
    borderRadius: corners.header,
    borderWidth: 0,
    boxShadow: lifts.summary,
  },
  words: { gap: space.xxs },
});
