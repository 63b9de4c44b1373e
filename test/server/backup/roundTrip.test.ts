import { randomUUID } from 'node:crypto';
import { omitBy } from 'es-toolkit';
import {
  afterAll,
  beforeAll,
  describe,
  expect,
  onTestFinished,
  test,
} from 'vitest';
import { askManuals } from '@models/manuals/ChatOperations';
import { openTicket } from '@models/tickets/TicketOperations';
import { restoreOrganization } from '@server/backup/restoreOrganization';
import { openServer } from '@server/openServer';
import { getApiUrl } from '../../support/api';
import { TORQUE_QUESTION } from '../../support/askManuals';
import {
  copyOrganization,
  createBackup,
  dumpDatabase,
} from '../../support/backup';
import { connectDevice } from '../../support/headlessApp';
import { createSignInFixture } from '../../support/signIn';
import { TRIGGER_TIMEOUT } from '../../support/stack';
import { raise } from '../../support/tickets';
import { openWorkshop } from '../../support/workshop';
import { populateOrganization, VIDEO_BYTES } from './support';

let workshop;
let expectedDocuments;
let backup;

const countDocuments = (collectionName: string) =>
  Object.keys(expectedDocuments).filter(path =>
    path.startsWith(`${collectionName}/`),
  ).length;

/** Leaves out rate counters, and uploads that only await their deletion. */
function omitTransientDocuments(documents) {
  return omitBy(documents, (_document, path: string) => {
    const [, uploadKey] = /^upload(?:s|Parts)\/([^_]+)/.exec(path) ?? [];
    return uploadKey
      ? documents[`uploads/${uploadKey}`].purgeAt !== null
      : path.startsWith('rateWindows/');
  });
}

beforeAll(async () => {
  workshop = await populateOrganization();
  expectedDocuments = omitTransientDocuments(
    await dumpDatabase(workshop.server),
  );
  const otherOrganization = await openWorkshop(workshop.server);
  await raise(otherOrganization.operator, otherOrganization.machineId);
  backup = await createBackup(workshop);
});
afterAll(() => workshop.erp.stop());

describe('restored into an empty database', () => {
  const target = createSignInFixture();
  let result;
  let restoredDocuments;
  beforeAll(async () => {
    result = await restoreOrganization(target.server, backup);
    restoredDocuments = await dumpDatabase(target.server);
  });

  test("it has every document and file of the organisation, and no other's", () => {
    expect(restoredDocuments).toEqual(expectedDocuments);
  });

  test('every history is verified', () => {
    expect(result.histories).toEqual({
      validCount: countDocuments('machines'),
      eventCount: countDocuments('historyEvents'),
      invalid: [],
    });
  });

  test('a user signs in to the same account', async () => {
    const { id, email } = workshop.operator;
    expect(await target.signInByCode({ email })).toBe(id);
  });
});

describe('restored into a database with triggers', () => {
  let restoredDocuments;
  beforeAll(async () => {
    const server = openServer();
    await restoreOrganization(server, backup);
    const copy = await copyOrganization({ server, orgId: workshop.orgId });
    restoredDocuments = await dumpDatabase(copy.server);
  });

  async function connectOperator() {
    const device = await connectDevice(workshop.operator);
    onTestFinished(device.disconnect);
    return device;
  }

  test('no trigger changes a document', () => {
    expect(restoredDocuments).toEqual(expectedDocuments);
  });

  test('the manual answers without being indexed again', async () => {
    const { api } = await connectOperator();
    const { answer } = await api.call(askManuals, {
      machineId: workshop.machineId,
      conversationId: randomUUID(),
      turnId: randomUUID(),
      question: TORQUE_QUESTION,
    });
    expect(answer.citations[0]).toMatchObject({ page: 12 });
  });

  test("a ticket's video opens", async () => {
    const { media } = await connectOperator();
    const response = await fetch(await media.getUrl(workshop.videoKey));
    const bytes = Buffer.from(await response.arrayBuffer());
    expect(bytes.equals(VIDEO_BYTES)).toBe(true);
  });

  test('an API key still works', async () => {
    const response = await fetch(getApiUrl('/customers'), {
      headers: { Authorization: `Bearer ${workshop.apiToken}` },
    });
    expect(response.status).toBe(200);
  });

  test('a new ticket reaches the ERP with the next number, and no earlier webhook does', async () => {
    const { erp } = workshop;
    const { api } = await connectOperator();
    const earlierAttemptCount = erp.attemptIds.length;
    await api.call(openTicket, {
      ticketId: randomUUID(),
      machineId: workshop.machineId,
      title: 'Ram stops halfway',
    });

    await expect
      .poll(() => erp.listWebhooks().at(-1).data, TRIGGER_TIMEOUT)
      .toMatchObject({ number: countDocuments('tickets') + 1 });
    expect(erp.attemptIds).toHaveLength(earlierAttemptCount + 1);
  });
});
