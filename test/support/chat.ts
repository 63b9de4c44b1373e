import { randomUUID } from 'node:crypto';
import type { InputOf } from '@models/common/Operation';
import { answerText } from '@models/manuals/Answer';
import { askManuals } from '@models/manuals/ChatOperations';
import type { Passage } from '@models/manuals/Passage';
import { EVERYONE, type SourceCard, sourceIdOf } from '@models/manuals/Source';
import { publishSource } from '@server/manuals/library/sources';
import { atomically } from '@server/pipeline/atomically';
import type { Actor } from '../../dev/sample/actors';
import type { PagePart } from '../../dev/sample/manualPdf';
import type { Workshop } from './workshop';

/** Any field of the payload, and the time at which the server gets it. */
type QuestionOptions = Partial<InputOf<typeof askManuals>> & { at?: number };

/** Returns a function that sends each question with the same `conversationId`. */
export function startConversation(
  asker: Actor,
  scope: { machineId?: string; modelId?: string },
) {
  const { machineId, modelId } = scope;
  const conversationId = randomUUID();
  return async (question: string, { at, ...fields }: QuestionOptions = {}) => {
    const payload = {
      machineId,
      modelId,
      conversationId,
      turnId: randomUUID(),
      question,
      ...fields,
    };
    const turn = await asker.run(askManuals, payload, { at });
    return { ...turn, ...turn.answer, text: answerText(turn.answer) };
  };
}

/** Publishes a source without a PDF: one page for each heading. */
export async function publishSections(
  { server, orgId, modelId }: Pick<Workshop, 'server' | 'orgId' | 'modelId'>,
  sections: Record<string, string | Partial<Passage>>,
  fields: Partial<SourceCard> = {},
) {
  const card: SourceCard = {
    orgId,
    kind: 'document',
    recordId: randomUUID(),
    revision: 1,
    title: 'Operating manual',
    modelIds: [modelId],
    readers: [EVERYONE],
    preview: '',
    pdf: null,
    ...fields,
  };
  const passages = Object.entries(sections).map(
    ([heading, content], index): Passage => ({
      kind: 'text',
      page: index + 1,
      printedPage: null,
      headings: [heading],
      text: '',
      cells: [],
      warnings: [],
      boxes: [],
      ocr: false,
      ...(typeof content === 'string' ? { text: content } : content),
    }),
  );
  await atomically(server.db, work => publishSource(work, card, passages));
  return { recordId: card.recordId, sourceId: sourceIdOf(card) };
}

export const SECTIONS = {
  Transport: 'Lift the press by its two eyes and keep it level.',
  Foundation: 'Stand the press on a concrete slab at least 200 mm thick.',
  'Mains connection': 'Connect the press to a supply voltage of 400 V.',
  'Hydraulic oil': 'The tank holds 120 litres of hydraulic oil HLP 46.',
  'Drive belt': 'Replace the drive belt every 2000 operating hours.',
  Cleaning: 'Wipe the guides with a dry cloth after each shift.',
  Storage: 'Store the press in a dry room between 5 °C and 40 °C.',
  'Flange bolts': 'Tighten the flange bolts crosswise to a torque of 45 Nm.',
};

export const UNRELATED_QUESTION = 'Who won the football world cup?';
/** On a subject of `SECTIONS`, but not answered there. */
export const UNCOVERED_QUESTION =
  'Which supplier sells a kevlar drive belt, and at what price?';

const plainPages = Object.entries(SECTIONS).map(
  ([heading, text]): PagePart[] => [{ heading }, text],
);
const FAULT_COLUMN_WIDTHS = [71, 190, 190];

/** Twelve pages. The fault table runs from page 9 to 10, and the flange bolts are on page 12. */
export const PRESS_MANUAL: PagePart[][] = [
  ...plainPages.slice(0, -1),
  [
    { heading: 'Changing the return filter' },
    'WARNING: Hot oil under pressure can cause burns. Let the press cool down first.',
    {
      steps: [
        'Switch off the main switch and lock it.',
        'Unscrew the lid of the return filter.',
        'Replace the filter cartridge and its seal.',
        'Screw the lid on by hand.',
      ],
    },
  ],
  [
    { heading: 'Fault codes' },
    {
      header: ['Code', 'Cause', 'Remedy'],
      widths: FAULT_COLUMN_WIDTHS,
      rows: [
        ['E-11', 'Guard door open', 'Close the guard door'],
        ['E-12', 'Motor overloaded', 'Reduce the pressing force'],
        ['E-13', 'Phase missing', 'Check the mains fuses'],
      ],
    },
  ],
  [
    {
      widths: FAULT_COLUMN_WIDTHS,
      rows: [
        ['E-21', 'Light curtain blocked', 'Clear the working area'],
        ['E-22', 'Oil too hot', 'Clean the cooler fins'],
        ['E-23', 'Encoder signal lost', 'Reseat the encoder plug'],
      ],
    },
  ],
  [
    { heading: 'Technical data' },
    {
      header: ['Property', 'Frame F10', 'Frame F20'],
      rows: [
        ['Weight', '1850 kg', '2400 kg'],
        ['Stroke', '300 mm', '450 mm'],
        ['Noise level', '72 dB', '75 dB'],
      ],
    },
  ],
  ...plainPages.slice(-1),
];
