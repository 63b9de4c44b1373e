import { describe, expect, test } from 'vitest';
import { titleFromFileName } from '@models/manuals/Document';
import {
  type DocumentCopy,
  MAX_COPIES,
  reviewed,
  withCopyOf,
} from '@models/manuals/DocumentCopy';
import {
  boxesIn,
  pageIn,
  pageRanges,
  viewerParamsOf,
} from '@models/manuals/DocumentPlace';
import { EVERYONE, mayReadSource, sourceIdOf } from '@models/manuals/Source';

describe('who may read a source', () => {
  const machine = { id: 'press', customerId: 'north' };
  const agent = { role: 'agent', customerId: null } as const;
  const owner = { role: 'customer', customerId: 'north' } as const;
  const stranger = { role: 'customer', customerId: 'south' } as const;

  test.for([
    { readers: [EVERYONE], forAgent: true, forOwner: true },
    { readers: [], forAgent: true, forOwner: false },
    { readers: ['north'], forAgent: true, forOwner: true },
    { readers: ['lathe', 'press'], forAgent: true, forOwner: true },
    { readers: ['south'], forAgent: false, forOwner: false },
    { readers: ['lathe'], forAgent: false, forOwner: false },
  ])('for the readers $readers', source => {
    expect(mayReadSource(agent, source, machine)).toBe(source.forAgent);
    expect(mayReadSource(owner, source, machine)).toBe(source.forOwner);
    expect(mayReadSource(stranger, source, machine)).toBe(false);
    expect(mayReadSource(agent, source, null)).toBe(true);
    expect(mayReadSource(owner, source, null)).toBe(false);
  });
});

describe('places in a document', () => {
  test('a citation survives the trip through a link', () => {
    const boxes = [
      { x: 0.121, y: 0.5, width: 0.75, height: 0.02 },
      { x: 0, y: 0, width: 1, height: 1 },
    ];
    const sourceId = sourceIdOf({ recordId: 'press-r2', revision: 12 });
    const { highlight, ...place } = viewerParamsOf({
      sourceId,
      page: 9,
      boxes,
    });

    expect(place).toEqual({
      documentId: 'press-r2',
      revision: '12',
      page: '9',
    });
    expect(boxesIn(highlight)).toEqual(boxes);
  });

  test('a mangled link marks nothing and names no page', () => {
    expect(boxesIn('1.2.3_a.b.c.d_')).toEqual([]);
    expect(
      ['0', '71', '1e1', '2.5', '', ' 70 '].map(text => pageIn(text, 70)),
    ).toEqual([null, null, null, null, null, 70]);
  });

  test('neighbouring pages are named as a range', () => {
    expect(pageRanges([1, 3, 4, 5, 9, 10])).toBe('1, 3–5, 9–10');
  });
});

test('a title is suggested from the file name', () => {
  expect(titleFromFileName('FC-51_Operating  guide v1.2.PDF')).toBe(
    'FC-51 Operating guide v1.2',
  );
});

describe('offline copies', () => {
  const edition = (documentId: string, megabytes = 1, revision = 1) => ({
    documentId,
    revision,
    title: documentId,
    pages: 1,
    file: {
      key: `${documentId}${revision}`,
      name: 'manual.pdf',
      contentType: 'application/pdf',
      size: megabytes * 2 ** 20,
    },
  });
  const opening = (editions: ReturnType<typeof edition>[]) =>
    editions.reduce<DocumentCopy[]>(
      (copies, next) => withCopyOf(next, copies),
      [],
    );

  test('the one opened longest ago makes room', () => {
    const copies = opening([...'abcdeaf'].map(id => edition(id, 100)));
    expect(copies.map(copy => copy.documentId).join('')).toBe('faedc');
    expect(
      opening(Array.from({ length: 120 }, (_, index) => edition(`d${index}`))),
    ).toHaveLength(MAX_COPIES);
  });

  test('a late download of the old revision does not displace the new one', () => {
    expect(opening([edition('a', 1, 2), edition('a', 1, 1)])).toMatchObject([
      { revision: 2 },
    ]);
  });

  test('a review marks, drops or leaves each copy, and reopening keeps the mark', () => {
    const copies = reviewed(
      { a: 2, b: null },
      opening([...'abc'].map(id => edition(id))),
    );
    expect(withCopyOf(edition('a'), copies)).toMatchObject([
      { documentId: 'a', revision: 1, newestRevision: 2 },
      { documentId: 'c', newestRevision: 1 },
    ]);
  });
});
