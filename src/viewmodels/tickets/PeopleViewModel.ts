import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import { profilesByName } from '@models/accounts/AccountQueries';
import { STAFF_ROLES } from '@models/accounts/User';
import { useList, useWholeList } from '@viewmodels/common/LiveViewModel';
import { useMember, usePersonName } from '@viewmodels/common/SessionViewModel';

export interface PersonChoice {
  value: string;
  label: string;
}

/** Stands for "no one" among people's ids, which never hold an underscore. */
export const NOBODY = '_nobody';

export const personOrNull = (value: string): string | null =>
  value === NOBODY ? null : value;

/** For staff: oneself, then colleagues by name, then no one. */
export function useAssigneeChoices(isEnabled = true): PersonChoice[] {
  const { t } = useTranslation('tickets');
  const member = useMember();
  const { orgId, id: myId } = member;
  const staff = useList(
    isEnabled && isStaff(member)
      ? profilesByName({ orgId, role: STAFF_ROLES, active: true })
      : null,
  );
  const { items } = useWholeList(staff);
  return [
    ...items
      .filter(({ id }) => id === myId)
      .map(me => ({
        value: myId,
        label: t('assign.me', { name: me.displayName }),
      })),
    ...items
      .filter(({ id }) => id !== myId)
      .map(({ id, displayName }) => ({ value: id, label: displayName })),
    { value: NOBODY, label: t('unassigned') },
  ];
}

/** The label that `useAssigneeChoices` gives this assignee, from one read. */
export function useAssigneeLabel(assigneeId: string | null): string {
  const { t } = useTranslation('tickets');
  const name = usePersonName(assigneeId);
  const isMe = useMember().id === assigneeId;
  if (assigneeId === null) {
    return t('unassigned');
  }
  return isMe ? t('assign.me', { name }) : name;
}
