import { partition } from 'es-toolkit';
import type { OutboxEntry, QueuedFile } from '@models/common/OutboxEntry';
import { outboxEntrySchema } from '@models/common/QueuedCommands';
import { Refusal } from '@models/common/Refusal';
import { extensionOf, type LocalFile } from '@models/media/LocalFile';
import type { FileStorage, TextStorage } from '@services/device/types';
import {
  type DirectoryContent,
  readStoredDirectory,
  serializeStored,
  writeStored,
} from './storedFormat';
import { unsentFolder } from './userFolders';

export type OutgoingFile = LocalFile & { key: string };

/** One user's outbox on disk: a file per entry, so that no write can damage another. */
export class OutboxStorage {
  private readonly folder: string;

  constructor(
    private readonly texts: TextStorage,
    private readonly files: FileStorage,
    userId: string,
  ) {
    this.folder = unsentFolder(userId);
  }

  async readAll(): Promise<DirectoryContent<OutboxEntry>> {
    const { readableFiles, unreadableFiles } = await readStoredDirectory(
      this.texts,
      `${this.folder}/outbox`,
      outboxEntrySchema,
    );
    // A queued ticket's id is the lane of its messages, which no screen could show without it.
    const [orphans, others] = partition(readableFiles, ({ data }) =>
      unreadableFiles.some(
        ({ path }) => path === this.pathOf({ id: data.lane }),
      ),
    );
    for (const { path, data } of orphans) {
      const text = serializeStored(data);
      unreadableFiles.push({ path, text, cause: 'unreadableTicket' });
    }
    return { readableFiles: others, unreadableFiles };
  }

  save(entry: OutboxEntry): Promise<void> {
    return writeStored(this.texts, this.pathOf(entry), entry);
  }

  async remove(entry: OutboxEntry): Promise<void> {
    await this.texts.remove(this.pathOf(entry));
    await this.dropFiles(entry.files);
  }

  /** Copies a picked file, which the system may otherwise delete. */
  async keepFile({ uri, ...file }: OutgoingFile): Promise<QueuedFile> {
    const path = `${this.folder}/files/${file.key}${extensionOf(file.name)}`;
    await this.files.keep({ ...file, uri }, path);
    return { ...file, path };
  }

  async openFile({
    path,
    name,
    contentType,
    size,
  }: QueuedFile): Promise<LocalFile> {
    const uri = await this.files.uriOf(path);
    if (!uri) {
      throw new Refusal('fileUnreadable', { name });
    }
    return { uri, name, contentType, size };
  }

  async dropFiles(files: readonly QueuedFile[]): Promise<void> {
    await Promise.all(files.map(({ path }) => this.files.remove(path)));
  }

  private pathOf({ id }: Pick<OutboxEntry, 'id'>): string {
    return `${this.folder}/outbox/${id}.json`;
  }
}
