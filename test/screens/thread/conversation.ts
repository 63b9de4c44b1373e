import { randomUUID } from 'node:crypto';
import { addMachine } from '@models/machines/MachineOperations';
import {
  assignTicket,
  changePriority,
  followTicket,
  linkTickets,
  storeSavedReply,
  tagTicket,
} from '@models/tickets/TicketOperations';
import { minutesAgo, platePhoto } from '../../journeys/queues/support';
import { giveManual } from '../../support/manuals';
import { note, raise, reply, upload } from '../../support/tickets';
import { openWorkshop, type Workshop } from '../../support/workshop';

const ago = (minutes: number) => ({ at: minutesAgo(minutes) });

export const addSavedReplies = ({ agent }: Workshop) =>
  Promise.all(
    [
      {
        name: 'Ask for a photo',
        body: 'Hello {requester},\nplease send a photo of the display of {serial}.\n{agent}',
        status: 'waiting_customer' as const,
      },
      {
        name: 'Visit booked',
        body: 'A technician will come to {customer} tomorrow morning.',
      },
    ].map(fields =>
      agent.run(storeSavedReply, { ...fields, replyId: randomUUID() }),
    ),
  );

/** A ticket in mid-course, with one of everything that a thread can hold. */
export async function openConversation() {
  const workshop = await openWorkshop();
  const { admin, agent, operator, modelId, customerId } = workshop;
  // A log's timestamps never decrease, so backdated events need a machine that is older still.
  const { machineId } = await admin.run(
    addMachine,
    { serial: 'SN-003', modelId, customerId },
    ago(300),
  );
  const { name, mimeType, buffer } = await platePhoto();
  const { sourceId } = await giveManual(workshop, [
    'Error E-42: the return filter is clogged. Replace the filter element.',
  ]);
  const otherId = await raise(operator, machineId, {
    title: 'Pump is louder than usual',
    ...ago(200),
  });
  const ticketId = await raise(operator, machineId, {
    title: 'Ram stops halfway and the display shows E-42',
    description:
      'Since the early shift the ram stops at about half stroke. Restarting helps for two or three cycles.',
    attachmentKeys: [await upload(operator, name, mimeType, buffer)],
    writtenAt: minutesAgo(130),
    ...ago(95),
  });
  await admin.run(assignTicket, { ticketId, assigneeId: agent.id }, ago(90));
  await agent.run(
    changePriority,
    { ticketId, priority: 'high', reason: 'The line runs at half speed.' },
    ago(85),
  );
  await agent.run(tagTicket, { ticketId, add: ['hydraulics'] }, ago(84));
  await agent.run(linkTickets, { ticketId, otherId }, ago(83));
  await admin.run(followTicket, { ticketId, following: true }, ago(81));
  await note(admin, ticketId, 'The filter was due in November.', ago(80));
  await reply(agent, ticketId, 'Is the indicator on the return filter red?', {
    status: 'waiting_customer',
    citations: [
      { sourceId, kind: 'document', title: 'Operating manual', page: 1 },
    ],
    ...ago(70),
  });
  await reply(operator, ticketId, 'Yes, it is. Here are the readings.', {
    attachmentKeys: [await upload(operator)],
    ...ago(12),
  });
  await addSavedReplies(workshop);
  return { ...workshop, machineId, ticketId, path: `/tickets/${ticketId}` };
}
