import { readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { answerText } from '@models/manuals/Answer';
import {
  answerQuestion,
  openSegment,
  type Source,
} from '@server/manuals/engine';
import { type BuiltModules, withBuiltModule } from './builtModules';
import { printProgress, printResult } from './output';
import {
  type FiledQuestion,
  questionFileSchema,
  readQuestionFiles,
} from './questionFiles';

interface AskOptions {
  manuals: string;
  questions: string;
  ocr: boolean;
}

const msSince = (start: number): number =>
  Math.round((performance.now() - start) * 10) / 10;

async function indexManual(
  { indexPdf }: BuiltModules['indexPdf'],
  file: string,
  { manuals, ocr }: AskOptions,
): Promise<Source> {
  printProgress(`Indexing ${file}`);
  const bytes = await readFile(join(manuals, file));
  const { segment, unsearchablePages } = await indexPdf(bytes, { ocr }).catch(
    (error: Error) => {
      throw new Error(`${file}: ${error.message}`);
    },
  );
  if (unsearchablePages.length > 0) {
    printProgress(
      `  Pages that cannot be searched: ${unsearchablePages.join(', ')}`,
    );
  }
  return { id: file, title: file, segment: openSegment(segment) };
}

function printAnswer(
  { id, question, lang }: FiledQuestion,
  sources: Source[],
): void {
  const start = performance.now();
  const answer = answerQuestion({ question, language: lang, sources });
  printResult({
    id,
    answered: answer.answered,
    text: answerText(answer),
    citations: answer.citations.map(({ sourceId, page }) => ({
      file: sourceId,
      page,
    })),
    ms: msSince(start),
  });
}

/** Answers every question of a folder from the manuals that its file names. */
export async function ask(options: AskOptions): Promise<void> {
  const machines = await readQuestionFiles(
    options.questions,
    questionFileSchema,
  );

  await withBuiltModule('indexPdf', async indexer => {
    const start = performance.now();
    const indexed: Source[] = [];
    for (const file of new Set(machines.flatMap(machine => machine.files))) {
      indexed.push(await indexManual(indexer, file, options));
    }
    const indexMs = msSince(start);

    for (const { files, questions } of machines) {
      const sources = indexed.filter(source => files.includes(source.id));
      questions.forEach(question => printAnswer(question, sources));
    }
    printResult({ indexMs });
  });
}
