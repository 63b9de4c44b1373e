import { mapValues, omit } from 'es-toolkit';
import { beforeEach, describe, expect, test } from 'vitest';
import { historyEvents } from '@models/history/HistoryEvent';
import { previewImport } from '@models/imports/ImportOperations';
import { importBatches } from '@models/imports/ImportRun';
import { describeRejection } from '@models/imports/Rejection';
import { customers } from '@models/machines/Customer';
import { deleteMachineModel } from '@models/machines/DirectoryOperations';
import { machines } from '@models/machines/Machine';
import { machineModels } from '@models/machines/MachineModel';
import {
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { parts } from '@models/parts/Part';
import { stockMovements } from '@models/parts/StockMovement';
import { entitlements, NO_PLAN } from '@models/plans/Entitlement';
import { machineTarget } from '@server/imports/machineTarget';
import { atomically } from '@server/pipeline/atomically';
import { uploadTable } from '../../support/imports';
import { runBeforeNextCommit } from '../../support/races';
import { refusalOf } from '../../support/workshop';
import { openImportFixture } from './support';

let fixture;
beforeEach(async () => {
  fixture = await openImportFixture();
});

const toCsv = (...lines: string[]) =>
  ['Serial,Model,Customer,Installed,Site', ...lines].join('\n');

const listReasons = async () =>
  (await fixture.listDocuments(importBatches))
    .flatMap(batch => batch.rejections)
    .map(rejection => describeRejection(rejection, 'en'));

describe('machines', () => {
  /** The machine and its first event, without the values that differ for every machine. */
  async function readRegistration(serial: string) {
    const machine = (await fixture.listDocuments(machines)).find(
      each => each.serial === serial,
    );
    const event = (await fixture.listDocuments(historyEvents)).find(
      each => each.machineId === machine.id,
    );
    const json = JSON.stringify([
      omit(machine, ['createdAt']),
      omit(event, ['at', 'salt', 'digest', 'hash', 'texts']),
      mapValues(event.texts, text => text.value),
    ]);
    return JSON.parse(
      json.replaceAll(machine.id, 'ID').replaceAll(serial, 'SERIAL'),
    );
  }

  test('stores the same machine and history event as addMachine', async () => {
    const { admin, modelId, customerId } = fixture;
    await admin.run(addMachine, {
      serial: 'TYPED',
      modelId,
      customerId,
      installDate: '2024-03-01',
      site: 'Hall 2',
    });
    await fixture.runImport(
      toCsv('imported,Press P200,North Plant,2024-03-01,Hall 2'),
    );

    expect(await readRegistration('IMPORTED')).toEqual(
      await readRegistration('TYPED'),
    );
  });

  test('reserves the serial', async () => {
    await fixture.runImport(toCsv('007,Saw'));
    const adding = fixture.admin.run(addMachine, {
      serial: '007',
      modelId: fixture.modelId,
    });
    expect(await refusalOf(adding)).toBe('duplicateSerial');
  });

  test("counts every machine in its customer's entitlement", async () => {
    const lines = Array.from(
      { length: 20 },
      (_, index) => `${index},Press P200,North Plant`,
    );
    await fixture.runImport(toCsv(...lines));

    expect(await fixture.listDocuments(entitlements)).toContainEqual(
      expect.objectContaining({
        customerId: fixture.customerId,
        machinesByPlan: { [NO_PLAN]: 21 },
      }),
    );
  });

  test('adds one customer for all spellings of a new name', async () => {
    await fixture.runImport(
      toCsv('1,Saw,West Plant', '2,Saw,WEST  plant', '3,Saw,north plant'),
    );
    const names = (await fixture.listDocuments(customers)).map(
      ({ name }) => name,
    );
    expect(names.sort()).toEqual(['North Plant', 'South Plant', 'West Plant']);
  });

  test('a model that is deleted before the commit is added again', async () => {
    const { id } = await fixture.admin.run(addMachineModel, { name: 'Saw' });
    const row = { serial: 'IMPORTED', model: 'Saw', customer: null };
    const { server, admin } = fixture;
    runBeforeNextCommit(() => admin.run(deleteMachineModel, { id }));
    await atomically(server.db, work =>
      machineTarget.addRows(
        {
          server,
          work,
          now: 0,
          caller: admin,
          actorType: 'user',
          channel: 'app',
        },
        [row],
      ),
    );

    const [{ modelId }] = await readRegistration('IMPORTED');
    expect(await fixture.listDocuments(machineModels)).toContainEqual(
      expect.objectContaining({ id: modelId, name: 'Saw' }),
    );
  });

  test('a second import of the same file adds nothing', async () => {
    const content = toCsv('1,Saw,West Plant', '2,Saw');
    await fixture.runImport(content);
    const before = await fixture.listDocuments(machines);

    expect((await fixture.runImport(content)).counts).toEqual({
      added: 0,
      existing: 2,
      rejected: 0,
    });
    expect(await fixture.listDocuments(machines)).toEqual(before);
  });

  test.each(['Saw,North Plant', 'Press P200,West Plant'])(
    'rejects the known serial SN-001 as %s',
    async values => {
      const before = await Promise.all(
        [machines, customers].map(fixture.listDocuments),
      );
      await fixture.runImport(toCsv(`sn-001,${values}`));

      expect(await listReasons()).toEqual([
        `Conflict: SN-001 is already registered as “Press P200, North Plant”, but is “${values.replace(
          ',',
          ', ',
        )}” here.`,
      ]);
      expect(
        await Promise.all([machines, customers].map(fixture.listDocuments)),
      ).toEqual(before);
    },
  );

  test('a preview predicts the counts without storing a machine', async () => {
    const content = toCsv('1,Saw', 'SN-001,Press P200', 'SN-002,Saw', ',Saw');
    const fileKey = await uploadTable(fixture, content);
    const preview = await fixture.admin.run(previewImport, {
      kind: 'machines',
      fileKey,
    });

    expect(preview.counts).toEqual({ added: 1, existing: 1, rejected: 2 });
    expect((await fixture.runImport(content)).counts).toEqual(preview.counts);
  });

  test('imports nothing while the date order is unanswered', async () => {
    expect(
      await fixture.runImport(toCsv('1,Saw,,01/02/2024', '2,Saw')),
    ).toMatchObject({
      state: 'failed',
      failure: { code: 'importIncomplete' },
      counts: { added: 0 },
    });
  });
});

describe('parts', () => {
  const importSeal = (price = '€4.5') =>
    fixture.runImport(`SKU,Name,Price,Stock\np-1,Seal,${price},12`, 'parts');

  test('records opening stock as one movement, even if imported twice', async () => {
    await importSeal();
    await importSeal();

    expect(await fixture.listDocuments(parts)).toMatchObject([
      {
        number: 'P-1',
        name: 'Seal',
        price: '4.50',
        currency: 'EUR',
        stock: 12,
      },
    ]);
    expect(await fixture.listDocuments(stockMovements)).toMatchObject([
      { reason: 'import', quantity: 12 },
    ]);
  });

  test('rejects a known number with another price', async () => {
    await importSeal();
    await importSeal('€5');

    expect(await listReasons()).toEqual([
      'Conflict: P-1 is already registered as “Seal, 4.50 EUR”, but is “Seal, 5.00 EUR” here.',
    ]);
  });
});
