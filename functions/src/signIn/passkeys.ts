import {
  generateAuthenticationOptions,
  generateRegistrationOptions,
  verifyAuthenticationResponse,
  verifyRegistrationResponse,
} from '@simplewebauthn/server';
import { isoBase64URL, isoUint8Array } from '@simplewebauthn/server/helpers';
import * as logger from 'firebase-functions/logger';
import { getUserAddress, type User } from '@models/accounts/User';
import type { PayloadOf } from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import type { linkPasskey } from '@models/signIn/MethodOperations';
import {
  type Assertion,
  type CreationOptions,
  creationOptionsSchema,
  type RequestOptions,
  requestOptionsSchema,
} from '@models/signIn/WebAuthn';
import type { Attempt } from '@server/pipeline/context';
import type { Server } from '@server/server';
import { consumeFlow } from './flows';
import { getIdentityId, identities, type Proof } from './identities';
import { findRelyingParty, type RelyingParty } from './relyingParty';

const PROMPT_TIMEOUT_MS = 5 * MINUTE;
/** The fields of a credential that the library requires and that carry no information. */
const CREDENTIAL_DEFAULTS = {
  type: 'public-key',
  clientExtensionResults: {},
} as const;

function requireRelyingParty({ settings }: Server): RelyingParty {
  const relyingParty = findRelyingParty(settings);
  if (!relyingParty) {
    throw new Refusal('signInMethodOff');
  }
  return relyingParty;
}

/** The challenge of a ceremony is the id of its flow. */
function getExpectations(server: Server, flowId: string) {
  const { id, origins } = requireRelyingParty(server);
  return {
    expectedChallenge: isoBase64URL.fromUTF8String(flowId),
    expectedOrigin: origins,
    expectedRPID: id,
    requireUserVerification: true,
  };
}

function rejectPasskey(cause: unknown): never {
  logger.warn('A passkey was rejected.', { cause: String(cause) });
  throw new Refusal('passkeyRejected');
}

export async function createRegistrationOptions(
  server: Server,
  flowId: string,
  user: User,
  existingCredentialIds: string[],
): Promise<CreationOptions> {
  return creationOptionsSchema.parse(
    await generateRegistrationOptions({
      rpID: requireRelyingParty(server).id,
      rpName: 'Serialwright',
      challenge: flowId,
      userID: isoUint8Array.fromUTF8String(user.id),
      userName: getUserAddress(user) || user.displayName,
      userDisplayName: user.displayName,
      excludeCredentials: existingCredentialIds.map(id => ({ id })),
      authenticatorSelection: {
        residentKey: 'required',
        userVerification: 'required',
      },
      timeout: PROMPT_TIMEOUT_MS,
    }),
  );
}

export async function verifyAttestation(
  server: Server,
  userId: string,
  { flowId, attestation, platform }: PayloadOf<typeof linkPasskey>,
): Promise<Proof> {
  const expectations = getExpectations(server, flowId);
  await consumeFlow(server, 'passkeyRegistration', flowId, userId);
  const { registrationInfo } = await verifyRegistrationResponse({
    ...expectations,
    response: { ...CREDENTIAL_DEFAULTS, ...attestation, rawId: attestation.id },
  }).catch(rejectPasskey);
  if (!registrationInfo) {
    rejectPasskey('Invalid attestation statement.');
  }
  const { id, publicKey, counter } = registrationInfo.credential;
  return {
    id: getIdentityId('passkey', id),
    kind: 'passkey',
    label: null,
    authority: expectations.expectedRPID,
    passkey: {
      credentialId: id,
      publicKey: isoBase64URL.fromBuffer(publicKey),
      counter,
      platform,
    },
  };
}

/** Names no credential, so the options reveal nothing about any account. */
export async function createAuthenticationOptions(
  server: Server,
  flowId: string,
): Promise<RequestOptions> {
  return requestOptionsSchema.parse(
    await generateAuthenticationOptions({
      rpID: requireRelyingParty(server).id,
      challenge: flowId,
      userVerification: 'required',
      timeout: PROMPT_TIMEOUT_MS,
    }),
  );
}

/** The proof carries the authenticator's new signature counter. */
export async function verifyAssertion(
  { server, work }: Attempt,
  flowId: string,
  assertion: Assertion,
): Promise<Proof> {
  const expectations = getExpectations(server, flowId);
  const id = getIdentityId('passkey', assertion.id);
  const [identity] = await Promise.all([
    work.get(identities, id),
    consumeFlow(server, 'passkeySignIn', flowId, null),
  ]);
  const passkey = identity?.passkey ?? rejectPasskey('Unknown credential id.');
  const { verified, authenticationInfo } = await verifyAuthenticationResponse({
    ...expectations,
    response: { ...CREDENTIAL_DEFAULTS, ...assertion, rawId: assertion.id },
    credential: {
      id: passkey.credentialId,
      publicKey: isoBase64URL.toBuffer(passkey.publicKey),
      counter: passkey.counter,
    },
  }).catch(rejectPasskey);
  if (!verified) {
    rejectPasskey('Invalid signature.');
  }
  return {
    id,
    kind: 'passkey',
    label: null,
    passkey: { ...passkey, counter: authenticationInfo.newCounter },
  };
}
