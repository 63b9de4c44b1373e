import { GeoPoint, Timestamp } from 'firebase-admin/firestore';
import { expect, test } from 'vitest';
import { decodeRecords, encodeRecord } from '@server/backup/recordJson';

test.each([
  ['bytes', Buffer.from([0, 255, 10])],
  ['empty bytes', Buffer.alloc(0)],
  ['a timestamp', new Timestamp(1_900_000_000, 123_456_000)],
  ['non-finite numbers', [NaN, Infinity, -Infinity]],
  ['line breaks and a byte order mark', '\ufeffa\nb\r\u2028c'],
  ['nested values', { list: [{ bytes: Buffer.from('a') }, null], empty: {} }],
  ['field names from Object.prototype', { toJSON: 'a', toString: 1 }],
])('a record with %s is decoded as it was encoded', (_name, value) => {
  const record = { id: 'first', value };
  expect(decodeRecords(encodeRecord(record))).toEqual([record]);
});

test('a value of an unsupported type is refused', () => {
  expect(() => encodeRecord({ id: 'first', at: new GeoPoint(0, 0) })).toThrow(
    'A backup cannot hold a GeoPoint.',
  );
});
