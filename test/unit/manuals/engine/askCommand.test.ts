import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { manualPdf } from '../../../../dev/sample/manualPdf';

const QUESTIONS = JSON.stringify({
  files: ['press.pdf'],
  questions: [
    { id: 'oil', lang: 'de', question: 'Wie oft muss ich das Öl wechseln?' },
    { id: 'code', question: 'alarm 7' },
  ],
});

function runAsk(files: Record<string, string | Buffer>) {
  const directory = mkdtempSync(join(tmpdir(), 'ask-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  Object.entries(files).forEach(([name, content]) =>
    writeFileSync(join(directory, name), content),
  );
  const command = [
    '--import',
    'tsx',
    'cli/main.ts',
    'ask',
    '--manuals',
    directory,
    '--questions',
    directory,
  ];
  return spawnSync(process.execPath, command, { encoding: 'utf8' });
}

test('prints a line per question, then the indexing time', async () => {
  const pdf = await manualPdf([
    'Tighten the ram bolts to 45 Nm.',
    [],
    'Change the oil every 2000 hours.',
  ]);
  const { stdout } = runAsk({
    'press.json': `\ufeff${QUESTIONS}`,
    'press.pdf': pdf,
  });
  const ms = expect.any(Number);
  expect(
    stdout
      .trim()
      .split('\n')
      .map(line => JSON.parse(line)),
  ).toEqual([
    {
      id: 'oil',
      answered: true,
      text: 'Change the oil every 2000 hours.',
      citations: [{ file: 'press.pdf', page: 3 }],
      ms,
    },
    { id: 'code', answered: false, text: '', citations: [], ms },
    { indexMs: ms },
  ]);
});

test.each([
  ['a directory without questions', {}, /holds no \.json/],
  [
    'a file without questions',
    { 'press.json': '{"files": ["press.pdf"]}' },
    /press\.json[^]*questions/,
  ],
  ['a missing manual', { 'press.json': QUESTIONS }, /error: .*press\.pdf/],
  [
    'a manual that is no PDF',
    { 'press.json': QUESTIONS, 'press.pdf': 'hello' },
    /error: press\.pdf: /,
  ],
])('names %s and fails', (_, files, message) => {
  expect(runAsk(files)).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringMatching(message),
  });
});
