import type { Stored } from './Collection';
import type { Filter, Query, Scalar } from './Query';

/** A record's place in a query's order: its sort value, if any, then its id. */
export type Position = Scalar[];

/** The stretch of a query's order after one position and up to another; null is open-ended. */
export interface Window {
  after: Position | null;
  through: Position | null;
}

const fieldOf = (record: Stored, field: string): unknown =>
  Reflect.get(record, field);

// Firestore's order across types.
const TYPE_ORDER = ['object', 'boolean', 'number', 'string'];

function compareScalars(a: Scalar, b: Scalar): number {
  if (a === b) {
    return 0;
  }
  if (a === null || b === null || typeof a !== typeof b) {
    return TYPE_ORDER.indexOf(typeof a) - TYPE_ORDER.indexOf(typeof b);
  }
  return a < b ? -1 : 1;
}

function passes(record: Stored, [field, operator, wanted]: Filter): boolean {
  const value = fieldOf(record, field);
  switch (operator) {
    case '==':
      return value === wanted;
    case 'in':
      return wanted.includes(value as Scalar);
    case 'array-contains':
      return Array.isArray(value) && value.includes(wanted);
    case '>=':
      return (
        typeof value === typeof wanted && (value as typeof wanted) >= wanted
      );
    case '<=':
      return (
        typeof value === typeof wanted && (value as typeof wanted) <= wanted
      );
  }
}

export function positionIn({ orderBy }: Query, record: Stored): Position {
  return orderBy
    ? [fieldOf(record, orderBy) as Scalar, record.id]
    : [record.id];
}

/** The position of a full page's last record. Null for a shorter page, which ends the query. */
export function getPageEnd(query: Query, page: Stored[]): Position | null {
  const lastOfFullPage = page[query.pageSize - 1];
  return lastOfFullPage ? positionIn(query, lastOfFullPage) : null;
}

function comparePositions(
  { direction }: Query,
  a: Position,
  b: Position,
): number {
  const ascending =
    compareScalars(a[0] ?? null, b[0] ?? null) ||
    compareScalars(a[1] ?? null, b[1] ?? null);
  return direction === 'asc' ? ascending : -ascending;
}

/** Runs a query over records at hand, with the result Firestore would give. */
export function matching<T extends Stored>(
  query: Query<T>,
  records: readonly T[],
  { after, through }: Window = { after: null, through: null },
): T[] {
  return records
    .filter(record => query.filters.every(filter => passes(record, filter)))
    .map(record => ({ record, position: positionIn(query, record) }))
    .filter(
      ({ position }) =>
        (!after || comparePositions(query, position, after) > 0) &&
        (!through || comparePositions(query, position, through) <= 0),
    )
    .sort((a, b) => comparePositions(query, a.position, b.position))
    .map(({ record }) => record);
}
