import { expect, test } from 'vitest';
import { handlerFor } from '@server/subjects';

const modules = import.meta.glob('../../../src/models/**/*Operations.ts', {
  eager: true,
});

test('the server handles every operation that the app can send', () => {
  const types = Object.values(modules)
    .flatMap(exports => Object.values(exports))
    .filter(value => value?.endpoint)
    .map(({ type }) => type);

  expect(types).toContain('time.read');
  expect(types.filter(type => !handlerFor(type))).toEqual([]);
});
