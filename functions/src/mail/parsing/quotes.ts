const createLabelPattern = (labels: string): RegExp =>
  new RegExp(`^\\s*\\*?(?:${labels})\\s?[:：]`, 'iu');

/** The header block with which Outlook and Exchange introduce an unprefixed quotation. */
const FROM_LABEL = createLabelPattern(
  'From|Von|De|Da|Van|Från|Fra|Od|Lähettäjä|Feladó|Kimden|От|差出人|发件人|寄件者|보낸 사람',
);
const DATE_LABEL = createLabelPattern(
  'Sent|Date|Gesendet|Datum|Envoyé|Enviad[oa](?: el| em)?|Fecha|Inviato|Data|Verzonden|Skickat|Sendt|Wysłan[oe]|Odesláno|Lähetetty|Elküldve|Gönderildi|Отправлено|Дата|送信日時|发送时间|寄件日期|보낸 날짜',
);
const ANY_LABEL = /^\s*\*?[\p{L} ]{1,20}\s?[:：]/u;
const HEADER_BLOCK_LINE_COUNT = 8;
const MIN_HEADER_COUNT = 3;

const SEPARATOR = /^\s*(?:[-_]{8,}|-{2,}[^-]{3,40}-{2,})\s*$/;
const QUOTE_PREFIX = /^\s{0,3}>/;
/** A measurement such as ">200 bar". */
const GREATER_THAN_VALUE = /^\s*>=?\s?\d/;

const YEAR_OR_DATE = /(?<!\d)(?:19|20)\d\d(?!\d)|\d{1,2}[./-]\d{1,2}[./-]\d\d/;
const TIME = /\d[:.h]\d\d(?![\d.])/;
const BRACKETED_ADDRESS = /<\s*[^\s<>@]+@[^\s<>]+\s*>/;
const ATTRIBUTION_START =
  /^\s*(?:On|Am|Le|El|Il|Em|Op|Den|Dne|W dniu)\s.*\d|^\p{L}{2,4}\.?,? \d.*<|> schrieb am /u;
const WROTE_VERB =
  /wrote|schrieb|a écrit|escribió|ha scritto|escreveu|schreef|geschreven|skrev|kirjoitti|napisał|pisze|napsal|писал|пишет|写道|작성/u;
const MAX_ATTRIBUTION_LENGTH = 300;
const MAX_ATTRIBUTION_LINE_COUNT = 3;

/** Answers typed into an unprefixed quotation cannot be told from it, so such a hint keeps all text. */
const INLINE_ANSWER_HINT =
  /(?<!\p{L})(?:below|in-?line|in (?:red|blue|green|rot|blau|grün|rosso)|unten|ci-dessous|en rouge|abajo|en rojo|(?:qui|vedi) sotto|hieronder|abaixo|poniżej)(?!\p{L})(?!\s*-?\d)/iu;

const isBlank = (line: string): boolean => line.trim() === '';

function isHeaderBlockStart(lines: string[], index: number): boolean {
  if (!FROM_LABEL.test(lines[index] ?? '')) {
    return false;
  }
  const block = lines.slice(index, index + HEADER_BLOCK_LINE_COUNT);
  return (
    block.some(line => DATE_LABEL.test(line)) &&
    block.filter(line => ANY_LABEL.test(line)).length >= MIN_HEADER_COUNT
  );
}

/** Whether `text` is a line such as "On 3 Apr 2026, at 16:19, Service wrote:". */
function isAttribution(text: string): boolean {
  if (text.length > MAX_ATTRIBUTION_LENGTH || !/[:：]\s*$/.test(text)) {
    return false;
  }
  const signals = [
    YEAR_OR_DATE.test(text) && TIME.test(text),
    BRACKETED_ADDRESS.test(text),
    WROTE_VERB.test(text),
  ];
  return signals.filter(Boolean).length >= 2;
}

/** The number of lines of the attribution that starts at `index`; 0 if none does. Gmail wraps long ones. */
function countAttributionLines(lines: string[], index: number): number {
  const firstLine = lines[index] ?? '';
  const mayBeWrapped =
    firstLine.length <= MAX_ATTRIBUTION_LENGTH &&
    ATTRIBUTION_START.test(firstLine);
  const maxCount = mayBeWrapped ? MAX_ATTRIBUTION_LINE_COUNT : 1;
  for (let count = 1; count <= maxCount; count++) {
    const continuation = lines.slice(index + 1, index + count);
    const startsAnother = continuation.some(line =>
      ATTRIBUTION_START.test(line),
    );
    if (startsAnother || continuation.some(isBlank)) {
      return 0;
    }
    if (isAttribution([firstLine, ...continuation].join(' '))) {
      return count;
    }
  }
  return 0;
}

function isQuotedLine(lines: string[], index: number): boolean {
  const [previous = '', line = '', next = ''] = [-1, 0, 1].map(
    offset => lines[index + offset],
  );
  const isIsolated = !QUOTE_PREFIX.test(previous) && !QUOTE_PREFIX.test(next);
  return (
    QUOTE_PREFIX.test(line) && !(isIsolated && GREATER_THAN_VALUE.test(line))
  );
}

function findNonBlankIndex(lines: string[], startIndex: number): number {
  let index = startIndex;
  while (index < lines.length && isBlank(lines[index] ?? '')) {
    index++;
  }
  return index;
}

function joinLines(lines: string[]): string {
  const endIndex = lines.findLastIndex(
    line => !isBlank(line) && !SEPARATOR.test(line),
  );
  return lines
    .slice(0, endIndex + 1)
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();
}

/** The text that the sender wrote above, between and below quotations. All of `text` if there is none. */
export function removeQuotes(text: string): string {
  const lines = text.split('\n');
  const newLines: string[] = [];
  for (let index = 0; index < lines.length; index++) {
    if (isQuotedLine(lines, index)) {
      newLines.push('');
      continue;
    }
    const attributionLineCount = countAttributionLines(lines, index);
    if (attributionLineCount > 0) {
      const quoteIndex = findNonBlankIndex(lines, index + attributionLineCount);
      if (QUOTE_PREFIX.test(lines[quoteIndex] ?? '')) {
        newLines.push('');
        index = quoteIndex;
        continue;
      }
    }
    if (attributionLineCount > 0 || isHeaderBlockStart(lines, index)) {
      const hasInlineAnswers = INLINE_ANSWER_HINT.test(newLines.join(' '));
      const remainingLines = hasInlineAnswers ? lines.slice(index) : [];
      return joinLines(newLines.concat(remainingLines)) || text;
    }
    newLines.push(lines[index] ?? '');
  }
  return joinLines(newLines) || text;
}
