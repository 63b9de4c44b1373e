import { expect, test } from 'vitest';
import { buildLabelLink } from '@models/labels/LabelLink';
import { readPlist, readText } from './projectFiles';

test("Android declares a verified App Link for a label's path", () => {
  const [filter] = readText('android/app/src/main/AndroidManifest.xml').match(
    /<intent-filter android:autoVerify="true">.*?<\/intent-filter>/s,
  );
  expect(filter).toContain('android.intent.category.BROWSABLE');
  expect(filter).toContain(
    `android:scheme="https" android:host="\${appHost}" android:pathPrefix="${buildLabelLink(
      '',
      '',
    )}"`,
  );
});

test('Gradle fills in the host of the App Link', () => {
  expect(readText('android/app/build.gradle')).toMatch(
    /"appHost".*"SERIALWRIGHT_APP_HOST"/,
  );
  expect(readText('android/gradle.properties')).toMatch(
    /^SERIALWRIGHT_APP_HOST=\S+$/m,
  );
});

test('iOS associates the host for links and passkeys', () => {
  const entitlements = readPlist('ios/Serialwright/Serialwright.entitlements');
  expect(entitlements['com.apple.developer.associated-domains']).toEqual([
    'applinks:$(SERIALWRIGHT_APP_HOST)',
    'webcredentials:$(SERIALWRIGHT_APP_HOST)',
  ]);
});

test.each([
  /CODE_SIGN_ENTITLEMENTS = Serialwright\/Serialwright.entitlements;/g,
  /SERIALWRIGHT_APP_HOST = \S+;/g,
])('both Xcode configurations set %s', setting => {
  expect(
    readText('ios/Serialwright.xcodeproj/project.pbxproj').match(setting),
  ).toHaveLength(2);
});

test.each([
  ['at launch', 'connectionOptions.userActivities.first?.webpageURL'],
  ['while running', 'forwardLink(userActivity.webpageURL)'],
])('the iOS scene takes a Universal Link %s', (_, source) => {
  expect(readText('ios/Serialwright/SceneDelegate.swift')).toContain(source);
});
