import { setTimeout as sleep } from 'node:timers/promises';
import { cadConversions } from '@models/catalogues/CadConversion';
import { catalogueDrafts } from '@models/catalogues/Catalogue';
import {
  acceptSuggestions,
  convertCadFile,
  publishCatalogue,
} from '@models/catalogues/CatalogueOperations';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { storeFile } from '@server/media/attachments';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import type { Actor } from '../sample/actors';

const POLL_INTERVAL_MS = 200;
const TIMEOUT_MS = 3 * MINUTE;

async function waitForConversion(
  { db }: Server,
  modelId: string,
): Promise<void> {
  const signal = AbortSignal.timeout(TIMEOUT_MS);
  const loadConversion = () => new UnitOfWork(db).get(cadConversions, modelId);
  while ((await loadConversion())?.jobId) {
    await sleep(POLL_INTERVAL_MS, undefined, { signal });
  }
  const failure = (await loadConversion())?.failure;
  if (failure) {
    throw new Refusal(failure.code, failure.values);
  }
}

/** Converts `bytes` in the running Function, accepts the suggestions and publishes. */
export async function publishCadFile(
  server: Server,
  admin: Actor,
  modelId: string,
  file: { name: string; bytes: Uint8Array },
): Promise<void> {
  const contentType = 'application/octet-stream';
  const fileKey = await storeFile(server, admin, { ...file, contentType });
  await admin.run(convertCadFile, { modelId, fileKey });
  await waitForConversion(server, modelId);
  for (const command of [acceptSuggestions, publishCatalogue]) {
    const draft = await new UnitOfWork(server.db).get(catalogueDrafts, modelId);
    await admin.run(command, { modelId, revision: draft!.revision });
  }
}
