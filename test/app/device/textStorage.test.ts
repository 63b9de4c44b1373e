import { textStorage } from '@services/device/textStorage';
import { eraseDisk, killAfter } from '../support/fakeFileSystem';

const PATH = 'outbox/ada/1.json';

const finishes = work => work.then(() => true).catch(() => false);

/** Runs the work with a kill after so many disk changes, and says if it finished. */
async function runKilled(changes, work) {
  killAfter(changes);
  const finished = await finishes(work());
  killAfter(Infinity);
  return finished;
}

test('reads back the latest text, and null where there is none', async () => {
  expect(await textStorage.read(PATH)).toBeNull();
  await textStorage.write(PATH, 'a longer first text');
  await textStorage.write(PATH, 'Öl prüfen 🔧');
  expect(await textStorage.read(PATH)).toBe('Öl prüfen 🔧');
});

test('applies calls in the order made, even when none is awaited', async () => {
  void textStorage.write(PATH, 'first');
  void textStorage.remove('outbox');
  const between = textStorage.read(PATH);
  void textStorage.write(PATH, 'second');
  void textStorage.write(PATH, 'third');
  expect(await textStorage.read(PATH)).toBe('third');
  expect(await between).toBeNull();
});

test('lists and removes a folder, and spares one with a longer name', async () => {
  const paths = ['cache/ada/a', 'cache/ada/tickets/b', 'cache/adam/c'];
  await Promise.all(paths.map(path => textStorage.write(path, 'x')));
  expect(await textStorage.list('cache/ada')).toEqual(paths.slice(0, 2));

  await textStorage.remove('cache/ada');
  await textStorage.remove('cache/nobody');
  expect(await textStorage.list('cache/ada')).toEqual([]);
  expect(await textStorage.list('cache')).toEqual(['cache/adam/c']);
});

test('two writes killed at any steps leave one whole text, and never lose a finished one', async () => {
  const outcomes = new Set();
  for (let first = 0; first <= 8; first++) {
    for (let second = 0; second <= 10; second++) {
      eraseDisk();
      await textStorage.write(PATH, 'old');
      let possible = ['old'];
      for (const [changes, text] of [
        [first, 'newer'],
        [second, 'newest'],
      ]) {
        const saved = await runKilled(changes, () =>
          textStorage.write(PATH, text),
        );
        possible = saved ? [text] : [...possible, text];
      }

      expect(await textStorage.list('outbox')).toEqual([PATH]);
      const found = await textStorage.read(PATH);
      expect(possible).toContain(found);
      outcomes.add(found);
    }
  }
  expect(outcomes.size).toBe(3);
});

test.each([0, 1, 2, 3, 4, 5, 6])(
  'a first write killed after %i steps is listed only if it is whole',
  async changes => {
    await runKilled(changes, () => textStorage.write(PATH, 'whole'));
    const listed = await textStorage.list('outbox');
    expect(await textStorage.read(PATH)).toBe(listed.length ? 'whole' : null);
  },
);

test.each(['', '/etc', '../files/a', 'cache//a', 'cache/./a'])(
  'refuses the path "%s"',
  async path => {
    await expect(textStorage.write(path, 'x')).rejects.toThrow('storage path');
    await expect(textStorage.remove(path)).rejects.toThrow('storage path');
  },
);
