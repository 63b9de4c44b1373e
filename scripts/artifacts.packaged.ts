import type { Artifacts } from './artifacts';
import { copyWritable } from './copyWritable';
import { PREBUILT } from './prebuilt';

export const artifacts: Artifacts = {
  async writeFunctionsCode(outputDirectory) {
    await copyWritable(PREBUILT.functionsCode, outputDirectory);
    return async () => {};
  },
  writeFunctionsLockFile: file =>
    copyWritable(PREBUILT.functionsLockFile, file),
  writeReleaseWebApp: outputDirectory =>
    copyWritable(PREBUILT.releaseWebApp, outputDirectory),
};
