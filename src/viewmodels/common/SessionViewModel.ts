import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '@context/ServicesContext';
import {
  type Organization,
  organizations,
} from '@models/accounts/Organization';
import { type Member, profiles, type Role } from '@models/accounts/User';
import { useStoreSelector } from '@store/hooks';
import { selectIsOnline, selectMember, selectUser } from '@store/selectors';
import { useRecord } from './LiveViewModel';

export function useMember(): Member<Role> {
  const member = useStoreSelector(selectMember);
  if (!member) {
    throw new Error('This screen is only for a member of an organisation.');
  }
  return member;
}

export const useOrganization = (): Organization | null =>
  useRecord(organizations, useMember().orgId).record;

export const useIsOnline = (): boolean => useStoreSelector(selectIsOnline);

/** The server's time, read again at this interval and on return from the background. */
export function useNow(everyMs: number): number {
  const { clock, onForeground } = useServices();
  const [now, setNow] = useState(() => clock.now());
  useEffect(() => {
    const tick = (): void => setNow(clock.now());
    const timer = setInterval(tick, everyMs);
    const stops = [clock.onCorrected(tick), onForeground(tick)];
    return () => {
      clearInterval(timer);
      stops.forEach(stop => stop());
    };
  }, [clock, onForeground, everyMs]);
  return now;
}

/** Empty while it loads, and for no id. */
export function usePersonName(userId: string | null | undefined): string {
  const { t } = useTranslation();
  const { record, phase } = useRecord(profiles, userId);
  // The signed-in user's name is known even while their profile is not cached.
  const ownName = useStoreSelector(state => {
    const user = selectUser(state);
    return user?.id === userId ? user?.displayName : undefined;
  });
  return (
    record?.displayName ||
    ownName ||
    (!userId || phase === 'loading' ? '' : t('someone'))
  );
}
