import { pathToFileURL } from 'node:url';
import { withBuilt } from './withBuilt';

export interface BuiltModules {
  indexPdf: typeof import('./indexPdf');
  printCatalogue: typeof import('./printCatalogue');
}

export type WithBuiltModule = <Name extends keyof BuiltModules>(
  name: Name,
  task: (module: BuiltModules[Name]) => Promise<void>,
) => Promise<void>;

export const withBuiltModule: WithBuiltModule = (name, task) =>
  withBuilt(`cli/${name}.ts`, async builtFile =>
    task(await import(pathToFileURL(builtFile).href)),
  );
