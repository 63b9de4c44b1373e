import { readdirSync, readFileSync } from 'node:fs';
import { XMLParser } from 'fast-xml-parser';
import plist from 'plist';
import { projectPath } from '../../../scripts/projectPath';

export const ANDROID_MAIN = 'android/app/src/main';
export const IOS_APP = 'ios/Serialwright';

export const readText = file => readFileSync(projectPath(file), 'utf8');

/** Paths relative to `directory`, at any depth. */
export const listFiles = (directory, suffix) =>
  readdirSync(projectPath(directory), { recursive: true }).filter(file =>
    file.endsWith(suffix),
  );

export const readXml = file =>
  new XMLParser({
    ignoreAttributes: false,
    attributeNamePrefix: '',
    removeNSPrefix: true,
  }).parse(readText(file));

export const readPlist = file => plist.parse(readText(file));

export const { manifest } = readXml(`${ANDROID_MAIN}/AndroidManifest.xml`);
export const infoPlist = readPlist(`${IOS_APP}/Info.plist`);
export const xcodeProject = readText(`${IOS_APP}.xcodeproj/project.pbxproj`);

/** The distinct values of a build setting over all configurations. */
export const listXcodeValues = name => [
  ...new Set(xcodeProject.match(new RegExp(`(?<=${name} = "?)[^";]+`, 'g'))),
];
