import { onSchedule } from 'firebase-functions/v2/scheduler';
import { runningServer } from '@server/runtime';
import { runSweep } from './runSweep';

export const sweep = onSchedule(
  { schedule: 'every 1 minutes', timeoutSeconds: 300 },
  () => runSweep(runningServer()),
);
