import { DateTime } from 'luxon';

export const UNKNOWN_CONTENT_TYPE = 'application/octet-stream';

// Enough to read a plate or see a crack, yet small enough for a poor signal.
export const PHOTO_MAX_EDGE = 2048;
export const PHOTO_QUALITY = 0.8;

export const jpegName = (name: string): string =>
  `${name.replace(/\.[^.]*$/, '')}.jpg`;

/** For a file that has no name of its own. It has no extension. */
export const buildTimestampName = (at: number): string =>
  DateTime.fromMillis(at).toFormat('yyyy-MM-dd_HH-mm-ss', { locale: 'en' });
