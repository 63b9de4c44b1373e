import { z } from 'zod';

const settingsSchema = z.object({
  /** Where people open the app; mails link to it. */
  APP_URL: z.url(),
  MAIL_FROM: z.string().min(3),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  /** Signs media links and keys the hashes of sign-in codes. */
  SIGNING_SECRET: z.string().min(32),
});

export type Settings = z.output<typeof settingsSchema>;

/** The settings that Firebase keeps in Secret Manager. */
export const SECRET_SETTINGS: (keyof Settings)[] = [
  'SMTP_URL',
  'SIGNING_SECRET',
];

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const parsed = settingsSchema.safeParse(environment);
  if (!parsed.success) {
    throw new Error(
      `The server's settings are wrong.\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}
