import { type User, users } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery, type Query } from '@models/common/Query';
import { DAY } from '@models/common/Time';

export const DELETION_DEADLINE_DAYS = 30;

/** The admins' proof of an erasure. Its id is the person's, and it holds none of their personal fields. */
export interface Erasure {
  id: string;
  orgId: string;
  /** Null if the person made no request in the app. */
  requestedAt: number | null;
  confirmedBy: string;
  confirmedAt: number;
  /** Null while the erasure job runs. */
  completedAt: number | null;
}

export const erasures = defineCollection<Erasure>('erasures');

export const erasuresNewestFirst = defineQuery(erasures, {
  where: ['orgId'],
  orderBy: 'confirmedAt',
  direction: 'desc',
});

export const usersByDeletionRequest = defineQuery(users, {
  where: ['orgId'],
  orderBy: 'deletionRequestedAt',
});

/** Oldest first. The lower bound excludes users whose `deletionRequestedAt` is null. */
export const selectDeletionRequests = (orgId: string): Query<User> =>
  usersByDeletionRequest({ orgId }, { from: 0 });

export const getDeletionDeadline = (requestedAt: number): number =>
  requestedAt + DELETION_DEADLINE_DAYS * DAY;

/** A deactivated user cannot make a request in the app, so an admin may erase them without one. */
export const isErasable = ({ active, deletionRequestedAt }: User): boolean =>
  !active || deletionRequestedAt !== null;
