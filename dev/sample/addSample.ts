import { randomUUID } from 'node:crypto';
import { DateTime } from 'luxon';
import { users } from '@models/accounts/User';
import { DAY } from '@models/common/Time';
import { saveArticle } from '@models/knowledge/KnowledgeOperations';
import {
  addCustomer,
  addMachine,
  addMachineModel,
} from '@models/machines/MachineOperations';
import { addDocument } from '@models/manuals/DocumentOperations';
import { addShifts } from '@models/onCall/OnCallOperations';
import { assignPlan, savePlan } from '@models/plans/PlanOperations';
import { storeSavedReply } from '@models/tickets/TicketOperations';
import { storeFile } from '@server/media/attachments';
import { UnitOfWork } from '@server/pipeline/unitOfWork';
import type { Server } from '@server/server';
import { publishCadFile } from '../cad/publishCadFile';
import { writeStep } from '../cad/writeStep';
import {
  type Actor,
  bringIn,
  foundOrganization,
  type Person,
  signUp,
} from './actors';
import { manualPdf } from './manualPdf';
import { PRESS_DESIGN } from './pressDesign';
import { PRESS_MANUAL } from './pressManual';
import {
  addSampleCertificate,
  addSampleMail,
  addSampleQuestion,
  addSampleRun,
} from './sampleActivity';
import { addSampleCourse } from './sampleCourse';
import { addSampleImport } from './sampleImport';
import { addSampleMaintenance } from './sampleMaintenance';
import { addSampleMap } from './sampleMap';
import { addSampleParts } from './sampleParts';
import { addSampleTelemetry } from './sampleTelemetry';
import { addSampleTickets, type SampleMachine } from './sampleTickets';

export const SAMPLE_USERS = {
  admin: { email: 'admin@example.test', displayName: 'Service Lead' },
  agent: { email: 'agent@example.test', displayName: 'Field Technician' },
  stampingOperator: {
    email: 'operator@example.test',
    displayName: 'Line Operator',
  },
  forgeOperator: {
    email: 'forge@example.test',
    displayName: 'Shift Supervisor',
  },
} satisfies Record<string, Person>;

async function addManual(
  server: Server,
  admin: Actor,
  modelIds: string[],
): Promise<void> {
  const title = 'HP series operating manual';
  const bytes = await manualPdf(PRESS_MANUAL, {
    runningHead: title,
    footer: String,
  });
  const fileKey = await storeFile(server, admin, {
    name: 'hp-series.pdf',
    contentType: 'application/pdf',
    bytes,
  });
  await admin.run(addDocument, {
    title,
    modelIds,
    audience: 'everyone',
    fileKey,
  });
}

async function addArticle(agent: Actor, modelIds: string[]): Promise<void> {
  await agent.run(saveArticle, {
    title: 'Preparing the press for a holiday shutdown',
    body: [
      'Warning: Insert the ram safety block before you work in the tool space.',
      '1. Lower the ram onto the safety block.\n2. Wipe the ram and the table with corrosion protection oil.\n3. Lock the main switch.',
    ].join('\n\n'),
    modelIds,
    audience: 'everyone',
    publish: true,
  });
}

async function addDailyShifts(agent: Actor): Promise<void> {
  const today = DateTime.utc();
  await agent.run(
    addShifts,
    {
      schedule: {
        agentId: agent.id,
        // From a number block that the German regulator reserves for fiction.
        phone: '+493023125000',
        timeZone: 'UTC',
        startDate: today.toISODate(),
        startTime: '05:00',
        endDate: today.toISODate(),
        endTime: '21:00',
        recurrence: 'daily',
        repeatUntil: today.plus({ weeks: 2 }).toISODate(),
      },
    },
    { at: today.toMillis() },
  );
}

/** Creates the sample organisation through the command pipeline. Does nothing if it exists. */
export async function addSample(server: Server): Promise<void> {
  // The organisation must be older than its oldest ticket.
  const backdatedServer = { ...server, now: () => server.now() - 30 * DAY };
  const { id: adminId } = await signUp(backdatedServer, SAMPLE_USERS.admin);
  const existingAdmin = await new UnitOfWork(server.db).get(users, adminId);
  if (existingAdmin?.orgId) {
    return;
  }
  const admin = await foundOrganization(
    backdatedServer,
    'Example Presses',
    SAMPLE_USERS.admin,
  );
  const agent = await bringIn(
    backdatedServer,
    admin,
    SAMPLE_USERS.agent,
    'agent',
  );

  async function addOperator(
    customerName: string,
    user: Person,
  ): Promise<Actor> {
    const customer = await admin.run(addCustomer, { name: customerName });
    return bringIn(backdatedServer, admin, user, 'customer', customer.id);
  }

  async function addSampleMachine(
    operator: Actor,
    fields: Record<'serial' | 'modelId' | 'site' | 'installDate', string>,
  ): Promise<SampleMachine> {
    const { machineId } = await admin.run(addMachine, {
      ...fields,
      customerId: operator.customerId,
    });
    return { operator, machineId };
  }

  const smallModel = await admin.run(addMachineModel, { name: 'HP 250' });
  const largeModel = await admin.run(addMachineModel, { name: 'HP 400' });
  const stampingOperator = await addOperator(
    'North Stamping Plant',
    SAMPLE_USERS.stampingOperator,
  );
  const forgeOperator = await addOperator(
    'South Forge',
    SAMPLE_USERS.forgeOperator,
  );
  const linePress = await addSampleMachine(stampingOperator, {
    serial: 'HP400-0117',
    modelId: largeModel.id,
    site: 'Hall 2, line 4',
    installDate: '2023-04-17',
  });
  const toolRoomPress = await addSampleMachine(stampingOperator, {
    serial: 'HP250-0342',
    modelId: smallModel.id,
    site: 'Tool room',
    installDate: '2026-02-09',
  });
  const forgePress = await addSampleMachine(forgeOperator, {
    serial: 'HP400-0163',
    modelId: largeModel.id,
    site: 'Press shop',
    installDate: '2025-09-22',
  });

  const { planId } = await admin.run(savePlan, {
    name: 'Premium care',
    coveredModules: ['manuals', 'knowledge'],
    ownPolicy: true,
    monthlyFee: '249',
    currency: 'EUR',
  });
  await admin.run(assignPlan, { machineId: linePress.machineId, planId });
  await addSampleParts(agent, linePress);
  await agent.run(storeSavedReply, {
    replyId: randomUUID(),
    name: 'Ask for a photo',
    body: 'Hello {requester}, please send a photo of the display on {serial}.',
    status: 'waiting_customer',
  });
  await addSampleTickets(agent, { linePress, toolRoomPress, forgePress });
  await addSampleTelemetry(server, admin, largeModel.id, linePress.machineId);
  await addSampleMaintenance(
    admin,
    agent,
    largeModel.id,
    toolRoomPress.machineId,
  );
  await addDailyShifts(agent);
  const modelIds = [smallModel.id, largeModel.id];
  await addArticle(agent, modelIds);
  const { mapId } = await addSampleMap(server, admin, largeModel.id);
  await addSampleRun(linePress, mapId);
  const course = await addSampleCourse(server, admin, modelIds);
  await addSampleCertificate(forgeOperator, course);
  await addSampleQuestion(forgePress);
  await addSampleMail(server, agent, stampingOperator.customerId as string);
  await addManual(server, admin, modelIds);
  await publishCadFile(server, admin, largeModel.id, {
    name: 'HP 400.step',
    bytes: writeStep(PRESS_DESIGN),
  });
  await addSampleImport(server, admin);
}
