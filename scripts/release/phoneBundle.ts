import { mkdir, readdir, rm } from 'node:fs/promises';
import path from 'node:path';
import { projectPath } from '../projectPath';
import { reactNative, runTool } from './runTool';
import { modulesInSourceMap } from './shippedModules';

export const PLATFORMS = ['android', 'ios'] as const;
export type Platform = (typeof PLATFORMS)[number];

const HERMESC = projectPath(
  'node_modules/hermes-compiler/hermesc',
  process.platform === 'darwin' ? 'osx-bin' : 'linux64-bin',
  'hermesc',
);

async function runCodegen(platform: Platform, folder: string): Promise<void> {
  const log = await reactNative(
    'codegen',
    `--platform=${platform}`,
    `--outputPath=${folder}`,
  );
  const files = await readdir(folder, { recursive: true });
  if (!files.some(file => file.endsWith('.h'))) {
    throw new Error(`Codegen wrote nothing for ${platform}.\n${log}`);
  }
}

/** Writes generated code, bundle and Hermes bytecode to dist/, and gives the bundle's modules. */
export async function buildPhoneBundle(platform: Platform): Promise<string[]> {
  const folder = projectPath('dist', platform);
  const bundle = path.join(folder, 'index.bundle');
  await rm(folder, { recursive: true, force: true });
  await mkdir(folder, { recursive: true });

  await runCodegen(platform, path.join(folder, 'codegen'));
  await reactNative(
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    // As in the native builds, which leave shrinking to Hermes.
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}`,
  );
  await runTool(HERMESC, [
    '-emit-binary',
    '-O',
    '-w',
    `-out=${bundle}.hbc`,
    bundle,
  ]);
  return modulesInSourceMap(`${bundle}.map`);
}
