export default {
  title: 'Maintenance',
  home: {
    title: 'Due work',
    none: 'Nothing is due in the next {{days}} days',
  },
  locked: 'Maintenance is not available',
  planner: {
    view: {
      calendar: 'Calendar',
      mine: 'My work',
      overdue: 'Overdue',
      undated: 'No date yet',
      closed: 'Finished',
    },
    empty: {
      calendar: 'Nothing is due',
      mine: 'No work is assigned to you',
      overdue: 'Nothing is overdue',
      undated: 'All work has a date',
      closed: 'No finished work yet',
    },
    emptyHint: 'Plans create work orders for recurring service.',
  },
  calendar: {
    previous: 'Previous month',
    next: 'Next month',
    due: '{{date}}, work is due',
    overdue: '{{date}}, work is overdue',
  },
  plans: {
    title: 'Maintenance plans',
    short: 'Plans',
    forModels: 'Models',
    forMachines: 'Machines',
    empty: 'No plans yet',
    emptyHint: 'A plan repeats work after a number of days or operating hours.',
  },
  plan: {
    add: 'New plan',
    edit: 'Edit plan',
    delete: 'Delete plan',
    deleteTitle: 'Delete this plan?',
    deleteMessage:
      'Its planned work order is cancelled. Work that was started or done stays.',
    deleteModelMessage:
      'It is removed from every machine that follows it, and their planned work orders are cancelled.',
    nextDue: 'Next due',
    lastDone: 'Last done',
    neverDone: 'Not yet',
    nextWorkOrder: 'Next work order',
    fromModel: 'Follows the model’s plan',
  },
  rollout: {
    applying_one: 'Applying: {{count, number}} machine so far',
    applying_other: 'Applying: {{count, number}} machines so far',
    applied_one: 'Applied to {{count, number}} machine',
    applied_other: 'Applied to {{count, number}} machines',
    deleting: 'Being deleted',
    interrupted: 'Interrupted: save or delete it again',
  },
  interval: {
    days_one: 'Every {{count, number}} day',
    days_other: 'Every {{count, number}} days',
    hours_one: 'Every {{count, number}} operating hour',
    hours_other: 'Every {{count, number}} operating hours',
  },
  due: {
    noDate: 'No date yet',
    first: 'Comes first',
    sinceService: 'Counted from the last service on {{date}}.',
    sinceStart: 'Counted from {{date}}.',
    atReading: 'Due at {{hours, number}} h on the meter.',
    hours: {
      reached: 'The meter has reached this.',
      estimated: 'Estimated at {{rate}} h a day. Last reading: {{date}}.',
      idle: 'The machine has hardly run lately. Last reading: {{date}}.',
      noRate: 'An estimate needs two readings a day or more apart.',
      noReadings:
        'There are no readings yet. Enter the hours on the machine’s Maintenance tab.',
    },
  },
  form: {
    appliesTo: 'Applies to',
    target: {
      machine: 'One machine',
      model: 'A whole model',
    },
    modelHint:
      'Each machine gets its own copy. One that is added later counts from that day.',
    detachHint:
      'If you change the work or an interval here, this machine stops following the model’s plan.',
    editHint: 'Work orders that already exist keep their title and checklist.',
    interval: 'Interval',
    intervalHint: 'With both, whichever comes first applies.',
    intervalDays: 'Days',
    intervalHours: 'Operating hours',
    lastDoneHint: 'Leave it empty to count from today.',
    lastDoneHours: 'Hour meter when last done',
    lastDoneHoursHint: 'Leave it empty to use the recorded hours.',
    save: {
      machine: 'Save plan',
      model: 'Save and apply to all',
    },
  },
  hours: {
    enter: 'Enter hours',
    label: 'Hour meter reading',
    date: 'Read on',
    current: 'Last reading: {{hours, number}} h',
    lowerReading: 'Why is it lower than the last reading?',
    cause: {
      replaced: 'The meter was replaced',
      corrected: 'The last reading was wrong',
    },
  },
  validation: {
    integerRequired: 'Enter a whole number, without separators.',
    intervalNotPositive: 'An interval must be 1 or more.',
    intervalRequired: 'Enter days, operating hours or both.',
    dateInFuture: 'Choose today or an earlier day.',
  },
  refusals: {
    dateInFuture: 'Work cannot have been done on a future date.',
    tooManyMaintenancePlans:
      'There are already {{limit}} plans here. Delete one first.',
    hoursOutOfSequence:
      'This hour meter reading contradicts other readings. Discard it and enter the current one.',
  },
};
