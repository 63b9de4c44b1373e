import { screen } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { Passkey } from 'react-native-passkey';
import { renderApp } from '../support/renderApp';

jest.useFakeTimers();
jest.spyOn(Passkey, 'isSupported').mockReturnValue(true);

const NO_METHODS = {
  addressKinds: [],
  providerName: null,
  passkeyPlatforms: [],
};

test.each([
  [{ addressKinds: ['email'] }, ['Send code']],
  [{ addressKinds: ['email', 'phone'] }, ['Send code', 'Get a code by SMS']],
  [{ providerName: 'SSO', passkeyPlatforms: ['web'] }, ['Continue with SSO']],
  [
    { addressKinds: ['phone'], passkeyPlatforms: [Platform.OS] },
    ['Send code', 'Use a passkey'],
  ],
])('a host with %j offers only %j', async (options, expectedLabels) => {
  await renderApp({
    user: null,
    answer: () => ({ ...NO_METHODS, ...options }),
  });

  const buttons = await screen.findAllByRole('button');

  expect(buttons).toHaveLength(expectedLabels.length);
  expectedLabels.forEach((label, index) =>
    expect(buttons[index]).toHaveTextContent(label, { exact: false }),
  );
});
