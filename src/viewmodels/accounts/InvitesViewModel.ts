import { useState } from 'react';
import { revokeInvite } from '@models/accounts/AccountOperations';
import { invitesByExpiry } from '@models/accounts/AccountQueries';
import { type Invite, isOpen } from '@models/accounts/Invite';
import { MINUTE } from '@models/common/Time';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import { type InviteForm, useInviteForm } from './InviteFormViewModel';
import type { InviteTerms } from './InviteViewModel';

export interface Invites {
  form: InviteForm;
  open: LiveList<Invite>;
  shown: InviteTerms | null;
  show(invite: InviteTerms | null): void;
  revoking: Confirmation<{ code: string }>;
  goBack(): void;
}

export function useInvites(): Invites {
  const [shown, show] = useState<InviteTerms | null>(null);
  const list = useList(invitesByExpiry({ orgId: useMember().orgId }));
  const now = useNow(MINUTE);
  return {
    form: useInviteForm(show),
    open: { ...list, items: list.items.filter(invite => isOpen(invite, now)) },
    shown,
    show,
    revoking: useConfirmation(revokeInvite),
    goBack: useNavigator().goBack,
  };
}
