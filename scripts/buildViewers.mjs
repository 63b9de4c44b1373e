// Runs before every npm script, so it is plain Node and returns at once when nothing changed.
import { createHash } from 'node:crypto';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const script = fileURLToPath(import.meta.url);
const fromRoot = (...parts) => path.join(script, '../..', ...parts);
const filesIn = folder =>
  readdirSync(folder).map(name => path.join(folder, name));

const PDFJS = fromRoot('node_modules/pdfjs-dist');

const sha256 = content => createHash('sha256').update(content).digest('base64');

/** pdf.js's character maps, fonts and picture decoders, with their licences. */
function embeddedFiles() {
  return ['cmaps', 'standard_fonts', 'wasm']
    .flatMap(folder => filesIn(path.join(PDFJS, folder)))
    .filter(file => !/qcms|nowasm/i.test(path.basename(file)))
    .map(
      file =>
        `<script type="text/plain" id="file:${path.basename(file)}">` +
        `${readFileSync(file, 'base64')}</script>`,
    );
}

/** Each is built from viewers/NAME into NAMEPage.json. */
const VIEWERS = [
  {
    name: 'pdf',
    outputDirectory: 'src/services/documents/generated',
    scriptSources: ["'wasm-unsafe-eval'"],
    getBody: () => [
      '<div id="pages" tabindex="0"><div class="pdfViewer"></div></div>',
      ...embeddedFiles(),
    ],
  },
  {
    name: 'mesh',
    outputDirectory: 'src/services/catalogues/generated',
    scriptSources: [],
    getBody: () => [
      '<div id="stage"></div>',
      '<label id="explode" hidden><input type="range" max="100" value="0"></label>',
    ],
  },
];

async function bundle(entry) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: [entry],
    bundle: true,
    minify: true,
    write: false,
    format: 'esm',
    target: ['safari15.5', 'chrome100'],
    // The pictures belong to pdf.js's editing tools, which are off.
    loader: { '.svg': 'empty', '.gif': 'empty' },
    logLevel: 'error',
  });
  return outputFiles[0].text;
}

async function buildPage({ name, scriptSources, getBody }) {
  const [code, style] = await Promise.all(
    ['main.ts', 'page.css'].map(file =>
      bundle(fromRoot('viewers', name, file)),
    ),
  );
  const policy = [
    "default-src 'none'",
    [`script-src 'sha256-${sha256(code)}'`, ...scriptSources].join(' '),
    `style-src 'sha256-${sha256(style)}'`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    '<!DOCTYPE html><html dir="ltr"><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<style>${style}</style>`,
    ...getBody(),
    `<script type="module">${code}</script>`,
  ].join('\n');
}

async function buildIfChanged(viewer) {
  const outputDirectory = fromRoot(viewer.outputDirectory);
  const pageFile = path.join(outputDirectory, `${viewer.name}Page.json`);
  const stampFile = path.join(outputDirectory, `${viewer.name}Page.stamp`);
  const inputs = [
    script,
    fromRoot('package-lock.json'),
    fromRoot('viewers/hostBridge.ts'),
    ...filesIn(fromRoot('viewers', viewer.name)),
  ];
  const stamp = sha256(inputs.map(file => readFileSync(file, 'utf8')).join());

  if (
    ![pageFile, stampFile].every(existsSync) ||
    readFileSync(stampFile, 'utf8') !== stamp
  ) {
    const html = await buildPage(viewer);
    mkdirSync(outputDirectory, { recursive: true });
    writeFileSync(pageFile, JSON.stringify({ html }));
    writeFileSync(stampFile, stamp);
  }
}

await Promise.all(VIEWERS.map(buildIfChanged));
