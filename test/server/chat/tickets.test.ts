import { beforeAll, expect, test } from 'vitest';
import type { TicketPassage } from '@models/manuals/Chat';
import { suggestPassages } from '@models/manuals/ChatOperations';
import { setModuleFree } from '@models/plans/PlanOperations';
import { SECTIONS, publishSections } from '../../support/chat';
import { note, raise, reply } from '../../support/tickets';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';

let workshop: Workshop;
let ticketId: string;
beforeAll(async () => {
  workshop = await openWorkshop();
  await publishSections(workshop, {
    ...SECTIONS,
    Faults: {
      text: 'Error E-12: the motor is overloaded.',
      warnings: ['DANGER: Live parts.'],
    },
  });
  const bulletinSections = {
    'Loose flange bolts': 'Flange bolts of early batches come loose.',
  };
  await publishSections(workshop, bulletinSections, {
    title: 'Bulletin',
    readers: [],
  });
  await publishSections(workshop, bulletinSections, {
    title: 'For South',
    readers: [workshop.other.customerId],
  });
  ticketId = await raise(workshop.operator, workshop.machineId, {
    title: 'Flange bolts come loose',
    description: 'Since Monday on line L7, see our order PO-4711.',
  });
});

const getSuggestions = (search?: string) =>
  workshop.agent.run(suggestPassages, { ticketId, search });

const sendCitation = (send: typeof reply, { text, citation }: TicketPassage) =>
  refusalOf(
    send(workshop.agent, ticketId, text, {
      citations: [{ ...citation, title: citation.sourceTitle }],
    }),
  );

test("a ticket's words find passages, and a staff-only one goes into notes alone", async () => {
  const passages = await getSuggestions();
  const findByTitle = (title: string) =>
    passages.find(({ citation }) => citation.sourceTitle === title)!;

  expect(findByTitle('For South')).toBeUndefined();
  expect(findByTitle('Operating manual')).toMatchObject({
    shared: true,
    text: SECTIONS['Flange bolts'],
  });
  expect(findByTitle('Bulletin').shared).toBe(false);
  expect(await sendCitation(reply, findByTitle('Operating manual'))).toBeNull();
  expect(await sendCitation(reply, findByTitle('Bulletin'))).toBe(
    'sourceNotShared',
  );
  expect(await sendCitation(note, findByTitle('Bulletin'))).toBeNull();
});

test("a search gives a passage with its warning, and never an unknown code's neighbour", async () => {
  expect((await getSuggestions('error E12'))[0].text).toBe(
    'DANGER: Live parts.\nError E-12: the motor is overloaded.',
  );
  expect(await getSuggestions('error E13')).toEqual([]);
});

test("a manual outside the machine's plan is not shared either", async () => {
  await workshop.admin.run(setModuleFree, { module: 'manuals', free: false });
  const [passage] = await getSuggestions('drive belt');

  expect(passage.shared).toBe(false);
  expect(await sendCitation(reply, passage)).toBe('sourceNotShared');
});
