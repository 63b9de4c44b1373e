import { STAFF_ROLES } from '@models/accounts/User';
import { STOCK_MODULES } from '@models/parts/Part';
import type { RouteTable } from '@navigation/Route';
import PartFormScreen from '@views/parts/PartFormScreen';
import PartScreen from '@views/parts/PartScreen';
import PartsScreen from '@views/parts/PartsScreen';

export type PartParams = {
  Parts: undefined;
  Part: { partId: string };
  PartForm: { partId?: string } | undefined;
};

const staffOnly = { roles: STAFF_ROLES, module: STOCK_MODULES } as const;

export const partRoutes: RouteTable<PartParams> = {
  Parts: { screen: PartsScreen, path: 'parts', ...staffOnly },
  PartForm: { screen: PartFormScreen, path: 'parts/form', ...staffOnly },
  Part: { screen: PartScreen, path: 'parts/:partId', ...staffOnly },
};
