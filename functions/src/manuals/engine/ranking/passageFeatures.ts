import { sumBy } from 'es-toolkit';
import type { Question } from '@server/manuals/engine/question/Question';
import type { PassageSpan } from '@server/manuals/engine/segment/format';
import type { Language } from '@server/manuals/engine/text/languages';
import {
  isContentTerm,
  isFunctionTerm,
  markTerm,
} from '@server/manuals/engine/text/terms';
import { isNumber } from '@server/manuals/engine/text/words';
import { greatestUnmet, type Hit, importanceMet, within } from './hits';
import type { Candidate, Retrieval, WeighedMatch } from './retrieve';
import { opensEntry, type Scene, shareAsked, type Stretch } from './Scene';

/** Measures of about 0 to 1 that mean the same in every manual. Those that speak against are negative. */
export type Features = Record<string, number>;

/** Terms this close together are read as one phrase. */
const PHRASE_REACH = 3;
/** One word may stand for two, as "Netzteil" for "power supply", but not a merely related one. */
const MIN_SYNONYM_STRENGTH = 0.7;
/** Where a value stands from its name: "Weight (kg) 88", "88 kg weight". */
const VALUE_OFFSETS = [-2, -1, 1, 2, 3, 4];
/** Running text has at least this share of function words; a list of titles has few. */
const PROSE_SHARE = 0.25;
const LONG_PASSAGE_TERMS = 150;
/** Text this short and without function words is a title or a label in a drawing. */
const MAX_LABEL_TERMS = 16;
const WINDOW_TERMS = 10;
/** The term of a code with letters and digits, such as "R449A". */
const DESIGNATION_TERM = /^=[a-z]+\.\d/;
const CONDITION_TERMS: Record<Language, string> = {
  en: '_if',
  de: '_wenn',
  es: '_si',
  fr: '_si',
  it: '_se',
};

/** A scene, with the means to measure it against the question. */
interface Gauge extends Scene {
  span: PassageSpan;
  isSectionStart: boolean;
  question: Question;
  matches: WeighedMatch[];
  /** The share of the question that some hits meet, of what the manuals can meet at all. */
  coverage: (hits: Hit[]) => number;
  /** A sentence's coverage together with its headings; a cell's with its whole row. */
  labelledCoverage: (sentence: Stretch) => number;
  best: (measure: (sentence: Stretch) => number) => number;
}

/** The hits of needs that are neighbours both in the question and in the text. */
function phraseHits(hits: Hit[]): Hit[] {
  return hits.filter(({ order, position, wording }) =>
    within(hits, position - PHRASE_REACH, position + PHRASE_REACH + 1).some(
      other =>
        Math.abs(other.order - order) === 1 &&
        (other.position !== position ||
          wording.strength > MIN_SYNONYM_STRENGTH),
    ),
  );
}

function wordFeatures(gauge: Gauge): Features {
  const { span, passage, heading, sentences, matches, coverage, best } = gauge;
  const unmetMatches = matches.filter(
    match => !passage.hits.some(hit => hit.match === match),
  );
  const getWeight = ({ need }: WeighedMatch): number => need.weight;
  const openingHits = heading.hits.concat(sentences[0]?.hits ?? []);
  return {
    coverage: coverage(passage.hits),
    typedCoverage: coverage(
      passage.hits.filter(hit => hit.wording.origin === 'typed'),
    ),
    glossaryCoverage: coverage(
      passage.hits.filter(hit => hit.wording.origin === 'glossary'),
    ),
    technicalCoverage: coverage(
      passage.hits.filter(hit => hit.match.need.technical),
    ),
    // Unlike the coverages, these two count a frequent word as much as a rare one.
    wordShare: 1 - sumBy(unmetMatches, getWeight) / sumBy(matches, getWeight),
    allWords: Number(
      unmetMatches.every(
        ({ need, presence }) => need.weight < 1 || presence === 0,
      ),
    ),
    // The name of a row is often its second cell, after a code.
    openingCoverage: coverage(openingHits.concat(sentences[1]?.hits ?? [])),
    openingSymptom: Number(
      openingHits.some(hit => hit.match.need.sort === 'symptom'),
    ),
    labelledCoverage: best(gauge.labelledCoverage),
    headingCoverage: coverage(heading.hits),
    sectionCoverage: coverage(
      within(passage.hits, span.start, span.headersStart),
    ),
    sectionStart: gauge.isSectionStart ? coverage(heading.hits) : 0,
    windowCoverage: Math.max(
      0,
      ...passage.hits.map(({ position }) =>
        coverage(within(passage.hits, position, position + WINDOW_TERMS)),
      ),
    ),
    nearCoverage: coverage(gauge.nearHits),
    pageCoverage: coverage(gauge.pageHits),
    phrases: coverage(phraseHits(passage.hits)),
    headingAsked: shareAsked(heading),
    openingAsked: sentences[0] ? shareAsked(sentences[0]) : 0,
    labelAsked: best(
      sentence => shareAsked(sentence) * coverage(sentence.hits),
    ),
    unmet: -greatestUnmet(
      unmetMatches.filter(match => match.presence > 0),
      passage.hits,
    ),
  };
}

function valueFeatures(gauge: Gauge): Features {
  const { question, passage, body, matches, coverage, labelledCoverage, best } =
    gauge;
  const units = question.quantities.map(markTerm);
  const hasUnit = ({ terms }: Stretch): boolean =>
    units.some(unit => terms.includes(unit));
  const properties = matches.filter(match => match.need.sort === 'property');
  const wantsNumber = units.length > 0 || question.cues.has('amount');
  // The number that opens a step is no value.
  const isValue = (term: string, index: number): boolean =>
    isNumber(term) && (index > 0 || gauge.span.kind !== 'steps');
  const isUnaskedNumber = (position: number): boolean =>
    isNumber(body.terms[position - body.start] ?? '') &&
    within(body.hits, position, position + 1).length === 0;
  const namesValue = ({ wording, position }: Hit): boolean =>
    wording.origin !== 'unit' &&
    VALUE_OFFSETS.some(offset => isUnaskedNumber(position + offset));

  return {
    unit: Number(hasUnit(passage)),
    unitInPlace: best(sentence =>
      hasUnit(sentence) ? labelledCoverage(sentence) : 0,
    ),
    numberInPlace: best(sentence =>
      wantsNumber && sentence.terms.some(isValue)
        ? labelledCoverage(sentence)
        : 0,
    ),
    namedValue:
      wantsNumber || properties.length > 0
        ? coverage(body.hits.filter(namesValue))
        : 0,
    // "How many users" is answered by "32 users".
    countedNoun: Number(
      question.cues.has('amount') &&
        body.hits.some(
          ({ order, position }) => order === 0 && isUnaskedNumber(position - 1),
        ),
    ),
    // An asked number that fills a cell picks its row, as the 20 of "20 TPI" does.
    numberCell: best(({ terms, hits }) =>
      Number(
        gauge.span.kind === 'row' &&
          terms.filter(isContentTerm).length === 1 &&
          hits.some(hit => hit.match.need.sort === 'number'),
      ),
    ),
    propertyUnmet: -greatestUnmet(properties, passage.hits),
  };
}

/** A direct question that asks for no procedure is mostly answered by a number or a designation. */
function getFactFeatures({
  question,
  span,
  passage,
  body,
  sentences,
  coverage,
}: Gauge): Features {
  const asksFact = !question.isNarrative && !question.cues.has('procedure');
  const asksDesignation =
    question.cues.has('choice') || question.cues.has('type');
  const getCoverageWith = (
    isValue: (term: string, index: number) => boolean,
  ): number =>
    Math.max(
      0,
      ...(span.kind === 'row' ? [body] : sentences)
        .filter(({ terms }) => terms.some(isValue))
        .map(({ hits }) => coverage(hits)),
    );

  return {
    // The number at index 0 is that of a step or an item.
    factNumber: asksFact
      ? getCoverageWith((term, index) => index > 0 && isNumber(term))
      : 0,
    designation: asksDesignation
      ? getCoverageWith(term => DESIGNATION_TERM.test(term))
      : 0,
    specifications: Number(
      asksFact && passage.terms.includes(markTerm('specifications')),
    ),
  };
}

function formFeatures({
  question,
  span,
  passage,
  heading,
  body,
  sentences,
  coverage,
}: Gauge): Features {
  const asksHow = Number(question.cues.has('procedure'));
  const isTroubleshooting = Number(
    passage.terms.includes(markTerm('troubleshooting')),
  );
  return {
    codeEntry: Number([heading, ...sentences].some(opensEntry)),
    steps: asksHow * Number(span.kind === 'steps'),
    firstStep: asksHow * Number(body.terms[0] === '1'),
    procedureHeading:
      asksHow * coverage(within(passage.hits, span.start, span.headersStart)),
    procedureRow: -asksHow * Number(span.kind === 'row'),
    troubleshooting: question.cues.has('trouble')
      ? isTroubleshooting
      : -isTroubleshooting,
    narrativeTroubleshooting: question.isNarrative ? isTroubleshooting : 0,
    // A described situation is mostly answered by a sentence of the form "If ..., do ...".
    narrativeCondition: Number(
      question.isNarrative &&
        body.terms.includes(CONDITION_TERMS[span.language]),
    ),
    narrativeWarning: Number(question.isNarrative && span.kind === 'warning'),
    labelOnly: -Number(
      span.kind === 'text' &&
        body.terms.length < MAX_LABEL_TERMS &&
        !body.terms.some(isFunctionTerm),
    ),
    row: Number(span.kind === 'row'),
    prose: Math.min(
      1,
      body.terms.filter(isFunctionTerm).length /
        (PROSE_SHARE * body.terms.length + 1),
    ),
    length: Math.log1p(body.terms.length) / Math.log(LONG_PASSAGE_TERMS),
    sameLanguage: Number(span.language === question.language),
  };
}

/** What speaks for a passage as the answer. */
export function passageFeatures(
  { source, passageNumber, span, keywordScore }: Candidate,
  scene: Scene,
  question: Question,
  { matches, candidates }: Retrieval,
): Features {
  const attainable = sumBy(matches, match => match.importance * match.presence);
  const coverage = (hits: Hit[]): number => importanceMet(hits) / attainable;
  const { hits } = scene.passage;
  const labelHits =
    span.kind === 'row' ? hits : within(hits, span.start, span.bodyStart);
  const gauge: Gauge = {
    ...scene,
    span,
    isSectionStart: source.segment.isSectionStart(passageNumber),
    question,
    matches,
    coverage,
    labelledCoverage: sentence => coverage(labelHits.concat(sentence.hits)),
    best: measure =>
      scene.sentences.reduce(
        (most, sentence) => Math.max(most, measure(sentence)),
        0,
      ),
  };
  return Object.assign(
    {
      keywords: keywordScore / attainable,
      relativeKeywords: keywordScore / (candidates[0]?.keywordScore ?? 1),
    },
    wordFeatures(gauge),
    valueFeatures(gauge),
    getFactFeatures(gauge),
    formFeatures(gauge),
  );
}
