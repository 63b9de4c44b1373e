import type english from '@i18n/en/chat';

const strings: typeof english = {
  title: 'Handbuch fragen',
  question: 'Frage oder Fehlercode',
  ask: 'Fragen',
  searching: 'Handbücher werden durchsucht\u00a0…',
  offline:
    'Zum Fragen brauchen Sie eine Verbindung. Gespeicherte Antworten bleiben lesbar.',
  newConversation: 'Neues Gespräch',
  openTicket: 'Ticket eröffnen',
  choose: {
    title: 'Um welche Maschine geht es?',
    model: 'Oder ein ganzes Modell',
  },
  start: {
    title: 'Was möchten Sie wissen?',
    message:
      'Fragen Sie in eigenen Worten oder geben Sie einen Fehlercode ein. Antworten stammen aus den Handbüchern dieses Modells und nennen ihre Seite.',
    recorded: 'Fragen bleiben im Verlauf der Maschine.',
    try: 'Fragen und Themen zum Einstieg',
  },
  answer: {
    safety: 'Sicherheitshinweis',
    safetyBelow: 'Zuerst den Sicherheitshinweis unten lesen',
    fromScan: 'Von einer gescannten Seite',
    context: 'Im Zusammenhang',
    pinned: 'Vom Serviceteam gewählt',
    corrected: 'Gesucht wurde „{{used}}“ statt „{{typed}}“.',
    written: 'Von einem Sprachmodell verfasst',
    ownWords: 'Im Wortlaut des Handbuchs',
    variants:
      'Der Wert hängt von der Ausführung ab: {{names}}. Prüfen Sie auf dem Typenschild, welche Sie haben.',
    scanned:
      'Die Texterkennung kann Werte falsch lesen. Prüfen Sie sie auf der Seite selbst.',
    sources_one: 'Quelle',
    sources_other: 'Quellen',
    further: 'Weitere mögliche Treffer',
  },
  noAnswer: {
    title: 'In den Handbüchern wurde keine Antwort gefunden',
    message:
      'Versuchen Sie andere Worte oder übergeben Sie an das Serviceteam.',
    closest: 'Ähnliche Seiten, keine Antwort',
  },
  source: {
    named: '{{title}}, Seite {{page}}',
    page: 'Seite {{page}}',
    printed: 'gedruckt als {{printedPage}}',
    article: 'Artikel',
    scanned: 'Gescannt',
    staffOnly: 'Nur intern',
  },
  lapse: {
    askAgain: 'Erneut fragen',
    superseded: {
      title: 'Überholt',
      message:
        'Eine neuere Revision hat diese Quelle ersetzt. Fragen Sie erneut, bevor Sie danach handeln.',
    },
    withdrawn: {
      title: 'Zurückgezogen',
      message:
        'Diese Quelle ist nicht mehr verfügbar. Fragen Sie erneut, bevor Sie danach handeln.',
    },
  },
  rating: {
    label: 'Hat das geholfen?',
    helpful: 'Hilfreich',
    unhelpful: 'Nicht hilfreich',
    noted:
      'Das Serviceteam prüft diese Antwort. Für eine Rückmeldung eröffnen Sie ein Ticket.',
  },
  saved: {
    title: 'Ihre Gespräche',
    questions_one: '{{count}} Frage',
    questions_other: '{{count}} Fragen',
    delete: '„{{title}}“ löschen',
    deleteTitle: 'Dieses Gespräch löschen?',
    deleteMessage:
      'Die Antworten werden endgültig gelöscht. Fragen im Verlauf der Maschine oder in der Prüfung des Serviceteams bleiben dort.',
  },
  noManuals: {
    title: 'Noch keine Handbücher für dieses Modell',
    admin:
      'Laden Sie ein Handbuch als PDF hoch. Nach dem Indexieren beantwortet es Fragen.',
    agent: 'Bitten Sie einen Admin, eines hochzuladen.',
    customer:
      'Eröffnen Sie ein Ticket. Das Serviceteam beantwortet dann Ihre Frage.',
  },
  barred: {
    title: 'Die Handbücher sind nicht verfügbar',
    claimUnconfirmed: {
      title: 'Bestätigung steht aus',
      message:
        'Sie können fragen, sobald der Hersteller Ihre Maschine bestätigt hat. Eröffnen Sie bis dahin ein Ticket.',
    },
    notInPlan: {
      title: 'Nicht in Ihrem Serviceplan',
      message:
        'Der Plan dieser Maschine enthält die Handbücher nicht. Eröffnen Sie ein Ticket, um Ihre Frage zu stellen oder sie hinzubuchen zu lassen.',
    },
  },
  ticket: {
    asked: 'Frage an das Handbuch: {{question}}',
    askedBefore: 'Davor gefragt: {{question}}',
    noAnswer: 'Es wurde keine Antwort gefunden.',
    read: 'Gelesen: {{pages}}',
    closest: 'Ähnliche Seiten: {{pages}}',
  },
  passages: {
    title: 'Passende Textstellen',
    search: 'Textstelle suchen',
    insert: 'Mit Quelle einfügen',
    notesOnly:
      'Dieser Kunde darf die Quelle nicht lesen. Sie gehört nur in interne Notizen.',
    none: 'Keine Textstelle passt',
    tryOthers:
      'Suchen Sie nach einem Teil, einem Symptom oder einem Fehlercode.',
    offline: 'Die Suche in den Handbüchern braucht eine Verbindung.',
  },
  refusals: {
    conversationFull:
      'Ein Gespräch fasst {{limit, number}} Fragen. Beginnen Sie ein neues.',
    passageGone:
      'Diese Textstelle wurde ersetzt oder entfernt. Suchen Sie erneut.',
    questionTooVague: 'Diese Frage nennt nichts, woran sie zu erkennen wäre.',
    articleNotForModel:
      'Veröffentlichen Sie den Artikel zuerst für das Modell dieser Frage.',
    tooManyPins:
      'Für dieses Modell lässt sich nichts mehr anheften. Entfernen Sie zuerst Einträge.',
    glossaryFull: 'Das Glossar ist voll. Entfernen Sie zuerst Begriffe.',
  },
  validation: {
    twoWords: 'Geben Sie mindestens zwei verschiedene Wörter ein.',
  },
};

export default strings;
