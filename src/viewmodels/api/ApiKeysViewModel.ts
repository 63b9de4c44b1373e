import { useServices } from '@context/ServicesContext';
import { type ApiKey, apiKeysNewestFirst } from '@models/api/ApiKey';
import { revokeApiKey } from '@models/api/ApiKeyOperations';
import type { InputOf } from '@models/common/Operation';
import { customers } from '@models/machines/Customer';
import { useNavigator } from '@navigation/hooks';
import {
  type Confirmation,
  useConfirmation,
} from '@viewmodels/common/ConfirmationViewModel';
import {
  type LiveList,
  useList,
  useRecord,
} from '@viewmodels/common/LiveViewModel';
import { useMember } from '@viewmodels/common/SessionViewModel';

export function useApiKeysPage(): {
  keys: LiveList<ApiKey>;
  baseUrl: string;
  revocation: Confirmation<InputOf<typeof revokeApiKey>>;
  addKey(): void;
  goBack(): void;
} {
  const navigator = useNavigator();
  return {
    keys: useList(apiKeysNewestFirst({ orgId: useMember().orgId })),
    baseUrl: `${useServices().functionsUrl}/api/v1`,
    revocation: useConfirmation(revokeApiKey),
    addKey: () => navigator.navigate('ApiKeyForm'),
    goBack: navigator.goBack,
  };
}

/** Empty while it loads, and for a staff key. */
export const useKeyCustomerName = ({ customerId }: ApiKey): string =>
  useRecord(customers, customerId).record?.name ?? '';
