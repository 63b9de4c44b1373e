import { maxBy, uniq } from 'es-toolkit';
import { defineQuery, type Query } from '@models/common/Query';
import { askedWords, indexedWords } from '@models/common/SearchWords';
import { type Part, parts } from './Part';

type Searchable = Pick<Part, 'number' | 'name'>;

const MAX_KEY_LENGTH = 16;

export const partsByNumber = defineQuery(parts, {
  where: ['orgId'],
  contains: 'searchKeys',
  orderBy: 'number',
  pageSize: 50,
});

const listWords = ({ number, name }: Searchable): string[] =>
  indexedWords(`${number} ${name}`);

/** Every prefix is a key, because thousands of part numbers may differ only in their last digits. */
function listPrefixes(word: string): string[] {
  const characters = [...word].slice(0, MAX_KEY_LENGTH);
  return characters.map((_, index) => characters.slice(0, index + 1).join(''));
}

export const buildSearchKeys = (part: Searchable): string[] =>
  uniq(listWords(part).flatMap(listPrefixes));

/** The candidates for `searchText`, by its longest key. Filter them with `matchesSearch`. */
export function buildSearchQuery(
  orgId: string,
  searchText: string,
): Query<Part> {
  const keys = askedWords(searchText).flatMap(listPrefixes);
  return partsByNumber(
    { orgId },
    { containing: maxBy(keys, key => key.length) },
  );
}

/** Whether every word of `searchText` starts a word of the part's number or name. */
export function matchesSearch(part: Searchable, searchText: string): boolean {
  const words = listWords(part);
  return askedWords(searchText).every(prefix =>
    words.some(word => word.startsWith(prefix)),
  );
}
