import { Platform } from 'react-native';
import {
  type Asset,
  type CameraOptions,
  type ImagePickerResponse,
  launchCamera,
  launchImageLibrary,
} from 'react-native-image-picker';
import { VisionCamera } from 'react-native-vision-camera';
import type { LocalFile } from '@models/media/LocalFile';
import { CameraAccessError } from './errors';
import {
  buildTimestampName,
  jpegName,
  PHOTO_MAX_EDGE,
  PHOTO_QUALITY,
  UNKNOWN_CONTENT_TYPE,
} from './pickedFiles';
import type { MediaPicker } from './types';

const VIDEO_MAX_SECONDS = 30;
const NO_LIMIT = 0;

const CONVERSION = {
  maxWidth: PHOTO_MAX_EDGE,
  maxHeight: PHOTO_MAX_EDGE,
  quality: PHOTO_QUALITY,
  formatAsMp4: true,
  assetRepresentationMode: 'compatible',
} as const;

// The library turns every other image into a JPEG, but labels the result
// "image/jpg" on iOS, and with the original's type (HEIC, WebP) on Android.
const KEPT_IMAGE_TYPES =
  Platform.OS === 'ios' ? ['image/png', 'image/gif'] : ['image/png'];

/** The library's name for a captured file, and on iOS for every photo. */
const GENERATED_NAME = /^(rn_image_picker_lib_temp_)?[\da-f-]{36}(?=\.)/i;

function toLocalFile(
  { uri, fileName, fileSize, type }: Asset,
  index: number,
): LocalFile {
  if (!uri || !fileName || !fileSize) {
    throw new Error('The photo or video could not be read.');
  }
  const contentType = type ?? UNKNOWN_CONTENT_TYPE;
  const name = fileName.replace(
    GENERATED_NAME,
    `${buildTimestampName(Date.now())}_${index + 1}`,
  );
  const file = { uri, name, contentType, size: fileSize };
  const isJpeg =
    contentType.startsWith('image/') && !KEPT_IMAGE_TYPES.includes(contentType);
  return isJpeg
    ? { ...file, name: jpegName(name), contentType: 'image/jpeg' }
    : file;
}

function filesFrom(response: ImagePickerResponse): LocalFile[] {
  switch (response.errorCode) {
    case undefined:
      return (response.assets ?? []).map(toLocalFile);
    case 'permission':
      throw new CameraAccessError('denied');
    case 'camera_unavailable':
      throw new CameraAccessError('unavailable');
    default:
      throw new Error(response.errorMessage ?? 'The picker failed.');
  }
}

async function capture(options: CameraOptions): Promise<LocalFile[]> {
  // The picker does not ask: without permission it fails on Android, and shows
  // a black viewfinder on iOS.
  const allowed =
    VisionCamera.cameraPermissionStatus === 'authorized' ||
    (await VisionCamera.requestCameraPermission());
  if (!allowed) {
    throw new CameraAccessError('denied');
  }
  return filesFrom(await launchCamera({ ...CONVERSION, ...options }));
}

export const mediaPicker: MediaPicker = {
  takePhoto: () => capture({ mediaType: 'photo' }),
  recordVideo: () =>
    capture({ mediaType: 'video', durationLimit: VIDEO_MAX_SECONDS }),
  pickOne: async mediaType =>
    filesFrom(
      await launchImageLibrary({ ...CONVERSION, mediaType, selectionLimit: 1 }),
    ),
  pickPhotosAndVideos: async () =>
    filesFrom(
      await launchImageLibrary({
        ...CONVERSION,
        mediaType: 'mixed',
        selectionLimit: NO_LIMIT,
      }),
    ),
};
