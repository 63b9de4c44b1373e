import type english from '@i18n/en/machines';

const strings: typeof english = {
  noCustomer: 'Noch kein Kunde',
  state: {
    claimed: 'Noch unbestätigt',
    archived: 'Archiviert',
    rejected: 'Registrierung abgelehnt',
  },
  picker: {
    machine: { label: 'Maschine', search: 'Seriennr. suchen' },
    model: { label: 'Modell', search: 'Modell suchen' },
    customer: { label: 'Kunde', search: 'Kunden suchen' },
    models: 'Modelle',
    none: 'Keine Auswahl',
    searchOrAdd: 'Suchen oder anlegen',
    add: '„{{name}}“ anlegen',
    addFirst: 'Geben Sie einen Namen ein, um ihn anzulegen.',
    noMatch: 'Nichts beginnt mit „{{name}}“.',
  },
  add: 'Maschine anlegen',
  register: 'Maschine registrieren',
  edit: 'Maschine bearbeiten',
  field: {
    serial: 'Seriennummer',
    customer: 'Kunde',
    site: 'Standort',
    operatingHours: 'Betriebsstunden',
    installDate: 'Installiert am',
  },
  scanner: {
    title: 'Maschine scannen',
    starting: 'Kamera wird gestartet…',
    ready: 'Auf den Code am Typenschild richten',
    denied: {
      title: 'Kein Zugriff auf die Kamera',
      message:
        'Geben Sie die Seriennummer unten ein oder erlauben Sie die Kamera in den Einstellungen.',
    },
    unavailable: {
      title: 'Keine Kamera verfügbar',
      message: 'Geben Sie unten die Seriennummer vom Typenschild ein.',
    },
    openSettings: 'Einstellungen öffnen',
    torchOn: 'Licht einschalten',
    torchOff: 'Licht ausschalten',
    typeIt: 'Vom Schild abtippen',
    find: 'Maschine suchen',
    scanAgain: 'Erneut scannen',
  },
  lookup: {
    loading: '{{serial}} wird gesucht…',
    notASerial:
      'Das ist keine Seriennummer. Geben Sie sie so ein, wie sie auf dem Typenschild steht.',
    unknownTitle: 'Keine Maschine zu {{serial}} gefunden',
    unknown: 'Prüfen Sie die Seriennummer oder registrieren Sie die Maschine.',
    unknownAskAdmin:
      'Prüfen Sie die Seriennummer oder bitten Sie einen Admin, die Maschine anzulegen.',
    offlineTitle: '{{serial}} ist nicht auf diesem Gerät gespeichert',
    offline: 'Die Suche läuft weiter, sobald Sie wieder online sind.',
    error: 'Die Suche nach {{serial}} ist fehlgeschlagen.',
  },
  list: {
    title: 'Maschinen',
    group: {
      inService: 'In Betrieb',
      claims: 'Unbestätigt',
      archived: 'Archiviert',
    },
    filter: 'Filtern',
    clearFilters: 'Filter entfernen',
    all: 'Alle',
    empty: {
      title: 'Noch keine Maschinen',
      admin:
        'Legen Sie Ihre erste Maschine an. Tickets, Handbücher und Verlauf hängen an ihrer Seriennummer.',
      agent:
        'Maschinen erscheinen hier, sobald ein Admin sie anlegt oder ein Kunde sie registriert.',
      customer:
        'Registrieren Sie eine Maschine mit ihrer Seriennummer, um Tickets zu eröffnen und Handbücher zu lesen.',
    },
    claims: {
      title: 'Nichts zu bestätigen',
      message:
        'Von Kunden registrierte Maschinen warten hier, bis der Hersteller sie bestätigt.',
    },
    archived: {
      title: 'Keine archivierten Maschinen',
      message: 'Gelöschte Maschinen mit Verlauf werden hier aufbewahrt.',
    },
    noMatch: {
      title: 'Keine passende Maschine',
      message:
        'Geben Sie die Seriennummer vom ersten Zeichen an ein und prüfen Sie die anderen Listen.',
    },
  },
  form: {
    title: 'Maschinendaten',
    hint: {
      add: 'Seriennummer und Modell genügen.',
      register:
        'Tickets sind sofort möglich. Handbücher folgen, sobald der Hersteller bestätigt.',
      edit: 'Jede Änderung wird im Verlauf festgehalten.',
    },
    serialPlaceholder: 'Laut Typenschild',
    sitePlaceholder: 'Werk, Halle oder Linie',
    customerHint:
      'Ohne Kunde sieht nur Ihr Team die Maschine. Der Kunde lässt sich später nicht ändern.',
    claimRefused:
      'Diese Seriennummer konnte nicht registriert werden. Vergleichen Sie sie mit dem Typenschild oder wenden Sie sich an den Hersteller.',
  },
  remove: {
    action: 'Maschine löschen',
    title: '{{serial}} löschen?',
    message:
      'Eine Maschine mit Verlauf wird archiviert: Tickets und Verlauf bleiben, und Sie können sie wiederherstellen. Ohne Verlauf wird sie endgültig gelöscht.',
  },
  detail: {
    title: 'Maschine',
    ask: 'Handbuch fragen',
    newTicket: 'Neues Ticket',
    invite: 'Diesen Kunden einladen',
    tabs: 'Zu dieser Maschine',
    tab: { tickets: 'Tickets', manuals: 'Handbücher', history: 'Verlauf' },
    tickets: {
      title: 'Noch keine Tickets',
      message:
        'Wenn mit dieser Maschine etwas nicht stimmt, eröffnen Sie ein Ticket.',
    },
    manuals: {
      title: 'Noch keine Handbücher',
      message:
        'Handbücher erscheinen hier, sobald der Hersteller sie für dieses Modell hinterlegt.',
    },
    history: {
      title: 'Noch kein Verlauf',
      message:
        'Alles, was mit dieser Maschine geschieht, wird hier festgehalten.',
    },
    uploadHint: 'Ein Handbuch gilt für alle Maschinen dieses Modells.',
    manualsLocked: 'Handbücher nicht verfügbar',
    documents: 'Alle Dokumente',
    articles: 'Wissensdatenbank',
    fullHistory: 'Filtern, prüfen, exportieren',
  },
  standing: {
    toConfirm:
      '{{customer}} hat diese Maschine registriert. Mit der Bestätigung geben Sie die Handbücher frei.',
    claimed:
      'Sie können schon Tickets eröffnen. Die Handbücher folgen, sobald der Hersteller die Maschine bestätigt.',
    archived:
      'Diese Maschine ist außer Betrieb. Tickets und Verlauf bleiben erhalten.',
    rejected:
      'Diese Registrierung wurde nicht bestätigt. Die Seriennummer ist wieder frei.',
    confirm: 'Bestätigen',
    reject: 'Ablehnen',
    restore: 'Wiederherstellen',
    confirmAfterAll: 'Doch bestätigen',
  },
  refusals: {
    duplicateSerial:
      'Eine Maschine mit der Seriennummer {{serial}} gibt es bereits.',
    ownerIsFixed:
      'Eine Maschine mit Kunde kann keinem anderen zugeordnet werden.',
    machineArchived: 'Diese Maschine ist nicht mehr in Betrieb.',
    claimDecided: 'Über diese Registrierung wurde bereits entschieden.',
  },
  validation: {},
};

export default strings;
