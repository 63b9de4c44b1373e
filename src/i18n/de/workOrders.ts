import type english from '@i18n/en/workOrders';

const strings: typeof english = {
  title: 'Arbeitsauftrag',
  kind: 'Art',
  dueAt: 'Fällig',
  doneDate: 'Erledigt am',
  overdue: 'Überfällig',
  assignee: 'Techniker',
  signedBy: 'Abgezeichnet von',
  assign: 'Zuweisen',
  changeStatus: 'Status ändern',
  shareReport: 'Servicebericht teilen',
  visibleToCustomer: 'Der Betreiber der Maschine kann dies lesen.',
  checklist: 'Checkliste',
  noChecklist: 'Dieser Arbeitsauftrag hat keine Checkliste',
  related: 'Zugehörig',
  link: {
    plan: 'Wartungsplan',
    alarm: 'Alarm',
    ticket: 'Ticket',
    machine: 'Maschine',
  },
  type: {
    preventive: 'Vorbeugend',
    corrective: 'Instandsetzung',
    predictive: 'Vorausschauend',
  },
  status: {
    planned: 'Geplant',
    in_progress: 'In Arbeit',
    done: 'Erledigt',
    cancelled: 'Storniert',
  },
  transition: {
    start: 'Beginnen',
    signOff: 'Abzeichnen',
    cancel: 'Auftrag stornieren',
    reopen: 'Wieder öffnen',
  },
  items: {
    progress: '{{checked}} von {{total}} erledigt',
    checked: 'Erledigt',
    unchecked: 'Nicht erledigt',
  },
  time: {
    tile: 'Zeit',
    title: 'Zeitaufwand',
    message: 'Geben Sie die Gesamtzeit für diesen Auftrag ein.',
    hours: 'Stunden',
    minutes: 'Minuten',
  },
  parts: {
    tile: 'Ersatzteile',
    title: 'Verbaute Teile',
    add: 'Teil hinzufügen',
    order: 'Teile bestellen',
    empty: 'Keine Teile verbaut',
    stockHint:
      'Der Bestand sinkt beim Abzeichnen. Für diesen Auftrag bestellte Teile werden nicht erneut abgebucht.',
    quantity: 'Menge',
    quantityError: 'Geben Sie eine ganze Zahl von 1 bis {{limit}} ein.',
  },
  photos: {
    title: 'Fotos',
    add: 'Fotos oder Dateien hinzufügen',
    empty: 'Keine Fotos',
    removeTitle: 'Diese Datei löschen?',
  },
  schedule: {
    title: 'Fälligkeit',
    fixed: 'Dieser Auftrag behält sein eigenes Datum. Der Plan ergibt:',
  },
  reschedule: {
    title: 'Verschieben',
    planMessage: 'Der Plan verschiebt diesen Auftrag danach nicht mehr.',
  },
  cancel: {
    title: 'Diesen Auftrag stornieren?',
    planMessage:
      'Der Plan läuft weiter. Sein nächster Auftrag wird ab heute gerechnet.',
    reason: 'Grund der Stornierung',
    keep: 'Behalten',
  },
  signOff: {
    title: 'Arbeit abzeichnen',
    message:
      'Sie wird unter Ihrem Namen erfasst und lässt sich danach nicht mehr ändern.',
    uncheckedReason: 'Grund für offene Punkte',
    uncheckedCount_one: '{{count}} Punkt der Checkliste ist nicht erledigt.',
    uncheckedCount_other:
      '{{count}} Punkte der Checkliste sind nicht erledigt.',
    notes: 'Anmerkungen',
  },
  form: {
    new: 'Neuer Auftrag',
    create: 'Auftrag anlegen',
    work: 'Die Arbeit',
    title: 'Titel',
    checklistHint: 'Ein Punkt pro Zeile.',
  },
  unsent: {
    count_one:
      '{{count}} Änderung ist auf diesem Gerät gespeichert und noch nicht gesendet.',
    count_other:
      '{{count}} Änderungen sind auf diesem Gerät gespeichert und noch nicht gesendet.',
    refused: 'Auf diesem Gerät erfasste Wartungsdaten wurden nicht angenommen.',
    review: 'Prüfen',
    discardTitle: 'Nicht Gesendetes verwerfen?',
    discardMessage_one: '{{count}} Änderung wird von diesem Gerät gelöscht.',
    discardMessage_other:
      '{{count}} Änderungen werden von diesem Gerät gelöscht.',
  },
  validation: {
    timeSpentTooLong: 'Geben Sie höchstens 1.000 Stunden ein.',
  },
  refusals: {
    workOrderDone: 'Dieser Auftrag wurde bereits abgezeichnet.',
    workOrderNotDone:
      'Der Bericht ist verfügbar, sobald die Abzeichnung gesendet wurde.',
    workOrderCancelled:
      'Dieser Auftrag wurde storniert. Öffnen Sie ihn über seinen Status wieder und versuchen Sie es erneut.',
    uncheckedReasonRequired:
      'Punkte der Checkliste sind offen. Zeichnen Sie erneut ab und nennen Sie einen Grund.',
    tooManyWorkOrderParts:
      'Ein Auftrag enthält höchstens {{limit}} verschiedene Teile.',
    tooManyWorkOrderFiles:
      'Ein Auftrag enthält höchstens {{limit}} Fotos und Dateien.',
  },
};

export default strings;
