export default {
  clocks: 'Deadlines',
  clock: {
    response: 'First response',
    nextReply: 'Next reply',
    resolve: 'Resolution',
  },
  standing: {
    green: '{{time}} left',
    amber: 'At risk · {{time}} left',
    red: '{{time}} overdue',
    paused: 'Paused',
    met: 'Met',
    missed: 'Missed',
  },
  spoken: {
    green: '{{clock}}: on track, {{time}} left',
    amber: '{{clock}}: at risk, {{time}} left',
    red: '{{clock}}: overdue by {{time}}',
    paused: '{{clock}}: paused',
    met: '{{clock}}: deadline met',
    missed: '{{clock}}: deadline missed',
  },
  targetDue: 'Target {{target}} · due {{due}}',
  targetPaused: 'Target {{target}} · waiting for the customer',
  used: 'Share of the target used',
  earlierMiss:
    'An earlier deadline was missed ({{clock}}). The history has the details.',
  standardTerms: 'Standard terms',
  serviceHours: 'Service hours',
  always: 'Around the clock',
  timeZone: 'Time zone',
  weekday: {
    mon: 'Monday',
    tue: 'Tuesday',
    wed: 'Wednesday',
    thu: 'Thursday',
    fri: 'Friday',
    sat: 'Saturday',
    sun: 'Sunday',
  },
  why: {
    title: 'Why this deadline?',
    short: 'Why?',
    promise: {
      response: 'The first response is due {{within}}.',
      nextReply: 'A reply to the customer’s message is due {{within}}.',
      resolve: 'The resolution is due {{within}}.',
    },
    withinHours: 'within {{target}}, counting service hours only',
    withinAlways: 'within {{target}}, counting around the clock',
    verdict: {
      green: 'On track: {{used}} of {{target}} used so far.',
      amber: 'At risk: {{used}} of {{target}} used so far.',
      red: 'Overdue: the deadline passed {{time}} ago.',
      paused:
        'Paused with {{used}} of {{target}} used. The clock runs on when the customer replies.',
      met: 'Met: the clock stopped {{time}} before the deadline ({{due}}).',
      missed:
        'Missed: the clock stopped {{time}} after the deadline ({{due}}).',
    },
    start: 'Started',
    end: { due: 'Due', stopped: 'Stopped', now: 'Now' },
    stretch: {
      counted: 'Counts towards the target',
      closed: 'Outside service hours',
      paused: 'Paused',
    },
    total: 'Time in all',
    holidays: 'Holidays in this time',
    terms: 'Terms of this ticket',
    policy: 'Policy',
    ownPolicy: 'The plan’s own terms',
    priority: 'Priority',
    target: 'Target',
    rule: {
      response:
        'This clock stops when the service team replies to the customer or reaches them by phone. Assignments, internal notes and automatic mail do not stop it.',
      nextReply:
        'This clock runs from the oldest unanswered customer message until the service team replies.',
      resolve:
        'This clock pauses while the ticket waits for the customer, and between a resolution and a reopening.',
    },
    inherited:
      'This deadline comes from a merged ticket that was due earlier, so the counted time can differ from the target.',
    shownIn: 'Times are shown in {{zone}} time.',
  },
  holiday: {
    unnamed: 'Holiday',
  },
  plan: {
    one: 'Service plan',
    none: 'No plan',
  },
  refusals: {},
  validation: {},
};
