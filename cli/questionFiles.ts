import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { z } from 'zod';

export const questionSchema = z.object({
  id: z.union([z.string(), z.number()]),
  question: z.string(),
  lang: z
    .string()
    .nullish()
    .transform(lang => lang ?? 'en'),
});

export type FiledQuestion = z.infer<typeof questionSchema>;

/** The questions on one machine, and the manuals to answer them from. */
export const questionFileSchema = z.object({
  files: z.array(z.string()).min(1),
  questions: z.array(questionSchema),
});

async function readQuestionFile<Content>(
  path: string,
  schema: z.ZodType<Content>,
): Promise<Content> {
  try {
    return schema.parse(
      JSON.parse(
        new TextDecoder('utf-8', { fatal: true }).decode(await readFile(path)),
      ),
    );
  } catch (error) {
    const reason =
      error instanceof z.ZodError
        ? z.prettifyError(error)
        : (error as Error).message;
    throw new Error(`${path} is not a question file: ${reason}`);
  }
}

/** Every .json file of a folder, in the order of their names. */
export async function readQuestionFiles<Content>(
  folder: string,
  schema: z.ZodType<Content>,
): Promise<Content[]> {
  const names = (await readdir(folder))
    .filter(name => /^[^.].*\.json$/i.test(name))
    .sort();
  if (names.length === 0) {
    throw new Error(`${folder} holds no .json question files.`);
  }
  return Promise.all(
    names.map(name => readQuestionFile(join(folder, name), schema)),
  );
}
