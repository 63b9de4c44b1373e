import type { Language } from '@models/common/Language';
import { DAY } from '@models/common/Time';
import type { HistoryHead } from '@models/history/HistoryEvent';
import { REOPEN_WINDOW_MS } from '@models/sla/TicketReplay';
import type { MessageCitation } from '@models/tickets/TicketMessage';

export interface TicketSummary {
  maker: string;
  label: string;
  serial: string;
}

interface MailStrings {
  acknowledgement(ticket: TicketSummary): string;
  resolution(ticket: TicketSummary): string;
  historyProof(head: HistoryHead): string;
  citation(citation: MessageCitation): string;
  omittedFiles(names: string): string;
  replyHint(ticket: TicketSummary): string;
  appLink(url: string): string;
}

export const REOPEN_DAYS = REOPEN_WINDOW_MS / DAY;

export const MAIL_STRINGS: Record<Language, MailStrings> = {
  en: {
    acknowledgement: ({ maker, label, serial }) =>
      `${maker} has received your request about the machine ${serial} and opened ticket ${label}.\n\nThis is an automatic confirmation. The service team will get back to you.`,
    resolution: ({ maker, label, serial }) =>
      `${maker} has resolved ticket ${label} for the machine ${serial}. If the problem remains, reply within ${REOPEN_DAYS} days to reopen it.`,
    historyProof: ({ seq, hash }) =>
      `Keep this mail. With these two values you can prove later that the machine's history up to now is unchanged.\n\nEntry: ${seq}\nHash: ${hash}`,
    citation: ({ title, page }) => `Source: ${title}, page ${page}`,
    omittedFiles: names =>
      `These files are too large for e-mail: ${names}. Please ask us to send them another way.`,
    replyHint: ({ label, serial }) =>
      `Ticket ${label}, machine ${serial}. Reply to this mail to add to it.`,
    appLink: url => `Open it in the app: ${url}`,
  },
  de: {
    acknowledgement: ({ maker, label, serial }) =>
      `${maker} hat Ihre Anfrage zur Maschine ${serial} erhalten und das Ticket ${label} eröffnet.\n\nDies ist eine automatische Bestätigung. Das Serviceteam meldet sich bei Ihnen.`,
    resolution: ({ maker, label, serial }) =>
      `${maker} hat das Ticket ${label} zur Maschine ${serial} gelöst. Besteht das Problem weiter, antworten Sie innerhalb von ${REOPEN_DAYS} Tagen, um es wieder zu öffnen.`,
    historyProof: ({ seq, hash }) =>
      `Bewahren Sie diese E-Mail auf. Mit diesen beiden Werten können Sie später nachweisen, dass der bisherige Verlauf der Maschine unverändert ist.\n\nEintrag: ${seq}\nHash: ${hash}`,
    citation: ({ title, page }) => `Quelle: ${title}, Seite ${page}`,
    omittedFiles: names =>
      `Diese Dateien sind für eine E-Mail zu groß: ${names}. Wir senden sie Ihnen auf Wunsch auf anderem Weg.`,
    replyHint: ({ label, serial }) =>
      `Ticket ${label}, Maschine ${serial}. Antworten Sie auf diese E-Mail, um etwas zu ergänzen.`,
    appLink: url => `In der App öffnen: ${url}`,
  },
};
