import { mkdir, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import path from 'node:path';
import { LOOPBACK } from './addresses';
import { close, listen } from './listen';

export interface Isolation {
  /** For any process that uses Google's client libraries. */
  clientEnv: Record<string, string>;
  cliEnv: Record<string, string>;
  stop: () => void;
}

/**
 * Keeps Firebase's tools to this stack: away from the developer's own login,
 * from other stacks' temporary files, and from the network. Calls that cannot
 * be turned off go to a port that answers 404.
 */
export async function isolate(folder: string): Promise<Isolation> {
  const configHome = path.join(folder, 'config');
  await mkdir(path.join(configHome, 'configstore'), { recursive: true });
  await writeFile(
    path.join(configHome, 'configstore/firebase-tools.json'),
    JSON.stringify({ usage: false, motd: { fetched: Date.now() } }),
  );

  const deadEnd = createServer((_, response) => response.writeHead(404).end());
  const port = await listen(deadEnd, 0);

  const clientEnv = {
    METADATA_SERVER_DETECTION: 'none',
    GCE_METADATA_HOST: `${LOOPBACK}:${port}`,
  };
  return {
    clientEnv,
    cliEnv: {
      ...clientEnv,
      XDG_CONFIG_HOME: configHome,
      TMPDIR: folder,
      NO_UPDATE_NOTIFIER: '1',
      npm_config_offline: 'true',
      VSCODE_WEBHOOK_PORT: String(port),
      // Otherwise the list of Functions is served on a port open to the network.
      FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    },
    stop: () => close(deadEnd),
  };
}
