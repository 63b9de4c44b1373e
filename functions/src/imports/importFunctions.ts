import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { runningServer } from '@server/runtime';
import { importJobs } from './importJobs';

export const runImportJob = onDocumentCreated(
  {
    document: `${importJobs.name}/{id}`,
    memory: '2GiB',
    timeoutSeconds: 540,
    concurrency: 1,
  },
  async ({ params }) => {
    const { processImportJob } = await import('./processImportJob');
    await processImportJob(runningServer(), params.id);
  },
);
