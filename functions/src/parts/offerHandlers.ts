import { machines } from '@models/machines/Machine';
import { partOfferSchema, parts } from '@models/parts/Part';
import { findPartOffer, getPartOffers } from '@models/parts/PartOperations';
import { requireModule } from '@server/machines/loadMachine';
import { type Context, loadVisible } from '@server/pipeline/context';
import { handle, type Read } from '@server/pipeline/handler';
import { findPartByNumber } from './saveParts';

async function requirePartsAccess(
  context: Context,
  machineId: string,
): Promise<void> {
  const machine = await loadVisible(context, machines, machineId);
  await requireModule(context, machine, 'parts');
}

// Parsing strips the fields that only staff may know.
export const offerHandlers = [
  handle(getPartOffers, {
    reads: ({ machineId, partIds }) => [
      [machines, machineId],
      ...partIds.map((id): Read => [parts, id]),
    ],
    async apply(context, { machineId, partIds }) {
      await requirePartsAccess(context, machineId);
      return partIds
        .map(id => context.work.current(parts, id))
        .filter(part => part?.orgId === context.caller.orgId)
        .map(part => partOfferSchema.parse(part));
    },
  }),

  handle(findPartOffer, {
    reads: ({ machineId }) => [[machines, machineId]],
    async apply(context, { machineId, number }) {
      await requirePartsAccess(context, machineId);
      const part = await findPartByNumber(context, number);
      return part && partOfferSchema.parse(part);
    },
  }),
];
