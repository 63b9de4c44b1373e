import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { expect, onTestFinished, test, vi } from 'vitest';
import { printProgress, printResult } from '../../../cli/output';
import { sla } from '../../../cli/sla';

vi.mock('../../../cli/output');

async function run(cases) {
  vi.clearAllMocks();
  const folder = await mkdtemp(join(tmpdir(), 'sla-'));
  onTestFinished(() => rm(folder, { recursive: true }));
  const file = join(folder, 'cases.json');
  await writeFile(file, `\uFEFF${JSON.stringify(cases)}`);
  await sla(file);
  return vi.mocked(printResult).mock.calls.flat();
}

const start = '2027-03-01T09:00:00Z';
const calendar = {
  timeZone: 'Europe/Rome',
  week: { mon: [['08:00', '12:00']] },
};
const due = { id: 'a', kind: 'due', calendar, start, minutes: 150 };
const target = { response: 60, resolve: 240 };
const ticketCase = (steps, now) => ({
  id: 't',
  kind: 'ticket',
  calendar: null,
  targets: { low: target, normal: target, high: target, critical: target },
  priority: 'high',
  start,
  steps: Object.entries(steps).map(([minute, action]) => ({
    at: Number(minute),
    do: action,
  })),
  now,
});

test('prints a line per case', async () => {
  const elapsed = {
    id: 'b',
    kind: 'elapsed',
    calendar,
    start,
    end: '2027-03-01 10:30:30+0100',
  };
  expect(await run([due, elapsed])).toEqual([
    { id: 'a', due: '2027-03-08T07:30:00Z' },
    { id: 'b', minutes: 30.5 },
  ]);
});

test('fault 4: automatic mail and notes are no first response', async () => {
  const steps = { 1: 'auto_reply', 5: 'assign', 10: 'note', 70: 'agent_reply' };
  const same = {
    id: 't',
    status: 'in_progress',
    responseDueAt: 60,
    resolveDueAt: 240,
  };
  expect(await run([ticketCase(steps, 61), ticketCase(steps, 71)])).toEqual([
    { ...same, badge: 'red', firstResponseAt: null },
    { ...same, badge: 'green', firstResponseAt: 70 },
  ]);
});

test('says so when a step leaves the ticket as it is', async () => {
  const lines = await run([
    ticketCase({ 5: 'resolve', 6: 'close', 7: 'customer_reply' }, 9),
  ]);
  expect(lines).toMatchObject([{ status: 'closed', badge: 'met' }]);
  expect(printProgress).toHaveBeenCalledWith(
    expect.stringContaining('opens a linked ticket'),
  );
});

test.each([
  [
    { ...due, start: '2027-03-01T09:00:00' },
    'case 2 ("a"): start: expected an instant',
  ],
  [{ ...due, calendar: { ...calendar, week: {} } }, 'no open time'],
  [
    { ...due, calendar: { ...calendar, timeZone: 'Rome' } },
    'calendar.timeZone: expected a time zone',
  ],
  [{ ...due, minutes: 1e12 }, 'more than ten years'],
  [
    { ...due, pauses: [[start, '2027-01-01T00:00:00Z']] },
    'ends before it starts',
  ],
  [
    { ...due, kind: 'elapsed', end: '2026-01-01T00:00:00Z' },
    'end: expected an instant within',
  ],
  [
    { ...due, kind: 'elapsed', end: '9999-01-01T00:00:00Z' },
    'end: expected an instant within',
  ],
  [ticketCase({ 1: 'shout' }, 2), 'steps.0.do'],
])('refuses bad case %# before printing anything', async (bad, message) => {
  await expect(run([due, bad])).rejects.toThrow(message);
  expect(printResult).not.toHaveBeenCalled();
});
