import { beforeAll, describe, expect, test } from 'vitest';
import {
  createMap,
  deleteMap,
  deleteMapNode,
  logMapRun,
  publishMap,
  renameMap,
  saveMapNode,
  withdrawMap,
} from '@models/decisionMaps/MapOperations';
import { addMachine } from '@models/machines/MachineOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { assignPlan } from '@models/plans/PlanOperations';
import {
  disableModule,
  getAdmissionRefusal,
  makeModulePaid,
} from '../../support/moduleAccess';
import { upload } from '../../support/tickets';
import { openWorkshop, refusalOf } from '../../support/workshop';
import { addPlan } from '../plans/support';
import {
  createRunPayload,
  listRunEvents,
  openWorkshopWithMap,
} from './support';

const EDITOR_COMMANDS = [
  createMap,
  renameMap,
  saveMapNode,
  deleteMapNode,
  publishMap,
  withdrawMap,
  deleteMap,
];

async function openWorkshopWithImage() {
  const workshop = await openWorkshopWithMap();
  const key = await upload(workshop.admin, 'hose.png', 'image/png');
  await workshop.saveNode('6', { text: 'Check the hoses.', imageKey: key });
  await workshop.publishDraft();
  return {
    ...workshop,
    getImageRefusal: actor => refusalOf(actor.run(linkToMedia, { key })),
    getRunRefusal: (actor, machineId) =>
      refusalOf(
        actor.run(logMapRun, createRunPayload(workshop, { machineId })),
      ),
  };
}

let workshop: Awaited<ReturnType<typeof openWorkshopWithImage>>;

describe('while only SN-001 has a plan with the module', () => {
  beforeAll(async () => {
    workshop = await openWorkshopWithImage();
    const { admin, machineId } = workshop;
    await makeModulePaid(workshop, 'decisionMaps');
    const planId = await addPlan(admin, { coveredModules: ['decisionMaps'] });
    await admin.run(assignPlan, { machineId, planId });
  });

  test.each(EDITOR_COMMANDS)(
    '$type is forbidden for agents and customers',
    async command => {
      expect(await getAdmissionRefusal(workshop, workshop.agent, command)).toBe(
        'forbidden',
      );
      expect(
        await getAdmissionRefusal(workshop, workshop.operator, command),
      ).toBe('forbidden');
    },
  );

  test('its customer can log a run and open an image', async () => {
    const { operator, machineId } = workshop;

    expect(await workshop.getRunRefusal(operator, machineId)).toBeNull();
    expect(await workshop.getImageRefusal(operator)).toBeNull();
  });

  test('its customer cannot log a run on a machine without the plan', async () => {
    const { admin, operator, modelId, customerId } = workshop;
    const { machineId } = await admin.run(addMachine, {
      serial: 'SN-003',
      modelId,
      customerId,
    });

    expect(await workshop.getRunRefusal(operator, machineId)).toBe('notInPlan');
  });

  test('another customer can neither log a run nor open an image', async () => {
    const { operator, machineId } = workshop.other;

    expect(await workshop.getRunRefusal(operator, machineId)).toBe('notInPlan');
    expect(await workshop.getImageRefusal(operator)).toBe('notInPlan');
  });

  test('an agent’s run on a machine without the plan is logged for staff only', async () => {
    const { machineId } = workshop.other;
    await workshop.agent.run(
      logMapRun,
      createRunPayload(workshop, { machineId }),
    );

    expect(await listRunEvents(machineId)).toMatchObject([
      { audience: 'staff' },
    ]);
  });

  test('another organisation’s admin finds neither the map nor its image', async () => {
    const { admin, machineId } = await openWorkshop();

    expect([
      await refusalOf(admin.run(withdrawMap, { mapId: workshop.mapId })),
      await workshop.getRunRefusal(admin, machineId),
      await workshop.getImageRefusal(admin),
    ]).toEqual(['notFound', 'notFound', 'notFound']);
  });
});

describe('while the module is off', () => {
  beforeAll(async () => {
    workshop = await openWorkshopWithImage();
    await disableModule(workshop, 'decisionMaps');
  });

  test.each([...EDITOR_COMMANDS, logMapRun])(
    '$type is refused',
    async command => {
      expect(await getAdmissionRefusal(workshop, workshop.admin, command)).toBe(
        'moduleOff',
      );
    },
  );

  test('images are refused', async () => {
    expect(await workshop.getImageRefusal(workshop.admin)).toBe('moduleOff');
  });
});
