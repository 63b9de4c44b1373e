import { expect, test } from 'vitest';
import { matching } from '@models/common/QueryMatch';
import {
  buildSearchKeys,
  buildSearchQuery,
  matchesSearch,
} from '@models/parts/PartSearch';

const PARTS = [
  { number: 'HF-2040', name: 'Return filter' },
  { number: 'HF-2041', name: 'Ölfilter, fein' },
  { number: '3.842.532.873', name: 'Guide rail' },
  { number: '5202-2402-0027-0001-0009', name: 'Gear motor' },
].map(part => ({
  ...part,
  id: part.number,
  orgId: 'maker',
  searchKeys: buildSearchKeys(part),
}));

test.each([
  ['hf', ['HF-2040', 'HF-2041']],
  ['hf-204', ['HF-2040', 'HF-2041']],
  ['HF2040', ['HF-2040']],
  ['2041', ['HF-2041']],
  ['filter ret', ['HF-2040']],
  ['olfil', ['HF-2041']],
  ['3.842.5', ['3.842.532.873']],
  ['5202-2402-0027-0001-0009', ['5202-2402-0027-0001-0009']],
  ['5202-2402-0027-0001-0008', []],
  ['filter rail', []],
])('"%s" finds %j', (searchText, expected) => {
  const found = matching(buildSearchQuery('maker', searchText), PARTS).filter(
    part => matchesSearch(part, searchText),
  );
  expect(found.map(part => part.number)).toEqual(expected);
});
