import type english from '@i18n/en/thread';

const strings: typeof english = {
  title: 'Ticket',
  numbered: 'Ticket {{number}}',
  showDetails: 'Details zeigen',
  facts: {
    machine: 'Maschine',
    customer: 'Kunde',
    requester: 'Gemeldet von',
    priority: 'Priorität',
    assignee: 'Zuständig',
    tags: 'Schlagwörter',
    followers: 'Beobachter',
    none: 'Keine',
  },
  links: {
    related: 'Verknüpft mit {{number}}',
    followUp: 'Fortgesetzt in {{number}}',
    origin: 'Folgt auf {{number}}',
    mergedFrom: 'Enthält {{number}}',
    mergedInto: 'Aufgegangen in {{number}}',
    open: '{{number}} öffnen',
  },
  thread: {
    earlier: 'Frühere Nachrichten zeigen',
    newest: 'Zur neuesten Nachricht',
    unseen: 'Neue Nachricht',
    notSaved:
      'Sie sind offline. Nachrichten, die nicht auf diesem Gerät gespeichert sind, erscheinen, sobald Sie wieder online sind.',
    note: 'Interne Notiz',
    written: 'Geschrieben {{written}}, eingegangen {{received}}',
    opened: 'Hat das Ticket eröffnet',
    openedBy: 'Hat das Ticket eröffnet · {{channel}}',
    citation: '{{title}}, Seite {{page}}',
    redactedMessage: 'Diese Nachricht wurde geschwärzt.',
    redactedText: 'Dieser Text wurde geschwärzt.',
    redactedFiles_one: '{{count}} Datei wurde geschwärzt.',
    redactedFiles_other: '{{count}} Dateien wurden geschwärzt.',
    setsStatus: 'Setzt den Status auf „{{status}}“',
  },
  presence: {
    viewing: '{{name}} liest mit',
    typing: '{{name}} schreibt\u00a0…',
    others: '+{{count}} weitere',
  },
  composer: {
    kind: 'Art der Nachricht',
    withDraft: '{{name}}, mit Entwurf',
    everyone: {
      tab: 'Antwort',
      field: 'Antwort',
      placeholder: 'Dem Kunden antworten',
      send: 'Antwort senden',
    },
    staff: {
      tab: 'Notiz',
      field: 'Interne Notiz',
      placeholder: 'Nur intern sichtbar',
      send: 'Interne Notiz speichern',
    },
    customer: { field: 'Nachricht', placeholder: 'Nachricht', send: 'Senden' },
    sendAnd: {
      waiting_customer: 'Senden und warten',
      resolved: 'Senden und lösen',
    },
    status: 'Status nach dem Senden',
    keepStatus: 'Unverändert lassen',
    removeCitation: 'Quelle {{name}} entfernen',
    closed:
      'Ein geschlossenes Ticket nimmt keine Antworten an. Eine Notiz ist weiter möglich.',
    goesTo: 'Was Sie hier schreiben, geht an {{number}}.',
    opensFollowUp:
      'Dieses Ticket ist geschlossen. Eine Nachricht eröffnet ein Folgeticket.',
    reopens: 'Mit dem Senden wird das Ticket wieder geöffnet.',
    awaited: 'Der Service wartet auf Ihre Antwort.',
  },
  delivery: {
    elsewhere: 'Ihre Nachricht ging an Ticket {{number}}.',
    statusSkipped:
      'Ihre Antwort wurde gesendet. Das Ticket hatte sich aber geändert und wurde nicht auf „{{status}}“ gesetzt.',
    dismiss: 'Verstanden',
  },
  correction: {
    title: 'Nicht gesendete Nachricht bearbeiten',
    asNote: 'Zur internen Notiz machen',
  },
  status: {
    button: 'Status: {{status}}',
    current: 'Derzeit: {{status}}',
    resume: {
      label: 'Arbeit fortsetzen',
      detail: 'Die Lösungsfrist läuft weiter.',
    },
    wait: {
      label: 'Auf den Kunden warten',
      detail: 'Braucht eine Nachricht. Hält die Lösungsfrist an.',
    },
    resolve: {
      label: 'Lösen',
      detail: 'Der Kunde kann 7 Tage lang bestätigen oder wieder öffnen.',
    },
    reopen: {
      label: 'Wieder öffnen',
      detail: 'Die Fristen laufen mit der Restzeit weiter.',
    },
    closeDuplicate: {
      label: 'Als Duplikat schließen',
      detail: 'Braucht einen Grund und ist endgültig.',
    },
  },
  actions: {
    title: 'Aktionen',
    status: 'Status ändern',
    take: 'Mir zuweisen',
    assign: 'Zuweisen',
    priority: 'Priorität ändern',
    rename: 'Titel bearbeiten',
    logCall: 'Anruf erfassen',
    workOrder: 'Arbeitsauftrag anlegen',
    tags: 'Schlagwörter bearbeiten',
    follow: 'Beobachten',
    unfollow: 'Nicht mehr beobachten',
    article: 'Artikel schreiben',
    link: 'Ticket verknüpfen',
    merge: 'Mit anderem Ticket zusammenführen',
    move: 'Zu anderer Maschine verschieben',
    redact: 'Schwärzen',
  },
  rename: { hint: 'Der bisherige Titel bleibt im Verlauf.' },
  reason: { label: 'Grund', hint: 'Der Kunde sieht diesen Grund.' },
  wait: { label: 'Was brauchen Sie vom Kunden?' },
  priority: {
    message: 'Die Fristen werden ab der Eröffnung des Tickets neu berechnet.',
  },
  duplicate: {
    message: 'Ein geschlossenes Ticket lässt sich nicht wieder öffnen.',
    confirm: 'Ticket schließen',
  },
  tags: {
    label: 'Neues Schlagwort',
    hint: 'Nur intern sichtbar. Trennen Sie mehrere mit Kommas.',
    add: 'Schlagwort hinzufügen',
    remove: 'Schlagwort {{tag}} entfernen',
  },
  picker: {
    noneOpen: 'Dieser Kunde hat kein weiteres offenes Ticket.',
    noneFound:
      'Kein Ticket dieses Kunden passt. Versuchen Sie es mit der Nummer.',
  },
  link: { remove: 'Verknüpfung mit {{number}} entfernen' },
  merge: {
    title: '{{from}} mit {{into}} zusammenführen?',
    message:
      '{{from}} wird endgültig geschlossen, und es geht in {{into}} „{{title}}“ weiter. Es gelten die früheren Fristen.',
    confirm: 'Zusammenführen',
  },
  move: {
    message:
      'Die Fristen werden nach den Bedingungen dieser Maschine neu berechnet. Beide Verläufe halten den Wechsel fest.',
    confirm: 'Verschieben',
  },
  redact: {
    open: 'Beitrag von {{name}} schwärzen',
    openReason: 'Grund schwärzen',
    message:
      'Das löscht den Inhalt unwiderruflich für alle. Der Verlauf hält fest, wer es getan hat.',
    confirm: 'Schwärzen',
    part: {
      message: 'Die ganze Nachricht',
      title: 'Den Titel und frühere Titel',
      reason: 'Den Grund',
      description: 'Die Beschreibung',
      ratingComment: 'Die Kommentare zur Bewertung',
    },
  },
  resolution: {
    question: 'Ist das Problem gelöst?',
    closes: 'Ohne Antwort schließt sich das Ticket am {{date}}.',
    close: 'Ja, schließen',
    reopen: 'Nein, öffnen',
  },
  rating: {
    question: 'Wie war der Service?',
    title: 'Bewertung',
    stars_one: '{{count}} von 5 Sternen',
    stars_other: '{{count}} von 5 Sternen',
    comment: 'Kommentar',
    send: 'Bewertung senden',
  },
  saved: {
    title: 'Textbausteine',
    insert: 'Textbaustein einfügen',
    new: 'Neuer Textbaustein',
    edit: 'Textbaustein bearbeiten',
    emptyTitle: 'Noch keine Textbausteine',
    emptyMessage:
      'Schreiben Sie eine häufige Antwort einmal, und das ganze Team kann sie in jedes Ticket einfügen.',
    name: 'Name',
    namePlaceholder: 'Um ein Foto bitten',
    body: 'Text',
    placeholders: 'Platzhalter',
    placeholdersHint:
      'Zum Einfügen antippen. Der Wert kommt aus dem jeweiligen Ticket.',
    placeholder: {
      requester: 'Meldende Person',
      agent: 'Ihr Name',
      customer: 'Kunde',
      number: 'Ticketnummer',
      title: 'Tickettitel',
      serial: 'Seriennummer',
      model: 'Modell',
    },
    deleteTitle: '„{{name}}“ löschen?',
    deleteMessage:
      'Er entfällt für das ganze Team. Gesendete Nachrichten bleiben.',
  },
};

export default strings;
