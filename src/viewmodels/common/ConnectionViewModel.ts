import { useUserSession } from '@context/ServicesContext';
import { useStoreSelector } from '@store/hooks';
import { selectIsReconnecting } from '@store/selectors';

interface Connection {
  isReconnecting: boolean;
  unsentCount: number;
  retry(): void;
}

export function useConnection(): Connection {
  return {
    isReconnecting: useStoreSelector(selectIsReconnecting),
    unsentCount: useStoreSelector(state => state.outbox.unsent.length),
    retry: useUserSession().reconnect,
  };
}
