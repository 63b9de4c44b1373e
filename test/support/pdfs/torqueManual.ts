import { createHash } from 'node:crypto';
import type { PagePart } from '../../../dev/sample/manualPdf';

export const torqueManual = (newtonMetres: number): PagePart[][] => [
  [
    { heading: 'Transport' },
    'Lift the press by its two eyes and keep it level.',
  ],
  [
    { heading: 'Flange bolts' },
    `Tighten the flange bolts crosswise to a torque of ${newtonMetres} Nm.`,
  ],
  [
    { heading: 'Cleaning' },
    'Wipe the guides with a dry cloth after each shift.',
  ],
];

/** Enough distinct words for an index of more than one part. */
export const createNoisePages = () =>
  Array.from({ length: 300 }, (_, page) =>
    createHash('shake128', { outputLength: 1200 })
      .update(String(page))
      .digest('hex')
      .replace(/.{8}/g, '$& '),
  );
