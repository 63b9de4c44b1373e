import { afterAll, beforeAll, expect, test } from 'vitest';
import { DEFAULT_CHANNEL_SETTINGS } from '@models/alerts/AlertPreferences';
import { isAllowed } from '../../support/isAllowed';
import { openRulesWorld } from '../rules/rulesWorld';

let world;
beforeAll(async () => {
  world = await openRulesWorld();
});
afterAll(() => world.close());

const maySavePreferences = fields =>
  isAllowed(
    world.as.owner.doc('alertPreferences/owner').set({
      id: 'owner',
      userId: 'owner',
      ...DEFAULT_CHANNEL_SETTINGS,
      ...fields,
    }),
  );

test('the rules accept every channel and category that the app offers', async () => {
  expect(await maySavePreferences({})).toBe(true);
});

test.each([
  ['a phone number', { phone: '+493023125000' }],
  ["another user's id", { id: 'agent' }],
  ["another user's userId", { userId: 'agent' }],
  ['an unknown category', { sms: ['everything'] }],
  ['a value that is no list', { email: 'urgent' }],
  ['an oversized list', { device: Array(100).fill('urgent') }],
])('preferences with %s are denied', async (_, fields) => {
  expect(await maySavePreferences(fields)).toBe(false);
});
