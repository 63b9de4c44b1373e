import type { RouteTable } from '@navigation/Route';
import ApiKeyFormScreen from '@views/api/ApiKeyFormScreen';
import ApiKeysScreen from '@views/api/ApiKeysScreen';

export type ApiParams = {
  ApiKeys: undefined;
  ApiKeyForm: undefined;
};

const roles = ['admin'] as const;

export const apiRoutes: RouteTable<ApiParams> = {
  ApiKeys: { screen: ApiKeysScreen, path: 'api-keys', roles },
  ApiKeyForm: { screen: ApiKeyFormScreen, path: 'api-keys/new', roles },
};
