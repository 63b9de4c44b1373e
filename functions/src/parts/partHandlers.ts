import { Refusal } from '@models/common/Refusal';
import { type PartFields, parts } from '@models/parts/Part';
import {
  addPart,
  countPart,
  editPart,
  restockPart,
} from '@models/parts/PartOperations';
import { fillBackorders } from '@server/orders/backorders';
import { type Context, loadInOrganization } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import {
  findPartByNumber,
  requireStockModule,
  savePart,
  setOnHand,
} from './saveParts';
import { getLoadedPart, recordMovement } from './stock';

const getPartReads = ({ partId }: { partId: string }): Read[] => [
  [parts, partId],
];

async function requireEditablePart(
  context: Context,
  partId: string,
): Promise<void> {
  await requireStockModule(context);
  await loadInOrganization(context, parts, partId);
}

async function requireFreeNumber(
  context: Context,
  { number, partId }: PartFields & { partId?: string },
): Promise<void> {
  const holder = await findPartByNumber(context, number);
  if (holder && holder.id !== partId) {
    throw new Refusal('duplicatePartNumber', { number });
  }
}

export const partHandlers = [
  handle(addPart, {
    async apply(context, fields) {
      await Promise.all([
        requireStockModule(context),
        requireFreeNumber(context, fields),
      ]);
      const { id } = savePart(context, null, fields);
      await setOnHand(context, id, fields.onHand, { reason: 'opening' });
      return { partId: id };
    },
  }),

  handle(editPart, {
    reads: getPartReads,
    async apply(context, fields) {
      await Promise.all([
        requireEditablePart(context, fields.partId),
        requireFreeNumber(context, fields),
      ]);
      savePart(context, getLoadedPart(context, fields.partId), fields);
      return { partId: fields.partId };
    },
  }),

  handle(restockPart, {
    reads: getPartReads,
    async apply(context, { partId, quantity, note }) {
      await requireEditablePart(context, partId);
      recordMovement(context, partId, { reason: 'restock', quantity, note });
      await fillBackorders(context, partId);
      return null;
    },
  }),

  handle(countPart, {
    reads: getPartReads,
    async apply(context, { partId, quantity, note }) {
      await requireEditablePart(context, partId);
      await setOnHand(context, partId, quantity, { reason: 'count', note });
      return null;
    },
  }),
];
