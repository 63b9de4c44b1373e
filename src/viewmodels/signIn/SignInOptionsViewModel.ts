import { useEffect, useState } from 'react';
import { noop } from 'es-toolkit';
import { useServices } from '@context/ServicesContext';
import {
  type SignInOptions,
  signInOptionsSchema,
} from '@models/signIn/SignInMethod';
import { getSignInOptions } from '@models/signIn/SignInOperations';
import { readStored, writeStored } from '@services/offline/storedFormat';
import { useTask } from '@viewmodels/common/OperationViewModel';

const CACHE_PATH = 'signInOptions.json';

interface LoadedOptions {
  options: SignInOptions | null;
  error: string | undefined;
  retry(): void;
}

/** The host's sign-in methods: the cached ones at once, then the server's. */
export function useSignInOptions(): LoadedOptions {
  const { api, texts } = useServices();
  const [cached, setCached] = useState<SignInOptions | null>(null);
  const [fetched, setFetched] = useState<SignInOptions | null>(null);
  // Not `useRequest`, which waits on a connection state that only a user session updates.
  const { run: fetchOptions, error } = useTask(async () => {
    const options = await api.call(getSignInOptions, {});
    setFetched(options);
    // A full disk must not prevent signing in.
    await writeStored(texts, CACHE_PATH, options).catch(noop);
  });

  useEffect(() => {
    void readStored(texts, CACHE_PATH, signInOptionsSchema).then(setCached);
    void fetchOptions();
  }, [texts, fetchOptions]);

  return { options: fetched ?? cached, error, retry: fetchOptions };
}
