import { cp, rm } from 'node:fs/promises';
import { buildWebApp } from '../dev/web/buildWebApp';
import { artifacts } from './artifacts';
import { buildCliBundle } from './cliBundle';
import { PREBUILT, PREBUILT_DIRECTORY } from './prebuilt';

async function buildPackage(): Promise<void> {
  await rm(PREBUILT_DIRECTORY, { recursive: true, force: true });
  await buildCliBundle(PREBUILT.cli);
  await artifacts.writeFunctionsCode(PREBUILT.functionsCode);
  const [trialWebApp] = await Promise.all([
    buildWebApp(),
    artifacts.writeReleaseWebApp(PREBUILT.releaseWebApp),
    artifacts.writeFunctionsLockFile(PREBUILT.functionsLockFile),
  ]);
  await cp(trialWebApp, PREBUILT.trialWebApp, { recursive: true });
}

void buildPackage();
