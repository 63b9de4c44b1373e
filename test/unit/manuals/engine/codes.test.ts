import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mill } from './manuals';
import { ask, source, table, text } from './support';

test.each([
  'E-04',
  'e4',
  'E 04',
  'E004',
  'alarm 4',
  'error code 4',
  'Fehler 4',
  'Err4',
  'The display shows E04, what should I do?',
])('"%s" finds the row of E-04', question => {
  const { blocks, page } = ask(mill, question);
  expect(page).toBe(10);
  expect(blocks.map(block => block.cells[0].text)).toEqual(['E-04']);
});

test.each([
  'E-05',
  'E41',
  'E-1',
  'E-1400',
  'F04',
  'E13',
  'alarm 20',
  'E-15 spindle overheated',
  'part 4410276',
  'item 14',
])('"%s" is not found, though something like it is there', question =>
  expect(ask(mill, question).answered).toBe(false),
);

test('fault 20: a code on the second page of a table gives its row alone', () => {
  expect(ask(mill, 'What does E14 mean?')).toMatchObject({
    page: 11,
    shown:
      'Alarms\nCode: E-14\nCause: Spindle overheated\nRemedy: Let the spindle cool for 20 minutes.',
  });
});

test.each([
  ['4410275', 'Wiper strip'],
  ['what is part no. 4-410-275', 'Wiper strip'],
  ['731508', 'Door hinge'],
  ['item 15', 'Door hinge'],
])('"%s" is the %s', (question, part) => {
  expect(ask(mill, question).shown).toContain(part);
});

describe('however a maker writes its codes', () => {
  test.each([
    ['F0022', 'F0023', ['f22', 'fault 22'], 'F0021'],
    ['Er.05', 'Er.06', ['ER05', 'err 5', 'error 5'], 'Er.07'],
    ['A.710', 'A.720', ['a710', 'alarm 710'], 'A.711'],
    ['AL-16', 'AL-17', ['al16', 'AL 16', 'alarm 16'], 'AL18'],
    ['7', '8', ['alarm 7', 'E07', 'code 7'], 'alarm 9'],
    ['2310', '3210', ['2310', 'fault 2310', 'F2310'], '2311'],
    ['16.1', '16.2', ['alarm 16.1', 'error 16-1'], 'alarm 16.3'],
    ['E.OC1', 'E.OC2', ['E.OC1', 'eoc1', 'OC1'], 'E.OC3'],
    ['oL1', 'oL2', ['OL1', 'ol1 fault', 'OL 1'], 'oL3'],
    ['OCF', 'OHF', ['OCF', 'ocf fault', 'The display shows OCF'], 'fault OLF'],
    ['0x7305', '0x7306', ['0x7305', 'error 7305'], '0x7307'],
    ['30h', '31h', ['alarm 30h', 'alarm 30'], 'alarm 32h'],
  ])('%s', (code, neighbour, typed, absent) => {
    const manual = source([
      table(1, 'Alarm list', [
        'Code | Meaning',
        `${code} | Fan blocked`,
        `${neighbour} | Probe missing`,
      ]),
    ]);
    for (const question of typed) {
      expect(ask(manual, question).shown, question).toBe(
        `Alarm list\nCode: ${code}\nMeaning: Fan blocked`,
      );
    }
    expect(ask(manual, absent).answered).toBe(false);
  });
});

test('a parameter is answered by its own section, not by a mention of it', () => {
  const manual = source([
    text(
      1,
      'Quick start',
      'Check parameter P1.12 and the motor data before the first run.',
    ),
    text(2, 'P1.12 Ramp time', 'Sets the time from standstill to full speed.'),
    text(3, 'P1.13 Stop mode', 'Chooses between coasting and braking.'),
  ]);
  for (const question of ['p1.12', 'parameter 1.12', 'P1-12', 'P112']) {
    expect(ask(manual, question).page, question).toBe(2);
  }
  expect(ask(manual, 'P1.14').answered).toBe(false);
});

test('of codes listed in running text, only the asked entry is shown', () => {
  const manual = source([
    text(
      1,
      'Error messages',
      'E1 Tank empty.\nFill the tank.\nE2 Pump blocked.\nClean the impeller.\nE3 Lid open.',
    ),
  ]);
  expect(ask(manual, 'e2').shown).toBe(
    'Error messages\nE2 Pump blocked.\nClean the impeller.',
  );
});

test('the numbering of a symptom table is not taken for codes', () => {
  const manual = source([
    table(1, 'Common faults', [
      'No. | Symptom | Remedy',
      '1 | No light | Replace the lamp',
      '2 | No heat | Replace the fuse',
    ]),
  ]);
  expect(ask(manual, 'error 2').answered).toBe(false);
});

test("a size that a table lacks does not get another size's value", () => {
  const manual = source([
    table(1, 'Tightening torques', [
      'Bolt | Torque',
      'M6 | 10 Nm',
      'M8 | 25 Nm',
    ]),
    text(2, 'Transport', 'The lifting eye has an M10 thread.'),
  ]);
  expect(ask(manual, 'tightening torque for M8 bolts').shown).toBe(
    'Tightening torques\nBolt: M8\nTorque: 25 Nm',
  );
  expect(ask(manual, 'tightening torque for M10 bolts').answered).toBe(false);
});

test('a Japanese label makes a number a code', () => {
  const manual = source([
    table(1, 'アラーム一覧', [
      'アラームコード | 種類',
      '30h | 過負荷',
      '22h | 過電圧',
    ]),
  ]);
  expect(ask(manual, 'アラーム 30h').shown).toContain('過負荷');
  expect(ask(manual, 'アラーム 39h').answered).toBe(false);
});

test('a value with a unit is not taken for a code', () => {
  expect(ask(mill, 'Is a clearance of 500mm to the wall enough?').page).toBe(2);
});

test('any listed code gets its own row, and any other code none', () => {
  const number = fc.integer({ min: 1, max: 120 });
  fc.assert(
    fc.property(
      fc.uniqueArray(number, { minLength: 2, maxLength: 60, size: 'max' }),
      number,
      (listed, asked) => {
        const rows = listed.map(
          each =>
            `E-${String(each).padStart(3, '0')} | Check sensor ${each + 1}`,
        );
        const { blocks } = ask(
          source([table(1, 'Faults', ['Code | Remedy', ...rows])]),
          `what is e${asked}?`,
        );
        expect(blocks.map(block => block.cells[1].text)).toEqual(
          listed.includes(asked) ? [`Check sensor ${asked + 1}`] : [],
        );
      },
    ),
    { seed: 4, numRuns: 80 },
  );
});
