export default {
  title: 'Privacy',
  export: {
    user: {
      title: 'My data',
      hint: 'Your account, and the tickets, messages, questions, orders and files that came from you.',
      action: 'Export my data',
    },
    organization: {
      title: 'Whole organisation',
      hint: 'All machines, tickets, histories, settings and files, without passwords or keys.',
      action: 'Export everything',
    },
    again: 'Make a new export',
    running:
      'The export is being prepared. You can leave this screen and come back.',
    failed:
      'The export was interrupted several times and could not be completed. Make a new one.',
    ready: 'The export of {{time}} is ready. It is kept until {{date}}.',
    save: 'Save ZIP file ({{size}})',
    saveVolume: 'File {{number}} of {{total}} ({{size}})',
  },
  deletion: {
    title: 'Delete my account',
    hint: 'Your name, contact details and sign-in are erased. The machines’ tickets and history stay.',
    action: 'Request deletion',
    confirmTitle: 'Request deletion?',
    confirmMessage:
      'An admin confirms it within {{days}} days. Until then you can withdraw the request. Save your data and certificates first.',
    confirm: 'Request',
    pending:
      'You have requested deletion. An admin has until {{date}} to confirm it.',
    withdraw: 'Withdraw the request',
  },
  organization: {
    title: 'Delete the organisation',
    hint: 'After {{days}} days, every account, machine, ticket and file is deleted for good, your own account included.',
    action: 'Schedule deletion',
    message:
      'Staff and customers see a notice at once. Any admin can cancel for {{days}} days. To confirm, type “{{name}}”.',
    scheduled:
      'This organisation will be deleted on {{time}}, with your account and all its data. Export what you need first.',
    cancel: 'Keep the organisation',
  },
  ownAccount: {
    title: 'Delete your account?',
    message:
      'Your contact details and sign-in are erased at once. You can sign up again later.',
    action: 'Delete',
  },
  deleted: {
    title: 'Your account has been deleted',
    message:
      'Your personal data has been erased. Sign out to clear this device too.',
  },
  requests: {
    title: 'Deletion requests',
    open: 'Open',
    erased: 'Erased',
    waiting_one: '{{count}} deletion request',
    waiting_other: '{{count}} deletion requests',
    due: 'Due by {{date}}',
    overdue: 'Overdue since {{date}}',
    empty: 'No open requests',
    emptyHint:
      'When someone asks to have their account deleted, you have {{days}} days to confirm it here.',
  },
  log: {
    empty: 'Nobody has been erased',
    emptyHint: 'Each erasure is recorded here, without the person’s name.',
    running: 'Erasing…',
    completed: 'Erased on {{date}}',
    requested: 'Requested on {{date}}',
    confirmedBy: 'Confirmed by {{name}}',
  },
  erasure: {
    title: 'Erase personal data',
    erased: 'What is erased',
    erasedDetails:
      'Name, e-mail address, phone numbers and sign-in. Also their manual chats, courses and certificates, on-call shifts, original e-mails, call transcripts and recordings.',
    kept: 'What stays',
    keptDetails:
      'Tickets, messages, attachments, work orders, orders and the machines’ history. Their author is no longer named.',
    typedText: 'Also erase from written texts',
    typedTextHint:
      'Replaces the full name, address and numbers in signatures, messages and notes with […]. The history then shows those texts as redacted.',
    action: 'Erase',
    confirmTitle: 'Erase this person’s data?',
    confirmMessage: 'This cannot be undone.',
  },
  refusals: {
    deletionNotRequested:
      'This person has no open deletion request. To erase them anyway, deactivate them first.',
    wrongOrganizationName: 'That is not the name of this organisation.',
    organizationDeletionStarted:
      'The deletion has begun and can no longer be cancelled.',
    tooManyExports: 'You can make {{limit}} exports a day. Try again tomorrow.',
  },
};
