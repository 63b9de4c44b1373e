import ticketRefusals from './ticketRefusals';

export default {
  ...ticketRefusals,
  unassigned: 'Unassigned',
  queue: {
    mine: 'Mine',
    unassigned: 'Unassigned',
    atRisk: 'At risk',
    waiting: 'Waiting',
    open: 'All open',
    finished: 'Finished',
  },
  list: {
    title: 'Tickets',
    queues: 'Queues',
    waitingForYou: 'Waiting for you',
    savedReplies: 'Saved replies',
    search: 'Search tickets',
    searchPlaceholder: 'Number, serial or words',
    searchedCache:
      'You are offline, so only the tickets saved on this device were searched.',
    order: {
      deadline: 'Next deadline first',
      finished: 'Last finished first',
      search: 'From all queues, newest first',
    },
    noneOpen: {
      title: 'Choose a ticket',
      message: 'It opens here, beside the list.',
    },
    showAllOpen: 'Show all open',
  },
  empty: {
    mine: {
      title: 'Nothing assigned to you',
      message: 'Take the next ticket from the open ones.',
    },
    unassigned: {
      title: 'Nothing unassigned',
      message: 'New tickets wait here until someone takes them.',
    },
    atRisk: {
      title: 'No deadline at risk',
      message: 'A ticket shows here once 80% of its time is used.',
    },
    waiting: {
      title: 'Nothing is waiting',
      message:
        'A ticket shows here while the service team waits for an answer.',
    },
    open: {
      title: 'No open tickets',
      message: 'Open one when a machine needs attention.',
    },
    finished: {
      title: 'Nothing finished yet',
      message: 'Resolved and closed tickets are kept here.',
    },
    filtered: {
      title: 'No ticket fits these filters',
      message: 'Remove a filter to see more.',
    },
    search: {
      title: 'No ticket found',
      message: 'Try its number, the serial or fewer words.',
    },
  },
  filter: {
    title: 'Filters',
    status: 'Status',
    priority: 'Priority',
    machineId: 'Machine',
    customerId: 'Customer',
    assigneeId: 'Assignee',
    any: 'Any',
    show: 'Show tickets',
    clear: 'Clear filters',
    remove: 'Remove the filter {{name}}',
  },
  assign: {
    title: 'Assign to',
    me: '{{name}} (you)',
    select: 'Select',
    selectAll: 'Select all',
    selectNone: 'Select none',
    selected: '{{count}} selected',
    action: 'Assign',
    limit: 'You can assign up to {{limit}} tickets at once.',
    assigned_one: '{{count}} ticket is now assigned to {{name}}.',
    assigned_other: '{{count}} tickets are now assigned to {{name}}.',
    released_one: '{{count}} ticket is now unassigned.',
    released_other: '{{count}} tickets are now unassigned.',
    skipped_one: '{{count}} closed ticket was left as it is.',
    skipped_other: '{{count}} closed tickets were left as they are.',
  },
  form: {
    new: 'New ticket',
    edit: 'Edit unsent ticket',
    heading: 'What is wrong?',
    title: 'Title',
    titlePlaceholder: 'The problem in a few words',
    description: 'Description',
    descriptionPlaceholder: 'What happened, since when, and any error code',
    priority: 'Priority',
    priorityHint: {
      low: 'A question or a wish. The machine runs.',
      normal: 'Something is wrong, but work goes on.',
      high: 'Output or quality is suffering.',
      critical: 'The machine is down or unsafe.',
    },
    channel: 'Channel',
    requester: 'Reported by',
    ownRequest: 'Myself',
    requesterHint: 'This person is told of replies.',
    attachments: 'Photos and files',
    chooseMachine: 'Choose the machine.',
    send: 'Send ticket',
    sendsLater:
      'You are offline. The ticket is saved on this device and goes out when you are back online.',
    draftRestored: 'This is the draft you left here.',
    discardDraft: 'Discard draft',
    alreadyOpen_one: 'This machine already has an open ticket',
    alreadyOpen_other: 'This machine already has open tickets',
    alreadyOpenHint: 'If it is the same problem, write there.',
    allOpen: 'Show all',
  },
  card: {
    unread: 'Unread',
    unnumbered: 'New ticket',
    redactedTitle: 'Title redacted',
  },
  outbox: {
    waiting: 'Not sent yet. It goes out when you are back online.',
    sending: 'Not sent yet. Sending…',
    sent: 'Sent',
    refused: 'Not sent',
    sendAgain: 'Send again',
    discardTitle: 'Discard what you wrote?',
    discardMessage:
      'It has not been sent, and will be deleted from this device.',
    discardWithMessages_one:
      'This ticket and the message you added to it will be deleted from this device.',
    discardWithMessages_other:
      'This ticket and the {{count}} messages you added to it will be deleted from this device.',
  },
};
