import { groupBy } from 'es-toolkit';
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
import relatedConcepts from './relatedConcepts.json';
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

const CONCEPTS: (Concept & { line: PhraseLine })[] = TOPICS.flatMap(
  ([sort, lines]) =>
    lines.map(line => ({
      name: line.replace(/ ?[,|].*/, ''),
      sort,
      line,
      phrases: perLanguage(language => phrasesOf(line, language)),
    })),
);

/** The general workshop glossary. */
export const glossary = new Phrasebook(CONCEPTS, concept => concept.line);

const CONCEPTS_BY_NAME = groupBy(CONCEPTS, concept => concept.name);

export const findConcepts = (name: string): Concept[] =>
  CONCEPTS_BY_NAME[name] ?? [];

const RELATED_NAMES: Record<string, string[]> = relatedConcepts;

/** The concepts under which manuals usually treat this one: "freeze" is treated under "antifreeze". */
export const getRelatedConcepts = ({ name }: Concept): Concept[] =>
  (RELATED_NAMES[name] ?? []).flatMap(findConcepts);
