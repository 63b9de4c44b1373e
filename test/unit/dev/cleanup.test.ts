import { expect, test } from 'vitest';
import { withCleanup } from '../../../dev/stack/cleanup';

test('parts stop once, last first, even when one of them fails', async () => {
  const stopped: string[] = [];
  const { stop } = await withCleanup(async onStop => {
    onStop(() => stopped.push('first'));
    onStop(() => Promise.reject(new Error('disk full')));
    onStop(() => stopped.push('last'));
    return {};
  });

  await expect(stop()).rejects.toThrow('disk full');
  await expect(stop()).rejects.toThrow('disk full');
  expect(stopped).toEqual(['last', 'first']);
});

test('a failed start stops what had started', async () => {
  const stopped: string[] = [];
  const starting = withCleanup(async onStop => {
    onStop(() => stopped.push('mailbox'));
    throw new Error('no emulators');
  });

  await expect(starting).rejects.toThrow('no emulators');
  expect(stopped).toEqual(['mailbox']);
});
