import { useTranslation } from 'react-i18next';
import { profilesByName } from '@models/accounts/AccountQueries';
import { contactsByName } from '@models/contacts/Contact';
import { useList, useWholeList } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export interface PersonOption {
  value: string;
  label: string;
  detail: string;
}

const CONTACT_PAGE_SIZE = 200;

/** For staff: the customer's active users and contacts, sorted by name. */
export function useCustomerPeople(customerId: string | null): PersonOption[] {
  const { t } = useTranslation('contacts');
  const { orgId } = useMember();
  const userList = useWholeList(
    useList(
      customerId ? profilesByName({ orgId, customerId, active: true }) : null,
    ),
  );
  const contactList = useWholeList(
    useList(
      customerId
        ? {
            ...contactsByName({ orgId, customerId }),
            pageSize: CONTACT_PAGE_SIZE,
          }
        : null,
    ),
  );
  return [
    ...userList.items.map(({ id, displayName }) => ({
      value: id,
      label: displayName,
      detail: t('usesApp'),
    })),
    ...contactList.items.map(({ id, name, email }) => ({
      value: id,
      label: name,
      detail: email ?? t('noAddress'),
    })),
  ].sort((left, right) => left.label.localeCompare(right.label));
}
