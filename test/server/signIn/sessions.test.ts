import { doc, getDocFromServer } from 'firebase/firestore';
import { expect, onTestFinished, test } from 'vitest';
import { readServerTime } from '@models/accounts/AccountOperations';
import {
  removeSignInMethod,
  signOutOtherDevices,
} from '@models/signIn/MethodOperations';
import { commitSeparately } from '@server/signIn/flows';
import { createAddressProof, linkIdentity } from '@server/signIn/identities';
import { issueToken } from '@server/signIn/sessions';
import { connectDevice } from '../../support/headlessApp';
import { isAllowed } from '../../support/isAllowed';
import { generateMobileNumber } from '../../support/onCall';
import { openWorkshop, refusalOf } from '../../support/workshop';

const FULL_ACCESS = { refusal: null, allowedReads: [true, true] };

/** Signs the operator in on a new device, with the token that a sign-in returns. */
async function openSession({ server, operator, machineId }) {
  const device = await connectDevice(operator);
  onTestFinished(() => device.disconnect());
  const { token } = await issueToken(server, operator.id);
  await device.identity.signOut();
  await device.identity.signIn(token);
  const canRead = (path: string) =>
    isAllowed(getDocFromServer(doc(device.clients.db, path)));
  const getAccess = async () => ({
    refusal: await refusalOf(device.api.call(readServerTime, null)),
    allowedReads: [
      await canRead(`users/${operator.id}`),
      await canRead(`machines/${machineId}`),
    ],
  });
  return { ...device, token, getAccess };
}

async function openTwoSessions() {
  const workshop = await openWorkshop();
  const current = await openSession(workshop);
  return { workshop, current, other: await openSession(workshop) };
}

test("removing a method ends every session but the caller's", async () => {
  const { workshop, current, other } = await openTwoSessions();
  const proof = createAddressProof({ phone: generateMobileNumber() });
  await commitSeparately(workshop.server, attempt =>
    linkIdentity(attempt, workshop.operator.id, proof),
  );

  await current.api.call(removeSignInMethod, { methodId: proof.id });

  expect(await other.getAccess()).toEqual({
    refusal: 'sessionRevoked',
    allowedReads: [false, false],
  });
  expect(await current.getAccess()).toEqual(FULL_ACCESS);
});

test('a revoked session cannot return with its custom token', async () => {
  const { current, other } = await openTwoSessions();
  await current.api.call(signOutOtherDevices, {});

  await other.identity.signIn(other.token);

  expect((await other.getAccess()).refusal).toBe('sessionRevoked');
});

test('a sign-in after the revocation is valid', async () => {
  const { workshop, current } = await openTwoSessions();
  await current.api.call(signOutOtherDevices, {});

  expect(await (await openSession(workshop)).getAccess()).toEqual(FULL_ACCESS);
});

test('a running app signs out when its session is revoked', async () => {
  const { current, other } = await openTwoSessions();
  const { store, sessions } = await other.launch();
  onTestFinished(() => sessions.close());

  await current.api.call(signOutOtherDevices, {});

  await expect.poll(() => store.getState().session.phase).toBe('expired');
  expect(await other.identity.userId()).toBeNull();
});
