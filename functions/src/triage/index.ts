import { triageItems } from '@models/triage/TriageItem';
import { loadVisible } from '@server/pipeline/context';
import type { Subject } from '@server/pipeline/subject';
import { sweepTriage } from './sweepTriage';
import { triageHandlers } from './triageHandlers';

export const triage: Subject = {
  handlers: triageHandlers,
  sweeps: [sweepTriage],
  fileAccess: {
    [triageItems.name]: (context, id) => loadVisible(context, triageItems, id),
  },
};
