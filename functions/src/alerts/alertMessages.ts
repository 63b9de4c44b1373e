import type { AlertSummary } from '@models/alerts/AlertSummary';
import type { Language } from '@models/common/Language';
import type { Mail } from '@server/mail/mailer';
import { ALERT_STRINGS } from './alertStrings';

export interface AlertEntry extends AlertSummary {
  serial: string | null;
}

export interface MessageOptions {
  language: Language;
  appUrl: string;
  organizationName: string;
  urgent: boolean;
}

/** A longer digest links to the inbox for the rest. */
const MAX_DIGEST_ENTRIES = 20;

export const buildLink = (appUrl: string, path: string): string =>
  appUrl.replace(/\/$/, '') + path;

const formatEntry = ({ heading, serial, text }: AlertEntry): string =>
  `${serial ? `${heading}, ${serial}` : heading} - ${text}`;

/** One alert is named; several are counted, and link to the inbox. */
function summarizeEntries(
  entries: AlertEntry[],
  language: Language,
): { headline: string; path: string } {
  const [first] = entries;
  return first && entries.length === 1
    ? { headline: formatEntry(first), path: first.path }
    : {
        headline: ALERT_STRINGS[language].digest(entries.length),
        path: '/alerts',
      };
}

export function composeAlertMail(
  entries: AlertEntry[],
  { language, appUrl, organizationName, urgent }: MessageOptions,
): Pick<Mail, 'subject' | 'text'> {
  const labels = ALERT_STRINGS[language];
  const appendLink = (line: string, path: string): string =>
    `${line}\n${buildLink(appUrl, path)}`;
  const omittedCount = entries.length - MAX_DIGEST_ENTRIES;
  const paragraphs = [
    ...entries
      .slice(0, MAX_DIGEST_ENTRIES)
      .map(entry => appendLink(formatEntry(entry), entry.path)),
    omittedCount > 0 && appendLink(labels.remainder(omittedCount), '/alerts'),
    urgent && labels.acknowledge,
    appendLink(labels.footer(organizationName), '/notifications'),
  ];
  return {
    subject: summarizeEntries(entries, language).headline,
    text: `${paragraphs.filter(Boolean).join('\n\n')}\n`,
  };
}

export function composeAlertSms(
  entries: AlertEntry[],
  { language, appUrl }: MessageOptions,
): string {
  const { headline, path } = summarizeEntries(entries, language);
  return `${headline} ${buildLink(appUrl, path)}`;
}
