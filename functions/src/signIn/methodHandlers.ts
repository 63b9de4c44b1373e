import { type User, users } from '@models/accounts/User';
import { Refusal } from '@models/common/Refusal';
import { MINUTE } from '@models/common/Time';
import {
  linkAddress,
  linkPasskey,
  linkProvider,
  listSignInMethods,
  removeSignInMethod,
  signOutOtherDevices,
  startPasskeyRegistration,
  startProviderLink,
} from '@models/signIn/MethodOperations';
import {
  findRemainingMethod,
  RECENT_SIGN_IN_MINUTES,
} from '@models/signIn/SignInMethod';
import type { Context } from '@server/pipeline/context';
import { handle } from '@server/pipeline/handler';
import { redeemCode } from './codes';
import { commitSeparately, startFlow } from './flows';
import {
  createAddressProof,
  identities,
  identitiesOfUser,
  linkIdentity,
  type Proof,
  unlinkIdentity,
} from './identities';
import { getOptions } from './options';
import { withSessionsRevoked } from './sessions';
import { loadSignInMethods } from './userData';

/** The pipeline has loaded the caller's document. */
const getCallerUser = ({ work, caller }: Context): User =>
  work.current(users, caller.id) as User;

const getEditableUntil = ({ authenticatedAt = 0 }: Context): number =>
  authenticatedAt + RECENT_SIGN_IN_MINUTES * MINUTE;

/** A session alone is no proof of the account: it may have been left open on a shared device. */
function requireRecentSignIn(context: Context): void {
  if (context.now >= getEditableUntil(context)) {
    throw new Refusal('signInNotRecent');
  }
}

async function linkToCaller(
  { server, caller, authenticatedAt }: Context,
  proof: Proof,
): Promise<null> {
  await commitSeparately(server, async attempt => {
    const { work, now } = attempt;
    const hasReplaced = await linkIdentity(attempt, caller.id, proof);
    if (hasReplaced) {
      const user = work.current(users, caller.id) as User;
      work.put(users, withSessionsRevoked(user, { now, authenticatedAt }));
    }
  });
  return null;
}

export const methodHandlers = [
  handle(listSignInMethods, {
    apply: async context => ({
      methods: await loadSignInMethods(context, getCallerUser(context)),
      options: getOptions(context.server),
      editableUntil: getEditableUntil(context),
    }),
  }),

  handle(linkAddress, {
    async apply(context, answer) {
      requireRecentSignIn(context);
      const recipient = await redeemCode(context.server, answer);
      return linkToCaller(context, createAddressProof(recipient));
    },
  }),

  handle(startProviderLink, {
    async apply(context, { platform }) {
      requireRecentSignIn(context);
      const { createAuthorizationRequest } = await import('./openId');
      const flowId = startFlow(context, 'authorization', {
        userId: context.caller.id,
      });
      return createAuthorizationRequest(context.server, flowId, platform);
    },
  }),

  handle(linkProvider, {
    async apply(context, grant) {
      requireRecentSignIn(context);
      const { verifyGrant } = await import('./openId');
      const proof = await verifyGrant(context.server, grant, context.caller.id);
      return linkToCaller(context, proof);
    },
  }),

  handle(startPasskeyRegistration, {
    async apply(context) {
      requireRecentSignIn(context);
      const { createRegistrationOptions } = await import('./passkeys');
      const user = getCallerUser(context);
      const owned = await context.work.query(
        identitiesOfUser({ userId: user.id }),
      );
      const flowId = startFlow(context, 'passkeyRegistration', {
        userId: user.id,
      });
      const options = await createRegistrationOptions(
        context.server,
        flowId,
        user,
        owned.flatMap(({ passkey }) => passkey?.credentialId ?? []),
      );
      return { flowId, options };
    },
  }),

  handle(linkPasskey, {
    async apply(context, registration) {
      const { server, caller } = context;
      const { verifyAttestation } = await import('./passkeys');
      const proof = await verifyAttestation(server, caller.id, registration);
      return linkToCaller(context, proof);
    },
  }),

  handle(removeSignInMethod, {
    async apply(context, { methodId }) {
      requireRecentSignIn(context);
      const { work, caller } = context;
      const methods = await loadSignInMethods(context, getCallerUser(context));
      const method = methods.find(({ id }) => id === methodId);
      const remaining = findRemainingMethod(methods, methodId);
      if (!method) {
        throw new Refusal('notFound');
      }
      if (!remaining) {
        throw new Refusal('lastSignInMethod');
      }
      // Fails this commit if a concurrent command removes the remaining method.
      work.guard(identities, { id: remaining.id, userId: caller.id });
      const user = withSessionsRevoked(getCallerUser(context), context);
      unlinkIdentity(work, user, method);
      return null;
    },
  }),

  handle(signOutOtherDevices, {
    async apply(context) {
      requireRecentSignIn(context);
      context.work.put(
        users,
        withSessionsRevoked(getCallerUser(context), context),
      );
      return null;
    },
  }),
];
