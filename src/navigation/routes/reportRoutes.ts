import type { RouteTable } from '@navigation/Route';
import ReportsScreen from '@views/reports/ReportsScreen';

export type ReportParams = { Reports: undefined };

export const reportRoutes: RouteTable<ReportParams> = {
  Reports: { screen: ReportsScreen, path: 'reports' },
};
