import { isStaff } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import { defineCollection } from '@models/common/Collection';
import { defineQuery, type Query } from '@models/common/Query';
import { HOUR, MINUTE, SECOND } from '@models/common/Time';
import type { StoredFile } from '@models/media/StoredFile';
import type { Side } from '@models/tickets/TicketMoves';

export const CALL_LIMITS = {
  ringTimeoutMs: 45 * SECOND,
  heartbeatIntervalMs: 20 * SECOND,
  /** A call is abandoned when one participant has sent no heartbeat for this long. */
  heartbeatTimeoutMs: 2 * MINUTE,
  maxDurationMs: 2 * HOUR,
  summaryLength: 5000,
  transcriptLength: 200_000,
  frameCount: 50,
  eventCount: 200,
} as const;

export type CallOutcome = 'completed' | 'abandoned' | 'missed' | 'declined';

/** One video call on a ticket, between one member of staff and one customer user. */
export interface ArSession {
  id: string;
  orgId: string;
  customerId: string;
  machineId: string;
  ticketId: string;
  status: 'ringing' | 'active' | 'ended';
  outcome: CallOutcome | null;
  callerId: string;
  /** While it rings, the caller and everyone who may answer. From then on, the two participants. */
  userIds: string[];
  /** The called side is null until someone answers. */
  participants: Record<Side, string | null>;
  /** The ISO 639-1 code that each side speaks and reads. */
  languages: Record<Side, string>;
  /** The device of `recorderId` records while `isAllowed`, which only the other participant can set. */
  recording: { recorderId: string; isAllowed: boolean } | null;
  /** Who has been allowed to record, and so may attach recordings. */
  recorderIds: string[];
  recordings: StoredFile[];
  /** The ticket messages that hold the saved frames. */
  frameMessageIds: string[];
  summary: string;
  transcript: string;
  redactedAt: number | null;
  /** Its history events, oldest first. */
  eventIds: string[];
  startedAt: number;
  answeredAt: number | null;
  endedAt: number | null;
  /** When the sweep checks for a timeout or, after the end, deletes the captions. */
  nextCheckAt: number | null;
}

export const arSessions = defineCollection<ArSession>('arSessions', {
  unindexed: [
    'recordings',
    'frameMessageIds',
    'summary',
    'transcript',
    'eventIds',
  ],
});

export const LIVE_STATUSES = ['ringing', 'active'] as const;

export const sessionsMatching = defineQuery(arSessions, {
  where: ['orgId', 'customerId', 'ticketId', 'status'],
  contains: 'userIds',
});

export const sessionsByNextCheck = defineQuery(arSessions, {
  where: [],
  orderBy: 'nextCheckAt',
});

/** The calls that `member` takes part in or is being rung for. */
export const buildLiveSessionsQuery = (member: Member): Query<ArSession> => ({
  ...sessionsMatching(
    {
      orgId: member.orgId,
      customerId: isStaff(member) ? undefined : member.customerId ?? '',
      status: LIVE_STATUSES,
    },
    { containing: member.id },
  ),
  pageSize: 10,
});

export const getOtherSide = (side: Side): Side =>
  side === 'staff' ? 'customer' : 'staff';

export const isParticipant = (
  { participants }: ArSession,
  userId: string,
): boolean => Object.values(participants).includes(userId);

export const getRingDeadline = ({ startedAt }: ArSession): number =>
  startedAt + CALL_LIMITS.ringTimeoutMs;

export const isRingingFor = (
  session: ArSession,
  userId: string,
  now: number,
): boolean =>
  session.status === 'ringing' &&
  session.callerId !== userId &&
  session.userIds.includes(userId) &&
  now < getRingDeadline(session);
