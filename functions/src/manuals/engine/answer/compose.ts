import { uniqWith } from 'es-toolkit';
import type {
  Answer,
  AnswerBlock,
  Citation,
  SpellingCorrection,
} from '@models/manuals/Answer';
import type { Passage } from '@models/manuals/Passage';
import {
  onSamePage,
  type RankedCandidate,
  type Search,
} from '@server/manuals/engine/ranking/rank';
import { citationOf } from './citations';
import { contextOf, type Lead } from './excerpt';
import { forModel } from './variants';

const CITED_PAGES = 3;
/** The confidence from which a passage is given as the answer. */
const ANSWER_FROM = 0.5;

function citedPages(leads: Lead[]): Citation[] {
  return uniqWith(leads, onSamePage)
    .slice(0, CITED_PAGES)
    .map(lead => citationOf(lead.source, lead.passageNumber));
}

function correctionsOf({ matches }: Search): SpellingCorrection[] {
  return matches.flatMap(({ need }) =>
    need.correction ? { typed: need.text, used: need.correction } : [],
  );
}

function warningBlock(text: string): AnswerBlock {
  return {
    role: 'warning',
    kind: 'warning',
    heading: null,
    text,
    cells: [],
    citation: 0,
  };
}

function composeRefusal(ranked: RankedCandidate[]): Answer {
  return {
    answered: false,
    blocks: [],
    citations: citedPages(ranked),
    corrections: [],
    variants: [],
    subject: null,
  };
}

function composeAnswer(
  lead: Lead,
  search: Search,
  ranked: RankedCandidate[],
): Answer {
  const { question, modelName } = search;
  const leading = lead.source.segment.passage(lead.passageNumber);
  const context = contextOf(
    lead,
    ranked,
    search.matches.some(match => match.need.required),
  ).filter(passage => !leading.warnings.includes(passage.text));

  const blockOf = (passage: Passage, before?: Passage): AnswerBlock => ({
    role: before ? 'context' : 'lead',
    kind: passage.kind,
    heading:
      passage.headings.at(-1) === before?.headings.at(-1)
        ? null
        : passage.headings.at(-1) ?? null,
    text: passage.cells.length > 0 ? '' : passage.text,
    cells: forModel(passage.cells, question.text, modelName).cells,
    citation: 0,
  });

  return {
    answered: true,
    blocks: [
      blockOf(leading),
      ...leading.warnings
        .filter(text => text !== leading.text)
        .map(warningBlock),
      ...context.map((passage, at) =>
        blockOf(passage, context[at - 1] ?? leading),
      ),
    ],
    citations: citedPages([lead, ...ranked]),
    corrections: correctionsOf(search),
    variants: forModel(leading.cells, question.text, modelName).variants,
    subject: { question: question.text },
  };
}

/** Answers with the pinned passage, else with the best one if it is trusted; else refuses. */
export function answerFrom(
  search: Search,
  ranked: RankedCandidate[],
  pinned?: Lead,
): Answer {
  const [best] = ranked;
  const lead =
    pinned ?? (best && best.confidence >= ANSWER_FROM ? best : undefined);
  return lead ? composeAnswer(lead, search, ranked) : composeRefusal(ranked);
}
