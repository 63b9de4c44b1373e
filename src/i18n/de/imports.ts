import type english from '@i18n/en/imports';

const strings: typeof english = {
  title: 'Importe',
  add: 'Neuer Import',
  start: 'Import starten',
  empty: 'Keine aktuellen Importe',
  emptyHint:
    'Übernehmen Sie Ihre Maschinen oder Ersatzteile aus einer Tabelle.',
  retention:
    'Ein Bericht wird {{days}} Tage aufbewahrt. Die importierten Daten bleiben.',
  line: 'Zeile {{line}}',
  kind: {
    machines: 'Maschinen',
    parts: 'Ersatzteile',
  },
  formTitle: {
    machines: 'Maschinen importieren',
    parts: 'Ersatzteile importieren',
  },
  state: {
    running: 'Läuft',
    stopped: 'Angehalten',
    failed: 'Unterbrochen',
    done: 'Abgeschlossen',
  },
  counts: {
    added: 'Neu',
    existing: 'Bereits erfasst',
    rejected: 'Abgelehnt',
    summary: 'Neu: {{added}} · Abgelehnt: {{rejected}}',
  },
  file: {
    title: 'Datei',
    limits: 'CSV oder xlsx, bis {{megabytes}} MB und {{rows}} Zeilen',
    kind: 'Die Datei enthält',
    hint: {
      machines:
        'Eine Maschine je Zeile, mit Seriennummer und Modell. Kunde, Installationsdatum und Standort sind optional. Neue Modelle und Kunden werden automatisch angelegt.',
      parts:
        'Ein Ersatzteil je Zeile, mit Nummer und Bezeichnung. Preis, Währung und Anfangsbestand sind optional.',
    },
    choose: 'Datei wählen',
    chooseOther: 'Andere Datei wählen',
    uploading: 'Datei wird hochgeladen',
  },
  columns: {
    title: 'Spalten',
    hint: 'Prüfen Sie, welche Spalte was enthält.',
    sheet: 'Tabellenblatt',
    header: 'Kopfzeile',
    noHeader: 'Keine Kopfzeile',
    unnamed: 'Spalte {{number}}',
    unmapped: 'Nicht importieren',
    sample: 'Zum Beispiel: {{sample}}',
    required: 'Wählen Sie eine Spalte.',
  },
  questions: {
    title: 'Bitte bestätigen',
    hint: 'Ihre Antwort gilt für die ganze Datei.',
    dateOrder: 'Welches Datum ist „{{text}}“ in Zeile {{line}}?',
    decimalMark: 'Wie viel ist „{{text}}“ in Zeile {{line}}?',
    about: 'Etwa {{number}}',
    currency: 'In welcher Währung ist „{{text}}“ in Zeile {{line}}?',
  },
  preview: {
    title: 'Vorschau',
    hint: 'Vorhandene Daten werden nie geändert.',
    loading: 'Datei wird gelesen\u00a0…',
    offline: 'Die Vorschau wird geladen, sobald Sie wieder online sind.',
    uncompared:
      'Noch nicht mit Ihren Daten abgeglichene Zeilen, als neu gezählt: {{lines}}',
    stock: '{{stock}} auf Lager',
  },
  rejected: {
    title: 'Abgelehnte Zeilen',
    previewHint:
      'Sie werden übersprungen. Nach dem Import erhalten Sie alle als Datei zum Korrigieren.',
    hint: 'Speichern Sie sie als Datei, korrigieren und importieren Sie diese.',
    export: 'Abgelehnte Zeilen speichern',
  },
  run: {
    title: 'Import',
    notStarted: 'Noch keine Zeile verarbeitet',
    progress: '{{processed}} von {{total}} Zeilen',
    runningHint: 'Sie können die App schließen. Der Import läuft weiter.',
    stoppedHint:
      'Das Importierte bleibt. Beim Fortsetzen kommt nur der Rest hinzu.',
    stop: 'Anhalten',
    resume: 'Fortsetzen',
    open: {
      machines: 'Maschinen anzeigen',
      parts: 'Ersatzteile anzeigen',
    },
  },
  refusals: {
    importUnreadable:
      'Diese Datei lässt sich nicht als Tabelle lesen. Speichern Sie sie ohne Kennwort als xlsx oder CSV.',
    importUnclosedQuote:
      'Ein Anführungszeichen in Zeile {{line}} wird nicht geschlossen. Korrigieren Sie es und wählen Sie die Datei erneut.',
    importUnpackedTooLarge:
      'Diese Arbeitsmappe ist entpackt größer als {{megabytes}} MB. Speichern Sie nur das benötigte Blatt.',
    importTooManyRows:
      'Diese Datei hat mehr als {{limit}} Zeilen. Teilen Sie sie in mehrere Dateien auf.',
    importTooManyColumns:
      'Diese Datei hat mehr als {{limit}} Spalten. Entfernen Sie die nicht benötigten.',
    importNoRows: 'Diese Datei enthält keine Daten.',
    importIncomplete:
      'Eine nötige Spalte oder Antwort fehlt. Starten Sie einen neuen Import.',
    importInterrupted: 'Der Import wurde vor dem Ende unterbrochen.',
  },
};

export default strings;
