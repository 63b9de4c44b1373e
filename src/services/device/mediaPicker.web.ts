import type { LocalFile } from '@models/media/LocalFile';
import { chooseFiles, toLocalFile } from './fileInput.web';
import { jpegName, PHOTO_MAX_EDGE, PHOTO_QUALITY } from './pickedFiles';
import type { MediaPicker } from './types';

/** Leaves a video, or an image that this browser cannot draw, as it is. */
async function scaleDown(file: File): Promise<File> {
  const image = file.type.startsWith('image/')
    ? await createImageBitmap(file).catch(() => null)
    : null;
  if (!image) {
    return file;
  }
  const longEdge = Math.max(image.width, image.height);
  const scale = Math.min(1, PHOTO_MAX_EDGE / longEdge);
  const scaled = (edge: number): number => Math.round(edge * scale) || 1;
  const canvas = new OffscreenCanvas(scaled(image.width), scaled(image.height));
  canvas.getContext('2d')?.drawImage(image, 0, 0, canvas.width, canvas.height);
  image.close();

  const isPng = file.type === 'image/png';
  const type = isPng ? file.type : 'image/jpeg';
  const blob = await canvas.convertToBlob({ type, quality: PHOTO_QUALITY });
  return new File([blob], isPng ? file.name : jpegName(file.name), { type });
}

async function prepare(files: File[]): Promise<LocalFile[]> {
  return (await Promise.all(files.map(scaleDown))).map(toLocalFile);
}

export const mediaPicker: MediaPicker = {
  takePhoto: () =>
    chooseFiles({ accept: 'image/*', fromCamera: true }).then(prepare),
  recordVideo: () =>
    chooseFiles({ accept: 'video/*', fromCamera: true }).then(prepare),
  pickOne: mediaType =>
    chooseFiles({ accept: mediaType === 'photo' ? 'image/*' : 'video/*' }).then(
      prepare,
    ),
  pickPhotosAndVideos: () =>
    chooseFiles({ accept: 'image/*,video/*', multiple: true }).then(prepare),
};
