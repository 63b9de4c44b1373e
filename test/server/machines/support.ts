import { alertsNewestFirst } from '@models/alerts/Alert';
import { machines } from '@models/machines/Machine';
import {
  claimMachine,
  editMachine,
  type MachineFormFields,
} from '@models/machines/MachineOperations';
import { entitlementId, entitlements } from '@models/plans/Entitlement';
import type { Actor } from '../../../dev/sample/actors';
import { historyOf, stored, storedAll } from '../../support/workshop';

export const claim = async (operator: Actor, serial: string, modelId: string) =>
  (await operator.run(claimMachine, { serial, modelId })).machineId as string;

export const edit = async (
  actor: Actor,
  machineId: string,
  fields: Partial<MachineFormFields>,
) =>
  actor.run(editMachine, {
    ...(await stored(machines, machineId))!,
    ...fields,
    machineId,
  });

export const entitled = async (customerId: string, modelId: string) =>
  (await stored(entitlements, entitlementId(customerId, modelId)))
    ?.machinesByPlan ?? null;

export const stateOf = async (machineId: string) =>
  (await stored(machines, machineId))?.state ?? null;

export const eventKindsOf = async (machineId: string) =>
  (await historyOf(machineId)).map(({ kind }) => kind);

export const alertKindsOf = async ({ id: userId }: Actor) =>
  (await storedAll(alertsNewestFirst({ userId }))).map(({ kind }) => kind);
