import { spawn } from 'node:child_process';
import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import getPort from 'get-port';
import pRetry from 'p-retry';
import { LOOPBACK, loopbackUrl } from '../../../dev/stack/addresses';

const SERVICES = ['master', 'volume', 'filer', 's3'];

async function createOptions(directory: string) {
  const options: Record<string, string | number | boolean> = {
    dir: directory,
    ip: LOOPBACK,
    'ip.bind': LOOPBACK,
    'master.peers': 'none',
    'master.telemetry': false,
    'master.volumeSizeLimitMB': 1024,
    'volume.max': 20,
    'volume.minFreeSpace': 0,
    'filer.localSocket': path.join(directory, 'filer.sock'),
    s3: true,
    's3.config': path.join(directory, 's3.json'),
    's3.localSocket': path.join(directory, 's3.sock'),
    's3.port.iceberg': 0,
  };
  for (const service of SERVICES) {
    options[`${service}.port`] = await getPort({ host: LOOPBACK });
    options[`${service}.port.grpc`] = await getPort({ host: LOOPBACK });
  }
  return options;
}

/** A private SeaweedFS from `weed` on PATH, with one bucket. It listens on loopback and checks signatures. */
export async function startSeaweedFs() {
  const directory = await mkdtemp(path.join(tmpdir(), 'serialwright-s3-'));
  const options = await createOptions(directory);
  const accessKey = randomUUID();
  const secretKey = randomBytes(30).toString('base64');
  const identity = {
    name: 'serialwright',
    credentials: [{ accessKey, secretKey }],
    actions: ['Admin'],
  };
  await writeFile(
    String(options['s3.config']),
    JSON.stringify({ identities: [identity] }),
  );
  const flags = Object.entries(options).map(
    ([name, value]) => `-${name}=${value}`,
  );
  const child = spawn('weed', ['-logtostderr', 'server', ...flags], {
    cwd: directory,
    env: { PATH: process.env.PATH, HOME: directory, TMPDIR: directory },
    stdio: 'ignore',
  });
  await once(child, 'spawn');
  const exited = once(child, 'exit');
  async function stop() {
    child.kill('SIGKILL');
    await exited;
    await rm(directory, { recursive: true, force: true });
    // No option moves these sockets into `directory`.
    for (const service of SERVICES) {
      const port = options[`${service}.port.grpc`];
      await rm(`/tmp/seaweedfs-${service}-grpc-${port}.sock`, { force: true });
    }
  }

  const bucketUrl = `${loopbackUrl(Number(options['s3.port']))}/media`;
  const client = new AwsClient({
    accessKeyId: accessKey,
    secretAccessKey: secretKey,
    service: 's3',
    retries: 0,
  });
  const putWhenReady = (url: string, body?: Buffer<ArrayBuffer>) =>
    pRetry(
      async () => {
        const response = await client.fetch(url, { method: 'PUT', body });
        if (!response.ok) {
          throw new Error(`PUT ${url}: ${await response.text()}`);
        }
      },
      { retries: Infinity, maxRetryTime: 90_000, minTimeout: 200, factor: 1 },
    );
  try {
    await putWhenReady(bucketUrl);
    // The first object makes the master allocate volumes.
    await putWhenReady(`${bucketUrl}/ready`, Buffer.alloc(100_000));
  } catch (error) {
    await stop();
    throw error;
  }
  return {
    client,
    settings: {
      S3_BUCKET_URL: bucketUrl,
      S3_ACCESS_KEY_ID: accessKey,
      S3_SECRET_ACCESS_KEY: secretKey,
    },
    stop,
  };
}

export type SeaweedFs = Awaited<ReturnType<typeof startSeaweedFs>>;
