import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';
import { blends } from '../tokens';
import type { GradientProps } from './GradientProps';

// The library predates the New Architecture, so it only paints the background
// and a plain view lays out the children.
export function Gradient({
  blend,
  towards = 'bottom right',
  style,
  children,
  ...rest
}: GradientProps): ReactElement {
  return (
    <View {...rest} style={[styles.clipped, style]}>
      <LinearGradient
        colors={blends[blend]}
        start={{ x: 0, y: 0 }}
        end={{
          x: towards === 'bottom' ? 0 : 1,
          y: towards === 'right' ? 0 : 1,
        }}
        pointerEvents="none"
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ clipped: { overflow: 'hidden' } });
