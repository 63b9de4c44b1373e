import { useState } from 'react';
import { useDebounce } from 'use-debounce';
import { type Scoped, scopeOf } from '@models/accounts/Access';
import type { Collection, Stored } from '@models/common/Collection';
import { mayRun } from '@models/common/Operation';
import { type Query, startingWith } from '@models/common/Query';
import { type Customer, customers } from '@models/machines/Customer';
import {
  type Machine,
  machines,
  type MachineState,
  normalizeSerial,
} from '@models/machines/Machine';
import {
  type MachineModel,
  machineModels,
} from '@models/machines/MachineModel';
import {
  addCustomer,
  addMachineModel,
} from '@models/machines/MachineOperations';
import {
  customersByName,
  machinesBySerial,
  modelsByName,
} from '@models/machines/MachineQueries';
import { nameKeyOf } from '@models/machines/Named';
import {
  type LiveList,
  useList,
  useRecords,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

/** Records that people find by typing the start of their label. */
export interface Directory<T extends Stored> {
  collection: Collection<T>;
  labelOf(record: T): string;
  /** A label, or the start of one, as it is stored for searching. */
  keyOf(text: string): string;
  query(scope: Scoped, keyStart: string): Query<T>;
}

export type MachineFilter = Partial<Pick<Machine, 'customerId' | 'modelId'>>;

export const machineDirectory = (
  state: readonly MachineState[],
  filter: MachineFilter,
): Directory<Machine> => ({
  collection: machines,
  labelOf: machine => machine.serial,
  keyOf: normalizeSerial,
  query: (scope, keyStart) =>
    machinesBySerial({ ...filter, ...scope, state }, startingWith(keyStart)),
});

export const modelDirectory: Directory<MachineModel> = {
  collection: machineModels,
  labelOf: model => model.name,
  keyOf: nameKeyOf,
  query: (scope, keyStart) => modelsByName(scope, startingWith(keyStart)),
};

export const customerDirectory: Directory<Customer> = {
  collection: customers,
  labelOf: customer => customer.name,
  keyOf: nameKeyOf,
  query: ({ orgId, customerId }, keyStart) =>
    customersByName(
      { orgId, customerId: customerId ?? undefined },
      startingWith(keyStart),
    ),
};

export interface DirectorySearch<T> {
  text: string;
  setText(text: string): void;
  matches: LiveList<T>;
}

export const TYPING_PAUSE_MS = 200;

/**
 * The server finds labels that start with the text. Where the whole directory is on the device,
 * labels that hold it further in follow.
 */
export function useDirectorySearch<T extends Stored>(
  directory: Directory<T>,
): DirectorySearch<T> {
  const scope = scopeOf(useMember());
  const [text, setText] = useState('');
  const [key] = useDebounce(directory.keyOf(text), TYPING_PAUSE_MS);
  const all = useList(directory.query(scope, ''));
  const starting = useList(directory.query(scope, key));
  const furtherIn = all.hasMore
    ? []
    : all.items.filter(
        record => directory.keyOf(directory.labelOf(record)).indexOf(key) > 0,
      );
  return {
    text,
    setText,
    matches: { ...starting, items: [...starting.items, ...furtherIn] },
  };
}

/** The labels of the chosen records, which need not be on any loaded page. */
export function useLabels<T extends Stored>(
  { collection, labelOf }: Directory<T>,
  ids: readonly string[],
): string[] {
  return useRecords(collection, ids).items.map(labelOf);
}

export interface NameAdder {
  /** The id of the record of that name, or null where it could not be added. */
  add(name: string): Promise<string | null>;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
}

/** Null for someone who may not add one. */
export function useNameAdder(kind: 'model' | 'customer'): NameAdder | null {
  const operation = kind === 'model' ? addMachineModel : addCustomer;
  const { run, ...state } = useOperation(operation);
  const add = async (name: string): Promise<string | null> => {
    const outcome = await run({ name });
    return outcome.ok ? outcome.result.id : null;
  };
  return mayRun(useMember(), operation) ? { ...state, add } : null;
}
