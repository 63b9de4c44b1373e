import type { AppInfo } from './types';

// The web build takes this from package.json.
export const appInfo: AppInfo = { version: import.meta.env.VITE_APP_VERSION };
