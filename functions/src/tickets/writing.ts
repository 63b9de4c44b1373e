import { pickBy } from 'es-toolkit';
import type { Collection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import type { Written } from '@models/tickets/Ticket';
import { fileTextName } from '@models/tickets/TicketEvents';
import { attachUpload } from '@server/media/attachments';
import { uploads } from '@server/media/upload';
import type { Context } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';

export interface Submission {
  attachmentKeys: string[];
  writtenAt: number | null;
}

interface Received {
  written: Omit<Written, 'eventId' | 'createdAt'>;
  /** For its history event. */
  fileTexts: Record<string, string>;
}

export const uploadReads = ({ attachmentKeys }: Submission): Read[] =>
  attachmentKeys.map(key => [uploads, key]);

/** Takes in a new ticket or message, under the id that its author made, with its files. */
export async function receive(
  context: Context,
  collection: Collection,
  id: string,
  { attachmentKeys, writtenAt }: Submission,
): Promise<Received> {
  if (await context.work.get(collection, id)) {
    throw new Refusal('alreadySent');
  }
  const attached = await Promise.all(
    attachmentKeys.map(key => attachUpload(context, key, collection, id)),
  );
  return {
    written: {
      files: attached.map(({ file }) => file),
      attachmentKeys,
      redactedFiles: 0,
      writtenAt: Math.min(writtenAt ?? context.now, context.now),
    },
    fileTexts: Object.fromEntries(
      attached.map(({ file, fingerprint }) => [
        fileTextName(file.key),
        `${fingerprint} ${file.name}`,
      ]),
    ),
  };
}

export const withoutEmpty = (
  texts: Record<string, string>,
): Record<string, string> => pickBy(texts, Boolean) as Record<string, string>;
