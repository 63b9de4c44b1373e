import { randomUUID } from 'node:crypto';
import type { InputOf } from '@models/common/Operation';
import { DAY, HOUR, MINUTE } from '@models/common/Time';
import {
  assignTicket,
  changeStatus,
  openTicket,
  rateTicket,
  sendMessage,
  tagTicket,
} from '@models/tickets/TicketOperations';
import type { Actor } from './actors';
import { addSampleCall } from './sampleCall';
import { addSampleRepair } from './sampleMaintenance';

export interface SampleMachine {
  operator: Actor;
  machineId: string;
}

type TicketFields = Pick<
  InputOf<typeof openTicket>,
  'title' | 'description' | 'priority'
>;
type MessageFields = Pick<
  InputOf<typeof sendMessage>,
  'ticketId' | 'body' | 'audience' | 'status'
>;

const backdateBy = (ageMs: number): { at: number } => ({
  at: Date.now() - ageMs,
});

async function addTicket(
  { operator, machineId }: SampleMachine,
  ageMs: number,
  fields: TicketFields,
): Promise<string> {
  const ticketId = randomUUID();
  await operator.run(
    openTicket,
    { ...fields, machineId, ticketId },
    backdateBy(ageMs),
  );
  return ticketId;
}

async function addMessage(
  author: Actor,
  ageMs: number,
  fields: MessageFields,
): Promise<void> {
  await author.run(
    sendMessage,
    { ...fields, messageId: randomUUID() },
    backdateBy(ageMs),
  );
}

async function addClosedTicket(
  agent: Actor,
  machine: SampleMachine,
): Promise<void> {
  const ticketId = await addTicket(machine, 12 * DAY, {
    title: 'E04 keeps coming back',
    description:
      'We changed the return filter on Monday, and the fault is back after two shifts.',
  });
  await agent.run(
    assignTicket,
    { ticketId, assigneeId: agent.id },
    backdateBy(12 * DAY - 20 * MINUTE),
  );
  await addMessage(agent, 12 * DAY - 35 * MINUTE, {
    ticketId,
    body: 'Cold oil trips the filter switch. Let the pump idle for 10 minutes before the first stroke.',
    status: 'resolved',
  });
  await addSampleRepair(
    agent,
    { machineId: machine.machineId, ticketId },
    backdateBy(11 * DAY),
  );
  await machine.operator.run(
    changeStatus,
    { ticketId, move: 'close' },
    backdateBy(10 * DAY),
  );
  await machine.operator.run(
    rateTicket,
    { ticketId, score: 5, comment: 'No fault since.' },
    backdateBy(10 * DAY - MINUTE),
  );
}

async function addWaitingTicket(
  agent: Actor,
  machine: SampleMachine,
): Promise<void> {
  const ticketId = await addTicket(machine, 26 * HOUR, {
    title: 'Oil film on the ram',
    description: 'A thin film after each shift. No drips so far.',
    priority: 'low',
  });
  await agent.run(
    assignTicket,
    { ticketId, assigneeId: agent.id },
    backdateBy(25 * HOUR),
  );
  await addSampleCall(
    agent,
    machine.operator,
    ticketId,
    backdateBy(24.5 * HOUR),
  );
  await addMessage(agent, 24 * HOUR, {
    ticketId,
    body: 'Please wipe the ram dry, run 50 strokes and send a photo of the wiper ring.',
    status: 'waiting_customer',
  });
}

async function addInProgressTicket(
  agent: Actor,
  machine: SampleMachine,
): Promise<void> {
  const ticketId = await addTicket(machine, 5 * HOUR, {
    title: 'Light curtain trips with nobody near',
    description: 'E07 about ten times a shift, mostly in the morning.',
  });
  await agent.run(
    assignTicket,
    { ticketId, assigneeId: agent.id },
    backdateBy(4.5 * HOUR),
  );
  await addMessage(agent, 4 * HOUR, {
    ticketId,
    body: 'Does the sun reach the receiver at that time? Are both lenses clean?',
  });
  await addMessage(machine.operator, 2 * HOUR, {
    ticketId,
    body: 'The lenses are clean. The gate behind the press is open until nine, and the sun comes straight in.',
  });
  await addMessage(agent, 90 * MINUTE, {
    ticketId,
    body: 'We have a glare shield in stock. It is covered by the warranty.',
    audience: 'staff',
  });
  await agent.run(
    tagTicket,
    { ticketId, add: ['warranty'] },
    backdateBy(89 * MINUTE),
  );
}

/** Adds each machine's tickets oldest first, because history timestamps must increase. */
export async function addSampleTickets(
  agent: Actor,
  machines: Record<'linePress' | 'toolRoomPress' | 'forgePress', SampleMachine>,
): Promise<void> {
  await addClosedTicket(agent, machines.linePress);
  await addWaitingTicket(agent, machines.forgePress);
  await addInProgressTicket(agent, machines.toolRoomPress);
  await addTicket(machines.forgePress, 50 * MINUTE, {
    title: 'Pressure stops at 190 bar',
    description:
      'E11 on every stroke since the die change. Valve V3 is fully in.',
    priority: 'high',
  });
  await addTicket(machines.linePress, 4 * MINUTE, {
    title: 'Ram stops halfway down',
    description: 'The panel shows E14. Plug X12 is seated.',
  });
}
