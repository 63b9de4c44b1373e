import { ZXING_WASM_VERSION } from 'barcode-detector/ponyfill';
import { XMLValidator } from 'fast-xml-parser';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@models/common/Language';
import { displayName, name as appName } from '../../../app.json';
import { devDependencies, version } from '../../../package.json';
import {
  ANDROID_MAIN,
  infoPlist,
  IOS_APP,
  listFiles,
  listXcodeValues,
  manifest,
  readPlist,
  readText,
  readXml,
  xcodeProject,
} from './projectFiles';

describe('the Android project', () => {
  const gradle = readText('android/app/build.gradle');
  const parse = file => readXml(`${ANDROID_MAIN}/${file}`);
  const { application } = manifest;

  test('starts the app under its own name', () => {
    expect(gradle).toContain('applicationId "com.serialwright.app"');
    expect(
      readText(`${ANDROID_MAIN}/java/com/serialwright/app/MainActivity.kt`),
    ).toContain(`getMainComponentName(): String = "${appName}"`);
  });

  test("shows the product's name and version", () => {
    const { string } = parse('res/values/strings.xml').resources;
    expect(string).toEqual({ name: 'app_name', '#text': displayName });
    expect(gradle).toContain('versionName packageJson.version');
  });

  test('draws edge to edge on every version, as the frames assume', () => {
    expect(readText('android/gradle.properties')).toMatch(
      /^edgeToEdgeEnabled=true$/m,
    );
    expect(application.activity.windowSoftInputMode).toBe('adjustResize');
  });

  test('asks only for the listed permissions, with an optional camera', () => {
    const asked = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));
    expect(asked).toEqual([
      'ACCESS_COARSE_LOCATION',
      'ACCESS_FINE_LOCATION',
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'FOREGROUND_SERVICE',
      'FOREGROUND_SERVICE_MICROPHONE',
      'INTERNET',
      'MODIFY_AUDIO_SETTINGS',
      'POST_NOTIFICATIONS',
      'RECORD_AUDIO',
      'VIBRATE',
      'WAKE_LOCK',
    ]);
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
  });

  test("offers each language in the system's app settings", () => {
    const { locale } = parse('res/xml/locales_config.xml')['locale-config'];
    expect(application.localeConfig).toBe('@xml/locales_config');
    expect(locale.map(({ name }) => name)).toEqual(LANGUAGES);
  });

  test('opens serialwright:// links in the running app', () => {
    expect(application.activity.launchMode).toBe('singleTask');
    expect(application.activity['intent-filter']).toContainEqual({
      action: { name: 'android.intent.action.VIEW' },
      category: [
        { name: 'android.intent.category.DEFAULT' },
        { name: 'android.intent.category.BROWSABLE' },
      ],
      data: { scheme: 'serialwright' },
    });
  });

  test('leaves cleartext to the build type, with no exceptions', () => {
    expect(application.usesCleartextTraffic).toBe('${usesCleartextTraffic}');
    expect(application.networkSecurityConfig).toBeUndefined();
  });

  test('keeps its files out of backups and transfers', () => {
    const file = `res/${application.dataExtractionRules.slice(1)}.xml`;
    const rules = parse(file)['data-extraction-rules'];
    const allFiles = { domain: 'file', path: '.' };
    expect(application.allowBackup).toBe('false');
    expect(rules['cloud-backup'].exclude).toContainEqual(allFiles);
    expect(rules['device-transfer'].exclude).toContainEqual(allFiles);
  });

  test('never signs a release with the debug key', () => {
    const [, release] = gradle.split('buildTypes {')[1].split('release {');
    expect(release.match(/signingConfigs\.\w+/g)).toEqual([
      'signingConfigs.release',
    ]);
  });

  test('has well-formed XML that names only resources which exist', () => {
    const texts = listFiles(ANDROID_MAIN, '.xml').map(file =>
      readText(`${ANDROID_MAIN}/${file}`),
    );
    const all = texts.join('\n');
    const defined = [
      ...listFiles(ANDROID_MAIN, '')
        .join('\n')
        .matchAll(/res\/([a-z]+).*\/(\w+)\./g),
      ...all.matchAll(/<(color|string|style) name="(\w+)"/g),
    ].map(([, kind, name]) => `@${kind}/${name}`);

    expect(texts.filter(text => XMLValidator.validate(text) !== true)).toEqual(
      [],
    );
    // Names that start with abc_ come from AppCompat.
    const used = all.match(/@\w+\/(?!abc_)\w+/g);
    expect(used.filter(name => !defined.includes(name))).toEqual([]);
  });
});

describe('the iOS project', () => {
  const purposes = Object.keys(infoPlist).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test('starts the app under its own name and version', () => {
    expect(listXcodeValues('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'com.serialwright.app',
    ]);
    expect(infoPlist.CFBundleDisplayName).toBe(displayName);
    expect(listXcodeValues('MARKETING_VERSION')).toEqual([version]);
    expect(readText(`${IOS_APP}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('gives every pod the deployment target, without which Xcode 27 fails', () => {
    expect(readText('ios/Podfile')).toMatch(
      /pods_project\.targets.*\['IPHONEOS_DEPLOYMENT_TARGET'\] = deployment_target/s,
    );
  });

  test('has a scene, without which iOS 27 does not launch it', () => {
    const { UISceneConfigurations } = infoPlist.UIApplicationSceneManifest;
    expect(
      UISceneConfigurations.UIWindowSceneSessionRoleApplication,
    ).toMatchObject([
      { UISceneDelegateClassName: '$(PRODUCT_MODULE_NAME).SceneDelegate' },
    ]);
    expect(readText(`${IOS_APP}/SceneDelegate.swift`)).toContain(
      'UIWindow(windowScene:',
    );
  });

  test('compiles every Swift file', () => {
    expect(xcodeProject.match(/\S+\.swift(?= in Sources \*\/,)/g)).toEqual(
      listFiles(IOS_APP, '.swift').sort(),
    );
  });

  test("runs in the background only for a call's audio", () => {
    expect(infoPlist.UIBackgroundModes).toEqual(['audio']);
  });

  test('asks only for the camera, local network, location, microphone and photos', () => {
    expect(purposes).toEqual([
      'NSCameraUsageDescription',
      'NSLocalNetworkUsageDescription',
      'NSLocationWhenInUseUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('explains each permission in "%s"', language => {
    const strings = readText(`${IOS_APP}/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/\w+(?=" = "[^"]+";$)/gm)).toEqual(purposes);
    expect(xcodeProject).toContain(`${language}.lproj/InfoPlist.strings`);
    expect(infoPlist.CFBundleLocalizations).toContain(language);
  });

  test('opens serialwright:// links', () => {
    expect(infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      'serialwright',
    ]);
    expect(readText(`${IOS_APP}/SceneDelegate.swift`)).toContain(
      'openURLContexts',
    );
  });

  test('allows no cleartext, and stays light', () => {
    expect(infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(infoPlist.UIUserInterfaceStyle).toBe('Light');
  });

  test('bundles and registers every font', () => {
    const fonts = listFiles('src/assets/fonts', '.ttf').sort();
    expect(infoPlist.UIAppFonts).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
    expect(xcodeProject.match(/\S+\.ttf(?= in Resources \*\/,)/g)).toEqual(
      fonts,
    );
  });

  test('bundles a privacy manifest that declares no tracking', () => {
    const privacy = readPlist(`${IOS_APP}/PrivacyInfo.xcprivacy`);
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(xcodeProject).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });
});

test("the browser scanner's WebAssembly is the version its library was built for", () => {
  expect(devDependencies['zxing-wasm']).toBe(ZXING_WASM_VERSION);
});
