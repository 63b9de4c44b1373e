import { Refusal } from '@models/common/Refusal';
import {
  finishPasskeySignIn,
  finishProviderSignIn,
  getSignInOptions,
  redeemSignInCode,
  requestSignInCode,
  signUpWithProvider,
  startPasskeySignIn,
  startProviderSignIn,
} from '@models/signIn/SignInOperations';
import type { Attempt } from '@server/pipeline/context';
import { handleForVisitor } from '@server/pipeline/handler';
import type { Server } from '@server/server';
import { listAddressKinds } from './codeChannels';
import { redeemCode, sendCode } from './codes';
import {
  commitSeparately,
  startAnonymousFlow,
  startFlow,
  takeFlow,
} from './flows';
import {
  createAddressProof,
  findOrCreateUser,
  findUserId,
  linkIdentity,
  type Proof,
} from './identities';
import { getOptions } from './options';
import { issueToken } from './sessions';

// ./openId and ./passkeys are imported on use, to keep their libraries out of every cold start.

const lookUpUserId = (server: Server, proof: Proof): Promise<string | null> =>
  commitSeparately(server, attempt => findUserId(attempt, proof));

async function reauthenticateUser(
  server: Server,
  proof: Proof,
  expectedUserId: string,
): Promise<{ token: string }> {
  if ((await lookUpUserId(server, proof)) !== expectedUserId) {
    throw new Refusal('signInOfOtherAccount');
  }
  return issueToken(server, expectedUserId);
}

async function takeProviderProof(
  attempt: Attempt,
  signUpFlowId: string,
): Promise<Proof> {
  const { proof } = await takeFlow(attempt, 'providerSignUp', signUpFlowId);
  return proof as Proof;
}

export const signInHandlers = [
  handleForVisitor(getSignInOptions, {
    apply: async ({ server }) => getOptions(server),
  }),

  handleForVisitor(requestSignInCode, {
    apply: ({ server, address }, applicant) =>
      sendCode(server, applicant, address),
  }),

  handleForVisitor(redeemSignInCode, {
    async apply({ server }, { expectedUserId, signUpFlowId, ...answer }) {
      const applicant = await redeemCode(server, answer);
      const proof = createAddressProof(applicant);
      if (expectedUserId) {
        return reauthenticateUser(server, proof, expectedUserId);
      }
      const userId = await commitSeparately(server, async attempt => {
        const id = await findOrCreateUser(attempt, proof, applicant.language);
        if (signUpFlowId) {
          const providerProof = await takeProviderProof(attempt, signUpFlowId);
          await linkIdentity(attempt, id, providerProof);
        }
        return id;
      });
      return issueToken(server, userId);
    },
  }),

  handleForVisitor(startProviderSignIn, {
    async apply(attempt, { platform }) {
      const { createAuthorizationRequest } = await import('./openId');
      const flowId = await startAnonymousFlow(attempt, 'authorization');
      return createAuthorizationRequest(attempt.server, flowId, platform);
    },
  }),

  handleForVisitor(finishProviderSignIn, {
    async apply(attempt, { expectedUserId, language, ...grant }) {
      const { server } = attempt;
      const { verifyGrant } = await import('./openId');
      const proof = await verifyGrant(server, grant, null);
      if (expectedUserId) {
        return reauthenticateUser(server, proof, expectedUserId);
      }
      const canVerifyAddress = listAddressKinds(server).length > 0;
      const userId = await commitSeparately(server, separate =>
        canVerifyAddress
          ? findUserId(separate, proof)
          : findOrCreateUser(separate, proof, language),
      );
      if (userId) {
        return issueToken(server, userId);
      }
      const signUpFlowId = startFlow(attempt, 'providerSignUp', { proof });
      return { signUpFlowId, email: proof.label };
    },
  }),

  handleForVisitor(signUpWithProvider, {
    async apply({ server }, { signUpFlowId, language }) {
      const userId = await commitSeparately(server, async attempt => {
        const proof = await takeProviderProof(attempt, signUpFlowId);
        return findOrCreateUser(attempt, proof, language);
      });
      return issueToken(server, userId);
    },
  }),

  handleForVisitor(startPasskeySignIn, {
    async apply(attempt) {
      const { createAuthenticationOptions } = await import('./passkeys');
      const flowId = await startAnonymousFlow(attempt, 'passkeySignIn');
      const options = await createAuthenticationOptions(attempt.server, flowId);
      return { flowId, options };
    },
  }),

  handleForVisitor(finishPasskeySignIn, {
    async apply(attempt, { flowId, assertion, expectedUserId }) {
      const { server } = attempt;
      const { verifyAssertion } = await import('./passkeys');
      const proof = await verifyAssertion(attempt, flowId, assertion);
      if (expectedUserId) {
        return reauthenticateUser(server, proof, expectedUserId);
      }
      const userId = await lookUpUserId(server, proof);
      if (!userId) {
        throw new Refusal('passkeyRejected');
      }
      return issueToken(server, userId);
    },
  }),
];
