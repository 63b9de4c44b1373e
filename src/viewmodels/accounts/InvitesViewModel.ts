import { useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { createInvite, revokeInvite } from '@models/accounts/AccountOperations';
import { invitesByExpiry } from '@models/accounts/AccountQueries';
import { type Invite, isOpen } from '@models/accounts/Invite';
import type { Role } from '@models/accounts/User';
import { idSchema } from '@models/common/Fields';
import type { InputOf } from '@models/common/Operation';
import { MINUTE } from '@models/common/Time';
import { useNavigator, useParams } from '@navigation/hooks';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { type LiveList, useList } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember, useNow } from '@viewmodels/common/SessionViewModel';
import type { InviteTerms } from './InviteViewModel';

interface NewInvite {
  control: Control<InputOf<typeof createInvite>>;
  role: Role;
  busy: boolean;
  error: string | undefined;
  create(): void;
}

interface Revoking {
  code: string | null;
  busy: boolean;
  error: string | undefined;
  ask(code: string | null): void;
  confirm(): void;
}

export interface Invites {
  form: NewInvite;
  open: LiveList<Invite>;
  shown: InviteTerms | null;
  show(invite: InviteTerms | null): void;
  revoking: Revoking;
  goBack(): void;
}

function useNewInvite(onCreated: (invite: InviteTerms) => void): NewInvite {
  const { customerId } = useParams<'Invites'>();
  const { control, handleSubmit } = useSchemaForm(createInvite.payload, {
    role: 'customer',
    customerId: idSchema.safeParse(customerId).data ?? null,
  });
  const { run, busy, error } = useOperation(createInvite);
  return {
    control,
    role: useWatch({ control, name: 'role' }),
    busy,
    error,
    create: handleSubmit(async terms => {
      const outcome = await run(terms);
      if (outcome.ok) {
        const { code, expiresAt } = outcome.result;
        onCreated({ ...terms, id: code, expiresAt });
      }
    }),
  };
}

function useRevoking(): Revoking {
  const [code, setCode] = useState<string | null>(null);
  const revoke = useOperation(revokeInvite);
  return {
    code,
    busy: revoke.busy,
    error: revoke.error,
    ask(chosen) {
      revoke.clearError();
      setCode(chosen);
    },
    async confirm() {
      if (code && (await revoke.run({ code })).ok) {
        setCode(null);
      }
    },
  };
}

export function useInvites(): Invites {
  const [shown, show] = useState<InviteTerms | null>(null);
  const list = useList(invitesByExpiry({ orgId: useMember().orgId }));
  const now = useNow(MINUTE);
  return {
    form: useNewInvite(show),
    open: { ...list, items: list.items.filter(invite => isOpen(invite, now)) },
    shown,
    show,
    revoking: useRevoking(),
    goBack: useNavigator().goBack,
  };
}
