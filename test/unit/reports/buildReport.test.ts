import { expect, test } from 'vitest';
import { DAY, HOUR } from '@models/common/Time';
import { buildReport, resolvePeriod } from '@server/reports/buildReport';
import { createTicketRow } from '../../support/reports';

const NOW = Date.parse('2026-12-31T12:00Z');
const MARCH = {
  from: '2026-03-01',
  to: '2026-03-31',
  timeZone: 'Europe/Berlin',
};
const ASKED_AT = Date.parse('2026-03-10T08:00Z');
const QUESTION = {
  kind: 'question',
  id: 'question',
  machineId: 'machine',
  customerId: 'customer',
  modelId: 'model',
  createdAt: ASKED_AT,
  isAnswered: true,
};

const createReport = (rows, range = {}, filters = {}) =>
  buildReport(rows, resolvePeriod({ ...MARCH, ...range }, NOW), filters);

test('days follow the time zone across a daylight-saving change', () => {
  const instants = [
    '2026-03-28T22:59Z',
    '2026-03-28T23:00Z',
    '2026-03-29T21:59Z',
    '2026-03-29T22:00Z',
  ];
  const report = createReport(
    instants.map(instant => createTicketRow(Date.parse(instant))),
    { from: '2026-03-28', to: '2026-03-30' },
  );

  expect(
    report.intervals.map(({ firstDay, metrics }) => [
      firstDay,
      metrics.openedCount,
    ]),
  ).toEqual([
    ['2026-03-28', 1],
    ['2026-03-29', 2],
    ['2026-03-30', 1],
  ]);
});

test.each([
  ['2026-03-31', 'day', '2026-03-02'],
  ['2026-05-31', 'week', '2026-03-02'],
  ['2026-11-30', 'month', '2026-04-01'],
])(
  'a period from 1 March to %s is split by %s',
  (to, expectedUnit, expectedSecondStart) => {
    const report = createReport([], { to });

    expect(report.intervalUnit).toBe(expectedUnit);
    expect(report.intervals[1].firstDay).toBe(expectedSecondStart);
  },
);

test('a period longer than five years is refused', () => {
  expect(() => createReport([], { from: '2021-03-31' })).toThrow(
    'reportPeriodTooLong',
  );
});

test('a target that is not yet due is not counted', () => {
  const row = createTicketRow(NOW - HOUR, {
    responseTarget: { at: NOW + HOUR, isMet: false },
  });

  expect(
    createReport([row], { to: '2026-12-31' }).total.responseTargetsMet,
  ).toEqual({ count: 0, total: 0 });
});

test('the median and 90th percentile of 1 to 10 hours are 5.5 and 9 hours', () => {
  const rows = [10, 1, 9, 2, 8, 3, 7, 4, 6, 5].map(hours =>
    createTicketRow(ASKED_AT, {
      response: { at: ASKED_AT, durationMs: hours * HOUR },
    }),
  );

  expect(createReport(rows).total.responseTime).toEqual({
    median: 5.5 * HOUR,
    percentile90: 9 * HOUR,
  });
});

test.each([
  ['an hour later', createTicketRow(ASKED_AT + HOUR), 0],
  ['a day later', createTicketRow(ASKED_AT + DAY), 1],
  ['before it', createTicketRow(ASKED_AT - HOUR), 1],
  [
    'on another machine',
    createTicketRow(ASKED_AT + HOUR, { machineId: 'other' }),
    1,
  ],
  ['from a sensor', createTicketRow(ASKED_AT + HOUR, { channel: 'iot' }), 1],
])(
  'an answered question with a ticket %s',
  (_description, ticketRow, expectedCount) => {
    expect(createReport([QUESTION, ticketRow]).total.questionsAnswered).toEqual(
      { count: expectedCount, total: 1 },
    );
  },
);

test('a null assignee filter selects unassigned tickets and no questions', () => {
  const rows = [
    QUESTION,
    createTicketRow(ASKED_AT),
    createTicketRow(ASKED_AT, { assigneeId: 'agent' }),
  ];

  expect(createReport(rows, {}, { assigneeId: null }).total).toMatchObject({
    openedCount: 1,
    questionsAnswered: { total: 0 },
  });
});
