import { execFileSync } from 'node:child_process';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { withCleanup } from '../../../dev/stack/cleanup';
import { startStack } from '../../../dev/stack/startStack';
import { shareStack } from '../../support/stack';
import { startSeaweedFs } from './seaweedFs';

/** Starts the stack with its files in SeaweedFS, and creates a certificate for localhost that only this run's workers trust. */
export default async function setUpServers() {
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-tls-'));
  const certificateFile = path.join(directory, 'certificate.pem');
  const keyFile = path.join(directory, 'key.pem');
  execFileSync(
    'openssl',
    [
      ...['req', '-x509', '-newkey', 'rsa:2048', '-nodes', '-days', '1'],
      ...['-subj', '/CN=localhost', '-addext', 'subjectAltName=DNS:localhost'],
      ...['-out', certificateFile, '-keyout', keyFile],
    ],
    { stdio: 'pipe' },
  );
  const { stop } = await withCleanup(async onStop => {
    const seaweedFs = await startSeaweedFs();
    onStop(seaweedFs.stop);
    const stack = await startStack({ settings: seaweedFs.settings });
    onStop(stack.stop);
    shareStack(stack.addresses);
    return {};
  });
  process.env.NODE_EXTRA_CA_CERTS = certificateFile;
  process.env.SERIALWRIGHT_TEST_TLS_KEY = keyFile;
  return async () => {
    await stop();
    await rm(directory, { recursive: true });
  };
}
