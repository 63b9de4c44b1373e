import path from 'node:path';

/** False in the npm package, which has no sources and may be read-only. */
export const IS_CHECKOUT: boolean = true;

export const ROOT_DIRECTORY = path.resolve(__dirname, '..');
