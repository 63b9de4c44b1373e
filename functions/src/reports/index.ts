import type { Subject } from '@server/pipeline/subject';
import { compactPendingRows } from './compaction';
import { reportHandler } from './reportHandler';

export const reports: Subject = {
  handlers: [reportHandler],
  sweeps: [compactPendingRows],
};
