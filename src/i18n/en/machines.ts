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
  refusals: {
    duplicateSerial: 'A machine with the serial {{serial}} already exists.',
    ownerIsFixed: 'A machine that has a customer cannot be given to another.',
    machineArchived: 'This machine is no longer in service.',
    claimDecided: 'This registration has already been decided.',
  },
  validation: {},
};
