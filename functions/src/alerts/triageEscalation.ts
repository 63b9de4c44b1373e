import { z } from 'zod';
import { NO_ESCALATION } from '@models/alerts/Escalation';
import { acknowledgeTriageItem } from '@models/alerts/EscalationOperations';
import { defineCommand } from '@models/common/Operation';
import { defineQuery } from '@models/common/Query';
import { triageItems } from '@models/triage/TriageItem';
import { loadVisible } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import { forEachDue } from '@server/sweep/forEachDue';
import { buildTriageEvent } from '@server/triage/triageAlerts';
import { advanceDueEscalation, ESCALATION_RULE } from './escalationPolicy';
import { raiseUrgentAlert } from './raiseAlert';

export const triageByEscalationDueTime = defineQuery(triageItems, {
  where: [],
  orderBy: 'escalationDueAt',
  pageSize: 100,
});

export const acknowledgeTriageHandler = handle(acknowledgeTriageItem, {
  reads: ({ itemId }) => [[triageItems, itemId]],
  async apply(context, { itemId }) {
    const item = await loadVisible(context, triageItems, itemId);
    context.work.put(triageItems, { ...item, ...NO_ESCALATION });
    return null;
  },
});

const escalateHandler = handle(
  defineCommand({
    type: 'triage.escalate',
    roles: ['system'],
    payload: acknowledgeTriageItem.payload,
    result: z.null(),
  }),
  {
    async apply(context, { itemId }) {
      const item = await context.work.get(triageItems, itemId);
      const step = item && (await advanceDueEscalation(context, item, null));
      if (step) {
        context.work.put(triageItems, { ...item, ...step.state });
        const event = buildTriageEvent(context, item, 'triage.escalated');
        const id = `${event.id}_${item.escalationDueAt}`;
        await raiseUrgentAlert(context, { ...event, id }, step.recipientIds);
      }
      return null;
    },
  },
);

export const escalateDueTriageItems = (server: Server): Promise<void> =>
  forEachDue(server, triageByEscalationDueTime, ({ id: itemId, orgId }) =>
    perform(
      server,
      escalateHandler,
      { type: 'system', id: ESCALATION_RULE, orgId },
      { id: null, payload: { itemId } },
    ),
  );
