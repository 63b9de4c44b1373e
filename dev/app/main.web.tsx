import { routes } from '@navigation/routes';
import type { Services } from '@services/types';
import { showApp } from '../../web/showApp';
import { devServices } from './devServices';
import { logReads, type ReadLog } from './readLog';

/** A test that counts reads sets `readLog` before the page loads. It then also gets the route table. */
function withReadLog(services: Services): Services {
  const { readLog } = globalThis as { readLog?: ReadLog };
  if (!readLog) {
    return services;
  }
  Object.assign(globalThis, { routes });
  return { ...services, database: logReads(services.database, readLog) };
}

void showApp(settings => withReadLog(devServices(settings)));
