import {
  createHash,
  generateKeyPairSync,
  randomBytes,
  sign,
} from 'node:crypto';
import { cose, isoCBOR } from '@simplewebauthn/server/helpers';

const FLAGS = { userPresent: 0x01, userVerified: 0x04, attestedData: 0x40 };
const AAGUID = Buffer.alloc(16);

const sha256 = data => createHash('sha256').update(data).digest();
const encodeBytes = bytes => Buffer.from(bytes).toString('base64url');

function encodeCoseKey(publicKey) {
  const { x, y } = publicKey.export({ format: 'jwk' });
  return isoCBOR.encode(
    new Map([
      [cose.COSEKEYS.kty, cose.COSEKTY.EC2],
      [cose.COSEKEYS.alg, cose.COSEALG.ES256],
      [cose.COSEKEYS.crv, cose.COSECRV.P256],
      [cose.COSEKEYS.x, Buffer.from(x, 'base64url')],
      [cose.COSEKEYS.y, Buffer.from(y, 'base64url')],
    ]),
  );
}

function encodeAuthenticatorData(
  { rpId, isVerified = true, counter = 0 },
  extraFlags = 0,
) {
  const flags =
    FLAGS.userPresent + (isVerified ? FLAGS.userVerified : 0) + extraFlags;
  return Buffer.concat([sha256(rpId), Buffer.from([flags, 0, 0, 0, counter])]);
}

const encodeClientData = (type, { challenge, origin }) =>
  Buffer.from(JSON.stringify({ type, challenge, origin }));

/** One ES256 passkey. Unlike a browser's, it signs any origin, flags and counter that a test passes. */
export function createAuthenticator(credentialId = randomBytes(16)) {
  const { publicKey, privateKey } = generateKeyPairSync('ec', {
    namedCurve: 'P-256',
  });
  const id = encodeBytes(credentialId);
  return {
    credentialId,

    createAttestation(options) {
      const authData = Buffer.concat([
        encodeAuthenticatorData(
          { ...options, rpId: options.rp.id },
          FLAGS.attestedData,
        ),
        AAGUID,
        Buffer.from([0, credentialId.length]),
        credentialId,
        encodeCoseKey(publicKey),
      ]);
      const attestationObject = isoCBOR.encode(
        new Map(Object.entries({ fmt: 'none', attStmt: new Map(), authData })),
      );
      const clientData = encodeClientData('webauthn.create', options);
      return {
        id,
        response: {
          clientDataJSON: encodeBytes(clientData),
          attestationObject: encodeBytes(attestationObject),
        },
      };
    },

    createAssertion(options) {
      const authData = encodeAuthenticatorData(options);
      const clientData = encodeClientData('webauthn.get', options);
      const signedData = Buffer.concat([authData, sha256(clientData)]);
      return {
        id,
        response: {
          clientDataJSON: encodeBytes(clientData),
          authenticatorData: encodeBytes(authData),
          signature: encodeBytes(sign('sha256', signedData, privateKey)),
        },
      };
    },
  };
}
