import { range } from 'es-toolkit';
import { expect } from 'vitest';
import { convertCadFile } from '@models/catalogues/CatalogueOperations';
import { startImport } from '@models/imports/ImportOperations';
import { saveModelPlan } from '@models/maintenance/MaintenanceOperations';
import { replaceDocument } from '@models/manuals/DocumentOperations';
import { ROLLOUT_BATCH_SIZE } from '@server/maintenance/rollout';
import { storeFile } from '@server/media/attachments';
import { writeGlb } from '../../../dev/cad/writeGltf';
import { ask, TORQUE_QUESTION } from '../../support/askManuals';
import {
  createAssembly,
  createBlock,
  FILTER_UNIT,
  FILTER_UNIT_TREE,
  formatTree,
} from '../../support/cad';
import { uploadTable } from '../../support/imports';
import {
  cloneMachine,
  getUtcToday,
  OIL_CHANGE,
} from '../../support/maintenance';
import { submitManual, uploadPdf } from '../../support/manuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import type { QueueTasks, Scenario } from './scenario';

/** The second file replaces the first. */
const queueManuals: QueueTasks = async scenario => {
  const documentId = await submitManual(scenario, torqueManual(45));
  const fileKey = await uploadPdf(scenario, torqueManual(60));
  await scenario.admin.run(replaceDocument, { documentId, fileKey });

  return async () => {
    const { text } = await ask(
      scenario.operator,
      scenario,
      TORQUE_QUESTION,
      scenario.server,
    );
    expect(text).toContain('60 Nm');
    expect(text).not.toContain('45 Nm');
    const chunks = await scenario.listDocuments('docChunks');
    expect(chunks).toHaveLength(torqueManual(60).length);
  };
};

/** The second file has `lineCount` lines, and repeats the only line of the first. */
const queueImports = async (scenario: Scenario, lineCount = 2) => {
  const serials = range(lineCount).map(index => `IMP-${index}`);
  for (const fileSerials of [serials.slice(0, 1), serials]) {
    const lines = fileSerials.map(serial => `${serial},Press P200`);
    const content = ['Serial,Model', ...lines].join('\n');
    const fileKey = await uploadTable(scenario, content);
    await scenario.admin.run(startImport, { kind: 'machines', fileKey });
  }

  return async () => {
    const [first, second] = await scenario.listDocuments('importRuns');
    expect([first.state, second.state]).toEqual(['done', 'done']);
    expect(first.counts.added + second.counts.added).toBe(lineCount);
    const machines = await scenario.listDocuments('machines');
    expect(machines.map(({ serial }) => serial).sort()).toEqual(
      [...serials, 'SN-001', 'SN-002'].sort(),
    );
  };
};

/** The second file replaces the first. */
const queueCadFiles: QueueTasks = async scenario => {
  const { server, admin, modelId } = scenario;
  for (const design of [
    createAssembly('Frame', createBlock('Beam')),
    FILTER_UNIT,
  ]) {
    const fileKey = await storeFile(server, admin, {
      name: 'unit.glb',
      contentType: 'model/gltf-binary',
      bytes: await writeGlb(design),
    });
    await admin.run(convertCadFile, { modelId, fileKey });
  }

  return async () => {
    const [draft] = await scenario.listDocuments('catalogueDrafts');
    expect(formatTree(draft)).toEqual(FILTER_UNIT_TREE);
    const uploads = await scenario.listDocuments('uploads');
    expect(uploads.filter(({ purgeAt }) => purgeAt === null)).toMatchObject([
      { id: draft.view.file.key },
    ]);
  };
};

/** By the name of the Function that runs them. */
export const QUEUED_JOBS = {
  runCadJob: queueCadFiles,
  runImportJob: queueImports,
  runIndexJob: queueManuals,
};

export const FLEET_SIZE = ROLLOUT_BATCH_SIZE + 2;

/** The command applies the first batch, and leaves the second to the sweep. */
export async function queueRollout(scenario: Scenario) {
  const { admin, modelId } = scenario;
  await cloneMachine(scenario, FLEET_SIZE - 2);
  await admin.run(saveModelPlan, {
    ...OIL_CHANGE,
    modelId,
    today: getUtcToday(),
  });
}
