import { throttle } from 'es-toolkit';
import { z } from 'zod';
import { organizations } from '@models/accounts/Organization';
import { idSchema } from '@models/common/Fields';
import { buildEqualityQuery } from '@models/common/Query';
import { reasonOf } from '@models/common/Refusal';
import { backUpOrganization } from '@server/backup/backUpOrganization';
import { restoreOrganization } from '@server/backup/restoreOrganization';
import { StoreUnavailableError } from '@server/media/s3Bucket';
import { readPage } from '@server/pipeline/runQuery';
import type { Server } from '@server/server';
import { type ConnectionOptions, connectServer } from './connectServer';
import { printFailure, printProgress, printResult } from './output';

const MAX_LISTED_ORGANIZATIONS = 100;
const PROGRESS_INTERVAL_MS = 500;

const onProgress = throttle(printProgress, PROGRESS_INTERVAL_MS, {
  edges: ['leading'],
});

/** A Refusal's message is only its code. */
function rethrowStoreError(cause: unknown): never {
  if (cause instanceof StoreUnavailableError) {
    throw new Error(`An S3 request failed: ${cause.cause}`, { cause });
  }
  if (reasonOf(cause).code === 'fileStoreNotConfigured') {
    throw new Error('Some files are in S3, but S3_BUCKET_URL is not set.', {
      cause,
    });
  }
  throw cause;
}

function parseAtOption(text: string): Date {
  if (!z.iso.datetime({ offset: true }).safeParse(text).success) {
    throw new Error(
      `--at must be a time such as 2030-01-31T02:00:00Z, got "${text}"`,
    );
  }
  return new Date(text);
}

async function findOnlyOrganizationId({ db }: Server): Promise<string> {
  const candidates = await readPage(
    db,
    buildEqualityQuery(organizations, [], MAX_LISTED_ORGANIZATIONS),
  );
  const [first, second] = candidates;
  if (!first) {
    throw new Error('The database holds no organisation.');
  }
  if (second) {
    const lines = candidates.map(
      ({ id, name }) => `  ${id}  ${JSON.stringify(name)}`,
    );
    throw new Error(['Choose one with --organization:', ...lines].join('\n'));
  }
  return first.id;
}

export async function backUpToFile(
  file: string,
  options: ConnectionOptions & { organization?: string; at?: string },
): Promise<void> {
  const { organization } = options;
  if (!idSchema.optional().safeParse(organization).success) {
    throw new Error(`--organization must be an id, got "${organization}"`);
  }
  const at = options.at === undefined ? undefined : parseAtOption(options.at);
  const server = await connectServer(options);
  const orgId = organization ?? (await findOnlyOrganizationId(server));
  printResult(
    await backUpOrganization(server, { orgId, file, at, onProgress }).catch(
      rethrowStoreError,
    ),
  );
}

export async function restoreFromFile(
  file: string,
  options: ConnectionOptions,
): Promise<void> {
  const server = await connectServer(options);
  const result = await restoreOrganization(server, { file, onProgress }).catch(
    rethrowStoreError,
  );
  printResult(result);
  if (!result.hasSameSigningSecret) {
    printProgress(
      "SIGNING_SECRET differs from the backup's. An admin must enter the mailbox password again, and replace the mail intake and ERP secrets.",
    );
  }
  const invalidSerials = result.histories.invalid.map(({ serial }) => serial);
  if (invalidSerials.length > 0) {
    printFailure(
      `The organisation is restored, but these machines' histories are invalid: ${JSON.stringify(
        invalidSerials,
      )}`,
    );
  }
}
