import { addPart } from '@models/parts/PartOperations';
import type { Server } from '@server/server';
import type { Actor } from './actors';
import { createMapDraft, createQuestion, type MapAuthor } from './mapAuthoring';

export async function addSampleMap(
  server: Server,
  admin: Actor,
  modelId: string,
): Promise<MapAuthor> {
  const { partId } = await admin.run(addPart, {
    number: 'RF-310',
    name: 'Return filter element',
    price: '48.50',
    currency: 'EUR',
    onHand: 12,
  });
  const author = await createMapDraft(
    server,
    admin,
    { title: 'The press builds no pressure', modelId },
    [
      createQuestion('Is the oil above the lower mark of the sight glass?', {
        Yes: null,
        No: null,
      }),
      createQuestion('What does the filter indicator show?', {
        Red: null,
        Green: null,
      }),
      createQuestion(
        'Switch the press off, and fill the tank to the upper mark.',
        {
          'Pressure is back': null,
          'Still no pressure': '2',
        },
      ),
      {
        kind: 'orderPart',
        partId,
        text: 'The filter is clogged. Replace its element.',
      },
      {
        kind: 'openTicket',
        text: 'The pump or the relief valve needs a technician.',
      },
      { kind: 'fix', text: 'The oil was low. Check the hoses for leaks.' },
    ],
  );
  await author.publishDraft();
  return author;
}
