import { middleY } from '../geometry';
import { sumOf } from '../lists';
import type { DrawnPage, PageContent, Turns } from '../pageContent';
import type { PdfFile } from '../pdf/pdfFile';
import { surveyInk } from './inkSurvey';
import { takeRules } from './pictureRules';
import type { OcrLanguage, Recogniser } from './recogniser';

const SURVEY_DPI = 100;
const OCR_DPI = 250;
const MOSTLY = 0.4;
const OUTLINED_LETTERS = 150;
const MIN_LETTERS = 20;
const MIN_CONFIDENCE = 55;

export type Scan =
  | { outcome: 'blank' | 'unreadable' }
  | { outcome: 'read'; content: DrawnPage; language: OcrLanguage };

export interface Scanner {
  scan(
    page: number,
    content: PageContent,
    language: OcrLanguage,
  ): Promise<Scan>;
  stop(): Promise<void>;
}

/** A stamp or a page number in the margin does not make a scan searchable. */
export function hasOwnText({ words, height }: PageContent): boolean {
  return words.some(
    word =>
      Math.abs(middleY(word) / height - 0.5) < 0.41 && /\p{L}/u.test(word.text),
  );
}

export const isMostlyPicture = ({
  garbled,
  pictureShare,
  shapeCount,
}: PageContent): boolean =>
  garbled || pictureShare > MOSTLY || shapeCount > OUTLINED_LETTERS;

export function createScanner(file: PdfFile): Scanner {
  let recogniser: Recogniser | undefined;

  async function readTurned(
    page: number,
    turns: Turns,
    printed: PageContent,
    expected: OcrLanguage,
  ): Promise<Scan> {
    const picture = file.picture(page, OCR_DPI, turns);
    if (!picture) {
      return { outcome: 'unreadable' };
    }
    recogniser ??= (await import('./recogniser')).createRecogniser();
    const rules = takeRules(picture);
    const { words, language, confidence } = await recogniser.recognise(
      picture,
      expected,
    );
    if (
      confidence < MIN_CONFIDENCE ||
      sumOf(words, word => word.text.length) < MIN_LETTERS / 2
    ) {
      return { outcome: 'unreadable' };
    }
    const width = picture.width / picture.pixelsPerPoint;
    const height = picture.height / picture.pixelsPerPoint;
    return {
      outcome: 'read',
      language,
      content: {
        ...printed,
        width,
        height,
        turns,
        words,
        sideways: [],
        icons: [],
        rules,
        ocr: true,
      },
    };
  }

  return {
    stop: async () => recogniser?.stop(),
    async scan(page, content, language) {
      const picture = file.picture(page, SURVEY_DPI, 0);
      const ink = picture && surveyInk(picture);
      if (!ink || Math.max(ink.lettersAcross, ink.lettersDown) < MIN_LETTERS) {
        return { outcome: ink?.blank ? 'blank' : 'unreadable' };
      }
      // The rows of letters show which way the lines run, but not which side is up.
      const onSide = ink.lettersDown > 1.3 * ink.lettersAcross;
      const scan = await readTurned(page, onSide ? 1 : 0, content, language);
      return scan.outcome === 'read'
        ? scan
        : readTurned(page, onSide ? 3 : 2, content, language);
    },
  };
}
