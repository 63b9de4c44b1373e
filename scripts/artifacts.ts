import { buildWithVite } from './buildWithVite';
import { openFunctionsBundle } from './functionsBundle';
import { writeFunctionsLockFile } from './functionsLockFile';
import { projectPath } from './projectPath';

export interface FunctionsCodeOptions {
  /** The module that exports the Functions, in place of functions/src/index.ts. */
  entry?: string;
  /** Rebuild the Functions when their sources change. */
  watch?: boolean;
}

/** A checkout builds these from its sources. The npm package copies prebuilt ones. */
export interface Artifacts {
  /** Returns a function that stops watching. */
  writeFunctionsCode(
    outputDirectory: string,
    options?: FunctionsCodeOptions,
  ): Promise<() => Promise<void>>;
  writeFunctionsLockFile(file: string): Promise<void>;
  writeReleaseWebApp(outputDirectory: string): Promise<void>;
}

export const artifacts: Artifacts = {
  async writeFunctionsCode(outputDirectory, { entry, watch } = {}) {
    const bundle = await openFunctionsBundle(outputDirectory, entry);
    try {
      await bundle.rebuild();
    } catch (error) {
      await bundle.dispose();
      throw error;
    }
    await (watch ? bundle.watch() : bundle.dispose());
    return bundle.dispose;
  },
  writeFunctionsLockFile,
  writeReleaseWebApp: outputDirectory =>
    buildWithVite(projectPath('web/vite.config.mts'), outputDirectory),
};
