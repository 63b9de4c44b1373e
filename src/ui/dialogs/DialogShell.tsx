import type { ReactElement, ReactNode } from 'react';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import Animated, {
  useReducedMotion,
  type CSSAnimationProperties,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { MAX_FONT_SCALE, MaxFontScaleContext } from '../FontScaling';
import { layout } from '../layout';
import { corners, lifts, palette, sizes, space } from '../tokens';
import { DialogHost } from './DialogHost';

interface Props {
  label: string;
  onRequestClose: () => void;
  onPressOutside?: () => void;
  topmost?: boolean;
  children: ReactNode;
}

// The modal's own fade also plays on closing, and iOS refuses to present the
// next dialog until that has ended.
const FADE_IN: CSSAnimationProperties = {
  animationName: { from: { opacity: 0 } },
  animationDuration: 120,
};

export function DialogShell({
  label,
  onRequestClose,
  onPressOutside,
  topmost,
  children,
}: Props): ReactElement {
  const { top, bottom } = useSafeAreaInsets();
  const moves = !useReducedMotion();
  return (
    <DialogHost
      topmost={topmost}
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      aria-label={label}
      onRequestClose={onRequestClose}
    >
      <Animated.View style={[layout.fill, moves && FADE_IN]}>
        <KeyboardAvoidingView
          behavior="padding"
          keyboardVerticalOffset={-bottom}
          style={[layout.centered, styles.scrim]}
        >
          <View
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={onPressOutside}
          />
          <View
            onAccessibilityEscape={onRequestClose}
            style={[
              styles.sheet,
              { marginTop: top + space.lg, marginBottom: bottom + space.lg },
            ]}
          >
            <MaxFontScaleContext value={MAX_FONT_SCALE}>
              {children}
            </MaxFontScaleContext>
          </View>
        </KeyboardAvoidingView>
      </Animated.View>
    </DialogHost>
  );
}

const styles = StyleSheet.create({
  scrim: {
    flex: 1,
    paddingHorizontal: space.lg,
    backgroundColor: palette.scrim,
  },
  sheet: {
    flexShrink: 1,
    width: '100%',
    maxWidth: sizes.dialog,
    maxHeight: 720,
    gap: space.md,
    paddingVertical: space.gutter,
    borderRadius: corners.header,
    backgroundColor: palette.card,
    boxShadow: lifts.dialog,
  },
});
