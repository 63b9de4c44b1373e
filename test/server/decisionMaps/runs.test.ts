import { beforeAll, expect, test } from 'vitest';
import { DAY } from '@models/common/Time';
import { logMapRun, withdrawMap } from '@models/decisionMaps/MapOperations';
import { mapRuns, traceChoices } from '@models/decisionMaps/MapRun';
import {
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { createQuestion } from '../../../dev/sample/mapAuthoring';
import { refusalOf, stored } from '../../support/workshop';
import {
  createRunPayload,
  listRunEvents,
  type MapWorkshop,
  openWorkshopWithMap,
} from './support';

let workshop: MapWorkshop;
beforeAll(async () => {
  workshop = await openWorkshopWithMap();
});

async function logRun(fields = {}, target = workshop) {
  const payload = createRunPayload(target, fields);
  await target.operator.run(logMapRun, payload);
  return (await stored(mapRuns, payload.runId))!;
}

const listEventsOfRun = async (runId: string) =>
  (await listRunEvents(workshop.machineId)).filter(
    ({ refId }) => refId === runId,
  );

test('a run is logged to the history with its outcome and part', async () => {
  const { id } = await logRun();

  expect(await listEventsOfRun(id)).toMatchObject([
    {
      kind: 'mapRun.completed',
      audience: 'everyone',
      actor: { id: workshop.operator.id },
      facts: { mapVersion: 1, mapOutcome: 'orderPart' },
      texts: { sparePart: { value: 'RF-310 Return filter element' } },
    },
  ]);
});

test('a run that is sent twice at once is logged once', async () => {
  const payload = createRunPayload(workshop);
  const sendRun = () =>
    workshop.operator.run(logMapRun, payload, { id: payload.runId });

  await Promise.all([sendRun(), sendRun()]);

  expect(await listEventsOfRun(payload.runId)).toHaveLength(1);
});

test('another command cannot overwrite a run', async () => {
  const { id: runId } = await logRun();

  expect(await refusalOf(logRun({ runId }))).toBe('idempotencyKeyReused');
});

test.each([
  ['skips a node', ['1', '4'], [0]],
  ['does not begin at the start', ['2', '4'], [0]],
  ['stops before an outcome', ['1', '2'], [0]],
  ['continues past an outcome', ['1', '2', '4', '5'], [0, 0, 0]],
  ['names an unknown node', ['1', '2', '99'], [0, 0]],
  ['contradicts its choices', ['1', '2', '4'], [0, 1]],
  ['uses a negative choice', ['1', '2', '5'], [0, -1]],
  ['is empty', [], []],
])('a path that %s is refused', async (_, path, choices) => {
  expect(await refusalOf(logRun({ path, choices }))).toBe('pathNotInMap');
});

test('a version that was never published is refused', async () => {
  expect(await refusalOf(logRun({ version: 2 }))).toBe('notFound');
});

test('a machine of another model is refused', async () => {
  const { admin, customerId } = workshop;
  const { id: modelId } = await admin.run(addMachineModel, { name: 'Lathe' });
  const { machineId } = await admin.run(addMachine, {
    serial: 'L-1',
    modelId,
    customerId,
  });

  expect(await refusalOf(logRun({ machineId }))).toBe('notFound');
});

test('another customer’s machine is refused', async () => {
  const { machineId } = workshop.other;

  expect(await refusalOf(logRun({ machineId }))).toBe('notFound');
});

test('a finish time in the future becomes the time of arrival', async () => {
  const { finishedAt, at } = await logRun({ finishedAt: Date.now() + DAY });

  expect(finishedAt).toBe(at);
});

test('a run keeps its version’s text after a newer version and a withdrawal', async () => {
  const changed = await openWorkshopWithMap();
  await changed.saveNode(
    '1',
    createQuestion('Is the tank empty?', { Yes: '3', No: '2' }),
  );
  await changed.publishDraft();
  await changed.admin.run(withdrawMap, { mapId: changed.mapId });

  const run = await logRun({}, changed);

  expect(traceChoices(run, run.choices)?.steps).toMatchObject([
    { node: { text: expect.stringContaining('sight glass') }, answer: 'Yes' },
    { answer: 'Red' },
  ]);
});
