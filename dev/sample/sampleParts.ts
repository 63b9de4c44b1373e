import { randomUUID } from 'node:crypto';
import { DAY } from '@models/common/Time';
import { submitOrder, updateOrder } from '@models/orders/OrderOperations';
import { addPart } from '@models/parts/PartOperations';
import type { Actor } from './actors';
import type { SampleMachine } from './sampleTickets';

const SAMPLE_PARTS = [
  { number: 'BF-2040', name: 'Tank breather', price: '18.90', onHand: 24 },
  { number: 'SK-0310', name: 'Ram seal kit', price: '186.00', onHand: 2 },
  { number: 'PS-0250', name: 'Pressure sensor', price: '129.50', onHand: 6 },
  { number: 'HP-7100', name: 'Axial piston pump', price: null, onHand: 0 },
];

/** Adds the parts, a shipped order for the first and a backorder for the second. */
export async function addSampleParts(
  agent: Actor,
  { operator, machineId }: SampleMachine,
): Promise<void> {
  const atDaysAgo = (days: number) => ({ at: Date.now() - days * DAY });
  const lines = await Promise.all(
    SAMPLE_PARTS.map(async fields => {
      const currency = fields.price && 'EUR';
      const { partId } = await agent.run(
        addPart,
        { ...fields, currency },
        atDaysAgo(20),
      );
      return { partId, price: fields.price, currency, quantity: 3 };
    }),
  );
  const orderLine = (index: number, daysAgo: number) =>
    operator.run(
      submitOrder,
      {
        cartId: randomUUID(),
        machineId,
        lines: lines.slice(index, index + 1),
        deliverySite: 'Goods inwards, gate 2',
      },
      atDaysAgo(daysAgo),
    );

  const { orderId } = await orderLine(0, 18);
  await agent.run(updateOrder, { orderId, status: 'shipped' }, atDaysAgo(17));
  await orderLine(1, 16);
}
