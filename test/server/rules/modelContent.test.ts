import {
  afterAll,
  beforeAll,
  beforeEach,
  describe,
  expect,
  test,
} from 'vitest';
import { isAllowed } from '../../support/isAllowed';
import { openRulesWorld, OWNERS_FIELDS } from './rulesWorld';

let world;
beforeAll(async () => {
  world = await openRulesWorld();
});
beforeEach(() => world.reset());
afterAll(() => world.close());

async function canRead(who: string, collection: string, fields = {}) {
  const path = `${collection}/record`;
  await world.server.doc(path).set({ ...OWNERS_FIELDS, ...fields });
  return isAllowed(world.as[who].doc(path).get());
}

const updateOrganization = fields =>
  world.server.doc('organizations/maker').update(fields);

describe.each([
  ['decisionMaps', 'decisionMaps'],
  ['courseListings', 'academy'],
  ['catalogues', 'parts'],
])('%s', (collection, module) => {
  test('is denied for a model that the customer has no machine of', async () => {
    expect(await canRead('owner', collection, { modelId: 'lathe' })).toBe(
      false,
    );
  });

  test('needs a plan once the module is not free', async () => {
    await updateOrganization({
      freeModules: [],
      plansByModule: { [module]: ['premium'] },
    });
    expect(await canRead('owner', collection)).toBe(false);

    await world.server
      .doc('entitlements/north_press')
      .set({ machinesByPlan: { premium: 1 } });

    expect(await canRead('owner', collection)).toBe(true);
  });
});

test.each([
  'mapDrafts',
  'decisionMaps',
  'mapRuns',
  'courses',
  'courseListings',
  'enrolments',
  'cadConversions',
  'catalogueDrafts',
  'catalogues',
])('%s is denied while its module is off', async collection => {
  await updateOrganization({ enabledModules: ['manuals'] });

  expect(await canRead('admin', collection)).toBe(false);
  expect(await canRead('owner', collection)).toBe(false);
});

test('a customer user cannot read a colleague’s enrolment', async () => {
  expect(await canRead('owner', 'enrolments', { userId: 'colleague' })).toBe(
    false,
  );
});

test('the buyer of a machine cannot read the seller’s map runs', async () => {
  await world.server.doc('machines/machine').update({ customerId: 'south' });

  expect(await canRead('otherCustomer', 'mapRuns')).toBe(false);
});
