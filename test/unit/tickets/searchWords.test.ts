import { expect, test } from 'vitest';
import { askedWords, indexedWords, keysOf } from '@models/common/SearchWords';

const finds = (asked: string, text: string) =>
  askedWords(asked).every(wanted =>
    indexedWords(text).some(
      word =>
        word.startsWith(wanted) &&
        keysOf(word).includes(keysOf(wanted).at(-1)!),
    ),
  );

test.each([
  ['stossdampfer', 'Stoßdämpfer'],
  ['VÉRIN', 'verin'],
  ['e\u0301tanche', 'Étanchéité'],
  ['łożysko', 'LOZYSKO'],
  ['sn001', 'SN-001'],
  ['E–42', 'E42'],
  ['oil-leak', 'a leak of oil'],
  ['notaus', 'Not-Aus'],
  ['насос', 'Насосы'],
  ['ΘΕΡΜΟΣ', 'θερμοστάτης'],
  ['漏油', '液压泵漏油了'],
  ['ＳＮ１', 'sn1'],
])('"%s" finds "%s"', (asked, text) => {
  expect(finds(asked, text)).toBe(true);
});

test.each([
  ['SN-001', 'SN-002, step 001'],
  ['pump', 'Ölpumpe'],
  ['p', 'pump'],
])('"%s" does not find "%s"', (asked, text) => {
  expect(finds(asked, text)).toBe(false);
});

test('every beginning of two characters or more finds its word', () => {
  const word = 'hydraulikaggregat';
  for (let length = 2; length <= word.length; length++) {
    expect(finds(word.slice(0, length), word)).toBe(true);
  }
});
