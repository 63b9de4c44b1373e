import type { StackAddresses } from '../../dev/stack/addresses';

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
