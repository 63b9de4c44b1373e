import type english from '@i18n/en/home';

const strings: typeof english = {
  title: 'Home',
  alerts: 'Avvisi',
  seeAll: 'Vedi tutti',
  figure: {
    open: 'Ticket aperti',
    atRisk: 'A rischio',
    unassigned: 'Non assegnati',
    waiting: 'Attendono lei',
  },
  claims_one: '{{count}} macchina da confermare',
  claims_other: '{{count}} macchine da confermare',
  tickets: {
    title: 'Ticket aperti',
    none: 'Nessun ticket aperto',
    hint: 'I nuovi compaiono qui per scadenza.',
  },
  shortcuts: 'Scorciatoie',
  shortcut: {
    Tickets: 'Ticket',
    Machines: 'Macchine',
    ManualChat: 'Chiedi al manuale',
    Documents: 'Documenti',
    Articles: 'Base di conoscenza',
    Alarms: 'Allarmi',
    OnCall: 'Reperibilità',
    LogCall: 'Registra chiamata',
    QuestionGroups: 'Domande da esaminare',
    Reports: 'Report',
    Triage: 'Smistamento',
    Contacts: 'Contatti',
  },
  group: {
    service: 'Assistenza',
    library: 'Conoscenze',
  },
  setup: {
    title: 'Primi passi',
    progress: '{{done}} di {{total}} completati',
    step: {
      machines: 'Importa le macchine',
      manuals: 'Carica il primo manuale',
      terms: 'Imposta i tempi di assistenza',
      team: 'Invita il team',
      customers: 'Invita un cliente',
      mailbox: 'Collega la casella di posta',
    },
    hide: 'Nascondi',
    hideTitle: 'Nascondere i primi passi?',
    hideMessage:
      'Scompaiono per tutti gli amministratori. Le schermate restano nelle Impostazioni e nella pagina iniziale.',
  },
};

export default strings;
