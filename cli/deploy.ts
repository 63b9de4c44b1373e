import path from 'node:path';
import {
  buildFirebaseProject,
  buildWebsite,
} from '../scripts/deploy/buildRelease';
import { readDeploySettings } from '../scripts/deploy/deploySettings';
import {
  runFirebaseDeploy,
  storeSecrets,
} from '../scripts/deploy/firebaseCommands';
import { findFirebaseCli } from '../scripts/firebaseCli';
import { printProgress, printResult } from './output';

interface DeployOptions {
  dryRun?: boolean;
  force?: boolean;
  replaceSigningSecret?: boolean;
}

export async function deployProject(options: DeployOptions): Promise<void> {
  const settings = readDeploySettings();
  const { projectId } = settings.app.firebase;
  const projectDirectory = path.resolve('dist/firebase');
  const webDirectory = path.resolve('dist/web');

  printProgress('Building the Functions and the web app…');
  await buildFirebaseProject(projectDirectory, settings);
  await buildWebsite(webDirectory, settings);

  if (!options.dryRun) {
    printProgress(`Deploying to ${projectId}…`);
    const firebaseCli = await findFirebaseCli();
    const target = { firebaseCli, projectId, projectDirectory };
    storeSecrets(target, settings.secrets, options);
    runFirebaseDeploy(target, options);
    printProgress(
      `The server is deployed. Now publish ${webDirectory} at ${settings.variables.APP_URL}.`,
    );
  }
  printResult({ projectId, deployed: !options.dryRun, webDirectory });
}
