import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { writeEnvFile } from '../../../scripts/functionsDirectory';

export const SERVER_SETTINGS = {
  APP_URL: 'https://service.example.com',
  MAIL_FROM: 'Service <no-reply@example.com>',
  SMTP_URL: 'smtps://service:smtp-password@mail.example.com',
  SIGNING_SECRET: 'signing-secret-'.repeat(3),
};

export const APP_SETTINGS = {
  firebase: { projectId: 'example-service', apiKey: 'web-api-key' },
  functionsUrl: 'https://europe-west1-example-service.cloudfunctions.net',
};

export async function writeDeploySettings(
  directory: string,
  { server = {}, app = {} } = {},
) {
  await writeEnvFile(path.join(directory, '.env'), {
    ...SERVER_SETTINGS,
    ...server,
  });
  await writeFile(
    path.join(directory, 'settings.json'),
    JSON.stringify({ ...APP_SETTINGS, ...app }),
  );
}
