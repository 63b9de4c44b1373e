import type { InputOf } from '@models/common/Operation';
import {
  EXPORT_SCOPES,
  type ExportScope,
  mayExport,
} from '@models/privacy/DataExport';
import {
  requestDeletion,
  withdrawDeletionRequest,
} from '@models/privacy/PrivacyOperations';
import { useNavigator } from '@navigation/hooks';
import { useOwnUser } from '@viewmodels/accounts/OwnUserViewModel';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type Task, useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function usePrivacyPage(): {
  exportScopes: ExportScope[];
  deletionRequestedAt: number | null;
  deletionRequest: Confirmation<InputOf<typeof requestDeletion>>;
  withdrawal: Task<[InputOf<typeof withdrawDeletionRequest>], null>;
  goBack(): void;
} {
  const member = useMember();
  return {
    exportScopes: EXPORT_SCOPES.filter(scope => mayExport(member, scope)),
    deletionRequestedAt: useOwnUser().record?.deletionRequestedAt ?? null,
    deletionRequest: useConfirmation(requestDeletion),
    withdrawal: useOperation(withdrawDeletionRequest),
    goBack: useNavigator().goBack,
  };
}
