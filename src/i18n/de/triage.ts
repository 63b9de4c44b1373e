import type english from '@i18n/en/triage';

const strings: typeof english = {
  title: 'Eingang',
  tabs: 'Angezeigte Anfragen',
  tab: {
    waiting: 'Wartend',
    dismissed: 'Verworfen',
  },
  waitingCount_one: '{{count}} Anfrage im Eingang',
  waitingCount_other: '{{count}} Anfragen im Eingang',
  noSubject: '(Kein Betreff)',
  noSender: 'Kein Absender',
  becomesContact: '{{address}} wird zum Kontakt von {{customer}}.',
  empty: {
    waiting: {
      title: 'Nichts zuzuordnen',
      message:
        'Hier warten E-Mails unbekannter Absender und Anfragen, die keine Maschine nennen.',
    },
    dismissed: {
      title: 'Nichts verworfen',
      message:
        'Verworfene Anfragen und automatische E-Mails bleiben {{days}} Tage hier.',
    },
  },
  reason: {
    unknownSender: {
      label: 'Unbekannter Absender',
      message:
        'Die Adresse gehört zu keinem Nutzer oder Kontakt. Prüfen Sie, wer schreibt, bevor Sie ein Ticket eröffnen.',
    },
    staffSender: {
      label: 'Aus dem Team',
      message:
        'Eine E-Mail gilt nie als Antwort des Serviceteams. Eröffnen Sie ein Ticket für den Kunden oder fügen Sie sie als Notiz hinzu.',
    },
    unverifiedSender: {
      label: 'Absender nicht bestätigt',
      message:
        'Ihr Mailserver meldet, dass die Absenderadresse gefälscht sein könnte.',
    },
    otherCustomer: {
      label: 'Ticket eines anderen Kunden',
      message:
        'Diese E-Mail antwortet auf ein Ticket, das nicht zur Firma des Absenders gehört.',
    },
    noMachine: {
      label: 'Keine Maschine genannt',
      message:
        'Die E-Mail nennt keine Seriennummer dieses Kunden. Wählen Sie die Maschine.',
    },
    severalMachines: {
      label: 'Mehrere Maschinen genannt',
      message:
        'Die E-Mail nennt mehrere Seriennummern. Wählen Sie die Maschine.',
    },
    machineUnavailable: {
      label: 'Maschine außer Betrieb',
      message:
        'Die Maschine ist archiviert oder gehört diesem Kunden nicht mehr. Stellen Sie sie wieder her oder wählen Sie eine andere.',
    },
    automatic: {
      label: 'Automatische E-Mail',
      message:
        'Ein Programm hat diese E-Mail gesendet. Sie hat kein Ticket eröffnet und wurde nicht beantwortet.',
    },
    rateLimited: {
      label: 'Zu viele E-Mails',
      message:
        'Dieser Absender hat innerhalb einer Stunde ungewöhnlich oft geschrieben.',
    },
    tooLarge: {
      label: 'Zu groß',
      message:
        'Die E-Mail ist größer als {{megabytes}} MB. Ihre Anhänge liegen nur im Postfach.',
    },
    unreadable: {
      label: 'Nicht lesbar',
      message:
        'Die E-Mail konnte nicht gelesen werden. Öffnen Sie sie in einem E-Mail-Programm.',
    },
    refused: {
      label: 'Nicht hinzugefügt',
      message:
        'Das Ticket oder die Maschine konnte diese E-Mail nicht aufnehmen. Eröffnen Sie ein neues Ticket oder wählen Sie ein anderes.',
    },
  },
  item: {
    title: 'Anfrage',
    from: 'Von',
    arrived: 'Eingegangen',
    dismiss: 'Verwerfen',
    restore: 'Zurück in den Eingang',
    dismissed: 'Verworfen. Die Anfrage wird nach {{days}} Tagen gelöscht.',
  },
  convert: {
    title: 'Neues Ticket',
    hint: 'Die Fristen zählen ab dem Eingang der Anfrage.',
    submit: 'Ticket eröffnen',
  },
  join: {
    title: 'Zu einem Ticket hinzufügen',
    titleFor: 'Zu Ticket {{ticket}} hinzufügen',
    another: 'Zu anderem Ticket hinzufügen',
    confirm: 'Hinzufügen',
    asNote: 'Als interne Notiz',
    asNoteHint: 'Sonst gilt sie als Nachricht des Kunden.',
    onlyAsNote: 'Der Absender gehört nicht zum Kunden dieses Tickets.',
  },
  filed: {
    title: 'Diese Anfrage steht jetzt in einem Ticket',
    open: 'Ticket anzeigen',
  },
  diverted: {
    waiting: {
      label: 'Wird geprüft',
      message:
        'Das Serviceteam hat dies erhalten. Da die Maschine außer Betrieb ist, prüft es zuerst die Zuordnung.',
    },
    dismissed: {
      label: 'Geschlossen',
      message:
        'Das Serviceteam hat dafür kein Ticket eröffnet. Melden Sie sich, wenn Sie weiter Hilfe brauchen.',
    },
    open: 'Im Eingang öffnen',
  },
  refusals: {
    alreadyTriaged:
      'Jemand hat diese Anfrage bereits in ein Ticket übernommen.',
    senderNotOfCustomer:
      'Der Absender gehört nicht zu diesem Kunden. Wählen Sie, wer es gemeldet hat, oder fügen Sie es als Notiz hinzu.',
  },
};

export default strings;
