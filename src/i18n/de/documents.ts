import type english from '@i18n/en/documents';

const strings: typeof english = {
  title: 'Dokumente',
  document: 'Dokument',
  upload: 'Handbuch hochladen',
  pages_one: '{{count, number}} Seite',
  pages_other: '{{count, number}} Seiten',
  revision: 'Revision {{number}}',
  list: {
    allModels: 'Alle Modelle',
    empty: 'Noch keine Dokumente',
    emptyForModel: 'Keine Dokumente für dieses Modell',
    uploadFirst:
      'Laden Sie ein Handbuch als PDF hoch. Bediener können es dann lesen und Fragen dazu stellen.',
    askAdmin: 'Ein Admin kann hier Handbücher hochladen.',
  },
  state: {
    pending: 'Wird indexiert',
    indexed: 'Indexiert',
    failed: 'Fehlgeschlagen',
  },
  replacementState: {
    pending: 'Neue Revision wird indexiert',
    failed: 'Neue Revision fehlgeschlagen',
  },
  progress: {
    waiting: 'Datei wird geöffnet\u00a0…',
    reading: '{{read, number}} von {{pages, number}} Seiten gelesen',
    finishing: 'Suchindex wird erstellt\u00a0…',
    hint: 'Sie können diese Ansicht verlassen. Gescannte Seiten brauchen je einige Sekunden.',
  },
  failure: {
    title: '{{name}} konnte nicht indexiert werden',
    notPdf: 'Die Datei ist kein PDF.',
    passwordProtected:
      'Das PDF verlangt ein Passwort. Laden Sie eine Kopie ohne Passwort hoch.',
    damaged: 'Das PDF ist beschädigt. Exportieren oder laden Sie es erneut.',
    tooLarge: 'Das PDF ist größer als 100 MB. Teilen Sie es auf.',
    tooManyPages: 'Das PDF hat mehr als 3.000 Seiten. Teilen Sie es auf.',
    nothingSearchable:
      'Auf keiner Seite war Text lesbar. Laden Sie ein PDF mit Text oder einen schärferen Scan hoch.',
    libraryFull:
      'Eines der Modelle hat zu viele Dokumente und Artikel. Löschen Sie einige und versuchen Sie es erneut.',
    stuck:
      'Die Indexierung brach jedes Mal ab. Versuchen Sie es erneut oder teilen Sie das PDF auf.',
    stuckAt:
      'Das Lesen brach jedes Mal etwa bei Seite {{page}} ab. Exportieren Sie das PDF erneut oder lassen Sie die Seite weg.',
  },
  audience: {
    label: 'Lesbar für',
    everyone: 'Alle',
    staff: 'Nur intern',
    customer: 'Einen Kunden',
    machines: 'Bestimmte Maschinen',
  },
  audienceHint: {
    everyone: 'Ihr Team und alle Kunden mit einer Maschine dieser Modelle.',
    staff: 'Kunden sehen es nie, auch nicht in Antworten.',
    customer: 'Ihr Team und dieser Kunde für seine Maschinen dieser Modelle.',
    machines: 'Ihr Team und die Besitzer dieser Maschinen.',
  },
  form: {
    edit: 'Dokument bearbeiten',
    file: 'PDF-Datei',
    chooseFile: 'Datei wählen',
    fileHint: 'Bis 100 MB und 3.000 Seiten.',
    noFile: 'Wählen Sie ein PDF.',
    name: 'Titel',
    nameHint: 'Steht bei jeder Antwort, die daraus zitiert.',
    machines: 'Maschinen',
    submit: 'Hochladen',
    resume: 'Hochladen fortsetzen',
    uploading: 'Wird hochgeladen',
    uploaded: '{{sent}} von {{size}} hochgeladen',
  },
  detail: {
    open: 'Handbuch öffnen',
    models: 'Modelle',
    file: 'Datei',
    published: 'Veröffentlicht',
    stillAnswers:
      'Revision {{number}} antwortet weiter, bis eine neue indexiert ist.',
    unsearchable_one: '{{count, number}} Seite nicht durchsuchbar',
    unsearchable_other: '{{count, number}} Seiten nicht durchsuchbar',
    unsearchablePages_one:
      'Auf Seite {{pages}} war kein Text lesbar. Sie lässt sich ansehen, liefert aber keine Antworten.',
    unsearchablePages_other:
      'Auf den Seiten {{pages}} war kein Text lesbar. Sie lassen sich ansehen, liefern aber keine Antworten.',
    scanned_one: '{{count, number}} Seite aus einem Scan gelesen',
    scanned_other: '{{count, number}} Seiten aus einem Scan gelesen',
    scannedPages_one:
      'Werte auf Seite {{pages}} können falsch erkannt sein. Antworten weisen darauf hin.',
    scannedPages_other:
      'Werte auf den Seiten {{pages}} können falsch erkannt sein. Antworten weisen darauf hin.',
    earlier: 'Ersetzte Revisionen',
    keepPublished: 'Revision {{number}} behalten',
  },
  replace: {
    action: 'Neue Revision hochladen',
    other: 'Andere Datei wählen',
    title: 'Durch {{name}} ersetzen?',
    message:
      'Nach der Indexierung antwortet sie anstelle der aktuellen Revision. Daraus angeheftete Stellen werden zurückgezogen.',
  },
  remove: {
    action: 'Dokument löschen',
    title: '„{{title}}“ löschen?',
    message:
      'Es liefert sofort keine Antworten mehr, und die Datei wird gelöscht. Das lässt sich nicht rückgängig machen.',
  },
  copy: { current: 'Offline verfügbar', superseded: 'Offline-Kopie veraltet' },
  viewer: {
    title: 'Handbuch',
    opening: 'Handbuch wird geöffnet\u00a0…',
    pageOf: 'Seite {{page}} von {{pages}}',
    goTo: 'Zu Seite springen',
    go: 'Anzeigen',
    pageNumber: 'Seitenzahl',
    pageRange: 'Geben Sie eine Zahl von 1 bis {{pages}} ein.',
    zoomIn: 'Vergrößern',
    zoomOut: 'Verkleinern',
    showPassage: 'Zurück zur zitierten Stelle',
    share: 'Teilen',
    search: 'Im Handbuch suchen',
    endSearch: 'Suche beenden',
    searching: 'Suche läuft\u00a0…',
    match: '{{current, number}} von {{total, number}}',
    noMatch: 'Keine Treffer',
    next: 'Nächster Treffer',
    previous: 'Vorheriger Treffer',
    superseded:
      'Diese Kopie wurde ersetzt. Ihre Werte stimmen vielleicht nicht mehr.',
    openNewest: 'Neue Revision öffnen',
    connectForNewest: 'Gehen Sie online, um die neue Revision zu öffnen.',
    citedEarlier:
      'Die zitierte Revision wurde ersetzt. Dies ist die aktuelle; die Stelle kann verschoben oder geändert sein.',
    notKept: 'Dieses Handbuch konnte nicht offline gespeichert werden.',
    interrupted:
      'Einige Seiten konnten nicht geladen werden. Prüfen Sie die Verbindung.',
    offline:
      'Dieses Handbuch ist nicht auf diesem Gerät gespeichert. Öffnen Sie es einmal online, dann bleibt es verfügbar.',
    unavailable: 'Dieses Handbuch ist nicht verfügbar',
    failed:
      'Das Handbuch lässt sich nicht anzeigen. Versuchen Sie es erneut oder teilen Sie es mit einer anderen App.',
  },
  refusals: {
    libraryFull:
      'Für weitere Dokumente oder Artikel ist kein Platz. Löschen Sie nicht mehr benötigte.',
    machineOfOtherModel:
      '{{serial}} gehört zu keinem der gewählten Modelle. Ergänzen Sie das Modell oder entfernen Sie die Maschine.',
    tooManyReaders:
      'Für so viele Modelle sind zu viele Maschinen aufgeführt. Entfernen Sie Modelle, zu denen keine davon gehört.',
    indexStateChanged:
      'Dieses Dokument hat sich inzwischen geändert. Prüfen Sie seinen Stand.',
  },
  validation: {
    chooseOne: 'Wählen Sie einen Eintrag.',
    chooseSome: 'Wählen Sie mindestens einen Eintrag.',
  },
};

export default strings;
