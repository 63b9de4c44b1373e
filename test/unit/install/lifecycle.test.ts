import { spawnSync } from 'node:child_process';
import { cpSync, mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { expect, test } from 'vitest';
import { projectPath } from '../../../scripts/projectPath';
import { createTemporaryDirectory } from './support';

const LOCKED_PACKAGES = {
  '': { version: '0.1.0' },
  'node_modules/a': { version: '1.0.0' },
  'node_modules/other-platform': { version: '1.0.0', optional: true },
};

/** Runs a copy of `script` with an `npm` that only echoes its call. Returns standard error. */
function runScript(script: string, { env = {}, installedPackages = {} } = {}) {
  const directory = createTemporaryDirectory();
  const writeFile = (name: string, content: string) =>
    writeFileSync(path.join(directory, name), content, { mode: 0o755 });
  cpSync(projectPath(script), path.join(directory, script));
  mkdirSync(path.join(directory, 'node_modules'));
  writeFile('npm', '#!/bin/sh\necho "npm $* [$npm_package_resolved]"\n');
  writeFile('package-lock.json', JSON.stringify({ packages: LOCKED_PACKAGES }));
  writeFile(
    'node_modules/.package-lock.json',
    JSON.stringify({ packages: installedPackages }),
  );
  return spawnSync(process.execPath, [script], {
    cwd: directory,
    env: { PATH: directory, ...env },
    encoding: 'utf8',
  }).stderr;
}

test('prepare builds nothing after npm ci', () => {
  expect(runScript('scripts/prepare.mjs')).toBe('');
});

test('prepare builds before a pack, without passing on the variable that would make it recurse', () => {
  const env = { npm_package_resolved: '/checkout' };

  expect(runScript('scripts/prepare.mjs', { env })).toBe(
    'npm run -s build:package []\n',
  );
});

test('setup keeps packages that npm has installed already', () => {
  const installedPackages = { 'node_modules/a': { version: '1.0.0' } };

  expect(runScript('scripts/installMissing.mjs', { installedPackages })).toBe(
    '',
  );
});

test.each([
  ['is missing', {}],
  ['has another version', { 'node_modules/a': { version: '0.9.0' } }],
])('setup runs npm ci if a package %s', (_, installedPackages) => {
  expect(
    runScript('scripts/installMissing.mjs', { installedPackages }),
  ).toContain('npm ci');
});
