import { useEffect } from 'react';
import { useNavigator } from '@navigation/hooks';
import { useRequest } from '@viewmodels/common/RequestViewModel';

/** Asks again on coming back to the screen, as manuals may have changed meanwhile. */
export const useFreshRequest: typeof useRequest = (operation, payload) => {
  const navigator = useNavigator();
  const requested = useRequest(operation, payload);
  const { retry } = requested;
  const hasAsked = payload !== null && requested.phase !== 'loading';
  useEffect(
    () => (hasAsked ? navigator.addListener('focus', retry) : undefined),
    [navigator, hasAsked, retry],
  );
  return requested;
};
