import { businessTime } from '@models/sla/BusinessTime';
import { MINUTE_MS } from '@models/sla/Interval';
import { slaBadge } from '@models/sla/SlaBadge';
import { foldTicket } from '@models/sla/TicketClocks';
import { applyMove, type Side } from '@models/tickets/TicketMoves';
import type { TicketStatus } from '@models/tickets/TicketStatus';
import type { TicketCourse, TicketMove } from '@models/tickets/TicketStep';
import { DateTime } from 'luxon';
import { readFile } from 'node:fs/promises';
import { printProgress, printResult } from './output';
import { type CaseStep, parseCases, type SlaCase } from './slaCases';

type TicketCase = Extract<SlaCase, { kind: 'ticket' }>;

const toMs = (minutes: number): number => Math.round(minutes * MINUTE_MS);

function moveOf(
  step: CaseStep,
  status: TicketStatus,
): [TicketMove, Side] | null {
  switch (step.do) {
    case 'note':
    case 'auto_reply':
      return null;
    case 'agent_reply':
      return [{ kind: 'staffReply' }, 'staff'];
    case 'customer_reply':
      return [{ kind: 'customerReply' }, 'customer'];
    case 'close':
      return status === 'resolved'
        ? [{ kind: 'close' }, 'customer']
        : [{ kind: 'closeDuplicate' }, 'staff'];
    case 'priority':
      return [{ kind: 'priority', to: step.to }, 'staff'];
    default:
      return [{ kind: step.do }, 'staff'];
  }
}

function playSteps(given: TicketCase): TicketCourse {
  const { id, start, priority, targets, calendar, now } = given;
  const terms = {
    targets,
    calendar,
    policyId: String(id),
    planId: null,
    planName: null,
  };
  let course: TicketCourse = { createdAt: start, priority, terms, steps: [] };
  const taken = given.steps.filter(step => step.at <= now);
  for (const step of taken.sort((a, b) => a.at - b.at)) {
    const at = start + toMs(step.at);
    const { status } = foldTicket(course, at);
    const move = moveOf(step, status);
    const result = move && applyMove(course, ...move, at);
    if (result?.ok) {
      course = result.course;
    } else if (result) {
      const outcome =
        result.refusal === 'needsLinkedTicket'
          ? 'opens a linked ticket'
          : 'is refused';
      printProgress(
        `${id}: ${step.do} at minute ${step.at} ${outcome}; the ticket stays ${status}`,
      );
    }
  }
  return course;
}

function ticketOutcome(given: TicketCase): object {
  const now = given.start + toMs(given.now);
  const standing = foldTicket(playSteps(given), now);
  const afterStart = (at: number | null) =>
    at === null ? null : (at - given.start) / MINUTE_MS;
  return {
    status: standing.status,
    badge: slaBadge(standing.clocks, now).state,
    firstResponseAt: afterStart(standing.firstResponseAt),
    responseDueAt: afterStart(standing.responseDueAt),
    resolveDueAt: afterStart(standing.resolveDueAt),
  };
}

function outcomeOf(given: SlaCase): object {
  if (given.kind === 'ticket') {
    return ticketOutcome(given);
  }
  const time = businessTime(given.calendar);
  if (given.kind === 'elapsed') {
    return {
      minutes: time.count(given.start, given.end, given.pauses) / MINUTE_MS,
    };
  }
  const due = time.add(given.start, toMs(given.minutes), given.pauses);
  return {
    due: DateTime.fromMillis(due, { zone: 'utc' }).toISO({
      suppressMilliseconds: true,
    }),
  };
}

async function readCases(file: string): Promise<SlaCase[]> {
  try {
    return parseCases(
      JSON.parse(new TextDecoder().decode(await readFile(file))),
    );
  } catch (cause) {
    throw new Error(`${file}: ${(cause as Error).message}`, { cause });
  }
}

export async function sla(file: string): Promise<void> {
  for (const given of await readCases(file)) {
    printResult({ id: given.id, ...outcomeOf(given) });
  }
}
