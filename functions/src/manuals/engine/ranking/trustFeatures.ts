import { sumBy } from 'es-toolkit';
import { isCompoundSplit } from './compoundNames';
import type { Features } from './passageFeatures';
import type { WeighedMatch } from './retrieve';
import type { MeasuredCandidate, Search } from './search';

const FEW_PAGES = 5;
const MAX_TERSE_WORDS = 4;
/** A weaker wording is only associated with the asked word. */
const MIN_EQUIVALENT_STRENGTH = 0.65;

/** What the question asks for and the passage lacks. All are between -1 and 0. */
function getGapFeatures(
  { features, scene }: MeasuredCandidate,
  search: Search,
): Features {
  const { question, matches } = search;
  const { hits } = scene.passage;
  const getShortfall = (name: string): number =>
    Math.min(0, (features[name] ?? 0) - 1);
  const isMet = (match: WeighedMatch): boolean =>
    hits.some(
      hit =>
        hit.match === match &&
        (hit.wording.strength >= MIN_EQUIVALENT_STRENGTH ||
          hit.wording.origin === 'related'),
    );
  const isAbsentTechnicalWord = (match: WeighedMatch): boolean =>
    match.need.technical &&
    match.need.weight === 1 &&
    match.presence < MIN_EQUIVALENT_STRENGTH &&
    !hits.some(hit => hit.match === match);
  const actions = matches.filter(match => match.need.sort === 'action');
  const asksProcedure = question.cues.has('procedure');
  const asksQuantity =
    question.quantities.length > 0 && !question.isNarrative && !asksProcedure;

  return {
    technicalAbsent: -Number(
      !question.isNarrative && matches.some(isAbsentTechnicalWord),
    ),
    compoundSplit: -Number(isCompoundSplit(search, hits)),
    actionUnmet: -Number(asksProcedure && !actions.every(isMet)),
    shortProcedure: asksProcedure ? getShortfall('length') : 0,
    noUnit: -Number(
      asksQuantity &&
        !scene.nearHits.some(hit => hit.wording.origin === 'unit'),
    ),
    noAmount: question.cues.has('amount') ? getShortfall('numberInPlace') : 0,
  };
}

/**
 * What tells a passage that answers from one that is merely the closest.
 * `pageShare` is how much of the ranking's belief falls on its page.
 */
export function trustFeatures(
  candidate: MeasuredCandidate,
  pageShare: number,
  search: Search,
): Features {
  const { question, matches } = search;
  const { pageCount } = search.library;
  const asked = sumBy(matches, match => match.importance);
  const attainable = sumBy(matches, match => match.importance * match.presence);
  const measured = (name: string): number => candidate.features[name] ?? 0;
  const ofWholeQuestion = (name: string): number =>
    (measured(name) * attainable) / asked;
  const competition = pageCount / (pageCount + FEW_PAGES);

  return {
    bias: -1,
    keywords: ofWholeQuestion('keywords'),
    labelledCoverage: ofWholeQuestion('labelledCoverage'),
    unitInPlace: measured('unitInPlace'),
    phrases: measured('phrases'),
    headingMatch: measured('headingAsked') * measured('headingCoverage'),
    labelAsked: measured('labelAsked'),
    openingSymptom: measured('openingSymptom'),
    factNumber: measured('factNumber'),
    evidence: Math.log1p(measured('coverage') * attainable),
    // Leading is easy among a few pages, or where most of the question is unknown.
    lead:
      ((competition * pageShare + (1 - competition) / 2) * attainable) / asked,
    fewPages: 1 - competition,
    code: Number(
      candidate.scene.passage.hits.some(hit => hit.match.need.sort === 'code'),
    ),
    codeEntry: measured('codeEntry'),
    translated: 1 - measured('sameLanguage'),
    terse: Number(
      question.words.length <= MAX_TERSE_WORDS &&
        !question.cues.has('interrogative'),
    ),
    narrative: Number(question.isNarrative),
    narrativeRemedy: Math.max(
      measured('narrativeCondition'),
      measured('narrativeTroubleshooting'),
    ),
    ...getGapFeatures(candidate, search),
  };
}
