import { withBuiltModule } from './builtModules';

/** Built first, because the sources run as CommonJS, which three.js has deprecated. */
export const previewCatalogue = (file: string): Promise<void> =>
  withBuiltModule('printCatalogue', ({ printCatalogue }) =>
    printCatalogue(file),
  );
