import { act, render, screen } from '@testing-library/react-native';
import { getAuth } from 'firebase/auth';
import { AppRegistry } from 'react-native';
import { name as appName } from '../../../app.json';

jest.mock('../../../settings.json', () => ({
  firebase: { projectId: 'demo-entry', apiKey: 'key' },
  functionsUrl: 'https://functions.example',
}));

test('the release entry starts signed out, and offers a retry without a network', async () => {
  jest
    .spyOn(globalThis, 'fetch')
    .mockRejectedValue(new TypeError('Network request failed'));
  const register = jest.spyOn(AppRegistry, 'registerComponent');

  jest.requireActual('../../../index');
  const [name, provideApp] = register.mock.lastCall;
  const App = provideApp();
  render(<App />);
  await act(() => getAuth().authStateReady());

  expect(name).toBe(appName);
  expect(getAuth().currentUser).toBeNull();
  // Timers are real here, and a render may first compile React Native's lazily loaded modules.
  expect(
    await screen.findByRole(
      'button',
      { name: 'Try again' },
      { timeout: 60_000 },
    ),
  ).toBeOnTheScreen();
});
