import { type ReactElement, type ReactNode, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useTranslation } from 'react-i18next';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton, layout, space } from '@ui';

interface Props {
  width: number;
  height: number;
  /** The horizontal position that is centred at first and after zooming. */
  focusX: number;
  children: ReactNode;
}

/** Keeps a node large enough to tap. */
const MIN_SCALE = 0.55;

/** Scrolls a diagram in both directions, and zooms out if it is wider than the viewport. */
export default function DiagramViewport({
  width,
  height,
  focusX,
  children,
}: Props): ReactElement {
  const { t } = useTranslation('media');
  const [viewportWidth, setViewportWidth] = useState(
    useWindowDimensions().width,
  );
  const { bottom } = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);
  const [isZoomedOut, setZoomedOut] = useState(false);
  const canZoom = width > viewportWidth;
  const scale =
    canZoom && isZoomedOut ? Math.max(MIN_SCALE, viewportWidth / width) : 1;
  const centerFocus = (): void =>
    scrollRef.current?.scrollTo({
      x: Math.max(0, focusX * scale - viewportWidth / 2),
      animated: false,
    });
  return (
    <View
      style={layout.fill}
      onLayout={event => setViewportWidth(event.nativeEvent.layout.width)}
    >
      <ScrollView contentContainerStyle={{ paddingBottom: bottom }}>
        <ScrollView
          ref={scrollRef}
          horizontal
          contentContainerStyle={styles.content}
          onContentSizeChange={centerFocus}
        >
          <View
            style={[
              layout.centered,
              styles.clip,
              { width: width * scale, height: height * scale },
            ]}
          >
            <View style={{ width, height, transform: [{ scale }] }}>
              {children}
            </View>
          </View>
        </ScrollView>
      </ScrollView>
      {canZoom && (
        <IconButton
          variant="overlay"
          icon={isZoomedOut ? 'magnify-plus-outline' : 'magnify-minus-outline'}
          label={t(isZoomedOut ? 'zoomIn' : 'zoomOut')}
          onPress={() => setZoomedOut(!isZoomedOut)}
          style={[styles.zoom, { bottom: bottom + space.md }]}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  clip: { overflow: 'hidden' },
  zoom: { position: 'absolute', right: space.md },
});
