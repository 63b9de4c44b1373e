export default {
  title: 'Work order',
  kind: 'Type',
  dueAt: 'Due',
  doneDate: 'Done on',
  overdue: 'Overdue',
  assignee: 'Technician',
  signedBy: 'Signed off by',
  assign: 'Assign',
  changeStatus: 'Change status',
  shareReport: 'Share service report',
  visibleToCustomer: 'The machine’s owner can read this.',
  checklist: 'Checklist',
  noChecklist: 'This work order has no checklist',
  related: 'Related',
  link: {
    plan: 'Maintenance plan',
    alarm: 'Alarm',
    ticket: 'Ticket',
    machine: 'Machine',
  },
  type: {
    preventive: 'Preventive',
    corrective: 'Corrective',
    predictive: 'Predictive',
  },
  status: {
    planned: 'Planned',
    in_progress: 'In progress',
    done: 'Done',
    cancelled: 'Cancelled',
  },
  transition: {
    start: 'Start work',
    signOff: 'Sign off',
    cancel: 'Cancel work order',
    reopen: 'Reopen',
  },
  items: {
    progress: '{{checked}} of {{total}} done',
    checked: 'Done',
    unchecked: 'Not done',
  },
  time: {
    tile: 'Time',
    title: 'Time spent',
    message: 'Enter the total for this work order.',
    hours: 'Hours',
    minutes: 'Minutes',
  },
  parts: {
    tile: 'Parts',
    title: 'Parts used',
    add: 'Add part',
    order: 'Order parts',
    empty: 'No parts used',
    stockHint:
      'Stock is reduced at sign-off. Parts ordered for this work order are not deducted again.',
    quantity: 'Quantity',
    quantityError: 'Enter a whole number from 1 to {{limit}}.',
  },
  photos: {
    title: 'Photos',
    add: 'Add photos or files',
    empty: 'No photos',
    removeTitle: 'Delete this file?',
  },
  schedule: {
    title: 'When it is due',
    fixed: 'This work order keeps its own date. The plan gives:',
  },
  reschedule: {
    title: 'Reschedule',
    planMessage: 'The plan will no longer move this work order.',
  },
  cancel: {
    title: 'Cancel this work order?',
    planMessage:
      'The plan continues. Its next work order is counted from today.',
    reason: 'Reason for cancelling',
    keep: 'Keep it',
  },
  signOff: {
    title: 'Sign off this work',
    message: 'It is recorded in your name and cannot be changed afterwards.',
    uncheckedReason: 'Reason for unchecked items',
    uncheckedCount_one: '{{count}} checklist item is not done.',
    uncheckedCount_other: '{{count}} checklist items are not done.',
    notes: 'Notes',
  },
  form: {
    new: 'New work order',
    create: 'Create work order',
    work: 'The work',
    title: 'Title',
    checklistHint: 'One item on each line.',
  },
  unsent: {
    count_one: '{{count}} change is saved on this device and not sent yet.',
    count_other: '{{count}} changes are saved on this device and not sent yet.',
    refused: 'Maintenance that you recorded on this device was not accepted.',
    review: 'Review',
    discardTitle: 'Discard what was not sent?',
    discardMessage_one: '{{count}} change will be deleted from this device.',
    discardMessage_other: '{{count}} changes will be deleted from this device.',
  },
  validation: {
    timeSpentTooLong: 'Enter at most 1,000 hours.',
  },
  refusals: {
    workOrderDone: 'This work order has already been signed off.',
    workOrderNotDone:
      'The report is available once the sign-off has been sent.',
    workOrderCancelled:
      'This work order has been cancelled. Reopen it from its status, then try again.',
    uncheckedReasonRequired:
      'Some checklist items are not done. Sign off again and give a reason.',
    tooManyWorkOrderParts:
      'A work order holds at most {{limit}} different parts.',
    tooManyWorkOrderFiles:
      'A work order holds at most {{limit}} photos and files.',
  },
};
