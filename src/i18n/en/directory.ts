export default {
  name: 'Name',
  related: 'Go to',
  emptyHint: 'Add one here, or import your machines.',
  deleteTitle: 'Delete {{name}}?',
  deleteMessage:
    'This works only while nothing refers to it, and cannot be undone.',
  model: {
    many: 'Models',
    add: 'New model',
    edit: 'Rename model',
    delete: 'Delete model',
    empty: 'No models yet',
  },
  customer: {
    many: 'Customers',
    add: 'New customer',
    edit: 'Edit customer',
    delete: 'Delete customer',
    empty: 'No customers yet',
    erpRef: 'ERP number',
    erpRefHint: 'This customer’s number in your ERP or CRM.',
  },
  refusals: {
    nameTaken: 'The name {{name}} is already in use.',
    modelInUse:
      'Machines (archived ones too), manuals or other records still use this model.',
    customerInUse:
      'This customer still has machines (archived ones too), people, tickets or other records.',
    deletionDuringImport:
      'An import is running. Try again when it has finished.',
  },
};
