import { TextDecoder } from '@exodus/bytes/encoding.js';

// Node 20's own TextDecoder reads Windows-1252 as ISO 8859-1, which loses € and œ.
Object.assign(globalThis, { TextDecoder });
