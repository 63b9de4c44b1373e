import { beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { organizations } from '@models/accounts/Organization';
import type { Query } from '@models/common/Query';
import { machines } from '@models/machines/Machine';
import {
  addMachine,
  addMachineModel,
  claimMachine,
} from '@models/machines/MachineOperations';
import {
  documentsByTitle,
  type ManualDocument,
} from '@models/manuals/Document';
import {
  type DocumentFields,
  editDocument,
  findEdition,
  findRevisions,
  readSnippets,
} from '@models/manuals/DocumentOperations';
import { listingsAt, listingsByTitle } from '@models/manuals/Listing';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan, setModuleFree } from '@models/plans/PlanOperations';
import type { Actor } from '../../../dev/sample/actors';
import { titlesFor } from '../../support/askManuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import { connectDevice } from '../../support/headlessApp';
import { giveManual, reviseManual } from '../../support/manuals';
import {
  openWorkshop,
  overwrite,
  refusalOf,
  stored,
  storedAll,
  type Workshop,
} from '../../support/workshop';
import { addPlan } from '../plans/support';

/** The titles that a query gives, provided that the rules let this user run it. */
async function listedFor(
  user: Actor,
  query: Query<{ id: string; title: string }>,
) {
  const device = await connectDevice(user);
  onTestFinished(device.disconnect);
  return device.database.count(query).then(
    async () => (await storedAll(query)).map(({ title }) => title),
    error => error.code,
  );
}

const listedAt = async (user: Actor, machineId: string) =>
  listedFor(user, listingsAt((await stored(machines, machineId))!, 'document'));

/** A file has two ways in, which must agree. */
async function fileRefusal(user: Actor, { fileKey }: ManualDocument) {
  const refusal = await refusalOf(user.run(linkToMedia, { key: fileKey }));
  const ranges = [{ start: 0, end: 5 }];
  expect(await refusalOf(user.run(readSnippets, { fileKey, ranges }))).toBe(
    refusal,
  );
  return refusal;
}

describe('with a manual for each audience', () => {
  let workshop: Workshop;
  let secondMachineId: string;
  let all: ManualDocument[];

  beforeAll(async () => {
    workshop = await openWorkshop();
    const { admin, modelId, customerId, machineId, other } = workshop;
    secondMachineId = (
      await admin.run(addMachine, { serial: 'SN-003', modelId, customerId })
    ).machineId;
    const audiences: Partial<DocumentFields>[] = [
      { title: 'All' },
      { title: 'North', audience: 'customer', customerId },
      { title: 'SN-001', audience: 'machines', machineIds: [machineId] },
      { title: 'South', audience: 'customer', customerId: other.customerId },
      { title: 'Staff', audience: 'staff' },
    ];
    all = [];
    for (const fields of audiences) {
      all.push((await giveManual(workshop, torqueManual(45), fields)).document);
    }
  });

  async function filesOpenTo(user: Actor) {
    const refusals = await Promise.all(
      all.map(document => fileRefusal(user, document)),
    );
    return all.filter((_, index) => !refusals[index]).map(({ title }) => title);
  }

  test('answers, lists and files agree on what each customer gets', async () => {
    for (const [{ operator, machineId }, titles] of [
      [workshop, ['All', 'North', 'SN-001']],
      [workshop.other, ['All', 'South']],
    ] as const) {
      expect(await titlesFor(operator, { machineId })).toEqual(titles);
      expect(await listedAt(operator, machineId)).toEqual(titles);
      expect(await filesOpenTo(operator)).toEqual(titles);
    }
  });

  test("a manual for one serial is not offered at its owner's other machine", async () => {
    expect(
      await titlesFor(workshop.operator, { machineId: secondMachineId }),
    ).toEqual(['All', 'North']);
    expect(await listedAt(workshop.operator, secondMachineId)).toEqual([
      'All',
      'North',
    ]);
  });

  test("staff get everything for a model, and at a machine nothing of other customers'", async () => {
    const { agent, modelId, machineId } = workshop;
    expect(await titlesFor(agent, { modelId })).toHaveLength(5);
    expect(await filesOpenTo(agent)).toHaveLength(5);
    expect(await titlesFor(agent, { machineId })).toEqual([
      'All',
      'North',
      'SN-001',
      'Staff',
    ]);
  });

  test('a customer cannot ask or list beyond their own machines', async () => {
    const { operator, orgId, modelId, other } = workshop;
    expect(await refusalOf(titlesFor(operator, { modelId }))).toBe('forbidden');
    expect(
      await refusalOf(titlesFor(operator, { machineId: other.machineId })),
    ).toBe('notFound');
    for (const reader of [undefined, other.customerId, other.machineId]) {
      const query = listingsByTitle({
        orgId,
        modelId,
        module: 'manuals',
        reader,
      });
      expect(await listedFor(operator, query)).toBe('permission-denied');
    }
    expect(await listedFor(operator, documentsByTitle({ orgId }))).toBe(
      'permission-denied',
    );
  });

  test('another organisation gets nothing', async () => {
    const { admin, operator } = await openWorkshop();
    expect(
      await refusalOf(titlesFor(admin, { modelId: workshop.modelId })),
    ).toBe('notFound');
    expect(
      await refusalOf(admin.run(findEdition, { documentId: all[0].id })),
    ).toBe('notFound');
    expect(await filesOpenTo(admin)).toEqual([]);
    expect(await listedAt(operator, workshop.machineId)).toBe(
      'permission-denied',
    );
  });

  test('a device learns which of its copies it may keep', async () => {
    const revisions = await workshop.other.operator.run(findRevisions, {
      documentIds: [...all.map(({ id }) => id), 'gone'],
    });
    expect(Object.values(revisions)).toEqual([1, null, null, 1, null, null]);
  });
});

test('an edit of title, models or audience holds at once', async () => {
  const workshop = await openWorkshop();
  const { admin, operator, modelId, machineId } = workshop;
  const { id: otherModelId } = await admin.run(addMachineModel, {
    name: 'Press P400',
  });
  const { document, documentId } = await giveManual(workshop, torqueManual(45));
  const edit = (fields: Partial<DocumentFields>) =>
    admin.run(editDocument, { ...document, documentId, ...fields });

  await edit({ title: 'Both presses', modelIds: [otherModelId, modelId] });
  expect(await listedAt(operator, machineId)).toEqual(['Both presses']);
  expect(await titlesFor(admin, { modelId: otherModelId })).toEqual([
    'Both presses',
  ]);

  for (const closing of [
    { audience: 'staff' as const },
    { modelIds: [otherModelId] },
  ]) {
    await edit(closing);
    expect(await titlesFor(operator, { machineId })).toEqual([]);
    expect(await listedAt(operator, machineId)).toEqual([]);
    expect(await fileRefusal(operator, document)).toBe('notFound');
  }
});

test('a file that is not published stays closed', async () => {
  const workshop = await openWorkshop();
  const { documentId } = await giveManual(workshop, torqueManual(45));
  const { document } = await reviseManual(
    workshop,
    documentId,
    Buffer.from('Internal price list'),
  );

  expect(await fileRefusal(workshop.operator, document)).toBe('notFound');
});

test('manuals follow the plan, the claim and the module', async () => {
  const workshop = await openWorkshop();
  const { admin, agent, operator, machineId, modelId, orgId } = workshop;
  const { id: claimedModelId } = await admin.run(addMachineModel, {
    name: 'Press P400',
  });
  const { document } = await giveManual(workshop, torqueManual(45), {
    modelIds: [modelId, claimedModelId],
  });
  const waysIn = async (at: string) => [
    await refusalOf(titlesFor(operator, { machineId: at })),
    await listedAt(operator, at),
    await fileRefusal(operator, document),
  ];

  const claim = await operator.run(claimMachine, {
    serial: 'SN-009',
    modelId: claimedModelId,
  });
  expect((await waysIn(claim.machineId!)).slice(0, 2)).toEqual([
    'claimUnconfirmed',
    'permission-denied',
  ]);

  await admin.run(setModuleFree, { module: 'manuals', free: false });
  expect(await waysIn(machineId)).toEqual([
    'notInPlan',
    'permission-denied',
    'notInPlan',
  ]);

  await admin.run(assignPlan, { machineId, planId: await addPlan(admin) });
  expect(await waysIn(machineId)).toEqual([null, ['Operating manual'], null]);

  await overwrite(organizations, orgId, { enabledModules: ['knowledge'] });
  expect(await waysIn(machineId)).toEqual([
    'moduleOff',
    'permission-denied',
    'moduleOff',
  ]);
  expect(await fileRefusal(agent, document)).toBe('moduleOff');
});
