import { beforeAll, expect, test } from 'vitest';
import { findLapses, findStarters } from '@models/manuals/ChatOperations';
import {
  pinPassage,
  saveGlossaryTerm,
} from '@models/manuals/ChatReviewOperations';
import {
  startConversation,
  SECTIONS,
  publishSections,
} from '../../support/chat';
import { openWorkshop, type Workshop } from '../../support/workshop';

const RESTRICTED_SECTIONS = {
  'Zirconium spindle': 'Tighten the zirconium spindle to a torque of 777 Nm.',
};
const RESTRICTED_PATTERN = /zirconium|777 Nm|Confidential/i;
const PINNED_QUESTION = 'Why does the gizmo squeak?';
const QUESTIONS = [
  'What is the torque for the spindle?',
  'torque of the zirconum spindle',
  PINNED_QUESTION,
];

let workshop: Workshop;
let otherOrganization: Workshop;
beforeAll(async () => {
  [workshop, otherOrganization] = await Promise.all([
    openWorkshop(),
    openWorkshop(),
  ]);
  await publishSections(workshop, { 'Flange bolts': SECTIONS['Flange bolts'] });
});

test.each([
  [
    'staff',
    () => ({
      owner: workshop,
      readers: [],
      reader: workshop.agent,
      readerMachineId: workshop.machineId,
    }),
  ],
  [
    'another customer',
    () => ({
      owner: workshop,
      readers: [workshop.other.customerId],
      reader: workshop.other.operator,
      readerMachineId: workshop.other.machineId,
    }),
  ],
  [
    'another serial',
    () => ({
      owner: workshop,
      readers: [workshop.other.machineId],
      reader: workshop.other.operator,
      readerMachineId: workshop.other.machineId,
    }),
  ],
  [
    'another organisation',
    () => ({
      owner: otherOrganization,
      readers: ['everyone'],
      reader: otherOrganization.operator,
      readerMachineId: otherOrganization.machineId,
    }),
  ],
])(
  'a text for %s reaches no answer, closest page, correction, pin or suggestion',
  async (_, getScenario) => {
    const { owner, readers, reader, readerMachineId } = getScenario();
    const { sourceId } = await publishSections(owner, RESTRICTED_SECTIONS, {
      title: 'Confidential notes',
      readers,
    });
    const { modelId, orgId } = owner;
    await owner.agent.run(pinPassage, {
      modelId,
      question: PINNED_QUESTION,
      sourceId,
      passageNumber: 0,
    });
    const collectResponses = async (
      asker: typeof reader,
      machineId: string,
    ) => {
      const responses: unknown[] = [
        await asker.run(findStarters, { machineId, modelId }),
      ];
      for (const question of QUESTIONS) {
        const ask = startConversation(asker, { machineId, modelId });
        responses.push((await ask(question, { orgId })).answer);
      }
      return responses.map(response => JSON.stringify(response));
    };

    // The authorised reader asks first, which fills every cache.
    for (const text of await collectResponses(reader, readerMachineId)) {
      expect(text).toMatch(RESTRICTED_PATTERN);
    }
    const { operator, machineId } = workshop;
    for (const text of await collectResponses(operator, machineId)) {
      expect(text).not.toMatch(RESTRICTED_PATTERN);
      expect(text).not.toContain(sourceId);
    }
    expect(
      await operator.run(findLapses, {
        machineId,
        sourceIds: [sourceId, 'none-r1'],
      }),
    ).toEqual({ [sourceId]: 'withdrawn', 'none-r1': 'withdrawn' });
  },
);

test("a pin does not show another customer's question", async () => {
  const { agent, operator, machineId, modelId } = workshop;
  const { sourceId } = await publishSections(workshop, {
    Cleaning: SECTIONS.Cleaning,
  });
  await agent.run(pinPassage, {
    modelId,
    question: 'sticky brown gunk everywhere at Southtown',
    sourceId,
    passageNumber: 0,
  });
  const turn = await startConversation(
    operator,
    workshop,
  )('sticky brown gunk everywhere');
  const starters = await operator.run(findStarters, { machineId });

  expect(turn.pinned).toBe(true);
  expect(JSON.stringify([turn, starters])).not.toMatch(/Southtown/i);
});

test('naming another organisation does not borrow its glossary', async () => {
  await otherOrganization.agent.run(saveGlossaryTerm, {
    words: ['thingamajig', 'flange bolts'],
  });
  const ask = startConversation(workshop.operator, workshop);

  expect(
    (await ask('thingamajig', { orgId: otherOrganization.orgId })).citations,
  ).toEqual([]);
});
