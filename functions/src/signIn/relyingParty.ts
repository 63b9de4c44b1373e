import type { Settings } from '@server/settings';

export interface RelyingParty {
  id: string;
  origins: string[];
}

/** Android reports the SHA-256 fingerprint of the app's signing certificate in place of a web origin. */
function getAndroidOrigin(fingerprint: string): string {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** The WebAuthn relying party, or null unless PASSKEY_PLATFORMS is set. */
export function findRelyingParty({
  APP_URL,
  PASSKEY_PLATFORMS,
  ANDROID_CERT_FINGERPRINTS = [],
}: Settings): RelyingParty | null {
  if (!PASSKEY_PLATFORMS) {
    return null;
  }
  const { hostname, origin } = new URL(APP_URL);
  return {
    id: hostname,
    origins: [origin, ...ANDROID_CERT_FINGERPRINTS.map(getAndroidOrigin)],
  };
}
