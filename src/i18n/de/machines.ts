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
    position: 'GPS-Position',
  },
  scanner: {
    title: 'Maschine scannen',
    starting: 'Kamera wird gestartet\u00a0…',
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
    loading: '{{serial}} wird gesucht\u00a0…',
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
    labels: 'Etiketten drucken',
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
    customerHint: 'Ohne Kunden sieht nur Ihr Team die Maschine.',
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
    tabs: 'Zu dieser Maschine',
    tab: {
      tickets: 'Tickets',
      maintenance: 'Wartung',
      manuals: 'Handbücher',
      parts: 'Ersatzteile',
      history: 'Verlauf',
    },
    parts: {
      title: 'Noch keine Bestellungen',
      message: 'Bestellungen für diese Maschine erscheinen hier.',
    },
    maintenance: {
      title: 'Noch keine Arbeitsaufträge',
      message: 'Geplante und erledigte Wartungen erscheinen hier.',
    },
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
      'Ein Admin ändert ihn über „Kunden wechseln“ im Menü der Maschine.',
    machineArchived: 'Diese Maschine ist nicht mehr in Betrieb.',
    claimDecided: 'Über diese Registrierung wurde bereits entschieden.',
    machineHasOpenTicket:
      'Ticket {{ticket}} ist noch offen. Lösen Sie es zuerst.',
    claimPending:
      'Bestätigen Sie zuerst die Registrierung dieser Maschine oder lehnen Sie sie ab.',
    previousCustomer: 'Das gehört zum früheren Kunden der Maschine.',
    transferDateInFuture: 'Das Datum darf nicht in der Zukunft liegen.',
  },
  validation: {
    sameCustomer: 'Die Maschine gehört bereits diesem Kunden.',
  },
  menu: {
    invite: 'Diesen Kunden einladen',
    transfer: 'Kunden wechseln',
    label: 'Etikett drucken',
  },
  transfer: {
    reason: 'Grund',
    reasonLabel: {
      resale: 'Weiterverkauft',
      takeBack: 'Zurückgenommen',
      correction: 'Falscher Kunde',
    },
    reasonHint: {
      resale: 'Der Serviceplan endet, der Standort wird gelöscht.',
      takeBack:
        'Nur Ihr Team sieht die Maschine noch. Der Serviceplan endet, der Standort wird gelöscht.',
      correction:
        'Der Kunde wurde irrtümlich eingetragen. Serviceplan und Standort bleiben.',
    },
    newCustomer: 'Neuer Kunde',
    date: 'Datum',
    dateHint: 'Für den Verlauf. Der Zugriff wechselt, sobald Sie bestätigen.',
    effects:
      'Tickets, Bestellungen, Chats und Sensordaten von {{customer}} sieht der nächste Kunde nie. Wartungspläne, Arbeitsaufträge und Handbücher gehen mit der Maschine.',
    openTickets_one: '{{count}} Ticket ist noch offen. Lösen Sie es zuerst.',
    openTickets_other:
      '{{count}} Tickets sind noch offen. Lösen Sie sie zuerst.',
    showTickets: 'Tickets anzeigen',
    confirmTitle: 'An {{customer}} übertragen?',
    confirmNoCustomerTitle: 'Ohne Kunden weiterführen?',
    confirmMessage:
      '{{customer}} verliert sofort den Zugriff auf {{serial}}. Gelöste Tickets werden geschlossen, aktive Alarme enden.',
    noCustomerHint: 'Bearbeiten Sie die Maschine, um einen Kunden einzutragen.',
  },
  position: {
    locate: 'Meinen Standort verwenden',
    remove: 'Position entfernen',
    denied:
      'Der Standortzugriff ist aus. Sie können die Maschine ohne Position speichern.',
    unavailable:
      'Keine Position gefunden. Schalten Sie die Ortung ein und versuchen Sie es erneut, oder speichern Sie ohne.',
  },
};

export default strings;
