import {
  createCipheriv,
  createDecipheriv,
  hkdfSync,
  randomBytes,
} from 'node:crypto';
import type { Server } from './server';

const ALGORITHM = 'aes-256-gcm';
const KEY_BYTES = 32;
const IV_BYTES = 12;
const TAG_BYTES = 16;

const deriveKey = ({ settings }: Server, scope: string): Buffer =>
  Buffer.from(
    hkdfSync('sha256', settings.SIGNING_SECRET, '', scope, KEY_BYTES),
  );

/** Encrypts a stored credential, so that a database export does not reveal it. Decrypt with the same `scope`. */
export function encryptSecret(
  server: Server,
  scope: string,
  plaintext: string,
): string {
  const iv = randomBytes(IV_BYTES);
  const cipher = createCipheriv(ALGORITHM, deriveKey(server, scope), iv);
  const ciphertext = Buffer.concat([cipher.update(plaintext), cipher.final()]);
  return Buffer.concat([iv, ciphertext, cipher.getAuthTag()]).toString(
    'base64',
  );
}

/** Throws if `scope` or SIGNING_SECRET differs from the one used to encrypt. */
export function decryptSecret(
  server: Server,
  scope: string,
  encrypted: string,
): string {
  const bytes = Buffer.from(encrypted, 'base64');
  const iv = bytes.subarray(0, IV_BYTES);
  const decipher = createDecipheriv(ALGORITHM, deriveKey(server, scope), iv);
  decipher.setAuthTag(bytes.subarray(-TAG_BYTES));
  const ciphertext = bytes.subarray(IV_BYTES, -TAG_BYTES);
  return Buffer.concat([
    decipher.update(ciphertext),
    decipher.final(),
  ]).toString();
}

/** In the format of Standard Webhooks. */
export const createWebhookSecret = (): string =>
  `whsec_${randomBytes(32).toString('base64')}`;
