export default {
  title: 'History',
  entry: 'Entry\u00a0{{seq}}',
  staffOnly: 'Staff only',
  filter: {
    all: 'All',
    byKind: 'Kind of entry',
    byDate: 'Filter by date',
    lastDays: 'Last {{days}} days',
    from: 'From',
    to: 'To',
    reversed: 'Choose a day on or after the first one.',
    apply: 'Show entries',
    since: 'From {{date}}',
    until: 'Up to {{date}}',
    remove: 'Remove filter: {{name}}',
    clear: 'Show all entries',
    noMatches: 'No entries match',
    noMatchesHint: 'Choose another kind or other dates.',
  },
  verify: {
    action: 'Verify',
    running: 'Checking every entry…',
    incomplete: 'The check could not finish',
    intact: 'The history is intact',
    failed: 'The check failed',
    checked_one: 'Its one entry matches its hash.',
    checked_other:
      'All {{count, number}} entries match their hashes, in order and without a gap.',
    matchesDevice:
      'It agrees with what this device saw before, up to entry {{seq}}.',
    matchesHash:
      'Your hash is that of entry {{seq}}. Nothing up to that entry has been rewritten.',
    withheld_one:
      '1 entry is not shared with you. Only its place in the history was checked.',
    withheld_other:
      '{{count, number}} entries are not shared with you. Only their place in the history was checked.',
    redacted_one: '1 entry has a recorded redaction.',
    redacted_other: '{{count, number}} entries have a recorded redaction.',
    headHash: 'Hash of entry {{seq}}',
    differsFromDevice:
      'An entry that this device saw before is gone. The history was cut short or rewritten.',
    failureAdvice:
      'Export the history as JSON and keep it with your earlier exports and resolution mails. Then tell whoever runs Serialwright for you.',
    compareEarlier: 'Compare with an earlier hash',
    hashLabel: 'Hash from a mail or an export',
    compare: 'Compare',
  },
  export: {
    action: 'Export',
    title: 'Export the history',
    pdf: 'Service record (PDF)',
    pdfHint: 'To read, print or pass on.',
    pdfRangeHint: 'To read, print or pass on. Only the chosen dates.',
    json: 'Verifiable file (JSON)',
    jsonHint: 'The whole history, as evidence that anyone can check.',
    includeInternal: 'Include internal entries',
    includeInternalHint: 'Leave this off for a file that goes to the customer.',
    done: '{{name}} was created.',
    doneButFailed: 'Exported, but the check failed',
  },
  refusals: {
    historyTooLong:
      'An export holds up to {{eventCount, number}} entries and {{textLength, number}} characters, and this history is longer. You can still verify it.',
    serviceRecordTooLong:
      'This is too much for one PDF, which holds up to {{eventCount, number}} entries, or fewer long ones. Filter by date first, or export as JSON.',
  },
  validation: {
    hash: 'A hash has 64 characters: digits and the letters a to f.',
  },
};
