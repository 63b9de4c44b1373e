import { z } from 'zod';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

const secureUrlSchema = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: LOOPBACK }),
  ],
  'Expected an https address',
);

const settingsSchema = z
  .object({
    /** Where people open the app; mails link to it. */
    APP_URL: z.url(),
    MAIL_FROM: z.string().min(3),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    /** Signs media links and keys the hashes of sign-in codes. */
    SIGNING_SECRET: z.string().min(32),
    /** For development only: lets admins enter servers on loopback. */
    ALLOW_LOOPBACK_HOSTS: z.stringbool().optional(),
    /** The host's OpenAI-compatible server, up to and including `/v1`. */
    MODEL_SERVER_URL: secureUrlSchema.optional(),
    MODEL_SERVER_KEY: z.string().min(1).optional(),
    CHAT_MODEL: z.string().min(1).optional(),
    EMBEDDING_MODEL: z.string().min(1).optional(),
    /** How long a question waits for it. The limit leaves a conflicting commit time to start over. */
    MODEL_TIMEOUT_MS: z.coerce.number().int().min(1).max(15_000).optional(),
    /** A Kannel-compatible `sendsms` endpoint, with the user name and password in the URL. */
    SMS_GATEWAY_URL: secureUrlSchema.optional(),
    SMS_FROM: z.string().min(1).optional(),
    /** The countries to which SMS may be sent, such as `DE,AT,CH`. Unset allows all. */
    SMS_COUNTRIES: z
      .string()
      .regex(/^[A-Z]{2}(,[A-Z]{2})*$/)
      .optional(),
    /** Across all organisations, for each of codes, routine alerts and urgent alerts. */
    SMS_DAILY_LIMIT: z.coerce.number().int().min(1).optional(),
  })
  .refine(
    ({ MODEL_SERVER_URL, CHAT_MODEL, EMBEDDING_MODEL }) =>
      [CHAT_MODEL, EMBEDDING_MODEL].every(
        model => !model === !MODEL_SERVER_URL,
      ),
    'Set MODEL_SERVER_URL, CHAT_MODEL and EMBEDDING_MODEL together, or none of them',
  );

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
