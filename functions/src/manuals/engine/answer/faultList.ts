import { groupBy } from 'es-toolkit';
import { type Place, placeIn } from '@server/manuals/engine/ranking/Place';
import type { Search } from '@server/manuals/engine/ranking/search';
import type { Source } from '@server/manuals/engine/segment/Library';
import { FAULT_ENTRY_TERM, markTerm } from '@server/manuals/engine/text/terms';

/** In order of preference. Codes without a digit have no entries, so their list is found by its headings. */
const FAULT_LIST_TERMS = [FAULT_ENTRY_TERM, markTerm('troubleshooting')];
const MAX_PAGE_COUNT = 2;

function hasUnknownFaultCode({ question, matches }: Search): boolean {
  const faultCodes = question.codes
    .filter(({ family }) => family === 'fault' || family === 'code')
    .map(({ text }) => text)
    .concat(question.letterCodes);
  return matches.some(
    ({ need, presence }) => presence === 0 && faultCodes.includes(need.text),
  );
}

/** For each page that has `term`, the passage of each occurrence. */
function groupOccurrencesByPage(source: Source, term: string): Place[][] {
  const { segment } = source;
  const occurrences = Array.from(segment.find([term]), position =>
    placeIn(source, segment.columns.passageNumbers[position] ?? 0),
  );
  return Object.values(groupBy(occurrences, ({ span }) => span.page));
}

/**
 * Where the question names a fault code that no source has: the first entry of
 * the pages that list the most faults. Otherwise empty.
 */
export function findFaultListPages(search: Search): Place[] {
  const { library } = search;
  const term = FAULT_LIST_TERMS.find(each => library.hasTerm(each));
  if (!term || !hasUnknownFaultCode(search)) {
    return [];
  }
  return library.sources
    .flatMap(source => groupOccurrencesByPage(source, term))
    .sort((a, b) => b.length - a.length)
    .slice(0, MAX_PAGE_COUNT)
    .flatMap(occurrences => occurrences.slice(0, 1));
}
