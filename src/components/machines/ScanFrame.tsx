import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type CSSAnimationProperties,
  useReducedMotion,
} from 'react-native-reanimated';
import { corners, lifts, palette, space } from '@ui';

const SIDE = 250;
const STROKE = 4;
const BRACKET = 40;
const BRACKETS = [
  { top: 0, left: 0 },
  { top: 0, right: 0, transform: [{ scaleX: -1 }] },
  { bottom: 0, left: 0, transform: [{ scaleY: -1 }] },
  { bottom: 0, right: 0, transform: [{ scale: -1 }] },
];

const sweepOver = (height: number): CSSAnimationProperties => ({
  animationName: {
    to: { transform: [{ translateY: height - 2 * space.gutter }] },
  },
  animationDuration: 2000,
  animationDirection: 'alternate',
  animationIterationCount: 'infinite',
  animationTimingFunction: 'ease-in-out',
});

/** Shows where to aim. It gives way to the keyboard. */
export default function ScanFrame({
  sweeps,
}: {
  sweeps: boolean;
}): ReactElement {
  const [height, setHeight] = useState(SIDE);
  const moves = !useReducedMotion() && sweeps;
  return (
    <View
      aria-hidden
      style={[styles.frame, height < 2 * BRACKET && styles.hidden]}
      onLayout={event => setHeight(event.nativeEvent.layout.height)}
    >
      {BRACKETS.map((place, index) => (
        <View key={index} style={[styles.bracket, place]} />
      ))}
      {moves && <Animated.View style={[styles.line, sweepOver(height)]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { width: '85%', maxWidth: 340, height: SIDE, flexShrink: 1 },
  hidden: { opacity: 0 },
  bracket: {
    position: 'absolute',
    width: BRACKET,
    height: BRACKET,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: corners.tile,
    borderColor: palette.white,
  },
  line: {
    height: 2,
    margin: space.gutter,
    backgroundColor: palette.scanLine,
    boxShadow: lifts.focus,
  },
});
