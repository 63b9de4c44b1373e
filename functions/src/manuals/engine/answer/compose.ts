import { uniqWith } from 'es-toolkit';
import type {
  Answer,
  AnswerBlock,
  SpellingCorrection,
} from '@models/manuals/Answer';
import {
  onSamePage,
  passageAt,
  type Place,
} from '@server/manuals/engine/ranking/Place';
import type { Ranking } from '@server/manuals/engine/ranking/Ranking';
import { sceneOf } from '@server/manuals/engine/ranking/Scene';
import type { Search } from '@server/manuals/engine/ranking/search';
import { citationOf } from './citations';
import { findFaultListPages } from './faultList';
import { type Quotation, quotationsFor } from './quotations';
import { forModel } from './variants';

const CITED_PAGES = 3;
/** The confidence from which a passage is the answer. Chosen from the last table of bench/manuals/fit.ts. */
const MIN_CONFIDENCE = 0.55;

const bestPages = (places: Place[]): Place[] =>
  uniqWith(places, onSamePage).slice(0, CITED_PAGES);

/** Only those that led to the answer. */
function correctionsAt(lead: Place, { matches }: Search): SpellingCorrection[] {
  const met = new Set(
    sceneOf(lead, matches).nearHits.map(hit => hit.match.need),
  );
  return [...met].flatMap(({ text, correction }) =>
    correction ? { typed: text, used: correction } : [],
  );
}

function blocksOf(
  quotations: Quotation[],
  cited: Place[],
  { question, modelName }: Search,
): AnswerBlock[] {
  return quotations.map(({ role, kind, headings, text, cells, place }, at) => {
    const heading = headings.at(-1);
    return {
      role,
      kind,
      heading:
        heading === text || heading === quotations[at - 1]?.headings.at(-1)
          ? null
          : heading ?? null,
      text: cells.length > 0 ? '' : text,
      cells: forModel(cells, question.text, modelName).cells,
      citation: cited.findIndex(page => onSamePage(page, place)),
    };
  });
}

function refusal({ candidates, search }: Ranking): Answer {
  const closestPages = bestPages([
    ...findFaultListPages(search),
    ...candidates,
  ]);
  return {
    answered: false,
    blocks: [],
    citations: closestPages.map(({ source, passageNumber }) =>
      citationOf(source, passageNumber),
    ),
    corrections: [],
    variants: [],
    subject: { question: search.question.text },
  };
}

function answerWith(lead: Place, ranking: Ranking): Answer {
  const { search, candidates } = ranking;
  const quotations = quotationsFor(lead, ranking);
  const leading = quotations.filter(({ role }) => role === 'lead');
  const cited = uniqWith(
    [...bestPages([lead, ...candidates]), ...leading.map(({ place }) => place)],
    onSamePage,
  );
  const citations = cited.map(page => {
    const shown = leading.filter(({ place }) => onSamePage(place, page));
    const { source, passageNumber } = shown[0]?.place ?? page;
    const citation = citationOf(source, passageNumber);
    return shown.length > 1
      ? { ...citation, boxes: shown.flatMap(({ boxes }) => boxes) }
      : citation;
  });
  return {
    answered: true,
    blocks: blocksOf(quotations, cited, search),
    citations,
    corrections: correctionsAt(lead, search),
    variants: forModel(
      passageAt(lead).cells,
      search.question.text,
      search.modelName,
    ).variants,
    subject: { question: search.question.text },
  };
}

/** Answers with the pinned passage, else with the best one if it is trusted; else refuses. */
export function answerFrom(
  ranking: Ranking,
  pinned?: Place,
  minConfidence: number = MIN_CONFIDENCE,
): Answer {
  const [best] = ranking.candidates;
  const lead =
    pinned ??
    (best && ranking.confidence(best) >= minConfidence ? best : undefined);
  return lead ? answerWith(lead, ranking) : refusal(ranking);
}
