import { expect, it } from 'vitest';
import { matchingChoices } from '../../../src/ui/dialogs/matchingChoices';

const options = [
  { value: 'a', label: 'Müller GmbH', detail: 'Köln' },
  { value: 'b', label: 'Nordpack (Oslo)' },
];

it.each([
  ['', ['a', 'b']],
  ['MULL', ['a']],
  [' koln  müller ', ['a']],
  ['(', ['b']],
  ['müller oslo', []],
])('searching choices for "%s" finds %j', (query, values) => {
  expect(matchingChoices(options, query).map(({ value }) => value)).toEqual(
    values,
  );
});
