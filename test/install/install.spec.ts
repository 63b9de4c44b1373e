import { existsSync } from 'node:fs';
import {
  cp,
  mkdir,
  mkdtemp,
  readdir,
  readFile,
  rm,
  stat,
  writeFile,
} from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { Page } from '@playwright/test';
import { documents } from '@models/manuals/Document';
import { openServer } from '@server/openServer';
import { SECRET_NAMES } from '@server/settings';
import { SAMPLE_USERS } from '../../dev/sample/addSample';
import { version } from '../../package.json';
import { askQuestion, getCitation } from '../journeys/chat/support';
import { sheets, SLOW } from '../journeys/documents/support';
import { lookUp } from '../journeys/machines/steps';
import { card } from '../journeys/queues/support';
import { button, signInWithMailedCode } from '../journeys/support/signIn';
import { t } from '../journeys/support/strings';
import { expect, test } from '../journeys/support/test';
import { message, send } from '../journeys/thread/support';
import {
  CLI_EXAMPLES,
  parseJsonLines,
  writeCliExampleFiles,
} from '../support/install/cliExamples';
import { writeDeploySettings } from '../support/install/deploySettings';
import { createPackageSource } from './support/packageSource';
import { runProgram, runSerialwright } from './support/programs';
import { listProcesses, startInstalledTrial } from './support/trial';

const SERIAL = 'HP400-0117';
const COVERED_QUESTION = 'How much clearance does the press need behind it?';
const TICKET_TITLE = 'Can we book a training day in March?';
const AGENT_REPLY = 'Yes, the second week is free.';

// An install takes minutes, so the tests share one and run in order.
test.describe.configure({ mode: 'serial' });

let rootDirectory: string;
let installDirectory: string;
let packageDirectory: string;
let packageSource: string;
let installedAt: number;
let trial: Awaited<ReturnType<typeof startInstalledTrial>>;

async function installReadOnly() {
  await runProgram(installDirectory, 'npm', [
    'install',
    '--prefix=.',
    packageSource,
  ]);
  await runProgram(installDirectory, 'chmod', ['-R', 'a-w', 'node_modules']);
  installedAt = Date.now();
}

async function removeDirectory(directory: string) {
  await runProgram(rootDirectory, 'chmod', ['-R', 'u+w', directory]);
  await rm(directory, { recursive: true });
}

async function openMachine(page: Page, user: { email: string }) {
  await page.goto(`${trial.appUrl}/scan`);
  await signInWithMailedCode(page, user);
  await lookUp(page, SERIAL);
}

async function openTicket(page: Page, user: { email: string }) {
  await openMachine(page, user);
  await card(page, TICKET_TITLE).click(SLOW);
}

async function listIndexStates() {
  const { docs } = await openServer().db.collection(documents.name).get();
  return docs.map(document => document.get('indexState'));
}

test.beforeAll(async () => {
  rootDirectory = await mkdtemp(path.join(tmpdir(), 'serialwright-install-'));
  installDirectory = path.join(rootDirectory, 'path with spaces');
  packageDirectory = path.join(installDirectory, 'node_modules/serialwright');
  packageSource = await createPackageSource(
    test.info().project.name,
    path.join(rootDirectory, 'repository'),
  );
  await mkdir(installDirectory);
  await installReadOnly();
  await writeCliExampleFiles(path.join(installDirectory, 'examples'));
});

test.afterAll(async () => {
  await trial?.pressCtrlC();
  await removeDirectory(rootDirectory);
});

test('the install has no React Native', () => {
  expect(existsSync(path.join(packageDirectory, '../react-native'))).toBe(
    false,
  );
});

test('--version prints the version', async () => {
  expect(await runSerialwright(installDirectory, ['--version'])).toBe(
    `${version}\n`,
  );
});

for (const { args, expected } of CLI_EXAMPLES) {
  test(`${args[0]} prints only JSON`, async () => {
    const stdout = await runSerialwright(
      path.join(installDirectory, 'examples'),
      args,
    );

    expect(parseJsonLines(stdout)[0]).toMatchObject(expected);
  });
}

test('start serves the app, which completes a cited answer and a ticket', async ({
  page: operatorPage,
  openPhone,
}) => {
  trial = await startInstalledTrial(installDirectory, ['--sample']);

  await test.step('the operator opens the page that an answer cites', async () => {
    await openMachine(operatorPage, SAMPLE_USERS.stampingOperator);
    await button(operatorPage, t('machines:detail.ask')).click();
    await expect.poll(listIndexStates, SLOW).toEqual(['indexed']);
    const answer = await askQuestion(operatorPage, COVERED_QUESTION);
    await expect(answer).toContainText('800 mm');
    await getCitation(answer).click();
    await expect(sheets(operatorPage).locator('mark').first()).toBeInViewport(
      SLOW,
    );
    await button(operatorPage, t('close')).click();
  });

  await test.step('the operator opens a ticket and gets a reply', async () => {
    const noAnswer = await askQuestion(operatorPage, TICKET_TITLE);
    await button(noAnswer, t('chat:openTicket')).click();
    await button(operatorPage, t('tickets:form.send')).click();

    const agentPage = await openPhone();
    await openTicket(agentPage, SAMPLE_USERS.agent);
    await send(agentPage, 'everyone', AGENT_REPLY);
    await expect(message(operatorPage, AGENT_REPLY)).toBeVisible(SLOW);
  });
});

test('Ctrl-C leaves no process', async () => {
  const trialPids = await trial.listPids();
  const listSurvivors = async () =>
    (await listProcesses()).filter(({ pid }) => trialPids.includes(pid));
  expect((await listSurvivors()).length).toBeGreaterThan(1);

  await trial.pressCtrlC();

  await expect.poll(listSurvivors).toEqual([]);
});

test('deploy builds Functions that install and load by themselves', async () => {
  await writeDeploySettings(installDirectory);
  await runSerialwright(installDirectory, ['deploy', '--dry-run']);

  const upload = path.join(rootDirectory, 'upload');
  await cp(path.join(installDirectory, 'dist/firebase/functions'), upload, {
    recursive: true,
    filter: file => path.basename(file) !== 'node_modules',
  });
  await runProgram(upload, 'npm', ['ci', '--omit=dev']);
  // The entry alone would not load the modules behind `await import()`.
  const imports = (await readdir(path.join(upload, 'lib')))
    .filter(file => file.endsWith('.js') && !file.endsWith('.worker.js'))
    .map(file => `import './lib/${file}';`);
  await writeFile(path.join(upload, 'importAll.mjs'), imports.join('\n'));
  await runProgram(upload, 'node', ['importAll.mjs']);

  await runProgram(upload, 'node_modules/.bin/firebase-functions', ['.'], {
    FUNCTIONS_MANIFEST_OUTPUT_PATH: 'manifest.json',
  });
  const { endpoints } = JSON.parse(
    await readFile(path.join(upload, 'manifest.json'), 'utf8'),
  );
  expect(endpoints.command.secretEnvironmentVariables).toEqual(
    SECRET_NAMES.map(key => ({ key })),
  );
});

// File modes do not stop root, so this also compares modification times.
test('nothing was written inside the package', async () => {
  const files = await readdir(packageDirectory, { recursive: true });
  for (const file of ['.', ...files]) {
    const { mtimeMs } = await stat(path.join(packageDirectory, file));
    expect(mtimeMs, file).toBeLessThan(installedAt);
  }
});

test('the ticket survives a reinstall and a restart', async ({ page }) => {
  test.skip(test.info().project.name === 'git', 'It would repeat the build.');
  await removeDirectory(path.join(installDirectory, 'node_modules'));
  await installReadOnly();
  trial = await startInstalledTrial(installDirectory);

  await openTicket(page, SAMPLE_USERS.admin);

  await expect(message(page, AGENT_REPLY)).toBeVisible(SLOW);
});

test('a backup of the trial is restored into another', async ({ page }) => {
  test.skip(test.info().project.name === 'git', 'Its trial has stopped.');
  const backupFile = path.join(rootDirectory, 'backup.zip');
  const args = [backupFile, '--trial', 'serialwright-data'];
  await runSerialwright(installDirectory, ['backup', ...args]);
  await trial.pressCtrlC();
  const secondDirectory = path.join(installDirectory, 'second');
  await mkdir(secondDirectory);
  trial = await startInstalledTrial(secondDirectory);

  await runSerialwright(secondDirectory, ['restore', ...args]);

  await openTicket(page, SAMPLE_USERS.admin);
  await expect(message(page, AGENT_REPLY)).toBeVisible(SLOW);
});
