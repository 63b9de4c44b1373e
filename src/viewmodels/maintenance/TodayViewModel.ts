import { DateTime } from 'luxon';
import { MINUTE } from '@models/common/Time';
import { useNow } from '@viewmodels/common/SessionViewModel';

/** The date in the device's time zone, as YYYY-MM-DD. */
export const useToday = (): string =>
  DateTime.fromMillis(useNow(MINUTE)).toISODate() ?? '';
