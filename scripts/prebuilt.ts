import path from 'node:path';
import { projectPath } from './projectPath';

export const PREBUILT_DIRECTORY = projectPath('dist/package');

/** What `npm run build:package` writes, and the installed package reads. */
export const PREBUILT = {
  cli: path.join(PREBUILT_DIRECTORY, 'cli'),
  functionsCode: path.join(PREBUILT_DIRECTORY, 'functions'),
  functionsLockFile: path.join(PREBUILT_DIRECTORY, 'functions-lock.json'),
  releaseWebApp: path.join(PREBUILT_DIRECTORY, 'web'),
  trialWebApp: path.join(PREBUILT_DIRECTORY, 'trial-web'),
};
