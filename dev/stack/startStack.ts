import { randomBytes } from 'node:crypto';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { artifacts, type FunctionsCodeOptions } from '../../scripts/artifacts';
import { findFirebaseCli } from '../../scripts/firebaseCli';
import {
  linkFunctionsDependencies,
  splitSettings,
  writeEnvFile,
} from '../../scripts/functionsDirectory';
import { projectPath } from '../../scripts/projectPath';
import {
  LOOPBACK,
  loopbackUrl,
  PROJECT_ID,
  REGION,
  type StackAddresses,
} from './addresses';
import { withCleanup, type OnStop, type Stop } from './cleanup';
import { configureEmulators } from './emulatorConfig';
import { exportData, launchEmulators, PortTakenError } from './emulators';
import { startFirestoreProxy } from './firestoreProxy';
import { isolate } from './isolation';
import { startMailbox } from './mailbox';
import { startOpenIdProvider } from './openIdProvider';
import { requireJava } from './prerequisites';
import { startSmsGateway } from './smsGateway';
import { listFunctions, requireSecrets, warmUp } from './warmUp';

export interface StackOptions extends FunctionsCodeOptions {
  /** Where the links in mails lead. */
  appUrl?: string;
  /** Further server settings. */
  settings?: Record<string, string>;
  signingSecret?: string;
  mailFolder?: string;
  /** An emulator export to start from. */
  importFrom?: string;
  logFile?: string;
  /** Take the ports in firebase.json where they are free. */
  preferUsualPorts?: boolean;
  /** Whether the Firestore proxy reads each listener's first result again. True by default. */
  checksListeners?: boolean;
}

export interface Stack {
  addresses: StackAddresses;
  /** Writes all accounts and documents to a folder, for `importFrom`. */
  exportTo: (folder: string) => Promise<void>;
  /** Settles when the emulators have gone, for whatever reason. */
  ended: Promise<unknown>;
  stop: Stop;
}

/** Starts Auth, Firestore, Functions, a mailbox, an SMS gateway and an OpenID provider, all on loopback. */
export async function startStack(options: StackOptions = {}): Promise<Stack> {
  requireJava();
  try {
    return await withCleanup(onStop => startParts(options, onStop));
  } catch (error) {
    if (!(error instanceof PortTakenError)) {
      throw error;
    }
    // A port can be taken between being found free and the emulator opening it.
    const onOtherPorts = { ...options, preferUsualPorts: false };
    return withCleanup(onStop => startParts(onOtherPorts, onStop));
  }
}

async function startParts(
  options: StackOptions,
  onStop: OnStop,
): Promise<Omit<Stack, 'stop'>> {
  const firebaseCli = await findFirebaseCli();
  const folder = await mkdtemp(path.join(tmpdir(), 'serialwright-'));
  onStop(() => rm(folder, { recursive: true, force: true }));
  const {
    appUrl = 'http://localhost:8080',
    signingSecret = randomBytes(32).toString('hex'),
    mailFolder = path.join(folder, 'mail'),
    logFile = projectPath('.cache/emulators.log'),
    preferUsualPorts = false,
    checksListeners = true,
    importFrom,
  } = options;

  const functionsDirectory = path.join(folder, 'functions');
  const codeDirectory = path.join(functionsDirectory, 'lib');
  onStop(await artifacts.writeFunctionsCode(codeDirectory, options));
  await linkFunctionsDependencies(functionsDirectory);

  const mailbox = await startMailbox(mailFolder);
  onStop(mailbox.stop);
  const smsGateway = await startSmsGateway();
  onStop(smsGateway.stop);
  const openIdProvider = await startOpenIdProvider(appUrl, preferUsualPorts);
  onStop(openIdProvider.stop);
  const isolation = await isolate(folder);
  onStop(isolation.stop);

  const settings = {
    ALLOW_LOOPBACK_HOSTS: 'true',
    APP_URL: appUrl,
    MAIL_FROM: 'Serialwright <no-reply@serialwright.example>',
    SMTP_URL: mailbox.smtpUrl,
    SIGNING_SECRET: signingSecret,
    SMS_GATEWAY_URL: smsGateway.sendUrl,
    SMS_SIGN_IN_COUNTRIES: 'AT,CH,DE,ES,FR,GB,IT,US',
    PASSKEY_PLATFORMS: 'web',
    ...openIdProvider.settings,
    ...options.settings,
  };
  const { variables, secrets } = splitSettings(settings);
  await writeEnvFile(path.join(functionsDirectory, '.env.local'), variables);
  await writeEnvFile(path.join(functionsDirectory, '.secret.local'), secrets);

  const ports = await configureEmulators(folder, preferUsualPorts);
  const emulators = launchEmulators({
    firebaseCli,
    folder,
    env: isolation.cliEnv,
    logFile,
    importFrom,
  });
  onStop(emulators.stop);
  await emulators.ready;
  const proxy = await startFirestoreProxy(ports.firestore, {
    preferUsualPort: preferUsualPorts,
    checksListeners,
  });
  onStop(proxy.stop);

  const functions = await listFunctions(loopbackUrl(ports.functions));
  if (functions.length === 0) {
    throw new Error(`The Functions did not load. See ${logFile}.`);
  }
  requireSecrets(functions, secrets);
  const functionsUrl = [loopbackUrl(ports.functions), PROJECT_ID, REGION].join(
    '/',
  );
  await warmUp(functions, functionsUrl);

  return {
    ended: emulators.ended,
    exportTo: target => exportData(loopbackUrl(ports.hub), target),
    addresses: {
      projectId: PROJECT_ID,
      appUrl,
      authUrl: loopbackUrl(ports.auth),
      hubUrl: loopbackUrl(ports.hub),
      firestore: { host: LOOPBACK, port: ports.firestore },
      firestoreProxy: { host: LOOPBACK, port: proxy.port },
      functionsUrl,
      mailboxUrl: mailbox.url,
      smsInboxUrl: smsGateway.inboxUrl,
      env: {
        ...settings,
        ...isolation.clientEnv,
        GCLOUD_PROJECT: PROJECT_ID,
        FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
        FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
      },
    },
  };
}
