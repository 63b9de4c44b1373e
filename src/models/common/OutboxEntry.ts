import { z } from 'zod';
import type { StoredFile } from '@models/media/StoredFile';
import type { Envelope } from './Operation';
import type { RefusalReason } from './Refusal';

export interface QueuedFile extends StoredFile {
  /** Where the device keeps its copy until the entry is sent. */
  path: string;
}

export const queuedFileSchema = z.object({
  key: z.string(),
  name: z.string(),
  contentType: z.string(),
  size: z.number(),
  path: z.string(),
}) satisfies z.ZodType<QueuedFile>;

/** A command that is on this device's disk and not yet on the server. */
export interface OutboxEntry<Payload = unknown> extends Envelope {
  payload: Payload;
  /** Entries of one lane, such as a ticket, are sent in order. Lanes never wait for each other. */
  lane: string;
  order: number;
  writtenAt: number;
  /** Uploaded before the command is sent. */
  files: QueuedFile[];
  /** A refused entry holds up its lane until it is edited, sent again or discarded. */
  refusal: RefusalReason | null;
}
