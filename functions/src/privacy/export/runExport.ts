import { randomUUID } from 'node:crypto';
import { type Member, memberOf, users } from '@models/accounts/User';
import { MAX_FILE_BYTES } from '@models/media/StoredFile';
import {
  type DataExport,
  dataExports,
  mayExport,
} from '@models/privacy/DataExport';
import { addEffect } from '@server/effects/effect';
import { discardUpload } from '@server/media/attachments';
import { selectStore } from '@server/media/fileBytes';
import { newUpload, type Upload } from '@server/media/upload';
import { storeStream } from '@server/media/uploadStream';
import { atomically } from '@server/pipeline/atomically';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { discardVolumes, type ExportTask } from './exportHandlers';
import { ORGANIZATION_SOURCES } from './organizationSources';
import { USER_SOURCES } from './userSources';
import { VOLUME_BYTES, writeVolume } from './writeVolume';

// docs/privacy.md specifies this format. An incompatible change needs a new version.
const FORMAT = { format: 'serialwright-data', version: 1 };

const SOURCES = { user: USER_SOURCES, organization: ORGANIZATION_SOURCES };

/** Null if the export was replaced, erased or has failed, or another delivery of `task` has stored its volume. */
async function findPendingExport(
  work: UnitOfWork,
  { exportId, runId, volumeIndex }: ExportTask,
): Promise<DataExport | null> {
  const dataExport = await work.get(dataExports, exportId);
  const isPending =
    dataExport?.runId === runId &&
    !dataExport.failedAt &&
    dataExport.volumes.length === volumeIndex;
  return isPending ? dataExport : null;
}

/** Deletes an export whose user has since lost the right to it, and then returns null. */
const loadAuthorizedExport = (
  server: Server,
  task: ExportTask,
): Promise<{ dataExport: DataExport; member: Member } | null> =>
  atomically(server.db, async work => {
    const dataExport = await findPendingExport(work, task);
    if (!dataExport) {
      return null;
    }
    const user = await work.get(users, dataExport.userId);
    const member = user && memberOf(user);
    if (member && mayExport(member, dataExport.scope)) {
      return { dataExport, member };
    }
    await discardVolumes({ server, work, now: server.now() }, dataExport);
    work.remove(dataExports, dataExport.id);
    return null;
  });

function createVolumeUpload(
  server: Server,
  { id, scope, requestedAt, expiresAt }: DataExport,
  member: Member,
  volumeNumber: number,
): Upload {
  const file = {
    key: randomUUID(),
    name: `serialwright-${scope}-${volumeNumber}.zip`,
    contentType: 'application/zip',
    size: MAX_FILE_BYTES,
  };
  return {
    ...newUpload(member, file, selectStore(server), requestedAt),
    // An almost full volume, one more file, and the ZIP headers.
    size: 2 * VOLUME_BYTES + MAX_FILE_BYTES,
    holder: { collection: dataExports.name, id },
    purgeAt: expiresAt,
  };
}

export async function runExport(
  server: Server,
  task: ExportTask,
): Promise<void> {
  const authorized = await loadAuthorizedExport(server, task);
  if (!authorized) {
    return;
  }
  const { dataExport, member } = authorized;
  const { scope, orgId, requestedAt } = dataExport;
  const volumeNumber = task.volumeIndex + 1;
  const { file, result: cursor } = await storeStream(
    server,
    createVolumeUpload(server, dataExport, member, volumeNumber),
    sink =>
      writeVolume(sink, {
        server,
        member,
        sources: SOURCES[scope],
        cursor: task.cursor,
        volumeNumber,
        manifest: { ...FORMAT, scope, orgId, requestedAt },
      }),
  );
  await atomically(server.db, async work => {
    const now = server.now();
    const current = await findPendingExport(work, task);
    if (!current) {
      await discardUpload({ work, now }, file.key);
      return;
    }
    work.put(dataExports, {
      ...current,
      volumes: [...current.volumes, file],
      completedAt: cursor ? null : now,
    });
    if (cursor) {
      addEffect(
        { work, now, caller: member },
        { ...task, volumeIndex: task.volumeIndex + 1, cursor },
      );
    }
  });
}

export const failExport = (server: Server, task: ExportTask): Promise<void> =>
  atomically(server.db, async work => {
    const dataExport = await findPendingExport(work, task);
    if (dataExport) {
      const now = server.now();
      await discardVolumes({ server, work, now }, dataExport);
      work.put(dataExports, { ...dataExport, volumes: [], failedAt: now });
    }
  });
