import { useState } from 'react';
import type { Control } from 'react-hook-form';
import type { InputOf, PayloadOf } from '@models/common/Operation';
import {
  endpointByOrganization,
  type ErpEndpoint,
  WEBHOOK_TOPICS,
} from '@models/erp/ErpEndpoint';
import {
  deleteErpEndpoint,
  rotateErpSecret,
  saveErpEndpoint,
  testErpEndpoint,
} from '@models/erp/ErpOperations';
import type { WebhookOutcome } from '@models/erp/WebhookDelivery';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LeaveGuard,
  useLeaveGuard,
  useSchemaForm,
} from '@viewmodels/common/FormViewModel';
import {
  type LiveRecord,
  useFirstRecord,
} from '@viewmodels/common/LiveViewModel';
import { useOperation } from '@viewmodels/common/OperationViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

interface ErpPage {
  endpoint: LiveRecord<ErpEndpoint>;
  openDeliveries(): void;
  openApiKeys(): void;
  goBack(): void;
}

export function useErpPage(): ErpPage {
  const { navigate, goBack } = useNavigator();
  return {
    endpoint: useFirstRecord(
      endpointByOrganization({ orgId: useMember().orgId }),
    ),
    openDeliveries: () => navigate('WebhookDeliveries'),
    openApiKeys: () => navigate('ApiKeys'),
    goBack,
  };
}

export interface EndpointForm {
  control: Control<
    InputOf<typeof saveErpEndpoint>,
    unknown,
    PayloadOf<typeof saveErpEndpoint>
  >;
  isDirty: boolean;
  guard: LeaveGuard;
  /** A new signing secret. It is held only in this screen's state. */
  secret: string | null;
  testOutcome: WebhookOutcome | null;
  save(): void;
  sendTest(): void;
  busy: boolean;
  error: string | undefined;
  rotation: Confirmation<InputOf<typeof rotateErpSecret>>;
  removal: Confirmation<InputOf<typeof deleteErpEndpoint>>;
}

const EMPTY_VALUES = { url: '', topics: [...WEBHOOK_TOPICS] };

export function useEndpointForm(endpoint: ErpEndpoint | null): EndpointForm {
  const { url, topics } = endpoint ?? EMPTY_VALUES;
  const { control, formState, handleSubmit, reset } = useSchemaForm(
    saveErpEndpoint.payload,
    { url, topics },
  );
  const [secret, setSecret] = useState<string | null>(null);
  const [testOutcome, setTestOutcome] = useState<WebhookOutcome | null>(null);
  const saving = useOperation(saveErpEndpoint);
  const testing = useOperation(testErpEndpoint);

  const save = handleSubmit(async values => {
    setTestOutcome(null);
    testing.clearError();
    const outcome = await saving.run(values);
    if (outcome.ok) {
      setSecret(outcome.result.secret ?? secret);
      reset(values);
    }
  });

  async function sendTest(): Promise<void> {
    setTestOutcome(null);
    saving.clearError();
    const outcome = await testing.run({});
    setTestOutcome(outcome.ok ? outcome.result : null);
  }

  return {
    control,
    isDirty: formState.isDirty,
    guard: useLeaveGuard(formState.isDirty),
    secret,
    testOutcome: formState.isDirty ? null : testOutcome,
    save,
    sendTest,
    busy: saving.busy || testing.busy,
    error: saving.error ?? testing.error,
    rotation: useConfirmation(rotateErpSecret, result =>
      setSecret(result.secret),
    ),
    removal: useConfirmation(deleteErpEndpoint, () => {
      setSecret(null);
      setTestOutcome(null);
      reset(EMPTY_VALUES);
    }),
  };
}
