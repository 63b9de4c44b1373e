import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import { Piscina } from 'piscina';
import { loadSheet, type Sheet } from './layout/sheet';
import type { PdfFile } from './pdf/pdfFile';
import type { SheetRequest } from './sheets.worker';
import { UnreadableManualError } from './unreadableManual';

/** Built with the server. Run from its TypeScript source, the reader has none and uses one thread. */
const WORKER = new URL('./sheets.worker.js', import.meta.url);
const THREADS = Math.min(3, availableParallelism() - 1);
const IDLE_MS = 5000;
const MIN_THREADED_PAGES = 16;
/** Each thread needs its own copy of the file. */
const MAX_THREADED_BYTES = 32 * 1024 * 1024;
const BATCH_PAGES = 4;
const BATCHES_AHEAD = 6;

type Sheets = Promise<(Sheet | null)[]>;

/** Gives the pages of a manual, which are asked for in rising order. `last` is as far as it pays to load ahead. */
export type SheetSource = (page: number, last: number) => Promise<Sheet | null>;

let pool: Piscina<SheetRequest, Awaited<Sheets>> | undefined;

function threadedLoader(original: Uint8Array): (pages: number[]) => Sheets {
  const manualId = randomUUID();
  const bytes = new Uint8Array(new SharedArrayBuffer(original.length));
  bytes.set(original);
  return pages => {
    pool ??= new Piscina({
      filename: WORKER.href,
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: IDLE_MS,
    });
    return pool.run({ manualId, bytes, pages }).catch((cause: Error) => {
      // An error loses its class on the way between threads.
      const damaged = new UnreadableManualError('damaged', { cause });
      throw cause.message === damaged.message ? damaged : cause;
    });
  };
}

/** Loading pages is most of the work and needs no order, so spare cores do it ahead of the layout analysis. */
export function sheetSource(file: PdfFile, bytes: Uint8Array): SheetSource {
  const threaded =
    THREADS > 0 &&
    file.pageCount >= MIN_THREADED_PAGES &&
    bytes.length <= MAX_THREADED_BYTES &&
    existsSync(WORKER);
  const load = threaded
    ? threadedLoader(bytes)
    : async (pages: number[]) => pages.map(page => loadSheet(file, page));
  const size = threaded ? BATCH_PAGES : 1;
  const batchOf = (page: number) => Math.floor((page - 1) / size);
  const batches = new Map<number, Sheets>();

  function begin(batch: number): Sheets {
    const length = Math.min(size, file.pageCount - batch * size);
    const sheets = load(
      Array.from({ length }, (_, index) => batch * size + index + 1),
    );
    // A failure is reported when its page's turn comes.
    sheets.catch(() => undefined);
    return sheets;
  }

  return async (page, last) => {
    const current = batchOf(page);
    const furthest = threaded
      ? Math.min(current + BATCHES_AHEAD, batchOf(last))
      : current;
    for (let batch = current; batch <= furthest; batch++) {
      batches.set(batch, batches.get(batch) ?? begin(batch));
    }
    batches.delete(current - 1);
    return (await batches.get(current))?.[(page - 1) % size] ?? null;
  };
}
