import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { expect, test } from 'vitest';
import { LANGUAGES } from '@server/manuals/engine/text/languages';
import { isContentTerm } from '@server/manuals/engine/text/terms';
import { findConcepts } from '@server/manuals/engine/vocabulary/glossary';
import { phrasesOf } from '@server/manuals/engine/vocabulary/Phrasebook';
import relatedConcepts from '@server/manuals/engine/vocabulary/relatedConcepts.json';

const TOPICS_DIRECTORY = 'functions/src/manuals/engine/vocabulary/topics';
const lines: string[] = readdirSync(TOPICS_DIRECTORY).flatMap(name =>
  JSON.parse(readFileSync(join(TOPICS_DIRECTORY, name), 'utf8')),
);

test('every line has words in all five languages', () => {
  expect(
    lines.filter(line => !/^[^|]*\w[^|]*(\|[^|]*\S[^|]*){4}$/.test(line)),
  ).toEqual([]);
});

test('no single word is a function word, which would match everywhere', () => {
  const phrases = lines.flatMap(line =>
    LANGUAGES.flatMap(language => phrasesOf(line, language)),
  );
  expect(
    phrases
      .filter(({ terms }) => terms.length < 2 && !terms.some(isContentTerm))
      .map(({ text }) => text),
  ).toEqual([]);
});

test('every related concept is in the glossary', () => {
  const names = Object.entries(relatedConcepts).flat(2);
  expect(names.filter(name => findConcepts(name).length === 0)).toEqual([]);
});
