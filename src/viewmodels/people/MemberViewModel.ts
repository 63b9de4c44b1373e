import { useEffect, useState } from 'react';
import { type Control, useWatch } from 'react-hook-form';
import { formatInviteCode } from '@models/accounts/Invite';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import {
  type Role,
  type RoleChoice,
  roleSchema,
  type User,
  users,
} from '@models/accounts/User';
import type { InputOf } from '@models/common/Operation';
import { createRecoveryCode } from '@models/signIn/RecoveryOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { useSchemaForm } from '@viewmodels/common/FormViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useShownUser(): LiveRecord<User> & { goBack(): void } {
  const { userId } = useParams<'Person'>();
  return { ...useRecord(users, userId), goBack: useNavigator().goBack };
}

interface MembershipEditor {
  control: Control<RoleChoice>;
  chosenRole: Role;
  hasChanges: boolean;
  isSelf: boolean;
  roleChange: Confirmation<InputOf<typeof changeMemberRole>>;
  activation: Confirmation<InputOf<typeof setMemberActive>>;
  submitRole(): void;
  toggleActive(): void;
}

export function useMembershipEditor(user: User): MembershipEditor {
  const { id: userId, customerId, active } = user;
  const role = user.role ?? 'customer';
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    roleSchema,
    { role, customerId },
  );
  useEffect(() => reset({ role, customerId }), [reset, role, customerId]);
  const roleChange = useConfirmation(changeMemberRole);
  const activation = useConfirmation(setMemberActive);
  return {
    control,
    chosenRole: useWatch({ control, name: 'role' }),
    hasChanges: formState.isDirty,
    isSelf: useMember().id === userId,
    roleChange,
    activation,
    submitRole: handleSubmit(choice =>
      roleChange.request({ ...choice, userId }),
    ),
    toggleActive: () => activation.request({ userId, active: !active }),
  };
}

export function useRecoveryCode(): Confirmation<
  InputOf<typeof createRecoveryCode>
> & { code: string | null; hideCode(): void } {
  const [code, setCode] = useState<string | null>(null);
  const creation = useConfirmation(createRecoveryCode, result =>
    setCode(formatInviteCode(result.code)),
  );
  return { ...creation, code, hideCode: () => setCode(null) };
}
