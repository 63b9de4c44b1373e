import { type Module, organizations } from '@models/accounts/Organization';
import { setModuleEnabled } from '@models/accounts/OrganizationOperations';
import type { InputOf } from '@models/common/Operation';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import { type LiveRecord, useRecord } from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface ModuleToggles {
  organization: LiveRecord<{ enabledModules: Module[] }>;
  /** Enables at once; disabling waits for `disabling` to be confirmed. */
  setEnabled(module: Module, enabled: boolean): void;
  disabling: Confirmation<InputOf<typeof setModuleEnabled>>;
  busy: boolean;
  error: string | undefined;
  clearError(): void;
  goBack(): void;
}

export function useModuleToggles(): ModuleToggles {
  const { run, ...enabling } = useOperation(setModuleEnabled);
  const disabling = useConfirmation(setModuleEnabled);
  return {
    ...enabling,
    organization: useRecord(organizations, useMember().orgId),
    setEnabled: (module, enabled) =>
      enabled
        ? run({ module, enabled })
        : disabling.request({ module, enabled }),
    disabling,
    goBack: useNavigator().goBack,
  };
}
