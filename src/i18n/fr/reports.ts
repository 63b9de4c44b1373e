import type english from '@i18n/en/reports';

const strings: typeof english = {
  title: 'Rapports',
  period: {
    label: 'Période',
    days: '{{days}} jours',
    choose: 'Choisir les dates',
    apply: 'Afficher',
  },
  removeFilter: 'Retirer le filtre\u00a0: {{name}}',
  empty: {
    title: 'Rien à signaler',
    message:
      'Il n’y a ni ticket ni question sur cette période. Choisissez-en une plus longue.',
  },
  section: {
    targets: 'Objectifs tenus',
    targetsHint:
      'Un ticket en retard compte comme hors délai, même s’il est encore ouvert.',
    times: 'Délais de réponse et de résolution',
    timesHint: 'En heures de service, hors temps d’attente du client.',
    customers: 'Évaluations et libre-service',
    breakdown: 'Répartition',
    breakdownHint: 'Touchez une ligne pour voir son propre rapport.',
  },
  metric: {
    opened: 'Ouverts',
    resolved: 'Résolus',
    backlog: 'En cours',
    responseTargets: 'Première réponse à temps',
    resolveTargets: 'Résolus à temps',
    allTargets: 'Résolus en tenant tous les objectifs',
    responseMedian: 'Première réponse, médiane',
    responsePercentile90: 'Première réponse, 90\u00a0% sous',
    resolveMedian: 'Résolution, médiane',
    resolvePercentile90: 'Résolution, 90\u00a0% sous',
    averageRating: 'Note moyenne',
    ratingCount: 'Évaluations',
    questionsAnswered: 'Questions résolues sans ticket',
  },
  ratio: '{{percent}} ({{part, number}} sur {{total, number}})',
  outOfFive: '{{score}} sur 5',
  noValue: 'Aucune donnée',
  chart: {
    day: 'Tickets par jour',
    week: 'Tickets par semaine',
    month: 'Tickets par mois',
    volume:
      '{{title}}\u00a0: {{opened, number}} ouverts et {{resolved, number}} résolus au total',
    backlogTitle: 'Évolution des tickets en cours',
    backlog:
      'Les tickets en cours sont passés de {{first, number}} à {{last, number}}',
  },
  dimension: {
    customerId: 'Client',
    modelId: 'Modèle',
    assigneeId: 'Agent',
    channel: 'Canal',
  },
  withoutValue: {
    customerId: 'Sans client',
    modelId: 'Sans modèle',
    assigneeId: 'Non attribué',
    channel: 'Sans canal',
  },
  moreGroups:
    'Voici les {{shown}} premiers sur {{total, number}}. Le fichier CSV les contient tous.',
  csv: {
    action: 'Exporter en CSV',
    delimiter: ';',
    breakdown: 'Répartition',
    name: 'Nom',
    total: 'Total',
    day: 'Jour',
    week: 'Semaine du',
    month: 'Mois à partir du',
    ratioTotal: '{{metric}}\u00a0: sur un total de',
    minutes: '{{metric}} (minutes)',
  },
  refusals: {
    reportPeriodTooLong:
      'Un rapport couvre au plus {{years}} ans. Choisissez une période plus courte.',
  },
};

export default strings;
