import { beforeAll, expect, test } from 'vitest';
import { findLapses, findStarters } from '@models/manuals/ChatOperations';
import { deleteDocument } from '@models/manuals/DocumentOperations';
import { TORQUE_QUESTION } from '../../support/askManuals';
import { torqueManual } from '../../support/pdfs/torqueManual';
import {
  startConversation,
  PRESS_MANUAL,
  SECTIONS,
  UNRELATED_QUESTION,
} from '../../support/chat';
import { giveManual, reviseManual, submitManual } from '../../support/manuals';
import { manualPdf } from '../../../dev/sample/manualPdf';
import { TRIGGER_TIMEOUT } from '../../support/stack';
import { openWorkshop, type Workshop } from '../../support/workshop';
import { holdings, NOTHING } from '../documents/support';

let workshop: Workshop;
beforeAll(async () => {
  workshop = await openWorkshop();
  const withBlankFourthPage = PRESS_MANUAL.with(3, []);
  await giveManual(
    workshop,
    await manualPdf(withBlankFourthPage, {
      footer: page => (page > 2 ? String(page - 2) : null),
    }),
  );
});

test.each([
  ['How do I lift the press for transport?', SECTIONS.Transport, 1, null],
  [
    'How often must the drive belt be replaced?',
    SECTIONS['Drive belt'],
    5,
    '3',
  ],
  [TORQUE_QUESTION, SECTIONS['Flange bolts'], 12, '10'],
])(
  'fault 18: "%s" cites the page that holds its words',
  async (question, quote, page, printedPage) => {
    const { answered, citations } = await startConversation(
      workshop.operator,
      workshop,
    )(question);

    expect(answered).toBe(true);
    expect(citations[0]).toMatchObject({ quote, page, printedPage });
    expect(citations[0].boxes).not.toEqual([]);
  },
);

test('fault 19: a replaced or deleted manual answers no more, and saved answers are marked', async () => {
  const isolatedWorkshop = await openWorkshop();
  const { admin, operator, machineId } = isolatedWorkshop;
  const ask = startConversation(operator, isolatedWorkshop);
  const { documentId, sourceId } = await giveManual(
    isolatedWorkshop,
    torqueManual(45),
  );
  const getStaleSources = () =>
    operator.run(findLapses, { machineId, sourceIds: [sourceId] });
  expect((await ask(TORQUE_QUESTION)).text).toContain('45 Nm');
  expect(await getStaleSources()).toEqual({});

  await reviseManual(isolatedWorkshop, documentId, torqueManual(60));
  const { answer, text } = await ask(TORQUE_QUESTION);
  expect(text).toContain('60 Nm');
  expect(JSON.stringify(answer)).not.toContain('45 Nm');
  expect(await getStaleSources()).toEqual({ [sourceId]: 'superseded' });

  await admin.run(deleteDocument, { documentId });
  await admin.run(deleteDocument, {
    documentId: await submitManual(isolatedWorkshop, torqueManual(75)),
  });
  await expect
    .poll(() => holdings(isolatedWorkshop), TRIGGER_TIMEOUT)
    .toEqual(NOTHING);
  expect(await ask(TORQUE_QUESTION)).toMatchObject({
    answered: false,
    citations: [],
  });
  expect(await getStaleSources()).toEqual({ [sourceId]: 'withdrawn' });
  expect(await operator.run(findStarters, { machineId })).toEqual({
    hasSources: false,
    questions: [],
  });
});

test("fault 20: a code on a table's second page gets its own row alone", async () => {
  const { blocks, citations, text } = await startConversation(
    workshop.operator,
    workshop,
  )('e22');

  expect(blocks[0].cells).toEqual([
    { header: 'Code', text: 'E-22' },
    { header: 'Cause', text: 'Oil too hot' },
    { header: 'Remedy', text: 'Clean the cooler fins' },
  ]);
  expect(citations[0].page).toBe(10);
  expect(text).not.toMatch(/curtain|encoder/i);
});

test('fault 21: after an answer, an unrelated question and a code one digit off get none', async () => {
  const ask = startConversation(workshop.operator, workshop);
  const unanswered = { answered: false, blocks: [] };

  expect((await ask('What does E-23 mean?')).answered).toBe(true);
  expect(await ask(UNRELATED_QUESTION)).toMatchObject(unanswered);
  expect(await ask('What does E-24 mean?')).toMatchObject(unanswered);
});
