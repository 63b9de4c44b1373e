import { expect, test } from 'vitest';
import { NATIVE_REDIRECT_URL } from '@models/signIn/OpenId';
import { readPlist, readText } from './projectFiles';

const [REDIRECT_SCHEME] = NATIVE_REDIRECT_URL.split(':');

test('Android routes the OpenID redirect to AppAuth', () => {
  expect(readText('android/app/build.gradle')).toContain(
    `manifestPlaceholders.put("appAuthRedirectScheme", "${REDIRECT_SCHEME}")`,
  );
});

test('iOS declares the scheme of the OpenID redirect', () => {
  const { CFBundleURLTypes } = readPlist('ios/Serialwright/Info.plist');

  expect(CFBundleURLTypes.flatMap(type => type.CFBundleURLSchemes)).toContain(
    REDIRECT_SCHEME,
  );
});

test('the iOS app delegate adopts the protocol without which AppAuth raises an exception', () => {
  expect(readText('ios/Serialwright/AppDelegate.swift')).toMatch(
    /class AppDelegate: .*RNAppAuthAuthorizationFlowManager/,
  );
});

test('both iOS configurations bridge that protocol to Swift', () => {
  const headerPaths = readText(
    'ios/Serialwright.xcodeproj/project.pbxproj',
  ).match(/(?<=SWIFT_OBJC_BRIDGING_HEADER = ")[^"]+/g);

  expect(headerPaths.map(file => readText(`ios/${file}`))).toEqual(
    Array(2).fill(
      expect.stringContaining('RNAppAuthAuthorizationFlowManager.h'),
    ),
  );
});
