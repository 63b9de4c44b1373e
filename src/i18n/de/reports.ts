import type english from '@i18n/en/reports';

const strings: typeof english = {
  title: 'Berichte',
  period: {
    label: 'Zeitraum',
    days: '{{days}} Tage',
    choose: 'Zeitraum wählen',
    apply: 'Bericht anzeigen',
  },
  removeFilter: 'Filter entfernen: {{name}}',
  empty: {
    title: 'Nichts zu berichten',
    message:
      'In diesem Zeitraum gibt es keine Tickets oder Fragen. Wählen Sie einen längeren.',
  },
  section: {
    targets: 'Eingehaltene Fristen',
    targetsHint:
      'Ein überfälliges Ticket gilt als verfehlt, auch wenn es noch offen ist.',
    times: 'Antwort- und Lösungszeiten',
    timesHint: 'In Servicezeit, ohne die Wartezeit auf den Kunden.',
    customers: 'Bewertungen und Selbsthilfe',
    breakdown: 'Aufschlüsselung',
    breakdownHint:
      'Tippen Sie auf eine Zeile, um den Bericht nur dafür zu sehen.',
  },
  metric: {
    opened: 'Eröffnet',
    resolved: 'Gelöst',
    backlog: 'Rückstand',
    responseTargets: 'Erste Antwort fristgerecht',
    resolveTargets: 'Fristgerecht gelöst',
    allTargets: 'Gelöst, alle Fristen eingehalten',
    responseMedian: 'Erste Antwort, Median',
    responsePercentile90: 'Erste Antwort, 90 % innerhalb',
    resolveMedian: 'Lösung, Median',
    resolvePercentile90: 'Lösung, 90 % innerhalb',
    averageRating: 'Mittlere Bewertung',
    ratingCount: 'Bewertungen',
    questionsAnswered: 'Ohne Ticket beantwortete Fragen',
  },
  ratio: '{{percent}} ({{part, number}} von {{total, number}})',
  outOfFive: '{{score}} von 5',
  noValue: 'Keine Daten',
  chart: {
    day: 'Tickets pro Tag',
    week: 'Tickets pro Woche',
    month: 'Tickets pro Monat',
    volume:
      '{{title}}: insgesamt {{opened, number}} eröffnet und {{resolved, number}} gelöst',
    backlogTitle: 'Rückstand im Verlauf',
    backlog: 'Der Rückstand ging von {{first, number}} auf {{last, number}}',
  },
  dimension: {
    customerId: 'Kunde',
    modelId: 'Modell',
    assigneeId: 'Bearbeiter',
    channel: 'Kanal',
  },
  withoutValue: {
    customerId: 'Kein Kunde',
    modelId: 'Kein Modell',
    assigneeId: 'Nicht zugewiesen',
    channel: 'Kein Kanal',
  },
  moreGroups:
    'Das sind die ersten {{shown}} von {{total, number}}. Die CSV-Datei enthält alle.',
  csv: {
    action: 'Als CSV exportieren',
    delimiter: ';',
    breakdown: 'Aufschlüsselung',
    name: 'Name',
    total: 'Gesamt',
    day: 'Tag',
    week: 'Woche ab',
    month: 'Monat ab',
    ratioTotal: '{{metric}}: von insgesamt',
    minutes: '{{metric}} (Minuten)',
  },
  refusals: {
    reportPeriodTooLong:
      'Ein Bericht umfasst höchstens {{years}} Jahre. Wählen Sie einen kürzeren Zeitraum.',
  },
};

export default strings;
