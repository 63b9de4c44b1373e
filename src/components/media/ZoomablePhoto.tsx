import { type ReactElement, useRef, useState } from 'react';
import { Image, type LayoutRectangle, StyleSheet } from 'react-native';
import { useTranslation } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  useImageResolution,
} from 'react-native-zoom-toolkit';
import { IconButton, palette, space, Text } from '@ui';
import type { MediaProps } from './MediaProps';

const CLOSE_UP = 3;

/** Zooms by pinch and double tap, and by a button for gloves and mice. */
export default function ZoomablePhoto({
  uri,
  label,
}: MediaProps): ReactElement {
  const { t } = useTranslation('media');
  const zoom = useRef<ResumableZoomRefType>(null);
  const [room, setRoom] = useState<LayoutRectangle>();
  const [isClose, setIsClose] = useState(false);
  const { resolution, error } = useImageResolution({ uri });

  const toggle = (): void => {
    zoom.current?.setTransformState(
      { scale: isClose ? 1 : CLOSE_UP, translateX: 0, translateY: 0 },
      true,
    );
    setIsClose(!isClose);
  };

  return (
    // On Android a modal is outside the app's own gesture root.
    <GestureHandlerRootView
      style={styles.room}
      onLayout={event => setRoom(event.nativeEvent.layout)}
    >
      {error && (
        <Text centered color={palette.white}>
          {t('notShown.ready')}
        </Text>
      )}
      {room && resolution && (
        <>
          <ResumableZoom
            ref={zoom}
            extendGestures
            onGestureEnd={() =>
              setIsClose((zoom.current?.getState().scale ?? 1) > 1)
            }
          >
            <Image
              accessible
              aria-label={label}
              source={{ uri }}
              resizeMethod="scale"
              style={fitContainer(resolution.width / resolution.height, room)}
            />
          </ResumableZoom>
          <IconButton
            variant="overlay"
            icon={isClose ? 'magnify-minus-outline' : 'magnify-plus-outline'}
            label={t(isClose ? 'zoomOut' : 'zoomIn')}
            onPress={toggle}
            style={styles.button}
          />
        </>
      )}
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  room: { flex: 1, justifyContent: 'center', overflow: 'hidden' },
  button: { position: 'absolute', right: space.md, bottom: space.md },
});
