import { expect, test } from 'vitest';
import { NAME_LENGTH } from '@models/common/Fields';
import { LANGUAGES } from '@models/common/Language';
import {
  type Certificate,
  renderCertificate,
} from '@server/academy/renderCertificate';
import { extractPdfPages, extractPdfText } from '../../support/pdfText';

const CERTIFICATE: Certificate = {
  issuerName: 'Example Machines',
  learnerName: 'North Operator',
  courseTitle: 'Operating the press safely',
  certificateNumber: '3F9A-C217-0B5E',
  completedAt: Date.parse('2026-03-01T23:30:00Z'),
  quizScore: 90,
  language: 'en',
  timeZone: 'UTC',
};

const renderText = async (fields: Partial<Certificate>) =>
  extractPdfText(await renderCertificate({ ...CERTIFICATE, ...fields }));

test('the date is in the requested language and time zone', async () => {
  expect(
    await renderText({ language: 'de', timeZone: 'Europe/Berlin' }),
  ).toContain('2. März 2026');
});

test('a name outside the Latin script is printed', async () => {
  expect(await renderText({ learnerName: '操作员' })).toContain('操作员');
});

test.each(LANGUAGES)('the longest names fit one page in %s', async language => {
  const name = 'W'.repeat(NAME_LENGTH);
  const bytes = await renderCertificate({
    ...CERTIFICATE,
    language,
    issuerName: name,
    courseTitle: name,
    learnerName: 'W\n'.repeat(NAME_LENGTH / 2),
  });

  expect(await extractPdfPages(bytes)).toHaveLength(1);
});
