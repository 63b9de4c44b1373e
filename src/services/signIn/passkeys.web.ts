import {
  browserSupportsWebAuthn,
  startAuthentication,
  startRegistration,
} from '@simplewebauthn/browser';
import { Refusal } from '@models/common/Refusal';
import type { Passkeys } from './types';

export const passkeys: Passkeys = {
  isSupported: browserSupportsWebAuthn,
  createCredential: optionsJSON =>
    startRegistration({ optionsJSON }).catch(({ name }: Error) => {
      const isDuplicate = name === 'InvalidStateError';
      throw new Refusal(isDuplicate ? 'passkeyExists' : 'passkeyNotCreated');
    }),
  // Browsers report a cancellation, a timeout and a missing passkey alike.
  getAssertion: optionsJSON =>
    startAuthentication({ optionsJSON }).catch(() => {
      throw new Refusal('passkeyNotUsed');
    }),
};
