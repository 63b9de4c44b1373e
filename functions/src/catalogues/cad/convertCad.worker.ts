// Each conversion loads this module graph anew, so it imports es-toolkit by category and avoids zod.
import { parentPort, workerData } from 'node:worker_threads';
import type { ConversionStage } from '@models/catalogues/CadConversion';
import { Refusal, type RefusalReason } from '@models/common/Refusal';
import { convertCad, type ConvertedCad } from './convertCad';

export type WorkerMessage =
  | { type: 'stage'; stage: ConversionStage }
  | { type: 'converted'; cad: ConvertedCad }
  | { type: 'refused'; reason: RefusalReason };

const postMessage = (message: WorkerMessage): void =>
  parentPort?.postMessage(message);

convertCad(workerData, stage => postMessage({ type: 'stage', stage })).then(
  cad => postMessage({ type: 'converted', cad }),
  error => {
    if (!(error instanceof Refusal)) {
      throw error;
    }
    postMessage({ type: 'refused', reason: error.reason });
  },
);
