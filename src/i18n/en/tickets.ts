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
