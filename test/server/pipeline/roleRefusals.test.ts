import { beforeAll, expect, test } from 'vitest';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import { handlerFor } from '@server/subjects';
import type { Actor } from '../../../dev/sample/actors';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';

const STAFF_COMMAND_TYPES = [
  'contact.save',
  'knowledge.save',
  'limit.delete',
  'limit.save',
  'sensor.remove',
  'ticket.reviewProposedCc',
  'triage.acknowledge',
];
const ADMIN_COMMAND_TYPES = [
  'mailbox.delete',
  'mailbox.disableIntake',
  'mailbox.rotateIntakeSecret',
];

let workshop: Workshop;

beforeAll(async () => {
  workshop = await openWorkshop();
});

/** Calls the handler with no payload, because the role check precedes any use of it. */
function getRefusalCode(actor: Actor, commandType: string) {
  const { server } = workshop;
  const attempt = {
    server,
    work: new UnitOfWork(server.db),
    now: server.now(),
  };
  const sender = { type: 'user', id: actor.id } as const;
  return refusalOf(handlerFor(commandType)!.run(attempt, sender, null));
}

test.each([...STAFF_COMMAND_TYPES, ...ADMIN_COMMAND_TYPES])(
  '%s is forbidden for a customer',
  async commandType => {
    expect(await getRefusalCode(workshop.operator, commandType)).toBe(
      'forbidden',
    );
  },
);

test.each(ADMIN_COMMAND_TYPES)(
  '%s is forbidden for an agent',
  async commandType => {
    expect(await getRefusalCode(workshop.agent, commandType)).toBe('forbidden');
  },
);
