import { randomUUID } from 'node:crypto';
import { addSampleMap } from '../../../dev/sample/sampleMap';
import { historyOf, openWorkshop } from '../../support/workshop';

/** A workshop whose model has the sample map, published as version 1. */
export async function openWorkshopWithMap() {
  const workshop = await openWorkshop();
  const { server, admin, modelId } = workshop;
  return { ...workshop, ...(await addSampleMap(server, admin, modelId)) };
}

export type MapWorkshop = Awaited<ReturnType<typeof openWorkshopWithMap>>;

/** By default, a run of version 1 that ends at the outcome `orderPart`. */
export const createRunPayload = (
  { mapId, machineId }: MapWorkshop,
  fields = {},
) => ({
  runId: randomUUID(),
  mapId,
  machineId,
  version: 1,
  path: ['1', '2', '4'],
  choices: [0, 0],
  finishedAt: Date.now(),
  ...fields,
});

export const listRunEvents = async (machineId: string) =>
  (await historyOf(machineId)).filter(({ topic }) => topic === 'mapRun');
