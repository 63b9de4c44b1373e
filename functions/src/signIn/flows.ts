import { randomBytes } from 'node:crypto';
import { defineCollection } from '@models/common/Collection';
import { Refusal } from '@models/common/Refusal';
import { HOUR, MINUTE } from '@models/common/Time';
import { atomically } from '@server/pipeline/atomically';
import type { Attempt } from '@server/pipeline/context';
import { tryToSpend } from '@server/pipeline/rateLimit';
import type { Server } from '@server/server';
import type { Proof } from './identities';
import { getNetworkKey } from './networkLimits';

export const FLOW_LIMITS = { minutes: 15, networkPerHour: 600 };

type FlowPurpose =
  | 'authorization'
  | 'providerSignUp'
  | 'passkeySignIn'
  | 'passkeyRegistration'
  | 'recovery';

/** A single-use record that connects two steps of a sign-in. Its id is a secret of the client that started it. */
interface Flow {
  id: string;
  purpose: FlowPurpose;
  /** The user who is adding a method, or whose account is to be recovered. */
  userId: string | null;
  /** The admin who created a recovery code. */
  createdBy?: string;
  /** The provider account that awaits sign-up. */
  proof: Proof | null;
  /** The proof's label, by which an erasure finds the flow. */
  label: string | null;
  validUntil: number;
  expireAt: Date;
}

export const signInFlows = defineCollection<Flow>('signInFlows', {
  expires: true,
});

/** Returns the flow's id. */
export function startFlow(
  { work, now }: Attempt,
  purpose: FlowPurpose,
  { userId = null, proof = null }: Partial<Pick<Flow, 'userId' | 'proof'>> = {},
): string {
  const id = randomBytes(32).toString('hex');
  const validUntil = now + FLOW_LIMITS.minutes * MINUTE;
  work.put(signInFlows, {
    id,
    purpose,
    userId,
    proof,
    label: proof?.label ?? null,
    validUntil,
    expireAt: new Date(validUntil),
  });
  return id;
}

export async function startAnonymousFlow(
  attempt: Attempt & { address: string },
  purpose: FlowPurpose,
): Promise<string> {
  const isAllowed = await tryToSpend(attempt, {
    key: getNetworkKey(attempt.server, 'flow', attempt.address),
    most: FLOW_LIMITS.networkPerHour,
    perMs: HOUR,
  });
  if (!isAllowed) {
    throw new Refusal('tooManySignInAttempts');
  }
  return startFlow(attempt, purpose);
}

/** Deletes the flow in the commit of `work`. */
export async function takeFlow(
  { work, now }: Attempt,
  purpose: FlowPurpose,
  flowId: string,
): Promise<Flow> {
  const flow = await work.get(signInFlows, flowId);
  if (flow?.purpose !== purpose || flow.validUntil <= now) {
    throw new Refusal('signInFlowExpired');
  }
  work.remove(signInFlows, flowId);
  return flow;
}

/**
 * Deletes the flow in a commit of its own, so that a failed verification also ends it.
 * `userId` must be the user who started it, or null if a visitor did.
 */
export async function consumeFlow(
  server: Server,
  purpose: FlowPurpose,
  flowId: string,
  userId: string | null,
): Promise<void> {
  const flow = await commitSeparately(server, attempt =>
    takeFlow(attempt, purpose, flowId),
  );
  if (flow.userId !== userId) {
    throw new Refusal('signInFlowExpired');
  }
}

/**
 * A conflict in the handler's own unit of work would run the handler again, after its single-use
 * code or flow is gone. Writes that follow a redemption therefore retry on their own.
 */
export const commitSeparately = <Result>(
  server: Server,
  change: (attempt: Attempt) => Promise<Result>,
): Promise<Result> =>
  atomically(server.db, work => change({ server, work, now: server.now() }));
