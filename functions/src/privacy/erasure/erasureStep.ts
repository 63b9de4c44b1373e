import { pick } from 'es-toolkit';
import type { Collection, FieldOf, Stored } from '@models/common/Collection';
import type { EqualityFilter } from '@models/common/Query';
import type { Context } from '@server/pipeline/context';
import type { DataSubject } from './dataSubject';
import {
  createAddressMatcher,
  createMentionMatcher,
  type MentionMatcher,
} from './mentions';

export interface ErasureTarget extends DataSubject {
  /** Matches every mention of the person in `record`. */
  getMentionMatcher(record: Stored): MentionMatcher;
  /** Matches what is erased from the typed text of `record`. */
  getTextMatcher(record: Stored): MentionMatcher;
}

/** Erases a person from one collection. It is idempotent, because a job may repeat a page. */
export interface ErasureStep<T extends Stored = Stored> {
  collection: Collection<T>;
  getFilters(subject: DataSubject): EqualityFilter[];
  isAffected(record: T, target: ErasureTarget): boolean;
  erase(context: Context, records: T[], target: ErasureTarget): Promise<void>;
}

export function createErasureTarget(
  subject: DataSubject,
  includeTypedText: boolean,
): ErasureTarget {
  const addressMatcher = createAddressMatcher(subject);
  const contactMatcher = createMentionMatcher({ ...subject, names: [] });
  const fullMatcher = createMentionMatcher(subject);

  function getMentionMatcher({
    customerId,
  }: Stored & { customerId?: string | null }): MentionMatcher {
    // In the records of another customer, the same name is another person.
    const isOfOtherCustomer =
      customerId && subject.customerId && customerId !== subject.customerId;
    return isOfOtherCustomer ? contactMatcher : fullMatcher;
  }

  return {
    ...subject,
    getMentionMatcher,
    getTextMatcher: includeTypedText ? getMentionMatcher : () => addressMatcher,
  };
}

export const filterByOrganization = ({
  orgId,
}: DataSubject): EqualityFilter[] => [['orgId', '==', orgId]];

type EraseRecord<T> = (
  context: Context,
  record: T,
  target: ErasureTarget,
) => Promise<void> | void;

/** A step that scans the organisation's records and erases the affected ones one by one. */
export const defineScanStep = <T extends Stored>(
  collection: Collection<T>,
  isAffected: ErasureStep<T>['isAffected'],
  eraseRecord: EraseRecord<T>,
): ErasureStep<T> => ({
  collection,
  getFilters: filterByOrganization,
  isAffected,
  async erase(context, records, target) {
    await Promise.all(
      records.map(record => eraseRecord(context, record, target)),
    );
  },
});

/** Applies both steps in the scan of `first`, so that their collection is read once. */
export const combineSteps = <T extends Stored>(
  first: ErasureStep<T>,
  second: ErasureStep<T>,
): ErasureStep<T> => ({
  ...first,
  isAffected: (record, target) =>
    first.isAffected(record, target) || second.isAffected(record, target),
  async erase(context, records, target) {
    for (const step of [first, second]) {
      const affected = records
        .flatMap(({ id }) => context.work.current(step.collection, id) ?? [])
        .filter(record => step.isAffected(record, target));
      await step.erase(context, affected, target);
    }
  },
});

export const deleteWhere = <T extends Stored>(
  collection: Collection<T>,
  isAffected: ErasureStep<T>['isAffected'],
): ErasureStep<T> =>
  defineScanStep(collection, isAffected, ({ work }, { id }) =>
    work.remove(collection, id),
  );

/** Deletes the records whose `ownerField` is an id of the person. */
export const deleteOwned = <T extends Stored>(
  collection: Collection<T>,
  ownerField: FieldOf<T>,
): ErasureStep<T> => ({
  ...deleteWhere(collection, () => true),
  getFilters: ({ ids }) => [[ownerField, 'in', ids]],
});

/** Replaces mentions of the person in `fields`. `afterSave` updates what is derived from them. */
export const scrubFields = <T extends Stored>(
  collection: Collection<T>,
  fields: FieldOf<T>[],
  afterSave?: EraseRecord<T>,
): ErasureStep<T> =>
  defineScanStep(
    collection,
    (record, target) =>
      target.getTextMatcher(record).isFoundIn(pick(record, fields)),
    (context, record, target) => {
      const matcher = target.getTextMatcher(record);
      const scrubbed = {
        ...record,
        ...matcher.replaceIn(pick(record, fields)),
      };
      context.work.put(collection, scrubbed);
      return afterSave?.(context, scrubbed, target);
    },
  );
