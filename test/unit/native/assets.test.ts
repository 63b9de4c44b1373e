import { readFileSync } from 'node:fs';
import { openSync } from 'fontkit';
import { expect, test } from 'vitest';
import { projectPath } from '../../../scripts/projectPath';
import { faces, palette } from '../../../src/ui/tokens';
import {
  ANDROID_MAIN,
  infoPlist,
  IOS_APP,
  manifest,
  readText,
  readXml,
} from './projectFiles';

const ASSET_CATALOG = `${IOS_APP}/Images.xcassets`;
const ALPHA_FLAG = 4;

function readPngHeader(file) {
  const bytes = readFileSync(projectPath(file));
  return {
    width: bytes.readUInt32BE(16),
    height: bytes.readUInt32BE(20),
    hasAlpha: bytes[25] >= ALPHA_FLAG,
  };
}

const readImageSet = name =>
  JSON.parse(readText(`${ASSET_CATALOG}/${name}/Contents.json`)).images.map(
    ({ filename }) => readPngHeader(`${ASSET_CATALOG}/${name}/${filename}`),
  );

test.each(Object.values(faces))(
  '%s is both a file name, for Android, and a PostScript name, for iOS',
  face => {
    const font = openSync(projectPath(`src/assets/fonts/${face}.ttf`));

    expect(font.postscriptName).toBe(face);
  },
);

test('the App Store icon has 1,024 pixels and no alpha channel', () => {
  expect(readImageSet('AppIcon.appiconset')).toEqual([
    { width: 1024, height: 1024, hasAlpha: false },
  ]);
});

test.each([
  ['mdpi', 48],
  ['hdpi', 72],
  ['xhdpi', 96],
  ['xxhdpi', 144],
  ['xxxhdpi', 192],
])("Android's %s launcher icon has %i pixels", (density, size) => {
  expect(
    readPngHeader(`${ANDROID_MAIN}/res/mipmap-${density}/ic_launcher.png`),
  ).toMatchObject({ width: size, height: size });
});

test("Android's adaptive icon has a layer for themed icons", () => {
  const icon = readXml(`${ANDROID_MAIN}/res/mipmap-anydpi-v26/ic_launcher.xml`);

  expect(Object.keys(icon['adaptive-icon'])).toEqual([
    'background',
    'foreground',
    'monochrome',
  ]);
});

test('the iOS launch screen has its image at 2x and 3x', () => {
  const { document } = readXml(
    `${IOS_APP}/${infoPlist.UILaunchStoryboardName}.storyboard`,
  );
  const { name, width } = document.resources.image;

  expect(readImageSet(`${name}.imageset`)).toMatchObject([
    { width: 2 * width },
    { width: 3 * width },
  ]);
});

test("Android's launch theme has the colours of the screens", () => {
  const { color: colors } = readXml(
    `${ANDROID_MAIN}/res/values/colors.xml`,
  ).resources;

  expect(manifest.application.activity.theme).toBe('@style/LaunchTheme');
  expect(palette).toMatchObject(
    Object.fromEntries(colors.map(color => [color.name, color['#text']])),
  );
});
