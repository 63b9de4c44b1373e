import { describe, expect, test } from 'vitest';
import { rankPassages } from '@server/manuals/engine';
import { mill, press } from './manuals';
import { ask, leaflet, source, steps, table, text } from './support';

describe('a manual that numbers its parameters A10, A11 and its faults F10, F11', () => {
  const drive = source([
    table(1, 'Parameters', [
      'No. | Name | Default',
      'A10 | Ramp time | 5 s',
      'A11 | Boost | 2 %',
      'A12 | Brake level | 1 A',
    ]),
    table(2, 'Faults', [
      'No. | Name | Remedy',
      'F10 | Overcurrent | Check the motor.',
      'F11 | Overvoltage | Check the supply.',
    ]),
  ]);

  test('answers "fault 11" with the fault', () => {
    expect(ask(drive, 'fault 11').shown).toContain('Overvoltage');
  });

  test('refuses a fault number that only a parameter has', () => {
    expect(ask(drive, 'fault 12').answered).toBe(false);
  });
});

test('a catalogue number is found without its option suffix', () => {
  const ratings = source(
    table(1, 'Ratings', [
      'Catalogue number | Input current',
      '31C-D010x200 | 11 A',
      '31C-D020x200 | 23 A',
    ]),
  );
  expect(
    ask([ratings, press], 'input current of the 31C-D020').shown,
  ).toContain('23 A');
});

describe('a number after an abbreviation', () => {
  const grease = leaflet(
    ['Use a grease nipple to DIN 71412 or DIN 3404.'],
    'grease',
  );

  test('is answered where the manual has it', () => {
    expect(ask([grease, press], 'din 3404 grease nipple').answered).toBe(true);
  });

  test('is refused where the manual has only another number', () => {
    expect(ask([grease, press], 'din 3405 grease nipple').answered).toBe(false);
  });
});

test('an acronym is answered by the sentence that spells it out', () => {
  const manual = leaflet(
    [
      'Check the TCP.',
      'The point at which the robot works is called the tool centre point (TCP).',
    ],
    'robot',
  );
  expect(ask([manual, press], 'what is TCP').citations[0]).toMatchObject({
    sourceId: 'robot',
    page: 2,
  });
});

test('a section with content ranks above a bare title with the same words', () => {
  const manual = source([
    text(1, 'Event log', 'Event log'),
    text(
      2,
      'Reading the event log',
      'The event log holds the ten latest entries and survives a restart.',
    ),
  ]);
  expect(ask(manual, 'event log').citations[0].page).toBe(2);
});

test('a bare title is shown once', () => {
  const manual = source(
    [text(1, 'Wiring diagram', 'Wiring diagram')],
    'drawings',
  );
  expect(ask([manual, press], 'wiring diagram').shown).toBe('Wiring diagram');
});

test('an introduction is followed by its captioned table', () => {
  const rows = table(1, 'Table 4', ['Maker | Product', 'Norlub | NL 46']).map(
    row => ({ ...row, headings: ['Approved sealants', ...row.headings] }),
  );
  const manual = source(
    [
      text(
        1,
        'Approved sealants',
        'Only the sealants that are listed here are approved.',
      ),
      rows,
    ],
    'sealants',
  );
  expect(ask([manual, press], 'Which sealants are approved?').shown).toContain(
    'NL 46',
  );
});

test('a procedure is refused where the manual only mentions its object', () => {
  expect(ask(mill, 'How do I calibrate the tool changer?').answered).toBe(
    false,
  );
});

test('a symptom leads to the concept under which the manual treats it', () => {
  const manual = leaflet(['Add 30 % glycol to the circuit.'], 'chiller');
  expect(ask([manual, press], 'frost').citations[0].sourceId).toBe('chiller');
});

test('a word finds its abbreviation in the name of a parameter', () => {
  const manual = source(
    table(1, 'Parameters', [
      'No. | Name | Default',
      'P1 | Bus Rate | 9600',
      'P2 | Bus Addr | 17',
    ]),
  );
  expect(ask(manual, 'bus address').citations[0].quote).toContain('Bus Addr');
});

test('a German compound whose first part drops its ending is translated', () => {
  const manual = leaflet(
    ['The brake lever is on the left of the column.'],
    'hoist',
  );
  expect(ask([manual, press], 'Wo ist der Bremshebel?').shown).toContain(
    'brake lever',
  );
});

test('parameter 6-01 is not taken for section 6.1', () => {
  const manual = source([
    text(1, '6.1 Mounting', 'Mount the drive upright.'),
    table(2, 'Parameters', ['No. | Name', '6-01 | Timeout function']),
  ]);
  expect(ask(manual, 'what is 6-01').page).toBe(2);
});

test('a value that stands in a late step leads the answer', () => {
  const procedure = steps(1, 'Loading wire', [
    '1. Open the side door and put the new spool on its spindle so that it unwinds clockwise.',
    '2. Thread the end through the inlet guide and over the feed roller, then close the arm.',
    '3. Cut the wire to a stickout length of 12 mm.',
  ]);
  const { blocks } = ask(
    [source([procedure], 'welder'), press],
    'stickout length',
  );
  expect(blocks[0].text).toBe('3. Cut the wire to a stickout length of 12 mm.');
});

test('a letter tells apart passages that are otherwise alike', () => {
  const manual = leaflet([
    'Gear A is held by a 19 mm nut.',
    'Gear D is held by a 17 mm nut.',
  ]);
  expect(ask(manual, 'Which nut holds gear D?').citations[0].page).toBe(2);
});

test('a part is refused where the manual has only another part of that kind', () => {
  const parts = source(
    table(1, 'Parts', ['Item | Description', '11 | Oil pump']),
    'parts',
  );
  expect(ask([parts, mill], 'Where is the coolant pump?').answered).toBe(false);
});

test('the numbers of steps do not count as an asked amount', () => {
  const getConfidence = (lines: string[]): number =>
    rankPassages(
      {
        question: 'How many shims does the bearing need?',
        language: 'en',
        sources: [source([steps(1, 'Assembly', lines)])],
      },
      1,
    )[0].confidence;
  const withoutAmount = getConfidence(['1. Fit the shims to the bearing.']);
  const withoutNumbers = getConfidence(['Fit the shims to the bearing.']);
  expect(withoutAmount).toBeCloseTo(withoutNumbers, 2);
});
