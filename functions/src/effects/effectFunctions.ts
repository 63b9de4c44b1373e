import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { runningServer } from '@server/runtime';
import { deliverEffect } from './deliverEffect';
import { pendingEffects } from './effect';

export const deliverNewEffect = onDocumentCreated(
  // A reply's attachments are held in memory while it is sent.
  {
    document: `${pendingEffects.name}/{id}`,
    memory: '1GiB',
    concurrency: 20,
    timeoutSeconds: 110,
  },
  async ({ data }) => {
    if (data) {
      await deliverEffect(runningServer(), data.id);
    }
  },
);
