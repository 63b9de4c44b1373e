import { decode, encode } from '@msgpack/msgpack';
import { expect, test } from 'vitest';
import {
  buildSegment,
  openSegment,
  SegmentVersionError,
  storedPassages,
} from '@server/manuals/engine';
import { text } from './support';

const passages = Array.from({ length: 500 }, (_, at) =>
  text(
    1 + Math.floor(at / 5),
    `Station ${at % 7}`,
    `Tighten screw ${at} of the Prüfstand 主轴 to ${at % 90} Nm.`,
  ),
);
const bytes = buildSegment(passages);

test('a segment gives back every passage', () => {
  const segment = openSegment(bytes);
  expect(segment).toMatchObject({ passageCount: 500, pageCount: 100 });
  expect(passages.map((_, at) => segment.passage(at))).toEqual(passages);
});

test.each([-1, 500, 5000])('passage %i is refused', number => {
  expect(() => openSegment(bytes).passage(number)).toThrow(RangeError);
});

test('index and passages together are smaller than the text', () => {
  expect(bytes.length).toBeLessThan(
    passages.map(passage => passage.text).join('').length,
  );
});

test('the same passages give the same bytes', () => {
  expect(Buffer.compare(buildSegment(passages), bytes)).toBe(0);
});

test('a segment of another version is refused, and still yields its passages', () => {
  const older = encode({ ...(decode(bytes) as object), version: 0 });
  expect(() => openSegment(older)).toThrow(SegmentVersionError);
  expect(storedPassages(older)).toEqual(passages);
});

test('a segment cut short is refused', () => {
  expect(() => openSegment(bytes.slice(0, -100))).toThrow();
});
