import type { Subject } from '@server/pipeline/subject';
import { bundleHandler } from './bundleHandler';
import { buildPendingBundles } from './bundles';

export const prefetch: Subject = {
  handlers: [bundleHandler],
  sweeps: [buildPendingBundles],
};
