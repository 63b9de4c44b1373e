import { fromByteArray } from 'base64-js';
import { Refusal } from '@models/common/Refusal';
import type { StoredFile } from '@models/media/StoredFile';
import { cacheFolder } from '@services/offline/userFolders';
import type { Services } from '@services/types';

type Storage = Pick<Services, 'files' | 'media'>;

const PART_OF_FILE = 206;

const downloads = new Map<string, Promise<void>>();

/** One manual's PDF: from this device once it is kept there, and until then from the server. */
export class ManualFile {
  private readonly path: string;
  private url: Promise<string> | null = null;

  constructor(
    private readonly storage: Storage,
    userId: string,
    private readonly key: StoredFile['key'],
  ) {
    this.path = `${cacheFolder(userId)}/manuals/${key}.pdf`;
  }

  /** Null unless it is kept. */
  uri(): Promise<string | null> {
    return this.storage.files.uriOf(this.path);
  }

  /** Downloads it, unless that is done or under way. */
  keep(): Promise<void> {
    const download =
      downloads.get(this.path) ??
      this.download().finally(() => downloads.delete(this.path));
    downloads.set(this.path, download);
    return download;
  }

  remove(): Promise<void> {
    return this.storage.files.remove(this.path);
  }

  async readBase64(start: number, end: number): Promise<string> {
    const uri = await this.uri();
    if (uri) {
      return this.storage.files.readBase64(uri, start, end);
    }
    return this.fetchRange(start, end).catch(() => {
      // The link may have expired.
      this.url = null;
      return this.fetchRange(start, end);
    });
  }

  private async download(): Promise<void> {
    const { files, media } = this.storage;
    if (!(await this.uri())) {
      await files
        .download(await media.getUrl(this.key), this.path)
        .catch(() => {
          throw new Refusal('notDownloaded');
        });
    }
  }

  private async fetchRange(start: number, end: number): Promise<string> {
    this.url ??= this.storage.media.getUrl(this.key);
    const response = await fetch(await this.url, {
      headers: { Range: `bytes=${start}-${end - 1}` },
    });
    if (response.status !== PART_OF_FILE) {
      throw new Refusal('unreachable');
    }
    return fromByteArray(new Uint8Array(await response.arrayBuffer()));
  }
}
