import { expect, test } from 'vitest';
import { smtpMailer } from '@server/mail/smtpMailer';
import { readSettings } from '@server/settings';

const REQUIRED = {
  APP_URL: 'https://app.example.test',
  SIGNING_SECRET: 's'.repeat(32),
};
const PROVIDER = {
  OIDC_ISSUER: 'https://sso.example.test',
  OIDC_NAME: 'Example SSO',
  OIDC_CLIENT_ID: 'client',
};

test('there is no mailer without SMTP_URL', () => {
  const settings = readSettings({ ...REQUIRED, ...PROVIDER });

  expect(smtpMailer(settings)).toBeNull();
});

test('a host without any method of sign-up is refused', () => {
  expect(() => readSettings({ ...REQUIRED, PASSKEY_PLATFORMS: 'web' })).toThrow(
    'Sign-up requires',
  );
});

test.each([
  [{ SMTP_URL: 'smtps://mail.example.test' }, 'MAIL_FROM'],
  [{ OIDC_ISSUER: 'http://sso.example.test' }, 'OIDC_ISSUER'],
  [{ OIDC_CLIENT_ID: undefined }, 'OIDC_CLIENT_ID'],
  [{ SMS_SIGN_IN_COUNTRIES: 'DE' }, 'SMS_GATEWAY_URL'],
  [{ PASSKEY_PLATFORMS: 'web,windows' }, 'PASSKEY_PLATFORMS'],
  [{ PASSKEY_PLATFORMS: 'android' }, 'ANDROID_CERT_FINGERPRINTS'],
  [{ ANDROID_CERT_FINGERPRINTS: 'AB:CD' }, 'ANDROID_CERT_FINGERPRINTS'],
])('%j is refused, naming %s', (settings, name) => {
  expect(() => readSettings({ ...REQUIRED, ...PROVIDER, ...settings })).toThrow(
    name,
  );
});
