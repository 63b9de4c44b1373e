import { Refusal } from '@models/common/Refusal';
import {
  beginUpload,
  linkToMedia,
  removeUpload,
} from '@models/media/MediaOperations';
import { loadInOrganization } from '@server/pipeline/context';
import { handle, type Handler, type Read } from '@server/pipeline/handler';
import type { FileAccess, Subject } from '@server/pipeline/subject';
import { forEachDue } from '@server/sweep/forEachDue';
import { discardUpload, purgeUpload } from './attachments';
import { requirePartStore, selectStore } from './fileBytes';
import { signedPath } from './signedPaths';
import { missingParts, newUpload, uploads, uploadsByPurgeTime } from './upload';

const reads = ({ key }: { key: string }): Read[] => [[uploads, key]];

const beginHandler = handle(beginUpload, {
  reads,
  async apply({ server, work, caller, now }, file) {
    const begun = await work.get(uploads, file.key);
    const upload = begun ?? newUpload(caller, file, selectStore(server), now);
    if (
      upload.uploaderId !== caller.id ||
      upload.size !== file.size ||
      upload.discarded
    ) {
      throw new Refusal('uploadUnavailable');
    }
    requirePartStore(server, upload);
    if (!begun) {
      work.put(uploads, upload);
    }
    return {
      path: signedPath(server, 'write', file.key),
      missingParts: missingParts(upload),
    };
  },
});

const removeHandler = handle(removeUpload, {
  reads,
  async apply(context, { key }) {
    const upload = await context.work.get(uploads, key);
    if (upload && (upload.uploaderId !== context.caller.id || upload.holder)) {
      throw new Refusal('uploadUnavailable');
    }
    await discardUpload(context, key);
    return null;
  },
});

const linkHandler = (fileAccess: Map<string, FileAccess>): Handler =>
  handle(linkToMedia, {
    reads,
    async apply(context, { key }) {
      const upload = await loadInOrganization(context, uploads, key);
      const { holder, uploaderId, discarded } = upload;
      const checkHolder = holder && fileAccess.get(holder.collection);
      const hasWayIn = holder ? checkHolder : uploaderId === context.caller.id;
      if (!hasWayIn || discarded || missingParts(upload).length > 0) {
        throw new Refusal('notFound');
      }
      if (holder && checkHolder) {
        await checkHolder(context, holder.id, key);
      }
      requirePartStore(context.server, upload);
      return {
        path: signedPath(context.server, 'read', key),
      };
    },
  });

/** A file is open to those who may read the record that holds it, as its subject decides. */
export function mediaFor(holders: Subject[]): Subject {
  const fileAccess = new Map(
    holders.flatMap(subject => Object.entries(subject.fileAccess ?? {})),
  );
  return {
    handlers: [beginHandler, removeHandler, linkHandler(fileAccess)],
    sweeps: [
      server =>
        forEachDue(server, uploadsByPurgeTime, ({ id }) =>
          purgeUpload(server, id),
        ),
    ],
  };
}
