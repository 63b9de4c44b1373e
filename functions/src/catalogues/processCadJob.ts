import { buffer } from 'node:stream/consumers';
import type { Member } from '@models/accounts/User';
import type {
  CadConversion,
  ConversionStage,
} from '@models/catalogues/CadConversion';
import { catalogues } from '@models/catalogues/Catalogue';
import { Refusal } from '@models/common/Refusal';
import { MINUTE, SECOND } from '@models/common/Time';
import { attachUpload, storeFile } from '@server/media/attachments';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import type { Context } from '@server/pipeline/context';
import { processJob, updateClaimedRun } from '@server/pipeline/jobQueue';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import type { ConvertedCad } from './cad/convertCad';
import { convertInThread } from './cad/convertInThread';
import { CAD_LEASE_MS, cadQueue, endConversion } from './cadJobs';
import { loadOrCreateDraft } from './drafts';
import { replaceView } from './replaceView';

const HEARTBEAT_INTERVAL_MS = 15 * SECOND;
/** Below the trigger's timeout, with time left to store the result. */
const TIMEOUT_MINUTES = 8;

async function readCadFile(
  server: Server,
  { file }: CadConversion,
): Promise<Buffer> {
  const upload = await new UnitOfWork(server.db).get(uploads, file.key);
  if (!upload) {
    throw new Refusal('uploadUnavailable');
  }
  return buffer(readBytes(server, upload));
}

/** Publishes the stage and renews the lease until `convert` ends. Aborts it if the job loses its conversion. */
async function convertWithHeartbeat(
  server: Server,
  conversion: CadConversion,
  convert: typeof convertInThread,
): Promise<ConvertedCad> {
  const deadline = server.now() + TIMEOUT_MINUTES * MINUTE;
  const bytes = await readCadFile(server, conversion);
  const controller = new AbortController();
  let state: ConversionStage = 'queued';
  let lastHeartbeat = Promise.resolve();

  async function renewLease(): Promise<void> {
    if (server.now() > deadline) {
      throw new Refusal('cadTimeout', { minutes: TIMEOUT_MINUTES });
    }
    const isRenewed = await updateClaimedRun(
      server,
      cadQueue,
      conversion,
      ({ work, now }, current) => {
        work.put(cadQueue.runs, {
          ...current,
          state,
          dueAt: now + CAD_LEASE_MS,
        });
        return true;
      },
    );
    if (!isRenewed) {
      throw new Error('The conversion was cancelled or has another job.');
    }
  }

  function sendHeartbeat(stage = state): void {
    state = stage;
    lastHeartbeat = lastHeartbeat
      .then(renewLease)
      .catch(error => controller.abort(error));
  }

  const interval = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  try {
    return await convert(bytes, sendHeartbeat, controller.signal);
  } catch (error) {
    throw controller.signal.reason ?? error;
  } finally {
    clearInterval(interval);
    await lastHeartbeat;
  }
}

async function storeResult(
  server: Server,
  conversion: CadConversion,
  cad: ConvertedCad,
): Promise<void> {
  const { orgId, modelId } = conversion;
  const caller: Member = {
    id: 'cadConversion',
    orgId,
    role: 'system',
    customerId: null,
  };
  const meshKey = await storeFile(server, caller, {
    name: 'catalogue.mesh',
    contentType: 'application/octet-stream',
    bytes: cad.mesh,
  });
  await updateClaimedRun(server, cadQueue, conversion, async attempt => {
    const context: Context = {
      ...attempt,
      caller,
      actorType: 'system',
      channel: 'system',
    };
    const draft = await loadOrCreateDraft(context, modelId);
    const { file } = await attachUpload(context, meshKey, catalogues, modelId);
    await replaceView(context, draft, { kind: 'mesh', file }, cad);
    await endConversion(context, conversion, null);
  });
}

export const processCadJob = (
  server: Server,
  jobId: string,
  convert = convertInThread,
): Promise<void> =>
  processJob(server, cadQueue, jobId, async conversion => {
    const cad = await convertWithHeartbeat(server, conversion, convert);
    await storeResult(server, conversion, cad);
  });
