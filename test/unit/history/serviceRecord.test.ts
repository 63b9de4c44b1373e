import { expect, test } from 'vitest';
import { UNBOUNDED_RANGE } from '@models/history/DateRange';
import { verifyExport } from '@models/history/HistoryVerifier';
import { renderServiceRecord } from '@server/history/pdf/renderServiceRecord';
import type { ServiceRecord } from '@server/history/pdf/serviceRecord';
import { createMemoryLog, createMessageDraft } from '../../support/history';
import { extractPdfPages } from '../../support/pdfText';

async function renderMessage(
  body: string,
  overrides: Partial<ServiceRecord> = {},
  timeoutSignal?: AbortSignal,
) {
  const log = createMemoryLog([createMessageDraft(body)]);
  const exported = log.toExport();
  const pages = await extractPdfPages(
    await renderServiceRecord(
      {
        serial: exported.serial,
        head: exported.head,
        labels: exported.unverified,
        verification: verifyExport(exported),
        events: log.events,
        range: UNBOUNDED_RANGE,
        language: 'en',
        timeZone: 'UTC',
        ...overrides,
      },
      timeoutSignal,
    ),
  );
  return { pages, text: pages.join(' '), head: exported.head };
}

test('prints who did what, when and by which channel', async () => {
  const { text } = await renderMessage('Replace the seal.');
  expect(text).toContain(
    '2 Mar 2, 2026, 9:01 AM Reply from the service team Ticket #1 · Field Technician · App Replace the seal.',
  );
});

test("uses the reader's language and time zone", async () => {
  const { text } = await renderMessage('Dichtung tauschen.', {
    language: 'de',
    timeZone: 'Europe/Berlin',
  });
  expect(text).toContain('2. März 2026, 10:01 Antwort des Serviceteams');
});

test('continues a long message over several pages', async () => {
  const { text } = await renderMessage('valve '.repeat(3000));
  expect(text.match(/valve/g)).toHaveLength(3000);
});

test('carries the head on every page', async () => {
  const { pages, head } = await renderMessage('line\n'.repeat(150));
  expect(pages.length).toBeGreaterThan(2);
  pages.forEach(page =>
    expect(page).toContain(`Hash of entry 2: ${head.hash}`),
  );
});

test.each(['Łożysko', 'Утечка', 'Αντλία', '液压泵漏油', 'ポンプ', '유압'])(
  'prints %s',
  async word => {
    expect((await renderMessage(`Fault: ${word}`)).text).toContain(word);
  },
);

test('prints the code point of a character that no font has', async () => {
  expect((await renderMessage('Sign \u{13000}')).text).toContain('[U+13000]');
});

test('mentions the substitute font only if it was used', async () => {
  expect((await renderMessage('المضخة')).text).toContain('substitute font');
  expect((await renderMessage('Größe')).text).not.toContain('substitute font');
});

test('states a failed verification', async () => {
  const verification = {
    valid: false,
    seq: 2,
    reason: 'contentChanged',
  } as const;
  const { text } = await renderMessage('Changed', { verification });
  expect(text).toContain('Entry 2 was changed after it was recorded.');
  expect(text).not.toContain('intact');
});

test('is refused once its timeout has passed', async () => {
  await expect(renderMessage('Late', {}, AbortSignal.abort())).rejects.toThrow(
    'serviceRecordTooLong',
  );
});
