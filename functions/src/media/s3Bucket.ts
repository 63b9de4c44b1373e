import * as logger from 'firebase-functions/logger';
import pRetry, { AbortError } from 'p-retry';
import { Refusal } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import type { Settings } from '@server/settings';

/** The host's S3-compatible bucket. Every failure is a StoreUnavailableError. */
export interface S3Bucket {
  /** `sha256` is the hexadecimal digest of `bytes`. The signature covers it. */
  putObject(key: string, bytes: Uint8Array, sha256: string): Promise<void>;
  /** `end` is exclusive. */
  getRange(key: string, start: number, end: number): Promise<Buffer>;
  listKeys(prefix: string): Promise<string[]>;
  deleteObject(key: string): Promise<void>;
}

/** Users get only the refusal's code. `cause` describes the failed request, for the host. */
export class StoreUnavailableError extends Refusal {
  constructor(override readonly cause: string) {
    super('fileStoreUnavailable');
  }
}

interface S3Request {
  method: 'GET' | 'PUT' | 'DELETE';
  /** An object key or a query string, relative to S3_BUCKET_URL. */
  path: string;
  headers?: Record<string, string>;
  body?: Uint8Array<ArrayBuffer>;
  expectedLength?: number;
}

interface ListBucketResult {
  Contents?: { Key: string }[];
  NextContinuationToken?: string;
}

const DEFAULT_REGION = 'us-east-1';
const DEFAULT_TIMEOUT_MS = 20 * SECOND;

async function readBody(
  response: Response,
  expectedLength?: number,
): Promise<Buffer> {
  const { ok, status } = response;
  const body = Buffer.from(await response.arrayBuffer());
  if (!ok) {
    // The rest of an error document may repeat the access key and the signature.
    const [, code = ''] = /<Code>(\w+)</.exec(body.toString()) ?? [];
    const message = `HTTP ${status} ${code}`.trim();
    const isTransient = status >= 500 || status === 429;
    throw isTransient ? new Error(message) : new AbortError(message);
  }
  if (expectedLength !== undefined && body.length !== expectedLength) {
    throw new Error(`Expected ${expectedLength} bytes, got ${body.length}`);
  }
  return body;
}

/** Null unless S3_BUCKET_URL is set. It signs only with the keys in `settings`. */
export function createS3Bucket({
  S3_BUCKET_URL: bucketUrl,
  S3_ACCESS_KEY_ID: accessKeyId,
  S3_SECRET_ACCESS_KEY: secretAccessKey,
  S3_REGION: region = DEFAULT_REGION,
  S3_TIMEOUT_MS: timeoutMs = DEFAULT_TIMEOUT_MS,
}: Settings): S3Bucket | null {
  if (!bucketUrl || !accessKeyId || !secretAccessKey) {
    return null;
  }
  const signerOptions = {
    accessKeyId,
    secretAccessKey,
    region,
    service: 's3',
    cache: new Map<string, ArrayBuffer>(),
  };

  /** Every request is idempotent, so it is retried. The timeout covers all attempts. */
  async function sendRequest({
    path,
    expectedLength,
    ...init
  }: S3Request): Promise<Buffer> {
    const { AwsV4Signer } = await import('aws4fetch');
    const url = `${bucketUrl}/${path}`;
    const signer = new AwsV4Signer({ ...signerOptions, ...init, url });
    const { headers } = await signer.sign();
    const signal = AbortSignal.timeout(timeoutMs);
    const sendOnce = async (): Promise<Buffer> =>
      readBody(
        await fetch(url, { ...init, headers, signal, redirect: 'error' }),
        expectedLength,
      );
    try {
      return await pRetry(sendOnce, { retries: 2, minTimeout: 100, signal });
    } catch (error) {
      // fetch reports a network error as the `cause` of a generic one.
      const { message } = ((error as Error).cause ?? error) as Error;
      const cause = `${init.method} ${url}: ${message}`;
      logger.warn('An S3 request failed.', { cause });
      throw new StoreUnavailableError(cause);
    }
  }

  return {
    async putObject(key, bytes, sha256) {
      await sendRequest({
        method: 'PUT',
        path: key,
        headers: {
          'Content-Type': 'application/octet-stream',
          'X-Amz-Content-Sha256': sha256,
        },
        body: bytes as Uint8Array<ArrayBuffer>,
      });
    },

    getRange: (key, start, end) =>
      sendRequest({
        method: 'GET',
        path: key,
        headers: { Range: `bytes=${start}-${end - 1}` },
        expectedLength: end - start,
      }),

    async listKeys(prefix) {
      const { XMLParser } = await import('fast-xml-parser');
      const parser = new XMLParser({
        parseTagValue: false,
        isArray: tagName => tagName === 'Contents',
      });
      const query = new URLSearchParams({ 'list-type': '2', prefix });
      const keys: string[] = [];
      for (;;) {
        const xml = await sendRequest({ method: 'GET', path: `?${query}` });
        const page: ListBucketResult = parser.parse(xml).ListBucketResult;
        keys.push(...(page.Contents ?? []).map(({ Key }) => Key));
        if (!page.NextContinuationToken) {
          return keys;
        }
        query.set('continuation-token', page.NextContinuationToken);
      }
    },

    async deleteObject(key) {
      await sendRequest({ method: 'DELETE', path: key });
    },
  };
}
