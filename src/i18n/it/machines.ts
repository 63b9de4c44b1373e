import type english from '@i18n/en/machines';

const strings: typeof english = {
  noCustomer: 'Ancora senza cliente',
  state: {
    claimed: 'Da confermare',
    archived: 'Archiviata',
    rejected: 'Registrazione rifiutata',
  },
  picker: {
    machine: { label: 'Macchina', search: 'Cerca per matricola' },
    model: { label: 'Modello', search: 'Cerca modelli' },
    customer: { label: 'Cliente', search: 'Cerca clienti' },
    models: 'Modelli',
    none: 'Nessuno',
    searchOrAdd: 'Cerca o aggiungi un nome',
    add: 'Aggiungi «{{name}}»',
    addFirst: 'Digiti un nome per aggiungere il primo.',
    noMatch: 'Niente inizia con «{{name}}».',
  },
  add: 'Aggiungi macchina',
  register: 'Registra macchina',
  edit: 'Modifica macchina',
  field: {
    serial: 'Matricola',
    customer: 'Cliente',
    site: 'Sede',
    operatingHours: 'Ore di esercizio',
    installDate: 'Data di installazione',
    position: 'Posizione GPS',
  },
  scanner: {
    title: 'Scansiona macchina',
    starting: 'Avvio della fotocamera…',
    ready: 'Inquadri il codice sulla targhetta della macchina',
    denied: {
      title: 'Accesso alla fotocamera negato',
      message:
        'Digiti la matricola qui sotto o consenta la fotocamera nelle impostazioni.',
    },
    unavailable: {
      title: 'Nessuna fotocamera disponibile',
      message: 'Digiti qui sotto la matricola riportata sulla targhetta.',
    },
    openSettings: 'Apri impostazioni',
    torchOn: 'Accendi la torcia',
    torchOff: 'Spegni la torcia',
    typeIt: 'La copi dalla targhetta',
    find: 'Trova macchina',
    scanAgain: 'Scansiona di nuovo',
  },
  lookup: {
    loading: 'Ricerca di {{serial}}…',
    notASerial:
      'Non è una matricola. La digiti com’è riportata sulla targhetta.',
    unknownTitle: 'Nessuna macchina trovata per {{serial}}',
    unknown: 'Controlli la matricola o registri questa macchina.',
    unknownAskAdmin:
      'Controlli la matricola o chieda a un amministratore di aggiungere questa macchina.',
    offlineTitle: '{{serial}} non è salvata su questo dispositivo',
    offline: 'Verrà cercata appena torna la connessione.',
    error: 'Impossibile cercare {{serial}}.',
  },
  list: {
    title: 'Macchine',
    group: {
      inService: 'In servizio',
      claims: 'In attesa',
      archived: 'Archiviate',
    },
    filter: 'Filtra',
    clearFilters: 'Azzera filtri',
    all: 'Tutti',
    empty: {
      title: 'Ancora nessuna macchina',
      admin:
        'Aggiunga la prima macchina. Ticket, manuali e cronologia sono legati alla sua matricola.',
      agent:
        'Le macchine compaiono qui quando un amministratore le aggiunge o un cliente le registra.',
      customer:
        'Registri una macchina con la sua matricola per aprire ticket e leggerne i manuali.',
    },
    claims: {
      title: 'Niente da confermare',
      message:
        'Le macchine registrate dai clienti attendono qui la conferma del costruttore.',
    },
    archived: {
      title: 'Nessuna macchina archiviata',
      message: 'Qui restano le macchine eliminate che hanno una cronologia.',
    },
    noMatch: {
      title: 'Nessuna macchina corrisponde',
      message:
        'Digiti la matricola dal primo carattere e controlli gli altri elenchi.',
    },
    labels: 'Stampa etichette',
  },
  form: {
    title: 'Dati della macchina',
    hint: {
      add: 'Servono solo matricola e modello.',
      register:
        'Può aprire subito dei ticket. I manuali arrivano dopo la conferma del costruttore.',
      edit: 'Ogni modifica è registrata nella cronologia.',
    },
    serialPlaceholder: 'Come sulla targhetta',
    sitePlaceholder: 'Stabilimento, reparto o linea',
    customerHint: 'Finché non ha un cliente, la vede solo il suo personale.',
    claimRefused:
      'Impossibile registrare questa matricola. La confronti con la targhetta o contatti il costruttore.',
  },
  remove: {
    action: 'Elimina macchina',
    title: 'Eliminare {{serial}}?',
    message:
      'Una macchina con una cronologia viene archiviata: ticket e cronologia restano e può ripristinarla. Altrimenti viene eliminata definitivamente.',
  },
  detail: {
    title: 'Macchina',
    ask: 'Chiedi al manuale',
    newTicket: 'Nuovo ticket',
    tabs: 'Su questa macchina',
    tab: {
      tickets: 'Ticket',
      maintenance: 'Manutenzione',
      manuals: 'Manuali',
      parts: 'Ricambi',
      history: 'Cronologia',
    },
    parts: {
      title: 'Ancora nessun ordine',
      message: 'Gli ordini di questa macchina compaiono qui.',
    },
    maintenance: {
      title: 'Ancora nessun ordine di lavoro',
      message: 'Qui compare la manutenzione pianificata ed eseguita.',
    },
    tickets: {
      title: 'Ancora nessun ticket',
      message: 'Se questa macchina ha un problema, apra un ticket.',
    },
    manuals: {
      title: 'Ancora nessun manuale',
      message:
        'I manuali compaiono qui quando il costruttore li aggiunge per questo modello.',
    },
    history: {
      title: 'Ancora nessuna cronologia',
      message: 'Qui viene registrato tutto ciò che accade a questa macchina.',
    },
    uploadHint: 'Un solo caricamento vale per tutto il modello.',
    manualsLocked: 'I manuali non sono disponibili',
    documents: 'Tutti i documenti',
    articles: 'Base di conoscenza',
    fullHistory: 'Filtra, verifica ed esporta',
  },
  standing: {
    toConfirm:
      '{{customer}} ha registrato questa macchina. La confermi per dare accesso ai manuali.',
    claimed:
      'Può già aprire ticket. I manuali arrivano quando il costruttore conferma questa macchina.',
    archived:
      'Questa macchina è fuori servizio. Ticket e cronologia vengono conservati.',
    rejected:
      'Questa registrazione non è stata confermata, quindi la matricola è di nuovo libera.',
    confirm: 'Conferma',
    reject: 'Rifiuta',
    restore: 'Ripristina macchina',
    confirmAfterAll: 'Conferma comunque',
  },
  refusals: {
    duplicateSerial: 'Esiste già una macchina con la matricola {{serial}}.',
    ownerIsFixed:
      'Un amministratore lo cambia con «Cambia cliente», nel menu della macchina.',
    machineArchived: 'Questa macchina non è più in servizio.',
    claimDecided: 'Su questa registrazione è già stato deciso.',
    machineHasOpenTicket:
      'Il ticket {{ticket}} è ancora aperto. Lo risolva prima.',
    claimPending:
      'Prima confermi o rifiuti la registrazione di questa macchina.',
    previousCustomer: 'Appartiene al cliente precedente della macchina.',
    transferDateInFuture: 'La data non può essere nel futuro.',
  },
  validation: {
    sameCustomer: 'La macchina appartiene già a questo cliente.',
  },
  menu: {
    invite: 'Invita questo cliente',
    transfer: 'Cambia cliente',
    label: 'Stampa etichetta',
  },
  transfer: {
    reason: 'Motivo',
    reasonLabel: {
      resale: 'Rivenduta',
      takeBack: 'Ritirata',
      correction: 'Cliente errato',
    },
    reasonHint: {
      resale: 'Il piano di assistenza termina e la sede viene cancellata.',
      takeBack:
        'Solo il suo personale vedrà la macchina. Il piano di assistenza termina e la sede viene cancellata.',
      correction:
        'Il cliente è stato inserito per errore. Il piano di assistenza e la sede restano.',
    },
    newCustomer: 'Nuovo cliente',
    date: 'Data',
    dateHint: 'Per la cronologia. L’accesso cambia appena conferma.',
    effects:
      'Il cliente successivo non vede mai ticket, ordini, chat e dati dei sensori di {{customer}}. Piani di manutenzione, ordini di lavoro e manuali seguono la macchina.',
    openTickets_one: '{{count}} ticket è ancora aperto. Lo risolva prima.',
    openTickets_other: '{{count}} ticket sono ancora aperti. Li risolva prima.',
    showTickets: 'Mostra i ticket',
    confirmTitle: 'Trasferirla a {{customer}}?',
    confirmNoCustomerTitle: 'Lasciarla senza cliente?',
    confirmMessage:
      '{{customer}} perde subito l’accesso a {{serial}}. I ticket risolti vengono chiusi e gli allarmi attivi terminano.',
    noCustomerHint: 'Modifichi la macchina per assegnargliene uno.',
  },
  position: {
    locate: 'Usa la mia posizione',
    remove: 'Rimuovi posizione',
    denied:
      'L’accesso alla posizione è disattivato. Può salvare la macchina senza posizione.',
    unavailable:
      'Posizione non trovata. Attivi la localizzazione e riprovi, oppure salvi senza.',
  },
};

export default strings;
