import { defineCollection } from '@models/common/Collection';
import { defineQuery } from '@models/common/Query';
import type { RefusalReason } from '@models/common/Refusal';
import type { StoredFile } from '@models/media/StoredFile';
import type { ModelRecord } from './Catalogue';

export const CONVERSION_STAGES = [
  'queued',
  'reading',
  'meshing',
  'packing',
] as const;
export type ConversionStage = (typeof CONVERSION_STAGES)[number];

/** The conversion of a model's latest CAD file. */
export interface CadConversion extends ModelRecord {
  /** Nobody can download it, and it is deleted when the conversion ends. */
  file: StoredFile;
  state: ConversionStage | 'done' | 'failed';
  failure: RefusalReason | null;
  /** The only job that may commit. Null once the conversion has ended. */
  jobId: string | null;
  lostJobCount: number;
  /** The end of the job's lease. */
  dueAt: number | null;
}

export const cadConversions = defineCollection<CadConversion>(
  'cadConversions',
  { unindexed: ['file', 'failure'] },
);

export const conversionsByModel = defineQuery(cadConversions, {
  where: ['orgId', 'modelId'],
});

export const conversionsByDueTime = defineQuery(cadConversions, {
  where: [],
  orderBy: 'dueAt',
});
