import {
  type Language,
  perLanguage,
} from '@server/manuals/engine/text/languages';
import {
  type Phrase,
  Phrasebook,
  type PhraseLine,
  phrasesOf,
} from './Phrasebook';
import actions from './topics/actions.json';
import conditions from './topics/conditions.json';
import controls from './topics/controls.json';
import electrical from './topics/electrical.json';
import fluids from './topics/fluids.json';
import mechanical from './topics/mechanical.json';
import processes from './topics/processes.json';
import properties from './topics/properties.json';
import service from './topics/service.json';
import symptoms from './topics/symptoms.json';

/** A thing can be the subject of a conversation; the others say something about one. */
export type ConceptSort =
  | 'thing'
  | 'property'
  | 'action'
  | 'symptom'
  | 'condition';

export interface Concept {
  name: string;
  sort: ConceptSort;
  phrases: (language: Language) => Phrase[];
}

const TOPICS: [ConceptSort, PhraseLine[]][] = [
  ['property', properties],
  [
    'thing',
    [
      ...mechanical,
      ...electrical,
      ...fluids,
      ...controls,
      ...processes,
      ...service,
    ],
  ],
  ['action', actions],
  ['symptom', symptoms],
  ['condition', conditions],
];

/** The general workshop glossary. */
export const glossary = new Phrasebook<Concept & { line: PhraseLine }>(
  TOPICS.flatMap(([sort, lines]) =>
    lines.map(line => ({
      name: line.replace(/ ?[,|].*/, ''),
      sort,
      line,
      phrases: perLanguage(language => phrasesOf(line, language)),
    })),
  ),
  concept => concept.line,
);
