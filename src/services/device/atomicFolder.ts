import {
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { Mutex } from 'async-mutex';
import { v4 as uuid } from 'uuid';
import { checkedPath } from './storagePath';

// iOS cannot move a file onto another. A finished file therefore waits under
// this suffix while the old one is deleted, and whoever finds it after a kill
// completes the swap.
const INCOMING = '.incoming';

type FileWork<T> = (file: string) => Promise<T>;

/** A private folder on the phone whose files are replaced whole or not at all. */
export class AtomicFolder {
  private readonly root: string;
  private readonly turns = new Mutex();

  constructor(name: string) {
    this.root = `${DocumentDirectoryPath}/${name}`;
  }

  /** Runs `read` on the stored file, or gives null if there is none. */
  open<T>(path: string, read: FileWork<T>): Promise<T | null> {
    return this.turns.runExclusive(async () => {
      const file = this.locate(path);
      await completeSwap(file);
      return (await exists(file)) ? read(file) : null;
    });
  }

  /** Stores what `fill` writes to a draft. Later calls wait for it. */
  replace(path: string, fill: FileWork<void>): Promise<void> {
    return this.turns.runExclusive(() =>
      withDraft(fill, draft => this.adopt(draft, path)),
    );
  }

  /** Like `replace`, for a `fill` too slow for other calls to wait on. */
  replaceWhenFilled(path: string, fill: FileWork<void>): Promise<void> {
    return withDraft(fill, draft =>
      this.turns.runExclusive(() => this.adopt(draft, path)),
    );
  }

  list(folder: string): Promise<string[]> {
    return this.turns.runExclusive(async () => {
      if (!(await exists(this.locate(folder)))) {
        return [];
      }
      const paths = await this.pathsBelow(checkedPath(folder));
      return [...new Set(paths.map(withoutIncoming))].sort();
    });
  }

  remove(pathOrFolder: string): Promise<void> {
    return this.turns.runExclusive(async () => {
      const file = this.locate(pathOrFolder);
      await deleteIfPresent(file);
      await deleteIfPresent(file + INCOMING);
    });
  }

  private locate(path: string): string {
    return `${this.root}/${checkedPath(path)}`;
  }

  private async adopt(draft: string, path: string): Promise<void> {
    const file = this.locate(path);
    await mkdir(file.slice(0, file.lastIndexOf('/')), {
      NSURLIsExcludedFromBackupKey: true,
    });
    await completeSwap(file);
    await moveFile(draft, file + INCOMING);
    await completeSwap(file);
  }

  private async pathsBelow(folder: string): Promise<string[]> {
    const entries = await readDir(this.locate(folder));
    const paths = await Promise.all(
      entries.map(entry => {
        const path = `${folder}/${entry.name}`;
        return entry.isDirectory() ? this.pathsBelow(path) : [path];
      }),
    );
    return paths.flat();
  }
}

async function withDraft(
  fill: FileWork<void>,
  adopt: FileWork<void>,
): Promise<void> {
  const draft = `${TemporaryDirectoryPath}/${uuid()}`;
  try {
    await fill(draft);
    await adopt(draft);
  } catch (error) {
    await deleteIfPresent(draft);
    throw error;
  }
}

async function completeSwap(file: string): Promise<void> {
  if (await exists(file + INCOMING)) {
    await deleteIfPresent(file);
    await moveFile(file + INCOMING, file);
  }
}

export async function deleteIfPresent(file: string): Promise<void> {
  if (await exists(file)) {
    await unlink(file);
  }
}

function withoutIncoming(path: string): string {
  return path.endsWith(INCOMING) ? path.slice(0, -INCOMING.length) : path;
}
