import type english from '@i18n/en/catalogues';

const strings: typeof english = {
  title: 'Catalogo ricambi',
  listTitle: 'Cataloghi ricambi',
  create: 'Crea un catalogo ricambi',
  entryHint: 'Trovi un ricambio e lo ordini',
  cartCount_one: '{{count}} ricambio, non ancora ordinato',
  cartCount_other: '{{count}} ricambi, non ancora ordinati',
  locked: 'I ricambi non sono disponibili',
  missing: 'Nessun catalogo per questo modello',
  missingHint: 'Apra il carrello per ordinare per codice.',
  noModelsHint:
    'Ogni catalogo appartiene a un modello. Aggiunga prima il modello.',
  fitted: '{{quantity, number}} sulla macchina',
  openSheet: 'Vedi prezzo e ordina',
  enquire: 'Richiedi questo pezzo',
  noNumberHint:
    'Questo pezzo non ha ancora un codice. Apra un ticket e l’assistenza lo identificherà.',
  enquiryTitle: 'Pezzo richiesto: {{name}}',
  notSold: 'Questo pezzo non è venduto come ricambio.',
  view: {
    mesh: 'Vista 3D',
    picture: 'Immagine',
    explode: 'Esploso',
    fitAll: 'Mostra tutta la macchina',
    fitSelection: 'Ingrandisci la selezione',
    failed:
      'Questo dispositivo non ha potuto mostrare la vista 3D. Tutti i pezzi sono nell’elenco.',
    notLoaded:
      'Impossibile scaricare la vista 3D. Tutti i pezzi sono nell’elenco.',
  },
  state: {
    draft: 'Non pubblicato',
    edited: 'Modifiche non pubblicate',
    published: 'Pubblicato',
  },
  itemState: {
    matched: 'Abbinato',
    suggested: 'Suggerito',
    unmatched: 'Senza codice',
    hidden: 'Nascosto',
  },
  source: {
    title: 'Vista 3D o immagine',
    hint: {
      none: 'Carichi un file STEP, glTF o GLB fino a {{megabytes}} MB. I clienti non ricevono mai il file. Senza CAD, usi un disegno o una foto.',
      mesh: 'Una nuova revisione mantiene i Suoi abbinamenti.',
      picture: 'Apra un pezzo qui sotto per segnarlo sull’immagine.',
    },
    addCad: 'Carica file CAD',
    replaceCad: 'Carica nuova revisione',
    addPicture: 'Aggiungi immagine',
    replacePicture: 'Sostituisci immagine',
    converting: 'Conversione in corso',
    stage: {
      queued: 'In attesa. Può lasciare questa pagina.',
      reading: 'Lettura degli assiemi.',
      meshing:
        'Creazione dei pezzi in 3D. Un file grande richiede alcuni minuti.',
      packing: 'Salvataggio della vista e ricerca dei codici.',
    },
    failed: '{{name}} non è stato convertito',
    unchanged: 'Il catalogo è invariato.',
  },
  editor: {
    parts: 'Pezzi',
    all: 'Tutti',
    emptyHint: 'Carichi un file CAD o aggiunga i ricambi uno alla volta.',
    preview: 'Anteprima',
    suggested_one: '{{count}} nome CAD corrisponde a un codice.',
    suggested_other: '{{count}} nomi CAD corrispondono a dei codici.',
    acceptAll: 'Accetta tutti',
    unmatched_one:
      '{{count}} pezzo non ha un codice. I clienti vedono il nome CAD e non possono ordinarlo.',
    unmatched_other:
      '{{count}} pezzi non hanno un codice. I clienti vedono i nomi CAD e non possono ordinarli.',
    suggest: 'Cerca i codici',
    noSuggestions:
      'Nessun nome CAD corrisponde a un codice. Apra ogni pezzo per sceglierne uno.',
  },
  item: {
    assembly: 'Assieme',
    assemblyHint: 'Scelga un ricambio solo se vende l’assieme completo.',
    unmatch: 'Rimuovi l’abbinamento',
    hide: 'Non in vendita',
    hideHint: 'Nascosto dall’elenco. La vista 3D lo mostra ancora in grigio.',
    hideAssemblyHint:
      'Nascosto dall’elenco con i suoi pezzi. La vista 3D li mostra ancora in grigio.',
    quantity: 'Quantità sulla macchina',
    invalidQuantity: 'Inserisca un numero intero da 1 a {{limit, number}}.',
    remove: 'Rimuovi dal catalogo',
  },
  hotspots: {
    title: 'Segna sull’immagine',
    hint: 'Tocchi dove si trova il pezzo. Tocchi un segno blu per rimuoverlo.',
    done: 'Fatto',
    marked: 'Sull’immagine',
    unmarked: 'Non segnato',
  },
  action: {
    publish: {
      label: 'Pubblica',
      title: 'Pubblicare questo catalogo?',
      message: 'I clienti con questo modello lo vedono subito.',
    },
    withdraw: {
      label: 'Ritira',
      title: 'Ritirare questo catalogo?',
      message: 'I clienti non lo vedono più. Può pubblicarlo di nuovo.',
    },
    removeView: {
      label: 'Rimuovi vista',
      title: 'Rimuovere la vista dalla bozza?',
      message:
        'Vengono rimossi anche i suoi pezzi CAD o segni. I ricambi aggiunti da Lei restano.',
    },
    delete: {
      label: 'Elimina',
      title: 'Eliminare questo catalogo?',
      message:
        'La bozza, gli abbinamenti e il catalogo pubblicato vengono eliminati. Ricambi e ordini restano.',
    },
  },
  refusals: {
    cadUnknownFormat:
      'Non è un file STEP, glTF 2 o GLB. Lo esporti in uno di questi formati.',
    cadTruncated: 'Il file è troncato. Lo esporti o lo copi di nuovo.',
    cadDamaged:
      'Il file non è leggibile. Lo esporti di nuovo. Dettaglio: {{detail}}',
    cadExternalFiles:
      'Il file rimanda ad altri file o indirizzi. Lo esporti come un unico file GLB.',
    cadNoGeometry:
      'Il file non contiene solidi o superfici leggibili. Esporti l’intero assieme in un solo file.',
    cadTooManyParts:
      'Il file contiene più di {{limit, number}} pezzi e assiemi. Ometta la minuteria.',
    cadTooDeep:
      'Gli assiemi hanno più di {{limit}} livelli o contengono sé stessi.',
    cadTooDetailed:
      'Il modello ha più di {{limit, number}} triangoli. Ne esporti uno semplificato.',
    cadTimeout:
      'La conversione ha richiesto più di {{minutes}} minuti. Esporti un modello semplificato.',
    cadInterrupted:
      'La conversione si è interrotta più volte. Riprovi o esporti un modello semplificato.',
    catalogueTooLarge:
      'Il catalogo sarebbe troppo grande. Contiene fino a {{itemCount, number}} pezzi diversi in {{nodeCount, number}} righe, meno se i nomi sono lunghi.',
    catalogueEmpty:
      'Aggiunga un pezzo o ne mostri uno nascosto prima di pubblicare.',
    partAlreadyListed: '{{number}} è già in questo catalogo.',
    tooManyHotspots: 'Un pezzo può avere al massimo {{limit}} segni.',
  },
};

export default strings;
