import { mkdir, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { projectPath } from '../../scripts/projectPath';
import type { StackAddresses } from '../stack/addresses';

export const PHONE_SETTINGS_FILE = projectPath(
  'dev/app/generated/settings.json',
);

/** What the app needs to know to use this stack. */
export function appSettings(stack: StackAddresses): object {
  return {
    // The Auth emulator takes any key.
    firebase: { projectId: stack.projectId, apiKey: 'emulator' },
    functionsUrl: stack.functionsUrl,
    emulators: { auth: stack.authUrl, firestore: stack.firestoreProxy },
  };
}

/** Metro bundles this file into the phone's development build. */
export async function writePhoneSettings(stack: StackAddresses): Promise<void> {
  await mkdir(path.dirname(PHONE_SETTINGS_FILE), { recursive: true });
  await writeFile(PHONE_SETTINGS_FILE, JSON.stringify(appSettings(stack)));
}
