import { expect, test } from 'vitest';
import {
  createAddressMatcher,
  createMentionMatcher,
} from '@server/privacy/erasure/mentions';

const PERSON = {
  names: ['Night Opérateur'],
  addresses: ['night@plant.example'],
  phones: ['+4917612345678'],
};
const { replaceIn, isFoundIn } = createMentionMatcher(PERSON);

test.each([
  ['Regards, Night Opérateur.', 'Regards, […].'],
  ['NIGHT\nOPÉRATEUR', '[…]'],
  ['<Night@Plant.example>', '<[…]>'],
  ['Write to night@plant.example.', 'Write to […].'],
  ['Call +49 176 12345678 today', 'Call […] today'],
  ['Call +49 (0) 176 / 123 456 78', 'Call […]'],
  ['Call 0176-12345678', 'Call […]'],
  ['Call 004917612345678', 'Call […]'],
])('%j becomes %j', (text, expected) => {
  expect(replaceIn(text)).toBe(expected);
});

test.each([
  'The night shift stopped it',
  'Overnight Opérateurs',
  'late.night@plant.example',
  'night@plant.example.org',
  'Part 9917612345678',
])('%j is no mention', text => {
  expect(isFoundIn(text)).toBe(false);
});

test('a name of one word is not searched for', () => {
  const matcher = createMentionMatcher({ ...PERSON, names: ['Max'] });

  expect(matcher.isFoundIn('Max pressure is 200 bar')).toBe(false);
});

test('an extension is not searched for', () => {
  const matcher = createMentionMatcher({ ...PERSON, phones: ['200'] });

  expect(matcher.isFoundIn('Max pressure is 200 bar')).toBe(false);
});

test('a name is matched as text and not as a pattern', () => {
  const matcher = createMentionMatcher({ ...PERSON, names: ['.* (a-b'] });

  expect(matcher.replaceIn('x (a-b, .* (a-b')).toBe('x (a-b, […]');
});

test('a person without identifiers matches nothing', () => {
  const nobody = { names: [], addresses: [], phones: [] };

  expect(createMentionMatcher(nobody).isFoundIn(['', ' - '])).toBe(false);
});

test('strings are replaced at any depth, and other values stay', () => {
  const value = { files: [{ name: 'Night Opérateur.jpg', size: 3 }], at: null };

  expect(replaceIn(value)).toEqual({
    files: [{ name: '[…].jpg', size: 3 }],
    at: null,
  });
});

test.each([
  ['night@plant.example', '[…]'],
  ['Night Opérateur <night@plant.example> wrote:', '[…] wrote:'],
  ['From: "Opérateur, Night" <night@plant.example>', 'From: […]'],
  ['Ask night@plant.example', 'Ask night@plant.example'],
])('the address matcher turns %j into %j', (text, expected) => {
  expect(createAddressMatcher(PERSON).replaceIn(text)).toBe(expected);
});
