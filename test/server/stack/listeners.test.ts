import { randomUUID } from 'node:crypto';
import { deleteApp, initializeApp } from 'firebase/app';
import {
  connectFirestoreEmulator,
  doc,
  getFirestore,
  onSnapshot,
} from 'firebase/firestore';
import { beforeEach, describe, expect, onTestFinished, test, vi } from 'vitest';
import { loopbackUrl } from '../../../dev/stack/addresses';
import { ListenTarget } from '../../../dev/stack/listenTarget';
import { stack } from '../../support/stack';

// Other test files scan every collection of the stack's own project.
const projectId = 'demo-listeners';
const ROOT = `projects/${projectId}/databases/(default)/documents`;

const getEmulatorUrl = () => loopbackUrl(stack().firestore.port);

/** Creates the documents in one commit, and returns their versions. */
async function createDocuments(paths: string[]) {
  const names = paths.map(path => `${ROOT}/${path}`);
  const response = await fetch(`${getEmulatorUrl()}/v1/${ROOT}:commit`, {
    method: 'POST',
    headers: { Authorization: 'Bearer owner' },
    body: JSON.stringify({ writes: names.map(name => ({ update: { name } })) }),
  });
  const { commitTime } = await response.json();
  return names.map(name => ({ name, updateTime: commitTime }));
}

/** Listens through the proxy, without rules. Maps each path to whether its document exists. */
function listenToDocuments(paths: string[]) {
  const { firestoreProxy } = stack();
  const app = initializeApp({ projectId }, randomUUID());
  onTestFinished(() => deleteApp(app));
  const db = getFirestore(app);
  connectFirestoreEmulator(db, firestoreProxy.host, firestoreProxy.port, {
    mockUserToken: 'owner',
  });
  const existence = new Map<string, boolean>();
  for (const path of paths) {
    const unsubscribe = onSnapshot(doc(db, path), snapshot =>
      existence.set(path, snapshot.exists()),
    );
    onTestFinished(unsubscribe);
  }
  return () => [...existence.values()];
}

test('every listener sees the creation of its document in a shared commit', async () => {
  const paths = [1, 2, 3].map(() => `items/${randomUUID()}`);
  const getExistence = listenToDocuments(paths);
  await expect.poll(getExistence).toEqual([false, false, false]);

  await createDocuments(paths);

  await expect.poll(getExistence).toEqual([true, true, true]);
});

/** Returns the `onMissedWrite` of a listener whose first result is `documents`. */
function receiveFirstResult(target, documents) {
  const onMissedWrite = vi.fn();
  const listener = new ListenTarget(target, getEmulatorUrl(), onMissedWrite);
  for (const document of documents) {
    listener.recordResponse({ documentChange: { document } });
  }
  listener.recordResponse({ targetChange: { targetChangeType: 'CURRENT' } });
  return onMissedWrite;
}

describe.each(['document', 'query'])('the first result of a %s', kind => {
  let target, documents;
  beforeEach(async () => {
    const collectionId = randomUUID();
    documents = await createDocuments([`${collectionId}/only`]);
    const structuredQuery = { from: [{ collectionId }] };
    target =
      kind === 'query'
        ? { query: { parent: ROOT, structuredQuery } }
        : { documents: { documents: [documents[0].name] } };
  });

  test('is reported if it lacks a write', async () => {
    const onMissedWrite = receiveFirstResult(target, []);

    await expect.poll(() => onMissedWrite).toHaveBeenCalledOnce();
  });

  test('is not reported if it is current', async () => {
    const onMissedWrite = receiveFirstResult(target, documents);

    // A later listener's report marks the end of this one's check.
    const onLaterMissedWrite = receiveFirstResult(target, []);
    await expect.poll(() => onLaterMissedWrite).toHaveBeenCalled();
    expect(onMissedWrite).not.toHaveBeenCalled();
  });
});
