import type { AnswerBlock } from '@models/manuals/Answer';
import type { Passage } from '@models/manuals/Passage';
import { passageAt, type Place } from '@server/manuals/engine/ranking/Place';
import type { Ranking } from '@server/manuals/engine/ranking/Ranking';
import { opensEntry, sceneOf } from '@server/manuals/engine/ranking/Scene';
import { adjoiningSteps, contextOf } from './excerpt';
import { cutAtAnswer, entryIn } from './paragraphs';

/** A passage, or the part of it to show, and where it is from. */
export interface Quotation extends Passage {
  role: AnswerBlock['role'];
  place: Place;
}

function quote(
  role: Quotation['role'],
  place: Place,
  text?: string,
): Quotation {
  const passage = passageAt(place);
  return { ...passage, role, place, text: text ?? passage.text };
}

/** Each warning once, and not where it is quoted already. */
function withWarnings(shown: Quotation[], added: Quotation[]): Quotation[] {
  const all = [...shown];
  const warnings = added.flatMap(quotation =>
    quotation.warnings.map(
      (text): Quotation => ({
        ...quotation,
        role: 'warning',
        kind: 'warning',
        text,
        cells: [],
      }),
    ),
  );
  for (const quotation of [...added, ...warnings]) {
    if (all.every(({ text }) => text !== quotation.text)) {
      all.push(quotation);
    }
  }
  return all;
}

/** The value, row or steps first, then their warnings, then what stands around them. */
export function quotationsFor(lead: Place, ranking: Ranking): Quotation[] {
  const { question, matches } = ranking.search;
  const { kind, text } = passageAt(lead);
  const scene = sceneOf(lead, matches);
  const isEntry =
    kind === 'row' ||
    (!opensEntry(scene.heading) && scene.sentences.some(opensEntry));
  const isValueInSteps =
    kind === 'steps' && question.quantities.length > 0 && !question.isNarrative;
  const mayCut =
    (kind === 'text' || isValueInSteps) &&
    !isEntry &&
    !question.cues.has('procedure');
  const { opening, answer } = mayCut
    ? cutAtAnswer(text, scene)
    : {
        opening: '',
        answer: isEntry && kind !== 'row' ? entryIn(text, scene) : text,
      };

  const places = [
    ...(question.cues.has('procedure') && !isEntry
      ? adjoiningSteps(lead, -1)
      : []),
    lead,
    ...(isEntry ? [] : adjoiningSteps(lead, 1)),
  ];
  const leading = places.map(place =>
    quote('lead', place, place === lead ? answer : undefined),
  );
  const context = [
    ...(opening ? [quote('context', lead, opening)] : []),
    ...contextOf(lead, places, ranking, isEntry).map(place =>
      quote('context', place),
    ),
  ];
  return withWarnings(withWarnings([], leading), context);
}
