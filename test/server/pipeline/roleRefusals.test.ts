import { beforeAll, expect, test } from 'vitest';
import type { Actor } from '../../../dev/sample/actors';
import { getAdmissionRefusal } from '../../support/moduleAccess';
import { openWorkshop, type Workshop } from '../../support/workshop';

const STAFF_COMMAND_TYPES = [
  'contact.save',
  'customer.edit',
  'knowledge.save',
  'limit.delete',
  'limit.save',
  'model.rename',
  'sensor.remove',
  'ticket.reviewProposedCc',
  'triage.acknowledge',
];
const ADMIN_COMMAND_TYPES = [
  'customer.delete',
  'invite.send',
  'machine.transfer',
  'mailbox.delete',
  'mailbox.disableIntake',
  'mailbox.rotateIntakeSecret',
  'member.changeRole',
  'member.setActive',
  'model.delete',
  'organization.hideSetup',
  'organization.rename',
  'organization.setModuleEnabled',
];

let workshop: Workshop;

beforeAll(async () => {
  workshop = await openWorkshop();
});

const getRefusalCode = (actor: Actor, type: string) =>
  getAdmissionRefusal(workshop, actor, { type });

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
