import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { getFirestore } from 'firebase-admin/firestore';

/** An empty database where no trigger fires, and a sweep at another time disturbs no other test. */
export function isolatedDatabase() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}
