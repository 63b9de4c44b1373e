import { randomUUID } from 'node:crypto';
import getPort from 'get-port';
import {
  debianEngines,
  hasDebianEngines,
} from '../../../dev/remote/debianEngines';
import { startLanguageServer } from '../../../dev/remote/languageServer';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { startStackWithApp } from '../../../dev/web/startStackWithApp';
import { ensureChromium } from '../../journeys/support/chromium';
import { shareStack } from '../../support/stack';

/** Starts a stack that has real speech and translation engines, and allows only relayed calls. */
export default async function setUpCallServers() {
  if (!hasDebianEngines()) {
    throw new Error(
      'Install the packages pocketsphinx, pocketsphinx-en-us and apertium-eng-spa.',
    );
  }
  process.env.CHROMIUM_PATH = ensureChromium();
  const languageServer = await startLanguageServer(debianEngines);
  const stack = await startStackWithApp(0, {
    settings: {
      ...languageServer.settings,
      // pocketsphinx loads its model for each segment, which is slow on a busy machine.
      SPEECH_TIMEOUT_MS: '60000',
      TURN_URLS: `turn:${LOOPBACK}:${await getPort({ host: LOOPBACK })}`,
      TURN_SECRET: randomUUID(),
      TURN_RELAY_ONLY: 'true',
    },
  });
  shareStack(stack.addresses);
  return async () => {
    languageServer.stop();
    await stack.stop();
  };
}
