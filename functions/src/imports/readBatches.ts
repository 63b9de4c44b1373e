import type { Firestore } from 'firebase-admin/firestore';
import { batchesOfImport, type ImportBatch } from '@models/imports/ImportRun';
import { readPages } from '@server/pipeline/runQuery';

const PAGE_SIZE = 100;

export async function readBatches(
  db: Firestore,
  filter: { orgId: string; importId: string; hasRejections?: true },
): Promise<ImportBatch[]> {
  const batches: ImportBatch[] = [];
  for await (const page of readPages(db, {
    ...batchesOfImport(filter),
    pageSize: PAGE_SIZE,
  })) {
    batches.push(...page);
  }
  return batches;
}
