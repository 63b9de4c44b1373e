import { onSchedule } from 'firebase-functions/v2/scheduler';
import { runningServer } from '@server/runtime';
import { runSweep } from './runSweep';

export const sweep = onSchedule(
  // It parses mail from up to eight mailboxes at once.
  { schedule: 'every 1 minutes', memory: '2GiB', timeoutSeconds: 300 },
  () => runSweep(runningServer()),
);
