import type english from '@i18n/en/reports';

const strings: typeof english = {
  title: 'Informes',
  period: {
    label: 'Periodo',
    days: '{{days}} días',
    choose: 'Elegir fechas',
    apply: 'Ver informe',
  },
  removeFilter: 'Quitar filtro: {{name}}',
  empty: {
    title: 'Nada que mostrar',
    message:
      'No hay tickets ni preguntas en este periodo. Elija uno más largo.',
  },
  section: {
    targets: 'Objetivos cumplidos',
    targetsHint:
      'Un ticket vencido cuenta como incumplido, aunque siga abierto.',
    times: 'Tiempos de respuesta y resolución',
    timesHint: 'En horario de servicio, sin el tiempo de espera al cliente.',
    customers: 'Valoraciones y autoservicio',
    breakdown: 'Desglose',
    breakdownHint: 'Toque una fila para ver solo su informe.',
  },
  metric: {
    opened: 'Abiertos',
    resolved: 'Resueltos',
    backlog: 'Pendientes',
    responseTargets: 'Primera respuesta a tiempo',
    resolveTargets: 'Resueltos a tiempo',
    allTargets: 'Resueltos con todos los objetivos cumplidos',
    responseMedian: 'Primera respuesta, mediana',
    responsePercentile90: 'Primera respuesta, 90\u00a0% en',
    resolveMedian: 'Resolución, mediana',
    resolvePercentile90: 'Resolución, 90\u00a0% en',
    averageRating: 'Valoración media',
    ratingCount: 'Valoraciones',
    questionsAnswered: 'Preguntas resueltas sin ticket',
  },
  ratio: '{{percent}} ({{part, number}} de {{total, number}})',
  outOfFive: '{{score}} de 5',
  noValue: 'Sin datos',
  chart: {
    day: 'Tickets por día',
    week: 'Tickets por semana',
    month: 'Tickets por mes',
    volume:
      '{{title}}: {{opened, number}} abiertos y {{resolved, number}} resueltos en total',
    backlogTitle: 'Evolución de pendientes',
    backlog: 'Los pendientes pasaron de {{first, number}} a {{last, number}}',
  },
  dimension: {
    customerId: 'Cliente',
    modelId: 'Modelo',
    assigneeId: 'Agente',
    channel: 'Canal',
  },
  withoutValue: {
    customerId: 'Sin cliente',
    modelId: 'Sin modelo',
    assigneeId: 'Sin asignar',
    channel: 'Sin canal',
  },
  moreGroups:
    'Estos son los primeros {{shown}} de {{total, number}}. El archivo CSV los contiene todos.',
  csv: {
    action: 'Exportar en CSV',
    delimiter: ';',
    breakdown: 'Desglose',
    name: 'Nombre',
    total: 'Total',
    day: 'Día',
    week: 'Semana del',
    month: 'Mes desde el',
    ratioTotal: '{{metric}}: de un total de',
    minutes: '{{metric}} (minutos)',
  },
  refusals: {
    reportPeriodTooLong:
      'Un informe abarca como máximo {{years}} años. Elija un periodo más corto.',
  },
};

export default strings;
