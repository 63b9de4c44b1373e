import { useTranslation } from 'react-i18next';
import { isStaff } from '@models/accounts/Access';
import { profilesByName } from '@models/accounts/AccountQueries';
import { STAFF_ROLES } from '@models/accounts/User';
import { useList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface PersonChoice {
  value: string;
  label: string;
}

/** Stands for "no one" among people's ids, which never hold an underscore. */
export const NOBODY = '_nobody';

export const personOrNull = (value: string): string | null =>
  value === NOBODY ? null : value;

/** For staff: oneself, then colleagues by name, then no one. */
export function useAssigneeChoices(): PersonChoice[] {
  const { t } = useTranslation('tickets');
  const member = useMember();
  const { orgId, id: myId } = member;
  const { items } = useList(
    isStaff(member)
      ? profilesByName({ orgId, role: STAFF_ROLES, active: true })
      : null,
  );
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
