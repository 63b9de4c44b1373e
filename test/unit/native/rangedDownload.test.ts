import fc from 'fast-check';
import { expect, test } from 'vitest';
import { downloadInPieces } from '@services/device/rangedDownload';

const piece = (status, contentRange, length) => ({
  status,
  contentRange,
  append: async () => length,
});

test('any file arrives whole, also from a server that sends less than asked', async () => {
  const size = fc.integer({ min: 1, max: 12 });
  const bytes = fc.array(fc.nat(255), { minLength: 1, maxLength: 40 });
  await fc.assert(
    fc.asyncProperty(bytes, size, size, async (file, asked, serverLimit) => {
      const received = [];
      await downloadInPieces(asked, async ({ Range }) => {
        const [start, last] = Range.match(/\d+/g).map(Number);
        const body = file.slice(start, last + 1).slice(0, serverLimit);
        return {
          status: 206,
          contentRange: `bytes ${start}-${start + body.length - 1}/${
            file.length
          }`,
          append: async () => {
            received.push(...body);
            return body.length;
          },
        };
      });
      expect(received).toEqual(file);
    }),
    { seed: 1 },
  );
});

test('a server that ignores ranges is asked once', async () => {
  const answers = [piece(200, null, 10), piece(200, null, 10)];
  await downloadInPieces(4, async () => answers.shift());
  expect(answers).toHaveLength(1);
});

test.each([
  ['a refusal', piece(403, null, 0), 'status 403'],
  ['the whole file', piece(200, null, 8), 'status 200'],
  ['a short body', piece(206, 'bytes 4-7/8', 3), 'incomplete'],
  ['the first piece again', piece(206, 'bytes 0-3/8', 4), 'incomplete'],
  ['unlabelled', piece(206, null, 4), 'which part'],
])('fails when the second piece is %s', async (_, second, reason) => {
  const answers = [piece(206, 'bytes 0-3/8', 4), second];
  await expect(
    downloadInPieces(4, async () => answers.shift()),
  ).rejects.toThrow(reason);
});
