import { mkdir, mkdtemp, realpath, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { describe, expect, onTestFinished, test } from 'vitest';
import {
  assertShippable,
  modulesInMetafile,
  modulesInSourceMap,
  modulesInViteBuild,
} from '../../../scripts/release/shippedModules';

async function projectImporting(file: string) {
  const root = await realpath(await mkdtemp(path.join(tmpdir(), 'release-')));
  onTestFinished(() => rm(root, { recursive: true }));
  const sources = {
    'index.html': '<script type="module" src="/src/main.js"></script>',
    'src/main.js': `import { run } from '../${file}'; run();`,
    [file]: 'export const run = () => console.log(1);',
  };
  for (const [name, text] of Object.entries(sources)) {
    await mkdir(path.join(root, path.dirname(name)), { recursive: true });
    await writeFile(path.join(root, name), text);
  }
  return root;
}

async function bundle(root: string) {
  const { metafile } = await build({
    absWorkingDir: root,
    entryPoints: ['src/main.js'],
    outdir: 'out',
    bundle: true,
    sourcemap: true,
    metafile: true,
  });
  await writeFile(path.join(root, 'out/meta.json'), JSON.stringify(metafile));
  return path.join(root, 'out');
}

describe.each([
  [
    'a source map',
    async root => modulesInSourceMap(`${await bundle(root)}/main.js.map`),
  ],
  [
    'a metafile',
    async root => modulesInMetafile(`${await bundle(root)}/meta.json`, root),
  ],
  ['a Vite build', root => modulesInViteBuild({ root, configFile: false })],
])('the release check, reading %s', (_, modulesOf) => {
  async function check(file: string) {
    const root = await projectImporting(file);
    assertShippable('trial', await modulesOf(root), root);
  }

  test.each(['dev/app/logins.js', 'test/fake.js', 'bench/data.js'])(
    'fails on %s',
    file => expect(check(file)).rejects.toThrow(`holds ${file}`),
  );

  test.each(['src/device/a.js', 'device/a.js', 'node_modules/a/dev/a.js'])(
    'passes %s',
    file => expect(check(file)).resolves.toBeUndefined(),
  );
});

test('the release check fails when it sees none of the app', () => {
  expect(() =>
    assertShippable('trial', ['/elsewhere/dev/a.js'], '/app'),
  ).toThrow('no module from src/');
});
