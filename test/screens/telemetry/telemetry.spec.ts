import type { Page } from '@playwright/test';
import { range } from 'es-toolkit';
import { revokeApiKey } from '@models/api/ApiKeyOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { answer, shown, tick } from '../../journeys/plans/support';
import { picture } from '../../journeys/support/picture';
import { button, field, signIn } from '../../journeys/support/signIn';
import { t } from '../../journeys/support/strings';
import { test } from '../../journeys/support/test';
import {
  type ApiWorkshop,
  createApiClient,
  openApiWorkshop,
} from '../../support/api';
import { listAlarms, sendPack, setLimit } from '../../support/telemetry';
import { openWorkshop } from '../../support/workshop';

async function takePicture(page: Page, visibleText: string, name: string) {
  await shown(page, visibleText).scrollIntoViewIfNeeded();
  await picture(page, `telemetry/${name}`);
}

const selectTab = (page: Page, name: string) =>
  page.getByRole('tab', { name, exact: true }).click();

/** Five days of readings with one past and one active episode, and a stale sensor. */
async function addReadings(workshop: ApiWorkshop) {
  await setLimit(workshop, {
    sensor: 'oilTemperature',
    lower: 30,
    upper: 70,
    checklist: [
      'Check the oil level',
      'Clean the cooler and test its fan at full load',
    ],
  });
  await setLimit(workshop, {
    targetType: 'machine',
    targetId: workshop.machineId,
    sensor: 'pressure',
    lower: 150,
    ticketPriority: 'critical',
  });
  const getPeak = (distance: number) => 26 * Math.exp(-((distance / 30) ** 2));
  await sendPack(workshop.api, [
    ...range(1440).map(age => ({
      n: 'oilTemperature',
      u: 'Cel',
      t: -age * 300,
      v:
        52 +
        5 * Math.sin(age / 46) +
        Math.sin(age) +
        getPeak(age) +
        getPeak(age - 600),
    })),
    { n: 'operatingHours', u: 'h', v: 12_480.5 },
    { n: 'pressure', u: 'bar', v: 141, t: -9000 },
    { n: 'pressure', u: 'bar', v: 182.4 },
    {
      n: 'spindle/bearingVibration.driveEnd',
      u: 'm/s2',
      v: 0.4321,
      t: -200_000,
    },
  ]);
}

test('sensor panel, alarm and work order', async ({ page }) => {
  const workshop = await openApiWorkshop();
  const { admin, machineId } = workshop;
  const upperLimit = t('telemetry:limit.upper');
  await signIn(page, admin, `/machines/${machineId}/sensors`);
  await takePicture(page, t('telemetry:sensors.empty'), 'panel-empty');
  await selectTab(page, t('telemetry:alarms.title'));
  await takePicture(page, t('telemetry:alarms.empty.all'), 'panel-no-alarms');

  await addReadings(workshop);
  await takePicture(page, t('telemetry:alarm.openTicket'), 'panel-alarms');
  await page.goto(`/machines/${machineId}`);
  await takePicture(page, t('telemetry:status.stale', { count: 1 }), 'machine');
  await page.getByTestId('machine-telemetry').click();
  await takePicture(page, upperLimit, 'panel');
  await selectTab(page, t('telemetry:chart.week'));
  await takePicture(page, upperLimit, 'panel-week');
  await button(page, t('telemetry:sensors.remove')).click();
  await takePicture(
    page,
    t('telemetry:sensors.removeMessage'),
    'sensor-removal',
  );
  await answer(page, t('cancel'));

  await button(page, t('telemetry:alarm.open')).click();
  await takePicture(page, upperLimit, 'alarm');
  await button(page, t('telemetry:alarm.createTicket')).click();
  await takePicture(page, t('telemetry:alarm.ticketHint'), 'alarm-ticket');
  await answer(page, t('cancel'));
  await button(page, t('workOrders:title')).click();
  await takePicture(page, t('workOrders:checklist'), 'work-order');

  await page.goto(`/machines/${machineId}/history`);
  await takePicture(page, 'Plant gateway', 'history');
  await page.goto('/alarms');
  await selectTab(page, t('telemetry:alarms.filter.all'));
  await takePicture(page, t('telemetry:alarm.openTicket'), 'alarms');
});

test("a customer's panel: stale, failed, offline and outside the plan", async ({
  page,
}) => {
  const workshop = await openApiWorkshop();
  const { admin, operator, machineId } = workshop;
  await addReadings(workshop);
  const [{ id: alarmId }] = await listAlarms(machineId);
  await signIn(page, operator, `/alarms/${alarmId}`);
  await takePicture(page, t('telemetry:limit.upper'), 'alarm-recovered');
  await button(page, t('telemetry:alarm.allSensors')).click();
  await selectTab(page, t('telemetry:alarms.title'));
  await takePicture(page, t('telemetry:alarm.openTicket'), 'customer-alarms');
  await selectTab(page, t('telemetry:sensors.title'));
  await shown(page, 'oilTemperature').click();
  await takePicture(page, 'driveEnd', 'panel-collapsed');
  await shown(page, 'driveEnd').click();
  await page.getByRole('img', { name: 'driveEnd' }).waitFor();
  await takePicture(
    page,
    t('telemetry:sensors.retention', { days: 400 }),
    'sensor-stale',
  );

  await page.route('**/request', route =>
    route.fulfill({ status: 500, json: { error: { status: 'INTERNAL' } } }),
  );
  await selectTab(page, t('telemetry:chart.hour'));
  await takePicture(page, t('retry'), 'chart-error');
  await page.unrouteAll();
  await page.context().setOffline(true);
  await takePicture(page, t('telemetry:chart.offline'), 'chart-offline');
  await page.context().setOffline(false);

  await admin.run(setModuleFree, { module: 'iot', free: false });
  await takePicture(page, t('telemetry:locked'), 'panel-locked');
});

test('limits', async ({ page }) => {
  const workshop = await openApiWorkshop();
  await signIn(page, workshop.agent, '/alarms');
  await takePicture(page, t('telemetry:alarms.empty.active'), 'alarms-empty');
  await button(page, t('telemetry:limits.title')).first().click();
  await takePicture(page, t('telemetry:limits.empty'), 'limits-empty');
  await button(page, t('telemetry:limit.add')).first().click();
  await field(page, t('telemetry:limit.sensor')).fill('oil temperature');
  await field(page, t('telemetry:limit.upper')).fill('70 °C');
  await button(page, t('telemetry:limit.save')).click();
  await takePicture(
    page,
    t('telemetry:validation.invalidNumber'),
    'limit-invalid',
  );

  await addReadings(workshop);
  await page.goto('/limits');
  await takePicture(page, 'Press P200', 'limits');
  await shown(page, 'oilTemperature').click();
  await takePicture(page, t('telemetry:limit.appliesTo'), 'limit');
  await shown(page, t('telemetry:limit.opensTicket')).click();
  await takePicture(page, t('priority.critical'), 'limit-actions');

  await page.route(/google\.firestore/, () => {});
  await page.goto('/alarms');
  await takePicture(page, t('ui:loading'), 'alarms-loading');
  await page.context().setOffline(true);
  await takePicture(page, t('ui:offline.title'), 'alarms-offline');
});

test('API keys', async ({ page }) => {
  const workshop = await openWorkshop();
  const { admin, customerId } = workshop;
  await signIn(page, admin, '/api-keys');
  await takePicture(page, t('api:empty'), 'keys-empty');
  await button(page, t('api:add')).first().click();
  await field(page, t('api:form.name')).fill('ERP');
  await button(page, t('api:create')).click();
  await takePicture(page, t('api:validation.scopeRequired'), 'key-invalid');
  await tick(page, t('api:scope.tickets.write'));
  await tick(page, t('api:scope.tickets.read'));
  await button(page, t('api:create')).click();
  await takePicture(page, t('api:token.shownOnce'), 'key-token');
  await button(page, t('ui:done')).click();

  const { keyId } = await createApiClient(workshop, { name: 'Trial import' });
  await admin.run(revokeApiKey, { keyId });
  const api = await createApiClient(workshop, {
    customerId,
    scopes: ['readings.write'],
  });
  await sendPack(api, [{ n: 'speed', v: 1 }]);
  await takePicture(page, 'North Plant', 'keys');
  await button(page, t('api:revokeNamed', { name: 'ERP' })).click();
  await takePicture(page, t('api:revokeMessage'), 'key-revocation');
});
