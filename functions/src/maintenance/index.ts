import type { Subject } from '@server/pipeline/subject';
import { modelPlanHandlers } from './modelPlanHandlers';
import { recordHoursHandler } from './operatingHours';
import { planHandlers } from './planHandlers';
import { sweepRollouts } from './rollout';

export const maintenance: Subject = {
  handlers: [...planHandlers, ...modelPlanHandlers, recordHoursHandler],
  sweeps: [sweepRollouts],
};
