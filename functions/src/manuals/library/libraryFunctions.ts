import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { runningServer } from '@server/runtime';
import { indexJobs } from './indexing/jobs';
import { runJob } from './indexing/runJob';

export const runIndexJob = onDocumentCreated(
  {
    document: `${indexJobs.name}/{id}`,
    memory: '2GiB',
    timeoutSeconds: 540,
    // A file that exhausts an instance must not take other files down with it.
    concurrency: 1,
  },
  async ({ data }) => {
    if (data) {
      await runJob(runningServer(), data.id);
    }
  },
);
