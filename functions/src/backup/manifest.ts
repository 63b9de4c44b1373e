import { chunk } from 'es-toolkit';
import { z } from 'zod';
import { idSchema } from '@models/common/Fields';
import { partNumbers, type Upload } from '@server/media/upload';
import type { Server } from '@server/server';
import { sign } from '@server/signature';

// docs/backup.md specifies this format. An incompatible change needs a new version.
export const BACKUP_FORMAT = 'serialwright-backup';
export const BACKUP_VERSION = 1;

export const MANIFEST_PATH = 'manifest.json';
export const CHECKSUMS_PATH = 'SHA256SUMS';

const PARTS_PER_SEGMENT = 8;

export const formatSchema = z.object({
  format: z.literal(BACKUP_FORMAT),
  version: z.int().positive(),
});

export const manifestSchema = formatSchema.extend({
  orgId: idSchema,
  organizationName: z.string(),
  readTime: z.iso.datetime(),
  signingSecretFingerprint: z.string(),
  recordEntries: z.array(
    z.object({ path: z.string(), collection: z.string(), count: z.int() }),
  ),
});
export type Manifest = z.output<typeof manifestSchema>;
export type RecordEntry = Manifest['recordEntries'][number];

/** Consecutive parts of one file, stored as one entry. */
export interface FileSegment {
  path: string;
  parts: number[];
}

export const listFileSegments = (upload: Upload): FileSegment[] =>
  chunk(partNumbers(upload), PARTS_PER_SEGMENT).map((parts, index) => ({
    path: `files/${upload.id}/${String(index).padStart(2, '0')}`,
    parts,
  }));

/** Identifies SIGNING_SECRET without revealing it. */
export const getSecretFingerprint = (server: Server): string =>
  sign(server, ['backup']);
