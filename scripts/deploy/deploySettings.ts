import { existsSync, readFileSync } from 'node:fs';
import { parse as parseEnvFile } from 'dotenv';
import {
  type Settings as AppSettings,
  readSettings as readAppSettings,
} from '@config/settings';
import { readSettings as readServerSettings } from '@server/settings';
import {
  type Secrets,
  splitSettings,
  type Variables,
} from '../functionsDirectory';
import { projectPath } from '../projectPath';
import {
  listAppFaults,
  listEnvironmentFaults,
  listServerFaults,
} from './settingsFaults';

export interface DeploySettings {
  app: AppSettings;
  variables: Variables;
  secrets: Secrets;
}

const SERVER_SETTINGS_FILE = '.env';
const APP_SETTINGS_FILE = 'settings.json';

const readEnvFile = (file: string): Variables =>
  parseEnvFile(readFileSync(file));

const readJsonFile = (file: string): object =>
  Object(JSON.parse(readFileSync(file, 'utf8')));

function listFileFaults<Settings>(
  file: string,
  readFile: (file: string) => Settings,
  listFaults: (settings: Settings) => string[],
): string[] {
  if (!existsSync(file)) {
    return [`${file}: Not found in ${process.cwd()}`];
  }
  try {
    return listFaults(readFile(file)).map(fault => `${file}: ${fault}`);
  } catch (error) {
    return [`${file}: ${(error as Error).message}`];
  }
}

/** Reads both settings files from the working directory. Its error lists every fault and no secret. */
export function readDeploySettings(): DeploySettings {
  const faults = [
    ...listFileFaults(SERVER_SETTINGS_FILE, readEnvFile, listServerFaults),
    ...listFileFaults(APP_SETTINGS_FILE, readJsonFile, listAppFaults),
    ...listEnvironmentFaults(process.env).map(fault => `environment: ${fault}`),
  ];
  if (faults.length > 0) {
    throw new Error(
      [
        'Nothing was deployed, because of these settings:',
        ...faults.map(fault => `  ${fault}`),
        `See ${projectPath('docs/hosting.md')}.`,
      ].join('\n'),
    );
  }

  const serverSettings = readEnvFile(SERVER_SETTINGS_FILE);
  const { SIGNING_SECRET } = readServerSettings(serverSettings);
  return {
    app: readAppSettings(readJsonFile(APP_SETTINGS_FILE)),
    ...splitSettings({ ...serverSettings, SIGNING_SECRET }),
  };
}
