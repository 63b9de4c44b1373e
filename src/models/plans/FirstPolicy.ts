import { DEFAULT_SLA_RULES } from '@models/sla/SlaPolicy';
import type { SlaPolicy } from './Subscription';

/** What a new organisation starts with. */
export const firstPolicy = (orgId: string): SlaPolicy => ({
  id: orgId,
  orgId,
  rules: DEFAULT_SLA_RULES,
});
