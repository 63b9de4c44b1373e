import { useDebounce } from 'use-debounce';
import { scopeOf } from '@models/accounts/Access';
import { SECOND } from '@models/common/Time';
import { type Machine, machines, serialSchema } from '@models/machines/Machine';
import { machineWithSerial } from '@models/machines/MachineQueries';
import { useStoreSelector } from '@store/hooks';
import { selectTable } from '@store/selectors';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export type LookupPhase =
  | 'idle'
  | 'notASerial'
  | 'loading'
  | 'found'
  | 'unknown'
  | 'unknownLabel'
  | 'offline'
  | 'error';

export interface SerialLookup {
  /** Only the server's answer makes it `unknown`, never being offline. */
  phase: LookupPhase;
  serial: string;
  machineId: string | null;
  retry(): void;
}

/** A cached machine may have lost its serial since, so the server gets this long to say so. */
const PATIENCE = 2 * SECOND;

/** Finds the machine for a scanned or typed text, among those that the member may see. */
export function useSerialLookup(text: string | null): SerialLookup {
  const serial = serialSchema.safeParse(text).data ?? '';
  const scope = scopeOf(useMember());
  const { items, phase, retry } = useList(
    serial ? machineWithSerial(scope, serial) : null,
  );
  // Of two cached machines with one serial, the one received earlier is out of date.
  const cached = useStoreSelector(state =>
    selectTable<Machine>(state, machines.name),
  );
  const machine = Object.values(cached)
    .filter(each => items.includes(each))
    .at(-1);
  const [waitedFor] = useDebounce(serial, PATIENCE);

  const lookup = { serial, machineId: null, retry };
  if (!serial) {
    return { ...lookup, phase: text === null ? 'idle' : 'notASerial' };
  }
  if (machine && (phase !== 'loading' || waitedFor === serial)) {
    return { ...lookup, phase: 'found', machineId: machine.id };
  }
  return { ...lookup, phase: phase === 'ready' ? 'unknown' : phase };
}
