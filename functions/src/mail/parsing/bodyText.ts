import type { HtmlToTextOptions } from 'html-to-text';
import type { ParsedMail } from 'mailparser';
import { MAIL_LIMITS } from '@models/mail/MailLimits';
import { truncateText } from '@server/truncateText';
import { getHeader } from './headers';

/** Parsing time grows quadratically with the nesting depth. */
export const MAX_HTML_LENGTH = 500_000;

const SINGLE_SPACED = { leadingLineBreaks: 1, trailingLineBreaks: 1 };

const CONVERSION_OPTIONS: HtmlToTextOptions = {
  wordwrap: false,
  limits: { maxDepth: 200 },
  formatters: {
    cell(element, walk, builder) {
      walk(element.children, builder);
      builder.addInline(' ');
    },
  },
  selectors: [
    { selector: 'img', format: 'skip' },
    { selector: 'title', format: 'skip' },
    { selector: 'a', options: { hideLinkHrefIfSameAsText: true } },
    { selector: 'tr', format: 'block', options: SINGLE_SPACED },
    { selector: 'td', format: 'cell' },
    { selector: 'th', format: 'cell' },
    // Outlook writes each line as a paragraph without margins.
    { selector: 'p.MsoNormal', format: 'paragraph', options: SINGLE_SPACED },
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map(selector => ({
      selector,
      options: { uppercase: false },
    })),
  ],
};

async function convertHtml(html: string): Promise<string> {
  const { convert } = await import('html-to-text');
  return convert(html.slice(0, MAX_HTML_LENGTH), CONVERSION_OPTIONS);
}

/** Inline images can be megabytes of Base64, which would push the text past `MAX_HTML_LENGTH`. */
const removeDataUrls = (html: string): string =>
  html.replace(/"data:image\/[^"]*"/g, '""');

const normalizeText = (text: string): string =>
  text
    .split(/\r\n?|\n/)
    .map(line => line.replace(/[^\P{Cc}\t]|\ufeff/gu, '').trimEnd())
    .join('\n')
    .replace(/\n{3,}/g, '\n\n')
    .trim();

/** The body as plain text, quotations included, and whether a length limit has cut it. */
export async function extractBodyText(mail: ParsedMail): Promise<{
  fullText: string;
  isTruncated: boolean;
}> {
  const plainText = mail.text ?? '';
  // mailparser's own conversion of an HTML body wraps lines and prints image addresses.
  const isHtmlOnly =
    !plainText.trim() ||
    /^text\/html/i.test(getHeader(mail, 'content-type') ?? '');
  const html = mail.html && isHtmlOnly ? removeDataUrls(mail.html) : '';
  const text = html ? await convertHtml(html) : plainText;
  const maxLength = MAIL_LIMITS.originalTextLength;
  return {
    fullText: normalizeText(truncateText(text, maxLength)),
    isTruncated:
      html.length > MAX_HTML_LENGTH ||
      text.length > maxLength ||
      (!html && mail.textConversionError !== undefined),
  };
}
