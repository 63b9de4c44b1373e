import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useFormats } from '@i18n/formats';
import { formatInviteCode, type Invite } from '@models/accounts/Invite';
import { customers } from '@models/machines/Customer';
import { textSharing } from '@services/device/textSharing';
import { useRecord } from '@viewmodels/common/LiveViewModel';
import { useTask } from '@viewmodels/common/OperationViewModel';
import { useOrganization } from '@viewmodels/common/SessionViewModel';

export type InviteTerms = Omit<Invite, 'orgId' | 'createdBy'>;

interface InviteWords {
  code: string;
  /** The role, and the customer if there is one. */
  invitee: string;
  time: string;
}

interface InviteSharing {
  isCopied: boolean;
  error: string | undefined;
  share(): void;
}

export function useInviteWords(invite: InviteTerms): InviteWords {
  const { t } = useTranslation();
  const customer = useRecord(customers, invite.customerId).record;
  return {
    code: formatInviteCode(invite.id),
    invitee: [t(`role.${invite.role}`), customer?.name]
      .filter(Boolean)
      .join(' · '),
    time: useFormats().dateTime(invite.expiresAt),
  };
}

export function useInviteSharing({ code, time }: InviteWords): InviteSharing {
  const { t } = useTranslation(['accounts', 'common']);
  const organization = useOrganization()?.name ?? t('common:someone');
  const [isCopied, setIsCopied] = useState(false);
  const { run, error } = useTask(async () => {
    const message = t('invites.message', { organization, code, time });
    setIsCopied((await textSharing.shareText(message)) === 'copied');
  });
  return { isCopied, error, share: run };
}
