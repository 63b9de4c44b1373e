import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { serializeExport } from '@models/history/HistoryExport';
import { verifyBytes } from '../../../cli/verify';
import { projectPath } from '../../../scripts/projectPath';
import { createExport } from '../../support/history';

const directory = mkdtempSync(join(tmpdir(), 'history-'));
afterAll(() => rmSync(directory, { recursive: true }));

const exported = createExport(3);
const exportText = serializeExport(exported);

function runVerify(content: string, ...options: string[]) {
  const file = join(directory, 'export.json');
  writeFileSync(file, content);
  const { status, stdout, stderr } = spawnSync(
    process.execPath,
    ['--import', 'tsx', 'cli/main.ts', 'verify', file, ...options],
    { cwd: projectPath(), encoding: 'utf8' },
  );
  return { status, stderr, result: stdout ? JSON.parse(stdout) : null };
}

test('prints the event count and head of an export that holds the --head hash', () => {
  expect(
    runVerify(exportText, '--head', exported.events[1].hash.toUpperCase()),
  ).toMatchObject({
    status: 0,
    result: {
      valid: true,
      events: 3,
      head: exported.head.hash,
      knownHeadSeq: 2,
    },
  });
});

test('prints the first bad event and exits with 1', () => {
  expect(runVerify(exportText.replaceAll('180 bar', '190 bar'))).toMatchObject({
    status: 1,
    result: { valid: false, seq: 2, reason: 'contentChanged' },
  });
});

test('fails for a --head hash that the export lacks', () => {
  expect(runVerify(exportText, '--head', '0'.repeat(64))).toMatchObject({
    status: 1,
    result: { valid: false, reason: 'knownHeadMissing' },
  });
});

test('rejects an empty --head instead of skipping the comparison', () => {
  expect(runVerify(exportText, '--head', '')).toEqual({
    status: 1,
    result: null,
    stderr: expect.stringContaining('--head must be 64 hexadecimal digits'),
  });
});

test('names the file if it is not an export', () => {
  expect(runVerify('{"cases":[]}')).toEqual({
    status: 1,
    result: null,
    stderr: expect.stringContaining(
      'export.json: Not a supported history export',
    ),
  });
});

test('accepts a file that an editor reformatted with a BOM and CRLF', () => {
  const reformatted = JSON.stringify(exported, null, 2).replaceAll(
    '\n',
    '\r\n',
  );
  expect(verifyBytes(Buffer.from(`\ufeff${reformatted}`)).valid).toBe(true);
});
