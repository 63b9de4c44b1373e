import { randomBytes } from 'node:crypto';
import { expect, test } from 'vitest';
import {
  readSnippets,
  SNIPPET_BYTES,
} from '@models/manuals/DocumentOperations';
import { PART_BYTES } from '@models/media/StoredFile';
import { giveManual } from '../../support/manuals';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { openWorkshop, refusalOf } from '../../support/workshop';

test("snippets are the file's own bytes, also across two stored parts", async () => {
  const workshop = await openWorkshop();
  const pdf = await manualPdf([
    ...torqueManual(45),
    [page => page.file(randomBytes(PART_BYTES), { name: 'drawing.bin' })],
  ]);
  const { fileKey } = (await giveManual(workshop, pdf)).document;
  const ranges = [0, 700, PART_BYTES - 50, pdf.length - 100].map(start => ({
    start,
    end: start + 100,
  }));

  expect(
    await workshop.operator.run(readSnippets, { fileKey, ranges }),
  ).toEqual(
    ranges.map(({ start, end }) => ({
      start,
      base64: pdf.toString('base64', start, end),
    })),
  );
  for (const end of [0, SNIPPET_BYTES + 1]) {
    expect(
      await refusalOf(
        workshop.operator.run(readSnippets, {
          fileKey,
          ranges: [{ start: 0, end }],
        }),
      ),
    ).toBe('invalid');
  }
});
