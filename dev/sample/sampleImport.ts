import { startImport } from '@models/imports/ImportOperations';
import { storeFile } from '@server/media/attachments';
import type { Server } from '@server/server';
import type { Actor } from './actors';

/** Two new machines, one that the sample already has, and one conflict. */
const DELIVERIES = [
  'Serial no.;Type;Customer;Commissioned',
  'HP400-0171;HP 400;South Forge;14.04.2026',
  'HP400-0172;HP 400;;',
  'HP400-0163;HP 400;South Forge;22.09.2025',
  'HP400-0117;HP 250;North Stamping Plant;17.04.2023',
].join('\n');

export async function addSampleImport(
  server: Server,
  admin: Actor,
): Promise<void> {
  const fileKey = await storeFile(server, admin, {
    name: 'deliveries.csv',
    contentType: 'text/csv',
    bytes: Buffer.from(DELIVERIES),
  });
  await admin.run(
    startImport,
    { kind: 'machines', fileKey },
    { at: server.now() },
  );
}
