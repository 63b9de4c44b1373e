import { expect, test } from 'vitest';
import { setModuleEnabled } from '@models/accounts/OrganizationOperations';
import { DAY } from '@models/common/Time';
import { addDays } from '@models/maintenance/CalendarDate';
import { getPrefetchBundle } from '@models/prefetch/PrefetchOperations';
import {
  buildBundle,
  buildPendingBundles,
  prefetchBundles,
} from '@server/prefetch/bundles';
import { measureUsage } from '../../../bench/support/firestoreUsage';
import {
  enterHours,
  getUtcToday,
  openIsolatedWorkshop,
} from '../../support/maintenance';
import { addTestMachines, addTestPart, loadRecord } from '../../support/orders';
import { sendTransfer } from '../../support/transfer';
import { refusalOf } from '../../support/workshop';

const requestBundle = (actor, knownRevision = null, at?: number) =>
  actor.run(getPrefetchBundle, { knownRevision }, { at });

const listBundled = async (actor, field = 'serial') =>
  (await requestBundle(actor)).records.map(record => record[field]);

async function openBundledWorkshop() {
  const workshop = await openIsolatedWorkshop();
  await addTestPart(workshop);
  await buildPendingBundles(workshop.server);
  return workshop;
}

test('each customer gets their own machines, and staff get the parts', async () => {
  const { operator, other, agent } = await openBundledWorkshop();

  expect(await listBundled(operator)).toEqual(['SN-001']);
  expect(await listBundled(other.operator)).toEqual(['SN-002']);
  expect(await listBundled(agent, 'number')).toEqual(['HF-2040']);
});

test('a built bundle is served without reading its records', async () => {
  const { operator } = await openBundledWorkshop();

  const { documentsRead } = await measureUsage(() => requestBundle(operator));

  expect(documentsRead).toEqual({ users: 1, prefetchBundles: 1 });
});

test('a device that has the current revision gets no records', async () => {
  const { operator } = await openBundledWorkshop();
  const { revision } = await requestBundle(operator);

  expect(await requestBundle(operator, revision)).toBeNull();
});

test('a new part is served before the next sweep', async () => {
  const workshop = await openBundledWorkshop();

  await addTestPart(workshop, { number: 'A-1' });

  expect(await listBundled(workshop.agent, 'number')).toEqual([
    'A-1',
    'HF-2040',
  ]);
});

test("a resold machine moves from the seller's bundle to the buyer's at once", async () => {
  const workshop = await openBundledWorkshop();
  const { operator, other } = workshop;

  await sendTransfer(workshop);

  expect(await listBundled(operator)).toEqual([]);
  expect(await listBundled(other.operator)).toEqual(['SN-001', 'SN-002']);
});

test('a bundle that changed after the sweep listed it is left for the next sweep', async () => {
  const workshop = await openIsolatedWorkshop();
  const loadBundle = () =>
    loadRecord(workshop, prefetchBundles, workshop.customerId);
  const listed = await loadBundle();
  await addTestMachines(workshop, 1);

  await buildBundle(workshop.server, listed);

  expect(await loadBundle()).toMatchObject({ content: null, needsBuild: true });
});

test('operating hours are refreshed only once a bundle is a day old', async () => {
  const workshop = await openBundledWorkshop();
  const { server, operator } = workshop;
  await enterHours(workshop, addDays(getUtcToday(), -2), 120);
  await buildPendingBundles(server);
  expect(await listBundled(operator, 'operatingHours')).toEqual([0]);

  await requestBundle(operator, null, Date.now() + 2 * DAY);
  await buildPendingBundles(server);

  expect(await listBundled(operator, 'operatingHours')).toEqual([120]);
});

test('an organisation from before bundles gets one after its first request', async () => {
  const workshop = await openIsolatedWorkshop();
  const { server, operator, customerId } = workshop;
  await server.db.doc(`${prefetchBundles.name}/${customerId}`).delete();

  expect(await listBundled(operator)).toEqual(['SN-001']);
  await buildPendingBundles(server);

  expect(await loadRecord(workshop, prefetchBundles, customerId)).toMatchObject(
    { needsBuild: false },
  );
});

test('staff get no parts while maintenance is off', async () => {
  const { admin, agent } = await openBundledWorkshop();

  await admin.run(setModuleEnabled, { module: 'maintenance', enabled: false });

  expect(await refusalOf(requestBundle(agent))).toBe('moduleOff');
});
