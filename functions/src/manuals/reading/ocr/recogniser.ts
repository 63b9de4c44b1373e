import { createRequire } from 'node:module';
import path from 'node:path';
import { deu, eng, fra, ita, spa } from 'stopword';
import tesseract from 'tesseract.js';
import { bestOf, countOf, quantile, type Run } from '../lists';
import type { Word } from '../pageContent';
import type { PagePicture } from '../pdf/pagePicture';

const COMMON_WORDS = { eng, deu, spa, fra, ita };

export type OcrLanguage = keyof typeof COMMON_WORDS;

const LANGUAGES = Object.keys(COMMON_WORDS) as Run<OcrLanguage>;
/** Tesseract reads parts of drawings as letters too, but with little confidence. */
const MIN_LINE_CONFIDENCE = 50;

export interface Recognition {
  words: Word[];
  language: OcrLanguage;
  /** From 0 to 100. */
  confidence: number;
}

export interface Recogniser {
  /** Reads in the expected language, and again if the page turns out to be in another. */
  recognise(picture: PagePicture, expected: OcrLanguage): Promise<Recognition>;
  stop(): Promise<void>;
}

async function startWorker(language: OcrLanguage): Promise<tesseract.Worker> {
  const data = createRequire(import.meta.url).resolve(
    `@tesseract.js-data/${language}/4.0.0_best_int/${language}.traineddata.gz`,
  );
  // A worker that fails to start tells only its error handler.
  const worker = await new Promise<tesseract.Worker>((resolve, reject) => {
    const options = {
      langPath: path.dirname(data),
      cacheMethod: 'none',
      errorHandler: reject,
    };
    tesseract
      .createWorker(language, tesseract.OEM.LSTM_ONLY, options)
      .then(resolve, reject);
  });
  await worker.setParameters({ tessedit_pageseg_mode: tesseract.PSM.AUTO });
  return worker;
}

const linesIn = (page: tesseract.Page): tesseract.Line[] =>
  (page.blocks ?? [])
    .flatMap(block => block.paragraphs)
    .flatMap(paragraph => paragraph.lines)
    .filter(line => line.confidence >= MIN_LINE_CONFIDENCE);

function languageOf(page: tesseract.Page, expected: OcrLanguage): OcrLanguage {
  const words = [
    ...new Set(
      linesIn(page).flatMap(
        ({ text }) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [],
      ),
    ),
  ];
  const hits = (language: OcrLanguage) =>
    countOf(words, word => COMMON_WORDS[language].includes(word));
  const best = bestOf(LANGUAGES, hits);
  // Misread fragments of a drawing hit a few short words of any language.
  return hits(best) > Math.max(1.5 * hits(expected) + 2, 0.12 * words.length)
    ? best
    : expected;
}

function wordsOf(page: tesseract.Page, pixelsPerPoint: number): Word[] {
  const lines = linesIn(page);
  const usual = quantile(
    lines.flatMap(line => line.words.map(() => line.rowAttributes.rowHeight)),
    0.5,
  );
  return lines.flatMap(({ words, baseline, rowAttributes: { rowHeight } }) => {
    // Measured heights waver, so only a clear difference counts as another type size.
    const size =
      (Math.abs(rowHeight / usual - 1) < (words.length > 6 ? 0.6 : 0.3)
        ? usual
        : rowHeight) / pixelsPerPoint;
    const bottom =
      (baseline.y0 + baseline.y1) / 2 / pixelsPerPoint + 0.2 * size;
    // Boxes hug the ink, which makes the spaces of typewritten text look like tabs.
    const bearing = 0.12 * size;
    return words
      .filter(({ text }) => !/^[|_]+$/.test(text))
      .map(({ text, bbox }) => ({
        left: bbox.x0 / pixelsPerPoint - bearing,
        top: bottom - size,
        right: bbox.x1 / pixelsPerPoint + bearing,
        bottom,
        text: text.replace(/^[-—_=]{2}$/, '–'),
        size,
        bold: false,
        font: '',
        spaced: true,
      }));
  });
}

export function createRecogniser(): Recogniser {
  let running: { language: OcrLanguage; worker: tesseract.Worker } | null =
    null;

  async function stop(): Promise<void> {
    await running?.worker.terminate();
    running = null;
  }

  async function read(
    { width, height, pixels }: PagePicture,
    language: OcrLanguage,
  ): Promise<tesseract.Page> {
    if (running?.language !== language) {
      await stop();
      running = { language, worker: await startWorker(language) };
    }
    const greymap = Buffer.concat([
      Buffer.from(`P5\n${width} ${height}\n255\n`),
      pixels,
    ]);
    // Asking for the debug text keeps it off standard error.
    const { data } = await running.worker.recognize(
      greymap,
      {},
      { blocks: true, debug: true },
    );
    return data;
  }

  return {
    stop,
    async recognise(picture, expected) {
      const first = await read(picture, expected);
      const language = languageOf(first, expected);
      const page =
        language === expected ? first : await read(picture, language);
      return {
        words: wordsOf(page, picture.pixelsPerPoint),
        language,
        confidence: page.confidence,
      };
    },
  };
}
