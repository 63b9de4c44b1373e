import { onDocumentCreated } from 'firebase-functions/v2/firestore';
import { runningServer } from '@server/runtime';
import { deliverEffect } from './deliverEffect';
import { pendingEffects } from './effect';

export const deliverNewEffect = onDocumentCreated(
  `${pendingEffects.name}/{id}`,
  async ({ data }) => {
    if (data) {
      await deliverEffect(runningServer(), data.id);
    }
  },
);
