import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { createServer } from 'node:http';
import { isBuiltin } from 'node:module';
import path from 'node:path';
import { difference } from 'es-toolkit';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { close, listen } from '../../../dev/stack/listen';
import functionsManifest from '../../../functions/package.json';
import { dependencies, version } from '../../../package.json';
import { openFunctionsBundle } from '../../../scripts/functionsBundle';
import { projectPath } from '../../../scripts/projectPath';
import {
  CLI_EXAMPLES,
  parseJsonLines,
  writeCliExampleFiles,
} from '../../support/install/cliExamples';
import { createTemporaryDirectory, layOutPackage } from './support';

const directory = createTemporaryDirectory(afterAll);
let installed;

beforeAll(async () => {
  installed = await layOutPackage(directory);
  await writeCliExampleFiles(directory);
});

const runCli = (args: string[], env = {}) =>
  spawnSync(process.execPath, [installed.cliFile, ...args], {
    cwd: directory,
    env: { PATH: '', ...env },
    encoding: 'utf8',
  });

const listImportedPackages = ({ outputs }) =>
  Object.values(outputs)
    .flatMap(output => output.imports)
    .filter(imported => imported.external && !isBuiltin(imported.path))
    .map(imported => imported.path.match(/^(@[^/]+\/)?[^/]+/)[0]);

test("the CLI imports only the package's dependencies", () => {
  expect(
    difference(
      listImportedPackages(installed.metafile),
      Object.keys(dependencies),
    ),
  ).toEqual([]);
});

test('the Functions import only their own dependencies', async () => {
  const bundle = await openFunctionsBundle(createTemporaryDirectory());
  const { metafile } = await bundle.rebuild().finally(bundle.dispose);

  expect(
    difference(
      listImportedPackages(metafile),
      Object.keys(functionsManifest.dependencies),
    ),
  ).toEqual([]);
});

test("the package's dependencies include those of the Functions", () => {
  expect(
    difference(
      Object.keys(functionsManifest.dependencies),
      Object.keys(dependencies),
    ),
  ).toEqual([]);
});

test.each(['react-native', 'firebase', 'vite', 'esbuild'])(
  'installing the package does not install %s',
  name => {
    const lock = JSON.parse(
      readFileSync(projectPath('package-lock.json'), 'utf8'),
    );

    expect(lock.packages[`node_modules/${name}`].dev).toBe(true);
  },
);

test('the CLI bundle has no __dirname, which ES modules lack', () => {
  const filesWithDirname = Object.keys(installed.metafile.outputs).filter(
    file => readFileSync(projectPath(file), 'utf8').includes('__dirname'),
  );

  expect(filesWithDirname).toEqual([]);
});

test.each(CLI_EXAMPLES)('$args.0 prints only JSON', ({ args, expected }) => {
  const { status, stdout, stderr } = runCli(args);

  expect(status, stderr).toBe(0);
  expect(parseJsonLines(stdout)[0]).toMatchObject(expected);
});

test("--version prints the package's version", () => {
  expect(runCli(['--version']).stdout).toBe(`${version}\n`);
});

test('paths are relative to the working directory, whatever INIT_CWD is inherited', () => {
  expect(runCli(['mail', 'request.eml'], { INIT_CWD: '/' }).status).toBe(0);
});

test('start has no --watch, since the package has no sources', () => {
  expect(runCli(['start', '--watch']).stderr).toContain('unknown option');
});

test('start without Java says how to install it', () => {
  expect(runCli(['start'])).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining('needs Java 11 or later. Install it'),
  });
});

test('start keeps its data in the working directory', () => {
  runCli(['start']);

  expect(existsSync(path.join(directory, 'serialwright-data'))).toBe(true);
});

test('start on a busy port names the port', async () => {
  const server = createServer();
  const port = await listen(server, 0);
  onTestFinished(() => close(server));
  const binDirectory = createTemporaryDirectory();
  writeFileSync(path.join(binDirectory, 'java'), '#!/bin/sh\n', {
    mode: 0o755,
  });

  expect(runCli(['start'], { PORT: port, PATH: binDirectory })).toMatchObject({
    status: 1,
    stderr: expect.stringContaining(`Port ${port} is in use. Set PORT`),
  });
});
