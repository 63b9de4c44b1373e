export default {
  title: 'Triage',
  tabs: 'Requests to show',
  tab: {
    waiting: 'Waiting',
    dismissed: 'Dismissed',
  },
  waitingCount_one: '{{count}} request in triage',
  waitingCount_other: '{{count}} requests in triage',
  noSubject: '(No subject)',
  noSender: 'No sender',
  becomesContact: '{{address}} becomes a contact of {{customer}}.',
  empty: {
    waiting: {
      title: 'Nothing to sort',
      message:
        'Mail from unknown senders, and requests that name no machine, wait here.',
    },
    dismissed: {
      title: 'Nothing dismissed',
      message:
        'Dismissed requests and automatic mail stay here for {{days}} days.',
    },
  },
  reason: {
    unknownSender: {
      label: 'Unknown sender',
      message:
        'No user or contact has this address. Check who is writing before you open a ticket.',
    },
    staffSender: {
      label: 'From a colleague',
      message:
        'Mail never counts as a reply from the service team. Open a ticket for the customer, or add it to one as a note.',
    },
    unverifiedSender: {
      label: 'Sender not verified',
      message:
        'Your mail server reports that the sender’s address may be forged.',
    },
    otherCustomer: {
      label: 'Another customer’s ticket',
      message:
        'This mail answers a ticket that does not belong to the sender’s company.',
    },
    noMachine: {
      label: 'No machine named',
      message:
        'The mail names none of this customer’s serial numbers. Choose the machine.',
    },
    severalMachines: {
      label: 'Several machines named',
      message:
        'The mail names more than one serial number. Choose the machine.',
    },
    machineUnavailable: {
      label: 'Machine not in service',
      message:
        'The machine is archived or no longer this customer’s. Restore it, or choose another.',
    },
    automatic: {
      label: 'Automatic mail',
      message:
        'A program sent this mail, so it opened no ticket and got no answer.',
    },
    rateLimited: {
      label: 'Too many mails',
      message: 'This sender wrote unusually often within an hour.',
    },
    tooLarge: {
      label: 'Too large',
      message:
        'The mail is larger than {{megabytes}} MB. Its attachments are only in the mailbox.',
    },
    unreadable: {
      label: 'Unreadable',
      message: 'The mail could not be read. Open it in a mail program.',
    },
    refused: {
      label: 'Could not be added',
      message:
        'The ticket or machine could not take this mail. Open a new ticket, or choose another.',
    },
  },
  item: {
    title: 'Request',
    from: 'From',
    arrived: 'Arrived',
    dismiss: 'Dismiss',
    restore: 'Return to triage',
    dismissed: 'Dismissed. It is deleted after {{days}} days.',
  },
  convert: {
    title: 'New ticket',
    hint: 'Its deadlines count from the arrival of the request.',
    submit: 'Open ticket',
  },
  join: {
    title: 'Add to a ticket',
    titleFor: 'Add to ticket {{ticket}}',
    another: 'Add to another ticket',
    confirm: 'Add',
    asNote: 'As an internal note',
    asNoteHint: 'Otherwise it counts as a message from the customer.',
    onlyAsNote: 'The sender does not work for this ticket’s customer.',
  },
  filed: {
    title: 'This request is in a ticket now',
    open: 'Show the ticket',
  },
  diverted: {
    waiting: {
      label: 'Being reviewed',
      message:
        'The service team has this. They first check which machine it belongs to, as this one is not in service.',
    },
    dismissed: {
      label: 'Closed',
      message:
        'The service team opened no ticket for this. Please contact them if you still need help.',
    },
    open: 'Open in triage',
  },
  refusals: {
    alreadyTriaged: 'A colleague has already put this request into a ticket.',
    senderNotOfCustomer:
      'The sender does not work for this customer. Choose who reported it, or add it to a ticket as a note.',
  },
};
