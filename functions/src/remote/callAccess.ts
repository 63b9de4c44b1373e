import { Refusal } from '@models/common/Refusal';
import { machines } from '@models/machines/Machine';
import {
  type ArSession,
  arSessions,
  isParticipant,
} from '@models/remote/ArSession';
import { requireModule } from '@server/machines/loadMachine';
import { type Context, loadVisible } from '@server/pipeline/context';
import type { Read } from '@server/pipeline/handler';

export const listSessionReads = ({
  sessionId,
}: {
  sessionId: string;
}): Read[] => [[arSessions, sessionId]];

/** A call needs its customer, so the machine's plan limits staff too. */
export async function requireCallCoverage(
  context: Context,
  { machineId, customerId }: Pick<ArSession, 'machineId' | 'customerId'>,
): Promise<void> {
  const customerContext: Context = {
    ...context,
    caller: { ...context.caller, role: 'customer', customerId },
  };
  const machine = await loadVisible(customerContext, machines, machineId);
  await requireModule(customerContext, machine, 'remoteSupport');
}

/** The same test as `isInCall` in firestore.rules. */
export async function loadActiveCall(
  context: Context,
  sessionId: string,
): Promise<ArSession> {
  const session = await loadVisible(context, arSessions, sessionId);
  if (!isParticipant(session, context.caller.id)) {
    throw new Refusal('forbidden');
  }
  if (session.status !== 'active') {
    throw new Refusal('callOver');
  }
  await requireCallCoverage(context, session);
  return session;
}
