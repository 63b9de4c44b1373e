import { PREBUILT } from '../../scripts/prebuilt';
import type { CreatePageHandler } from './pageHandler';
import { serveStaticApp } from './serveStaticApp';

export const createPageHandler: CreatePageHandler = async () =>
  serveStaticApp(PREBUILT.trialWebApp);
