import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test } from 'vitest';
import { writeStep } from '../../../dev/cad/writeStep';
import { projectPath } from '../../../scripts/projectPath';
import { createAssembly, createBlock } from '../../support/cad';

const PIN = createBlock('Pin');
const STEP = writeStep(
  createAssembly('Unit', PIN, createAssembly('Hinge', PIN, PIN)),
);

function runCadCommand(bytes: Uint8Array) {
  const directory = mkdtempSync(join(tmpdir(), 'cad-'));
  onTestFinished(() => rmSync(directory, { recursive: true }));
  const file = join(directory, 'unit.step');
  writeFileSync(file, bytes);
  return spawnSync(
    process.execPath,
    ['--import', 'tsx', 'cli/main.ts', 'cad', file],
    {
      cwd: projectPath(),
      encoding: 'utf8',
    },
  );
}

test('prints the assemblies, and each part with its total quantity', () => {
  expect(JSON.parse(runCadCommand(STEP).stdout)).toEqual({
    assemblies: [
      { id: '1', name: 'Unit', parentId: null },
      { id: '2', name: 'Hinge', parentId: '1' },
    ],
    parts: [{ name: 'Pin', quantity: 3 }],
  });
});

test('exits with the reason for a truncated file', () => {
  expect(runCadCommand(STEP.subarray(0, 1000))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('unit.step: The file is cut off'),
  });
});
