import type english from '@i18n/en/decisionMaps';

const strings: typeof english = {
  title: 'Alberi decisionali',
  mapCount_one: '{{count}} guida passo passo',
  mapCount_other: '{{count}} guide passo passo',
  step: 'Passo {{number}}',
  stepCount_one: '{{count}} passo',
  stepCount_other: '{{count}} passi',
  version: 'Versione {{version}}',
  unavailable: 'Non disponibile per questa macchina',
  kind: {
    question: 'Domanda',
    fix: 'Soluzione',
    orderPart: 'Ordina ricambio',
    openTicket: 'Apri ticket',
    blank: 'Vuoto',
  },
  state: {
    draft: 'Bozza',
    edited: 'Modifiche non pubblicate',
    published: 'Pubblicato',
    withdrawn: 'Ritirato',
  },
  list: {
    chooseMachine: 'Quale macchina ha il guasto?',
    chooseMachineHint:
      'La scelga qui sopra per vedere gli alberi decisionali del suo modello.',
    empty: 'Nessun albero decisionale per questo modello',
    emptyHint:
      'Gli alberi compaiono qui una volta pubblicati. Nel frattempo apra un ticket dalla macchina.',
    inProgress: 'In corso',
  },
  runner: {
    finish: 'Termina',
    restart: 'Ricomincia',
    enlargeImage: 'Ingrandisci l’immagine',
    superseded:
      'È stata pubblicata una versione più recente. Termini questo percorso o ricominci per usarla.',
    withdrawn:
      'Questo albero è stato ritirato e i suoi passi potrebbero non essere più corretti. In caso di dubbio si fermi e apra un ticket.',
    cannotOrder:
      'I ricambi di questa macchina non si possono ordinare nell’app. Apra un ticket per richiederlo.',
  },
  run: {
    title: 'Percorso dell’albero',
    user: 'Eseguito da',
    finishedAt: 'Terminato',
    path: 'Percorso seguito',
  },
  ticket: {
    heading:
      'Passi seguiti nell’albero decisionale «{{title}}», versione {{version}}:',
    outcome: 'Esito: {{text}}',
  },
  drafts: {
    title: 'Modifica alberi',
    add: 'Nuovo albero',
    empty: 'Ancora nessun albero decisionale',
    emptyHint:
      'Un albero guida l’operatore dal sintomo a una soluzione, un ricambio o un ticket. Cominci dal guasto più frequente.',
  },
  form: {
    title: 'Titolo',
    titleHint:
      'Indichi il sintomo come farebbe un operatore, ad esempio «Manca pressione».',
    create: 'Crea',
  },
  editor: {
    title: 'Modifica albero',
    addStep: 'Aggiungi un passo',
    rename: 'Rinomina',
    publish: 'Pubblica',
    publishTitle: 'Pubblicare la versione {{version}}?',
    publishMessage:
      'I nuovi percorsi la useranno. Quelli già iniziati terminano con la propria versione.',
    withdraw: 'Ritira',
    withdrawTitle: 'Ritirare questo albero?',
    withdrawMessage:
      'Nessuno potrà avviarlo finché non lo pubblica di nuovo. Un telefono offline lo conserva fino alla riconnessione.',
    deleteTitle: 'Eliminare questo albero?',
    deleteMessage:
      'Passi e immagini vengono eliminati definitivamente. I percorsi restano nella cronologia delle macchine.',
  },
  node: {
    kind: 'Tipo di passo',
    text: 'Istruzione',
    blankText: 'Ancora nessuna istruzione',
    part: 'Ricambio',
    image: 'Immagine',
    addImage: 'Aggiungi un’immagine',
    removeImage: 'Rimuovi l’immagine',
    start: 'Inizio',
    makeStart: 'Inizia l’albero da questo passo',
    answers: 'Risposte',
    answersHint: 'Per una semplice istruzione ne basta una.',
    yes: 'Sì',
    no: 'No',
    answer: 'Risposta {{number}}',
    addAnswer: 'Aggiungi una risposta',
    removeAnswer: 'Rimuovi la risposta {{number}}',
    target: 'La risposta {{number}} porta a',
    newTarget: 'Un nuovo passo',
    deletedTarget: 'Un passo eliminato',
    delete: 'Elimina questo passo',
    deleteTitle: 'Eliminare questo passo?',
    deleteMessage:
      'Le risposte che portano qui avranno bisogno di un altro passo prima della pubblicazione.',
    deleted: 'Qualcuno ha eliminato questo passo. Salvando viene ripristinato.',
  },
  flag: {
    danglingLink: 'Collegamento interrotto',
    unreachable: 'Irraggiungibile',
    closedLoop: 'Ciclo senza uscita',
  },
  problem: {
    title_one: '{{count}} problema da risolvere',
    title_other: '{{count}} problemi da risolvere',
    hint: 'Scelga un problema per aprire il relativo passo.',
    blank: 'Il passo {{number}} è vuoto.',
    danglingLink:
      'Nel passo {{number}}, la risposta «{{label}}» porta a un passo eliminato.',
    unreachable: 'Il passo {{number}} non è raggiungibile dall’inizio.',
    closedLoop_one: 'Il passo {{numbers}} porta solo a sé stesso.',
    closedLoop_other: 'I passi {{numbers}} formano un ciclo senza uscita.',
  },
  overview: {
    title: 'Panoramica',
    partial:
      'L’albero prosegue dai passi tratteggiati. Ne scelga uno per vedere il seguito.',
    toStart: 'Torna all’inizio',
  },
  trial: {
    title: 'Prova',
    hint: 'Sta provando la bozza. Non viene registrato nulla.',
    end: 'Termina la prova',
  },
  refusals: {
    mapHasProblems:
      'L’albero non si può ancora pubblicare. Controlli questi passi: {{steps}}.',
    mapIsPublished: 'Ritiri l’albero prima di eliminarlo.',
    mapTooLarge:
      'Questo albero ha più di {{limit}} passi o troppo testo. Lo divida in più alberi.',
    notAnImage: '{{name}} non è un’immagine supportata. Usi JPEG o PNG.',
    pathNotInMap:
      'Queste risposte non portano a un esito nella versione {{version}} dell’albero. Ripeta il percorso.',
    startNodeRequired:
      'L’albero inizia da questo passo. Scelga prima un altro passo come inizio.',
  },
  validation: {
    duplicateLabel: 'Un’altra risposta ha lo stesso testo.',
  },
};

export default strings;
