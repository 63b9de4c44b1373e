import { noop } from 'es-toolkit';
import type { FirebaseError } from 'firebase/app';
import {
  type Auth,
  onAuthStateChanged,
  signInWithCustomToken,
  signOut,
} from 'firebase/auth';
import type { Firestore } from 'firebase/firestore';
import {
  type Functions,
  type FunctionsError,
  httpsCallableFromURL,
} from 'firebase/functions';
import type { Endpoint, Envelope, Reply } from '@models/common/Operation';
import { Refusal, type RefusalReason } from '@models/common/Refusal';
import { SECOND } from '@models/common/Time';
import type { Backend, Identity, Transport } from './backend';
import { firestoreDatabase } from './firestoreDatabase';

export interface FirebaseClients {
  auth: Auth;
  db: Firestore;
  functions: Functions;
  functionsUrl: string;
}

const TIMEOUT: Record<Endpoint, number> = {
  command: 30 * SECOND,
  request: 120 * SECOND,
  signIn: 60 * SECOND,
};

function toRefusal({ code, details }: FunctionsError): Refusal {
  if (details) {
    const reason = details as RefusalReason;
    return new Refusal(reason.code, reason.values);
  }
  // The SDK reports a lost connection and a server fault alike.
  return new Refusal(
    code === 'functions/unauthenticated' ? 'signedOut' : 'unreachable',
  );
}

const callableTransport =
  ({ auth, functions, functionsUrl }: FirebaseClients): Transport =>
  (endpoint, envelope) =>
    httpsCallableFromURL<Envelope, Reply>(
      functions,
      `${functionsUrl}/${endpoint}`,
      { timeout: TIMEOUT[endpoint] },
    )(envelope).then(
      ({ data }) => data,
      async error => {
        const refusal = toRefusal(error);
        if (refusal.reason.code === 'signedOut') {
          // The SDK judges expiry by the device's clock. A forced refresh renews the token, or ends the session.
          await auth.currentUser?.getIdToken(true).catch(noop);
        }
        throw refusal;
      },
    );

const firebaseIdentity = (auth: Auth): Identity => ({
  subscribe: listener =>
    onAuthStateChanged(auth, user => listener(user?.uid ?? null)),
  userId: () => auth.authStateReady().then(() => auth.currentUser?.uid ?? null),
  async signIn(token) {
    await signInWithCustomToken(auth, token).catch(
      ({ code }: FirebaseError) => {
        throw new Refusal(
          code === 'auth/network-request-failed' ? 'unreachable' : 'unexpected',
        );
      },
    );
  },
  signOut: () => signOut(auth),
});

export function firebaseBackend(clients: FirebaseClients): Backend {
  return {
    database: firestoreDatabase(clients.db),
    identity: firebaseIdentity(clients.auth),
    transport: callableTransport(clients),
  };
}
