import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { LOOPBACK } from '../../../dev/stack/addresses';
import { stack } from '../../support/stack';

/** It listens on loopback, and relays to no other address. */
const createConfig = (
  directory: string,
  { TURN_URLS, TURN_SECRET } = stack().env,
) => `
listening-ip=${LOOPBACK}
listening-port=${TURN_URLS.split(':').at(-1)}
relay-ip=${LOOPBACK}
min-port=49200
max-port=49260
allow-loopback-peers
denied-peer-ip=0.0.0.0-255.255.255.255
allowed-peer-ip=${LOOPBACK}
use-auth-secret
static-auth-secret=${TURN_SECRET}
realm=localhost
no-tcp
no-tls
no-dtls
no-cli
userdb=${directory}/turndb
pidfile=${directory}/turnserver.pid
log-file=stdout
`;

/** A private coturn instance at the stack's TURN_URLS. Returns a function that stops it. */
export async function startCoturn() {
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-turn-'));
  const configFile = path.join(directory, 'turnserver.conf');
  await writeFile(configFile, createConfig(directory));
  const child = spawn('turnserver', ['-c', configFile], { stdio: 'ignore' });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  return async () => {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
  };
}
