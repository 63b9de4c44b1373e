import { expect, test } from 'vitest';
import { resolvePack, senmlPackSchema } from '@models/telemetry/Senml';

const NOW = Date.UTC(2026, 0, 5);

const resolve = (pack: unknown) =>
  resolvePack(senmlPackSchema.parse(pack), NOW);

test('base fields apply to their own record and to later ones', () => {
  const { batches } = resolve([
    {
      bn: 'urn:dev:ow:10e2:',
      bt: 1276020076.001,
      bu: 'A',
      n: 'volt',
      u: 'V',
      v: 120,
    },
    { n: 'current', t: -5, v: 1.2 },
    { n: 'current', v: 1.7 },
  ]);

  expect(batches).toMatchObject([
    {
      sensor: 'volt',
      unit: 'V',
      readings: [{ at: 1276020076001, value: 120 }],
    },
    {
      sensor: 'current',
      unit: 'A',
      readings: [
        { at: 1276020071001, value: 1.2 },
        { at: 1276020076001, value: 1.7 },
      ],
    },
  ]);
});

test('a base field replaces only the earlier field of the same name', () => {
  const { batches } = resolve([
    { bn: 'inlet', bt: 1700000000, bv: 100, v: 1 },
    { bn: 'outlet', v: 2 },
    { bv: 0, t: 1, v: 3 },
  ]);

  expect(batches[1].readings).toEqual([
    { at: 1700000000000, value: 102 },
    { at: 1700000001000, value: 3 },
  ]);
});

test.each([
  ['no time', {}, NOW],
  ['a negative time', { t: -90 }, NOW - 90_000],
  ['a small positive time', { t: 30 }, NOW + 30_000],
  ['a relative base time', { bt: -60, t: 10.5 }, NOW - 49_500],
  ['a sum of exactly 2^28', { bt: 2 ** 28 - 1, t: 1 }, 2 ** 28 * 1000],
])('a record with %s resolves its time', (_, timeFields, expectedAt) => {
  const { batches } = resolve([{ n: 'speed', v: 1, ...timeFields }]);

  expect(batches[0].readings[0].at).toBe(expectedAt);
});

test('a record of base fields alone is not a reading', () => {
  expect(resolve([{ bn: 'pump:' }, { n: 'speed', v: 1 }])).toMatchObject({
    batches: [{ sensor: 'speed' }],
    ignoredCount: 0,
  });
});

test('a boolean is stored as 0 or 1, without the base value', () => {
  const { batches } = resolve([{ bv: 100, n: 'doorOpen', vb: false }]);

  expect(batches[0].readings[0].value).toBe(0);
});

test('strings, data and sums are counted as ignored', () => {
  const pack = [
    { n: 'label', vs: 'Hall 2' },
    { n: 'tag', vd: 'aGkgCg' },
    { n: 'energy', s: 12 },
  ];

  expect(resolve(pack)).toEqual({ batches: [], ignoredCount: 3 });
});

test('an unknown optional field is accepted', () => {
  expect(resolve([{ n: 'speed', v: 1, quality: 9 }]).batches).toHaveLength(1);
});

test.each([
  ['a mandatory extension', [{ n: 'a', v: 1, scale_: 2 }], 'scale_'],
  ['a newer version', [{ bver: 11, n: 'a', v: 1 }], 'bver'],
  ['two values', [{ n: 'a', v: 1, vb: true }], 'only one of'],
  ['no value', [{ n: 'a', value: 1 }], 'one of v'],
  ['a number in quotes', [{ n: 'a', v: '1' }], 'expected number'],
  ['no name', [{ v: 1 }], 'must start with'],
  ['a space in a name', [{ n: 'oil level', v: 1 }], 'hold only'],
  ['only a device name', [{ bn: 'pump:', v: 1 }], 'after its last colon'],
  ['a time in milliseconds', [{ n: 'a', v: 1, t: NOW }], 'in seconds'],
  ['an overflowing value', [{ n: 'a', bv: 1e308, v: 1e308 }], 'finite'],
  [
    'two devices with one sensor name',
    [
      { n: 'left:temp', v: 1 },
      { n: 'right:temp', v: 2 },
    ],
    'both resolve',
  ],
  [
    'two units for one sensor',
    [
      { n: 'temp', u: 'Cel', v: 1 },
      { n: 'temp', u: 'K', v: 274, t: -1 },
    ],
    'two units',
  ],
])('a pack with %s is refused', (_, pack, expectedMessage) => {
  expect(() => resolve(pack)).toThrow(expectedMessage);
});
