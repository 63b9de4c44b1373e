import { captureException } from '@sentry/react-native';
import { fireEvent, screen } from '@testing-library/react-native';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();
jest.mock('@views/signIn/SignInMethodsScreen', () => () => {
  throw new RangeError('Rendering failed');
});

test('a screen that fails to render is reported, and the restart does not reopen it', async () => {
  // React logs every error that a boundary catches.
  jest.spyOn(console, 'error').mockImplementation(() => {});
  await renderApp({ path: 'sign-in-methods' });

  fireEvent.press(await screen.findByText('Back to the start'));

  expect(await screen.findByLabelText('Settings')).toBeOnTheScreen();
  expect(captureException.mock.calls).toEqual([[expect.any(RangeError)]]);
});
