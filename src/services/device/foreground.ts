import { AppState, type AppStateStatus } from 'react-native';

function onAppState(
  expectedState: AppStateStatus,
  listener: () => void,
): () => void {
  const subscription = AppState.addEventListener('change', state => {
    if (state === expectedState) {
      listener();
    }
  });
  return () => subscription.remove();
}

/** Calls back each time the app returns to the screen. Returns a function to stop. */
export const onForeground = (listener: () => void): (() => void) =>
  onAppState('active', listener);

/** Calls back each time the app leaves the screen. Timers then stop, and the system may kill the process. */
export const onBackground = (listener: () => void): (() => void) =>
  onAppState('background', listener);
