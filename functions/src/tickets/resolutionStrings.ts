import type { Language } from '@models/common/Language';
import type { HistoryHead } from '@models/history/HistoryEvent';
import type { Mail } from '@server/mail/mailer';
import { MAIL_STRINGS, REOPEN_DAYS } from '@server/mail/outbound/mailStrings';

/** None of the ticket's own words: a redaction could not reach them in a mail. */
interface Resolution {
  maker: string;
  label: string;
  serial: string;
  link: string;
  head: HistoryHead;
}

export const RESOLUTION_MAILS: Record<
  Language,
  (about: Resolution) => Omit<Mail, 'to'>
> = {
  en: ({ maker, label, serial, link, head }) => ({
    subject: `Ticket ${label} for ${serial} is resolved`,
    text: `${maker} has resolved your ticket ${label} for the machine ${serial}.

Confirm the resolution, or reopen the ticket within ${REOPEN_DAYS} days:
${link}

${MAIL_STRINGS.en.historyProof(head)}
`,
  }),
  de: ({ maker, label, serial, link, head }) => ({
    subject: `Ticket ${label} zu ${serial} ist gelöst`,
    text: `${maker} hat Ihr Ticket ${label} zur Maschine ${serial} gelöst.

Bestätigen Sie die Lösung oder öffnen Sie das Ticket innerhalb von ${REOPEN_DAYS} Tagen wieder:
${link}

${MAIL_STRINGS.de.historyProof(head)}
`,
  }),
  es: ({ maker, label, serial, link, head }) => ({
    subject: `El ticket ${label} de ${serial} está resuelto`,
    text: `${maker} ha resuelto su ticket ${label} de la máquina ${serial}.

Confirme la resolución o reabra el ticket en un plazo de ${REOPEN_DAYS} días:
${link}

${MAIL_STRINGS.es.historyProof(head)}
`,
  }),
  fr: ({ maker, label, serial, link, head }) => ({
    subject: `Le ticket ${label} pour ${serial} est résolu`,
    text: `${maker} a résolu votre ticket ${label} pour la machine ${serial}.

Confirmez la résolution ou rouvrez le ticket sous ${REOPEN_DAYS} jours\u00a0:
${link}

${MAIL_STRINGS.fr.historyProof(head)}
`,
  }),
  it: ({ maker, label, serial, link, head }) => ({
    subject: `Il ticket ${label} per ${serial} è risolto`,
    text: `${maker} ha risolto il suo ticket ${label} per la macchina ${serial}.

Confermi la risoluzione o riapra il ticket entro ${REOPEN_DAYS} giorni:
${link}

${MAIL_STRINGS.it.historyProof(head)}
`,
  }),
};
