import type { PartRow } from '@models/imports/ImportPreview';
import { PART_LIMITS } from '@models/parts/Part';
import { findPartByNumber, upsertParts } from '@server/parts/saveParts';
import type { ImportTarget } from './importTarget';

export const partTarget: ImportTarget<PartRow> = {
  batchSize: PART_LIMITS.batchSize,

  findStored: (context, { number }) => findPartByNumber(context, number),

  async addRows(context, rows) {
    const newParts = rows.map(({ stock, ...fields }) => ({
      ...fields,
      onHand: stock ?? 0,
    }));
    const added = await upsertParts(context, newParts, 'import');
    return added.map(({ partId }) => partId);
  },
};
