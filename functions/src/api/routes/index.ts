import type { Route } from '@server/api/route';
import { machineRoutes } from './machineRoutes';
import { messageRoutes } from './messageRoutes';
import { readingRoutes } from './readingRoutes';
import { ticketRoutes } from './ticketRoutes';

export const routes: Route[] = [
  ...machineRoutes,
  ...ticketRoutes,
  ...messageRoutes,
  ...readingRoutes,
];
