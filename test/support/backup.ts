import { randomUUID } from 'node:crypto';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { cloneDeepWith } from 'es-toolkit';
import { afterAll } from 'vitest';
import { backUpOrganization } from '@server/backup/backUpOrganization';
import { restoreOrganization } from '@server/backup/restoreOrganization';
import { hashBytes } from '@server/media/upload';
import { openServer } from '@server/openServer';
import type { Server } from '@server/server';
import { isolatedDatabase } from './isolatedDatabase';
import type { Workshop } from './workshop';

const directory = mkdtempSync(path.join(tmpdir(), 'serialwright-backup-'));
afterAll(() => rmSync(directory, { recursive: true }));

/** An unused path that is deleted after the test file. */
export const createTemporaryPath = () => path.join(directory, randomUUID());

export const openEmptyServer = (adapters: Partial<Server> = {}) =>
  openServer({ db: isolatedDatabase(), ...adapters });

export async function createBackup(
  { server, orgId }: Pick<Workshop, 'server' | 'orgId'>,
  options = {},
) {
  const file = createTemporaryPath();
  const result = await backUpOrganization(server, { orgId, file, ...options });
  return { file, ...result };
}

/** Backs the workshop up, and restores it to `target`. */
export async function copyOrganization(
  workshop: Pick<Workshop, 'server' | 'orgId'>,
  target = openEmptyServer(),
) {
  const { file } = await createBackup(workshop);
  const result = await restoreOrganization(target, { file });
  return { server: target, ...result };
}

/** Every document by path. Bytes are replaced by their hash, which compares faster. */
export async function dumpDatabase({ db }: Server) {
  const collections = await db.listCollections();
  const snapshots = await Promise.all(collections.map(each => each.get()));
  return Object.fromEntries(
    snapshots
      .flatMap(({ docs }) => docs)
      .map(document => [
        document.ref.path,
        cloneDeepWith(document.data(), value =>
          Buffer.isBuffer(value) ? { sha256: hashBytes(value) } : undefined,
        ),
      ]),
  );
}
