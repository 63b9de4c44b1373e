import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { sumBy } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { openFunctionsBundle } from '../../../scripts/functionsBundle';

const PLATFORM_MODULE = /^(node:|firebase-admin\/|firebase-functions\/)/;
const MAX_STARTUP_BYTES = 3_000_000;

/** The Functions' entry, and every chunk that it imports statically. */
let startupChunks;

const listStaticImports = chunk =>
  chunk.imports.filter(({ kind }) => kind === 'import-statement');

beforeAll(async () => {
  const outputDirectory = await mkdtemp(path.join(tmpdir(), 'cold-start-'));
  const bundle = await openFunctionsBundle(outputDirectory);
  const { outputs } = (await bundle.rebuild().finally(bundle.dispose)).metafile;
  const chunks = new Set(
    Object.values(outputs).filter(
      ({ entryPoint }) => entryPoint === 'functions/src/index.ts',
    ),
  );
  for (const chunk of chunks) {
    listStaticImports(chunk)
      .filter(({ external }) => !external)
      .forEach(imported => chunks.add(outputs[imported.path]));
  }
  startupChunks = [...chunks];
  return () => rm(outputDirectory, { recursive: true });
});

test('a cold start loads the command pipeline', () => {
  expect(startupChunks.flatMap(({ inputs }) => Object.keys(inputs))).toContain(
    'functions/src/pipeline/perform.ts',
  );
});

test("a cold start loads no package from node_modules except Firebase's", () => {
  const otherPackages = startupChunks
    .flatMap(listStaticImports)
    .filter(({ external }) => external)
    .map(imported => imported.path)
    .filter(name => !PLATFORM_MODULE.test(name));

  expect(otherPackages, 'Load these with `await import()`').toEqual([]);
});

test('a cold start compiles less than 3 MB of the bundle', () => {
  expect(sumBy(startupChunks, ({ bytes }) => bytes)).toBeLessThan(
    MAX_STARTUP_BYTES,
  );
});
