import { Linking } from 'react-native';
import { expect, jest, test } from '@jest/globals';
import {
  forgetOpeningLink,
  readOpeningLink,
} from '@services/accounts/openingLink';

test('the link that opened the app is not followed for the next user', async () => {
  const link = 'serialwright://account';
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(link);
  expect(await readOpeningLink()).toBe(link);

  forgetOpeningLink();
  expect(await readOpeningLink()).toBeNull();
});
