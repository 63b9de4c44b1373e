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
  es: {
    acknowledgement: ({ maker, label, serial }) =>
      `${maker} ha recibido su solicitud sobre la máquina ${serial} y ha abierto el ticket ${label}.\n\nEsta es una confirmación automática. El servicio técnico se pondrá en contacto con usted.`,
    resolution: ({ maker, label, serial }) =>
      `${maker} ha resuelto el ticket ${label} de la máquina ${serial}. Si el problema continúa, responda en un plazo de ${REOPEN_DAYS} días para reabrirlo.`,
    historyProof: ({ seq, hash }) =>
      `Conserve este correo. Con estos dos valores podrá demostrar más adelante que el historial de la máquina hasta hoy no ha cambiado.\n\nEntrada: ${seq}\nHash: ${hash}`,
    citation: ({ title, page }) => `Fuente: ${title}, página ${page}`,
    omittedFiles: names =>
      `Estos archivos son demasiado grandes para un correo: ${names}. Pídanos que se los enviemos por otra vía.`,
    replyHint: ({ label, serial }) =>
      `Ticket ${label}, máquina ${serial}. Responda a este correo para añadir algo.`,
    appLink: url => `Abrir en la app: ${url}`,
  },
  fr: {
    acknowledgement: ({ maker, label, serial }) =>
      `${maker} a bien reçu votre demande concernant la machine ${serial} et a ouvert le ticket ${label}.\n\nCeci est une confirmation automatique. L’équipe SAV reviendra vers vous.`,
    resolution: ({ maker, label, serial }) =>
      `${maker} a résolu le ticket ${label} pour la machine ${serial}. Si le problème persiste, répondez sous ${REOPEN_DAYS} jours pour le rouvrir.`,
    historyProof: ({ seq, hash }) =>
      `Conservez cet e-mail. Ces deux valeurs vous permettront de prouver que l’historique de la machine à ce jour n’a pas changé.\n\nEntrée\u00a0: ${seq}\nEmpreinte\u00a0: ${hash}`,
    citation: ({ title, page }) => `Source\u00a0: ${title}, page ${page}`,
    omittedFiles: names =>
      `Ces fichiers sont trop volumineux pour un e-mail\u00a0: ${names}. Nous pouvons vous les transmettre autrement sur demande.`,
    replyHint: ({ label, serial }) =>
      `Ticket ${label}, machine ${serial}. Répondez à cet e-mail pour le compléter.`,
    appLink: url => `Ouvrir dans l’appli\u00a0: ${url}`,
  },
  it: {
    acknowledgement: ({ maker, label, serial }) =>
      `${maker} ha ricevuto la sua richiesta sulla macchina ${serial} e ha aperto il ticket ${label}.\n\nQuesta è una conferma automatica. L’assistenza la ricontatterà.`,
    resolution: ({ maker, label, serial }) =>
      `${maker} ha risolto il ticket ${label} per la macchina ${serial}. Se il problema persiste, risponda entro ${REOPEN_DAYS} giorni per riaprirlo.`,
    historyProof: ({ seq, hash }) =>
      `Conservi questa e-mail. Con questi due valori potrà dimostrare che la cronologia della macchina fino a oggi non è cambiata.\n\nVoce: ${seq}\nHash: ${hash}`,
    citation: ({ title, page }) => `Fonte: ${title}, pagina ${page}`,
    omittedFiles: names =>
      `Questi file sono troppo grandi per un’e-mail: ${names}. Su richiesta glieli inviamo in altro modo.`,
    replyHint: ({ label, serial }) =>
      `Ticket ${label}, macchina ${serial}. Risponda a questa e-mail per aggiungere qualcosa.`,
    appLink: url => `Apra nell’app: ${url}`,
  },
};
