import { beforeAll, beforeEach, describe, expect, test } from 'vitest';
import * as operations from '@models/catalogues/CatalogueOperations';
import { addCustomer } from '@models/machines/MachineOperations';
import { storeFile } from '@server/media/attachments';
import { bringIn } from '../../../dev/sample/actors';
import {
  disableModule,
  getAdmissionRefusal,
  makeModulePaid,
} from '../../support/moduleAccess';
import { assignTestPlan, openPartsWorkshop } from '../../support/orders';
import { person, refusalOf } from '../../support/workshop';
import {
  type CatalogueFixture,
  getLinkRefusal,
  GLB,
  openCatalogueFixture,
} from './support';

const COMMANDS = Object.values(operations).filter(each => 'endpoint' in each);

let fixture: CatalogueFixture;
let meshKey: string;

async function openPublishedCatalogue() {
  fixture = await openCatalogueFixture();
  await fixture.convertFile();
  await fixture.publishDraft();
  meshKey = (await fixture.getPublished()).view.file.key;
}

describe('refusals', () => {
  let otherOrganization;
  let withoutModule;
  beforeAll(async () => {
    await openPublishedCatalogue();
    otherOrganization = await openPartsWorkshop(0, fixture.server);
    withoutModule = await openPartsWorkshop(0, fixture.server);
    await disableModule(withoutModule, 'parts');
  });

  test.each(COMMANDS)('$type is for admins', async command => {
    expect(await getAdmissionRefusal(fixture, fixture.agent, command)).toBe(
      'forbidden',
    );
    expect(await getAdmissionRefusal(fixture, fixture.operator, command)).toBe(
      'forbidden',
    );
  });

  test.each(COMMANDS)('$type needs the parts module', async command => {
    expect(
      await getAdmissionRefusal(withoutModule, withoutModule.admin, command),
    ).toBe('moduleOff');
  });

  test.each(COMMANDS)(
    "$type does not find another organisation's model",
    async command => {
      const { server, admin, partId } = otherOrganization;
      const { modelId, revision, items } = await fixture.getDraft();
      const payload = {
        modelId,
        revision,
        partId,
        itemId: items[0].id,
        fileKey: await storeFile(server, admin, {
          name: 'a.png',
          contentType: 'image/png',
          bytes: GLB,
        }),
        isHidden: true,
        quantity: 1,
        hotspot: { x: 0, y: 0 },
      };

      expect(await refusalOf(admin.run(command, payload))).toBe('notFound');
    },
  );

  test("another organisation's part cannot be matched", async () => {
    const { partId } = otherOrganization;

    expect(await refusalOf(fixture.matchItem('Bolt', { partId }))).toBe(
      'notFound',
    );
  });

  test('a customer without a machine of the model cannot download the mesh', async () => {
    const { server, admin } = fixture;
    const { id } = await admin.run(addCustomer, { name: 'West Plant' });
    const operator = await bringIn(
      server,
      admin,
      person('West Operator'),
      'customer',
      id,
    );

    expect(await getLinkRefusal(operator, meshKey)).toBe('notFound');
  });
});

describe('files', () => {
  beforeEach(openPublishedCatalogue);

  test('no role can download the CAD file', async () => {
    const { file } = await fixture.queueFile();

    for (const actor of [fixture.operator, fixture.agent, fixture.admin]) {
      expect(await getLinkRefusal(actor, file.key)).toBe('notFound');
    }
  });

  test('a customer can download only the mesh that is published', async () => {
    await fixture.convertFile();
    const draftKey = (await fixture.getDraft()).view.file.key;
    const listRefusals = () =>
      Promise.all(
        [meshKey, draftKey].map(key => getLinkRefusal(fixture.operator, key)),
      );
    expect(await listRefusals()).toEqual([null, 'notFound']);

    await fixture.publishDraft();

    expect(await listRefusals()).toEqual(['notFound', null]);
  });

  test('a withdrawn mesh is open to admins only', async () => {
    const { admin, operator, modelId } = fixture;

    await admin.run(operations.withdrawCatalogue, { modelId });

    expect(await getLinkRefusal(operator, meshKey)).toBe('notFound');
    expect(await getLinkRefusal(admin, meshKey)).toBeNull();
  });

  test('the mesh needs a plan once the module is not free', async () => {
    await makeModulePaid(fixture, 'parts');
    await assignTestPlan(fixture, [fixture.machineId]);

    expect(await getLinkRefusal(fixture.operator, meshKey)).toBeNull();
    expect(await getLinkRefusal(fixture.other.operator, meshKey)).toBe(
      'notInPlan',
    );
  });

  test('the mesh is refused while the module is off', async () => {
    await disableModule(fixture, 'parts');

    expect(await getLinkRefusal(fixture.admin, meshKey)).toBe('moduleOff');
  });
});
