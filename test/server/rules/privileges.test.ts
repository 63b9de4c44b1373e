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
beforeEach(async () => {
  await world.reset();
});
afterAll(() => world.close());

const mayList = (who, collection, filters) =>
  isAllowed(
    Object.entries(filters)
      .reduce(
        (query, [field, value]) =>
          query.where(field, Array.isArray(value) ? 'in' : '==', value),
        world.as[who].collection(collection),
      )
      .get(),
  );

test.each([
  ['owner', 'users/owner', { role: 'admin' }],
  ['owner', 'users/owner', { displayName: 'Fine', customerId: 'south' }],
  ['owner', 'users/owner', { email: 'someone@example.test' }],
  ['agent', 'users/agent', { role: 'admin' }],
  ['deactivated', 'users/deactivated', { active: true }],
  ['noOrganization', 'users/noOrganization', { orgId: 'maker', role: 'admin' }],
  ['admin', 'users/agent', { role: 'admin' }],
  ['admin', 'organizations/maker', { enabledModules: [] }],
  ['owner', 'organizations/maker', { freeModules: ['manuals'] }],
  ['owner', 'machines/machine', { subscriptionId: 'gold' }],
  ['admin', 'machines/machine', { subscriptionId: 'gold' }],
  ['owner', 'entitlements/north_press', { machinesByPlan: { gold: 1 } }],
])(
  'nobody gives themselves a role, module or plan: %s, %s, %j',
  async (who, path, change) => {
    expect(await isAllowed(world.as[who].doc(path).update(change))).toBe(false);
  },
);

test.each([
  { displayName: 7 },
  { displayName: ' ' },
  { displayName: 'x'.repeat(121) },
  { language: {} },
])('an owner writes only typed fields: %j', async change => {
  expect(
    await isAllowed(world.as.owner.doc('users/owner').update(change)),
  ).toBe(false);
});

test("a mark cannot be put on another customer's ticket", async () => {
  const id = 'otherCustomer_ticket';
  const mark = {
    id,
    orgId: 'maker',
    userId: 'otherCustomer',
    ticketId: 'ticket',
    typing: true,
    seenAt: 1,
  };
  expect(
    await isAllowed(world.as.otherCustomer.doc(`presence/${id}`).set(mark)),
  ).toBe(false);
});

test.each(['ticketMessages', 'historyEvents'])(
  'what is for staff in %s is kept from the customer',
  async name => {
    await world.server
      .doc(`${name}/note`)
      .set({ ...OWNERS_FIELDS, audience: 'staff' });

    expect(await isAllowed(world.as.agent.doc(`${name}/note`).get())).toBe(
      true,
    );
    expect(await isAllowed(world.as.owner.doc(`${name}/note`).get())).toBe(
      false,
    );
    expect(
      await mayList('owner', name, { orgId: 'maker', customerId: 'north' }),
    ).toBe(false);
  },
);

test('a machine with no customer is for staff alone', async () => {
  await world.server
    .doc('machines/stock')
    .set({ orgId: 'maker', customerId: null });

  expect(await isAllowed(world.as.agent.doc('machines/stock').get())).toBe(
    true,
  );
  expect(await isAllowed(world.as.owner.doc('machines/stock').get())).toBe(
    false,
  );
});

test("a customer reads an agent's name, but not their address", async () => {
  await world.server
    .doc('profiles/agent')
    .set({ orgId: 'maker', role: 'agent', customerId: null });

  expect(await isAllowed(world.as.owner.doc('profiles/agent').get())).toBe(
    true,
  );
  expect(await isAllowed(world.as.owner.doc('users/agent').get())).toBe(false);
});

test('a new role holds at once, with the same token', async () => {
  expect(await mayList('agent', 'tickets', { orgId: 'maker' })).toBe(true);
  await world.server
    .doc('users/agent')
    .update({ role: 'customer', customerId: 'south' });
  expect(await mayList('agent', 'tickets', { orgId: 'maker' })).toBe(false);
});

describe('listings', () => {
  const mayListFor = (reader, who = 'owner') =>
    mayList(who, 'listings', {
      orgId: 'maker',
      module: 'manuals',
      modelId: 'press',
      reader,
    });

  test('are open to the circles that a customer is in, and no others', async () => {
    await world.server
      .doc('entitlements/south_press')
      .set({ machinesByPlan: { none: 1 } });

    expect(await mayListFor(['everyone', 'north', 'machine'])).toBe(true);
    expect(await mayListFor('everyone', 'otherCustomer')).toBe(true);
    expect(await mayListFor('north', 'otherCustomer')).toBe(false);
    expect(await mayListFor('machine', 'otherCustomer')).toBe(false);
  });

  test('close when the module is off', async () => {
    await world.server
      .doc('organizations/maker')
      .update({ enabledModules: [] });
    expect(await mayListFor('everyone')).toBe(false);
  });

  test('need a plan that covers the module once it is not free', async () => {
    await world.server
      .doc('organizations/maker')
      .update({ freeModules: [], plansByModule: { manuals: ['gold'] } });
    expect(await mayListFor('everyone')).toBe(false);

    await world.server
      .doc('entitlements/north_press')
      .update({ machinesByPlan: { gold: 1 } });
    expect(await mayListFor('everyone')).toBe(true);
  });
});
