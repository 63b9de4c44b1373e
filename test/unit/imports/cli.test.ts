import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { projectPath } from '../../../scripts/projectPath';

const directory = mkdtempSync(join(tmpdir(), 'import-'));
afterAll(() => rmSync(directory, { recursive: true }));

function runImport(content: string, ...flags: string[]) {
  const file = join(directory, 'machines.csv');
  writeFileSync(file, content);
  const command = ['cli/main.ts', 'import', 'machines', file, ...flags];
  return spawnSync(process.execPath, ['--import', 'tsx', ...command], {
    cwd: projectPath(),
    encoding: 'utf8',
  });
}

test('prints the machines and rejected lines under the given flags', () => {
  const { stdout } = runImport(
    'Tag,Model,Installed\n007,Press,01/02/2024\n008,,',
    '--column=serial=Tag',
    '--date-order=dayFirst',
  );
  expect(JSON.parse(stdout)).toEqual({
    accepted: [
      {
        serial: '007',
        model: 'Press',
        customer: null,
        installDate: '2024-02-01',
      },
    ],
    rejected: [{ line: 3, reason: 'Model is missing.' }],
  });
});

test('fails with the flag to use when a required column is not found', () => {
  expect(runImport('Tag,Model\n007,Press')).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('--column serial=COLUMN'),
  });
});
