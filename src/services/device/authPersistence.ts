import {
  getReactNativePersistence,
  initializeAuth,
  type Persistence,
  type ReactNativeAsyncStorage,
} from 'firebase/auth';
import {
  ACCESSIBLE,
  getGenericPassword,
  resetGenericPassword,
  setGenericPassword,
  STORAGE_TYPE,
} from 'react-native-keychain';
import type { OpenAuth } from './types';

// Firebase's React Native build exports this, but its types leave it out.
declare module 'firebase/auth' {
  export function getReactNativePersistence(
    storage: ReactNativeAsyncStorage,
  ): Persistence;
}

const keychain: ReactNativeAsyncStorage = {
  async getItem(service) {
    const entry = await getGenericPassword({ service });
    return entry ? entry.password : null;
  },
  async setItem(service, value) {
    await setGenericPassword('session', value, {
      service,
      accessible: ACCESSIBLE.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
      storage: STORAGE_TYPE.AES_GCM_NO_AUTH,
    });
  },
  async removeItem(service) {
    await resetGenericPassword({ service });
  },
};

export const openAuth: OpenAuth = app =>
  initializeAuth(app, { persistence: getReactNativePersistence(keychain) });
