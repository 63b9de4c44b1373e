import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { MINUTE } from '@models/common/Time';
import { createApiClient } from '../../support/api';
import {
  getEpisodeTimes,
  recountEpisodes,
  scatteredSeries,
} from '../../support/episodes';
import {
  createPack,
  listAlarms,
  listWorkOrders,
  openMonitoredWorkshop,
  sendPack,
  sendValues,
  setLimit,
  toInstant,
} from '../../support/telemetry';
import { reply, ticketOf } from '../../support/tickets';

/** Two episodes, until a breach at minute 50 arrives. */
const TWO_EPISODES = { 0: 40, 60: 70, 100: 40 };

test(
  'readings in scattered batches give the alarms of a recount',
  { timeout: 5 * MINUTE },
  async () => {
    const workshop = await openMonitoredWorkshop();
    await fc.assert(
      fc.asyncProperty(scatteredSeries, async series => {
        const { recoveryMinutes, readings, batches } = series;
        const sensor = randomUUID();
        await setLimit(workshop, { sensor, recoveryMinutes });
        for (const batch of batches) {
          await sendPack(workshop.api, createPack(batch, { bn: sensor }));
        }

        const alarms = await listAlarms(workshop.machineId);
        expect(
          alarms.filter(alarm => alarm.sensor === sensor).map(getEpisodeTimes),
        ).toEqual(recountEpisodes(readings, recoveryMinutes));
      }),
      { seed: 8428, numRuns: 12, endOnFailure: true },
    );
  },
);

test('a late recovery in a gap of days splits an alarm', async () => {
  const { api, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40, 30: 41, 9000: 42, 9030: 43 });

  await sendValues(api, { 4000: 70 });

  expect(await listAlarms(machineId)).toMatchObject([
    { lastBreach: { value: 41 }, recoveredAt: toInstant(4000) },
    { triggerValue: 42, lastBreach: { value: 43 }, status: 'active' },
  ]);
});

test('a late breach within the recovery time resumes an alarm', async () => {
  const { api, machineId } = await openMonitoredWorkshop();
  await sendValues(api, { 0: 40, 60: 70 });

  await sendValues(api, { 30: 40 });

  expect(await listAlarms(machineId)).toMatchObject([{ status: 'active' }]);
});

test('a late breach that joins two episodes leaves one alarm, work order and open ticket', async () => {
  const workshop = await openMonitoredWorkshop({ ticketPriority: 'high' });
  const { machineId, customerId } = workshop;
  const api = await createApiClient(workshop, { customerId });
  await sendValues(api, TWO_EPISODES);

  await sendValues(api, { 50: 40 });

  const [duplicate] = await listAlarms(machineId, ['merged']);
  expect(await listAlarms(machineId)).toMatchObject([
    { id: duplicate.mergedInto, status: 'active' },
  ]);
  expect(await listWorkOrders(machineId)).toMatchObject([
    { status: 'planned' },
    { status: 'cancelled', alarmId: duplicate.id },
  ]);
  expect((await ticketOf(duplicate.ticketId)).status).toBe('closed');
});

test('merging alarms leaves a ticket that someone has written on', async () => {
  const { api, operator, machineId } = await openMonitoredWorkshop({
    ticketPriority: 'high',
  });
  await sendValues(api, TWO_EPISODES);
  const [, { ticketId }] = await listAlarms(machineId);
  await reply(operator, ticketId, 'The heater smells burnt.');

  await sendValues(api, { 50: 40 });

  expect(await listAlarms(machineId, ['merged'])).toMatchObject([{ ticketId }]);
  expect((await ticketOf(ticketId)).status).toBe('open');
});
