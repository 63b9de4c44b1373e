import { deleteApp, initializeApp } from 'firebase/app';
import { signInWithCustomToken, signOut } from 'firebase/auth';
import { openAuth } from '@services/device/authPersistence';
import { keychainEntries } from '../support/fakeKeychain';

// Firebase leaves its request timeout running when a request fails.
jest.useFakeTimers();

const claims = Buffer.from(JSON.stringify({ sub: 'ada', iat: 0, exp: 3600 }));
const SIGNED_IN = {
  idToken: `header.${claims.toString('base64url')}.signature`,
  refreshToken: 'the-refresh-token',
  expiresIn: '3600',
  users: [{ localId: 'ada' }],
};

async function whileAppRuns(work) {
  const app = initializeApp({ apiKey: 'key', projectId: 'demo-keychain' });
  const auth = openAuth(app);
  await auth.authStateReady();
  await work(auth);
  await deleteApp(app);
}

test('a sign-in is kept in the keychain, opens offline and ends at sign-out', async () => {
  const network = jest.spyOn(globalThis, 'fetch');
  network.mockImplementation(async () => Response.json(SIGNED_IN));
  await whileAppRuns(auth => signInWithCustomToken(auth, 'custom-token'));
  expect([...keychainEntries.values()]).toMatchObject([
    {
      password: expect.stringContaining('the-refresh-token'),
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
    },
  ]);

  network.mockRejectedValue(new TypeError('Network request failed'));
  await whileAppRuns(async auth => {
    expect(auth.currentUser?.uid).toBe('ada');
    await signOut(auth);
  });
  expect(keychainEntries.size).toBe(0);
});
