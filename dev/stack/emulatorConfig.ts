import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import getPort from 'get-port';
import project from '../../firebase.json';
import { projectPath } from '../../scripts/projectPath';
import { LOOPBACK } from './addresses';

export type EmulatorPorts = Record<
  'auth' | 'firestore' | 'functions' | 'hub',
  number
>;

/** Writes a firebase.json in which everything that listens has a free port. */
export async function configureEmulators(
  folder: string,
  preferUsualPorts: boolean,
): Promise<EmulatorPorts> {
  const free = async (usual?: { port: number }) => ({
    host: LOOPBACK,
    port: await getPort({
      host: LOOPBACK,
      port: preferUsualPorts ? usual?.port : undefined,
    }),
  });
  const emulators = {
    ...project.emulators,
    auth: await free(project.emulators.auth),
    firestore: {
      ...(await free(project.emulators.firestore)),
      websocketPort: (await free()).port,
    },
    functions: await free(project.emulators.functions),
    hub: await free(),
    logging: await free(),
    eventarc: await free(),
    tasks: await free(),
    // The rules tests keep their documents in a project of their own.
    singleProjectMode: false,
  };

  await writeFile(
    path.join(folder, 'firebase.json'),
    JSON.stringify({
      firestore: { rules: projectPath(project.firestore.rules) },
      functions: { source: 'functions' },
      emulators,
    }),
  );
  return {
    auth: emulators.auth.port,
    firestore: emulators.firestore.port,
    functions: emulators.functions.port,
    hub: emulators.hub.port,
  };
}
