import { isEqual, omit } from 'es-toolkit';
import type { Member } from '@models/accounts/User';
import type { Stored } from '@models/common/Collection';
import type { Query } from '@models/common/Query';
import { IN_SERVICE, type Machine } from '@models/machines/Machine';
import { machinesBySerial } from '@models/machines/MachineQueries';
import type { Part } from '@models/parts/Part';
import { partsByNumber } from '@models/parts/PartSearch';

/** Who shares one prefetch: a customer's users or, with a null `customerId`, the staff. */
export type PrefetchScope = Pick<Member, 'orgId' | 'customerId'>;

export const PREFETCH_LIMIT = 500;

/** They change too often to rebuild a bundle for, so a bundle may hold earlier values. */
const VOLATILE_FIELDS: (keyof Machine | keyof Part)[] = [
  'operatingHours',
  'stock',
  'reserved',
  'backordered',
  'movementCount',
];

/** What a device caches in advance: a customer's machines for scanning, or the parts for staff's work orders. */
export function buildPrefetchQuery({
  orgId,
  customerId,
}: PrefetchScope): Query {
  const query = customerId
    ? machinesBySerial({ orgId, customerId, state: IN_SERVICE })
    : partsByNumber({ orgId });
  return { ...query, pageSize: PREFETCH_LIMIT };
}

const omitVolatileFields = (record: Stored | null | undefined): object =>
  omit((record ?? {}) as Machine & Part, VOLATILE_FIELDS);

export const haveSameStableFields = (
  first: Stored | null | undefined,
  second: Stored | null | undefined,
): boolean => isEqual(omitVolatileFields(first), omitVolatileFields(second));
