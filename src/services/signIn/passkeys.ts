import { Passkey, type PasskeyError } from 'react-native-passkey';
import { Refusal } from '@models/common/Refusal';
import type { Passkeys } from './types';

export const passkeys: Passkeys = {
  isSupported: () => Passkey.isSupported(),
  createCredential: options =>
    Passkey.create(options).catch(({ error }: PasskeyError) => {
      const isDuplicate = error === 'CredentialAlreadyExists';
      throw new Refusal(isDuplicate ? 'passkeyExists' : 'passkeyNotCreated');
    }),
  getAssertion: options =>
    Passkey.get(options).catch(() => {
      throw new Refusal('passkeyNotUsed');
    }),
};
