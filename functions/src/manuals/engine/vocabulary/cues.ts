import cueLines from './cuePhrases.json';
import { Phrasebook } from './Phrasebook';
import quantities from './quantities.json';

export type Cue = keyof typeof cueLines;

/** Words that tell what sort of question or section this is, rather than what it is about. */
export const cues = new Phrasebook(
  Object.keys(cueLines) as Cue[],
  cue => cueLines[cue],
);

/** Words that ask for a quantity: "how tight" wants a torque. */
export const quantityCues = new Phrasebook(
  quantities,
  quantity => quantity.asks,
);
