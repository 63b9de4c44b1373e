export default {
  noCustomer: 'No customer yet',
  state: {
    claimed: 'Awaiting confirmation',
    archived: 'Archived',
    rejected: 'Registration rejected',
  },
  picker: {
    machine: { label: 'Machine', search: 'Search by serial' },
    model: { label: 'Model', search: 'Search models' },
    customer: { label: 'Customer', search: 'Search customers' },
    models: 'Models',
    none: 'None',
    searchOrAdd: 'Search or add a name',
    add: 'Add “{{name}}”',
    addFirst: 'Type a name to add the first one.',
    noMatch: 'Nothing starts with “{{name}}”.',
  },
  add: 'Add machine',
  register: 'Register machine',
  edit: 'Edit machine',
  field: {
    serial: 'Serial number',
    customer: 'Customer',
    site: 'Site',
    operatingHours: 'Operating hours',
    installDate: 'Install date',
    position: 'GPS position',
  },
  scanner: {
    title: 'Scan a machine',
    starting: 'Starting the camera…',
    ready: 'Point at the code on the machine’s plate',
    denied: {
      title: 'Camera access is off',
      message: 'Type the serial below, or allow the camera in your settings.',
    },
    unavailable: {
      title: 'No camera available',
      message: 'Type the serial from the machine’s plate below.',
    },
    openSettings: 'Open settings',
    torchOn: 'Turn the torch on',
    torchOff: 'Turn the torch off',
    typeIt: 'Type it from the plate',
    find: 'Find machine',
    scanAgain: 'Scan again',
  },
  lookup: {
    loading: 'Looking up {{serial}}…',
    notASerial:
      'That is not a serial number. Type the serial as it is printed on the plate.',
    unknownTitle: 'No machine found for {{serial}}',
    unknown: 'Check the serial, or register this machine.',
    unknownAskAdmin: 'Check the serial, or ask an admin to add this machine.',
    offlineTitle: '{{serial}} is not saved on this device',
    offline: 'It will be looked up as soon as you are back online.',
    error: '{{serial}} could not be looked up.',
  },
  list: {
    title: 'Machines',
    group: {
      inService: 'In service',
      claims: 'Pending',
      archived: 'Archived',
    },
    filter: 'Filter',
    clearFilters: 'Clear filters',
    all: 'All',
    empty: {
      title: 'No machines yet',
      admin:
        'Add your first machine. Its tickets, manuals and history are all tied to its serial number.',
      agent:
        'Machines appear here once an admin adds them or a customer registers one.',
      customer:
        'Register a machine by its serial number to open tickets and read its manuals.',
    },
    claims: {
      title: 'Nothing to confirm',
      message:
        'Machines that customers register wait here until the manufacturer confirms them.',
    },
    archived: {
      title: 'No archived machines',
      message: 'Deleted machines that have a history are kept here.',
    },
    noMatch: {
      title: 'No machine matches',
      message:
        'Type the serial from its first character, and check the other lists.',
    },
    labels: 'Print labels',
  },
  form: {
    title: 'Machine details',
    hint: {
      add: 'Only the serial and model are needed.',
      register:
        'You can open tickets at once. Manuals follow when the manufacturer confirms.',
      edit: 'Each change is recorded in the history.',
    },
    serialPlaceholder: 'As printed on the plate',
    sitePlaceholder: 'Plant, hall or line',
    customerHint: 'Until it has a customer, only your staff see it.',
    claimRefused:
      'This serial could not be registered. Check it against the plate, or contact the manufacturer.',
  },
  remove: {
    action: 'Delete machine',
    title: 'Delete {{serial}}?',
    message:
      'A machine with a history is archived: its tickets and history stay, and you can restore it. One without is deleted for good.',
  },
  detail: {
    title: 'Machine',
    ask: 'Ask the manual',
    newTicket: 'New ticket',
    tabs: 'About this machine',
    tab: {
      tickets: 'Tickets',
      maintenance: 'Maintenance',
      manuals: 'Manuals',
      parts: 'Parts',
      history: 'History',
    },
    parts: {
      title: 'No orders yet',
      message: 'Orders for this machine appear here.',
    },
    maintenance: {
      title: 'No work orders yet',
      message: 'Planned and completed maintenance appears here.',
    },
    tickets: {
      title: 'No tickets yet',
      message: 'If something is wrong with this machine, open a ticket.',
    },
    manuals: {
      title: 'No manuals yet',
      message:
        'Manuals appear here once the manufacturer adds them for this model.',
    },
    history: {
      title: 'No history yet',
      message: 'Everything that happens to this machine is recorded here.',
    },
    uploadHint: 'One upload serves the whole model.',
    manualsLocked: 'Manuals are not available',
    documents: 'All documents',
    articles: 'Knowledge base',
    fullHistory: 'Filter, verify and export',
  },
  standing: {
    toConfirm:
      '{{customer}} registered this machine. Confirm it to give them its manuals.',
    claimed:
      'You can open tickets now. The manuals follow once the manufacturer confirms this machine.',
    archived:
      'This machine is out of service. Its tickets and history are kept.',
    rejected:
      'This registration was not confirmed, so the serial is free again.',
    confirm: 'Confirm',
    reject: 'Reject',
    restore: 'Restore machine',
    confirmAfterAll: 'Confirm after all',
  },
  refusals: {
    duplicateSerial: 'A machine with the serial {{serial}} already exists.',
    ownerIsFixed:
      'An admin changes it with “Change customer” in the machine’s menu.',
    machineArchived: 'This machine is no longer in service.',
    claimDecided: 'This registration has already been decided.',
    machineHasOpenTicket: 'Ticket {{ticket}} is still open. Resolve it first.',
    claimPending: 'Confirm or reject this machine’s registration first.',
    previousCustomer: 'This belongs to the machine’s previous customer.',
    transferDateInFuture: 'The date cannot be in the future.',
  },
  validation: {
    sameCustomer: 'The machine already belongs to this customer.',
  },
  menu: {
    invite: 'Invite this customer',
    transfer: 'Change customer',
    label: 'Print label',
  },
  transfer: {
    reason: 'Reason',
    reasonLabel: {
      resale: 'Resold',
      takeBack: 'Taken back',
      correction: 'Wrong customer',
    },
    reasonHint: {
      resale: 'The service plan ends and the site is cleared.',
      takeBack:
        'Only your staff will see the machine. The service plan ends and the site is cleared.',
      correction:
        'The customer was entered by mistake. The service plan and site stay.',
    },
    newCustomer: 'New customer',
    date: 'Date',
    dateHint: 'For the history. Access changes as soon as you confirm.',
    effects:
      'Tickets, orders, chats and sensor data of {{customer}} are never shown to the next customer. Maintenance plans, work orders and manuals go with the machine.',
    openTickets_one: '{{count}} ticket is still open. Resolve it first.',
    openTickets_other: '{{count}} tickets are still open. Resolve them first.',
    showTickets: 'Show tickets',
    confirmTitle: 'Give it to {{customer}}?',
    confirmNoCustomerTitle: 'Leave it without a customer?',
    confirmMessage:
      '{{customer}} loses access to {{serial}} at once. Its resolved tickets are closed and its active alarms end.',
    noCustomerHint: 'Edit the machine to give it one.',
  },
  position: {
    locate: 'Use my location',
    remove: 'Remove position',
    denied:
      'Location access is off. You can save the machine without a position.',
    unavailable:
      'No position was found. Switch location on and try again, or save without it.',
  },
};
