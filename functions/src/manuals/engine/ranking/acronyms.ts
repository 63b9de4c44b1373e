import { languageOfTerm } from '@server/manuals/engine/text/terms';
import type { Stretch } from './Scene';

const ACRONYM = /^[a-z]{3,6}$/;
const STEM_OFFSET = 'en:'.length;

const getInitials = (terms: string[]): string =>
  terms
    .filter(languageOfTerm)
    .map(term => term.charAt(STEM_OFFSET))
    .join('');

/** True where a sentence has an asked acronym together with the words that it abbreviates. */
export function expandsAcronym({ terms, hits }: Stretch): boolean {
  return hits.some(
    ({ match: { need } }) =>
      (need.sort === 'word' || need.sort === 'code') &&
      ACRONYM.test(need.text) &&
      getInitials(terms).includes(need.text),
  );
}
