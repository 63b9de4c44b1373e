import { beforeAll, describe, expect, test } from 'vitest';
import { MAX_LABEL_SHEETS, printLabels } from '@models/labels/LabelOperations';
import { countLabelsPerSheet, LABEL_STOCKS } from '@models/labels/LabelStock';
import { machines } from '@models/machines/Machine';
import { readStoredFile } from '../../support/imports';
import { extractPdfText } from '../../support/pdfText';
import { createMachinesCsv } from '../../support/spreadsheets';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { openImportFixture } from '../imports/support';

const requestLabels = (actor, selection, options = {}) =>
  actor.run(printLabels, {
    selection,
    stockCode: '5163',
    language: 'en',
    ...options,
  });

describe('selection', () => {
  let fixture;
  let importId: string;
  beforeAll(async () => {
    fixture = await openImportFixture();
    importId = (
      await fixture.runImport(
        'Serial,Model,Customer\nSN-004,Saw,\nSN-003,Saw,North Plant',
      )
    ).id;
    await fixture.server.db
      .doc(`${machines.name}/${fixture.other.machineId}`)
      .update({ state: 'archived' });
  });

  test.each([
    ['all machines in service', () => ({}), ['SN-001', 'SN-003', 'SN-004']],
    ['one machine', () => ({ machineId: fixture.machineId }), ['SN-001']],
    ['a model', () => ({ modelId: fixture.modelId }), ['SN-001']],
    [
      'a customer',
      () => ({ customerId: fixture.customerId }),
      ['SN-001', 'SN-003'],
    ],
    ['an import', () => ({ importId }), ['SN-003', 'SN-004']],
    [
      'a customer in an import',
      () => ({ importId, customerId: fixture.customerId }),
      ['SN-003'],
    ],
  ])(
    'prints the labels of %s in serial order',
    async (_name, getSelection, expectedSerials) => {
      const { file } = await requestLabels(fixture.agent, getSelection());
      const text = await extractPdfText(
        await readStoredFile(fixture.server, file.key),
      );
      expect(text.match(/SN-\d+/g)).toEqual(expectedSerials);
    },
  );

  test('refuses a customer user', async () => {
    expect(await refusalOf(requestLabels(fixture.operator, {}))).toBe(
      'forbidden',
    );
  });

  test("prints nothing of another organisation's", async () => {
    const { admin } = await openWorkshop(fixture.server);
    const { machineId, modelId } = fixture;
    expect(await refusalOf(requestLabels(admin, { machineId }))).toBe(
      'notFound',
    );
    expect(await refusalOf(requestLabels(admin, { importId }))).toBe(
      'notFound',
    );
    expect(await refusalOf(requestLabels(admin, { modelId }))).toBe(
      'noMachinesToLabel',
    );
  });
});

describe('one machine more than a file holds', () => {
  const LIMIT = MAX_LABEL_SHEETS * countLabelsPerSheet(LABEL_STOCKS[5163]);
  let fixture;
  let importId: string;
  beforeAll(async () => {
    fixture = await openImportFixture();
    importId = (
      await fixture.runImport(
        `${createMachinesCsv(LIMIT)}\nN-1,Saw,North Plant,`,
      )
    ).id;
  });

  test.each([
    ['all machines', () => ({}), 3],
    ['an import', () => ({ importId }), 1],
  ])(
    'the labels of %s continue in a second file',
    async (_name, getSelection, remainingCount) => {
      const first = await requestLabels(fixture.agent, getSelection());
      const second = await requestLabels(fixture.agent, getSelection(), {
        fromSerial: first.nextSerial,
      });

      expect(first).toMatchObject({ labelCount: LIMIT, nextSerial: 'N-1' });
      expect(second).toMatchObject({
        labelCount: remainingCount,
        nextSerial: null,
      });
    },
  );

  test('a filter finds the last machine of an import', async () => {
    const printed = await requestLabels(fixture.agent, {
      importId,
      customerId: fixture.customerId,
    });
    expect(printed).toMatchObject({ labelCount: 1, nextSerial: null });
  });
});
