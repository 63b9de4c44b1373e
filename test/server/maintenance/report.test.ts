import { buffer } from 'node:stream/consumers';
import { range } from 'es-toolkit';
import { beforeAll, expect, test } from 'vitest';
import { createServiceReport } from '@models/workOrders/WorkOrderOperations';
import { readBytes } from '@server/media/fileBytes';
import { uploads } from '@server/media/upload';
import {
  addRepair,
  addStockedPart,
  recordChange,
  signOff,
} from '../../support/maintenance';
import { extractPdfText } from '../../support/pdfText';
import { upload } from '../../support/tickets';
import {
  openWorkshop,
  refusalOf,
  stored,
  type Workshop,
} from '../../support/workshop';

let workshop: Workshop;
beforeAll(async () => {
  workshop = await openWorkshop();
});

async function readReportText(reference, language = 'en') {
  const { key } = await workshop.operator.run(createServiceReport, {
    ...reference,
    language,
  });
  return extractPdfText(
    await buffer(readBytes(workshop.server, await stored(uploads, key))),
  );
}

test('the report has the work, the parts and the signer, and no price', async () => {
  const { agent } = workshop;
  const part = await addStockedPart(workshop);
  const repair = await addRepair(workshop, {
    checklist: ['Fit the seal', 'Test run'],
  });
  await recordChange(agent, repair, {
    kind: 'setChecked',
    index: 0,
    checked: true,
  });
  await recordChange(agent, repair, {
    kind: 'setPart',
    part: { ...part, quantity: 2 },
  });
  await recordChange(agent, repair, { kind: 'setMinutes', minutes: 90 });
  await signOff(agent, repair, {
    doneDate: '2026-04-12',
    uncheckedReason: 'No power',
  });

  const text = await readReportText(repair);
  for (const expected of [
    'SN-001',
    'Apr 12, 2026',
    '1:30 h',
    'Field Technician',
    'Done Fit the seal',
    'Not done Test run',
    'No power',
    '2 × F-100 Oil filter',
  ]) {
    expect(text).toContain(expected);
  }
  expect(text).not.toContain('47.30');
});

test('a long checklist continues on further pages, in the requested language', async () => {
  const checklist = range(50).map(
    index => `Punkt ${index} ${'prüfen '.repeat(25)}`,
  );
  const repair = await addRepair(workshop, { checklist });
  await signOff(workshop.agent, repair);
  expect(await readReportText(repair, 'de')).toMatch(
    /Servicebericht.*Punkt 0 .*Seite 1 von .*Punkt 49 /,
  );
});

test('damaged photos are named and do not fail the report', async () => {
  const { agent } = workshop;
  const repair = await addRepair(workshop);
  for (const [name, bytes] of [
    ['truncated.jpg', Buffer.from([0xff, 0xd8, 0xff])],
    ['text.jpg', Buffer.from('text')],
  ] as const) {
    await recordChange(agent, repair, {
      kind: 'addFile',
      key: await upload(agent, name, 'image/jpeg', bytes),
    });
  }
  await signOff(agent, repair);
  expect(await readReportText(repair)).toMatch(/truncated\.jpg.*text\.jpg/);
});

test('an open work order has no report', async () => {
  expect(await refusalOf(readReportText(await addRepair(workshop)))).toBe(
    'workOrderNotDone',
  );
});
