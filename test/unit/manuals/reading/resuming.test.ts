import { execFile } from 'node:child_process';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { promisify } from 'node:util';
import { describe, expect, it, onTestFinished } from 'vitest';
import { openManual, readManual } from '@server/manuals/reading';
import { openFunctionsBundle } from '../../../../scripts/functionsBundle';
import { manualPdf } from '../../../../dev/sample/manualPdf';
import { FAULT_HEADER, FAULTS } from './support';

const longManual = () =>
  manualPdf(
    [1, 2, 3, 4, 5].flatMap(unit => [
      [
        { heading: `${unit} Station ${unit}` },
        'DANGER: Lock out the supply.',
        { steps: ['Open the door.', 'Lift the guard.'] },
      ],
      [
        { steps: ['Clear the jam.', 'Close the door.'], from: 3 },
        { header: FAULT_HEADER, rows: FAULTS.slice(0, 2) },
      ],
      [{ rows: FAULTS.slice(2) }],
      [],
    ]),
    { runningHead: 'Packing line', footer: page => `Page ${page + 2}` },
  );

describe('reading in steps', () => {
  it.each([1, 3, 7])(
    'gives the same passages %i pages at a time as all at once',
    async pages => {
      const pdf = await longManual();
      const passages = [];
      let stored = 'null';
      for (let page: number | null = 1; page !== null; ) {
        const manual = await openManual(pdf);
        const step = await manual.readPages(page, page + pages - 1, {
          carry: JSON.parse(stored),
        });
        manual.close();
        passages.push(...step.passages);
        stored = JSON.stringify(step.carry);
        page = step.nextPage;
      }
      expect(passages).toHaveLength(35);
      expect(passages).toEqual((await readManual(pdf)).passages);
    },
  );

  it('reads one page when its time is already up', async () => {
    const manual = await openManual(await longManual());
    onTestFinished(manual.close);
    const { passages, nextPage } = await manual.readPages(1, 20, { until: 0 });
    expect([passages.map(({ page }) => page), nextPage]).toEqual([[1, 1], 2]);
  });

  it('refuses pages that the manual does not have, and a closed manual', async () => {
    const manual = await openManual(await manualPdf(['Level the bed.']));
    await expect(manual.readPages(2, 5)).rejects.toThrow(RangeError);
    manual.close();
    await expect(manual.readPages(1, 1)).rejects.toThrow('closed');
  });

  it('gives the same passages when built, where other threads load the pages', async () => {
    await mkdir('.cache', { recursive: true });
    const folder = await mkdtemp(path.resolve('.cache/reader-'));
    onTestFinished(() => rm(folder, { recursive: true }));
    const bundle = await openFunctionsBundle(
      folder,
      path.resolve('functions/src/manuals/reading/index.ts'),
    );
    await bundle.rebuild().finally(bundle.dispose);
    const pdf = await longManual();
    await writeFile(path.join(folder, 'manual.pdf'), pdf);
    await writeFile(
      path.join(folder, 'read.js'),
      `import { readFileSync } from 'node:fs';
       import { readManual } from './index.js';
       console.log(JSON.stringify(await readManual(readFileSync('manual.pdf'))));`,
    );
    const { stdout } = await promisify(execFile)(
      process.execPath,
      ['read.js'],
      { cwd: folder },
    );
    expect(JSON.parse(stdout)).toEqual(await readManual(pdf));
  });
});
