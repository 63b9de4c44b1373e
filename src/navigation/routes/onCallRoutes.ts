import { STAFF_ROLES } from '@models/accounts/User';
import type { RouteTable } from '@navigation/Route';
import LogCallScreen from '@views/calls/LogCallScreen';
import NotificationsScreen from '@views/notifications/NotificationsScreen';
import OnCallScreen from '@views/onCall/OnCallScreen';
import ShiftFormScreen from '@views/onCall/ShiftFormScreen';

export type OnCallParams = {
  OnCall: undefined;
  /** `start` and `end` prefill a new shift, in epoch milliseconds. */
  ShiftForm: { shiftId?: string; start?: string; end?: string } | undefined;
  LogCall: { ticketId?: string } | undefined;
  Notifications: undefined;
};

export const onCallRoutes: RouteTable<OnCallParams> = {
  OnCall: { screen: OnCallScreen, path: 'on-call', module: 'onCall' },
  ShiftForm: {
    screen: ShiftFormScreen,
    path: 'on-call/shift/:shiftId?',
    roles: STAFF_ROLES,
    module: 'onCall',
  },
  LogCall: {
    screen: LogCallScreen,
    path: 'log-call/:ticketId?',
    roles: STAFF_ROLES,
  },
  Notifications: { screen: NotificationsScreen, path: 'notifications' },
};
