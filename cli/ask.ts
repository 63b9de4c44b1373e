import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { answerText } from '@models/manuals/Answer';
import {
  answerQuestion,
  buildSegment,
  openSegment,
  type Source,
} from '@server/manuals/engine';
import { readManual } from '@server/manuals/reading';
import { printProgress, printResult } from './output';
import { questionFileSchema, readQuestionFiles } from './questionFiles';

const tenths = (ms: number): number => Math.round(ms * 10) / 10;

async function indexManual(
  folder: string,
  file: string,
): Promise<{ source: Source; ms: number }> {
  const bytes = await readFile(join(folder, file));
  printProgress(`Indexing ${file}`);
  const started = performance.now();
  const { passages } = await readManual(bytes);
  const segment = openSegment(buildSegment(passages));
  return {
    source: { id: file, title: file, segment },
    ms: performance.now() - started,
  };
}

/** Answers every question of a folder from the manuals that its file names. */
export async function ask(folders: {
  manuals: string;
  questions: string;
}): Promise<void> {
  const machines = await readQuestionFiles(
    folders.questions,
    questionFileSchema,
  );

  const indexed: Source[] = [];
  let indexMs = 0;
  for (const file of new Set(machines.flatMap(machine => machine.files))) {
    const { source, ms } = await indexManual(folders.manuals, file);
    indexed.push(source);
    indexMs += ms;
  }

  for (const { files, questions } of machines) {
    const sources = indexed.filter(source => files.includes(source.id));
    for (const { id, question, lang } of questions) {
      const started = performance.now();
      const answer = answerQuestion({ question, language: lang, sources });
      printResult({
        id,
        answered: answer.answered,
        text: answerText(answer),
        citations: answer.citations.map(({ sourceId, page }) => ({
          file: sourceId,
          page,
        })),
        ms: tenths(performance.now() - started),
      });
    }
  }
  printResult({ indexMs: tenths(indexMs) });
}
