import { onTestFinished } from 'vitest';
import { DAY } from '@models/common/Time';
import { deliveriesNewestFirst } from '@models/erp/WebhookDelivery';
import { effects } from '@server/effects';
import { openServer } from '@server/openServer';
import { readPage } from '@server/pipeline/runQuery';
import { connectErp } from '../../support/erp';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { openPartsWorkshop } from '../../support/orders';

/** A workshop with an ERP, where no trigger fires: only `deliverDue` sends webhooks. */
export async function openErpWorkshop(erpOptions = {}) {
  const clock = { now: Date.now() };
  const server = openServer({
    db: isolatedDatabase(),
    now: () => clock.now++,
    settings: { ...openServer().settings },
  });
  const workshop = await openPartsWorkshop(2, server);
  const erp = await connectErp(workshop, erpOptions);
  onTestFinished(erp.stop);
  return {
    ...workshop,
    erp,
    listDeliveries: () => readPage(server.db, deliveriesNewestFirst({})),
    /** Advances the clock past every retry delay, and runs the sweep of effects. */
    async deliverDue() {
      clock.now += DAY;
      await effects.sweeps[0](server);
    },
  };
}
