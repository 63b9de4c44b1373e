import type { BuiltModules, WithBuiltModule } from './builtModules';

const LOADERS: {
  [Name in keyof BuiltModules]: () => Promise<BuiltModules[Name]>;
} = {
  indexPdf: () => import('./indexPdf'),
  printCatalogue: () => import('./printCatalogue'),
};

export const withBuiltModule: WithBuiltModule = async (name, task) =>
  task(await LOADERS[name]());
