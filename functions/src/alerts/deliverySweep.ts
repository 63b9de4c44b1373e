import { groupBy } from 'es-toolkit';
import pMap from 'p-map';
import { type Alert, alerts } from '@models/alerts/Alert';
import { defineQuery } from '@models/common/Query';
import { ticketIdOf } from '@models/history/EventWording';
import { markId, readMarks } from '@models/tickets/ReadMark';
import { atomically } from '@server/pipeline/atomically';
import { readPages } from '@server/pipeline/runQuery';
import type { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { enqueueAlertMessages } from './alertDelivery';

export const alertsByDeliveryTime = defineQuery(alerts, {
  where: [],
  orderBy: 'deliverAt',
  pageSize: 1000,
});

/** True unless the user has read the alert, or has viewed its ticket since the event. */
async function isUnseen(work: UnitOfWork, alert: Alert): Promise<boolean> {
  const ticketId = ticketIdOf(alert);
  const readMark = ticketId
    ? await work.get(readMarks, markId(alert.userId, ticketId))
    : null;
  return !alert.read && (readMark?.readThrough ?? 0) < alert.at;
}

/** Clears `deliverAt` in the commit that adds the effects, so a concurrent sweep adds none. */
export function deliverUserAlerts(
  server: Server,
  userId: string,
  candidates: Alert[],
): Promise<void> {
  return atomically(server.db, async work => {
    const current = await Promise.all(
      candidates.map(({ id }) => work.get(alerts, id)),
    );
    const pending = current.flatMap(alert => (alert?.deliverAt ? [alert] : []));
    pending.forEach(alert => work.put(alerts, { ...alert, deliverAt: null }));

    const unseenFlags = await Promise.all(
      pending.map(alert => isUnseen(work, alert)),
    );
    const unseen = pending.filter((_, index) => unseenFlags[index]);
    if (unseen.length > 0) {
      const attempt = { server, work, now: server.now() };
      await enqueueAlertMessages(attempt, userId, unseen);
    }
  });
}

/** Sends each user one digest of their routine alerts that are due and still unseen. */
export async function deliverDueAlerts(server: Server): Promise<void> {
  async function* readBatches(): AsyncGenerator<[string, Alert[]]> {
    const query = alertsByDeliveryTime({}, { to: server.now() });
    for await (const page of readPages(server.db, query)) {
      yield* Object.entries(groupBy(page, ({ userId }) => userId));
    }
  }
  await pMap(
    readBatches(),
    ([userId, candidates]) => deliverUserAlerts(server, userId, candidates),
    { concurrency: 8, stopOnError: false },
  );
}
