import { on } from 'node:events';
import { Worker } from 'node:worker_threads';
import { Refusal } from '@models/common/Refusal';
import type { StageListener } from './cadProduct';
import type { ConvertedCad } from './convertCad';
import type { WorkerMessage } from './convertCad.worker';

/**
 * Runs `convertCad` in the built server. Open CASCADE blocks its thread and never returns memory,
 * so each file gets a thread that is terminated afterwards, or when `signal` aborts.
 */
export async function convertInThread(
  bytes: Uint8Array,
  onStage: StageListener,
  signal: AbortSignal,
): Promise<ConvertedCad> {
  const worker = new Worker(
    new URL('./convertCad.worker.js', import.meta.url),
    {
      workerData: bytes,
    },
  );
  try {
    for await (const event of on(worker, 'message', { signal })) {
      const message: WorkerMessage = event[0];
      if (message.type === 'converted') {
        return message.cad;
      }
      if (message.type === 'refused') {
        throw new Refusal(message.reason.code, message.reason.values);
      }
      onStage(message.stage);
    }
    throw new Error('The conversion thread ended without a result.');
  } finally {
    // Not awaited, so that the result is stored while the thread shuts down.
    worker.terminate();
  }
}
