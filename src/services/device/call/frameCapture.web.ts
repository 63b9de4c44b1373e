import { fromByteArray } from 'base64-js';
import type { Size, Stroke } from '@models/remote/Annotation';
import { toLocalFile } from '@services/device/fileInput.web';
import { PHOTO_QUALITY } from '@services/device/pickedFiles';
import type { FrameCapture } from './types';

function renderJpeg(
  source: CanvasImageSource | null,
  { width, height }: Size,
  strokes: Stroke[],
): Promise<Blob> {
  const canvas = new OffscreenCanvas(width, height);
  const context = canvas.getContext('2d');
  if (!source || !context) {
    throw new Error('The view holds no picture to capture.');
  }
  context.drawImage(source, 0, 0, width, height);
  context.lineCap = 'round';
  for (const stroke of strokes) {
    context.strokeStyle = stroke.color;
    context.lineWidth = stroke.width;
    context.stroke(new Path2D(stroke.path));
  }
  return canvas.convertToBlob({ type: 'image/jpeg', quality: PHOTO_QUALITY });
}

export const frameCapture: FrameCapture<HTMLElement> = {
  async captureVideo(view, size) {
    const jpeg = await renderJpeg(view.querySelector('video'), size, []);
    return fromByteArray(new Uint8Array(await jpeg.arrayBuffer()));
  },

  async exportFrame(view, { name, size, strokes }) {
    const jpeg = await renderJpeg(view.querySelector('img'), size, strokes);
    return toLocalFile(new File([jpeg], name, { type: jpeg.type }));
  },
};
