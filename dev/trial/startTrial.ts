import { rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { openServer } from '@server/openServer';
import { runSweep } from '@server/sweep/runSweep';
import { IS_CHECKOUT } from '../../scripts/installation';
import { debianEngines, hasDebianEngines } from '../remote/debianEngines';
import { startLanguageServer } from '../remote/languageServer';
import { addSample } from '../sample/addSample';
import { withCleanup } from '../stack/cleanup';
import type { Stack } from '../stack/startStack';
import { writePhoneSettings } from '../web/appSettings';
import { startStackWithApp } from '../web/startStackWithApp';
import { claimDataFolder, signingSecretOf } from './dataFolder';
import { repeat } from './repeat';
import { newestSnapshot, saveSnapshot } from './snapshots';

export interface TrialOptions {
  port: number;
  dataFolder: string;
  watch: boolean;
  sample: boolean;
}

const SAVE_EVERY_MS = 30_000;
const SWEEP_EVERY_MS = 15_000;

/** The whole product on this computer, with data that outlives it. */
export function startTrial({
  port,
  dataFolder,
  watch,
  sample,
}: TrialOptions): Promise<Stack> {
  return withCleanup(async onStop => {
    onStop(await claimDataFolder(dataFolder));
    const languageServer = hasDebianEngines()
      ? await startLanguageServer(debianEngines)
      : null;
    onStop(() => languageServer?.stop());
    const stack = await startStackWithApp(port, {
      settings: languageServer?.settings,
      watch,
      preferUsualPorts: true,
      importFrom: newestSnapshot(dataFolder),
      signingSecret: await signingSecretOf(dataFolder),
      mailFolder: path.join(dataFolder, 'mail'),
      logFile: path.join(dataFolder, 'emulators.log'),
    });
    onStop(stack.stop);

    const addressFile = path.join(dataFolder, 'stack.json');
    await writeFile(addressFile, JSON.stringify(stack.addresses, null, 2));
    onStop(() => rm(addressFile, { force: true }));
    if (IS_CHECKOUT) {
      await writePhoneSettings(stack.addresses);
    }

    // Work on emulators that have gone would wait for them in vain.
    const whileRunning = (work: () => Promise<unknown>) => () =>
      Promise.race([stack.ended, work()]);

    const save = whileRunning(() => saveSnapshot(dataFolder, stack.exportTo));
    onStop(save);
    onStop(repeat(SAVE_EVERY_MS, save));

    // The emulators never fire a scheduled Function.
    Object.assign(process.env, stack.addresses.env);
    const server = openServer();
    if (sample) {
      await addSample(server);
    }
    onStop(
      repeat(
        SWEEP_EVERY_MS,
        whileRunning(() => runSweep(server)),
      ),
    );
    return stack;
  });
}
