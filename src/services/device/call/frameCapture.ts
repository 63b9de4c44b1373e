import type { View } from 'react-native';
import { stat } from '@dr.pogodin/react-native-fs';
import { captureRef } from 'react-native-view-shot';
import { pathOf, uriFor } from '@services/device/fileUri';
import { PHOTO_QUALITY } from '@services/device/pickedFiles';
import type { FrameCapture } from './types';

const JPEG = { format: 'jpg', quality: PHOTO_QUALITY, sizeUnit: 'px' } as const;

/** react-native-webrtc cannot return a frame, so this takes a snapshot of the view. */
export const frameCapture: FrameCapture<View> = {
  captureVideo: (view, size) =>
    captureRef(view, {
      ...JPEG,
      ...size,
      result: 'base64',
      // The video is a SurfaceView on Android, which an ordinary snapshot leaves black.
      handleGLSurfaceViewOnAndroid: true,
    }),

  async exportFrame(view, { name, size }) {
    const path = pathOf(await captureRef(view, { ...JPEG, ...size }));
    const file = await stat(path);
    return {
      uri: uriFor(path),
      name,
      contentType: 'image/jpeg',
      size: file.size,
    };
  },
};
