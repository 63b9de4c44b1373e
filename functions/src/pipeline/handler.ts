import { memberOf, type User, users } from '@models/accounts/User';
import type { Collection } from '@models/common/Collection';
import {
  mayRun,
  type Operation,
  type PayloadOf,
  type ResultOf,
} from '@models/common/Operation';
import { Refusal } from '@models/common/Refusal';
import { type Attempt, type Context, loadOrganization } from './context';

/** Who sent an operation. A system sender's id is the name of its rule. */
export type Sender =
  | { type: 'visitor'; id: string }
  | { type: 'user'; id: string }
  | { type: 'system'; id: string; orgId: string };

export type Read = readonly [Collection, string];

export interface Handler<O extends Operation = Operation> {
  operation: O;
  /** Records that the payload names, fetched in the same round trip as the caller. */
  reads(payload: PayloadOf<O>): Read[];
  run(
    attempt: Attempt,
    sender: Sender,
    payload: PayloadOf<O>,
  ): Promise<ResultOf<O>>;
}

interface Steps<O extends Operation, C> {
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
    { reads = () => [], apply }: Steps<O, C>,
  ): Handler<O> => ({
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

/** Handles an operation for members whose role it lists, while its module is on. */
export const handle = handlerAdmitting<Context>(
  async (attempt, sender, operation) => {
    const caller =
      sender.type === 'system'
        ? {
            id: sender.id,
            orgId: sender.orgId,
            role: sender.type,
            customerId: null,
          }
        : memberOf(await loadUser(attempt, sender));
    if (!caller || !mayRun(caller, operation)) {
      throw new Refusal('forbidden');
    }
    const context: Context = {
      ...attempt,
      caller,
      channel: sender.type === 'system' ? 'system' : 'app',
    };
    if (
      operation.module &&
      !(await loadOrganization(context)).enabledModules.includes(
        operation.module,
      )
    ) {
      throw new Refusal('moduleOff');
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
