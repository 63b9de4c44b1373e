import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import InviteCard from '@components/accounts/InviteCard';
import InviteDialog from '@components/accounts/InviteDialog';
import InviteForm from '@components/accounts/InviteForm';
import ConnectionBanner from '@components/common/ConnectionBanner';
import { formatInviteCode } from '@models/accounts/Invite';
import { BarFrame, ConfirmDialog, PagedList, SectionHeading } from '@ui';
import { useInvites } from '@viewmodels/accounts/InvitesViewModel';

export default function InvitesScreen(): ReactElement {
  const { t } = useTranslation('accounts');
  const { form, open, shown, show, revoking, goBack } = useInvites();
  return (
    <BarFrame
      body="list"
      title={t('invites.title')}
      onBack={goBack}
      banner={<ConnectionBanner />}
    >
      <PagedList
        list={open}
        keyOf={({ id }) => id}
        header={
          <>
            <InviteForm form={form} />
            {open.items.length > 0 && (
              <SectionHeading title={t('invites.open')} />
            )}
          </>
        }
        renderItem={invite => (
          <InviteCard
            invite={invite}
            onPress={() => show(invite)}
            onRevoke={() => revoking.request({ code: invite.id })}
          />
        )}
        empty={{
          icon: 'key-outline',
          title: t('invites.none'),
          message: t('invites.noneHint'),
        }}
      />
      {shown && <InviteDialog invite={shown} onClose={() => show(null)} />}
      {revoking.pending && (
        <ConfirmDialog
          {...revoking.dialog}
          destructive
          title={t('invites.revokeTitle')}
          message={t('invites.revokeMessage', {
            code: formatInviteCode(revoking.pending.code),
          })}
          confirmLabel={t('invites.revoke')}
        />
      )}
    </BarFrame>
  );
}
