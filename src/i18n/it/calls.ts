import type english from '@i18n/en/calls';

const strings: typeof english = {
  phoneHint: 'Con il prefisso internazionale, come +39',
  noDialer: 'La chiamata non è partita. Il numero è {{phone}}.',
  request: {
    open: 'Chiama o chiedi una chiamata',
    title: 'Parli con l’assistenza',
    phone: 'Numero a cui chiamarla',
    submit: 'Chiedi chiamata',
    update: 'Salva numero',
    pending: 'Chiamata richiesta',
    cancel: 'Annulla richiesta',
    cancelTitle: 'Annullare la richiesta di chiamata?',
    keep: 'Mantieni',
    callBack: 'Chiama {{name}}',
  },
  log: {
    title: 'Registra chiamata',
    ticketHeading: 'Argomento',
    callHeading: 'La chiamata',
    ticket: 'Ticket',
    newTicket: 'Nuovo ticket',
    openTicketCount_zero: 'Questa macchina non ha ticket aperti.',
    openTicketCount_one: 'Questa macchina ha {{count}} ticket aperto.',
    openTicketCount_other: 'Questa macchina ha {{count}} ticket aperti.',
    ticketsFailed: 'Impossibile caricare i ticket aperti di questa macchina.',
    callType: 'Tipo di chiamata',
    type: {
      inbound: 'Chiamata del cliente',
      outbound: 'Cliente raggiunto',
      unanswered: 'Nessuna risposta',
    },
    duration: 'Durata in minuti',
    summary: 'Cosa è stato detto',
    description: 'Diventa la descrizione, che il cliente può leggere.',
    internal: 'Viene salvato come nota interna.',
    shared: 'Viene inviato al cliente come risposta.',
    shareSummary: 'Mostra questo testo al cliente',
    helpGiven: 'Ho dato assistenza in questa chiamata',
    countsAsReply: 'Questa chiamata conta come risposta al cliente.',
    clockContinues: 'Questa chiamata non conta come risposta al cliente.',
    submit: 'Salva chiamata',
  },
  validation: {
    phoneNumber:
      'Inserisca il numero completo di prefisso internazionale, come +39.',
  },
};

export default strings;
