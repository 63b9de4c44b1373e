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
  expect(summarizeEvent({ kind, topic }, telling)).toBe(expected);
});
