import { type ReactElement, useMemo, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { useTranslation } from 'react-i18next';
import { CallVideo } from '@components/device/CallVideo';
import { fitPicture, type Size } from '@models/remote/Annotation';
import { Button, layout } from '@ui';
import type { ActiveCall } from '@viewmodels/remote/ActiveCallViewModel';
import type { BoardTools } from '@viewmodels/remote/BoardViewModel';
import DrawingLayer from './DrawingLayer';
import { REMOTE_ICONS } from './remoteIcons';
import StageMessage from './StageMessage';

interface Props {
  call: ActiveCall;
  tools: BoardTools;
}

/** The customer's camera or a frozen frame: whole, never cropped or mirrored, under the drawings. */
export default function CallStage({ call, tools }: Props): ReactElement {
  const { video, board, side } = call;
  const [stageSize, setStageSize] = useState<Size>({ width: 0, height: 0 });
  const size = tools.aspectRatio && fitPicture(stageSize, tools.aspectRatio);
  const frameSource = useMemo(
    () =>
      board.frame && {
        uri: `data:image/jpeg;base64,${board.frame.jpegBase64}`,
      },
    [board.frame],
  );
  return (
    <View
      style={layout.fill}
      onLayout={({ nativeEvent }) => setStageSize(nativeEvent.layout)}
    >
      {size ? (
        <View style={[StyleSheet.absoluteFill, layout.centered]}>
          <View ref={tools.pictureRef} collapsable={false} style={size}>
            {video && (
              <View
                ref={tools.videoRef}
                collapsable={false}
                style={StyleSheet.absoluteFill}
              >
                <CallVideo
                  stream={video.stream}
                  onAspectRatio={
                    side === 'customer' ? call.reportAspectRatio : undefined
                  }
                />
              </View>
            )}
            {frameSource && (
              <Image
                testID="frozen-frame"
                aria-hidden
                source={frameSource}
                fadeDuration={0}
                style={StyleSheet.absoluteFill}
              />
            )}
            <DrawingLayer
              size={size}
              shapes={board.shapes}
              side={side}
              tool={tools.tool}
              onDraw={tools.addShape}
            />
          </View>
        </View>
      ) : (
        <CameraOffMessage call={call} />
      )}
    </View>
  );
}

function CameraOffMessage({ call }: Pick<Props, 'call'>): ReactElement {
  const { t } = useTranslation('remote');
  const name = call.peerName;
  return call.side === 'customer' ? (
    <StageMessage
      icon={REMOTE_ICONS.cameraOff}
      title={t('camera.consentTitle')}
      message={t('camera.consent', { name })}
    >
      <Button
        icon={REMOTE_ICONS.call}
        label={t('camera.share')}
        onPress={call.toggleCamera}
      />
    </StageMessage>
  ) : (
    <StageMessage
      icon={REMOTE_ICONS.cameraOff}
      title={t('camera.waitingTitle')}
      message={t('camera.waiting', { name })}
    />
  );
}
