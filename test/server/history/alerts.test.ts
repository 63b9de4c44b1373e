import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { alerts } from '@models/alerts/Alert';
import { markAllAlertsRead } from '@models/alerts/AlertOperations';
import { DAY } from '@models/common/Time';
import { MARK_READ_BATCH_SIZE } from '@server/alerts/markAllRead';
import { atomically } from '@server/pipeline/atomically';
import type { Actor } from '../../../dev/sample/actors';
import { alertsOf, reply } from '../../support/tickets';
import { createTicketHistory } from './support';

const getReadFlags = async (actor: Actor) =>
  (await alertsOf(actor)).map(({ read }) => read);

test('an alert expires 90 days after its event, also once it is read', async () => {
  const { operator } = await createTicketHistory();
  await operator.run(markAllAlertsRead, { until: Date.now() });
  const [{ at, expireAt }] = await alertsOf(operator);
  expect(expireAt.toMillis()).toBe(at + 90 * DAY);
});

test('marking all as read skips alerts raised after `until`', async () => {
  const { agent, operator, ticketId } = await createTicketHistory();
  const [{ at }] = await alertsOf(operator);
  await reply(agent, ticketId, 'One more thing', { at: at + 1000 });
  await operator.run(markAllAlertsRead, { until: at });
  expect(await getReadFlags(operator)).toEqual([true, false]);
});

test("marking all as read leaves other users' alerts unread", async () => {
  const { admin, operator } = await createTicketHistory();
  await admin.run(markAllAlertsRead, { until: Date.now() });
  expect(await getReadFlags(operator)).toEqual([false]);
});

test('marking all as read covers more than one batch', async () => {
  const { server, operator } = await createTicketHistory();
  const [alert] = await alertsOf(operator);
  await atomically(server.db, async work =>
    range(MARK_READ_BATCH_SIZE).forEach(index =>
      work.put(alerts, { ...alert, id: `${alert.id}_${index}` }),
    ),
  );
  await operator.run(markAllAlertsRead, { until: alert.at });
  expect(await getReadFlags(operator)).toEqual(
    Array(MARK_READ_BATCH_SIZE + 1).fill(true),
  );
});
