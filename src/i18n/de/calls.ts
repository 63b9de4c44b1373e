import type english from '@i18n/en/calls';

const strings: typeof english = {
  phoneHint: 'Mit Ländervorwahl, etwa +49',
  noDialer: 'Der Anruf wurde nicht gestartet. Die Nummer lautet {{phone}}.',
  request: {
    open: 'Anrufen oder Rückruf anfordern',
    title: 'Mit dem Service sprechen',
    phone: 'Ihre Nummer für den Rückruf',
    submit: 'Rückruf anfordern',
    update: 'Nummer speichern',
    pending: 'Rückruf angefordert',
    cancel: 'Rückruf absagen',
    cancelTitle: 'Den Rückruf absagen?',
    keep: 'Behalten',
    callBack: '{{name}} anrufen',
  },
  log: {
    title: 'Anruf erfassen',
    ticketHeading: 'Worum es ging',
    callHeading: 'Der Anruf',
    ticket: 'Ticket',
    newTicket: 'Neues Ticket',
    openTicketCount_zero: 'Diese Maschine hat kein offenes Ticket.',
    openTicketCount_one: 'Diese Maschine hat {{count}} offenes Ticket.',
    openTicketCount_other: 'Diese Maschine hat {{count}} offene Tickets.',
    ticketsFailed:
      'Die offenen Tickets dieser Maschine konnten nicht geladen werden.',
    callType: 'Art des Anrufs',
    type: {
      inbound: 'Kunde rief an',
      outbound: 'Kunde erreicht',
      unanswered: 'Nicht erreicht',
    },
    duration: 'Dauer in Minuten',
    summary: 'Was besprochen wurde',
    description: 'Wird zur Beschreibung, die der Kunde lesen kann.',
    internal: 'Wird als interne Notiz gespeichert.',
    shared: 'Wird dem Kunden als Antwort gesendet.',
    shareSummary: 'Diesen Text dem Kunden zeigen',
    helpGiven: 'Ich habe in diesem Anruf geholfen',
    countsAsReply: 'Dieser Anruf zählt als Antwort an den Kunden.',
    clockContinues: 'Dieser Anruf zählt nicht als Antwort an den Kunden.',
    submit: 'Anruf speichern',
  },
  validation: {
    phoneNumber: 'Geben Sie die ganze Nummer mit Ländervorwahl ein, etwa +49.',
  },
};

export default strings;
