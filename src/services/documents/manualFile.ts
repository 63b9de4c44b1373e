import { byteLength, fromByteArray } from 'base64-js';
import { noop } from 'es-toolkit';
import { Refusal } from '@models/common/Refusal';
import {
  readSnippets,
  SNIPPET_BYTES,
  SNIPPETS_PER_REQUEST,
} from '@models/manuals/DocumentOperations';
import type {
  ByteRange,
  Snippet,
} from '@models/manuals/DocumentViewerMessages';
import type { StoredFile } from '@models/media/StoredFile';
import { cacheFolder } from '@services/offline/userFolders';
import type { Services } from '@services/types';

type Storage = Pick<Services, 'api' | 'files' | 'media'>;

const PART_OF_FILE = 206;

const isSmall = ({ start, end }: ByteRange): boolean =>
  end - start <= SNIPPET_BYTES;

const downloads = new Map<string, Promise<void>>();

/** One manual's PDF: from this device once it is kept there, and until then from the server. */
export class ManualFile {
  private readonly path: string;
  private url: Promise<string> | null = null;

  constructor(
    private readonly storage: Storage,
    userId: string,
    private readonly key: StoredFile['key'],
    private readonly snippetOperation = readSnippets,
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

  async read(ranges: ByteRange[]): Promise<Snippet[]> {
    const uri = await this.uri();
    const storedSnippets = uri && (await this.readCopy(uri, ranges));
    if (storedSnippets) {
      return storedSnippets;
    }
    const snippets = await this.fetchRanges(ranges);
    if (uri) {
      // The server answers, so the damaged copy can be downloaded again.
      await this.remove();
      this.keep().catch(noop);
    }
    return snippets;
  }

  /** Null if the copy is truncated or cannot be read. */
  private readCopy(
    uri: string,
    ranges: ByteRange[],
  ): Promise<Snippet[] | null> {
    return Promise.all(
      ranges.map(async ({ start, end }) => {
        const base64 = await this.storage.files.readBase64(uri, start, end);
        if (byteLength(base64) !== end - start) {
          throw new Error(`${this.path} ends before byte ${end}.`);
        }
        return { start, base64 };
      }),
    ).catch(() => null);
  }

  private async fetchRanges(ranges: ByteRange[]): Promise<Snippet[]> {
    const snippets = await Promise.all([
      ...this.fetchSnippets(ranges.filter(isSmall)),
      ...ranges
        .filter(range => !isSmall(range))
        .map(range => this.fetchRange(range)),
    ]).catch(error => {
      // The link may have expired.
      this.url = null;
      throw error;
    });
    return snippets.flat();
  }

  private async download(): Promise<void> {
    const { files, media } = this.storage;
    if (!(await this.uri())) {
      await files.download(await media.getUrl(this.key), this.path);
    }
  }

  private fetchSnippets(ranges: ByteRange[]): Promise<Snippet[]>[] {
    return Array.from(
      { length: Math.ceil(ranges.length / SNIPPETS_PER_REQUEST) },
      (_, batch) =>
        this.storage.api.call(this.snippetOperation, {
          fileKey: this.key,
          ranges: ranges.slice(
            batch * SNIPPETS_PER_REQUEST,
            (batch + 1) * SNIPPETS_PER_REQUEST,
          ),
        }),
    );
  }

  private async fetchRange({ start, end }: ByteRange): Promise<Snippet> {
    this.url ??= this.storage.media.getUrl(this.key);
    const response = await fetch(await this.url, {
      headers: { Range: `bytes=${start}-${end - 1}` },
    });
    if (response.status !== PART_OF_FILE) {
      throw new Refusal('unreachable');
    }
    const bytes = new Uint8Array(await response.arrayBuffer());
    return { start, base64: fromByteArray(bytes) };
  }
}
