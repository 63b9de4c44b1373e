import { renderHook } from '@testing-library/react-native';
import { ServicesContext } from '@context/ServicesContext';
import { HOUR } from '@models/common/Time';
import { onForeground } from '@services/device/foreground';
import { ServerClock } from '@services/server/serverClock';
import { useNow } from '@viewmodels/common/SessionViewModel';
import { memoryDisk } from '../../support/memoryStorage';
import { setAppState } from '../support/appState';

jest.useFakeTimers({ now: 0 });

test('the time is current on return from the background, although timers were paused', async () => {
  const services = { clock: new ServerClock(memoryDisk().texts), onForeground };
  const { result } = renderHook(() => useNow(HOUR), {
    wrapper: ({ children }) => (
      <ServicesContext value={services}>{children}</ServicesContext>
    ),
  });

  jest.setSystemTime(9 * HOUR);
  await setAppState('active');

  expect(result.current).toBe(9 * HOUR);
});
