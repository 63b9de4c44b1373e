import { codeKey, splitKey } from '@server/manuals/engine/text/codes';
import { codeTerm } from '@server/manuals/engine/text/terms';
import { isCompoundIncomplete } from './compoundNames';
import type { WeighedMatch } from './retrieve';
import type { Scene } from './Scene';
import type { Search } from './search';

/** No source has one of the question's codes, or another need that is required. */
export function lacksEssential(matches: WeighedMatch[]): boolean {
  return matches.some(
    ({ need, presence }) =>
      presence === 0 && (need.required || need.sort === 'code'),
  );
}

/** The question says M10, and the passage only M8. */
export function isAboutSibling(
  { passage }: Scene,
  matches: WeighedMatch[],
): boolean {
  return matches
    .filter(
      match =>
        match.need.sort === 'code' &&
        !passage.hits.some(hit => hit.match === match),
    )
    .map(({ need }) => splitKey(codeKey(need.text)).prefix)
    .some(
      prefix =>
        prefix !== '' &&
        passage.terms.some(term => term.startsWith(codeTerm(`${prefix}.`))),
    );
}

/** Grounds for refusal that no score outweighs: the neighbour of a code is worse than no answer. */
export function isVetoed(scene: Scene, search: Search): boolean {
  const { matches } = search;
  const hasOnlyTheUnit = scene.passage.hits.every(
    hit => hit.wording.origin === 'unit',
  );
  return (
    hasOnlyTheUnit ||
    lacksEssential(matches) ||
    isAboutSibling(scene, matches) ||
    isCompoundIncomplete(search, scene.pageHits)
  );
}
