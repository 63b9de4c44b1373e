import { expect, onTestFinished } from 'vitest';
import {
  changeMemberRole,
  setMemberActive,
} from '@models/accounts/MemberOperations';
import { HOUR } from '@models/common/Time';
import { addCustomer } from '@models/machines/MachineOperations';
import { saveMailbox } from '@models/mail/MailOperations';
import { saveModelPlan } from '@models/maintenance/MaintenanceOperations';
import { requestDataExport } from '@models/privacy/PrivacyOperations';
import { assignTicket } from '@models/tickets/TicketOperations';
import { addEffect, type EffectTask } from '@server/effects/effect';
import { atomically } from '@server/pipeline/atomically';
import { createContact } from '../../support/contacts';
import { connectErp } from '../../support/erp';
import { mailsTo } from '../../support/mailbox';
import { getUtcToday, OIL_CHANGE, savePlan } from '../../support/maintenance';
import { generateMobileNumber, listSmsTo } from '../../support/onCall';
import { confirmErasure, searchDatabase } from '../../support/privacy';
import {
  createMailboxFields,
  deliverQueuedMail,
  receiveMail,
} from '../../support/serviceMailbox';
import { startSmtpListener } from '../../support/smtpListener';
import { raise, reply, resolve } from '../../support/tickets';
import { sendTransfer } from '../../support/transfer';
import { QUEUED_JOBS } from './queuedJobs';
import type { QueueTasks, Scenario } from './scenario';

const TEXTS = ['First', 'Second'];

const queueEffect = ({ server, admin }: Scenario, task: EffectTask) =>
  atomically(server.db, async work =>
    addEffect({ work, caller: admin, now: server.now() }, task),
  );

/** The second export replaces the first. */
const queueExports: QueueTasks = async ({ operator, listDocuments }) => {
  await operator.run(requestDataExport, { scope: 'user' });
  await operator.run(requestDataExport, { scope: 'user' });

  return async () =>
    expect(await listDocuments('dataExports')).toMatchObject([
      {
        completedAt: expect.any(Number),
        volumes: [{ name: 'serialwright-user-1.zip' }],
      },
    ]);
};

const queueErasures: QueueTasks = async scenario => {
  const users = [scenario.operator, scenario.other.operator];
  await raise(scenario.operator, scenario.machineId, {
    title: `Please call ${scenario.operator.displayName}`,
  });
  for (const user of users) {
    await confirmErasure(scenario, user, { includeTypedText: true });
  }

  return async () => {
    const terms = users.flatMap(user => [user.email, user.displayName]);
    expect(await searchDatabase(scenario, terms)).toEqual([]);
    await scenario.expectValidHistory();
    for (const { email } of users) {
      await expect.poll(() => mailsTo(email)).toHaveLength(1);
    }
  };
};

const queueMails: QueueTasks = async scenario => {
  const to = scenario.operator.email;
  for (const text of TEXTS) {
    const mail = { to, subject: text, text };
    await queueEffect(scenario, { kind: 'mail', mail });
  }

  return () =>
    expect
      .poll(async () => (await mailsTo(to)).map(mail => mail.subject).sort())
      .toEqual(TEXTS);
};

/** Two imports each add a machine to a model that has a plan. */
const queueModelPlans: QueueTasks = async scenario => {
  const { admin, modelId } = scenario;
  await admin.run(saveModelPlan, {
    ...OIL_CHANGE,
    modelId,
    today: getUtcToday(),
  });
  await QUEUED_JOBS.runImportJob(scenario);
  for (const id of await scenario.listTriggerIds('runImportJob')) {
    await scenario.deliverTrigger('runImportJob', id);
  }

  return async () => {
    expect(await scenario.listDocuments('workOrders')).toHaveLength(4);
    expect(await scenario.listDocuments('modelPlans')).toMatchObject([
      { machineCount: 4 },
    ]);
  };
};

/** The agent is deactivated, reactivated, and then made a customer. */
const queueOffboardings: QueueTasks = async scenario => {
  const { admin, agent, operator, machineId, customerId } = scenario;
  const userId = agent.id;
  const ticketId = await raise(operator, machineId);
  await agent.run(assignTicket, { ticketId, assigneeId: userId });
  await admin.run(setMemberActive, { userId, active: false });
  await admin.run(setMemberActive, { userId, active: true });
  await admin.run(changeMemberRole, { userId, role: 'customer', customerId });

  return async () => {
    const events = await scenario.listDocuments('historyEvents');
    expect(
      events.filter(({ actor }) => actor.id === 'offboarding'),
    ).toMatchObject([{ kind: 'ticket.assigned', refId: ticketId }]);
  };
};

/** The machine is sold twice. */
const queueRestamps: QueueTasks = async scenario => {
  const buyer = await scenario.admin.run(addCustomer, { name: 'East Plant' });
  await savePlan(scenario);
  await sendTransfer(scenario);
  await sendTransfer(scenario, {
    fromCustomerId: scenario.other.customerId,
    toCustomerId: buyer.id,
  });

  return async () => {
    for (const collection of ['maintenancePlans', 'workOrders']) {
      expect(await scenario.listDocuments(collection)).toMatchObject([
        { customerId: buyer.id },
      ]);
    }
    await scenario.expectValidHistory();
  };
};

const queueSms: QueueTasks = async scenario => {
  const { server, orgId, agent } = scenario;
  const phone = generateMobileNumber();
  await server.db.doc(`smsNumbers/${agent.id}`).set({ id: agent.id, phone });
  for (const text of TEXTS) {
    await queueEffect(scenario, {
      kind: 'sms',
      purpose: 'urgentAlert',
      orgId,
      userId: agent.id,
      text,
      validUntil: server.now() + HOUR,
    });
  }

  return async () =>
    expect((await listSmsTo(phone)).map(sms => sms.text).sort()).toEqual(TEXTS);
};

const queueTicketMails: QueueTasks = async scenario => {
  const smtp = await startSmtpListener();
  onTestFinished(smtp.stop);
  await scenario.admin.run(saveMailbox, createMailboxFields(smtp.port));
  const contact = await createContact(scenario);
  await receiveMail({ ...scenario, contact });
  // The acknowledgement.
  await deliverQueuedMail(scenario);
  const [ticket] = await scenario.listDocuments('tickets');
  for (const text of TEXTS) {
    await reply(scenario.agent, ticket.id, text);
  }

  return async () => {
    const [, ...replies] = smtp.getMailsTo(contact.email);
    expect(
      replies.map(mail => TEXTS.find(text => mail.text.includes(text))).sort(),
    ).toEqual(TEXTS);
  };
};

/** A ticket is opened and resolved. */
const queueWebhooks: QueueTasks = async scenario => {
  const erp = await connectErp(scenario, { topics: ['ticket'] });
  onTestFinished(erp.stop);
  const ticketId = await raise(scenario.agent, scenario.machineId);
  await resolve(scenario.agent, ticketId);

  return async () => {
    expect(erp.attemptIds).toHaveLength(2);
    // Whichever arrives last, the receiver ends with the current status.
    const statuses = erp.listWebhooks().map(({ data }) => data.status);
    expect(statuses).toEqual(['resolved', 'resolved']);
  };
};

/** By the effect's kind. */
export const QUEUED_EFFECTS = {
  dataExport: queueExports,
  erasure: queueErasures,
  mail: queueMails,
  modelPlans: queueModelPlans,
  offboarding: queueOffboardings,
  restamp: queueRestamps,
  sms: queueSms,
  ticketMail: queueTicketMails,
  webhook: queueWebhooks,
};
