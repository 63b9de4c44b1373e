import type english from '@i18n/en/common';

const strings: typeof english = {
  productName: 'Serialwright',
  save: 'Speichern',
  cancel: 'Abbrechen',
  close: 'Schließen',
  edit: 'Bearbeiten',
  delete: 'Löschen',
  discard: 'Verwerfen',
  retry: 'Erneut versuchen',
  you: 'Sie',
  someone: 'Jemand',
  goHome: 'Zur Startseite',
  notSet: 'Nicht angegeben',
  notFound: 'Nicht gefunden',
  showingSaved: 'Sie sehen den auf diesem Gerät gespeicherten Stand.',
  unsent_one: '{{count}} Eintrag wartet auf den Versand.',
  unsent_other: '{{count}} Einträge warten auf den Versand.',
  saveFailure: {
    title: 'Das Gerät kann nicht speichern',
    detail:
      'Geben Sie Speicherplatz frei. Sonst gehen neue Entwürfe beim Schließen der App verloren.',
  },
  unreadable: {
    title_one: '{{count}} ungesendeter Eintrag ist nicht lesbar',
    title_other: '{{count}} ungesendete Einträge sind nicht lesbar',
    detail: 'Alles andere wird gesendet.',
    show: 'Anzeigen',
    keep: 'Behalten',
    damaged:
      'Dieser Eintrag wurde auf dem Gerät beschädigt und kann nicht gesendet werden. Bitte geben Sie ihn erneut ein.',
    unreadableTicket:
      'Diese Nachricht gehört zu einem ungesendeten Ticket, das nicht lesbar ist.',
    inaccessible: 'Der Gerätespeicher ließ sich nicht öffnen',
    restart: 'Starten Sie die App neu, um früher Gespeichertes zu senden.',
    newerVersion:
      'Eine neuere Version der App hat diesen Eintrag gespeichert. Aktualisieren Sie die App, um ihn wiederherzustellen.',
  },
  role: { admin: 'Admin', agent: 'Service', customer: 'Kunde' },
  priority: {
    low: 'Niedrig',
    normal: 'Normal',
    high: 'Hoch',
    critical: 'Kritisch',
  },
  status: {
    open: 'Offen',
    in_progress: 'In Arbeit',
    waiting_customer: 'Wartet auf Kunde',
    resolved: 'Gelöst',
    closed: 'Geschlossen',
  },
  channel: {
    app: 'App',
    phone: 'Telefon',
    email: 'E-Mail',
    iot: 'Sensor',
    erp: 'ERP',
    system: 'Automatisch',
  },
  duration: {
    days: '{{count}} T.',
    hours: '{{count}} Std.',
    minutes: '{{count}} Min.',
    seconds: '{{count}} Sek.',
  },
  sizeUnit: { kilobytes: 'KB', megabytes: 'MB' },
  leave: {
    title: 'Änderungen verwerfen?',
    message: 'Ihre Eingaben sind noch nicht gespeichert.',
    stay: 'Weiter bearbeiten',
  },
  validation: {
    required: 'Bitte ausfüllen.',
    invalid: 'Diese Eingabe ist ungültig.',
    email: 'Geben Sie eine Adresse wie name@firma.de ein.',
    tooLong: 'Höchstens {{limit, number}} Zeichen.',
    tooMany: 'Wählen Sie höchstens {{limit, number}}.',
    tooBig: 'Geben Sie höchstens {{limit, number}} ein.',
    tooSmall: 'Geben Sie mindestens {{limit, number}} ein.',
  },
  refusals: {
    unreachable:
      'Der Server ist nicht erreichbar. Prüfen Sie die Verbindung und versuchen Sie es erneut.',
    unexpected: 'Etwas ist schiefgelaufen. Versuchen Sie es erneut.',
    storageFailed:
      'Das Gerät konnte nicht speichern. Geben Sie Speicherplatz frei und versuchen Sie es erneut.',
    sessionRevoked: 'Dieses Gerät wurde abgemeldet. Melden Sie sich erneut an.',
    notDownloaded:
      'Die Datei konnte nicht geladen werden. Prüfen Sie Verbindung und Speicherplatz.',
    signedOut: 'Ihre Anmeldung ist abgelaufen. Melden Sie sich erneut an.',
    deactivated: 'Ihr Konto wurde deaktiviert. Wenden Sie sich an Ihren Admin.',
    forbidden: 'Ihre Rolle erlaubt das nicht.',
    notFound:
      'Dieser Eintrag existiert nicht mehr oder ist nicht für Sie freigegeben.',
    invalid: 'Der Server konnte diese Eingabe nicht annehmen ({{field}}).',
    idempotencyKeyReused: 'Dies wurde bereits mit anderem Inhalt gesendet.',
    moduleOff: 'Diese Funktion ist in Ihrer Organisation ausgeschaltet.',
    notInPlan: 'Der Serviceplan dieser Maschine umfasst diese Funktion nicht.',
    claimUnconfirmed:
      'Das ist verfügbar, sobald der Hersteller Ihre Maschine bestätigt hat.',
    rateLimited:
      'Zu viele Anfragen. Warten Sie eine Minute und versuchen Sie es erneut.',
    busy: 'Gerade ändern viele Personen diesen Eintrag. Versuchen Sie es erneut.',
  },
  moreActions: 'Weitere Aktionen',
};

export default strings;
