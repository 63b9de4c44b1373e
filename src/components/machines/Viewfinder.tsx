import { type ReactElement, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { SafeAreaView } from 'react-native-safe-area-context';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { CodeCamera } from '@components/device/CodeCamera';
import type { CameraState } from '@components/device/types';
import {
  Button,
  corners,
  glyphs,
  Icon,
  IconButton,
  layout,
  palette,
  PinnedArea,
  space,
  Text,
} from '@ui';
import type { Scanner } from '@viewmodels/machines/ScannerViewModel';
import ScanFrame from './ScanFrame';

interface Props {
  scanner: Scanner;
  camera: CameraState;
  onCamera(state: CameraState): void;
}

export default function Viewfinder({
  scanner,
  camera,
  onCamera,
}: Props): ReactElement {
  const { t } = useTranslation(['machines', 'common']);
  const [hasTorch, setHasTorch] = useState(false);
  const [torch, setTorch] = useState(false);
  return (
    <View style={styles.viewfinder}>
      <CodeCamera
        active={scanner.isShown}
        torch={torch}
        onCode={scanner.takeCode}
        onState={onCamera}
        onTorchAvailable={setHasTorch}
      />
      <PinnedArea style={styles.overlay}>
        <SafeAreaView edges={['top', 'left', 'right']} style={styles.band}>
          <View style={[layout.column, layout.stack, styles.top]}>
            <View style={layout.row}>
              <Text
                role="heading"
                variant="bar"
                color={palette.white}
                style={layout.fill}
              >
                {t('scanner.title')}
              </Text>
              {hasTorch && (
                <IconButton
                  variant="overlay"
                  icon={torch ? 'flashlight-off' : 'flashlight'}
                  label={t(torch ? 'scanner.torchOff' : 'scanner.torchOn')}
                  onPress={() => setTorch(!torch)}
                />
              )}
              <IconButton
                variant="overlay"
                icon={glyphs.close}
                label={t('common:close')}
                onPress={scanner.close}
              />
            </View>
            <ConnectionBanner />
          </View>
        </SafeAreaView>
        {camera === 'denied' || camera === 'unavailable' ? (
          <View role="status" style={[layout.column, styles.middle]}>
            <Icon name="camera-off-outline" size={48} color={palette.onNavy} />
            <Text centered variant="section" color={palette.white}>
              {t(`scanner.${camera}.title`)}
            </Text>
            <Text centered color={palette.onBlue}>
              {t(`scanner.${camera}.message`)}
            </Text>
            {camera === 'denied' && scanner.openSettings && (
              <Button
                compact
                variant="quiet"
                label={t('scanner.openSettings')}
                onPress={scanner.openSettings}
              />
            )}
          </View>
        ) : (
          <View style={[layout.column, styles.middle, styles.aim]}>
            <ScanFrame sweeps={camera === 'ready' && scanner.typed === ''} />
            <Text
              centered
              variant="label"
              color={palette.white}
              style={styles.hint}
            >
              {t(`scanner.${camera}`)}
            </Text>
          </View>
        )}
      </PinnedArea>
    </View>
  );
}

const styles = StyleSheet.create({
  // Reaches under the rounded corners of the panel below.
  viewfinder: { flex: 1, minHeight: 150, marginBottom: -corners.header },
  // Taps and pinches pass through to the camera, which focuses and zooms.
  overlay: {
    flex: 1,
    backgroundColor: palette.scrim,
    pointerEvents: 'box-none',
  },
  aim: { pointerEvents: 'none' },
  band: { backgroundColor: palette.scrim },
  top: { paddingVertical: space.md },
  middle: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    marginBottom: corners.header + space.md,
    overflow: 'hidden',
  },
  hint: {
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: corners.tile,
    backgroundColor: palette.heavyScrim,
  },
});
