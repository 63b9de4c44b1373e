import { beforeAll, describe, expect, test } from 'vitest';
import type { ArticleFields } from '@models/knowledge/Article';
import {
  draftFromTicket,
  unpublishArticle,
} from '@models/knowledge/KnowledgeOperations';
import { suggestPassages } from '@models/manuals/ChatOperations';
import type { MessageCitation } from '@models/tickets/TicketMessage';
import { createContact } from '../../support/contacts';
import {
  askChat,
  CHAIN_ARTICLE,
  createArticle,
  updateArticle,
} from '../../support/knowledge';
import { note, raise, reply, resolve } from '../../support/tickets';
import { openWorkshop, refusalOf, type Workshop } from '../../support/workshop';

describe('a draft from a resolved ticket', () => {
  let workshop: Workshop;
  let ticketId: string;
  let draft: ArticleFields;
  beforeAll(async () => {
    workshop = await openWorkshop();
    const { agent, operator, machineId } = workshop;
    ticketId = await raise(operator, machineId, {
      title: 'Ram of SN-001 stops halfway',
      description:
        'The ram at North Plant stops. Write to line4@plant.example.',
    });
    await note(agent, ticketId, 'They skipped the last service.');
    await reply(operator, ticketId, 'It happens only when cold.');
    await reply(
      agent,
      ticketId,
      'Hello North Operator,\nSet the relief valve to 180 bar, as Service Lead advised.\nBest regards\nField Technician',
    );
    await reply(operator, ticketId, 'That worked, thanks!');
    await resolve(agent, ticketId);
    draft = await agent.run(draftFromTicket, { ticketId });
  });

  test("is for staff only and for the ticket's model", () => {
    expect(draft).toMatchObject({
      audience: 'staff',
      modelIds: [workshop.modelId],
    });
  });

  test('has the public problem and solution, without notes or identifiers', () => {
    expect(draft.title).toBe('Ram of [serial] stops halfway');
    expect(draft.body.split('\n\n')).toEqual([
      '# Problem',
      'The ram at [customer] stops. Write to [e-mail].',
      'It happens only when cold.',
      '# Solution',
      'Set the relief valve to 180 bar, as [name] advised.',
    ]);
  });

  test('answers a question about the symptom with the solution once published', async () => {
    await createArticle(workshop, { ...draft, audience: 'everyone', ticketId });
    const { blocks } = await askChat(
      workshop,
      'Why does the ram stop when cold?',
    );
    expect(blocks[0].text).toContain('180 bar');
  });

  test("has no name of the customer's contacts", async () => {
    const { agent, machineId } = workshop;
    await createContact(workshop, { name: 'Shift Foreman' });
    const contactTicketId = await raise(agent, machineId, {
      title: 'Foreman reports a leak',
    });
    await resolve(agent, contactTicketId);
    const { title } = await agent.run(draftFromTicket, {
      ticketId: contactTicketId,
    });
    expect(title).toBe('[name] reports a leak');
  });

  test('is refused to the customer', async () => {
    const request = workshop.operator.run(draftFromTicket, { ticketId });
    expect(await refusalOf(request)).toBe('forbidden');
  });

  test('is refused to another organisation', async () => {
    const { admin } = await openWorkshop();
    expect(await refusalOf(admin.run(draftFromTicket, { ticketId }))).toBe(
      'notFound',
    );
  });

  test('is refused for an unresolved ticket', async () => {
    const { agent, operator, machineId } = workshop;
    const openTicketId = await raise(operator, machineId);
    const request = agent.run(draftFromTicket, { ticketId: openTicketId });
    expect(await refusalOf(request)).toBe('ticketNotResolved');
  });
});

describe('an article cited in a ticket', () => {
  async function createTicketWithArticle() {
    const workshop = await openWorkshop();
    const { agent, operator, machineId } = workshop;
    const articleId = await createArticle(workshop);
    const ticketId = await raise(operator, machineId, {
      title: 'Conveyor chain slack',
    });
    const citations: MessageCitation[] = [
      {
        sourceId: `${articleId}-r1`,
        kind: 'article',
        title: CHAIN_ARTICLE.title,
        page: 1,
      },
    ];
    return { agent, articleId, ticketId, citations };
  }

  test("is suggested for the ticket's text", async () => {
    const { agent, ticketId } = await createTicketWithArticle();
    const [passage] = await agent.run(suggestPassages, { ticketId });
    expect(passage).toMatchObject({
      shared: true,
      text: expect.stringContaining('12 mm'),
    });
  });

  test('is accepted in a reply while customers may read it', async () => {
    const { agent, ticketId, citations } = await createTicketWithArticle();
    expect(
      await refusalOf(reply(agent, ticketId, '12 mm', { citations })),
    ).toBeNull();
  });

  test('is accepted only in a note once it is for staff only', async () => {
    const { agent, articleId, ticketId, citations } =
      await createTicketWithArticle();
    await updateArticle(agent, articleId, {
      audience: 'staff',
      publish: false,
    });
    expect(
      await refusalOf(reply(agent, ticketId, '12 mm', { citations })),
    ).toBe('sourceNotShared');
    expect(
      await refusalOf(note(agent, ticketId, '12 mm', { citations })),
    ).toBeNull();
  });

  test('is refused in a reply once it is unpublished', async () => {
    const { agent, articleId, ticketId, citations } =
      await createTicketWithArticle();
    await agent.run(unpublishArticle, { articleId });
    expect(
      await refusalOf(reply(agent, ticketId, '12 mm', { citations })),
    ).toBe('notFound');
  });
});
