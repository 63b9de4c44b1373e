import type { Subject } from '@server/pipeline/subject';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { deliverEffect } from './deliverEffect';
import { effectsByDueTime } from './effect';

const deliverDueEffects = (server: Server): Promise<void> =>
  forEachDue(server, effectsByDueTime, ({ id }) => deliverEffect(server, id));

export const effects: Subject = { sweeps: [deliverDueEffects] };
