import { describe, expect, test } from 'vitest';
import { kompressor, mill, press } from './manuals';
import { ask, leaflet, source, text } from './support';

describe('a manual with a sentence a page', () => {
  test.each([
    ['What torque do the ram bolts need?', 12],
    ['What is the tightening torque for the ram bolts?', 12],
    ['How tight should the ram bolts be?', 12],
    ['ram bolt torque', 12],
    [
      'Hi, could you please tell me how often I have to change the oil? Thanks!',
      8,
    ],
    ['When do I replace the hydraulic oil?', 8],
    ['max pressure', 9],
    ['WHERE IS THE E-STOP', 7],
    ['How do I start the pump?', 6],
    ['How do I clean the light barrier?', 10],
    ['What voltage does the press need?', 5],
    ['Where are the eyebolts?', 3],
  ])('answers "%s" from page %i', (question, page) => {
    expect(ask(press, question).page).toBe(page);
  });

  test.each([
    'What is the best recipe for pancakes?',
    'Who is the president of France?',
    'Is there a hotel room near the airport?',
    'Which olive oil is best for a salad?',
    'How long is the warranty on the pump?',
    'How loud is the press?',
    'How do I calibrate the pressure sensor?',
    'What torque do the wheel nuts need?',
    'How often do I change the air filter?',
    'thanks',
    '???',
    '',
  ])('refuses "%s"', question => {
    expect(ask(press, question)).toMatchObject({ answered: false, blocks: [] });
  });
});

describe('one short article', () => {
  const article = source([
    text(
      1,
      'Conveyor belt runs to one side',
      'Turn the tracking screw on that side a quarter turn clockwise, then let the belt run for a minute.',
    ),
  ]);

  test.each([
    'The conveyor belt runs to one side, what can I do?',
    'How do I adjust the belt tracking?',
    'belt tracking',
  ])('answers "%s"', question =>
    expect(ask(article, question).shown).toContain('quarter turn'),
  );

  test.each([
    'How wide is the conveyor belt?',
    'How do I replace the motor?',
    'Which side of the road do they drive on in Japan?',
  ])('refuses "%s"', question =>
    expect(ask(article, question).answered).toBe(false),
  );
});

describe('typos', () => {
  test('are corrected, and the corrections named', () => {
    expect(ask(mill, 'coolnat fitler')).toMatchObject({
      page: 9,
      corrections: [
        { typed: 'coolnat', used: 'coolant' },
        { typed: 'fitler', used: 'filter' },
      ],
    });
  });

  test('are not seen in a word of the trade that the manual lacks', () => {
    expect(
      ask(leaflet(['Adjust the seat with the lever.']), 'adjust the seal')
        .answered,
    ).toBe(false);
  });
});

describe('other languages', () => {
  test.each([
    'Wie oft muss ich die Führungsbahnen schmieren?',
    '¿Cada cuánto hay que lubricar las guías?',
    'À quelle fréquence faut-il graisser les glissières ?',
    'Ogni quanto devo lubrificare le guide?',
  ])('"%s" finds the English page, whatever the app language', question => {
    expect(ask(mill, question).page).toBe(7);
  });

  test.each([
    ['How often do I change the intake filter?', 2],
    ['What ambient temperature is allowed?', 1],
    ["Comment vérifier le niveau d'huile ?", 3],
    ['Wie stelle ich den Druck ein?', 4],
    ['Filterwechsel', 2],
    ['oelstand pruefen', 3],
  ])('"%s" finds German page %i through its compounds', (question, page) => {
    expect(ask(kompressor, question, { language: 'de' }).page).toBe(page);
  });

  test('a manual in two languages answers in that of the question', () => {
    const both = leaflet([
      'Clean the air filter with a brush at the end of the week, and let it dry in the open.',
      'Reinigen Sie den Luftfilter am Ende der Woche mit einer Bürste, und lassen Sie ihn an der Luft trocknen.',
    ]);
    expect(
      ask(both, 'How do I clean the air filter?', { language: 'de' }).page,
    ).toBe(1);
    expect(ask(both, 'Wie reinige ich den Luftfilter?').page).toBe(2);
  });

  test('Japanese is searched without spaces', () => {
    const manual = leaflet([
      '電源電圧は24 Vです。',
      '取付ねじの締付トルクは1.4 N·mです。',
      '周囲温度は0〜40 ℃です。',
    ]);
    expect(ask(manual, '締付トルクはいくつですか？').page).toBe(2);
    expect(ask(manual, '東京の天気を教えてください').page).toBeNull();
  });

  test('Chinese is searched without spaces', () => {
    const manual = leaflet([
      '每周更换一次冷却水。',
      '主轴最高转速为8000 rpm。',
      '报警E05表示气压过低。',
    ]);
    expect(ask(manual, '主轴的最高转速是多少？').page).toBe(2);
    expect(ask(manual, 'e5是什么意思').page).toBe(3);
    expect(ask(manual, '今天北京天气怎么样').page).toBeNull();
  });
});

test("the company's own words lead to the manual's", () => {
  const question = 'How often do I lubricate the merry-go-round?';
  expect(ask(mill, question).answered).toBe(false);
  expect(
    ask(mill, question, { glossary: [['tool changer', 'merry-go-round']] })
      .page,
  ).toBe(8);
});

test('a German compound is found at the end of a longer one', () => {
  const manual = source([
    text(
      1,
      'Anschluss',
      'Der Elektriker prüft vor der Montage die Sicherung und den Kabelquerschnitt.',
    ),
    text(
      2,
      'Technische Daten',
      'Der Mindestkabelquerschnitt der Zuleitung ist 2,5 mm².',
    ),
  ]);
  expect(
    ask(manual, 'kabelquerschnit zuleitung', { language: 'de' }).page,
  ).toBe(2);
});
