import type english from '@i18n/en/privacy';

const strings: typeof english = {
  title: 'Datenschutz',
  export: {
    user: {
      title: 'Meine Daten',
      hint: 'Ihr Konto sowie die Tickets, Nachrichten, Fragen, Bestellungen und Dateien, die von Ihnen stammen.',
      action: 'Meine Daten exportieren',
    },
    organization: {
      title: 'Gesamte Organisation',
      hint: 'Alle Maschinen, Tickets, Verläufe, Einstellungen und Dateien, ohne Passwörter und Schlüssel.',
      action: 'Alles exportieren',
    },
    again: 'Neuen Export erstellen',
    running:
      'Der Export wird erstellt. Sie können diese Seite verlassen und später zurückkehren.',
    failed:
      'Der Export wurde mehrmals unterbrochen und konnte nicht abgeschlossen werden. Erstellen Sie einen neuen.',
    ready:
      'Der Export vom {{time}} ist fertig. Er bleibt bis zum {{date}} verfügbar.',
    save: 'ZIP speichern ({{size}})',
    saveVolume: 'Datei {{number}} von {{total}} ({{size}})',
  },
  deletion: {
    title: 'Mein Konto löschen',
    hint: 'Ihr Name, Ihre Kontaktdaten und Ihre Anmeldung werden gelöscht. Tickets und Verlauf der Maschinen bleiben erhalten.',
    action: 'Löschung beantragen',
    confirmTitle: 'Löschung beantragen?',
    confirmMessage:
      'Ein Admin bestätigt sie innerhalb von {{days}} Tagen. Bis dahin können Sie den Antrag zurückziehen. Speichern Sie vorher Ihre Daten und Zertifikate.',
    confirm: 'Beantragen',
    pending:
      'Sie haben die Löschung beantragt. Ein Admin muss sie bis zum {{date}} bestätigen.',
    withdraw: 'Antrag zurückziehen',
  },
  organization: {
    title: 'Organisation löschen',
    hint: 'Nach {{days}} Tagen werden alle Konten, Maschinen, Tickets und Dateien endgültig gelöscht, auch Ihr eigenes Konto.',
    action: 'Löschung planen',
    message:
      'Team und Kunden sehen sofort einen Hinweis. Jeder Admin kann {{days}} Tage lang abbrechen. Geben Sie zur Bestätigung „{{name}}“ ein.',
    scheduled:
      'Diese Organisation wird am {{time}} gelöscht, mit Ihrem Konto und allen Daten. Exportieren Sie vorher, was Sie brauchen.',
    cancel: 'Organisation behalten',
  },
  ownAccount: {
    title: 'Konto löschen?',
    message:
      'Ihre Kontaktdaten und Ihre Anmeldung werden sofort gelöscht. Sie können sich später neu anmelden.',
    action: 'Löschen',
  },
  deleted: {
    title: 'Ihr Konto wurde gelöscht',
    message:
      'Ihre personenbezogenen Daten wurden gelöscht. Melden Sie sich ab, um auch dieses Gerät zu bereinigen.',
  },
  requests: {
    title: 'Löschanträge',
    open: 'Offen',
    erased: 'Gelöscht',
    waiting_one: '{{count}} Löschantrag',
    waiting_other: '{{count}} Löschanträge',
    due: 'Fällig am {{date}}',
    overdue: 'Überfällig seit {{date}}',
    empty: 'Keine offenen Anträge',
    emptyHint:
      'Beantragt jemand die Löschung des eigenen Kontos, haben Sie {{days}} Tage, um sie hier zu bestätigen.',
  },
  log: {
    empty: 'Bisher keine Löschungen',
    emptyHint:
      'Jede Löschung wird hier festgehalten, ohne den Namen der Person.',
    running: 'Löschung läuft\u00a0…',
    completed: 'Gelöscht am {{date}}',
    requested: 'Beantragt am {{date}}',
    confirmedBy: 'Bestätigt von {{name}}',
  },
  erasure: {
    title: 'Personendaten löschen',
    erased: 'Was gelöscht wird',
    erasedDetails:
      'Name, E-Mail-Adresse, Telefonnummern und Anmeldung. Außerdem Handbuch-Chats, Kurse und Zertifikate, Bereitschaftsdienste, Original-E-Mails, Gesprächsprotokolle und Aufzeichnungen der Person.',
    kept: 'Was bleibt',
    keptDetails:
      'Tickets, Nachrichten, Anhänge, Arbeitsaufträge, Bestellungen und der Verlauf der Maschinen. Wer sie verfasst hat, wird nicht mehr genannt.',
    typedText: 'Auch aus Texten löschen',
    typedTextHint:
      'Ersetzt den vollen Namen, die Adresse und die Nummern in Signaturen, Nachrichten und Notizen durch […]. Der Verlauf zeigt diese Texte dann als geschwärzt.',
    action: 'Löschen',
    confirmTitle: 'Daten dieser Person löschen?',
    confirmMessage: 'Das lässt sich nicht rückgängig machen.',
  },
  refusals: {
    deletionNotRequested:
      'Diese Person hat keinen offenen Löschantrag. Um ihre Daten dennoch zu löschen, deaktivieren Sie sie zuerst.',
    wrongOrganizationName: 'Das ist nicht der Name dieser Organisation.',
    organizationDeletionStarted:
      'Die Löschung hat begonnen und lässt sich nicht mehr abbrechen.',
    tooManyExports:
      'Pro Tag sind {{limit}} Exporte möglich. Versuchen Sie es morgen erneut.',
  },
};

export default strings;
