import { readdirSync } from 'node:fs';
import { devDependencies } from '../../package.json';
import { projectPath } from '../projectPath';
import { PLATFORMS, type Platform } from './phoneBundle';
import { reactNative } from './runTool';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

/** Excluded on purpose, in react-native.config.js. */
const UNLINKED = ['react-native-audio-api (android)'];

const hasNativeCode = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(projectPath('node_modules', name)).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

export const listNativeLibraries = (): string[] =>
  Object.keys(devDependencies).filter(hasNativeCode);

/** Gives the libraries with native code, and throws if a platform would not link one. */
export async function checkAutolinking(): Promise<string[]> {
  const config: CliConfig = JSON.parse(await reactNative('config'));
  const libraries = listNativeLibraries();
  const missed = PLATFORMS.flatMap(platform =>
    libraries
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} (${platform})`),
  ).filter(entry => !UNLINKED.includes(entry));
  if (missed.length > 0) {
    throw new Error(`Autolinking does not find ${missed.join(', ')}.`);
  }
  return libraries;
}
