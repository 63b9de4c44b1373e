import { mkdir, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { firestore } from '../../firebase.json';
import { artifacts } from '../artifacts';
import { copyWritable } from '../copyWritable';
import { linkFunctionsDependencies, writeEnvFile } from '../functionsDirectory';
import { projectPath } from '../projectPath';
import type { DeploySettings } from './deploySettings';
import { createWellKnownFiles } from './wellKnownFiles';

async function writeJsonFile(file: string, content: object): Promise<void> {
  await mkdir(path.dirname(file), { recursive: true });
  await writeFile(file, `${JSON.stringify(content, null, 2)}\n`);
}

/** Replaces `outputDirectory` with everything that `firebase deploy` uploads. It holds no secret. */
export async function buildFirebaseProject(
  outputDirectory: string,
  { variables }: DeploySettings,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await writeJsonFile(path.join(outputDirectory, 'firebase.json'), {
    firestore,
    functions: { source: 'functions' },
  });
  for (const file of [firestore.rules, firestore.indexes]) {
    await copyWritable(projectPath(file), path.join(outputDirectory, file));
  }

  const source = path.join(outputDirectory, 'functions');
  await artifacts.writeFunctionsCode(path.join(source, 'lib'));
  await artifacts.writeFunctionsLockFile(
    path.join(source, 'package-lock.json'),
  );
  await linkFunctionsDependencies(source);
  await writeEnvFile(path.join(source, '.env'), variables);
}

/** Replaces `outputDirectory` with the static files to serve at APP_URL. */
export async function buildWebsite(
  outputDirectory: string,
  { app, variables }: DeploySettings,
): Promise<void> {
  await rm(outputDirectory, { recursive: true, force: true });
  await artifacts.writeReleaseWebApp(outputDirectory);
  await writeJsonFile(path.join(outputDirectory, 'settings.json'), app);
  const wellKnownFiles = createWellKnownFiles(variables);
  for (const [name, content] of Object.entries(wellKnownFiles)) {
    await writeJsonFile(
      path.join(outputDirectory, '.well-known', name),
      content,
    );
  }
}
