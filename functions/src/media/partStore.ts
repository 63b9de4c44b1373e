import type { Upload } from './upload';

/** Holds the bytes of uploads, part by part. */
export interface PartStore {
  /** Stores `bytes` and records their digest in the upload. The first write of a part wins. */
  writePart(upload: Upload, part: number, bytes: Uint8Array): Promise<void>;
  /** `start` and `end` are offsets within the part. `end` is exclusive. */
  readPart(
    upload: Upload,
    part: number,
    start: number,
    end: number,
  ): Promise<Buffer>;
  deleteParts(upload: Upload): Promise<void>;
}
