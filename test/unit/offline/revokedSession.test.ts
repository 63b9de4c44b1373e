import { noop } from 'es-toolkit';
import { expect, onTestFinished, test, vi } from 'vitest';
import { Refusal } from '@models/common/Refusal';
import { keepConnected } from '@store/connectionKeeper';
import { createStore } from '@store/store';

/** Denies the listener on the user's record. The server's `reply` is handled at the caller's next `await`. */
function startSessionCheck() {
  const reply = Promise.reject(new Refusal('sessionRevoked'));
  const signOut = vi.fn();
  const listenToRecord = vi.fn(() => noop);
  const connection = keepConnected(
    createStore(),
    {
      api: { call: () => reply, onCommandApplied: () => noop },
      database: { listenToRecord },
      identity: { signOut },
      connectivity: { subscribe: () => noop },
      onForeground: () => noop,
    },
    { userId: 'user' },
  );
  onTestFinished(connection.stop);
  const [, , observer] = listenToRecord.mock.lastCall;
  observer.fail('denied');
  return { connection, reply, signOut };
}

test('a sessionRevoked reply signs the user out', async () => {
  const { reply, signOut } = startSessionCheck();

  await reply.catch(noop);

  expect(signOut).toHaveBeenCalledOnce();
});

test('a sessionRevoked reply to a stopped session signs nobody out', async () => {
  const { connection, reply, signOut } = startSessionCheck();

  connection.stop();
  await reply.catch(noop);

  expect(signOut).not.toHaveBeenCalled();
});
