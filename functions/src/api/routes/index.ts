import type { Route } from '@server/api/route';
import { customerRoutes } from './customerRoutes';
import { machineRoutes } from './machineRoutes';
import { messageRoutes } from './messageRoutes';
import { orderRoutes } from './orderRoutes';
import { partRoutes } from './partRoutes';
import { readingRoutes } from './readingRoutes';
import { ticketRoutes } from './ticketRoutes';

export const routes: Route[] = [
  ...machineRoutes,
  ...ticketRoutes,
  ...messageRoutes,
  ...readingRoutes,
  ...customerRoutes,
  ...orderRoutes,
  ...partRoutes,
];
