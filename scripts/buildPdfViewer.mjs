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
const OUTPUT = fromRoot('src/services/documents/generated');
const PAGE = path.join(OUTPUT, 'pdfPage.json');
const STAMP = path.join(OUTPUT, 'pdfPage.stamp');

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

async function bundle(entry) {
  const { build } = await import('esbuild');
  const { outputFiles } = await build({
    entryPoints: [fromRoot('viewers/pdf', entry)],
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

async function buildPage() {
  const [code, style] = await Promise.all(['main.ts', 'page.css'].map(bundle));
  const policy = [
    "default-src 'none'",
    `script-src 'sha256-${sha256(code)}' 'wasm-unsafe-eval'`,
    `style-src 'sha256-${sha256(style)}'`,
    "base-uri 'none'",
    "form-action 'none'",
  ].join('; ');
  return [
    '<!DOCTYPE html><html dir="ltr"><meta charset="utf-8">',
    `<meta http-equiv="Content-Security-Policy" content="${policy}">`,
    '<meta name="viewport" content="width=device-width, initial-scale=1, maximum-scale=1">',
    `<style>${style}</style>`,
    '<div id="pages" tabindex="0"><div class="pdfViewer"></div></div>',
    ...embeddedFiles(),
    `<script type="module">${code}</script>`,
  ].join('\n');
}

const inputs = [
  script,
  fromRoot('package-lock.json'),
  fromRoot('viewers/hostBridge.ts'),
  ...filesIn(fromRoot('viewers/pdf')),
];
const wanted = sha256(inputs.map(file => readFileSync(file, 'utf8')).join());

if (
  ![PAGE, STAMP].every(existsSync) ||
  readFileSync(STAMP, 'utf8') !== wanted
) {
  const html = await buildPage();
  mkdirSync(OUTPUT, { recursive: true });
  writeFileSync(PAGE, JSON.stringify({ html }));
  writeFileSync(STAMP, wanted);
}
