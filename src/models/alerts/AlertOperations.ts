import { z } from 'zod';
import { ROLES } from '@models/accounts/User';
import { defineRequest } from '@models/common/Operation';

/** Alerts raised after the instant `until` stay unread, because the user has not seen them. */
export const markAllAlertsRead = defineRequest({
  type: 'alerts.markAllRead',
  roles: ROLES,
  perMinute: 30,
  payload: z.object({ until: z.int() }),
  result: z.null(),
});
