import { randomUUID } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import { addMachineModel } from '@models/machines/MachineOperations';
import {
  addDocument,
  deleteDocument,
  type DocumentFields,
  dropReplacement,
  editDocument,
  replaceDocument,
  retryIndexing,
} from '@models/manuals/DocumentOperations';
import { beginUpload } from '@models/media/MediaOperations';
import { MAX_FILE_BYTES } from '@models/media/StoredFile';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { giveManual, submitManual, uploadPdf } from '../../support/manuals';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  type Workshop,
} from '../../support/workshop';

let ours: Workshop;
let theirs: Workshop;
let switchedOff: Workshop;
let heldKey: string;
let payload: DocumentFields & { documentId: string; fileKey: string };

beforeAll(async () => {
  [ours, theirs, switchedOff] = await Promise.all([
    openWorkshop(),
    openWorkshop(),
    openWorkshop(),
  ]);
  await overwrite(organizations, switchedOff.orgId, { enabledModules: [] });
  const { document, documentId } = await giveManual(ours, torqueManual(45));
  payload = {
    ...document,
    documentId,
    fileKey: await uploadPdf(theirs, torqueManual(60)),
  };
  heldKey = document.fileKey;
});

const addWith = (fields: Partial<typeof payload>) =>
  refusalOf(submitManual(ours, torqueManual(45), fields));

test.for([
  addDocument,
  editDocument,
  replaceDocument,
  retryIndexing,
  dropReplacement,
  deleteDocument,
])(
  "$type is for the organisation's admins, while manuals are on",
  async command => {
    const senders = [
      ours.agent,
      ours.operator,
      theirs.admin,
      switchedOff.admin,
    ];
    expect(
      await Promise.all(
        senders.map(sender => refusalOf(sender.run(command, payload))),
      ),
    ).toEqual(['forbidden', 'forbidden', 'notFound', 'moduleOff']);
  },
);

test('a document needs a title, a model and the readers that its audience names', async () => {
  expect(await addWith({ title: ' ' })).toBe('invalid');
  expect(await addWith({ modelIds: [] })).toBe('invalid');
  expect(await addWith({ audience: 'customer' })).toBe('invalid');
  expect(await addWith({ audience: 'machines' })).toBe('invalid');
});

test('listed readers must be our own, and machines must be of a chosen model', async () => {
  const { id: otherModelId } = await ours.admin.run(addMachineModel, {
    name: 'Press P400',
  });

  expect(
    await addWith({ audience: 'customer', customerId: theirs.customerId }),
  ).toBe('notFound');
  expect(
    await addWith({ audience: 'machines', machineIds: [theirs.machineId] }),
  ).toBe('notFound');
  expect(
    await addWith({
      audience: 'machines',
      machineIds: [ours.machineId],
      modelIds: [otherModelId],
    }),
  ).toBe('machineOfOtherModel');
});

test("someone else's upload, or one that a document holds, is refused", async () => {
  expect(await addWith({ fileKey: payload.fileKey })).toBe('uploadUnavailable');
  expect(await addWith({ fileKey: heldKey })).toBe('uploadUnavailable');
});

test('a file over 100 MB is refused before a byte is sent', async () => {
  const file = {
    key: randomUUID(),
    name: 'all.pdf',
    contentType: 'application/pdf',
    size: MAX_FILE_BYTES + 1,
  };
  expect(await refusalOf(ours.admin.run(beginUpload, file))).toBe(
    'fileTooLarge',
  );
});
