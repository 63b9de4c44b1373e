import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { Invite } from '@models/accounts/Invite';
import type { Role } from '@models/accounts/User';
import { glyphs, IconButton, type IconName, RowCard } from '@ui';
import { useInviteWords } from '@viewmodels/accounts/InviteViewModel';

interface Props {
  invite: Invite;
  onPress(): void;
  onRevoke(): void;
}

const ROLE_ICONS: Record<Role, IconName> = {
  customer: glyphs.company,
  agent: 'account-wrench-outline',
  admin: 'shield-account-outline',
};

export default function InviteCard({
  invite,
  onPress,
  onRevoke,
}: Props): ReactElement {
  const { t } = useTranslation('accounts');
  const { code, invitee, time } = useInviteWords(invite);
  return (
    <RowCard
      icon={ROLE_ICONS[invite.role]}
      title={invitee}
      subtitle={invite.email ?? code}
      body={t('invites.validUntil', { time })}
      onPress={onPress}
      trailing={
        <IconButton
          icon={glyphs.remove}
          label={t('invites.revokeCode', { code })}
          onPress={onRevoke}
        />
      }
    />
  );
}
