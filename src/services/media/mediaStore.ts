import type { LocalFile } from '@models/media/LocalFile';

/** Photos, videos and documents by key. Failures are Refusals. */
export interface MediaStore {
  /** Safe to repeat: it resumes where it stopped. Progress runs from 0 to 1. */
  put(
    key: string,
    file: LocalFile,
    onProgress?: (fraction: number) => void,
  ): Promise<void>;
  /** An address that works for some minutes. */
  getUrl(key: string): Promise<string>;
  remove(key: string): Promise<void>;
}
