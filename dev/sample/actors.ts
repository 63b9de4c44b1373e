import { randomUUID } from 'node:crypto';
import {
  acceptInvite,
  createInvite,
  createOrganization,
} from '@models/accounts/AccountOperations';
import type { Member, Role } from '@models/accounts/User';
import type { Language } from '@models/common/Language';
import type { InputOf, Operation, ResultOf } from '@models/common/Operation';
import { atomically } from '@server/pipeline/atomically';
import type { Handler } from '@server/pipeline/handler';
import { perform } from '@server/pipeline/perform';
import type { Server } from '@server/server';
import {
  createAddressProof,
  findOrCreateUser,
} from '@server/signIn/identities';
import { handlerFor } from '@server/subjects';

export interface Person {
  email: string;
  displayName: string;
  language?: Language;
}

/** Someone who sends operations straight into the pipeline, at the present time or `at` another. */
export interface Newcomer extends Person {
  id: string;
  run<O extends Operation>(
    operation: O,
    payload: InputOf<O>,
    options?: { id?: string; at?: number },
  ): Promise<ResultOf<O>>;
}

export type Actor = Newcomer & Member<Role>;

export async function signUp(
  server: Server,
  person: Person,
): Promise<Newcomer> {
  const { email, language = 'en' } = person;
  const proof = createAddressProof({ email });
  const userId = await atomically(server.db, work =>
    findOrCreateUser({ server, work, now: server.now() }, proof, language),
  );
  return {
    ...person,
    id: userId,
    run: (operation, payload, { id = randomUUID(), at } = {}) =>
      perform(
        at === undefined ? server : { ...server, now: () => at },
        handlerFor(operation.type) as Handler<typeof operation>,
        { type: 'user', id: userId },
        { id, payload },
      ),
  };
}

export async function foundOrganization(
  server: Server,
  name: string,
  person: Person,
): Promise<Actor> {
  const founder = await signUp(server, person);
  const { orgId } = await founder.run(createOrganization, {
    name,
    displayName: person.displayName,
  });
  return { ...founder, orgId, role: 'admin', customerId: null };
}

export async function bringIn(
  server: Server,
  admin: Actor,
  person: Person,
  role: Role,
  customerId: string | null = null,
): Promise<Actor> {
  const [{ code }, invited] = await Promise.all([
    admin.run(createInvite, { role, customerId }),
    signUp(server, person),
  ]);
  const { orgId } = await invited.run(acceptInvite, {
    code,
    displayName: person.displayName,
  });
  return { ...invited, orgId, role, customerId };
}
