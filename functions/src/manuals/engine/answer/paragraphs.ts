import { maxBy } from 'es-toolkit';
import { importanceMet } from '@server/manuals/engine/ranking/hits';
import {
  opensEntry,
  type Scene,
  type Stretch,
} from '@server/manuals/engine/ranking/Scene';
import { plainForm, sentencesOf } from '@server/manuals/engine/text/words';

/** An opening this short is read at a glance, and may hold a condition. */
const SHORT_OPENING = 160;

interface Paragraph {
  text: string;
  sentences: Stretch[];
}

function paragraphsOf(text: string, { sentences }: Scene): Paragraph[] {
  let next = 0;
  return text.split('\n').map(line => ({
    text: line,
    sentences: sentences.slice(
      next,
      (next += sentencesOf(plainForm(line)).length),
    ),
  }));
}

const joined = (paragraphs: Paragraph[]): string =>
  paragraphs.map(({ text }) => text).join('\n');

/** What comes before an entry's number: the "E-" of "E-04". */
const entryOpening = ({ text }: Paragraph): string | undefined =>
  /^\D{0,16}(?=\d)/.exec(text)?.[0];

/** Of a list of codes, the asked one's entry alone; else the whole text. */
export function entryIn(text: string, scene: Scene): string {
  const paragraphs = paragraphsOf(text, scene);
  const entry = paragraphs.find(({ sentences }) =>
    sentences.slice(0, 1).some(opensEntry),
  );
  if (!entry) {
    return text;
  }
  const opening = entryOpening(entry);
  const rest = paragraphs.slice(paragraphs.indexOf(entry));
  const next = rest.findIndex(
    each =>
      opening !== undefined &&
      entryOpening(each) === opening &&
      !each.sentences.some(opensEntry),
  );
  return joined(next < 0 ? rest : rest.slice(0, next));
}

/** Cuts running text before the paragraph that answers, so that this can be shown first. */
export function cutAtAnswer(
  text: string,
  scene: Scene,
): { opening: string; answer: string } {
  const paragraphs = paragraphsOf(text, scene);
  const best = maxBy(paragraphs, ({ sentences }) =>
    importanceMet(sentences.flatMap(({ hits }) => hits)),
  );
  const bestAt = best ? paragraphs.indexOf(best) : 0;
  // A list's items mean something else without the "Never:" that introduces them.
  const introduction = paragraphs
    .slice(0, bestAt)
    .findLastIndex(each => each.text.endsWith(':'));
  const cut = introduction < 0 ? bestAt : introduction;
  const opening = joined(paragraphs.slice(0, cut));
  return opening.length > SHORT_OPENING
    ? { opening, answer: joined(paragraphs.slice(cut)) }
    : { opening: '', answer: text };
}
