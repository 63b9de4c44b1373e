export default {
  refusals: {
    duplicateSerial: 'A machine with the serial {{serial}} already exists.',
    ownerIsFixed: 'A machine that has a customer cannot be given to another.',
    machineArchived: 'This machine is no longer in service.',
    claimDecided: 'This registration has already been decided.',
  },
  validation: {},
};
