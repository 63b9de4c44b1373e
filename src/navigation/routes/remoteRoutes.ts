import type { RouteTable } from '@navigation/Route';
import RemoteCallScreen from '@views/remote/RemoteCallScreen';

export type RemoteParams = {
  RemoteCall: { ticketId: string; sessionId: string };
};

export const remoteRoutes: RouteTable<RemoteParams> = {
  RemoteCall: {
    screen: RemoteCallScreen,
    path: 'tickets/:ticketId/calls/:sessionId',
    module: 'remoteSupport',
    slidesUp: true,
  },
};
