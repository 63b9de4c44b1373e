import type english from '@i18n/en/documents';

const strings: typeof english = {
  title: 'Documenti',
  document: 'Documento',
  upload: 'Carica un manuale',
  pages_one: '{{count, number}} pagina',
  pages_other: '{{count, number}} pagine',
  revision: 'Revisione {{number}}',
  list: {
    allModels: 'Tutti i modelli',
    empty: 'Ancora nessun documento',
    emptyForModel: 'Nessun documento per questo modello',
    uploadFirst:
      'Carichi un manuale in PDF. Gli operatori potranno leggerlo e fargli domande.',
    askAdmin: 'Un amministratore può caricare qui i manuali.',
  },
  state: {
    pending: 'Indicizzazione',
    indexed: 'Indicizzato',
    failed: 'Errore',
  },
  replacementState: {
    pending: 'Revisione in corso',
    failed: 'Revisione non riuscita',
  },
  progress: {
    waiting: 'Apertura del file…',
    reading: 'Pagine lette: {{read, number}} su {{pages, number}}',
    finishing: 'Creazione dell’indice di ricerca…',
    hint: 'Può lasciare questa schermata. Ogni pagina scansionata richiede qualche secondo.',
  },
  failure: {
    title: 'Impossibile indicizzare {{name}}',
    notPdf: 'Il file non è un PDF.',
    passwordProtected:
      'Il PDF richiede una password. Carichi una copia non protetta.',
    damaged: 'Il PDF è danneggiato. Lo esporti o lo scarichi di nuovo.',
    tooLarge: 'Il PDF supera i 100 MB. Lo divida in più parti.',
    tooManyPages: 'Il PDF ha più di 3000 pagine. Lo divida in più parti.',
    nothingSearchable:
      'Nessuna pagina contiene testo leggibile. Carichi un PDF con testo o una scansione più nitida.',
    libraryFull:
      'Uno dei suoi modelli ha troppi documenti e articoli. Ne elimini alcuni e riprovi.',
    stuck:
      'L’indicizzazione si è interrotta ogni volta. Riprovi o divida il PDF in più parti.',
    stuckAt:
      'La lettura si è interrotta ogni volta verso pagina {{page}}. Esporti di nuovo il PDF o escluda quella pagina.',
  },
  audience: {
    label: 'Chi può leggerlo',
    everyone: 'Tutti',
    staff: 'Solo interno',
    customer: 'Un cliente',
    machines: 'Macchine indicate',
  },
  audienceHint: {
    everyone: 'Il personale e ogni cliente con una macchina di questi modelli.',
    staff: 'I clienti non lo vedono mai, nemmeno nelle risposte.',
    customer:
      'Il personale e questo cliente, per le sue macchine di questi modelli.',
    machines: 'Il personale e i proprietari di queste macchine.',
  },
  form: {
    edit: 'Modifica documento',
    file: 'File PDF',
    chooseFile: 'Scegli un file',
    fileHint: 'Fino a 100 MB e 3000 pagine.',
    noFile: 'Scelga un PDF.',
    name: 'Titolo',
    nameHint: 'Compare in ogni risposta che lo cita.',
    machines: 'Macchine',
    submit: 'Carica',
    resume: 'Riprendi caricamento',
    uploading: 'Caricamento',
    uploaded: 'Caricato: {{sent}} di {{size}}',
  },
  detail: {
    open: 'Apri il manuale',
    models: 'Modelli',
    file: 'File',
    published: 'Pubblicato',
    stillAnswers:
      'La revisione {{number}} continua a rispondere finché non ne viene indicizzata una nuova.',
    unsearchable_one: '{{count, number}} pagina è esclusa dalla ricerca',
    unsearchable_other: '{{count, number}} pagine sono escluse dalla ricerca',
    unsearchablePages_one:
      'Nessun testo leggibile a pagina {{pages}}. Si può consultare, ma non dà risposte.',
    unsearchablePages_other:
      'Nessun testo leggibile alle pagine {{pages}}. Si possono consultare, ma non danno risposte.',
    scanned_one: '{{count, number}} pagina è stata letta da una scansione',
    scanned_other: '{{count, number}} pagine sono state lette da una scansione',
    scannedPages_one:
      'I valori a pagina {{pages}} potrebbero essere letti male. Le relative risposte lo segnalano.',
    scannedPages_other:
      'I valori alle pagine {{pages}} potrebbero essere letti male. Le relative risposte lo segnalano.',
    earlier: 'Revisioni superate',
    keepPublished: 'Mantieni revisione {{number}}',
  },
  replace: {
    action: 'Carica nuova revisione',
    other: 'Scegli un altro file',
    title: 'Sostituire con {{name}}?',
    message:
      'Una volta indicizzato, risponde al posto della revisione attuale, i cui passaggi fissati vengono ritirati.',
  },
  remove: {
    action: 'Elimina documento',
    title: 'Eliminare «{{title}}»?',
    message:
      'Smette subito di rispondere e il file viene eliminato. L’operazione è irreversibile.',
  },
  copy: {
    current: 'Disponibile offline',
    superseded: 'Copia offline superata',
  },
  viewer: {
    title: 'Manuale',
    opening: 'Apertura del manuale…',
    pageOf: 'Pagina {{page}} di {{pages}}',
    goTo: 'Vai a pagina',
    go: 'Vai',
    pageNumber: 'Numero di pagina',
    pageRange: 'Inserisca un numero da 1 a {{pages}}.',
    zoomIn: 'Ingrandisci',
    zoomOut: 'Riduci',
    showPassage: 'Torna al passaggio citato',
    share: 'Condividi',
    search: 'Cerca in questo manuale',
    endSearch: 'Chiudi la ricerca',
    searching: 'Ricerca…',
    match: '{{current, number}} di {{total, number}}',
    noMatch: 'Nessun risultato',
    next: 'Risultato successivo',
    previous: 'Risultato precedente',
    superseded:
      'Questa copia è superata. I suoi valori potrebbero non essere più corretti.',
    openNewest: 'Apri la nuova revisione',
    connectForNewest: 'Si connetta per aprire la nuova revisione.',
    citedEarlier:
      'La revisione citata è superata. Questa è quella attuale, quindi il passaggio può essere stato spostato o modificato.',
    notKept: 'Impossibile salvare questo manuale per l’uso offline.',
    interrupted:
      'Impossibile caricare alcune pagine. Controlli la connessione.',
    offline:
      'Questo manuale non è salvato su questo dispositivo. Lo apra una volta online e resterà disponibile.',
    unavailable: 'Questo manuale non è disponibile',
    failed:
      'Impossibile mostrare il manuale. Riprovi o lo condivida per aprirlo in un’altra app.',
  },
  refusals: {
    libraryFull:
      'Non c’è spazio per altri documenti o articoli. Elimini quelli che non servono più.',
    machineOfOtherModel:
      '{{serial}} non è di uno dei modelli scelti. Aggiunga il suo modello o rimuova la macchina.',
    tooManyReaders:
      'Ci sono troppe macchine per così tanti modelli. Rimuova i modelli a cui non ne appartiene nessuna.',
    indexStateChanged:
      'Nel frattempo questo documento è cambiato. Ne controlli lo stato.',
  },
  validation: {
    chooseOne: 'Scelga un’opzione.',
    chooseSome: 'Scelga almeno un’opzione.',
  },
};

export default strings;
