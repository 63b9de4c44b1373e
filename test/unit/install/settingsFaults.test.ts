import { readFileSync } from 'node:fs';
import { parse as parseEnvFile } from 'dotenv';
import { difference } from 'es-toolkit';
import { expect, test } from 'vitest';
import {
  CREDENTIAL_SETTINGS,
  readSettings,
  settingsSchema,
} from '@server/settings';
import {
  listAppFaults,
  listServerFaults,
} from '../../../scripts/deploy/settingsFaults';
import { splitSettings } from '../../../scripts/functionsDirectory';
import { projectPath } from '../../../scripts/projectPath';
import {
  APP_SETTINGS,
  SERVER_SETTINGS,
} from '../../support/install/deploySettings';

test.each([
  ['APP_URL', 'https://localhost:8080'],
  ['APP_URL', 'https://app.localhost.'],
  ['APP_URL', 'https://0.0.0.0'],
  ['SMTP_URL', 'smtp://127.0.0.2:1025'],
  ['SMTP_URL', 'smtp://LOCALHOST'],
  ['SMS_GATEWAY_URL', 'http://user:pass,word@[::1]/cgi-bin/sendsms'],
  ['TRANSLATION_SERVER_URL', 'https://[::ffff:127.0.0.1]'],
  ['STUN_URLS', 'stun:turn.example.com:3478,stun:127.0.0.1:3478'],
])('refuses the loopback address in %s=%s', (name, value) => {
  expect(listServerFaults({ ...SERVER_SETTINGS, [name]: value })).toEqual([
    `${name}: A loopback address is for development only`,
  ]);
});

test.each([
  ['APP_URL', 'http://service.example.com', 'Expected an https address'],
  [
    'APP_URL',
    'https://example.com/app',
    'Expected the root of a host, without a path',
  ],
  ['SMS_GATEWAY_URL', 'http://sms.example.com', 'Expected an https address'],
  ['ALLOW_LOOPBACK_HOSTS', 'true', 'For development only'],
  ['FIREBASE_AUTH_EMULATOR_HOST', 'auth.example.com', 'For development only'],
  ['FUNCTIONS_EMULATOR', 'true', 'For development only'],
  ['TURN_SECRETS', 'misspelt', 'Unknown setting'],
])('refuses %s=%s', (name, value, message) => {
  expect(listServerFaults({ ...SERVER_SETTINGS, [name]: value })).toEqual([
    `${name}: ${message}`,
  ]);
});

test('reports missing settings and broken rules together', () => {
  expect(listServerFaults({ TURN_URLS: 'turn:turn.example.com' })).toEqual([
    'APP_URL: Required',
    'SIGNING_SECRET: Required',
    expect.stringContaining('Sign-up requires one of'),
    'Set TURN_URLS and TURN_SECRET together, or neither',
  ]);
});

test.each([
  [{ mediaStore: 'local' }, 'mediaStore: For development only'],
  [{ arTransport: 'loopback' }, 'arTransport: For development only'],
  [{ emulators: {} }, 'emulators: For development only'],
  [{ firebase: undefined }, 'firebase: Required'],
  [
    { functionsUrl: 'https://127.0.0.1:5001' },
    'functionsUrl: A loopback address is for development only',
  ],
  [
    { functionsUrl: 'http://api.example.com' },
    'functionsUrl: Expected an https address',
  ],
  [
    { functionsUrl: 'https://us-central1-other-project.cloudfunctions.net' },
    `functionsUrl: Expected ${APP_SETTINGS.functionsUrl}`,
  ],
])('refuses the app setting %j', (settings, fault) => {
  expect(listAppFaults({ ...APP_SETTINGS, ...settings })).toEqual([fault]);
});

test.each([
  ['demo-serialwright', 'A demo- project is for development only'],
  ['PROJECT', 'Expected the id of a Firebase project'],
])('refuses the project id %s', (projectId, message) => {
  const firebase = { ...APP_SETTINGS.firebase, projectId };

  expect(listAppFaults({ ...APP_SETTINGS, firebase })).toEqual([
    `firebase.projectId: ${message}`,
  ]);
});

test('.env.example names only known settings', () => {
  const example = readFileSync(projectPath('.env.example'), 'utf8');
  const settings = parseEnvFile(example.replace(/^# (?=\w+=)/gm, ''));

  expect(listServerFaults(settings).join()).not.toContain('Unknown setting');
});

test('every secret, key and password other than SIGNING_SECRET is a credential', () => {
  const secretNames = Object.keys(settingsSchema.shape).filter(name =>
    /(SECRET|KEY|PASSWORD|TOKEN)$/.test(name),
  );

  expect(difference(secretNames, CREDENTIAL_SETTINGS)).toEqual([
    'SIGNING_SECRET',
  ]);
});

test('the server reads the same settings from variables and secrets as from .env', () => {
  const { variables, secrets } = splitSettings(SERVER_SETTINGS);

  expect(readSettings({ ...variables, ...secrets })).toEqual(SERVER_SETTINGS);
});
