import { Linking } from 'react-native';
import { expect, jest, test } from '@jest/globals';
import {
  forgetOpeningLink,
  readOpeningLink,
} from '@services/accounts/openingLink';

const [[, onUrl]] = jest.mocked(Linking.addEventListener).mock.calls;

test('the link that opened the app is not followed for the next user', async () => {
  const link = 'serialwright://settings';
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  expect(await readOpeningLink()).toBe(link);

  forgetOpeningLink();
  expect(await readOpeningLink()).toBeNull();
});

test("a link that arrives before sign-in outlasts the provider's redirect", async () => {
  const link = 'https://service.example/machines/press';
  onUrl({ url: link });
  onUrl({ url: 'com.serialwright.app:/callback?code=1' });

  expect(await readOpeningLink()).toBe(link);
});
