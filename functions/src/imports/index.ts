import type { Subject } from '@server/pipeline/subject';
import { importHandlers } from './importHandlers';
import { sweepImports } from './sweepImports';

export const imports: Subject = {
  handlers: importHandlers,
  sweeps: [sweepImports],
};
