import type english from '@i18n/en/thread';

const strings: typeof english = {
  title: 'Ticket',
  numbered: 'Ticket {{number}}',
  showDetails: 'Mostra i dettagli',
  facts: {
    machine: 'Macchina',
    customer: 'Cliente',
    requester: 'Segnalato da',
    priority: 'Priorità',
    assignee: 'Assegnatario',
    tags: 'Tag',
    followers: 'Osservatori',
    none: 'Nessuno',
  },
  links: {
    related: 'Collegato a {{number}}',
    followUp: 'Continua in {{number}}',
    origin: 'Fa seguito a {{number}}',
    mergedFrom: 'Include {{number}}',
    mergedInto: 'Unito a {{number}}',
    open: 'Apri {{number}}',
  },
  thread: {
    earlier: 'Messaggi precedenti',
    newest: 'Vai all’ultimo messaggio',
    unseen: 'Nuovo messaggio',
    notSaved:
      'Nessuna connessione. I messaggi non salvati su questo dispositivo compariranno quando torna.',
    note: 'Nota interna',
    written: 'Scritto: {{written}}, ricevuto: {{received}}',
    opened: 'Ha aperto il ticket',
    openedBy: 'Ha aperto il ticket · {{channel}}',
    citation: '{{title}}, pagina {{page}}',
    redactedMessage: 'Questo messaggio è stato oscurato.',
    redactedText: 'Questo testo è stato oscurato.',
    redactedFiles_one: '{{count}} file è stato oscurato.',
    redactedFiles_other: '{{count}} file sono stati oscurati.',
    setsStatus: 'Imposta lo stato su «{{status}}»',
  },
  presence: {
    viewing: '{{name}} sta guardando',
    typing: '{{name}} sta scrivendo…',
    others: '+{{count}} ancora',
  },
  composer: {
    kind: 'Tipo di messaggio',
    withDraft: '{{name}}, con una bozza',
    everyone: {
      tab: 'Risposta',
      field: 'Risposta',
      placeholder: 'Risponda al cliente',
      send: 'Invia risposta',
    },
    staff: {
      tab: 'Nota',
      field: 'Nota interna',
      placeholder: 'Solo per il personale',
      send: 'Aggiungi nota interna',
    },
    customer: { field: 'Messaggio', placeholder: 'Messaggio', send: 'Invia' },
    sendAnd: {
      waiting_customer: 'Invia e attendi',
      resolved: 'Invia e risolvi',
    },
    status: 'Stato dopo l’invio',
    keepStatus: 'Lascia com’è',
    removeCitation: 'Rimuovi la fonte {{name}}',
    closed:
      'Un ticket chiuso non accetta risposte. Può comunque aggiungere una nota.',
    goesTo: 'Ciò che scrive qui va in {{number}}.',
    opensFollowUp:
      'Questo ticket è chiuso. Un messaggio ne apre uno collegato.',
    reopens: 'L’invio riapre il ticket.',
    awaited: 'L’assistenza attende la sua risposta.',
  },
  delivery: {
    elsewhere: 'Il suo messaggio è andato nel ticket {{number}}.',
    statusSkipped:
      'La risposta è stata inviata, ma il ticket era già cambiato e non è passato a «{{status}}».',
    dismiss: 'Ho capito',
  },
  correction: {
    title: 'Modifica messaggio non inviato',
    asNote: 'Trasforma in nota interna',
  },
  status: {
    button: 'Stato: {{status}}',
    current: 'Ora: {{status}}',
    resume: {
      label: 'Riprendi il lavoro',
      detail: 'Il tempo di risoluzione riprende a decorrere.',
    },
    wait: {
      label: 'Attendi il cliente',
      detail: 'Richiede un messaggio. Sospende il tempo di risoluzione.',
    },
    resolve: {
      label: 'Risolvi',
      detail: 'Il cliente ha 7 giorni per confermare o riaprire.',
    },
    reopen: {
      label: 'Riapri',
      detail: 'I conteggi riprendono dal tempo rimasto.',
    },
    closeDuplicate: {
      label: 'Chiudi come duplicato',
      detail: 'Richiede un motivo. È definitivo.',
    },
  },
  actions: {
    title: 'Azioni sul ticket',
    status: 'Cambia stato',
    take: 'Assegna a me',
    assign: 'Assegna',
    priority: 'Cambia priorità',
    rename: 'Modifica titolo',
    logCall: 'Registra chiamata',
    workOrder: 'Crea ordine di lavoro',
    tags: 'Modifica tag',
    follow: 'Segui',
    unfollow: 'Non seguire più',
    article: 'Scrivi un articolo',
    link: 'Collega un ticket',
    merge: 'Unisci a un altro ticket',
    move: 'Sposta su un’altra macchina',
    redact: 'Oscura',
  },
  rename: { hint: 'Il titolo precedente resta nella cronologia.' },
  reason: { label: 'Motivo', hint: 'Il cliente vede questo motivo.' },
  wait: { label: 'Che cosa le serve dal cliente?' },
  priority: {
    message: 'Le scadenze sono ricalcolate dall’apertura del ticket.',
  },
  duplicate: {
    message: 'Un ticket chiuso non si può riaprire.',
    confirm: 'Chiudi ticket',
  },
  tags: {
    label: 'Nuovo tag',
    hint: 'Solo il personale vede i tag. Li separi con virgole.',
    add: 'Aggiungi tag',
    remove: 'Rimuovi il tag {{tag}}',
  },
  picker: {
    noneOpen: 'Questo cliente non ha altri ticket aperti.',
    noneFound:
      'Nessun ticket di questo cliente corrisponde. Provi con il numero.',
  },
  link: { remove: 'Rimuovi il collegamento a {{number}}' },
  merge: {
    title: 'Unire {{from}} a {{into}}?',
    message:
      '{{from}} si chiude definitivamente e la conversazione prosegue in {{into}} «{{title}}». Valgono le scadenze più vicine.',
    confirm: 'Unisci',
  },
  move: {
    message:
      'Le scadenze sono ricalcolate alle condizioni di quella macchina. Entrambe le cronologie registrano lo spostamento.',
    confirm: 'Sposta',
  },
  redact: {
    open: 'Oscura ciò che ha scritto {{name}}',
    openReason: 'Oscura il motivo',
    message:
      'Viene cancellato per tutti in modo irreversibile. La cronologia registra chi lo ha fatto.',
    confirm: 'Oscura',
    part: {
      message: 'L’intero messaggio',
      title: 'Il titolo e i titoli precedenti',
      reason: 'Il motivo',
      description: 'La descrizione',
      ratingComment: 'I commenti alle valutazioni',
    },
  },
  resolution: {
    question: 'Il problema è risolto?',
    closes: 'Senza risposta, il ticket si chiude il {{date}}.',
    close: 'Sì, chiudi',
    reopen: 'No, riapri',
  },
  rating: {
    question: 'Com’è stata l’assistenza?',
    title: 'Valutazione',
    stars_one: '{{count}} stella su 5',
    stars_other: '{{count}} stelle su 5',
    comment: 'Commento',
    send: 'Invia valutazione',
  },
  saved: {
    title: 'Risposte salvate',
    insert: 'Inserisci una risposta salvata',
    new: 'Nuova risposta',
    edit: 'Modifica risposta',
    emptyTitle: 'Ancora nessuna risposta salvata',
    emptyMessage:
      'Scriva una volta una risposta frequente e tutto il team potrà inserirla in qualsiasi ticket.',
    name: 'Nome',
    namePlaceholder: 'Richiesta di una foto',
    body: 'Testo',
    placeholders: 'Segnaposto',
    placeholdersHint:
      'Ne tocchi uno per inserirlo. Viene compilato con i dati del ticket.',
    placeholder: {
      requester: 'Richiedente',
      agent: 'Il suo nome',
      customer: 'Cliente',
      number: 'Numero del ticket',
      title: 'Titolo del ticket',
      serial: 'Matricola',
      model: 'Modello',
    },
    deleteTitle: 'Eliminare «{{name}}»?',
    deleteMessage:
      'Viene eliminata per tutto il team. I messaggi inviati restano.',
  },
};

export default strings;
