import { MINUTE } from '@models/common/Time';
import type { StoredFile } from '@models/media/StoredFile';
import {
  type DataExport,
  type ExportScope,
  exportsOfUser,
} from '@models/privacy/DataExport';
import { requestDataExport } from '@models/privacy/PrivacyOperations';
import { useList } from '@viewmodels/common/LiveViewModel';
import {
  type Task,
  useOperation,
  useTask,
} from '@viewmodels/common/OperationViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { useServerFileSharing } from '@viewmodels/media/ServerFileViewModel';

export function useDataExport(scope: ExportScope): {
  /** The user's latest export, unless it has expired. */
  latest: DataExport | null;
  busy: boolean;
  error: string | undefined;
  requestExport(): void;
} {
  const { id: userId, orgId } = useMember();
  const now = useNow(MINUTE);
  const { items, phase } = useList(exportsOfUser({ orgId, userId }));
  const { run, busy, error } = useOperation(requestDataExport);
  return {
    latest:
      items.find(item => item.scope === scope && item.expiresAt > now) ?? null,
    busy: busy || phase === 'loading',
    error,
    requestExport: () => run({ scope }),
  };
}

/** The server keeps the volume until it expires, so a failed download can be repeated. */
export const useVolumeDownload = (): Task<[StoredFile], void> =>
  useTask(useServerFileSharing('data-export', { keepOnServer: true }));
