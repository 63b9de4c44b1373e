import { defineCollection } from '@models/common/Collection';
import type { GlossaryTerm, PinnedAnswer } from '@models/manuals/ChatReview';
import { RECORD_BYTES } from '@server/manuals/library/sources/records';
import type { Read } from '@server/pipeline/handler';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';

/** What a question needs of many records, in one, so that it costs one read however many there are. */
interface StoredSheet {
  id: string;
  orgId: string;
  /** As JSON, since Firestore decodes nested maps slowly. */
  entries: string;
}

export const chatSheets = defineCollection<StoredSheet>('chatSheets', {
  unindexed: ['entries'],
});

class Sheet<Entry> {
  constructor(private readonly id: string) {}

  get read(): Read {
    return [chatSheets, this.id];
  }

  async load(work: UnitOfWork): Promise<Entry[]> {
    return JSON.parse((await work.get(chatSheets, this.id))?.entries ?? '[]');
  }

  save(work: UnitOfWork, orgId: string, entries: Entry[]): void {
    work.put(chatSheets, {
      id: this.id,
      orgId,
      entries: JSON.stringify(entries),
    });
  }
}

export const bytesOf = (value: unknown): number =>
  Buffer.byteLength(JSON.stringify(value));

export const fitSheet = (entries: unknown[], most: number): boolean =>
  entries.length <= most && bytesOf(entries) <= RECORD_BYTES;

export interface PinEntry
  extends Pick<PinnedAnswer, 'id' | 'question' | 'lang' | 'wholeArticle'> {
  sourceId: string;
  passageNumber: number;
}

export interface GroupEntry {
  id: string;
  /** The engine's `questionKey`. */
  key: string;
}

/** Newest first. */
export const pinSheet = (modelId: string): Sheet<PinEntry> =>
  new Sheet(`${modelId}_pins`);

/** Newest first. */
export const groupSheet = (modelId: string): Sheet<GroupEntry> =>
  new Sheet(`${modelId}_groups`);

export const glossarySheet = (
  orgId: string,
): Sheet<Pick<GlossaryTerm, 'id' | 'words'>> => new Sheet(`${orgId}_glossary`);
