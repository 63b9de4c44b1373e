import {
  type ReactElement,
  type ReactNode,
  useEffect,
  useEffectEvent,
  useRef,
  useState,
} from 'react';
import { Image, type LayoutRectangle, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import {
  fitContainer,
  ResumableZoom,
  type ResumableZoomRefType,
  useImageResolution,
} from 'react-native-zoom-toolkit';
import { clamp } from 'es-toolkit';
import type { Hotspot } from '@models/catalogues/Catalogue';
import type { StoredFile } from '@models/media/StoredFile';
import { layout, Text } from '@ui';
import { useAttachmentAddress } from '@viewmodels/media/AttachmentViewModel';
import HotspotMarkers, { type MarkerProps } from './HotspotMarkers';
import { ViewFailure, ViewPane } from './ViewPane';

type Size = Record<'width' | 'height', number>;
type PictureRenderer = (image: ReactElement, size: Size) => ReactNode;

function FittedImage({
  uri,
  onError,
  children,
}: {
  uri: string;
  onError(): void;
  children: PictureRenderer;
}): ReactElement {
  const { t } = useTranslation(['catalogues', 'media']);
  const [bounds, setBounds] = useState<LayoutRectangle>();
  const { resolution, error } = useImageResolution({ uri });
  const reportError = useEffectEvent(onError);
  useEffect(() => {
    if (error) {
      reportError();
    }
  }, [error]);
  const size =
    bounds &&
    resolution &&
    fitContainer(resolution.width / resolution.height, bounds);
  return (
    <View
      style={[layout.fill, layout.centered]}
      onLayout={event => setBounds(event.nativeEvent.layout)}
    >
      {error && <Text centered>{t('media:notShown.ready')}</Text>}
      {size &&
        children(
          <Image
            accessible
            aria-label={t('view.picture')}
            source={{ uri }}
            resizeMethod="scale"
            style={size}
          />,
          size,
        )}
    </View>
  );
}

function PicturePane({
  file,
  children,
}: {
  file: StoredFile;
  children: PictureRenderer;
}): ReactElement {
  const { t } = useTranslation('media');
  const { uri, phase, retry, replaceCopy } = useAttachmentAddress(file);
  if (phase === 'error' || phase === 'offline') {
    return <ViewFailure message={t(`notShown.${phase}`)} onRetry={retry} />;
  }
  return (
    <ViewPane isLoading={uri === null}>
      {uri !== null && (
        <FittedImage uri={uri} onError={replaceCopy}>
          {children}
        </FittedImage>
      )}
    </ViewPane>
  );
}

/** Zooms by pinch. Key it by the file. */
export function HotspotPicture({
  file,
  ...markers
}: MarkerProps & { file: StoredFile }): ReactElement {
  const zoomRef = useRef<ResumableZoomRefType>(null);
  const [zoom, setZoom] = useState(1);
  return (
    <PicturePane file={file}>
      {image => (
        <ResumableZoom
          ref={zoomRef}
          extendGestures
          tapsEnabled={false}
          onGestureEnd={() => setZoom(zoomRef.current?.getState().scale ?? 1)}
          style={styles.zoom}
        >
          <View>
            {image}
            <HotspotMarkers {...markers} zoom={zoom} />
          </View>
        </ResumableZoom>
      )}
    </PicturePane>
  );
}

/** Reports each tap beside the markers. Key it by the file. */
export function EditableHotspotPicture({
  file,
  onPressPicture,
  ...markers
}: MarkerProps & {
  file: StoredFile;
  onPressPicture(hotspot: Hotspot): void;
}): ReactElement {
  return (
    <PicturePane file={file}>
      {(image, { width, height }) => (
        <View>
          {image}
          <View
            testID="hotspot-area"
            style={StyleSheet.absoluteFill}
            onStartShouldSetResponder={() => true}
            onResponderRelease={({ nativeEvent: { locationX, locationY } }) =>
              onPressPicture({
                x: clamp(locationX / width, 0, 1),
                y: clamp(locationY / height, 0, 1),
              })
            }
          />
          <HotspotMarkers {...markers} />
        </View>
      )}
    </PicturePane>
  );
}

const styles = StyleSheet.create({ zoom: { flex: 1, alignSelf: 'stretch' } });
