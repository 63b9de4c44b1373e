import { readFileSync } from 'node:fs';
import { expect, test } from 'vitest';
import {
  createWellKnownFiles,
  phoneAppSettingsSchema,
} from '../../../scripts/deploy/wellKnownFiles';
import { projectPath } from '../../../scripts/projectPath';

test('there are no files for a host without phone apps', () => {
  expect(createWellKnownFiles({})).toEqual({});
});

test('assetlinks.json lists the app id and each fingerprint in capitals', () => {
  const files = createWellKnownFiles({
    ANDROID_CERT_FINGERPRINTS: 'aa:bb,CC:DD',
    PHONE_APP_ID: 'com.example.service',
  });

  expect(files['assetlinks.json'][0].target).toEqual({
    namespace: 'android_app',
    package_name: 'com.example.service',
    sha256_cert_fingerprints: ['AA:BB', 'CC:DD'],
  });
});

test("Apple's file gives the team's app the label links and passkeys", () => {
  const appIDs = ['ABCDE12345.com.serialwright.app'];

  expect(createWellKnownFiles({ APPLE_TEAM_ID: 'ABCDE12345' })).toEqual({
    'apple-app-site-association': {
      applinks: { details: [{ appIDs, components: [{ '/': '/machines/*' }] }] },
      webcredentials: { apps: appIDs },
    },
  });
});

test("the default PHONE_APP_ID is the Android project's", () => {
  const { PHONE_APP_ID } = phoneAppSettingsSchema.parse({});

  expect(
    readFileSync(projectPath('android/app/build.gradle'), 'utf8'),
  ).toContain(`applicationId "${PHONE_APP_ID}"`);
});
