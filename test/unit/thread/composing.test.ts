import { expect, test } from 'vitest';
import {
  BLANK_DRAFT,
  contentOf,
  orNothing,
  remainderOf,
  withInsertion,
} from '@viewmodels/thread/messageDraft';
import { outlookOf } from '@viewmodels/thread/replyOutlook';

const resolvingDraft = {
  ...BLANK_DRAFT,
  body: 'Done.',
  status: 'resolved' as const,
};

test('an insertion keeps what was typed, and cites a page once', () => {
  const citation = {
    sourceId: 'manual-r1',
    kind: 'document' as const,
    title: 'Manual',
    page: 9,
  };
  const firstInsertion = withInsertion(resolvingDraft, {
    text: 'One.',
    citation,
  });
  expect(withInsertion(firstInsertion, { text: 'Two.', citation })).toEqual({
    ...resolvingDraft,
    body: 'Done.\n\nOne.\n\nTwo.',
    citations: [citation],
  });
});

test('a status goes with neither a note, an emptied draft nor the next message', () => {
  expect(contentOf(resolvingDraft, 'everyone').status).toBe('resolved');
  expect(contentOf(resolvingDraft, 'staff').status).toBeNull();
  expect(orNothing({ ...resolvingDraft, body: '' })).toBeNull();
  expect(
    remainderOf({ ...resolvingDraft, body: 'Done.And' }, resolvingDraft),
  ).toEqual({
    ...BLANK_DRAFT,
    body: 'And',
  });
});

test.each([
  ['open', null, 'customer', 'everyone', undefined],
  ['waiting_customer', null, 'customer', 'everyone', 'awaited'],
  ['resolved', 'related', 'customer', 'everyone', 'reopens'],
  ['resolved', null, 'staff', 'everyone', undefined],
  ['closed', null, 'customer', 'everyone', 'opensFollowUp'],
  ['closed', 'origin', 'staff', 'everyone', 'closed'],
  ['closed', 'followUp', 'staff', 'everyone', 'goesTo'],
  ['closed', 'followUp', 'staff', 'staff', undefined],
  ['closed', 'mergedInto', 'staff', 'staff', 'goesTo'],
] as const)(
  'on a ticket that is %s with the link %s, %s writing for %s is told: %s',
  (status, kind, side, audience, expected) => {
    const links = kind ? [{ kind, ticketId: 'other', number: 2 }] : [];
    expect(outlookOf({ status, links }, side, audience)?.kind).toBe(expected);
  },
);
