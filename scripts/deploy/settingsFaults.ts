import { difference, uniq } from 'es-toolkit';
import type { z } from 'zod';
import {
  type Settings as AppSettings,
  settingsSchema as appSettingsSchema,
} from '@config/settings';
import { REGION } from '@server/region';
import { settingsSchema as serverSettingsSchema } from '@server/settings';
import type { Variables } from '../functionsDirectory';
import { listAddressFaults } from './addressFaults';
import { phoneAppSettingsSchema } from './wellKnownFiles';

const EMULATOR_VARIABLE = /_EMULATOR_(HOST|HUB)$|^FUNCTIONS_EMULATOR$/;
const ADDRESS_SETTING = /_(URLS?|ISSUER)$/;
const PROJECT_ID = /^[a-z][a-z0-9-]{4,28}[a-z0-9]$/;
const DEVELOPMENT_SETTINGS = [
  'ALLOW_LOOPBACK_HOSTS',
  'arTransport',
  'emulators',
  'mediaStore',
];

function listSchemaFaults(schema: z.ZodType, settings: object): string[] {
  const { error } = schema.safeParse(settings, {
    error: ({ input }) =>
      input === undefined || input === '' ? 'Required' : undefined,
  });
  return (error?.issues ?? []).map(({ path, message }) =>
    path.length > 0 ? `${path.join('.')}: ${message}` : message,
  );
}

function listNameFaults(settings: object, knownSettings: object): string[] {
  const names = Object.keys(settings);
  const developmentNames = names.filter(
    name => DEVELOPMENT_SETTINGS.includes(name) || EMULATOR_VARIABLE.test(name),
  );
  const unknownNames = difference(names, [
    ...developmentNames,
    ...Object.keys(knownSettings),
  ]);
  return [
    ...developmentNames.map(name => `${name}: For development only`),
    ...unknownNames.map(name => `${name}: Unknown setting`),
  ];
}

export function listServerFaults(settings: Variables): string[] {
  const faults = [
    ...listSchemaFaults(serverSettingsSchema, settings),
    ...listSchemaFaults(phoneAppSettingsSchema, settings),
    ...listNameFaults(settings, {
      ...serverSettingsSchema.shape,
      ...phoneAppSettingsSchema.shape,
    }),
    ...Object.entries(settings)
      .filter(([name]) => ADDRESS_SETTING.test(name))
      .flatMap(([name, value]) =>
        (name.endsWith('_URLS') ? value.split(',') : [value]).flatMap(address =>
          listAddressFaults(name, address),
        ),
      ),
  ];
  const appUrl = URL.parse(settings.APP_URL ?? '');
  if (appUrl && appUrl.href !== `${appUrl.origin}/`) {
    faults.push('APP_URL: Expected the root of a host, without a path');
  }
  return uniq(faults);
}

function listProjectFaults(projectId: string, functionsUrl: string): string[] {
  if (projectId.startsWith('demo-')) {
    return ['firebase.projectId: A demo- project is for development only'];
  }
  if (!PROJECT_ID.test(projectId)) {
    return ['firebase.projectId: Expected the id of a Firebase project'];
  }
  // Any other host is taken to be the owner's proxy.
  const expectedUrl = `https://${REGION}-${projectId}.cloudfunctions.net`;
  return functionsUrl.includes('.cloudfunctions.net') &&
    functionsUrl !== expectedUrl
    ? [`functionsUrl: Expected ${expectedUrl}`]
    : [];
}

/** `settings` is the unchecked content of settings.json. */
export function listAppFaults(settings: Partial<AppSettings>): string[] {
  const projectId = settings.firebase?.projectId;
  const functionsUrl = String(settings.functionsUrl);
  return uniq([
    ...listSchemaFaults(appSettingsSchema, settings),
    ...listNameFaults(settings, appSettingsSchema.shape),
    ...listAddressFaults('functionsUrl', functionsUrl),
    ...listAddressFaults('sentryDsn', String(settings.sentryDsn)),
    ...(projectId ? listProjectFaults(String(projectId), functionsUrl) : []),
  ]);
}

/** The Firebase CLI would send some of its requests to an emulator that these name. */
export function listEnvironmentFaults(
  environment: NodeJS.ProcessEnv,
): string[] {
  return Object.keys(environment)
    .filter(name => EMULATOR_VARIABLE.test(name))
    .map(name => `${name}: For development only`);
}
