import fc from 'fast-check';
import { beforeAll, expect, test } from 'vitest';
import { DAY, MINUTE } from '@models/common/Time';
import {
  addMachineModel,
  editMachine,
} from '@models/machines/MachineOperations';
import { REPORT_DIMENSIONS } from '@models/reports/Report';
import { getReport } from '@models/reports/ReportOperations';
import {
  assignTicket,
  changeStatus,
  rateTicket,
} from '@models/tickets/TicketOperations';
import { ticketsByUrgency } from '@models/tickets/TicketQueries';
import { compactOrganization } from '@server/reports/compaction';
import { raise, reply, resolve } from '../../support/tickets';
import { openWorkshop, storedAll } from '../../support/workshop';

const PERIOD = { from: '2026-03-01', to: '2026-03-06', timeZone: 'UTC' };
const PERIOD_START = Date.UTC(2026, 2, 1);
const PERIOD_END = Date.UTC(2026, 2, 7);

const scenarios = fc.sample(
  fc.record({
    startMinute: fc.integer({ min: 0, max: 9 * 24 * 60 }),
    stepDelaysInMinutes: fc.array(fc.integer({ min: 1, max: 600 }), {
      maxLength: 6,
    }),
    priority: fc.constantFrom('low', 'normal', 'high'),
    channel: fc.constantFrom('app', 'phone', 'email'),
    isOtherCustomer: fc.boolean(),
  }),
  { seed: 5, numRuns: 30, unbiased: true },
);

let workshop;
let tickets;

async function runScenario(
  { startMinute, stepDelaysInMinutes, isOtherCustomer, ...fields },
  index,
) {
  const { server, orgId, agent } = workshop;
  const { operator, machineId } = isOtherCustomer ? workshop.other : workshop;
  let at = PERIOD_START - 2 * DAY + startMinute * MINUTE;
  const ticketId = await raise(agent, machineId, { ...fields, at });
  // Leaves some rows compacted, some pending, and some in both states.
  if (index % 4 === 0) {
    await compactOrganization(server, orgId);
  }
  const steps = [
    () => reply(agent, ticketId, 'Check the oil level.', { at }),
    () => agent.run(assignTicket, { ticketId, assigneeId: agent.id }, { at }),
    () => resolve(agent, ticketId, at),
    () =>
      operator.run(rateTicket, { ticketId, score: 1 + (index % 5) }, { at }),
    () => operator.run(changeStatus, { ticketId, move: 'reopen' }, { at }),
    () => resolve(agent, ticketId, at),
  ];
  for (const [stepIndex, delay] of stepDelaysInMinutes.entries()) {
    at += delay * MINUTE;
    await steps[stepIndex]();
  }
}

const isInPeriod = at => at !== null && at >= PERIOD_START && at < PERIOD_END;

function summarizeDurations(durations) {
  const sorted = durations.toSorted((first, second) => first - second);
  const middle = (sorted.length - 1) / 2;
  return {
    median: sorted.length
      ? (sorted[Math.floor(middle)] + sorted[Math.ceil(middle)]) / 2
      : null,
    percentile90:
      sorted.find((_, index) => 10 * (index + 1) >= 9 * sorted.length) ?? null,
  };
}

function countTargets(selectedTickets, completedField, dueField) {
  const isMet = ticket =>
    (ticket[completedField] ?? Infinity) <= ticket[dueField];
  const decided = selectedTickets.filter(ticket =>
    isInPeriod(ticket[isMet(ticket) ? completedField : dueField]),
  );
  return { count: decided.filter(isMet).length, total: decided.length };
}

function getResolveDuration({ createdAt, course }) {
  const sumInstants = kind =>
    course.steps
      .filter(step => step.kind === kind)
      .reduce((sum, step) => sum + step.at, 0);
  return sumInstants('resolve') - sumInstants('reopen') - createdAt;
}

function recountMetrics(selectedTickets) {
  const answered = selectedTickets.filter(ticket =>
    isInPeriod(ticket.firstResponseAt),
  );
  const resolved = selectedTickets.filter(ticket =>
    isInPeriod(ticket.resolvedAt),
  );
  const rated = selectedTickets.filter(ticket => isInPeriod(ticket.rating?.at));
  return {
    openedCount: selectedTickets.filter(ticket => isInPeriod(ticket.createdAt))
      .length,
    resolvedCount: resolved.length,
    backlogCount: selectedTickets.filter(
      ticket =>
        ticket.createdAt < PERIOD_END &&
        (ticket.resolvedAt ?? Infinity) >= PERIOD_END,
    ).length,
    responseTargetsMet: countTargets(
      selectedTickets,
      'firstResponseAt',
      'responseDueAt',
    ),
    resolveTargetsMet: countTargets(
      selectedTickets,
      'resolvedAt',
      'resolveDueAt',
    ),
    allTargetsMet: {
      count: resolved.filter(
        ticket =>
          ticket.firstResponseAt <= ticket.responseDueAt &&
          ticket.resolvedAt <= ticket.resolveDueAt,
      ).length,
      total: resolved.length,
    },
    responseTime: summarizeDurations(
      answered.map(ticket => ticket.firstResponseAt - ticket.createdAt),
    ),
    resolveTime: summarizeDurations(resolved.map(getResolveDuration)),
    ratingCount: rated.length,
    averageRating: rated.length
      ? rated.reduce((sum, ticket) => sum + ticket.rating.score, 0) /
        rated.length
      : null,
  };
}

beforeAll(async () => {
  workshop = await openWorkshop();
  const { admin, other } = workshop;
  const otherModel = await admin.run(addMachineModel, { name: 'Press P300' });
  await admin.run(editMachine, {
    machineId: other.machineId,
    customerId: other.customerId,
    serial: 'SN-002',
    modelId: otherModel.id,
  });
  for (const [index, scenario] of scenarios.entries()) {
    await runScenario(scenario, index);
  }
  tickets = await storedAll(ticketsByUrgency({ orgId: workshop.orgId }));
}, 300_000);

test('the scenarios include met and missed targets', () => {
  const { count, total } = recountMetrics(tickets).resolveTargetsMet;

  expect(count).toBeGreaterThan(0);
  expect(count).toBeLessThan(total);
});

test('the total equals a recount from the tickets', async () => {
  const report = await workshop.admin.run(getReport, PERIOD);

  expect(report.total).toMatchObject(recountMetrics(tickets));
});

test.each(REPORT_DIMENSIONS)(
  'each group by %s equals a recount from its tickets',
  async dimension => {
    const { groups } = await workshop.admin.run(getReport, PERIOD);

    expect(groups[dimension].length).toBeGreaterThan(1);
    for (const { key, metrics } of groups[dimension]) {
      expect(metrics).toMatchObject(
        recountMetrics(tickets.filter(ticket => ticket[dimension] === key)),
      );
    }
  },
);

test('two concurrent compactions do not change the report', async () => {
  const { server, orgId, admin } = workshop;
  const reportBefore = await admin.run(getReport, PERIOD);
  await Promise.all([
    compactOrganization(server, orgId),
    compactOrganization(server, orgId),
  ]);

  expect(await admin.run(getReport, PERIOD)).toEqual(reportBefore);
});
