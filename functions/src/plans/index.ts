import type { Subject } from '@server/pipeline/subject';
import { choiceHandlers } from './choices';
import { coverageHandlers } from './coverage';
import { policyHandlers, topUpHolidays } from './policies';
import { servicePlanHandlers } from './servicePlans';

export const plans: Subject = {
  handlers: [
    ...policyHandlers,
    ...servicePlanHandlers,
    ...coverageHandlers,
    ...choiceHandlers,
  ],
  sweeps: [topUpHolidays],
};
