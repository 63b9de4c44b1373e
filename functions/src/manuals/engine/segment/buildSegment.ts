import type { Passage } from '@models/manuals/Passage';
import { plainForm, wordsOf } from '@server/manuals/engine/text/words';
import { packSegment } from './format';
import { findParameterPrefixes } from './parameterPrefixes';
import { withLanguages } from './passageLanguages';
import { StreamWriter } from './StreamWriter';
import { TermTable } from './TermTable';

/** The compressed index of one document or article, with its passages inside. */
export function buildSegment(passages: Passage[]): Uint8Array {
  const entries = withLanguages(passages);
  const table = new TermTable();
  for (const { passage, language } of entries) {
    if (language === 'de') {
      wordsOf(plainForm(passage.text)).forEach(word =>
        table.idOfWord(word, language),
      );
    }
  }

  const writer = new StreamWriter(table, findParameterPrefixes(passages));
  const spans = entries.map(({ passage, language }) =>
    writer.write(passage, language),
  );
  const { terms, spellings } = table;
  return packSegment(
    { terms, spellings, stream: writer.stream, spans },
    passages,
  );
}
