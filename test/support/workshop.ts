import { randomUUID } from 'node:crypto';
import type { Collection, Stored } from '@models/common/Collection';
import type { Language } from '@models/common/Language';
import type { Query } from '@models/common/Query';
import { Refusal } from '@models/common/Refusal';
import { eventsInOrder } from '@models/history/HistoryQueries';
import {
  addCustomer,
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { openServer } from '@server/openServer';
import { readPages } from '@server/pipeline/runQuery';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { bringIn, foundOrganization } from '../../dev/sample/actors';

export const person = (displayName: string) => ({
  displayName,
  email: `${randomUUID().slice(0, 13)}@example.test`,
  language: process.env.SCREEN_LANG as Language | undefined,
});

/** A new organisation with one model, and two customers who each have an operator and a machine. */
export async function openWorkshop(server = openServer()) {
  const admin = await foundOrganization(
    server,
    'Example Machines',
    person('Service Lead'),
  );
  const [agent, { id: modelId }] = await Promise.all([
    bringIn(server, admin, person('Field Technician'), 'agent'),
    admin.run(addMachineModel, { name: 'Press P200' }),
  ]);
  const addSite = async (
    name: string,
    operatorName: string,
    serial: string,
  ) => {
    const { id: customerId } = await admin.run(addCustomer, { name });
    const [operator, { machineId }] = await Promise.all([
      bringIn(server, admin, person(operatorName), 'customer', customerId),
      admin.run(addMachine, { serial, modelId, customerId }),
    ]);
    return { customerId, operator, machineId };
  };
  const [first, other] = await Promise.all([
    addSite('North Plant', 'North Operator', 'SN-001'),
    addSite('South Plant', 'South Operator', 'SN-002'),
  ]);
  return { server, orgId: admin.orgId, admin, agent, modelId, ...first, other };
}

export type Workshop = Awaited<ReturnType<typeof openWorkshop>>;

export const stored = <T extends Stored>(
  collection: Collection<T>,
  id: string,
) => new UnitOfWork(openServer().db).get(collection, id);

export async function storedAll<T extends Stored>(query: Query<T>) {
  const all: T[] = [];
  for await (const page of readPages(openServer().db, query)) {
    all.push(...page);
  }
  return all;
}

/** Sets fields behind the pipeline's back, for states that no command reaches yet. */
export const overwrite = <T extends Stored>(
  collection: Collection<T>,
  id: string,
  fields: Partial<T>,
) => openServer().db.doc(`${collection.name}/${id}`).update(fields);

export const historyOf = (machineId: string) =>
  storedAll(eventsInOrder({ machineId }));

/** The code that an operation is refused with, or null if it goes through. */
export const refusalOf = (operation: Promise<unknown>) =>
  operation.then(
    () => null,
    error =>
      error instanceof Refusal ? error.reason.code : Promise.reject(error),
  );
