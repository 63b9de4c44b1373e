import type { Passage } from '@models/manuals/Passage';
import type { CodeFamily } from '@server/manuals/engine/text/codes';
import type { Language } from '@server/manuals/engine/text/languages';
import { markTerm, SENTENCE_BREAK } from '@server/manuals/engine/text/terms';
import {
  quantitiesLabelled,
  quantitiesStated,
} from '@server/manuals/engine/text/units';
import {
  plainForm,
  sentencesOf,
  withoutContractions,
  wordsOf,
} from '@server/manuals/engine/text/words';
import { type Cue, cues } from '@server/manuals/engine/vocabulary/cues';
import { codeTerms } from './codeTerms';
import type { PassageSpan } from './format';
import { columnLists, sectionLists } from './listings';
import type { TermTable } from './TermTable';

const SECTION_CUES: Cue[] = ['troubleshooting', 'specifications'];
const IDENTIFIER = /\b[A-Za-z][a-z]+(?:[A-Z]+[a-z]+)+\b/g;

/** "MaxFanSpeed" is also found by "fan speed". */
function identifierParts(sentence: string): string[] {
  const identifiers = sentence.match(IDENTIFIER) ?? [];
  return identifiers.flatMap(name =>
    wordsOf(name.replace(/(?<=[a-z])(?=[A-Z])/g, ' ')),
  );
}

/** Turns passages into one stream of term numbers. */
export class StreamWriter {
  readonly stream: number[] = [];
  /** Headings and column headers repeat from passage to passage. */
  private readonly labels = new Map<string, number[]>();

  constructor(
    private readonly table: TermTable,
    private readonly parameterPrefixes: Set<string>,
  ) {}

  write(passage: Passage, language: Language): PassageSpan {
    const { page, kind, headings, cells } = passage;
    const writeLabels = (labels: Iterable<string>): number =>
      this.append([...labels].map(label => this.labelIds(label, language)));

    const start = this.stream.length;
    const headingStart = writeLabels(headings.slice(0, -1));
    const headersStart = writeLabels(headings.slice(-1));
    const bodyStart = writeLabels(
      new Set(cells.map(cell => cell.header).filter(Boolean)),
    );
    const end = this.append(
      cells.length > 0
        ? this.rowIds(passage, language)
        : this.proseIds(passage, language),
    );
    return {
      page,
      kind,
      language,
      start,
      headingStart,
      headersStart,
      bodyStart,
      end,
    };
  }

  private append(sentences: number[][]): number {
    sentences.forEach(ids => ids.forEach(id => this.stream.push(id)));
    return this.stream.length;
  }

  private labelIds(label: string, language: Language): number[] {
    const key = `${language}:${label}`;
    let ids = this.labels.get(key);
    if (!ids) {
      const text = plainForm(label);
      const sectionCues = cues
        .find(wordsOf(text), language)
        .map(match => match.meaning)
        .filter(cue => SECTION_CUES.includes(cue));
      ids = this.sentenceIds(
        text,
        language,
        [],
        [...quantitiesLabelled(text), ...sectionCues],
      );
      this.labels.set(key, ids);
    }
    return ids;
  }

  private rowIds(passage: Passage, language: Language): number[][] {
    return passage.cells.flatMap((cell, column) => {
      const listedAs = columnLists(passage, column);
      return sentencesOf(plainForm(cell.text)).map(sentence =>
        this.sentenceIds(
          sentence,
          language,
          listedAs,
          quantitiesLabelled(sentence),
        ),
      );
    });
  }

  private proseIds(passage: Passage, language: Language): number[][] {
    const listedAs = sectionLists(passage);
    return sentencesOf(plainForm(passage.text)).map(sentence =>
      this.sentenceIds(sentence, language, listedAs, []),
    );
  }

  private sentenceIds(
    sentence: string,
    language: Language,
    listedAs: CodeFamily[],
    marks: string[],
  ): number[] {
    const ids: number[] = [];
    for (const word of wordsOf(withoutContractions(sentence)).concat(
      identifierParts(sentence),
    )) {
      ids.push(this.table.idOfWord(word, language));
      if (language === 'de') {
        ids.push(...this.table.idsOfGermanParts(word));
      }
    }
    const extras = [
      ...(/[\d_]/.test(sentence)
        ? codeTerms(sentence, listedAs, this.parameterPrefixes)
        : []),
      ...new Set([...marks, ...quantitiesStated(sentence)].map(markTerm)),
      SENTENCE_BREAK,
    ];
    return ids.concat(extras.map(term => this.table.idOfTerm(term)));
  }
}
