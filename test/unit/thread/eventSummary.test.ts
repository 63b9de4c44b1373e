import { expect, test } from 'vitest';
import { summarizeEvent } from '@viewmodels/thread/eventSummary';

const telling = {
  title: 'Title',
  who: 'Actor',
  details: [{ label: 'Label', from: 'Old', value: 'New' }],
};

test.each([
  ['ticket.statusChanged', 'ticket', 'Label: New'],
  ['sla.breach', 'sla', 'Title: New'],
  ['ticket.assigned', 'ticket', 'Title'],
  ['ticket.followed', 'ticket', 'Title: Actor'],
  ['ticket.rated', 'ticket', null],
] as const)('%s (topic %s) is summarized as %j', (kind, topic, expected) => {
  expect(summarizeEvent({ kind, topic }, telling, 'en')).toBe(expected);
});

test('a French summary has a no-break space before its colon', () => {
  const event = { kind: 'ticket.followed', topic: 'ticket' } as const;
  expect(summarizeEvent(event, telling, 'fr')).toBe('Title\u00a0: Actor');
});
