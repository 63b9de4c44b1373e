import { beforeAll, expect, test } from 'vitest';
import { setModuleEnabled } from '@models/accounts/OrganizationOperations';
import {
  exportRejectedLines,
  previewImport,
  resumeImport,
  startImport,
  stopImport,
} from '@models/imports/ImportOperations';
import { IMPORT_LIMITS, MEGABYTE } from '@models/imports/ImportLimits';
import { STOCK_MODULES } from '@models/parts/Part';
import { uploadTable } from '../../support/imports';
import { createMachinesCsv } from '../../support/spreadsheets';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { openImportFixture } from './support';

const FILE_OPERATIONS = [previewImport, startImport];
const RUN_OPERATIONS = [stopImport, resumeImport, exportRejectedLines];

let fixture;
let otherWorkshop;
let payload;
let oversizedFileKey: string;
beforeAll(async () => {
  fixture = await openImportFixture();
  otherWorkshop = await openWorkshop(fixture.server);
  payload = {
    kind: 'machines',
    fileKey: await uploadTable(fixture, createMachinesCsv(1)),
    importId: await fixture.queueImport(createMachinesCsv(1)),
    language: 'en',
  };
  oversizedFileKey = await uploadTable(
    fixture,
    Buffer.alloc(IMPORT_LIMITS.fileMegabytes * MEGABYTE + 1),
  );
  for (const module of STOCK_MODULES) {
    await fixture.admin.run(setModuleEnabled, { module, enabled: false });
  }
});

test.each([...FILE_OPERATIONS, ...RUN_OPERATIONS])(
  '$type is for admins only',
  async operation => {
    expect(await refusalOf(fixture.agent.run(operation, payload))).toBe(
      'forbidden',
    );
    expect(await refusalOf(fixture.operator.run(operation, payload))).toBe(
      'forbidden',
    );
  },
);

test.each(FILE_OPERATIONS)(
  "$type refuses another user's upload",
  async operation => {
    expect(await refusalOf(otherWorkshop.admin.run(operation, payload))).toBe(
      'uploadUnavailable',
    );
  },
);

test.each(RUN_OPERATIONS)(
  "$type refuses another organisation's import",
  async operation => {
    expect(await refusalOf(otherWorkshop.admin.run(operation, payload))).toBe(
      'notFound',
    );
  },
);

test.each(FILE_OPERATIONS)(
  '$type refuses parts while their modules are off',
  async operation => {
    expect(
      await refusalOf(
        fixture.admin.run(operation, { ...payload, kind: 'parts' }),
      ),
    ).toBe('moduleOff');
  },
);

test.each(FILE_OPERATIONS)(
  '$type refuses a file above the size limit',
  async operation => {
    expect(
      await refusalOf(
        fixture.admin.run(operation, { ...payload, fileKey: oversizedFileKey }),
      ),
    ).toBe('fileTooLarge');
  },
);
