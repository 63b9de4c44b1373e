import type english from '@i18n/en/sla';

const strings: typeof english = {
  clocks: 'Scadenze',
  clock: {
    response: 'Prima risposta',
    nextReply: 'Prossima risposta',
    resolve: 'Risoluzione',
  },
  standing: {
    green: 'Ancora {{time}}',
    amber: 'A rischio · ancora {{time}}',
    red: '{{time}} di ritardo',
    paused: 'In pausa',
    met: 'Rispettata',
    missed: 'Superata',
  },
  spoken: {
    green: '{{clock}}: nei tempi, ancora {{time}}',
    amber: '{{clock}}: a rischio, ancora {{time}}',
    red: '{{clock}}: {{time}} di ritardo',
    paused: '{{clock}}: in pausa',
    met: '{{clock}}: scadenza rispettata',
    missed: '{{clock}}: scadenza superata',
  },
  targetDue: 'Obiettivo {{target}} · scadenza {{due}}',
  targetPaused: 'Obiettivo {{target}} · in attesa del cliente',
  used: 'Quota dell’obiettivo consumata',
  earlierMiss:
    'Una scadenza precedente è stata superata ({{clock}}). I dettagli sono nella cronologia.',
  standardTerms: 'Condizioni standard',
  serviceHours: 'Orario di servizio',
  always: '24 ore su 24',
  timeZone: 'Fuso orario',
  weekday: {
    mon: 'Lunedì',
    tue: 'Martedì',
    wed: 'Mercoledì',
    thu: 'Giovedì',
    fri: 'Venerdì',
    sat: 'Sabato',
    sun: 'Domenica',
  },
  why: {
    title: 'Perché questa scadenza?',
    short: 'Perché?',
    promise: {
      response: 'La prima risposta è dovuta {{within}}.',
      nextReply: 'La risposta al messaggio del cliente è dovuta {{within}}.',
      resolve: 'La risoluzione è dovuta {{within}}.',
    },
    withinHours: 'entro {{target}}, contando solo l’orario di servizio',
    withinAlways: 'entro {{target}}, contando 24 ore su 24',
    verdict: {
      green: 'Nei tempi: finora {{used}} su {{target}}.',
      amber: 'A rischio: finora {{used}} su {{target}}.',
      red: 'In ritardo: la scadenza è passata da {{time}}.',
      paused:
        'In pausa dopo {{used}} su {{target}}. Il conteggio riprende quando il cliente risponde.',
      met: 'Rispettata: il conteggio si è fermato {{time}} prima della scadenza ({{due}}).',
      missed:
        'Superata: il conteggio si è fermato {{time}} dopo la scadenza ({{due}}).',
    },
    start: 'Inizio',
    end: { due: 'Scadenza', stopped: 'Fermato', now: 'Ora' },
    stretch: {
      counted: 'Conta per l’obiettivo',
      closed: 'Fuori orario di servizio',
      paused: 'In pausa',
    },
    total: 'Tempo totale',
    holidays: 'Festivi in questo periodo',
    terms: 'Condizioni di questo ticket',
    policy: 'Condizioni',
    ownPolicy: 'Quelle del piano',
    priority: 'Priorità',
    target: 'Obiettivo',
    rule: {
      response:
        'Questo conteggio si ferma quando l’assistenza risponde al cliente. Assegnazioni, note interne ed e-mail automatiche non lo fermano.',
      nextReply:
        'Questo conteggio va dal più vecchio messaggio del cliente senza risposta fino alla risposta dell’assistenza.',
      resolve:
        'Questo conteggio è sospeso mentre il ticket attende il cliente, e tra una risoluzione e una riapertura.',
    },
    inherited:
      'Questa scadenza viene da un ticket unito che scadeva prima. È calcolata dall’inizio di quel ticket, alle sue condizioni.',
    shownIn: 'Gli orari sono nel fuso {{zone}}.',
  },
  newTicketsOnly:
    'Le modifiche valgono solo per i nuovi ticket. Quelli esistenti mantengono le loro condizioni.',
  module: {
    manuals: 'Manuali e chat del manuale',
    knowledge: 'Base di conoscenza',
    iot: 'Sensori e allarmi',
    onCall: 'Servizio di reperibilità',
    maintenance: 'Manutenzione',
    decisionMaps: 'Alberi decisionali',
    parts: 'Ricambi',
    academy: 'Accademia',
    remoteSupport: 'Assistenza remota',
  },
  policy: {
    title: 'Condizioni di servizio',
    save: 'Salva condizioni',
    saved: 'Condizioni salvate',
    fixFirst: 'Non è stato salvato nulla. {{problem}}',
    targets: 'Obiettivi',
    targetsHint: 'Scelga una priorità per modificarne i tempi.',
    targetsOf: 'Priorità: {{priority}}',
    countsAlways: 'Questi tempi contano 24 ore su 24.',
    countsHours: 'Questi tempi contano solo l’orario di servizio.',
    hoursOf: '{{label}}, ore',
    minutesOf: '{{label}}, minuti',
    hoursUnit: 'h',
    minutesUnit: 'min',
    hint: {
      response: 'Fino alla prima risposta del suo team.',
      nextReply:
        'Per ogni messaggio successivo del cliente. Lasci vuoto se non c’è un obiettivo.',
      resolve: 'Sospeso mentre attende il cliente.',
    },
    clocksRun: 'I tempi decorrono',
    setHours: 'In orari stabiliti',
    listsFailed: 'Impossibile caricare alcune opzioni.',
  },
  day: {
    closed: 'Chiuso',
    closedHint: 'Chiuso tutto il giorno.',
    span: 'Fascia {{number}}',
    from: 'Dalle',
    to: 'Alle',
    add: 'Aggiungi una fascia',
    remove: 'Rimuovi la fascia {{number}}',
    overnight: 'Termina il giorno dopo',
    hint: 'Per un turno di notte, indichi una fine precedente all’inizio. Da mezzanotte a mezzanotte è l’intera giornata.',
    copy: 'Usa da lunedì a venerdì',
  },
  holiday: {
    title: 'Giorni festivi',
    hint: 'In questi giorni i tempi non decorrono.',
    unnamed: 'Giorno di chiusura',
    country: 'Paese delle festività',
    noCountry: 'Nessun paese',
    region: 'Regione',
    wholeCountry: 'Solo festività nazionali',
    observed: 'Chiuso per',
    observedCount: '{{closed}} festività su {{all}}',
    observedHint: 'Deselezioni le festività in cui lavora. Vale per ogni anno.',
    renews:
      'Gli anni successivi si aggiungono da soli. Date: date-holidays, CC BY-SA 4.0.',
    add: 'Aggiungi chiusura',
    confirmAdd: 'Aggiungi',
    remove: 'Rimuovi {{name}}, {{dates}}',
    name: 'Nome',
    nameHint: 'I clienti lo vedono quando sposta una scadenza.',
    first: 'Primo giorno',
    last: 'Ultimo giorno',
    lastHint: 'Lasci vuoto per un solo giorno.',
  },
  preview: {
    title: 'Un ticket aperto ora',
    now: '{{time}}, fuso {{zone}}',
    due: '{{clock}}: scadenza',
    invalid: 'Corregga i dati segnalati per vedere le scadenze.',
    needsHolidays: 'Le scadenze compaiono dopo il caricamento delle festività.',
  },
  rival: {
    title: 'Modificato da un’altra persona',
    message:
      'Un collega ha salvato mentre lei modificava. Carichi quella versione, oppure tenga la sua e la sovrascriva all’altra.',
    takeTheirs: 'Carica l’altra',
    keepMine: 'Tieni la mia',
  },
  plan: {
    one: 'Piano di assistenza',
    many: 'Piani di assistenza',
    none: 'Nessun piano di assistenza',
    noneHint: 'Condizioni standard e moduli gratuiti',
    notLoaded: 'Comparirà quando torna la connessione.',
    change: 'Cambia piano',
    add: 'Nuovo piano',
    edit: 'Modifica piano',
    save: 'Salva piano',
    list: 'Piani',
    empty: 'Ancora nessun piano',
    emptyHint:
      'Venda un’assistenza più rapida o l’accesso ai manuali con un canone mensile, macchina per macchina.',
    without: 'Senza piano',
    standardHint: 'Obiettivi, orario di servizio e festivi',
    perMonth: '{{fee}} al mese',
    name: 'Nome',
    fee: 'Canone mensile',
    currency: 'Valuta',
    feeHint: 'Per macchina',
    basics: 'Nome e canone',
    covers: 'Cosa include',
    coversHint: 'Ticket e cronologia sono sempre gratuiti.',
    modules: 'Moduli',
    onlyFree: 'Solo quelli gratuiti',
    ownTerms: 'Condizioni proprie',
    termsHint: {
      standard: 'Il piano segue gli obiettivi e l’orario di servizio standard.',
      starting:
        'Partono come copia delle condizioni standard. Le modifica dopo il salvataggio.',
      own: 'Il piano ha obiettivi e orario di servizio propri.',
      ending:
        'Salvando si eliminano le condizioni proprie del piano. I nuovi ticket avranno quelle standard.',
    },
    machines: 'Macchine con questo piano',
    noMachines: 'Ancora nessuna macchina',
    noMachinesHint: 'Ne scelga una qui sopra per inserirla in questo piano.',
    assign: 'Aggiungi una macchina',
    joining: {
      title: 'Inserire {{serial}} in {{plan}}?',
      message:
        'I moduli del piano si attivano subito e le sue condizioni valgono per i nuovi ticket.',
      confirm: 'Assegna',
    },
    leaving: {
      title: 'Togliere {{serial}} da {{plan}}?',
      message:
        'Mantiene solo i moduli gratuiti e i nuovi ticket avranno le condizioni standard.',
      confirm: 'Rimuovi',
    },
    replaces: 'Sostituisce il piano attuale, {{plan}}.',
    unassign: 'Togli {{serial}} da questo piano',
    delete: 'Elimina piano',
    deleteTitle: 'Eliminare {{plan}}?',
    deleteMessage:
      'L’operazione è irreversibile. Ticket e cronologia conservano nome e condizioni del piano.',
  },
  free: {
    title: 'Moduli gratuiti',
    yes: 'Gratuito per tutti i clienti',
    sold: 'Solo con un piano che lo include',
    unsold: 'Non è gratuito né in un piano, quindi nessun cliente lo ha',
    withdraw: 'Non offrirlo più gratis',
    withdrawHint:
      '{{module}}: ai clienti servirà un piano che includa questo modulo.',
    withdrawTitle: 'Non offrirlo più gratis?',
    withdrawConfirm: 'Richiedi un piano',
  },
  refusals: {
    editedMeanwhile:
      'Un collega lo ha modificato prima, quindi non è stato salvato nulla.',
    unknownCountry:
      'Non sono note festività per questo paese o regione. Ne scelga un altro o aggiunga i giorni a mano.',
    planNameTaken: 'Esiste già un piano di nome {{name}}.',
    tooManyPlans:
      'Può avere al massimo {{limit}} piani. Ne elimini uno non in uso.',
    planInUse:
      'Questo piano è ancora in uso, ad esempio per {{serial}}. Tolga prima le sue macchine.',
  },
  validation: {
    wholeMinutes: 'Inserisca ore o minuti come numeri interi.',
    targetTooShort: 'Inserisca almeno 1 minuto.',
    targetTooLong: 'Inserisca al massimo 8760 ore.',
    targetOutOfReach:
      'Con questo orario di servizio, un obiettivo richiederebbe più di dieci anni.',
    invalidTime: 'Scelga un orario.',
    emptySpan: 'La fine deve essere diversa dall’inizio.',
    tooManySpans: 'Un giorno può avere al massimo {{limit}} fasce.',
    noOpenTime:
      'Indichi l’orario di servizio per almeno un giorno o scelga «24 ore su 24».',
    unknownTimeZone: 'Scelga un fuso orario dall’elenco.',
    invalidDate: 'Scelga una data.',
    lastDayFirst: 'L’ultimo giorno non può precedere il primo.',
    tooManyHolidays:
      'Può aggiungere al massimo 250 giorni di chiusura. Rimuova prima quelli passati.',
    invalidAmount:
      'Inserisca un importo come 1249,50, senza separatore delle migliaia.',
    tooManyDecimals:
      'Troppi decimali per questa valuta. Non usi il separatore delle migliaia.',
  },
};

export default strings;
