import { range } from 'es-toolkit';
import { createApiKey } from '@models/api/ApiKeyOperations';
import { resolvePack, type SenmlRecord } from '@models/telemetry/Senml';
import { HOUR_METER } from '@models/telemetry/Sensor';
import { saveLimit } from '@models/telemetry/TelemetryOperations';
import type { ExternalSender } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { ingestHandler } from '@server/telemetry/ingest';
import type { Actor } from './actors';

const INTERVAL_SECONDS = 300;
const READINGS_PER_DAY = 288;
const PEAK_INDEX = 110;

/** Two days of readings up to now, in which the oil overheats once. */
function createSamplePack(): SenmlRecord[] {
  const records = range(2 * READINGS_PER_DAY).flatMap(index => {
    const t = -index * INTERVAL_SECONDS;
    const cycle = 5 * Math.sin(index / 46) + Math.sin(index);
    const peak = 22 * Math.exp(-(((index - PEAK_INDEX) / 20) ** 2));
    return [
      { n: 'oilTemperature', u: 'Cel', t, v: 52 + cycle + peak },
      { n: 'pressure', u: 'bar', t, v: 180 - cycle },
    ];
  });
  return [...records, { n: HOUR_METER, u: 'h', v: 12_480 }];
}

export async function addSampleTelemetry(
  server: Server,
  admin: Actor,
  modelId: string,
  machineId: string,
): Promise<void> {
  await admin.run(saveLimit, {
    targetType: 'model',
    targetId: modelId,
    sensor: 'oilTemperature',
    upper: 70,
    recoveryMinutes: 60,
    checklist: ['Check the oil level', 'Clean the oil cooler'],
  });
  const { keyId } = await admin.run(createApiKey, {
    name: 'Line 4 gateway',
    scopes: ['readings.write'],
  });
  const gateway: ExternalSender = {
    type: 'apiKey',
    id: keyId,
    orgId: admin.orgId,
    role: 'admin',
    customerId: null,
    channel: 'iot',
  };
  const { batches } = resolvePack(createSamplePack(), server.now());
  await perform(server, ingestHandler, gateway, {
    id: null,
    payload: { machineId, orgId: admin.orgId, modelId, batches },
  });
}
