import { useState } from 'react';
import { uniqBy, upperFirst } from 'es-toolkit';
import { useDebounce } from 'use-debounce';
import { usersByEmail, usersByName } from '@models/accounts/AccountQueries';
import { getUserAddress, STAFF_ROLES, type User } from '@models/accounts/User';
import { startingWith } from '@models/common/Query';
import { nameKeyOf } from '@models/machines/Named';
import { useNavigator, useParams } from '@navigation/hooks';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';
import { TYPING_PAUSE_MS } from '@viewmodels/machines/PickerViewModel';

export const MEMBER_GROUPS = ['staff', 'customers', 'deactivated'] as const;
type MemberGroup = (typeof MEMBER_GROUPS)[number];

const GROUP_FILTERS = {
  staff: { role: STAFF_ROLES, active: true },
  customers: { role: 'customer', active: true },
  deactivated: { active: false },
} as const;

interface Members {
  /** While there is a search text, it covers every group. */
  list: LiveList<User>;
  text: string;
  setText(text: string): void;
  group: MemberGroup;
  setGroup(group: MemberGroup): void;
  customerId: string | undefined;
  setCustomerId(customerId: string | undefined): void;
  open(user: User): void;
  invite(): void;
  goBack(): void;
}

/** The server matches the start of a name or address. Among `loaded` users, any part matches. */
function useMemberSearch(text: string, loaded: User[]): LiveList<User> {
  const { orgId } = useMember();
  const key = nameKeyOf(text);
  const nameStart = text.split(/\s+/).map(upperFirst).join(' ');
  const byName = useList(
    text ? usersByName({ orgId }, startingWith(nameStart)) : null,
  );
  const byEmail = useList(
    text ? usersByEmail({ orgId }, startingWith(key)) : null,
  );
  const loadedMatches = loaded.filter(user =>
    nameKeyOf(`${user.displayName} ${getUserAddress(user)}`).includes(key),
  );
  const incomplete = [byName, byEmail].filter(({ hasMore }) => hasMore);
  return {
    ...(byName.phase === 'ready' ? byEmail : byName),
    items: uniqBy(
      [...byName.items, ...byEmail.items, ...loadedMatches],
      ({ id }) => id,
    ),
    hasMore: incomplete.length > 0,
    loadMore: () => incomplete.forEach(list => list.loadMore()),
  };
}

export function useMembers(): Members {
  const navigator = useNavigator();
  const { orgId } = useMember();
  const params = useParams<'People'>();
  const group = MEMBER_GROUPS.find(known => known === params.group) ?? 'staff';
  const customerId = group === 'customers' ? params.customerId : undefined;
  const [text, setText] = useState('');
  const [searchText] = useDebounce(text.trim(), TYPING_PAUSE_MS);
  const members = useList(
    usersByName({ orgId, customerId, ...GROUP_FILTERS[group] }),
  );
  const matches = useMemberSearch(searchText, members.items);
  return {
    list: searchText ? matches : members,
    text,
    setText,
    group,
    setGroup: chosen => navigator.setParams({ group: chosen }),
    customerId,
    setCustomerId: chosen => navigator.setParams({ customerId: chosen }),
    open: ({ id }) => navigator.navigate('Person', { userId: id }),
    invite: () =>
      navigator.navigate(
        'Invites',
        group === 'staff' ? { role: 'agent' } : { customerId },
      ),
    goBack: navigator.goBack,
  };
}
