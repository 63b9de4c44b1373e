import { describe, expect, test } from 'vitest';
import { searchAtHand } from '@viewmodels/tickets/cachedSearch';
import {
  filtersWithin,
  passesFilters,
  queueHolding,
} from '@viewmodels/tickets/ticketFilters';

describe('searching the tickets on the device', () => {
  const tickets = [
    {
      id: 'a',
      number: 1,
      serial: 'SN-002',
      title: 'Öl läuft aus',
      description: '',
    },
    {
      id: 'b',
      number: 2,
      serial: 'AB/77',
      title: 'Ram stops',
      description: 'Shows E-42',
    },
    {
      id: 'c',
      number: 3,
      serial: 'SN-002',
      title: 'Ram is slow',
      description: '',
    },
  ];

  test.each([
    ['RAM', [3, 2]],
    ['ram sn002', [3]],
    ['ab/77', [2]],
    ['e42', [2]],
    ['lauft', [1]],
    ['#2', [2, 3, 1]],
    ['bearing', [3]],
    ['#', []],
    ['(.*', []],
  ])('%s finds %j', (text, numbers) => {
    const found = searchAtHand(text, tickets, id =>
      id === 'c' ? ['Check the bearing'] : [],
    );
    expect(found.map(({ number }) => number)).toEqual(numbers);
  });
});

describe('queues and filters', () => {
  test.each([
    ['mine', { priority: 'high', status: 'open' }, 'mine'],
    ['mine', { assigneeId: null }, 'open'],
    ['waiting', { status: 'in_progress' }, 'open'],
    ['atRisk', { status: 'closed' }, 'finished'],
    ['finished', { assigneeId: 'agent' }, 'finished'],
  ] as const)('in %s, the filter %j leads to %s', (queue, filters, next) => {
    expect(queueHolding(filters, queue)).toBe(next);
  });

  test('a queue drops only the filters that contradict it', () => {
    expect(
      filtersWithin('unassigned', {
        status: 'closed',
        assigneeId: 'agent',
        priority: 'low',
      }),
    ).toEqual({ priority: 'low' });
  });

  test('"unassigned" is a filter, and an absent one is none', () => {
    const ticket = { assigneeId: 'agent' };
    expect(passesFilters({ assigneeId: null }, ticket)).toBe(false);
    expect(passesFilters({ assigneeId: undefined }, ticket)).toBe(true);
  });
});
