import { useState } from 'react';
import type { Control } from 'react-hook-form';
import { createApiKey } from '@models/api/ApiKeyOperations';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import { useNavigator } from '@navigation/hooks';
import { textSharing } from '@services/device/textSharing';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import { useOperation, useTask } from '@viewmodels/common/OperationViewModel';

export interface ApiKeyForm {
  control: Control<
    InputOf<typeof createApiKey>,
    unknown,
    PayloadOf<typeof createApiKey>
  >;
  guard: LeaveGuard;
  submit(): void;
  busy: boolean;
  error: string | undefined;
  /** Set once the key exists. It is held only in this screen's state. */
  token: string | null;
  goBack(): void;
}

export function useApiKeyForm(): ApiKeyForm {
  const { control, formState, handleSubmit } = useSchemaForm(
    createApiKey.payload,
    { name: '', scopes: [], customerId: null },
  );
  const { run, busy, error } = useOperation(createApiKey);
  const [token, setToken] = useState<string | null>(null);
  return {
    control,
    guard: useLeaveGuard(formState.isDirty && token === null),
    submit: handleSubmit(async payload => {
      const outcome = await run(payload);
      if (outcome.ok) {
        setToken(outcome.result.token);
      }
    }),
    busy,
    error,
    token,
    goBack: useNavigator().goBack,
  };
}

export function useTokenSharing(token: string): {
  shareToken(): void;
  isCopied: boolean;
  error: string | undefined;
} {
  const [isCopied, setIsCopied] = useState(false);
  const { run, error } = useTask(async () =>
    setIsCopied((await textSharing.shareText(token)) === 'copied'),
  );
  return { shareToken: run, isCopied, error };
}
