import { z } from 'zod';
import type { Variables } from '../functionsDirectory';

/** The settings in .env that only these files use. */
export const phoneAppSettingsSchema = z.object({
  /** Android's application id and iOS's bundle identifier. */
  PHONE_APP_ID: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'Expected an id such as com.example.service')
    .default('com.serialwright.app'),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'Expected 10 capital letters or digits')
    .optional(),
});

/** The files under /.well-known that give the phone apps this host's links and passkeys, by name. */
export function createWellKnownFiles(
  variables: Variables,
): Record<string, object> {
  const { PHONE_APP_ID, APPLE_TEAM_ID } =
    phoneAppSettingsSchema.parse(variables);
  const files: Record<string, object> = {};

  if (variables.ANDROID_CERT_FINGERPRINTS) {
    files['assetlinks.json'] = [
      {
        relation: [
          'delegate_permission/common.handle_all_urls',
          'delegate_permission/common.get_login_creds',
        ],
        target: {
          namespace: 'android_app',
          package_name: PHONE_APP_ID,
          sha256_cert_fingerprints:
            variables.ANDROID_CERT_FINGERPRINTS.toUpperCase().split(','),
        },
      },
    ];
  }
  if (APPLE_TEAM_ID) {
    const appIDs = [`${APPLE_TEAM_ID}.${PHONE_APP_ID}`];
    files['apple-app-site-association'] = {
      applinks: { details: [{ appIDs, components: [{ '/': '/machines/*' }] }] },
      webcredentials: { apps: appIDs },
    };
  }
  return files;
}
