import { init, type Functions } from '@embedpdf/pdfium';

type Calls = Record<
  keyof Functions | 'malloc' | 'free',
  (...args: number[]) => number
>;

export const SCRATCH_BYTES = 512;

export interface Engine {
  /** The WebAssembly exports; the package's wrappers cost ten times as much per character. */
  calls: Calls;
  /** Its views are replaced whenever the memory grows, so never keep one. */
  memory: Awaited<ReturnType<typeof init>>['pdfium'];
  /** Address of a few bytes that receive the results of calls. */
  scratch: number;
}

let shared: Promise<Engine> | null = null;

async function start(): Promise<Engine> {
  const { pdfium: memory, PDFiumExt_Init } = await init({});
  PDFiumExt_Init();
  const calls = memory.wasmExports as Calls;
  return { calls, memory, scratch: calls.malloc(SCRATCH_BYTES) };
}

export function loadEngine(): Promise<Engine> {
  shared ??= start();
  return shared;
}

/** After a crash its memory cannot be trusted, so the next document gets a new one. */
export function discardEngine(): void {
  shared = null;
}

export const scratchFloat = (engine: Engine, index: number): number =>
  engine.memory.HEAPF32[engine.scratch / 4 + index] ?? 0;

export const scratchDouble = (engine: Engine, index: number): number =>
  engine.memory.HEAPF64[engine.scratch / 8 + index] ?? 0;

export const scratchInteger = (engine: Engine, index: number): number =>
  engine.memory.HEAP32[engine.scratch / 4 + index] ?? 0;
