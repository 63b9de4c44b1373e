import { readdirSync, readFileSync } from 'node:fs';
import { ZXING_WASM_VERSION } from 'barcode-detector/ponyfill';
import { XMLParser, XMLValidator } from 'fast-xml-parser';
import plist from 'plist';
import { describe, expect, test } from 'vitest';
import { LANGUAGES } from '@models/common/Language';
import { name as appName } from '../../../app.json';
import { dependencies, version } from '../../../package.json';
import { projectPath } from '../../../scripts/projectPath';

const read = file => readFileSync(projectPath(file), 'utf8');
const filesIn = (folder, ending) =>
  readdirSync(projectPath(folder), { recursive: true }).filter(file =>
    file.endsWith(ending),
  );

describe('the Android project', () => {
  const MAIN = 'android/app/src/main';
  const gradle = read('android/app/build.gradle');
  const parse = file =>
    new XMLParser({
      ignoreAttributes: false,
      attributeNamePrefix: '',
      removeNSPrefix: true,
    }).parse(read(`${MAIN}/${file}`));
  const { manifest } = parse('AndroidManifest.xml');
  const { application } = manifest;

  test('starts the app under its own name', () => {
    expect(gradle).toContain('applicationId "com.serialwright.app"');
    expect(read(`${MAIN}/java/com/serialwright/app/MainActivity.kt`)).toContain(
      `getMainComponentName(): String = "${appName}"`,
    );
  });

  test('asks only for the network, vibration and an optional camera', () => {
    const asked = manifest['uses-permission']
      .filter(({ node }) => node !== 'remove')
      .map(({ name }) => name.replace('android.permission.', ''));
    expect(asked).toEqual([
      'ACCESS_NETWORK_STATE',
      'CAMERA',
      'INTERNET',
      'POST_NOTIFICATIONS',
      'VIBRATE',
    ]);
    expect(manifest['uses-feature']).toContainEqual({
      name: 'android.hardware.camera',
      required: 'false',
    });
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
    const texts = filesIn(MAIN, '.xml').map(file => read(`${MAIN}/${file}`));
    const all = texts.join('\n');
    const defined = [
      ...filesIn(MAIN, '')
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
  const APP = 'ios/Serialwright';
  const info = plist.parse(read(`${APP}/Info.plist`));
  const project = read(`${APP}.xcodeproj/project.pbxproj`);
  const setting = name => [
    ...new Set(project.match(new RegExp(`(?<=${name} = "?)[^";]+`, 'g'))),
  ];
  const purposes = Object.keys(info).filter(key =>
    key.endsWith('UsageDescription'),
  );

  test('starts the app under its own name and version', () => {
    expect(setting('PRODUCT_BUNDLE_IDENTIFIER')).toEqual([
      'com.serialwright.app',
    ]);
    expect(setting('MARKETING_VERSION')).toEqual([version]);
    expect(read(`${APP}/AppDelegate.swift`)).toContain(
      `withModuleName: "${appName}"`,
    );
  });

  test('targets the iOS version that the scanner needs', () => {
    const [, needed] = read(
      'node_modules/react-native-vision-camera-barcode-scanner/VisionCameraBarcodeScanner.podspec',
    ).match(/:ios => ([\d.]+)/);
    expect(setting('IPHONEOS_DEPLOYMENT_TARGET')).toEqual([needed]);
    expect(read('ios/Podfile')).toContain(`platform :ios, '${needed}'`);
  });

  test('asks only for the camera, microphone and photos', () => {
    expect(purposes).toEqual([
      'NSCameraUsageDescription',
      'NSMicrophoneUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
  });

  test.each(LANGUAGES)('explains each permission in "%s"', language => {
    const strings = read(`${APP}/${language}.lproj/InfoPlist.strings`);
    expect(strings.match(/\w+(?=" = "[^"]+";$)/gm)).toEqual(purposes);
    expect(project).toContain(`${language}.lproj/InfoPlist.strings`);
    expect(info.CFBundleLocalizations).toContain(language);
  });

  test('opens serialwright:// links', () => {
    expect(info.CFBundleURLTypes[0].CFBundleURLSchemes).toEqual([
      'serialwright',
    ]);
    expect(read(`${APP}/AppDelegate.swift`)).toContain('RCTLinkingManager');
  });

  test('allows no cleartext, and stays light', () => {
    expect(info.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
    expect(info.UIUserInterfaceStyle).toBe('Light');
  });

  test('bundles and registers every font', () => {
    const fonts = filesIn('src/assets/fonts', '.ttf').sort();
    expect(info.UIAppFonts).toEqual([...fonts, 'MaterialDesignIcons.ttf']);
    expect(project.match(/\S+\.ttf(?= in Resources \*\/,)/g)).toEqual(fonts);
  });

  test('bundles a privacy manifest that declares no tracking', () => {
    const privacy = plist.parse(read(`${APP}/PrivacyInfo.xcprivacy`));
    expect(privacy.NSPrivacyTracking).toBe(false);
    expect(project).toContain('PrivacyInfo.xcprivacy in Resources */,');
  });
});

test("the browser scanner's WebAssembly is the version its library was built for", () => {
  expect(dependencies['zxing-wasm']).toBe(ZXING_WASM_VERSION);
});
