import type english from '@i18n/en/reports';

const strings: typeof english = {
  title: 'Report',
  period: {
    label: 'Periodo',
    days: '{{days}} giorni',
    choose: 'Scegli le date',
    apply: 'Mostra report',
  },
  removeFilter: 'Rimuovi filtro: {{name}}',
  empty: {
    title: 'Niente da mostrare',
    message:
      'Non ci sono ticket né domande in questo periodo. Ne scelga uno più lungo.',
  },
  section: {
    targets: 'Obiettivi rispettati',
    targetsHint:
      'Un ticket scaduto conta come fuori tempo, anche se è ancora aperto.',
    times: 'Tempi di risposta e risoluzione',
    timesHint: 'In orario di servizio, senza il tempo di attesa del cliente.',
    customers: 'Valutazioni e self-service',
    breakdown: 'Dettaglio',
    breakdownHint: 'Tocchi una riga per vedere solo il suo report.',
  },
  metric: {
    opened: 'Aperti',
    resolved: 'Risolti',
    backlog: 'Arretrato',
    responseTargets: 'Prima risposta in tempo',
    resolveTargets: 'Risolti in tempo',
    allTargets: 'Risolti rispettando tutti gli obiettivi',
    responseMedian: 'Prima risposta, mediana',
    responsePercentile90: 'Prima risposta, 90% entro',
    resolveMedian: 'Risoluzione, mediana',
    resolvePercentile90: 'Risoluzione, 90% entro',
    averageRating: 'Valutazione media',
    ratingCount: 'Valutazioni',
    questionsAnswered: 'Domande risolte senza ticket',
  },
  ratio: '{{percent}} ({{part, number}} su {{total, number}})',
  outOfFive: '{{score}} su 5',
  noValue: 'Nessun dato',
  chart: {
    day: 'Ticket al giorno',
    week: 'Ticket a settimana',
    month: 'Ticket al mese',
    volume:
      '{{title}}: {{opened, number}} aperti e {{resolved, number}} risolti in totale',
    backlogTitle: 'Andamento dell’arretrato',
    backlog: 'L’arretrato è passato da {{first, number}} a {{last, number}}',
  },
  dimension: {
    customerId: 'Cliente',
    modelId: 'Modello',
    assigneeId: 'Agente',
    channel: 'Canale',
  },
  withoutValue: {
    customerId: 'Nessun cliente',
    modelId: 'Nessun modello',
    assigneeId: 'Non assegnato',
    channel: 'Nessun canale',
  },
  moreGroups:
    'Questi sono i primi {{shown}} su {{total, number}}. Il file CSV li contiene tutti.',
  csv: {
    action: 'Esporta in CSV',
    delimiter: ';',
    breakdown: 'Dettaglio',
    name: 'Nome',
    total: 'Totale',
    day: 'Giorno',
    week: 'Settimana dal',
    month: 'Mese dal',
    ratioTotal: '{{metric}}: su un totale di',
    minutes: '{{metric}} (minuti)',
  },
  refusals: {
    reportPeriodTooLong:
      'Un report copre al massimo {{years}} anni. Scelga un periodo più breve.',
  },
};

export default strings;
