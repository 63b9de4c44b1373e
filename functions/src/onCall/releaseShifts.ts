import {
  listLookupDays,
  onCallShifts,
  shiftsByEnd,
} from '@models/onCall/OnCallShift';
import type { Context } from '@server/pipeline/context';

/** Deletes a page of the agent's future shifts and ends the active ones, so that the rota shows the gaps. */
export async function releaseShifts(
  { work, caller: { orgId }, now }: Context,
  agentId: string,
): Promise<number> {
  const shifts = await work.query(
    shiftsByEnd({ orgId, agentId }, { from: now + 1 }),
  );
  for (const shift of shifts) {
    if (shift.start < now) {
      const ended = { ...shift, end: now };
      work.put(onCallShifts, { ...ended, lookupDays: listLookupDays(ended) });
    } else {
      work.remove(onCallShifts, shift.id);
    }
  }
  return shifts.length;
}
