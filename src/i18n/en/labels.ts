export default {
  title: 'Print labels',
  fromImport: 'Machines that this import added',
  create: 'Create PDF',
  createNext: 'Create the next PDF',
  created_one: 'The PDF has {{labels}} label',
  created_other: 'The PDF has {{labels}} labels',
  printHint: 'Print it at actual size (100%), not “fit to page”.',
  continues:
    'Print it at actual size (100%). The next PDF starts at {{serial}}.',
  selection: {
    title: 'Machines',
    hint: 'One QR label each, up to {{sheets}} sheets per PDF',
    allMachines: 'All machines',
    allModels: 'All models',
    allCustomers: 'All customers',
  },
  stock: {
    title: 'Label sheet',
    format: 'Size',
    detail: '{{labels}} per sheet, like Avery {{code}}',
    firstLabel: 'Start at',
    firstLabelHint: 'For a sheet that is partly used.',
    position: 'Row {{row}}, column {{column}}',
  },
  lookup: {
    code: 'QR label',
    unknown:
      'This label does not belong to a machine in your account. Try its serial number instead.',
  },
  refusals: {
    noMachinesToLabel: 'No machine in service matches this selection.',
  },
};
