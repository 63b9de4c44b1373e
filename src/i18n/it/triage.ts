import type english from '@i18n/en/triage';

const strings: typeof english = {
  title: 'Smistamento',
  tabs: 'Richieste da mostrare',
  tab: {
    waiting: 'In attesa',
    dismissed: 'Scartate',
  },
  waitingCount_one: '{{count}} richiesta da smistare',
  waitingCount_other: '{{count}} richieste da smistare',
  noSubject: '(Senza oggetto)',
  noSender: 'Nessun mittente',
  becomesContact: '{{address}} diventa un contatto di {{customer}}.',
  empty: {
    waiting: {
      title: 'Niente da smistare',
      message:
        'Qui attendono le e-mail di mittenti sconosciuti e le richieste che non indicano una macchina.',
    },
    dismissed: {
      title: 'Niente di scartato',
      message:
        'Le richieste scartate e le e-mail automatiche restano qui per {{days}} giorni.',
    },
  },
  reason: {
    unknownSender: {
      label: 'Mittente sconosciuto',
      message:
        'Nessun utente o contatto ha questo indirizzo. Verifichi chi scrive prima di aprire un ticket.',
    },
    staffSender: {
      label: 'Da un collega',
      message:
        'Un’e-mail non conta mai come risposta dell’assistenza. Apra un ticket per il cliente o la aggiunga a uno come nota.',
    },
    unverifiedSender: {
      label: 'Mittente non verificato',
      message:
        'Il suo server di posta segnala che l’indirizzo del mittente potrebbe essere falsificato.',
    },
    otherCustomer: {
      label: 'Ticket di un altro cliente',
      message:
        'Questa e-mail risponde a un ticket che non appartiene all’azienda del mittente.',
    },
    noMachine: {
      label: 'Macchina non indicata',
      message:
        'L’e-mail non cita nessuna matricola di questo cliente. Scelga la macchina.',
    },
    severalMachines: {
      label: 'Più macchine indicate',
      message: 'L’e-mail cita più di una matricola. Scelga la macchina.',
    },
    machineUnavailable: {
      label: 'Macchina fuori servizio',
      message:
        'La macchina è archiviata o non è più di questo cliente. La ripristini o ne scelga un’altra.',
    },
    automatic: {
      label: 'E-mail automatica',
      message:
        'Questa e-mail è stata inviata da un programma, quindi non ha aperto ticket né ricevuto risposta.',
    },
    rateLimited: {
      label: 'Troppe e-mail',
      message: 'Questo mittente ha scritto con frequenza insolita in un’ora.',
    },
    tooLarge: {
      label: 'Troppo grande',
      message:
        'L’e-mail supera {{megabytes}} MB. Gli allegati sono solo nella casella.',
    },
    unreadable: {
      label: 'Illeggibile',
      message:
        'Impossibile leggere l’e-mail. La apra in un programma di posta.',
    },
    refused: {
      label: 'Impossibile aggiungerla',
      message:
        'Il ticket o la macchina non ha potuto accogliere questa e-mail. Apra un nuovo ticket o ne scelga un altro.',
    },
  },
  item: {
    title: 'Richiesta',
    from: 'Da',
    arrived: 'Ricevuta',
    dismiss: 'Scarta',
    restore: 'Rimetti da smistare',
    dismissed: 'Scartata. Viene eliminata dopo {{days}} giorni.',
  },
  convert: {
    title: 'Nuovo ticket',
    hint: 'I suoi tempi decorrono dall’arrivo della richiesta.',
    submit: 'Apri ticket',
  },
  join: {
    title: 'Aggiungi a un ticket',
    titleFor: 'Aggiungi al ticket {{ticket}}',
    another: 'Aggiungi a un altro ticket',
    confirm: 'Aggiungi',
    asNote: 'Come nota interna',
    asNoteHint: 'Altrimenti conta come messaggio del cliente.',
    onlyAsNote: 'Il mittente non lavora per il cliente di questo ticket.',
  },
  filed: {
    title: 'Questa richiesta ora è in un ticket',
    open: 'Mostra il ticket',
  },
  diverted: {
    waiting: {
      label: 'In esame',
      message:
        'L’assistenza ha ricevuto la richiesta. Verifica prima a quale macchina si riferisce, perché questa non è in servizio.',
    },
    dismissed: {
      label: 'Chiusa',
      message:
        'L’assistenza non ha aperto un ticket. La contatti se ha ancora bisogno di aiuto.',
    },
    open: 'Apri nello smistamento',
  },
  refusals: {
    alreadyTriaged: 'Un collega ha già inserito questa richiesta in un ticket.',
    senderNotOfCustomer:
      'Il mittente non lavora per questo cliente. Scelga chi l’ha segnalata o la aggiunga a un ticket come nota.',
  },
};

export default strings;
