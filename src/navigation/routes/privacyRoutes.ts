import type { RouteTable } from '@navigation/Route';
import DeletionRequestsScreen from '@views/privacy/DeletionRequestsScreen';
import ErasureScreen from '@views/privacy/ErasureScreen';
import PrivacyScreen from '@views/privacy/PrivacyScreen';

export type PrivacyParams = {
  Privacy: undefined;
  DeletionRequests: undefined;
  Erasure: { personId: string };
};

const roles = ['admin'] as const;

export const privacyRoutes: RouteTable<PrivacyParams> = {
  Privacy: { screen: PrivacyScreen, path: 'privacy' },
  DeletionRequests: {
    screen: DeletionRequestsScreen,
    path: 'deletion-requests',
    roles,
  },
  Erasure: {
    screen: ErasureScreen,
    path: 'deletion-requests/:personId',
    roles,
  },
};
