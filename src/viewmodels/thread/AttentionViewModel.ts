import { useEffect, useRef, useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { useIsFocused } from '@react-navigation/native';
import { useServices } from '@context/ServicesContext';
import { isStaff } from '@models/accounts/Access';
import type { Member } from '@models/accounts/User';
import { SECOND } from '@models/common/Time';
import {
  isPresent,
  type Presence,
  presence,
  PRESENCE_RENEWAL_MS,
} from '@models/tickets/Presence';
import { markId, readMarks, type TicketMark } from '@models/tickets/ReadMark';
import { presenceNewestFirst } from '@models/tickets/TicketQueries';
import type { Database } from '@services/server/backend';
import { useList, useRecord } from '@viewmodels/common/LiveViewModel';
import {
  useIsOnline,
  useMember,
  useNow,
} from '@viewmodels/common/SessionViewModel';

function onAppState(listener: () => void): () => void {
  const subscription = AppState.addEventListener('change', listener);
  return () => subscription.remove();
}

/** False under another screen, and while the app is in the background. */
function useIsInSight(): boolean {
  const state = useSyncExternalStore(onAppState, () => AppState.currentState);
  return useIsFocused() && state !== 'background';
}

/** Null removes the mark. A failure is not shown, as the next write makes up for it. */
function writeMark(
  database: Database,
  collection: string,
  { id: userId, orgId }: Member,
  ticketId: string,
  values: object | null,
): void {
  const id = markId(userId, ticketId);
  const mark: TicketMark = { id, orgId, userId, ticketId };
  database
    .writeOwn([{ collection, id, fields: values && { ...mark, ...values } }])
    .catch(() => undefined);
}

/** `readThrough` is the time of the latest activity on the screen; null while that is not known. */
export function useReadMark(
  ticketId: string,
  readThrough: number | null,
): void {
  const { database } = useServices();
  const member = useMember();
  const { record, phase } = useRecord(readMarks, markId(member.id, ticketId));
  const isDue =
    useIsInSight() &&
    phase !== 'loading' &&
    (readThrough ?? 0) > (record?.readThrough ?? 0);
  // A write that is rejected, or that the listener misses, makes the mark due again at once.
  const lastAttemptKey = useRef<string>(undefined);
  useEffect(() => {
    const attemptKey = `${ticketId}/${readThrough}`;
    if (isDue && attemptKey !== lastAttemptKey.current) {
      lastAttemptKey.current = attemptKey;
      writeMark(database, readMarks.name, member, ticketId, { readThrough });
    }
  }, [isDue, database, member, ticketId, readThrough]);
}

/** Says that this user has the ticket open. Staff get back who else has, those typing first. */
export function usePresence(
  ticketId: string | null,
  typing: boolean,
): Presence[] {
  const { database, clock } = useServices();
  const member = useMember();
  const isOnline = useIsOnline();
  const openId = useIsInSight() && isOnline ? ticketId : null;

  useEffect(() => {
    if (!openId) {
      return undefined;
    }
    const renew = (): void =>
      writeMark(database, presence.name, member, openId, {
        typing,
        seenAt: Math.round(clock.now()),
      });
    renew();
    const timer = setInterval(renew, PRESENCE_RENEWAL_MS);
    return () => clearInterval(timer);
  }, [database, clock, member, openId, typing]);
  useEffect(
    () => () => {
      if (openId) {
        writeMark(database, presence.name, member, openId, null);
      }
    },
    [database, member, openId],
  );

  const now = useNow(10 * SECOND);
  return useList(
    openId && isStaff(member)
      ? presenceNewestFirst({ orgId: member.orgId, ticketId: openId })
      : null,
  )
    .items.filter(other => other.userId !== member.id && isPresent(other, now))
    .sort(
      (a, b) => Number(b.typing) - Number(a.typing) || (a.id < b.id ? -1 : 1),
    );
}
