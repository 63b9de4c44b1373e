import type english from '@i18n/en/chat';

const strings: typeof english = {
  title: 'Chiedi al manuale',
  question: 'Domanda o codice errore',
  ask: 'Chiedi',
  searching: 'Ricerca nei manuali…',
  offline:
    'Per chiedere serve una connessione. Può comunque leggere le risposte salvate.',
  newConversation: 'Nuova conversazione',
  openTicket: 'Apri un ticket',
  choose: {
    title: 'Di quale macchina si tratta?',
    model: 'Oppure un intero modello',
  },
  start: {
    title: 'Che cosa vuole sapere?',
    message:
      'Chieda con parole sue o digiti un codice errore. Le risposte vengono dai manuali di questo modello e indicano la pagina.',
    recorded: 'Le domande restano nella cronologia della macchina.',
    try: 'Provi una domanda o un argomento',
  },
  answer: {
    safety: 'Avvertenza di sicurezza',
    safetyBelow: 'Legga prima l’avvertenza di sicurezza qui sotto',
    fromScan: 'Da una pagina scansionata',
    context: 'Contesto nel manuale',
    pinned: 'Scelta dall’assistenza',
    corrected: 'È stato cercato «{{used}}» invece di «{{typed}}».',
    written: 'Scritta da un modello linguistico',
    ownWords: 'Con le parole del manuale',
    variants:
      'Il valore dipende dalla variante: {{names}}. Controlli sulla targhetta qual è la sua.',
    scanned:
      'Il riconoscimento del testo può leggere male i valori. Li controlli sulla pagina.',
    sources_one: 'Fonte',
    sources_other: 'Fonti',
    further: 'Altri possibili risultati',
  },
  noAnswer: {
    title: 'Nessuna risposta trovata nei manuali',
    message: 'Provi con altre parole o lasci che se ne occupi l’assistenza.',
    closest: 'Pagine più affini, non una risposta',
  },
  source: {
    named: '{{title}}, pagina {{page}}',
    page: 'Pagina {{page}}',
    printed: 'stampata come {{printedPage}}',
    article: 'Articolo',
    scanned: 'Scansionata',
    staffOnly: 'Solo interno',
  },
  lapse: {
    askAgain: 'Chiedi di nuovo',
    superseded: {
      title: 'Superata',
      message:
        'Una revisione più recente ha sostituito questa fonte. Chieda di nuovo prima di agire.',
    },
    withdrawn: {
      title: 'Ritirata',
      message:
        'Questa fonte non è più disponibile. Chieda di nuovo prima di agire.',
    },
  },
  rating: {
    label: 'È stata utile?',
    helpful: 'Utile',
    unhelpful: 'Non utile',
    noted:
      'L’assistenza esaminerà questa risposta. Per un riscontro, apra un ticket.',
  },
  saved: {
    title: 'Le sue conversazioni',
    questions_one: '{{count}} domanda',
    questions_other: '{{count}} domande',
    delete: 'Elimina «{{title}}»',
    deleteTitle: 'Eliminare questa conversazione?',
    deleteMessage:
      'Le risposte vengono eliminate definitivamente. Restano le domande nella cronologia della macchina e quelle all’esame dell’assistenza.',
  },
  noManuals: {
    title: 'Ancora nessun manuale per questo modello',
    admin:
      'Carichi un manuale in PDF. Risponde alle domande appena è indicizzato.',
    agent: 'Chieda a un amministratore di caricarne uno.',
    customer: 'Apra un ticket e l’assistenza risponderà alla sua domanda.',
  },
  barred: {
    title: 'I manuali non sono disponibili',
    claimUnconfirmed: {
      title: 'In attesa di conferma',
      message:
        'Potrà chiedere quando il costruttore avrà confermato la sua macchina. Nel frattempo, apra un ticket.',
    },
    notInPlan: {
      title: 'Non incluso nel suo piano',
      message:
        'Il piano di questa macchina non include i manuali. Apra un ticket per porre la domanda o per farli aggiungere.',
    },
  },
  ticket: {
    asked: 'Domanda al manuale: {{question}}',
    askedBefore: 'Domanda precedente: {{question}}',
    noAnswer: 'Nessuna risposta trovata.',
    read: 'Letto: {{pages}}',
    closest: 'Pagine più affini: {{pages}}',
  },
  passages: {
    title: 'Passaggi suggeriti',
    search: 'Cerca nei manuali',
    insert: 'Inserisci con la fonte',
    notesOnly:
      'Questo cliente non può leggere la fonte, che va quindi solo nelle note interne.',
    none: 'Nessun passaggio adatto',
    tryOthers: 'Cerchi un componente, un sintomo o un codice errore.',
    offline: 'Per cercare nei manuali serve una connessione.',
  },
  refusals: {
    conversationFull:
      'Una conversazione contiene al massimo {{limit, number}} domande. Ne inizi una nuova.',
    passageGone:
      'Questo passaggio è stato sostituito o rimosso. Cerchi di nuovo.',
    questionTooVague:
      'Questa domanda non contiene nulla che permetta di riconoscerla.',
    articleNotForModel:
      'Pubblichi prima l’articolo per il modello di questa domanda.',
    tooManyPins:
      'Questo modello ha troppe risposte fissate. Ne rimuova prima alcune.',
    glossaryFull: 'Il glossario è pieno. Rimuova prima alcuni termini.',
  },
  validation: { twoWords: 'Inserisca almeno due parole diverse.' },
};

export default strings;
