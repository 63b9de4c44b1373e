export default {
  title: 'Reports',
  period: {
    label: 'Period',
    days: '{{days}} days',
    choose: 'Choose dates',
    apply: 'Show report',
  },
  removeFilter: 'Remove filter: {{name}}',
  empty: {
    title: 'Nothing to report',
    message:
      'There are no tickets or questions in this period. Choose a longer one.',
  },
  section: {
    targets: 'Service targets met',
    targetsHint:
      'An overdue ticket counts as missed, even while it is still open.',
    times: 'Response and resolution times',
    timesHint: 'In service hours, without time spent waiting for the customer.',
    customers: 'Ratings and self-service',
    breakdown: 'Breakdown',
    breakdownHint: 'Tap a row to see the report for it alone.',
  },
  metric: {
    opened: 'Opened',
    resolved: 'Resolved',
    backlog: 'Backlog',
    responseTargets: 'First response in time',
    resolveTargets: 'Resolved in time',
    allTargets: 'Resolved with every target met',
    responseMedian: 'First response, median',
    responsePercentile90: 'First response, 90% within',
    resolveMedian: 'Resolution, median',
    resolvePercentile90: 'Resolution, 90% within',
    averageRating: 'Average rating',
    ratingCount: 'Ratings',
    questionsAnswered: 'Questions answered without a ticket',
  },
  ratio: '{{percent}} ({{part, number}} of {{total, number}})',
  outOfFive: '{{score}} of 5',
  noValue: 'No data',
  chart: {
    day: 'Tickets per day',
    week: 'Tickets per week',
    month: 'Tickets per month',
    volume:
      '{{title}}: {{opened, number}} opened and {{resolved, number}} resolved in all',
    backlogTitle: 'Backlog over time',
    backlog: 'The backlog went from {{first, number}} to {{last, number}}',
  },
  dimension: {
    customerId: 'Customer',
    modelId: 'Model',
    assigneeId: 'Agent',
    channel: 'Channel',
  },
  withoutValue: {
    customerId: 'No customer',
    modelId: 'No model',
    assigneeId: 'Unassigned',
    channel: 'No channel',
  },
  moreGroups:
    'These are the first {{shown}} of {{total, number}}. The CSV file has them all.',
  csv: {
    action: 'Export as CSV',
    delimiter: ',',
    breakdown: 'Breakdown',
    name: 'Name',
    total: 'Total',
    day: 'Day',
    week: 'Week from',
    month: 'Month from',
    ratioTotal: '{{metric}}: out of',
    minutes: '{{metric}} (minutes)',
  },
  refusals: {
    reportPeriodTooLong:
      'A report covers at most {{years}} years. Choose a shorter period.',
  },
};
