import { sumBy } from 'es-toolkit';
import { greatestUnmet } from './hits';
import type { Features } from './passageFeatures';
import { asksForCode, type MeasuredCandidate, type Search } from './search';

const FEW_PAGES = 5;

/**
 * What tells a passage that answers from one that is merely the closest.
 * `pageShare` is how much of the ranking's belief falls on its page.
 */
export function trustFeatures(
  { features, scene }: MeasuredCandidate,
  pageShare: number,
  search: Search,
): Features {
  const { question, matches, pageCount } = search;
  const asked = sumBy(matches, match => match.importance);
  const attainable = sumBy(matches, match => match.importance * match.presence);
  const measured = (name: string): number => features[name] ?? 0;
  const ofWholeQuestion = (name: string): number =>
    (measured(name) * attainable) / asked;
  const absent = matches.filter(match => match.presence === 0);
  const needsMet = new Set(scene.passage.hits.map(hit => hit.match)).size;
  const competition = pageCount / (pageCount + FEW_PAGES);

  return {
    bias: -1,
    keywords: ofWholeQuestion('keywords'),

    labelledCoverage: ofWholeQuestion('labelledCoverage'),
    pageCoverage: ofWholeQuestion('pageCoverage'),
    phrases: ofWholeQuestion('phrases'),
    evidence: Math.log1p(measured('coverage') * attainable),
    // Leading is easy among a few pages, or where most of the question is unknown.
    lead:
      ((competition * pageShare + (1 - competition) / 2) * attainable) / asked,
    code: Number(asksForCode(search)),
    codeEntry: measured('codeEntry'),
    translated: 1 - measured('sameLanguage'),

    technicalAbsent: -Number(absent.some(match => match.need.technical)),
    unmet: -greatestUnmet(matches, scene.passage.hits),
    troubleshooting: Math.max(0, measured('troubleshooting')),
    loneWord: -Number(
      needsMet === 1 && matches.length > 1 && !asksForCode(search),
    ),
    noUnit: question.quantities.length > 0 ? measured('unit') - 1 : 0,
    noAmount: question.cues.has('amount') ? measured('numberInPlace') - 1 : 0,
    noProcedure: question.cues.has('procedure')
      ? Math.max(
          measured('steps'),
          measured('headingCoverage'),
          measured('labelledCoverage') ** 2,
        ) - 1
      : 0,
  };
}
