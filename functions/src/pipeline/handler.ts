import {
  type Member,
  memberOf,
  type Role,
  type User,
  users,
} from '@models/accounts/User';
import type { Collection } from '@models/common/Collection';
import {
  mayRun,
  type Operation,
  type PayloadOf,
  type ResultOf,
} from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import type { Channel } from '@models/history/HistoryEvent';
import { type Attempt, type Context, requireAnyModule } from './context';

/** An actor with no account. Its entry point authenticates it and decides its role and scope. */
export interface ExternalSender extends Member<Role> {
  type: 'apiKey' | 'contact';
  channel: Channel;
}

/** Who sent an operation. A system sender's id is the name of its rule. */
export type Sender =
  | { type: 'visitor'; id: string }
  | { type: 'user'; id: string; channel?: Channel; authenticatedAt?: number }
  | { type: 'system'; id: string; orgId: string }
  | ExternalSender;

export type Read = readonly [Collection, string];

export interface Handler<O extends Operation = Operation> {
  operation: O;
  /** Records that the payload names, fetched in the same round trip as the caller. */
  reads(payload: PayloadOf<O>): Read[];
  /** Collections keyed by organisation id, prefetched with `reads` if the sender's organisation is known. */
  organizationReads?: Collection[];
  /** The id of the record that concurrent commands most likely conflict on, if it is not the machine. */
  getContendedId?(payload: PayloadOf<O>): string | undefined;
  run(
    attempt: Attempt,
    sender: Sender,
    payload: PayloadOf<O>,
  ): Promise<ResultOf<O>>;
}

interface Steps<O extends Operation, C>
  extends Pick<Handler<O>, 'organizationReads' | 'getContendedId'> {
  reads?: (payload: PayloadOf<O>) => Read[];
  apply: (context: C, payload: PayloadOf<O>) => Promise<ResultOf<O>>;
}

type Admit<C> = (
  attempt: Attempt,
  sender: Sender,
  operation: Operation,
) => Promise<C>;

const handlerAdmitting =
  <C>(admit: Admit<C>) =>
  <O extends Operation>(
    operation: O,
    { reads = () => [], apply, ...hints }: Steps<O, C>,
  ): Handler<O> => ({
    ...hints,
    operation,
    reads,
    run: async (attempt, sender, payload) =>
      apply(await admit(attempt, sender, operation), payload),
  });

async function loadUser({ work }: Attempt, sender: Sender): Promise<User> {
  const user = sender.type === 'user' && (await work.get(users, sender.id));
  if (!user) {
    throw new Refusal('signedOut');
  }
  return user;
}

type Identity = Pick<
  Context,
  'caller' | 'actorType' | 'channel' | 'authenticatedAt'
>;

async function identifySender(
  attempt: Attempt,
  sender: Sender,
): Promise<Identity | null> {
  switch (sender.type) {
    case 'system': {
      const { id, orgId } = sender;
      const caller: Member = { id, orgId, role: 'system', customerId: null };
      return { caller, actorType: 'system', channel: 'system' };
    }
    case 'apiKey':
    case 'contact': {
      const { type, channel, ...caller } = sender;
      return { caller, actorType: type, channel };
    }
    case 'user': {
      const caller = memberOf(await loadUser(attempt, sender));
      const { channel = 'app', authenticatedAt } = sender;
      return caller && { caller, actorType: 'user', channel, authenticatedAt };
    }
    case 'visitor':
      throw new Refusal('signedOut');
  }
}

/** Handles an operation for members whose role it lists, while its module is on. */
export const handle = handlerAdmitting<Context>(
  async (attempt, sender, operation) => {
    const identity = await identifySender(attempt, sender);
    if (!identity || !mayRun(identity.caller, operation)) {
      throw new Refusal('forbidden');
    }
    const context: Context = { ...attempt, ...identity };
    if (operation.module) {
      await requireAnyModule(context, [operation.module]);
    }
    return context;
  },
);

/** Handles an operation for a signed-in user who is in no organisation yet. */
export const handleForNewcomer = handlerAdmitting<Attempt & { user: User }>(
  async (attempt, sender) => {
    const user = await loadUser(attempt, sender);
    if (user.orgId) {
      throw new Refusal('forbidden');
    }
    return { ...attempt, user };
  },
);

/** Handles a sign-in step. A visitor is known only by network address. */
export const handleForVisitor = handlerAdmitting<Attempt & { address: string }>(
  async (attempt, sender) => ({
    ...attempt,
    address: sender.id,
  }),
);
