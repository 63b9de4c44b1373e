import type { StackAddresses } from '../../dev/stack/addresses';

/** For `expect.poll`. A trigger may queue behind other test files' calls, and then start a new worker. */
export const TRIGGER_TIMEOUT = { timeout: 90_000 };

/** Hands a stack to the test workers, which inherit the environment. */
export function shareStack(addresses: StackAddresses): void {
  Object.assign(process.env, addresses.env, {
    SERIALWRIGHT_ADDRESSES: JSON.stringify(addresses),
  });
}

/** The addresses of the stack that this test run uses. */
export function stack(): StackAddresses {
  const shared = process.env.SERIALWRIGHT_ADDRESSES;
  if (!shared) {
    throw new Error('Only server tests, journeys and benches have a stack.');
  }
  return JSON.parse(shared);
}

/** The addresses that the Firebase client SDK of this process can use. */
export function getClientAddresses() {
  const addresses = stack();
  return process.env.FIRESTORE_TRANSPORT === 'webChannel'
    ? { ...addresses, firestore: addresses.firestoreProxy }
    : addresses;
}
