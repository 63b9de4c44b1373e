import { useState } from 'react';
import { type Profile, profiles, users } from '@models/accounts/User';
import { type InputOf, mayRun } from '@models/common/Operation';
import {
  deleteOwnAccount,
  erasePerson,
} from '@models/privacy/PrivacyOperations';
import { useNavigator, useParams } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useErasurePage(): {
  person: LiveRecord<Profile>;
  requestedAt: number | null;
  /** False for an active user who has withdrawn their request. */
  isErasable: boolean;
  includeTypedText: boolean;
  setIncludeTypedText(value: boolean): void;
  askToErase(): void;
  dialog: Confirmation<unknown>['dialog'];
  goBack(): void;
} {
  const { goBack } = useNavigator();
  const { personId } = useParams<'Erasure'>();
  const person = useRecord(profiles, personId);
  const isActiveUser = person.record?.active === true;
  const user = useRecord(users, isActiveUser ? personId : null).record;
  const [includeTypedText, setIncludeTypedText] = useState(false);
  const { request, dialog } = useConfirmation(erasePerson, goBack);
  const isErased = person.record?.displayName === '';
  return {
    person: isErased ? { ...person, record: null, phase: 'missing' } : person,
    requestedAt: user?.deletionRequestedAt ?? null,
    isErasable: user?.deletionRequestedAt !== null,
    includeTypedText,
    setIncludeTypedText,
    askToErase: () => request({ personId, includeTypedText }),
    dialog,
    goBack,
  };
}

/** Null for a member who may not erase. */
export function useErasureOpener(): ((personId: string) => void) | null {
  const { navigate } = useNavigator();
  return mayRun(useMember(), erasePerson)
    ? personId => navigate('Erasure', { personId })
    : null;
}

export const useOwnAccountDeletion = (): Confirmation<
  InputOf<typeof deleteOwnAccount>
> => useConfirmation(deleteOwnAccount);
