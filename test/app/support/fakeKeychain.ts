export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const keychainEntries = new Map();

export async function setGenericPassword(username, password, options) {
  keychainEntries.set(options.service, { username, password, ...options });
  return options;
}

export const getGenericPassword = async ({ service }) =>
  keychainEntries.get(service) ?? false;

export const resetGenericPassword = async ({ service }) =>
  keychainEntries.delete(service);
