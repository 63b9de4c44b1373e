import type { RouteTable } from '@navigation/Route';
import AlertsScreen from '@views/alerts/AlertsScreen';
import HistoryScreen from '@views/history/HistoryScreen';

export type HistoryParams = {
  History: { machineId: string };
  Alerts: undefined;
};

export const historyRoutes: RouteTable<HistoryParams> = {
  History: { screen: HistoryScreen, path: 'machines/:machineId/history' },
  Alerts: { screen: AlertsScreen, path: 'alerts' },
};
