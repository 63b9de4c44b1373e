import { alerts, alertsNewestFirst } from '@models/alerts/Alert';
import { markAllAlertsRead } from '@models/alerts/AlertOperations';
import { atomically } from '@server/pipeline/atomically';
import { handle } from '@server/pipeline/handler';

export const MARK_READ_BATCH_SIZE = 400;

export const markAllReadHandler = handle(markAllAlertsRead, {
  async apply({ server, caller }, { until }) {
    const unreadQuery = {
      ...alertsNewestFirst(
        { orgId: caller.orgId, userId: caller.id, read: false },
        { to: until },
      ),
      pageSize: MARK_READ_BATCH_SIZE,
    };
    let markedCount: number;
    do {
      markedCount = await atomically(server.db, async work => {
        const batch = await work.query(unreadQuery);
        batch.forEach(alert => work.put(alerts, { ...alert, read: true }));
        return batch.length;
      });
    } while (markedCount === MARK_READ_BATCH_SIZE);
    return null;
  },
});
