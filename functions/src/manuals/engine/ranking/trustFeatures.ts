import { sumBy } from 'es-toolkit';
import {
  quantitiesAsked,
  type Question,
} from '@server/manuals/engine/question/Question';
import type { Features } from './passageFeatures';
import type { WeighedMatch } from './retrieve';

/** What tells a passage that answers from one that is merely the closest. */
export function trustFeatures(
  passage: Features,
  /** The share of the ranking's belief that falls on the passage's page. */
  pageShare: number,
  question: Question,
  matches: WeighedMatch[],
): Features {
  const total = sumBy(matches, match => match.importance);
  const known = sumBy(matches, match => match.importance * match.presence);
  const ofAll = (name: string): number =>
    ((passage[name] ?? 0) * known) / total;
  const absent = matches.filter(match => match.presence === 0);

  return {
    bias: 1,
    coverage: ofAll('coverage'),
    sentenceCoverage: ofAll('labelledSentenceCoverage'),
    pageCoverage: ofAll('pageCoverage'),
    phrases: ofAll('phrases'),
    evidence: Math.log1p(ofAll('coverage') * total),
    pageShare,
    absent: sumBy(absent, match => match.importance) / total,
    technicalAbsent: Number(absent.some(match => match.need.technical)),
    greatestLack: passage.greatestLack ?? 0,
    unitLacking: Number(quantitiesAsked(question).length > 0 && !passage.unit),
    codeEntry: passage.codeEntry ?? 0,
    code: Number(matches.some(match => match.need.required)),
    translated: 1 - (passage.sameLanguage ?? 0),
  };
}
