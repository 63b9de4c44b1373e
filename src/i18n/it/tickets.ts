import type english from '@i18n/en/tickets';
import ticketRefusals from './ticketRefusals';

const strings: typeof english = {
  ...ticketRefusals,
  unassigned: 'Non assegnato',
  queue: {
    mine: 'I miei',
    unassigned: 'Non assegnati',
    atRisk: 'A rischio',
    waiting: 'In attesa',
    open: 'Aperti',
    finished: 'Conclusi',
  },
  list: {
    title: 'Ticket',
    queues: 'Code',
    waitingForYou: 'Attende lei',
    savedReplies: 'Risposte salvate',
    search: 'Cerca ticket',
    searchPlaceholder: 'Numero, matricola o parole',
    searchedCache:
      'Nessuna connessione: la ricerca ha riguardato solo i ticket salvati su questo dispositivo.',
    order: {
      deadline: 'Per scadenza',
      finished: 'Prima gli ultimi conclusi',
      search: 'Da tutte le code, prima i recenti',
    },
    noneOpen: {
      title: 'Scelga un ticket',
      message: 'Si apre qui, accanto all’elenco.',
    },
    showAllOpen: 'Mostra tutti gli aperti',
  },
  empty: {
    mine: {
      title: 'Niente è assegnato a lei',
      message: 'Prenda il prossimo tra i ticket aperti.',
    },
    unassigned: {
      title: 'Niente da assegnare',
      message: 'I nuovi ticket attendono qui che qualcuno li prenda in carico.',
    },
    atRisk: {
      title: 'Nessuna scadenza a rischio',
      message: 'Un ticket compare qui quando ha consumato l’80% del suo tempo.',
    },
    waiting: {
      title: 'Niente in attesa',
      message:
        'Un ticket compare qui mentre l’assistenza attende una risposta.',
    },
    open: {
      title: 'Nessun ticket aperto',
      message: 'Ne apra uno quando una macchina richiede attenzione.',
    },
    finished: {
      title: 'Ancora niente di concluso',
      message: 'Qui restano i ticket risolti e chiusi.',
    },
    filtered: {
      title: 'Nessun ticket con questi filtri',
      message: 'Rimuova un filtro per vederne di più.',
    },
    search: {
      title: 'Nessun ticket trovato',
      message: 'Provi con il numero, la matricola o meno parole.',
    },
  },
  filter: {
    title: 'Filtri',
    status: 'Stato',
    priority: 'Priorità',
    machineId: 'Macchina',
    customerId: 'Cliente',
    assigneeId: 'Assegnatario',
    any: 'Qualsiasi',
    show: 'Mostra ticket',
    clear: 'Azzera filtri',
    remove: 'Rimuovi il filtro {{name}}',
  },
  assign: {
    title: 'Assegna a',
    me: '{{name}} (lei)',
    select: 'Seleziona',
    selectAll: 'Seleziona tutti',
    selectNone: 'Deseleziona',
    selected: 'Selezione: {{count}}',
    action: 'Assegna',
    limit: 'Può assegnare fino a {{limit}} ticket alla volta.',
    assigned_one: '{{count}} ticket assegnato a {{name}}.',
    assigned_other: '{{count}} ticket assegnati a {{name}}.',
    released_one: '{{count}} ticket non è più assegnato.',
    released_other: '{{count}} ticket non sono più assegnati.',
    skipped_one: '{{count}} ticket chiuso è rimasto invariato.',
    skipped_other: '{{count}} ticket chiusi sono rimasti invariati.',
  },
  form: {
    new: 'Nuovo ticket',
    edit: 'Ticket non inviato',
    heading: 'Qual è il problema?',
    title: 'Titolo',
    titlePlaceholder: 'Il problema in poche parole',
    description: 'Descrizione',
    descriptionPlaceholder:
      'Cosa è successo, da quando e l’eventuale codice errore',
    priority: 'Priorità',
    priorityHint: {
      low: 'Una domanda o una richiesta. La macchina funziona.',
      normal: 'Qualcosa non va, ma il lavoro prosegue.',
      high: 'La produzione o la qualità ne risente.',
      critical: 'La macchina è ferma o non è sicura.',
    },
    channel: 'Canale',
    requester: 'Segnalato da',
    ownRequest: 'Me',
    requesterHint: 'Questa persona viene avvisata delle risposte.',
    attachments: 'Foto e file',
    chooseMachine: 'Scelga la macchina.',
    send: 'Invia ticket',
    sendsLater:
      'Nessuna connessione. Il ticket è salvato su questo dispositivo e partirà quando torna.',
    draftRestored: 'Questa è la bozza che aveva lasciato.',
    discardDraft: 'Scarta bozza',
    alreadyOpen_one: 'Questa macchina ha già un ticket aperto',
    alreadyOpen_other: 'Questa macchina ha già dei ticket aperti',
    alreadyOpenHint: 'Se il problema è lo stesso, scriva lì.',
    allOpen: 'Mostra tutti',
  },
  card: {
    unread: 'Non letto',
    unnumbered: 'Nuovo ticket',
    redactedTitle: 'Titolo oscurato',
  },
  outbox: {
    waiting: 'Non ancora inviato. Partirà quando torna la connessione.',
    sending: 'Non ancora inviato. Invio…',
    sent: 'Inviato',
    refused: 'Non inviato',
    sendAgain: 'Invia di nuovo',
    discardTitle: 'Scartare ciò che ha scritto?',
    discardMessage:
      'Non è stato inviato e sarà eliminato da questo dispositivo.',
    discardWithMessages_one:
      'Questo ticket e il messaggio che ha aggiunto saranno eliminati da questo dispositivo.',
    discardWithMessages_other:
      'Questo ticket e i {{count}} messaggi che ha aggiunto saranno eliminati da questo dispositivo.',
  },
};

export default strings;
