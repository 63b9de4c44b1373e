import { useState } from 'react';
import { useServices } from '@context/ServicesContext';
import { linkAddress, linkProvider } from '@models/signIn/MethodOperations';
import {
  type AddressKind,
  isAddressKind,
  type MethodKind,
} from '@models/signIn/SignInMethod';
import type { CodeHandler } from './CodeEntryViewModel';
import { usePasskeyRegistration } from './PasskeyViewModel';
import { useProviderAuthorization } from './ProviderViewModel';

export interface MethodLinking {
  /** The kind of address whose dialog is open. */
  addressKind: AddressKind | null;
  codeHandler: CodeHandler;
  getStatus(kind: MethodKind): { busy?: boolean; error?: string };
  addMethod(kind: MethodKind): void;
  closeDialog(): void;
}

export function useMethodLinking(onLinked: () => void): MethodLinking {
  const { api } = useServices();
  const [addressKind, setAddressKind] = useState<AddressKind | null>(null);
  const tasks = {
    passkey: usePasskeyRegistration(onLinked),
    provider: useProviderAuthorization('link', async grant => {
      await api.call(linkProvider, grant);
      onLinked();
    }),
  };

  return {
    addressKind,
    codeHandler: {
      redeemCode: answer => api.call(linkAddress, answer),
      onAccepted() {
        setAddressKind(null);
        onLinked();
      },
    },
    getStatus: kind => (isAddressKind(kind) ? {} : tasks[kind]),
    addMethod: kind =>
      isAddressKind(kind) ? setAddressKind(kind) : tasks[kind].run(),
    closeDialog: () => setAddressKind(null),
  };
}
