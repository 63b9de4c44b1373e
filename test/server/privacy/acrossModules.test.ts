import { beforeAll, expect, test } from 'vitest';
import { getCertificate } from '@models/academy/LearningOperations';
import { exportHistory } from '@models/history/HistoryOperations';
import { linkToMedia } from '@models/media/MediaOperations';
import { orders } from '@models/orders/Order';
import { workOrders } from '@models/workOrders/WorkOrder';
import { createServiceReport } from '@models/workOrders/WorkOrderOperations';
import { uploads } from '@server/media/upload';
import {
  downloadFile,
  type FullWorkshop,
  openFullWorkshop,
  purgeDiscardedUploads,
} from '../../support/fullWorkshop';
import { HOTLINE } from '../../support/onCall';
import { loadRecord } from '../../support/orders';
import { extractPdfText } from '../../support/pdfText';
import { eraseUser, exportData, searchDatabase } from '../../support/privacy';
import { refusalOf } from '../../support/workshop';

let workshop: FullWorkshop;
let details: string[];
let before;

const findDetails = (text: string) =>
  details.filter(detail => text.includes(detail));

const requestCertificate = () =>
  workshop.admin.run(getCertificate, {
    courseId: workshop.courseId,
    userId: workshop.operator.id,
    language: 'en',
    timeZone: 'UTC',
  });

/** The service report and the service record, as the admin gets them now. */
async function generatePdfs() {
  const { admin, machineId, workOrderId } = workshop;
  const report = await admin.run(createServiceReport, {
    machineId,
    workOrderId,
    language: 'en',
  });
  const record = await admin.run(exportHistory, {
    machineId,
    fileType: 'pdf',
    includeInternal: true,
  });
  const files = [report, record.file];
  const texts = await Promise.all(
    files.map(async file =>
      extractPdfText(await downloadFile(workshop, admin, file)),
    ),
  );
  return { files, texts, verification: record.verification };
}

beforeAll(async () => {
  workshop = await openFullWorkshop();
  const { agent, operator, phone, speech } = workshop;
  details = [
    operator.displayName,
    operator.email,
    phone,
    agent.displayName,
    agent.email,
    HOTLINE,
    speech,
  ];
  before = {
    ...(await generatePdfs()),
    certificate: await requestCertificate(),
    paths: await searchDatabase(workshop, details),
  };

  await eraseUser(workshop, operator, { includeTypedText: true });
  await eraseUser(workshop, agent, { includeTypedText: true });
  await purgeDiscardedUploads(workshop);
});

test('before the erasure, the details are in the records of each module', () => {
  expect(before.paths.map(path => path.split('/')[0])).toEqual(
    expect.arrayContaining([
      'arSessions',
      'historyEvents',
      'onCallShifts',
      'orders',
      'ticketMessages',
      'tickets',
      'workOrders',
    ]),
  );
});

test('before the erasure, the details are in each PDF', async () => {
  const certificate = await extractPdfText(
    Buffer.from(before.certificate.base64, 'base64'),
  );

  for (const text of [certificate, ...before.texts]) {
    expect(findDetails(text)).not.toEqual([]);
  }
});

test('no stored document or file holds the details', async () => {
  expect(await searchDatabase(workshop, details)).toEqual([]);
});

test('the PDFs generated earlier are deleted', async () => {
  for (const { key } of before.files) {
    expect(await loadRecord(workshop, uploads, key)).toBeNull();
  }
});

test('new PDFs hold none of the details, and the history verifies', async () => {
  const { texts, verification } = await generatePdfs();

  expect(texts.map(findDetails)).toEqual([[], []]);
  expect(verification).toMatchObject({ valid: true });
});

test("the organisation's export and the API hold none of the details", async () => {
  const { text } = await exportData(workshop, workshop.admin, 'organization');
  const { body } = await workshop.api.get(`/orders/${workshop.orderId}`);

  expect(body).toHaveProperty('deliverySite');
  expect(findDetails(text + JSON.stringify(body))).toEqual([]);
});

test("the certificate and the call's recording are gone", async () => {
  const { admin, recordingKey: key } = workshop;

  expect(await refusalOf(requestCertificate())).toBe('notFound');
  expect(await refusalOf(admin.run(linkToMedia, { key }))).toBe('notFound');
});

test("the machine's work order and order stay", async () => {
  expect(
    await loadRecord(workshop, workOrders, workshop.workOrderId),
  ).toMatchObject({ status: 'done', notes: 'Tested by […]' });
  expect(await loadRecord(workshop, orders, workshop.orderId)).toMatchObject({
    lines: [{ quantity: 1 }],
    deliverySite: 'Gate 2, […], […]',
  });
});
