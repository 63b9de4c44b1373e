import { expect, test } from 'vitest';
import { fillPlaceholders } from '@models/tickets/SavedReply';

test('placeholders are filled wherever they stand', () => {
  expect(
    fillPlaceholders('{requester}: {serial}, {serial}', {
      requester: 'North Operator',
      serial: 'SN-001',
    }),
  ).toBe('North Operator: SN-001, SN-001');
});

test('unknown and empty placeholders stay visible', () => {
  const body = '{requester} {agent} {constructor}';
  expect(fillPlaceholders(body, { requester: null })).toBe(body);
});

test('a value is text, never a pattern or another placeholder', () => {
  const values = { title: '$& {agent}', agent: 'Field Technician' };
  expect(fillPlaceholders('{title}', values)).toBe('$& {agent}');
});
