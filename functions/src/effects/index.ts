import type { Subject } from '@server/pipeline/subject';
import { forEachDue } from '@server/sweep/forEachDue';
import { deliverEffect } from './deliverEffect';
import { effectsByDueTime } from './effect';

export const effects: Subject = {
  sweeps: [
    server =>
      forEachDue(server, effectsByDueTime, ({ id }) =>
        deliverEffect(server, id),
      ),
  ],
};
