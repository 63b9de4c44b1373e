import { isPlainObject, mapValues } from 'es-toolkit';
import { Timestamp } from 'firebase-admin/firestore';
import type { Stored } from '@models/common/Collection';

/** Values that JSON lacks. Firestore reserves such field names, so no record has one. */
interface TaggedValue {
  __bytes__?: string;
  __number__?: string;
  __timestamp__?: [seconds: number, nanoseconds: number];
}

function encodeValue(value: unknown): unknown {
  if (Buffer.isBuffer(value)) {
    return { __bytes__: value.toString('base64') };
  }
  if (value instanceof Timestamp) {
    return { __timestamp__: [value.seconds, value.nanoseconds] };
  }
  if (typeof value === 'number' && !Number.isFinite(value)) {
    return { __number__: String(value) };
  }
  if (Array.isArray(value)) {
    return value.map(encodeValue);
  }
  if (isPlainObject(value)) {
    return mapValues(value, encodeValue);
  }
  if (typeof value === 'object' && value !== null) {
    throw new Error(`A backup cannot hold a ${value.constructor.name}.`);
  }
  return value;
}

function decodeValue(_key: string, value: TaggedValue | null): unknown {
  if (value?.__bytes__ !== undefined) {
    return Buffer.from(value.__bytes__, 'base64');
  }
  if (value?.__timestamp__) {
    return new Timestamp(...value.__timestamp__);
  }
  return value?.__number__ ? Number(value.__number__) : value;
}

/** One line of JSON, with its line break. */
export const encodeRecord = (record: Stored): Buffer =>
  Buffer.from(`${JSON.stringify(encodeValue(record))}\n`);

export const decodeRecords = (jsonLines: Buffer): Stored[] =>
  jsonLines
    .toString()
    .split('\n')
    .slice(0, -1)
    .map(line => JSON.parse(line, decodeValue));
