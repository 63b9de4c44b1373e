import { z } from 'zod';
import { spokenLanguageSchema } from '@models/remote/SpokenLanguage';
import { platformSchema } from '@models/signIn/SignInMethod';

const LOOPBACK = /^(localhost|127\.0\.0\.1|\[::1\])$/;

const secureUrlSchema = z.union(
  [
    z.url({ protocol: /^https$/ }),
    z.url({ protocol: /^http$/, hostname: LOOPBACK }),
  ],
  'Expected an https address',
);

const countryListSchema = z.string().regex(/^[A-Z]{2}(,[A-Z]{2})*$/);

const commaSeparatedSchema = z.string().transform(text => text.split(','));

const baseUrlSchema = secureUrlSchema.transform(url => url.replace(/\/$/, ''));

/** zod skips a rule across settings once any setting is invalid, which would report the faults in two rounds. */
const alwaysReport = (error: string) => ({ error, when: () => true });

export const settingsSchema = z
  .object({
    /** Where people open the app; mails link to it. */
    APP_URL: z.url(),
    MAIL_FROM: z.string().min(3).optional(),
    SMTP_URL: z
      .url({ protocol: /^smtps?$/, error: 'Expected an smtp or smtps address' })
      .optional(),
    /** Signs media links and keys the hashes of sign-in codes. */
    SIGNING_SECRET: z.string().min(32),
    /** For development only: lets admins enter servers on loopback. */
    ALLOW_LOOPBACK_HOSTS: z.stringbool().optional(),
    /** How long an organisation's ERP endpoint may take to answer a webhook. */
    WEBHOOK_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).optional(),
    /** An S3-compatible bucket, in path or virtual-hosted style. Unset, files go to Firestore. */
    S3_BUCKET_URL: baseUrlSchema
      .pipe(
        z
          .string()
          .regex(
            /^https?:\/\/[^/?#@]+(\/[\w.-]+)?$/,
            'Expected https://HOST/BUCKET or https://BUCKET.HOST',
          ),
      )
      .optional(),
    S3_REGION: z.string().min(1).optional(),
    S3_ACCESS_KEY_ID: z.string().min(1).optional(),
    S3_SECRET_ACCESS_KEY: z.string().min(1).optional(),
    S3_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).optional(),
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
    SMS_COUNTRIES: countryListSchema.optional(),
    /** The countries to which sign-in codes may be sent. Unset turns sign-in by SMS off. */
    SMS_SIGN_IN_COUNTRIES: countryListSchema.optional(),
    /** Across all organisations, for each of sign-in codes, verification codes, routine alerts and urgent alerts. */
    SMS_DAILY_LIMIT: z.coerce.number().int().min(1).optional(),
    OIDC_ISSUER: secureUrlSchema.optional(),
    /** The provider's name on the sign-in button. */
    OIDC_NAME: z.string().min(1).optional(),
    OIDC_CLIENT_ID: z.string().min(1).optional(),
    OIDC_CLIENT_SECRET: z.string().min(1).optional(),
    /** A public client for the phone apps. Unset, they use the browser's client. */
    OIDC_NATIVE_CLIENT_ID: z.string().min(1).optional(),
    /** The apps that offer passkeys, such as `web,ios,android`. */
    PASSKEY_PLATFORMS: commaSeparatedSchema
      .pipe(z.array(platformSchema))
      .optional(),
    /** SHA-256 fingerprints of the Android app's signing certificates, as in assetlinks.json. */
    ANDROID_CERT_FINGERPRINTS: commaSeparatedSchema
      .pipe(z.array(z.string().regex(/^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/i)))
      .optional(),
    /** With neither STUN_URLS nor TURN_URLS, video calls connect only directly. */
    STUN_URLS: commaSeparatedSchema
      .pipe(z.array(z.string().regex(/^stuns?:[^\s/]+$/)))
      .optional(),
    TURN_URLS: commaSeparatedSchema
      .pipe(z.array(z.string().regex(/^turns?:[^\s/]+$/)))
      .optional(),
    /** The TURN server's `static-auth-secret`. */
    TURN_SECRET: z.string().min(16).optional(),
    /** Hides the participants' network addresses from each other. */
    TURN_RELAY_ONLY: z.stringbool().optional(),
    /** An OpenAI-compatible transcription server, up to and including `/v1`. */
    SPEECH_SERVER_URL: baseUrlSchema.optional(),
    SPEECH_SERVER_KEY: z.string().min(1).optional(),
    SPEECH_MODEL: z.string().min(1).optional(),
    SPEECH_LANGUAGES: commaSeparatedSchema
      .pipe(z.array(spokenLanguageSchema))
      .optional(),
    SPEECH_TIMEOUT_MS: z.coerce.number().int().min(1).max(60_000).optional(),
    /** A server with LibreTranslate's protocol. */
    TRANSLATION_SERVER_URL: baseUrlSchema.optional(),
    TRANSLATION_SERVER_KEY: z.string().min(1).optional(),
  })
  .refine(
    ({ SMTP_URL, MAIL_FROM }) => !SMTP_URL === !MAIL_FROM,
    alwaysReport('Set SMTP_URL and MAIL_FROM together, or neither'),
  )
  .refine(
    ({ OIDC_ISSUER, OIDC_NAME, OIDC_CLIENT_ID }) =>
      [OIDC_NAME, OIDC_CLIENT_ID].every(value => !value === !OIDC_ISSUER),
    alwaysReport(
      'Set OIDC_ISSUER, OIDC_NAME and OIDC_CLIENT_ID together, or none of them',
    ),
  )
  .refine(
    ({ SMS_SIGN_IN_COUNTRIES, SMS_GATEWAY_URL }) =>
      !SMS_SIGN_IN_COUNTRIES || SMS_GATEWAY_URL,
    alwaysReport('SMS_SIGN_IN_COUNTRIES requires SMS_GATEWAY_URL'),
  )
  .refine(
    ({ PASSKEY_PLATFORMS, ANDROID_CERT_FINGERPRINTS }) =>
      !PASSKEY_PLATFORMS?.includes('android') || ANDROID_CERT_FINGERPRINTS,
    alwaysReport('Passkeys on android require ANDROID_CERT_FINGERPRINTS'),
  )
  .refine(
    ({ SMTP_URL, SMS_SIGN_IN_COUNTRIES, OIDC_ISSUER }) =>
      SMTP_URL || SMS_SIGN_IN_COUNTRIES || OIDC_ISSUER,
    alwaysReport(
      'Sign-up requires one of SMTP_URL, SMS_SIGN_IN_COUNTRIES and OIDC_ISSUER',
    ),
  )
  .refine(
    ({ S3_BUCKET_URL, S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY }) =>
      [S3_ACCESS_KEY_ID, S3_SECRET_ACCESS_KEY].every(
        value => !value === !S3_BUCKET_URL,
      ),
    alwaysReport(
      'Set S3_BUCKET_URL, S3_ACCESS_KEY_ID and S3_SECRET_ACCESS_KEY together, or none of them',
    ),
  )
  .refine(
    ({ TURN_URLS, TURN_SECRET }) => !TURN_URLS === !TURN_SECRET,
    alwaysReport('Set TURN_URLS and TURN_SECRET together, or neither'),
  )
  .refine(
    ({ TURN_URLS, TURN_RELAY_ONLY }) => TURN_URLS || !TURN_RELAY_ONLY,
    alwaysReport('TURN_RELAY_ONLY requires TURN_URLS'),
  )
  .refine(
    ({ SPEECH_SERVER_URL, SPEECH_LANGUAGES }) =>
      !SPEECH_SERVER_URL === !SPEECH_LANGUAGES,
    alwaysReport(
      'Set SPEECH_SERVER_URL and SPEECH_LANGUAGES together, or neither',
    ),
  )
  .refine(
    ({ MODEL_SERVER_URL, CHAT_MODEL, EMBEDDING_MODEL }) =>
      [CHAT_MODEL, EMBEDDING_MODEL].every(
        model => !model === !MODEL_SERVER_URL,
      ),
    alwaysReport(
      'Set MODEL_SERVER_URL, CHAT_MODEL and EMBEDDING_MODEL together, or none of them',
    ),
  );

export type Settings = z.output<typeof settingsSchema>;

/** The secrets in Secret Manager. Firebase deploys only if each has a value. */
export const SECRET_NAMES = ['SIGNING_SECRET', 'SERVER_CREDENTIALS'] as const;

/** SERVER_CREDENTIALS holds these as one JSON object, so that each stays optional. */
export const CREDENTIAL_SETTINGS: (keyof Settings)[] = [
  'MODEL_SERVER_KEY',
  'OIDC_CLIENT_SECRET',
  'S3_SECRET_ACCESS_KEY',
  'SMS_GATEWAY_URL',
  'SMTP_URL',
  'SPEECH_SERVER_KEY',
  'TRANSLATION_SERVER_KEY',
  'TURN_SECRET',
];

export function readSettings(environment: NodeJS.ProcessEnv): Settings {
  const credentials: object = JSON.parse(
    environment.SERVER_CREDENTIALS ?? '{}',
  );
  const parsed = settingsSchema.safeParse({ ...environment, ...credentials });
  if (!parsed.success) {
    throw new Error(
      `The server's settings are wrong.\n${z.prettifyError(parsed.error)}`,
    );
  }
  return parsed.data;
}
