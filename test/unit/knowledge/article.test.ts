import { describe, expect, test } from 'vitest';
import {
  ARTICLE_LIMITS,
  type Publication,
  restrictPublication,
} from '@models/knowledge/Article';
import {
  addToCache,
  applyCacheUpdates,
  searchCache,
} from '@models/knowledge/ArticleCache';
import { articleFormSchema } from '@models/knowledge/KnowledgeOperations';

const buildPublication = (
  overrides: Partial<Publication> = {},
): Publication => ({
  id: 'a',
  title: 'Oil change',
  body: 'Drain the tank.',
  modelIds: ['press', 'lathe'],
  audience: 'everyone',
  publishedAt: 1,
  ...overrides,
});

test('restrictPublication removes dropped models and adds no new ones', () => {
  const draft = buildPublication({ modelIds: ['lathe', 'saw'] });
  expect(restrictPublication(buildPublication(), draft)?.modelIds).toEqual([
    'lathe',
  ]);
});

test.each([
  ['title', 'blank', { title: ' ' }],
  ['body', 'blank', { body: '\n' }],
  ['body', 'too long', { body: 'x'.repeat(ARTICLE_LIMITS.bodyLength + 1) }],
  ['modelIds', 'empty', { modelIds: [] }],
])('publishing is invalid if %s is %s', (field, _problem, overrides) => {
  const { error } = articleFormSchema.safeParse({
    ...buildPublication(overrides),
    publish: true,
  });
  expect(error?.issues.map(({ path }) => path)).toEqual([[field]]);
});

describe('the article cache', () => {
  test('evicts the least recently opened article when full', () => {
    const fullCache = Array.from(
      { length: ARTICLE_LIMITS.cacheSize },
      (_, index) => buildPublication({ id: `${index}` }),
    );
    const added = buildPublication();
    expect(addToCache(fullCache, added)).toEqual([
      added,
      ...fullCache.slice(0, -1),
    ]);
  });

  test('holds one version of an article', () => {
    const republished = buildPublication({ publishedAt: 2 });
    expect(addToCache([buildPublication()], republished)).toEqual([
      republished,
    ]);
  });

  test('replaces, evicts or keeps each article according to the updates', () => {
    const cache = ['a', 'b', 'c'].map(id => buildPublication({ id }));
    const republished = buildPublication({ publishedAt: 2 });
    expect(applyCacheUpdates(cache, { a: republished, b: null })).toEqual([
      republished,
      cache[2],
    ]);
  });

  test('is searched for all terms across title and body', () => {
    const cache = [
      buildPublication(),
      buildPublication({ id: 'b', body: 'Top up.' }),
    ];
    expect(searchCache(cache, ' TANK  oil')).toEqual([cache[0]]);
  });
});
