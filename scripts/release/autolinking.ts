import { readdirSync } from 'node:fs';
import { dependencies } from '../../package.json';
import { projectPath } from '../projectPath';
import { PLATFORMS, type Platform } from './phoneBundle';
import { reactNative } from './runTool';

interface CliConfig {
  dependencies: Record<string, { platforms: Record<Platform, object | null> }>;
}

const hasNativeCode = (name: string): boolean =>
  name !== 'react-native' &&
  readdirSync(projectPath('node_modules', name)).some(
    file => file === 'android' || file.endsWith('.podspec'),
  );

/** Gives the libraries with native code, and throws if a platform would not link one. */
export async function checkAutolinking(): Promise<string[]> {
  const config: CliConfig = JSON.parse(await reactNative('config'));
  const libraries = Object.keys(dependencies).filter(hasNativeCode);
  const missed = PLATFORMS.flatMap(platform =>
    libraries
      .filter(name => !config.dependencies[name]?.platforms[platform])
      .map(name => `${name} (${platform})`),
  );
  if (missed.length > 0) {
    throw new Error(`Autolinking does not find ${missed.join(', ')}.`);
  }
  return libraries;
}
