import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { StoredFile } from '@models/media/StoredFile';

export const EXPORT_SCOPES = ['user', 'organization'] as const;
export type ExportScope = (typeof EXPORT_SCOPES)[number];

export const DATA_EXPORT_LIMITS = { perDay: 5, retentionDays: 7 } as const;

/** A user's latest export of one scope. */
export interface DataExport {
  id: string;
  orgId: string;
  userId: string;
  scope: ExportScope;
  /** Differs for each request, so that the job of a replaced export stops. */
  runId: string;
  /** The ZIP files written so far. */
  volumes: StoredFile[];
  requestedAt: number;
  completedAt: number | null;
  failedAt?: number | null;
  expiresAt: number;
}

export const dataExports = defineCollection<DataExport>('dataExports');

export const exportsOfUser = defineQuery(dataExports, {
  where: ['orgId', 'userId'],
});

export const getExportId = (userId: string, scope: ExportScope): string =>
  `${userId}_${scope}`;

export const mayExport = ({ role }: Member, scope: ExportScope): boolean =>
  scope === 'user' || role === 'admin';
