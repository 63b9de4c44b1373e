import { expect, it } from 'vitest';
import { placed, textsOf } from './support';

it('an accent printed over a letter is composed with it', async () => {
  const drawLine = (pdf: PDFKit.PDFDocument) =>
    placed(
      ['Den Lufter reinigen.', 72, 100],
      ['¨', 73 + pdf.widthOfString('Den L'), 100],
    )(pdf);
  expect(await textsOf([[drawLine]])).toEqual(['Den Lüfter reinigen.']);
});

it('an accent used as an apostrophe is kept', async () => {
  const sentence = 'Clean the machine´s air filter.';
  expect(await textsOf([[sentence]])).toEqual([sentence]);
});
