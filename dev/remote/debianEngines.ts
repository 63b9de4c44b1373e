import { execFile } from 'node:child_process';
import { existsSync } from 'node:fs';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import type { LanguageEngines } from './languageServer';

/** One file each from pocketsphinx, pocketsphinx-en-us and apertium-eng-spa. */
const PACKAGE_FILES = [
  '/usr/bin/pocketsphinx_continuous',
  '/usr/share/pocketsphinx/model/en-us',
  '/usr/share/apertium/modes/eng-spa.mode',
];

export const hasDebianEngines = (): boolean => PACKAGE_FILES.every(existsSync);

/** Runs `program` with the path of a file that holds `input` as its last argument. */
async function runOnFile(
  program: string,
  args: string[],
  input: Buffer | string,
): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-engine-'));
  // pocketsphinx reads the WAV header only if the name has this extension.
  const file = path.join(
    directory,
    Buffer.isBuffer(input) ? 'input.wav' : 'input.txt',
  );
  try {
    await writeFile(file, input);
    const { stdout } = await promisify(execFile)(program, [...args, file]);
    return stdout.trim();
  } finally {
    await rm(directory, { recursive: true });
  }
}

/** Small real engines for trials: English speech, and translation between English and Spanish. */
export const debianEngines: LanguageEngines = {
  speechLanguages: ['en'],
  translationLanguages: [
    { code: 'en', targets: ['es'] },
    { code: 'es', targets: ['en'] },
  ],
  transcribe: wav =>
    runOnFile(
      'pocketsphinx_continuous',
      ['-logfn', '/dev/null', '-infile'],
      wav,
    ),
  // With two languages, the source is whichever the target is not.
  translate: (text, _source, target) =>
    runOnFile(
      'apertium',
      ['-u', target === 'es' ? 'eng-spa' : 'spa-eng'],
      text,
    ),
};
