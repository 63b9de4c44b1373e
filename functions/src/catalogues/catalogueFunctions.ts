import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { runningServer } from '@server/runtime';
import { cadJobs } from './cadJobs';

export const runCadJob = onDocumentCreated(
  {
    document: `${cadJobs.name}/{id}`,
    memory: '4GiB',
    timeoutSeconds: 540,
    concurrency: 1,
  },
  async ({ params }) => {
    const { processCadJob } = await import('./processCadJob');
    await processCadJob(runningServer(), params.id);
  },
);
