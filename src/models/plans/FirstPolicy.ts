import { DEFAULT_LANGUAGE } from '@models/common/Language';
import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import type { SlaPolicy } from './Subscription';

/** What a new organisation starts with. */
export const firstPolicy = (orgId: string): SlaPolicy => ({
  id: orgId,
  orgId,
  rules: DEFAULT_SLA_RULES,
  revision: orgId,
  workedHolidays: [],
  holidayLanguage: DEFAULT_LANGUAGE,
  topUpAt: null,
});
