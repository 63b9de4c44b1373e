import { describe, expect, it } from 'vitest';
import { FAULT_HEADER, FAULTS, passagesOf, placed, textsOf } from './support';

const withHeaders = (row: string[], header = FAULT_HEADER) =>
  row.map((text, column) => ({ header: header[column], text }));

describe.each(['grid', 'horizontal', 'none'] as const)(
  'a table with rules: %s',
  rules => {
    it('gives each row with its headers and its wrapped cells whole', async () => {
      const passages = await passagesOf([
        [{ heading: 'Faults' }, { header: FAULT_HEADER, rows: FAULTS, rules }],
      ]);
      expect(passages.map(passage => passage.cells)).toEqual(
        FAULTS.map(row => withHeaders(row)),
      );
      expect(passages[2]).toMatchObject({
        kind: 'row',
        headings: ['Faults'],
        text: 'Code: E03\nCause: Motor too hot\nRemedy: Clean the fan',
      });
    });

    it.each([
      ['repeated', FAULT_HEADER],
      ['not repeated', undefined],
    ])(
      'fault 20: a row on the second page has its headers (%s) and nothing of its neighbours',
      async (_, header) => {
        const passages = await passagesOf(
          [
            [
              { heading: 'Faults' },
              { header: FAULT_HEADER, rows: FAULTS.slice(0, 1), rules },
            ],
            [{ header, rows: FAULTS.slice(1), rules }],
          ],
          { runningHead: 'Lathe L200', footer: page => `Page ${page}` },
        );
        expect(passages.filter(passage => passage.page === 2)).toMatchObject(
          FAULTS.slice(1).map(row => ({
            headings: ['Faults'],
            cells: withHeaders(row),
          })),
        );
      },
    );

    it('repeats a merged cell in each of its rows', async () => {
      const header = ['Symptom', 'Cause', 'Remedy'];
      const rows = [
        ['No power', 'Fuse blown', 'Replace it'],
        [null, 'Plug loose', 'Push it in'],
        ['Noise', 'Bearing dry', 'Grease it'],
      ];
      const passages = await passagesOf([[{ header, rows, rules }]]);
      expect(passages.map(({ cells }) => cells.map(cell => cell.text))).toEqual(
        [rows[0], ['No power', 'Plug loose', 'Push it in'], rows[2]],
      );
    });

    it('keeps each value under its model, also beside an empty cell', async () => {
      const rows = [
        ['Weight', '75 kg', '90 kg'],
        ['Coolant tank', '', '12 l'],
        ['Power', '1.1 kW', '1.5 kW'],
      ];
      expect(
        await textsOf([[{ header: ['', 'L200', 'L300'], rows, rules }]]),
      ).toEqual([
        'Weight\nL200: 75 kg\nL300: 90 kg',
        'Coolant tank\nL300: 12 l',
        'Power\nL200: 1.1 kW\nL300: 1.5 kW',
      ]);
    });

    it('takes no header from a list of keys and values', async () => {
      const rows = [
        ['Spindle bore', '20 mm'],
        ['Weight', '75 kg'],
        ['Supply', '230 V'],
      ];
      expect(await textsOf([[{ rows, rules }]])).toEqual([
        'Spindle bore: 20 mm',
        'Weight: 75 kg',
        'Supply: 230 V',
      ]);
    });

    it('parts two lists that stand side by side', async () => {
      const table = {
        header: ['Item', 'Name', 'Item', 'Name'],
        rows: [
          ['1', 'Bolt', '3', 'Shaft'],
          ['2', 'Nut', '4', 'Pulley'],
        ],
        rules,
      };
      expect(await textsOf([[table]])).toEqual([
        'Item: 1\nName: Bolt',
        'Item: 2\nName: Nut',
        'Item: 3\nName: Shaft',
        'Item: 4\nName: Pulley',
      ]);
    });

    it('does not lend its header to a table in the next section', async () => {
      const passages = await passagesOf([
        [{ header: FAULT_HEADER, rows: FAULTS, rules }],
        [
          { heading: 'Torques' },
          {
            rows: [
              ['M6', '10 Nm', '7 lbf ft'],
              ['M8', '25 Nm', '18 lbf ft'],
            ],
            rules,
          },
        ],
      ]);
      expect(passages.at(-1)?.cells.map(cell => cell.header)).toEqual([
        '',
        '',
        '',
      ]);
    });
  },
);

describe('tables', () => {
  it('gives a code centred beside several causes to those causes alone', async () => {
    const rules = (pdf: PDFKit.PDFDocument) =>
      [
        [72, 115],
        [72, 135],
        [190, 155],
        [190, 175],
        [72, 195],
      ].forEach(([x, y]) => pdf.moveTo(x, y).lineTo(500, y).stroke());
    const cells = placed(
      ['Code', 75, 100],
      ['Cause', 200, 100],
      ['Remedy', 350, 100],
      ['E01', 75, 120],
      ['Door open', 200, 120],
      ['Close it', 350, 120],
      ['E02', 75, 160],
      ['Fan blocked', 200, 140],
      ['Clean it', 350, 140],
      ['Room hot', 200, 160],
      ['Air it', 350, 160],
      ['Load high', 200, 180],
      ['Reduce it', 350, 180],
    );
    const passages = await passagesOf([[rules, cells]]);
    expect(
      passages.map(({ cells: [code, cause] }) => `${code.text} ${cause.text}`),
    ).toEqual([
      'E01 Door open',
      'E02 Fan blocked',
      'E02 Room hot',
      'E02 Load high',
    ]);
  });

  it('reads across a table that was written column by column', async () => {
    const columns = [
      ['Item', '1', '2', '3', '4'],
      ['Description', 'Bolt', 'Nut', 'Shaft', 'Pulley'],
      ['Qty', '8', '6', '1', '2'],
    ];
    const parts = columns.flatMap((column, x) =>
      column.map((text, y) => placed([text, 72 + 100 * x, 100 + 14 * y])),
    );
    expect((await textsOf([parts]))[2]).toBe(
      'Item: 3\nDescription: Shaft\nQty: 1',
    );
  });

  it('reads values after dots or colons as rows', async () => {
    expect(
      await textsOf([
        'Weight..............75\nWidth...............40\nHeight..............120',
        'Blade length: 2240 mm\nMotor: 750 W\nTable: 480 mm',
      ]),
    ).toEqual([
      'Weight: 75',
      'Width: 40',
      'Height: 120',
      'Blade length: 2240 mm',
      'Motor: 750 W',
      'Table: 480 mm',
    ]);
  });

  it('puts the caption and the label of a group among the headings', async () => {
    const rows = [
      ['Spindle', ''],
      ['Speed', '3000 rpm'],
      ['Coolant pump', ''],
      ['Speed', '1400 rpm'],
    ];
    const passages = await passagesOf([
      ['Table 4: Drives', { header: ['Item', 'Value'], rows }],
    ]);
    expect(passages.map(passage => passage.headings)).toEqual([
      ['Table 4: Drives', 'Spindle'],
      ['Table 4: Drives', 'Coolant pump'],
    ]);
  });

  it('repeats the code in each part of a row too long to quote', async () => {
    const remedy =
      'Check the next connector along the cable for corrosion. '.repeat(24);
    const passages = await passagesOf([
      [
        {
          header: FAULT_HEADER,
          rows: [['E09', 'No signal', remedy], FAULTS[3]],
          widths: [50, 90, 311],
        },
      ],
    ]);
    expect(passages.map(({ cells }) => cells[0].text)).toEqual([
      'E09',
      'E09',
      'E04',
    ]);
    expect(
      Math.max(...passages.map(({ text }) => text.length)),
    ).toBeLessThanOrEqual(800);
  });
});
