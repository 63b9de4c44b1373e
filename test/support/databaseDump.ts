import { chunk } from 'es-toolkit';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';

/** `this[key]` is the value before its own `toJSON`. */
function encodeValue(this: object, key: string, value: unknown) {
  if (Buffer.isBuffer(this[key])) {
    return { $bytes: this[key].toString('base64') };
  }
  return this[key] instanceof Timestamp ? { $date: this[key].toDate() } : value;
}

function decodeValue(_key: string, value) {
  if (value?.$bytes !== undefined) {
    return Buffer.from(value.$bytes, 'base64');
  }
  return value?.$date ? new Date(value.$date) : value;
}

/** One line of JSON per document: `[collection, id, fields]`. */
export async function createDump(db: Firestore) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map(each => each.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .map(document => [document.ref.parent.id, document.id, document.data()])
    .map(row => `${JSON.stringify(row, encodeValue)}\n`)
    .join('');
}

export const parseDump = (dump: string) =>
  dump
    .trim()
    .split('\n')
    .map(line => JSON.parse(line, decodeValue))
    .map(([collection, id, fields]) => ({ collection, id, fields }));

export async function loadDump(db: Firestore, dump: string) {
  for (const documents of chunk(parseDump(dump), 500)) {
    const batch = db.batch();
    for (const { collection, id, fields } of documents) {
      batch.create(db.collection(collection).doc(id), fields);
    }
    await batch.commit();
  }
}
