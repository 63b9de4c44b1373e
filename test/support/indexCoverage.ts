// Firestore's rules for serving a query from indexes, written without scripts/firestore/indexes.ts.
import { isEqual } from 'es-toolkit';
import type { Query } from '@models/common/Query';

interface IndexField {
  fieldPath: string;
  order?: string;
  arrayConfig?: string;
}

export interface IndexFile {
  indexes: {
    collectionGroup: string;
    queryScope: string;
    fields: IndexField[];
  }[];
  fieldOverrides: { collectionGroup: string; fieldPath: string }[];
}

const ORDERS = { asc: 'ASCENDING', desc: 'DESCENDING' };

/** An exemption of a map also covers its subfields. */
const hasAutomaticIndex = (
  file: IndexFile,
  collection: string,
  field: string,
) =>
  !file.fieldOverrides.some(
    ({ collectionGroup, fieldPath }) =>
      collectionGroup === collection &&
      ['*', field, field.split('.')[0]].includes(fieldPath),
  );

/** Counts and cursors need the same indexes as the query itself. */
export function isServed(query: Query, file: IndexFile): boolean {
  const { collection, filters, orderBy, direction } = query;
  const ranges = filters.filter(([, operator]) =>
    ['>=', '<='].includes(operator),
  );
  const equalities = filters.filter(filter => !ranges.includes(filter));
  if (ranges.some(([field]) => field !== orderBy)) {
    return false;
  }
  if (orderBy === null) {
    return (
      direction === 'asc' &&
      equalities.every(([field]) => hasAutomaticIndex(file, collection, field))
    );
  }
  if (equalities.length === 0) {
    return hasAutomaticIndex(file, collection, orderBy);
  }

  const servesFilter = (
    { fieldPath, arrayConfig }: IndexField,
    [field, operator],
  ) =>
    fieldPath === field &&
    (operator === 'array-contains') === (arrayConfig === 'CONTAINS');
  // Indexes merge if each ends in the sort field, and has only filtered fields before it.
  const mergeableFields = file.indexes
    .filter(
      ({ collectionGroup, queryScope, fields }) =>
        collectionGroup === collection &&
        queryScope === 'COLLECTION' &&
        isEqual(fields.at(-1), {
          fieldPath: orderBy,
          order: ORDERS[direction],
        }),
    )
    .map(({ fields }) => fields.slice(0, -1))
    .filter(prefix =>
      prefix.every(field =>
        equalities.some(filter => servesFilter(field, filter)),
      ),
    )
    .flat();
  return equalities.every(filter =>
    mergeableFields.some(field => servesFilter(field, filter)),
  );
}
