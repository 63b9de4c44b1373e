import { execFile } from 'node:child_process';
import { generateKeyPairSync } from 'node:crypto';
import { mkdir, writeFile } from 'node:fs/promises';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { machines } from '@models/machines/Machine';
import type { Server } from '@server/server';
import { foundOrganization } from '../../../dev/sample/actors';
import { createTemporaryPath, openEmptyServer } from '../../support/backup';
import { listRecords } from '../../support/serviceMailbox';
import { stack } from '../../support/stack';
import { openWorkshop, person } from '../../support/workshop';

/** The child inherits the stack's environment, so it reaches only the emulators. */
const runCli = (...args: string[]) =>
  promisify(execFile)(process.execPath, [
    ...['--import', 'tsx', 'cli/main.ts'],
    ...args,
  ]);

const getProjectId = ({ db }: Server) => db.toJSON().projectId;

async function writeTrialDirectory(server: Server) {
  const directory = createTemporaryPath();
  const env = { ...stack().env, GCLOUD_PROJECT: getProjectId(server) };
  await mkdir(directory);
  await writeFile(`${directory}/stack.json`, JSON.stringify({ env }));
  return ['--trial', directory];
}

async function writeDeploymentFiles(server: Server) {
  const [keyFile, settingsFile] = [
    createTemporaryPath(),
    createTemporaryPath(),
  ];
  const { privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });
  const serviceAccount = {
    project_id: getProjectId(server),
    client_email: 'backup@example.test',
    private_key: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  };
  await writeFile(keyFile, JSON.stringify(serviceAccount));
  await writeFile(
    settingsFile,
    Object.entries(stack().env).map(([name, value]) => `${name}='${value}'\n`),
  );
  return ['--credentials', keyFile, '--settings', settingsFile];
}

test("a trial's backup is restored with a deployment's credentials", async () => {
  const { server, orgId } = await openWorkshop(openEmptyServer());
  const target = openEmptyServer();
  const file = createTemporaryPath();

  await runCli('backup', file, ...(await writeTrialDirectory(server)));
  const { stdout } = await runCli(
    'restore',
    file,
    ...(await writeDeploymentFiles(target)),
  );

  expect(JSON.parse(stdout)).toMatchObject({
    orgId,
    histories: { validCount: 2, invalid: [] },
    hasSameSigningSecret: true,
  });
  expect(await listRecords({ server: target, orgId }, machines)).toHaveLength(
    2,
  );
});

test('with several organisations, backup lists them and fails', async () => {
  const server = openEmptyServer();
  const { orgId } = await foundOrganization(server, 'First', person('Admin'));
  await foundOrganization(server, 'Second', person('Admin'));
  const options = await writeTrialDirectory(server);

  await expect(
    runCli('backup', createTemporaryPath(), ...options),
  ).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining(`${orgId}  "First"`),
  });
});

test('without --credentials or --trial, it does not connect', async () => {
  await expect(runCli('backup', createTemporaryPath())).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringContaining('Pass --credentials or --trial.'),
  });
});
