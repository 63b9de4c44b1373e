import path from 'node:path';
import { z } from 'zod';
import { SAMPLE_USERS } from '../dev/sample/addSample';
import { startTrial } from '../dev/trial/startTrial';
import { IS_CHECKOUT } from '../scripts/installation';
import { projectPath } from '../scripts/projectPath';
import { printProgress } from './output';

const NPM_PID = process.ppid;
const DEFAULT_DATA_DIRECTORY = IS_CHECKOUT
  ? projectPath('.data')
  : 'serialwright-data';
const Port = z.coerce.number().int().min(0).max(65535);

export async function start({
  watch = false,
  sample = false,
}: {
  watch?: boolean;
  sample?: boolean;
}): Promise<void> {
  const port = Port.safeParse(process.env.PORT || 8080);
  if (!port.success) {
    throw new Error('PORT must be a whole number up to 65535.');
  }
  const dataFolder = path.resolve(
    process.env.SERIALWRIGHT_DATA || DEFAULT_DATA_DIRECTORY,
  );

  printProgress('Starting Serialwright…');
  const trial = await startTrial({
    port: port.data,
    dataFolder,
    watch,
    sample,
  });
  const { appUrl } = trial.addresses;
  const outcome = Promise.race([
    stopRequest().then(() => 'asked'),
    trial.ended.then(() => 'crashed'),
  ]);
  process.stdout.write(
    `Serialwright is ready at ${appUrl}\n` +
      `Sign-in codes and all other mail arrive at ${appUrl}/mailbox\n` +
      `SMS are listed at ${appUrl}/sms\n` +
      `A trial ERP takes webhooks at ${appUrl}/erp-receiver\n` +
      'This is for trials: the emulators trust unsigned tokens, so only this computer can connect.\n' +
      `Data is kept in ${dataFolder}. Press Ctrl-C to stop.\n`,
  );
  if (sample) {
    const addresses = Object.values(SAMPLE_USERS).map(({ email }) => email);
    process.stdout.write(`Sign in to the sample as ${addresses.join(', ')}\n`);
  }

  if ((await outcome) === 'crashed') {
    await trial.stop();
    throw new Error(
      `The emulators stopped. See emulators.log in ${dataFolder}.`,
    );
  }
  printProgress('Saving and stopping…');
  await trial.stop();
}

function stopRequest(): Promise<void> {
  return new Promise(resolve => {
    // The listeners stay, because npm passes on a Ctrl-C that has arrived already.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
      process.on(signal, () => resolve());
    }
    // After SIGHUP the terminal is gone, and a failed write must not abort the save.
    process.stderr.on('error', () => {});
    // An npm that is killed passes nothing on, and would leave us holding the port.
    setInterval(() => process.ppid !== NPM_PID && resolve(), 250).unref();
  });
}
