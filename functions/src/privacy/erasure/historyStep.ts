import { groupBy } from 'es-toolkit';
import { type HistoryEvent, historyEvents } from '@models/history/HistoryEvent';
import { clearSealedTexts, openLog } from '@server/history/machineLog';
import type { Context } from '@server/pipeline/context';
import {
  type ErasureStep,
  type ErasureTarget,
  filterByOrganization,
} from './erasureStep';

/**
 * Clears the texts of `events` that `selectDigests` returns. The erasure is appended once per log
 * and readership, so that whoever reads a cleared text can verify it.
 */
export async function eraseFromEvents(
  context: Context,
  events: HistoryEvent[],
  selectDigests: (event: HistoryEvent) => string[],
): Promise<void> {
  const groups = groupBy(events, ({ machineId, customerId, audience }) =>
    [machineId, customerId, audience].join('/'),
  );
  for (const group of Object.values(groups)) {
    const [first] = group;
    const erases = group.flatMap(selectDigests);
    if (!first || erases.length === 0) {
      continue;
    }
    const { machineId, customerId, audience } = first;
    const log = await openLog(context, machineId);
    group.forEach(event =>
      clearSealedTexts(context, event, selectDigests(event)),
    );
    log.append({
      kind: 'machine.personalDataErased',
      refId: machineId,
      customerId,
      audience,
      erases,
    });
  }
}

/** A machine event's texts are its customer and site, which are machine records and stay. */
function selectMentions(event: HistoryEvent, target: ErasureTarget): string[] {
  const matcher = target.getTextMatcher(event);
  return Object.values(event.topic === 'machine' ? {} : event.texts)
    .filter(({ value }) => matcher.isFoundIn(value))
    .map(({ digest }) => digest);
}

export const historyStep: ErasureStep<HistoryEvent> = {
  collection: historyEvents,
  getFilters: filterByOrganization,
  isAffected: (event, target) => selectMentions(event, target).length > 0,
  erase: (context, events, target) =>
    eraseFromEvents(context, events, event => selectMentions(event, target)),
};
