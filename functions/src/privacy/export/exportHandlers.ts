import { randomUUID } from 'node:crypto';
import { Refusal } from '@models/common/Refusal';
import { DAY } from '@models/common/Time';
import {
  DATA_EXPORT_LIMITS,
  type DataExport,
  dataExports,
  getExportId,
  mayExport,
} from '@models/privacy/DataExport';
import { requestDataExport } from '@models/privacy/PrivacyOperations';
import { addEffect } from '@server/effects/effect';
import { discardUpload } from '@server/media/attachments';
import type { Attempt } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { tryToSpend } from '@server/pipeline/rateLimit';
import type { FileAccess } from '@server/pipeline/subject';
import { SCAN_START, type ScanCursor } from '../scan';

/** Writes one ZIP file of an export. */
export interface ExportTask {
  kind: 'dataExport';
  exportId: string;
  runId: string;
  volumeIndex: number;
  cursor: ScanCursor;
}

export async function discardVolumes(
  attempt: Attempt,
  { volumes }: DataExport,
): Promise<void> {
  await Promise.all(volumes.map(({ key }) => discardUpload(attempt, key)));
}

export const exportHandler = handle(requestDataExport, {
  async apply(context, { scope }) {
    const { work, caller, now } = context;
    if (!mayExport(caller, scope)) {
      throw new Refusal('forbidden');
    }
    const { perDay, retentionDays } = DATA_EXPORT_LIMITS;
    const id = getExportId(caller.id, scope);
    const [previous, isWithinLimit] = await Promise.all([
      work.get(dataExports, id),
      tryToSpend(context, { key: `${id}_export`, most: perDay, perMs: DAY }),
    ]);
    if (!isWithinLimit) {
      throw new Refusal('tooManyExports', { limit: perDay });
    }
    if (previous) {
      await discardVolumes(context, previous);
    }
    const runId = randomUUID();
    work.put(dataExports, {
      id,
      orgId: caller.orgId,
      userId: caller.id,
      scope,
      runId,
      volumes: [],
      requestedAt: now,
      completedAt: null,
      failedAt: null,
      expiresAt: now + retentionDays * DAY,
    });
    addEffect(context, {
      kind: 'dataExport',
      exportId: id,
      runId,
      volumeIndex: 0,
      cursor: SCAN_START,
    });
    return null;
  },
});

export const checkExportAccess: FileAccess = async (
  { work, caller, now },
  exportId,
) => {
  const dataExport = await work.get(dataExports, exportId);
  if (
    dataExport?.userId !== caller.id ||
    !mayExport(caller, dataExport.scope) ||
    dataExport.expiresAt <= now
  ) {
    throw new Refusal('notFound');
  }
};
