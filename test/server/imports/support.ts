import { startImport } from '@models/imports/ImportOperations';
import { importRuns } from '@models/imports/ImportRun';
import { processImportJob } from '@server/imports/processImportJob';
import { openServer } from '@server/openServer';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { uploadTable } from '../../support/imports';
import { isolatedDatabase } from '../../support/isolatedDatabase';
import { openWorkshop } from '../../support/workshop';

/** A workshop in a database without triggers, so that the test decides when a job runs. */
export async function openImportFixture() {
  const server = openServer({ db: isolatedDatabase() });
  const workshop = await openWorkshop(server);

  const getRun = (importId: string) =>
    new UnitOfWork(server.db).get(importRuns, importId);

  async function queueImport(content: string, kind = 'machines') {
    const fileKey = await uploadTable(workshop, content);
    return (await workshop.admin.run(startImport, { kind, fileKey })).importId;
  }

  async function runJob(importId: string, worker = server) {
    await processImportJob(worker, (await getRun(importId)).jobId);
    return getRun(importId);
  }

  return {
    ...workshop,
    getRun,
    queueImport,
    runJob,
    runImport: async (content: string, kind?: string) =>
      runJob(await queueImport(content, kind)),
    listDocuments: async (collection: { name: string }) =>
      (await server.db.collection(collection.name).get()).docs.map(snapshot =>
        snapshot.data(),
      ),
  };
}
