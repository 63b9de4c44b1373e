import { existsSync } from 'node:fs';
import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { parse as parseEnvFile } from 'dotenv';
import { cert, initializeApp } from 'firebase-admin/app';
import { z } from 'zod';
import { openServer } from '@server/openServer';
import type { Server } from '@server/server';
import { readSettings } from '@server/settings';
import { throwFileError } from './fileErrors';

export interface ConnectionOptions {
  /** A service account's JSON key file. */
  credentials?: string;
  /** The deployment's .env file. Used with `credentials`. */
  settings: string;
  /** The data directory of a running `serialwright start`. */
  trial?: string;
}

const serviceAccountSchema = z.object({
  project_id: z.string().min(1),
  client_email: z.string().min(1),
  private_key: z.string().min(1),
});

const trialAddressesSchema = z.object({
  env: z
    .object({ GCLOUD_PROJECT: z.string(), FIRESTORE_EMULATOR_HOST: z.string() })
    .catchall(z.string()),
});

const parseFile = <T>(file: string, parse: (text: string) => T): Promise<T> =>
  readFile(file, 'utf8')
    .then(parse)
    .catch(cause => throwFileError(file, cause));

async function openTrialServer(dataDirectory: string): Promise<Server> {
  const notRunningError = new Error(
    `No trial is running on ${dataDirectory}. Run "serialwright start" first.`,
  );
  const addressFile = path.join(dataDirectory, 'stack.json');
  if (!existsSync(addressFile)) {
    throw notRunningError;
  }
  const { env } = await parseFile(addressFile, text =>
    trialAddressesSchema.parse(JSON.parse(text)),
  );
  // A killed trial leaves its stack.json, and Firestore's client would keep retrying.
  await fetch(`http://${env.FIRESTORE_EMULATOR_HOST}`)
    .then(response => response.text())
    .catch(() => Promise.reject(notRunningError));
  Object.assign(process.env, env);
  return openServer();
}

async function openDeployedServer(
  keyFile: string,
  settingsFile: string,
): Promise<Server> {
  const app = await parseFile(keyFile, text => {
    const {
      project_id: projectId,
      client_email: clientEmail,
      private_key: privateKey,
    } = serviceAccountSchema.parse(JSON.parse(text));
    const credential = cert({ projectId, clientEmail, privateKey });
    return initializeApp({ credential, projectId });
  });
  const settings = await parseFile(settingsFile, text =>
    readSettings(parseEnvFile(text)),
  );
  return openServer({ settings }, app);
}

/** Connects to the database that the options name. It never uses default credentials. */
export async function connectServer({
  credentials,
  settings,
  trial,
}: ConnectionOptions): Promise<Server> {
  // Google's libraries would otherwise look for credentials on a metadata server.
  process.env.METADATA_SERVER_DETECTION = 'none';
  if (trial) {
    return openTrialServer(trial);
  }
  if (credentials) {
    return openDeployedServer(credentials, settings);
  }
  throw new Error('Pass --credentials or --trial. See docs/backup.md.');
}
