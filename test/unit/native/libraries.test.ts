import { difference, uniq } from 'es-toolkit';
import { expect, test } from 'vitest';
import { listNativeLibraries } from '../../../scripts/release/autolinking';
import {
  IOS_APP,
  listFiles,
  listXcodeValues,
  manifest,
  readText,
} from './projectFiles';

// What the installed libraries require of the native projects. An upgrade can change any of it.

const libraryFiles = listNativeLibraries()
  .map(name => `node_modules/${name}`)
  .flatMap(directory =>
    listFiles(directory, '')
      .filter(file => !/(^|\/)(node_modules|example)\//.test(file))
      .map(file => `${directory}/${file}`),
  );

/** The distinct first groups of `pattern` in the libraries' files whose paths match `filePattern`. */
const findInLibraries = (filePattern, pattern) =>
  uniq(
    libraryFiles
      .filter(file => filePattern.test(file))
      .flatMap(file => [...readText(file).matchAll(pattern)])
      .map(([, value]) => value),
  );

test('the iOS deployment target is the highest that a library requires', () => {
  const versions = findInLibraries(
    /\.podspec$/,
    /(?::ios(?: =>|,)|ios\.deployment_target +=|ios_(?:min_)?version =) ['"]?(\d+\.\d+)/g,
  );
  const expected = String(Math.max(...versions));

  expect(listXcodeValues('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([expected]);
  expect(readText('ios/Podfile')).toContain(
    `deployment_target = '${expected}'`,
  );
});

test("Android's minSdkVersion is the highest that a library requires", () => {
  const versions = findInLibraries(
    /\/android\/(build\.gradle(\.kts)?|gradle\.properties)$/,
    /minSdk[^\d\n]*(\d+)/gi,
  );

  expect(readText('android/build.gradle')).toContain(
    `minSdkVersion = ${Math.max(...versions)}\n`,
  );
});

test('libraries add only permissions that need no prompt and no store declaration', () => {
  const libraryPermissions = findInLibraries(
    /\/android\/src\/main\/AndroidManifest\w*\.xml$/,
    /<uses-permission\s+android:name="([^"]+)"/g,
  );
  const declaredOrRemoved = manifest['uses-permission'].map(({ name }) => name);

  expect(difference(libraryPermissions, declaredOrRemoved).sort()).toEqual([
    'android.permission.ACCESS_NOTIFICATION_POLICY',
    'android.permission.RECEIVE_BOOT_COMPLETED',
    'android.permission.USE_BIOMETRIC',
    'android.permission.USE_FINGERPRINT',
  ]);
});

test("the call's microphone service is one that a library declares", () => {
  const services = findInLibraries(
    /\/android\/src\/main\/AndroidManifest\.xml$/,
    /<service\s+android:name="([^"]+)"/g,
  );
  const { name, foregroundServiceType } = manifest.application.service;

  expect(services).toContain(name);
  expect(foregroundServiceType).toBe('microphone');
});

test.each([
  ['DiskSpace', /(NSFileSystemFreeSize|VolumeAvailableCapacity)/g],
  ['FileTimestamp', /(NSFileCreationDate|NSFileModificationDate)/g],
  ['SystemBootTime', /(systemUptime|mach_absolute_time)/g],
  ['UserDefaults', /(UserDefaults)/g],
])(
  'a privacy manifest gives a reason for the use of %s',
  (category, pattern) => {
    const declaration = new RegExp(
      `(NSPrivacyAccessedAPICategory${category})`,
      'g',
    );
    const isUsed = findInLibraries(/\.(mm?|swift)$/, pattern).length > 0;
    const isDeclared =
      findInLibraries(/\.xcprivacy$/, declaration).length > 0 ||
      declaration.test(readText(`${IOS_APP}/PrivacyInfo.xcprivacy`));

    expect({ isUsed, isDeclared }).not.toEqual({
      isUsed: true,
      isDeclared: false,
    });
  },
);
