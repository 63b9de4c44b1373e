import path from 'node:path';

export const IS_CHECKOUT = false;

/** The bundle is in dist/package/cli. */
export const ROOT_DIRECTORY = path.resolve(import.meta.dirname, '../../..');
