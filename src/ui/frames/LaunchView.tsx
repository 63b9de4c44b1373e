import type { ReactElement } from 'react';
import { StatusBar, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { layout } from '../layout';
import { BrandMark } from '../primitives/BrandMark';
import { Gradient } from '../primitives/Gradient';
import { Text } from '../primitives/Text';
import { corners, lifts, palette, space } from '../tokens';

const MARK_SIZE = 128;
const PULSE: CSSAnimationProperties = {
  animationName: { to: { transform: [{ scale: 1.15 }] } },
  animationDuration: 2000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
};
const GROW: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ scale: 0.7 }] } },
  animationDuration: 400,
};
const RISE: CSSAnimationProperties = {
  animationName: { from: { opacity: 0, transform: [{ translateY: 32 }] } },
  animationDuration: 700,
};

export function LaunchView(): ReactElement {
  const { t } = useTranslation(['ui', 'common']);
  const moves = !useReducedMotion();
  return (
    <Gradient blend="launch" aria-busy style={[layout.fill, layout.centered]}>
      <StatusBar barStyle="light-content" />
      <Animated.View style={[styles.disc, styles.upperDisc, moves && PULSE]} />
      <Animated.View style={[styles.disc, styles.lowerDisc, moves && PULSE]} />
      <Animated.View style={[styles.mark, moves && GROW]}>
        <BrandMark size={MARK_SIZE} />
      </Animated.View>
      <Animated.View style={[styles.words, moves && RISE]}>
        <Text
          centered
          role="heading"
          variant="brand"
          color={palette.white}
          maxFontSizeMultiplier={1.3}
        >
          {t('common:productName')}
        </Text>
        <Text centered color={palette.onBlue}>
          {t('tagline')}
        </Text>
      </Animated.View>
    </Gradient>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    borderRadius: corners.round,
    backgroundColor: palette.halo,
  },
  upperDisc: { width: 300, height: 300, top: -100, right: -100 },
  lowerDisc: { width: 400, height: 400, bottom: -150, left: -150 },
  mark: { borderRadius: MARK_SIZE / 4, boxShadow: lifts.glow },
  words: { gap: space.xxs, padding: space.xl },
});
