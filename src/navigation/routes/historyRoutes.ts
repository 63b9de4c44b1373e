import type { RouteTable } from '@navigation/Route';

export type HistoryParams = { History: { machineId: string } };

export const historyRoutes: RouteTable<HistoryParams> = {};
