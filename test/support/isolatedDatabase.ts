import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { initializeApp } from 'firebase-admin/app';
import { type Firestore, getFirestore } from 'firebase-admin/firestore';

/** An empty database where no trigger fires, and a sweep at another time disturbs no other test. */
export function isolatedDatabase() {
  const projectId = `demo-${randomUUID().slice(0, 8)}`;
  return getFirestore(initializeApp({ projectId }, projectId));
}

/** Deletes every document of an isolated database, which frees the emulator's memory. */
export async function clearDatabase(db: Firestore) {
  const { projectId } = db.toJSON() as { projectId: string };
  const response = await fetch(
    `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
    { method: 'DELETE' },
  );
  assert.equal(response.status, 200);
}
