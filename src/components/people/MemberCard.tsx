import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { getUserAddress, type User } from '@models/accounts/User';
import { customers } from '@models/machines/Customer';
import { Avatar, glyphs, Pill, RowCard } from '@ui';
import { useRecord } from '@viewmodels/common/LiveViewModel';

interface Props {
  user: User;
  onPress?(): void;
  trailing?: ReactElement;
}

export default function MemberCard({ user, ...row }: Props): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const customer = useRecord(customers, user.customerId).record;
  const name = user.displayName || t('common:someone');
  return (
    <RowCard
      {...row}
      testID="member-card"
      leading={<Avatar name={name} size={48} />}
      title={name}
      subtitle={customer?.name}
      body={getUserAddress(user)}
      badges={
        <>
          {user.role && (
            <Pill
              tone={user.role === 'admin' ? 'info' : 'neutral'}
              label={t(`common:role.${user.role}`)}
            />
          )}
          {!user.active && (
            <Pill
              tone="warning"
              icon={glyphs.locked}
              label={t('deactivated')}
            />
          )}
        </>
      }
    />
  );
}
