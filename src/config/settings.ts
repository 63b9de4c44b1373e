import { z } from 'zod';

const httpsUrlSchema = z.url({
  protocol: /^https$/,
  error: 'Expected an https address',
});

export const settingsSchema = z.object({
  firebase: z.object({
    projectId: z.string().min(1),
    apiKey: z.string().min(1),
  }),
  /** Each Function is at `/NAME` under this address. */
  functionsUrl: httpsUrlSchema,
  /** Unset, no crash report is sent. */
  sentryDsn: httpsUrlSchema.optional(),
});

export type Settings = z.output<typeof settingsSchema>;

export function readSettings(json: unknown): Settings {
  const parsed = settingsSchema.safeParse(json);
  if (!parsed.success) {
    throw new Error(
      `Enter your Firebase project in settings.json.\n${z.prettifyError(
        parsed.error,
      )}`,
    );
  }
  return parsed.data;
}
