import { spawnSync } from 'node:child_process';
import {
  existsSync,
  mkdirSync,
  readdirSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from 'node:fs';
import path from 'node:path';
import { parse as parseEnvFile } from 'dotenv';
import { afterAll, beforeAll, expect, test } from 'vitest';
import functionsManifest from '../../../functions/package.json';
import { artifacts } from '../../../scripts/artifacts';
import { PREBUILT } from '../../../scripts/prebuilt';
import { projectPath } from '../../../scripts/projectPath';
import {
  APP_SETTINGS,
  SERVER_SETTINGS,
  writeDeploySettings,
} from '../../support/install/deploySettings';
import { createTemporaryDirectory, layOutPackage } from './support';

const { APP_URL, MAIL_FROM, SIGNING_SECRET, SMTP_URL } = SERVER_SETTINGS;
const INDEX_HTML = '<p>The prebuilt release app</p>';

const installDirectory = createTemporaryDirectory(afterAll);
let cliFile: string;

beforeAll(async () => {
  const installed = await layOutPackage(installDirectory);
  const { getInstalledPath } = installed;
  await artifacts.writeFunctionsCode(getInstalledPath(PREBUILT.functionsCode));
  await artifacts.writeFunctionsLockFile(
    getInstalledPath(PREBUILT.functionsLockFile),
  );
  const webDirectory = getInstalledPath(PREBUILT.releaseWebApp);
  mkdirSync(webDirectory);
  writeFileSync(path.join(webDirectory, 'index.html'), INDEX_HTML);
  cliFile = installed.cliFile;
});

/** A host's directory. The stand-in `firebase` is the only program on its PATH, so the real one cannot run. */
async function createHost({ server, app, secrets = {}, failingCommand } = {}) {
  const directory = createTemporaryDirectory();
  const getPath = (file: string) => path.join(directory, file);
  const readText = (file: string) => readFileSync(getPath(file), 'utf8');
  const readJson = (file: string) => JSON.parse(readText(file));
  const standIn = projectPath('test/unit/install/firebaseStandIn.mjs');

  await writeDeploySettings(directory, { server, app });
  const stateFile = getPath('state.json');
  writeFileSync(
    stateFile,
    JSON.stringify({ calls: [], secrets, failingCommand }),
  );
  writeFileSync(
    getPath('firebase'),
    `#!/bin/sh\nexec "${process.execPath}" "${standIn}" "${stateFile}" "$@"\n`,
    { mode: 0o755 },
  );

  function runDeploy(flags: string[] = [], env = {}) {
    const { status, stdout, stderr } = spawnSync(
      process.execPath,
      [cliFile, 'deploy', ...flags],
      {
        cwd: directory,
        env: { HOME: directory, PATH: directory, ...env },
        encoding: 'utf8',
      },
    );
    const state = readJson('state.json');
    const commands = state.calls.map(({ args }) => args[0]);
    return { status, stdout, stderr, commands, ...state };
  }
  return { getPath, readText, readJson, runDeploy };
}

test('ends by calling firebase deploy for Firestore and Functions only', async () => {
  const host = await createHost();

  expect(host.runDeploy().calls.at(-1)).toEqual({
    args: ['deploy', '--only=firestore,functions', '--project=example-service'],
    cwd: host.getPath('dist/firebase'),
  });
});

test('prints only its JSON result on standard output', async () => {
  const host = await createHost();

  expect(JSON.parse(host.runDeploy().stdout)).toEqual({
    projectId: 'example-service',
    deployed: true,
    webDirectory: host.getPath('dist/web'),
  });
});

test('passes --force on', async () => {
  const host = await createHost();

  expect(host.runDeploy(['--force']).calls.at(-1).args).toContain('--force');
});

test('--dry-run does not call the Firebase CLI', async () => {
  const host = await createHost();

  expect(host.runDeploy(['--dry-run'])).toMatchObject({ status: 0, calls: [] });
});

test('a --dry-run that npm consumed does not call it either', async () => {
  const host = await createHost();

  expect(host.runDeploy([], { npm_config_dry_run: 'true' })).toMatchObject({
    status: 0,
    calls: [],
  });
});

test("the Firebase project holds the checkout's rules and indexes", async () => {
  const host = await createHost();
  host.runDeploy(['--dry-run']);

  const { rules, indexes } = host.readJson(
    'dist/firebase/firebase.json',
  ).firestore;
  for (const file of [rules, indexes]) {
    expect(host.readText(`dist/firebase/${file}`)).toBe(
      readFileSync(projectPath(file), 'utf8'),
    );
  }
});

test("the Functions' lock file pins their dependencies to the checkout's versions", async () => {
  const host = await createHost();
  host.runDeploy(['--dry-run']);

  const { '': root, ...packages } = host.readJson(
    'dist/firebase/functions/package-lock.json',
  ).packages;
  const checkoutLock = JSON.parse(
    readFileSync(projectPath('package-lock.json'), 'utf8'),
  );
  expect(root.dependencies).toEqual(functionsManifest.dependencies);
  for (const [location, { version }] of Object.entries(packages)) {
    expect(version, location).toBe(checkoutLock.packages[location].version);
  }
});

test('credentials go to Secret Manager and not into the uploaded .env', async () => {
  const host = await createHost({ server: { SPEECH_SERVER_KEY: 'a#b' } });

  const { secrets } = host.runDeploy();

  expect(secrets).toEqual({
    SIGNING_SECRET,
    SERVER_CREDENTIALS: JSON.stringify({ SMTP_URL, SPEECH_SERVER_KEY: 'a#b' }),
  });
  expect(parseEnvFile(host.readText('dist/firebase/functions/.env'))).toEqual({
    APP_URL,
    MAIL_FROM,
  });
});

test('unchanged secrets get no new version', async () => {
  const host = await createHost({
    secrets: {
      SIGNING_SECRET,
      SERVER_CREDENTIALS: JSON.stringify({ SMTP_URL }),
    },
  });

  expect(host.runDeploy().commands).toEqual([
    'functions:secrets:access',
    'functions:secrets:access',
    'deploy',
  ]);
});

test('a SIGNING_SECRET that differs from the deployed one stops the deploy', async () => {
  const host = await createHost({ secrets: { SIGNING_SECRET: 'deployed' } });

  expect(host.runDeploy(['--force'])).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('--replace-signing-secret'),
    commands: ['functions:secrets:access'],
  });
});

test('--replace-signing-secret stores the new one', async () => {
  const host = await createHost({ secrets: { SIGNING_SECRET: 'deployed' } });

  expect(host.runDeploy(['--replace-signing-secret'])).toMatchObject({
    status: 0,
    secrets: { SIGNING_SECRET },
  });
});

test.each(['functions:secrets:access', 'functions:secrets:set', 'deploy'])(
  "stops with the Firebase CLI's message when %s fails",
  async failingCommand => {
    const host = await createHost({ failingCommand });

    const result = host.runDeploy();

    expect(result.commands.at(-1)).toBe(failingCommand);
    expect(result).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringContaining('HTTP Error: 403'),
    });
  },
);

test('dist/web holds the release app and its settings', async () => {
  const host = await createHost();
  host.runDeploy(['--dry-run']);

  expect(host.readText('dist/web/index.html')).toBe(INDEX_HTML);
  expect(host.readJson('dist/web/settings.json')).toEqual(APP_SETTINGS);
});

test('dist/web holds the .well-known files that are configured', async () => {
  const host = await createHost({ server: { APPLE_TEAM_ID: 'ABCDE12345' } });
  host.runDeploy(['--dry-run']);

  expect(readdirSync(host.getPath('dist/web/.well-known'))).toEqual([
    'apple-app-site-association',
  ]);
});

test('names the faults of both files and the environment at once, before it builds', async () => {
  const host = await createHost({
    server: {
      SMTP_URL: 'smtp://user:smtp-password@localhost',
      SIGNING_SECRET: 'short',
    },
    app: { mediaStore: 'local' },
  });

  const result = host.runDeploy([], { FIRESTORE_EMULATOR_HOST: '127.0.0.1:1' });

  expect(result.stderr.split('\n').slice(0, 5)).toEqual([
    'error: Nothing was deployed, because of these settings:',
    expect.stringContaining('  .env: SIGNING_SECRET: Too small'),
    '  .env: SMTP_URL: A loopback address is for development only',
    '  settings.json: mediaStore: For development only',
    '  environment: FIRESTORE_EMULATOR_HOST: For development only',
  ]);
  expect(result).toMatchObject({ status: 1, calls: [] });
  expect(existsSync(host.getPath('dist'))).toBe(false);
});

test('names a missing and an unreadable settings file', async () => {
  const host = await createHost();
  rmSync(host.getPath('.env'));
  writeFileSync(host.getPath('settings.json'), '{');

  expect(host.runDeploy().stderr).toMatch(
    /\.env: Not found.*\n.*settings\.json: .*JSON/,
  );
});
