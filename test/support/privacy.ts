import { buffer } from 'node:stream/consumers';
import { Uint8ArrayReader, ZipReader } from '@zip.js/zip.js';
import { dataExports, getExportId } from '@models/privacy/DataExport';
import {
  erasePerson,
  requestDataExport,
  requestDeletion,
} from '@models/privacy/PrivacyOperations';
import { deliverEffect } from '@server/effects/deliverEffect';
import { pendingEffects } from '@server/effects/effect';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import type { Actor } from '../../dev/sample/actors';
import { loadRecord } from './orders';
import { listRecords } from './serviceMailbox';
import type { Workshop } from './workshop';

/** Delivers the effects of `kind`, and those that they add, in a database without triggers. */
export async function drainEffects(
  workshop: Workshop,
  kind: string,
  server = workshop.server,
) {
  const deliveredIds: string[] = [];
  for (;;) {
    const effects = await listRecords(workshop, pendingEffects);
    const effect = effects.find(({ task }) => task.kind === kind);
    if (!effect) {
      return deliveredIds.length;
    }
    if (deliveredIds.includes(effect.id)) {
      throw new Error(`The ${kind} effect ${effect.id} failed.`);
    }
    deliveredIds.push(effect.id);
    await deliverEffect(server, effect.id);
  }
}

/** Its clock advances with each call, so that a job needs several time slices. */
export function createFastClockServer({ server }: Workshop) {
  let now = Date.now();
  return { ...server, now: () => (now += 4000) };
}

export async function confirmErasure(
  { admin }: Workshop,
  user: Actor,
  options: { includeTypedText?: boolean } = {},
) {
  await user.run(requestDeletion, {});
  await admin.run(erasePerson, { personId: user.id, ...options });
}

export async function eraseUser(...args: Parameters<typeof confirmErasure>) {
  await confirmErasure(...args);
  await drainEffects(args[0], 'erasure');
}

const serializeValue = (value: unknown): string =>
  value && typeof value === 'object' && !Buffer.isBuffer(value)
    ? Object.entries(value).flat().map(serializeValue).join('\n')
    : String(value);

/** The paths of the documents, in any collection, that hold one of `terms` in a key, string or byte field. */
export async function searchDatabase({ server }: Workshop, terms: string[]) {
  const collections = await server.db.listCollections();
  const snapshots = await Promise.all(collections.map(each => each.get()));
  return snapshots
    .flatMap(({ docs }) => docs)
    .filter(document => {
      const text = serializeValue([document.id, document.data()]).toLowerCase();
      return terms.some(term => text.includes(term.toLowerCase()));
    })
    .map(({ ref }) => ref.path);
}

/** The content of each entry, by path. */
export async function unzip(bytes: Uint8Array) {
  const reader = new ZipReader(new Uint8ArrayReader(new Uint8Array(bytes)), {
    useWebWorkers: false,
    checkSignature: true,
  });
  const contents: Record<string, Buffer> = {};
  for (const entry of await reader.getEntries()) {
    contents[entry.filename] = Buffer.from(await entry.arrayBuffer());
  }
  return contents;
}

export const listExportedRecords = (
  entries: Record<string, Buffer>,
  collectionName: string,
) =>
  Object.entries(entries)
    .filter(([path]) => path.startsWith(`records/${collectionName}-`))
    .flatMap(([, bytes]) => JSON.parse(String(bytes)));

/** Runs an export to its end, and unpacks all its volumes into one map. */
export async function exportData(
  workshop: Workshop,
  user: Actor,
  scope: 'user' | 'organization',
  server = workshop.server,
) {
  await user.run(requestDataExport, { scope });
  await drainEffects(workshop, 'dataExport', server);
  const id = getExportId(user.id, scope);
  const { volumes } = await loadRecord(workshop, dataExports, id);
  const entries: Record<string, Buffer> = {};
  for (const { key } of volumes) {
    const upload = await loadRecord(workshop, uploads, key);
    const bytes = await buffer(readBytes(server, upload));
    Object.assign(entries, await unzip(bytes));
  }
  return { volumes, entries, text: Object.values(entries).join('\n') };
}
