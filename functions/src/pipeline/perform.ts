import { LRUCache } from 'lru-cache';
import { isSessionRevoked, users } from '@models/accounts/User';
import { parseOrRefuse } from '@models/common/Fields';
import {
  COMMANDS_PER_MINUTE,
  type InputOf,
  type Operation,
  type PayloadOf,
  type ResultOf,
} from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import { historyHeads } from '@models/history/HistoryEvent';
import type { Server } from '@server/server';
import { atomically } from './atomically';
import type { Handler, Read, Sender } from './handler';
import { inTurn } from './inTurn';
import { type RateLimit, rateWindowOf, tryToSpend } from './rateLimit';
import { receiptId, receipts, replayResult } from './receipts';
import { UnitOfWork } from './unitOfWork';

function rateLimitOf(
  { type, endpoint, perMinute }: Operation,
  sender: Sender,
): RateLimit | null {
  // The HTTP API counts every request of an API key itself, including refused ones.
  const isPerson = sender.type === 'user' || sender.type === 'contact';
  if (!isPerson || (!perMinute && endpoint !== 'command')) {
    return null;
  }
  return {
    key: `${sender.id}_${perMinute ? type : endpoint}`,
    most: perMinute ?? COMMANDS_PER_MINUTE,
    perMs: MINUTE,
  };
}

/** Only a prefetch hint: a handler reads by its caller's real `orgId`. */
const orgIdByUser = new LRUCache<string, string>({ max: 10_000 });

function listOrganizationReads(
  { organizationReads = [] }: Pick<Handler, 'organizationReads'>,
  sender: Sender,
): Read[] {
  const orgId = 'orgId' in sender ? sender.orgId : orgIdByUser.get(sender.id);
  return orgId ? organizationReads.map(collection => [collection, orgId]) : [];
}

export interface Invocation<O extends Operation> {
  /** Null only where no receipt is needed, as for a system rule that is idempotent. */
  id: string | null;
  payload: InputOf<O>;
  /** Stored in the receipt. Repeating `id` with a different hash is refused. */
  requestHash?: string;
}

/** The pipeline: parse, admit the sender, apply the rule, and commit its writes with the receipt. */
export async function perform<O extends Operation>(
  server: Server,
  handler: Handler<O>,
  sender: Sender,
  { id, payload: input, requestHash }: Invocation<O>,
): Promise<ResultOf<O>> {
  const { operation } = handler;
  const payload = parseOrRefuse(operation.payload, input) as PayloadOf<O>;
  const receipt =
    id && operation.endpoint === 'command' ? receiptId(sender.id, id) : null;
  const limit = rateLimitOf(operation, sender);

  const applyOnce = async (work: UnitOfWork): Promise<unknown> => {
    const reads: (Read | null)[] = [
      sender.type === 'user' ? [users, sender.id] : null,
      receipt ? [receipts, receipt] : null,
      limit && rateWindowOf(limit, server.now()),
      ...handler.reads(payload),
      ...listOrganizationReads(handler, sender),
    ];
    await Promise.all(reads.map(read => read && work.get(...read)));
    // Taken after the reads, so that it is never earlier than a change they show.
    const attempt = { server, work, now: server.now() };

    const user = work.current(users, sender.id);
    if (user?.orgId) {
      orgIdByUser.set(user.id, user.orgId);
    }
    const signedInAt = sender.type === 'user' && sender.authenticatedAt;
    if (user && signedInAt && isSessionRevoked(user, signedInAt)) {
      throw new Refusal('sessionRevoked');
    }
    if (user?.active === false) {
      throw new Refusal('deactivated');
    }
    const earlier = receipt && work.current(receipts, receipt);
    if (earlier) {
      return replayResult(earlier, requestHash);
    }
    if (limit && !(await tryToSpend(attempt, limit))) {
      throw new Refusal('rateLimited');
    }
    const result = await handler.run(attempt, sender, payload);
    if (receipt) {
      work.put(receipts, {
        id: receipt,
        type: operation.type,
        result,
        at: attempt.now,
        ...(requestHash && { requestHash }),
      });
    }
    return result;
  };

  // A twin of this command may have committed between two rounds of reads, and so caused the refusal.
  const unlessTwinSucceeded = async (error: unknown): Promise<unknown> => {
    const mayBeTwin =
      receipt &&
      error instanceof Refusal &&
      !['deactivated', 'sessionRevoked'].includes(error.reason.code);
    const twin =
      mayBeTwin && (await new UnitOfWork(server.db).get(receipts, receipt));
    if (!twin) {
      throw error;
    }
    return replayResult(twin, requestHash);
  };

  // Commands on one machine would only make each other start over.
  // Requests are not serialised: one may block for seconds on the model server.
  const commandReads =
    operation.endpoint === 'command' ? handler.reads(payload) : [];
  const machineId = commandReads.find(
    ([collection]) => collection === historyHeads,
  )?.[1];
  const contendedId = handler.getContendedId?.(payload) ?? machineId;
  return (await inTurn(contendedId, () =>
    atomically(server.db, applyOnce),
  ).catch(unlessTwinSucceeded)) as ResultOf<O>;
}
