export default {
  title: 'Imports',
  add: 'New import',
  start: 'Start import',
  empty: 'No recent imports',
  emptyHint: 'Bring in your machines or parts from a spreadsheet.',
  retention: 'A report is kept for {{days}} days. What was imported stays.',
  line: 'Line {{line}}',
  kind: {
    machines: 'Machines',
    parts: 'Parts',
  },
  formTitle: {
    machines: 'Import machines',
    parts: 'Import parts',
  },
  state: {
    running: 'Running',
    stopped: 'Stopped',
    failed: 'Interrupted',
    done: 'Finished',
  },
  counts: {
    added: 'New',
    existing: 'Already registered',
    rejected: 'Rejected',
    summary: 'New: {{added}} · Rejected: {{rejected}}',
  },
  file: {
    title: 'File',
    limits: 'CSV or xlsx, up to {{megabytes}} MB and {{rows}} lines',
    kind: 'The file lists',
    hint: {
      machines:
        'One machine per line, with its serial number and model. Customer, install date and site are optional. New models and customers are added for you.',
      parts:
        'One part per line, with its number and name. Price, currency and opening stock are optional.',
    },
    choose: 'Choose a file',
    chooseOther: 'Choose another file',
    uploading: 'Uploading the file',
  },
  columns: {
    title: 'Columns',
    hint: 'Check which column holds what.',
    sheet: 'Sheet',
    header: 'Header',
    noHeader: 'No header',
    unnamed: 'Column {{number}}',
    unmapped: 'Do not import',
    sample: 'For example: {{sample}}',
    required: 'Choose a column.',
  },
  questions: {
    title: 'Please confirm',
    hint: 'Your answer applies to the whole file.',
    dateOrder: 'Which date is “{{text}}” on line {{line}}?',
    decimalMark: 'How much is “{{text}}” on line {{line}}?',
    about: 'About {{number}}',
    currency: 'In which currency is “{{text}}” on line {{line}}?',
  },
  preview: {
    title: 'Preview',
    hint: 'What you already have is never changed.',
    loading: 'Reading the file…',
    offline: 'The preview will load when you are back online.',
    uncompared:
      'Lines not yet compared with your records, and counted as new: {{lines}}',
    stock: '{{stock}} in stock',
  },
  rejected: {
    title: 'Rejected lines',
    previewHint:
      'These are skipped. After the import, you get all of them as a file to correct.',
    hint: 'Save them as a file, correct it and import it.',
    export: 'Save rejected lines',
  },
  run: {
    title: 'Import',
    notStarted: 'No line is done yet',
    progress: '{{processed}} of {{total}} lines',
    runningHint: 'You can close the app. The import carries on.',
    stoppedHint: 'What was imported stays. Continuing adds only the rest.',
    stop: 'Stop',
    resume: 'Continue',
    open: {
      machines: 'Show machines',
      parts: 'Show parts',
    },
  },
  refusals: {
    importUnreadable:
      'This file cannot be read as a table. Save it as xlsx or CSV, without a password.',
    importUnclosedQuote:
      'A quotation mark on line {{line}} is never closed. Correct it and choose the file again.',
    importUnpackedTooLarge:
      'This workbook unpacks to more than {{megabytes}} MB. Save only the sheet that you need.',
    importTooManyRows:
      'This file has more than {{limit}} lines. Split it into several files.',
    importTooManyColumns:
      'This file has more than {{limit}} columns. Remove those that you do not need.',
    importNoRows: 'This file contains no data.',
    importIncomplete:
      'A required column or answer is missing. Start a new import.',
    importInterrupted: 'The import was interrupted before its end.',
  },
};
