import { describe, expect, it } from 'vitest';
import { wideText } from '../../../support/pdfs/wideText';
import { passagesOf, placed, textsOf } from './support';

const sentences = (subject: string, count: number) =>
  Array.from(
    { length: count },
    (_, index) =>
      `The ${subject} is checked at point ${
        index + 1
      } before each shift begins.`,
  ).join(' ');

describe('running text', () => {
  it('is read column by column under a title that spans both', async () => {
    const [left, right] = [sentences('guard', 6), sentences('chuck', 6)];
    const columns = (pdf: PDFKit.PDFDocument) =>
      pdf
        .text(left, 72, 120, { width: 215 })
        .text(right, 305, 120, { width: 215 });
    const heading = 'Checks to make before the machine is started';
    expect(await passagesOf([[{ heading }, columns]])).toMatchObject([
      { text: left, headings: [heading] },
      { text: right, headings: [heading] },
    ]);
  });

  it('carries the path of headings from page to page', async () => {
    const passages = await passagesOf([
      [
        { heading: '1 Maintenance' },
        { heading: '1.1 Belt', level: 2 },
        'Check the tension.',
      ],
      [
        'Replace a frayed belt.',
        { heading: '1.2 Oil', level: 2 },
        { heading: 'Draining', level: 3 },
        'Open the plug.',
        { heading: '2 Storage' },
        'Keep it dry.',
      ],
    ]);
    expect(passages.map(passage => passage.headings.join(' > '))).toEqual([
      '1 Maintenance > 1.1 Belt',
      '1 Maintenance > 1.1 Belt',
      '1 Maintenance > 1.2 Oil > Draining',
      '2 Storage',
    ]);
  });

  it('keeps a title that has only a drawing under it', async () => {
    expect(
      await textsOf([
        [{ heading: 'Storage' }, 'Keep the machine in a dry room.'],
        [{ heading: 'Wiring diagram' }],
      ]),
    ).toContain('Wiring diagram');
  });

  it('leaves out running heads and footers, but not a sentence that recurs', async () => {
    const pages = Array(5).fill('Switch off before cleaning.');
    expect(
      await textsOf(pages, {
        runningHead: 'Lathe L200 manual',
        footer: page => `Edition 3, page ${page} of 5`,
      }),
    ).toEqual(pages);
  });

  it('leaves out the contents and the index', async () => {
    const listing = (entries: [string, number][]) =>
      entries
        .map(([title, page]) => `${title} ${'.'.repeat(60)} ${page}`)
        .join('\n');
    expect(
      await textsOf([
        [
          { heading: 'Contents' },
          listing([
            ['Safety', 2],
            ['Setting up', 4],
            ['Oil', 7],
          ]),
        ],
        [
          listing([
            ['Faults', 9],
            ['Parts', 12],
            ['Wiring', 14],
          ]),
        ],
        'Change the oil yearly.',
        [{ heading: 'Index' }, 'Belt, 4\nChuck, 9, 12\nGuard, 2\nOil, 7'],
      ]),
    ).toEqual(['Change the oil yearly.']);
  });

  it('mends hyphenation and keeps the hyphens of compounds and codes', async () => {
    const lines = [
      'Clean the machine before any main-',
      'tenance and then connect the single-',
      'phase supply with the cable of type RK-',
      '204 that came with the machine.',
    ];
    expect(await textsOf([lines.join('\n')])).toEqual([
      'Clean the machine before any maintenance and then connect the single-phase supply with the cable of type RK-204 that came with the machine.',
    ]);
  });

  it('reads on across the picture of a key', async () => {
    const key = (pdf: PDFKit.PDFDocument) => pdf.circle(131, 104, 10).stroke();
    expect(
      await textsOf([
        [placed(['Then press', 72, 100], ['for two seconds.', 145, 100]), key],
      ]),
    ).toEqual(['Then press for two seconds.']);
  });

  it('cuts a long paragraph after sentences, each part with its own highlight', async () => {
    const text = sentences('spindle', 35);
    const passages = await passagesOf([text]);
    expect(passages.map(passage => passage.text).join(' ')).toBe(text);
    expect(
      passages.map(
        passage => passage.text.length <= 800 && passage.text.endsWith('.'),
      ),
    ).toEqual([true, true, true]);
    expect(passages[2].boxes[0].y).toBeGreaterThan(
      passages[0].boxes[0].y + passages[0].boxes[0].height,
    );
  });

  it.each([
    [
      'japanese',
      ['電源を切ってから、ドライバの端子台を点', '検してください。'],
    ],
    ['chinese', ['更换皮带之前，必须先切断机器的电', '源并等待主轴停止。']],
  ] as const)('joins lines of %s without a space', async (font, lines) => {
    expect(await textsOf([[wideText(font, [...lines])]])).toEqual([
      lines.join(''),
    ]);
  });
});

describe('procedures', () => {
  const WARNING = 'WARNING: Unplug the machine first.';
  const steps = [
    'Remove the cover.',
    'Slacken the motor bolts.',
    'Fit the new belt.',
  ];

  it('keeps the steps together, with their lead-in and their warning', async () => {
    expect(
      await passagesOf([
        [{ heading: 'Belt' }, WARNING, 'To change the belt:', { steps }],
      ]),
    ).toMatchObject([
      { kind: 'warning', text: WARNING },
      {
        kind: 'steps',
        text: 'To change the belt:\n1. Remove the cover.\n2. Slacken the motor bolts.\n3. Fit the new belt.',
        warnings: [WARNING],
      },
    ]);
  });

  it('is not parted by a warning between two steps', async () => {
    const passages = await passagesOf([
      [
        { steps },
        'CAUTION\nThe pulley is sharp.',
        { steps: ['Turn the pulley.'], from: 4 },
      ],
    ]);
    expect(passages.filter(({ kind }) => kind === 'steps')).toMatchObject([
      {
        text: expect.stringMatching(/^1\. Remove.*\n4\. Turn the pulley\.$/s),
        warnings: ['CAUTION\nThe pulley is sharp.'],
      },
    ]);
  });

  it('takes a warning on to the next page, but not into the next section', async () => {
    const passages = await passagesOf([
      [{ heading: 'Belt' }, WARNING, { steps }],
      [
        { steps: ['Tighten the bolts.', 'Refit the cover.'], from: 4 },
        { heading: 'Display' },
        { steps: ['Press Menu.', 'Choose a language.'] },
      ],
    ]);
    expect(
      passages
        .filter(({ page }) => page === 2)
        .map(passage => passage.warnings),
    ).toEqual([[WARNING], []]);
  });

  it('knows steps numbered without a full stop', async () => {
    const rows = steps.map((step, index) => [String(index + 1), step]);
    expect(
      await passagesOf([[{ rows, widths: [25, 400], rules: 'none' }]]),
    ).toMatchObject([{ kind: 'steps' }]);
  });

  it('does not take the name of a fault for a safety notice', async () => {
    expect(
      await passagesOf(['WARNING 12 appears when the torque is too high.']),
    ).toMatchObject([{ kind: 'text' }]);
  });
});
