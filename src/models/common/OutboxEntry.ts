import type { StoredFile } from '@models/media/StoredFile';
import type { Envelope, InputOf, Operation } from './Operation';
import type { RefusalReason } from './Refusal';

export interface QueuedFile extends StoredFile {
  /** Where the device keeps its copy until the entry is sent. */
  path: string;
}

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

export function entriesOf<O extends Operation>(
  entries: readonly OutboxEntry[],
  operation: O,
): OutboxEntry<InputOf<O>>[] {
  return entries.filter(
    (entry): entry is OutboxEntry<InputOf<O>> => entry.type === operation.type,
  );
}
