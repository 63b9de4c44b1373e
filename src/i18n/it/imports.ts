import type english from '@i18n/en/imports';

const strings: typeof english = {
  title: 'Importazioni',
  add: 'Nuova importazione',
  start: 'Avvia importazione',
  empty: 'Nessuna importazione recente',
  emptyHint:
    'Importi le Sue macchine o i Suoi ricambi da un foglio di calcolo.',
  retention:
    'Un rapporto viene conservato per {{days}} giorni. I dati importati restano.',
  line: 'Riga {{line}}',
  kind: {
    machines: 'Macchine',
    parts: 'Ricambi',
  },
  formTitle: {
    machines: 'Importa macchine',
    parts: 'Importa ricambi',
  },
  state: {
    running: 'In corso',
    stopped: 'Fermata',
    failed: 'Interrotta',
    done: 'Completata',
  },
  counts: {
    added: 'Nuovi',
    existing: 'Già registrati',
    rejected: 'Scartati',
    summary: 'Nuovi: {{added}} · Scartati: {{rejected}}',
  },
  file: {
    title: 'File',
    limits: 'CSV o xlsx, fino a {{megabytes}} MB e {{rows}} righe',
    kind: 'Il file contiene',
    hint: {
      machines:
        'Una macchina per riga, con matricola e modello. Cliente, data di installazione e sede sono facoltativi. I nuovi modelli e clienti vengono creati automaticamente.',
      parts:
        'Un ricambio per riga, con codice e nome. Prezzo, valuta e giacenza iniziale sono facoltativi.',
    },
    choose: 'Scegli un file',
    chooseOther: 'Scegli un altro file',
    uploading: 'Caricamento del file',
  },
  columns: {
    title: 'Colonne',
    hint: 'Controlli che cosa contiene ogni colonna.',
    sheet: 'Foglio',
    header: 'Intestazione',
    noHeader: 'Nessuna intestazione',
    unnamed: 'Colonna {{number}}',
    unmapped: 'Non importare',
    sample: 'Per esempio: {{sample}}',
    required: 'Scelga una colonna.',
  },
  questions: {
    title: 'Da confermare',
    hint: 'La risposta vale per tutto il file.',
    dateOrder: 'Quale data indica «{{text}}» alla riga {{line}}?',
    decimalMark: 'Quanto vale «{{text}}» alla riga {{line}}?',
    about: 'Circa {{number}}',
    currency: 'In quale valuta è «{{text}}» alla riga {{line}}?',
  },
  preview: {
    title: 'Anteprima',
    hint: 'I dati esistenti non vengono mai modificati.',
    loading: 'Lettura del file…',
    offline: 'L’anteprima verrà caricata quando tornerà la connessione.',
    uncompared:
      'Righe non ancora confrontate con i Suoi dati, contate come nuove: {{lines}}',
    stock: '{{stock}} a magazzino',
  },
  rejected: {
    title: 'Righe scartate',
    previewHint:
      'Verranno saltate. Dopo l’importazione le riceverà tutte in un file da correggere.',
    hint: 'Le salvi in un file, lo corregga e lo importi.',
    export: 'Salva le righe scartate',
  },
  run: {
    title: 'Importazione',
    notStarted: 'Nessuna riga ancora elaborata',
    progress: '{{processed}} righe su {{total}}',
    runningHint: 'Può chiudere l’app. L’importazione prosegue.',
    stoppedHint:
      'I dati importati restano. Riprendendo si aggiunge solo il resto.',
    stop: 'Ferma',
    resume: 'Riprendi',
    open: {
      machines: 'Mostra le macchine',
      parts: 'Mostra i ricambi',
    },
  },
  refusals: {
    importUnreadable:
      'Questo file non è leggibile come tabella. Lo salvi come xlsx o CSV, senza password.',
    importUnclosedQuote:
      'Le virgolette alla riga {{line}} non vengono chiuse. Le corregga e scelga di nuovo il file.',
    importUnpackedTooLarge:
      'Questa cartella di lavoro supera {{megabytes}} MB una volta decompressa. Salvi solo il foglio necessario.',
    importTooManyRows:
      'Questo file ha più di {{limit}} righe. Lo divida in più file.',
    importTooManyColumns:
      'Questo file ha più di {{limit}} colonne. Rimuova quelle che non servono.',
    importNoRows: 'Questo file non contiene dati.',
    importIncomplete:
      'Manca una colonna o una risposta obbligatoria. Avvii una nuova importazione.',
    importInterrupted: 'L’importazione si è interrotta prima della fine.',
  },
};

export default strings;
