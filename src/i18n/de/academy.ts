import type english from '@i18n/en/academy';

const strings: typeof english = {
  title: 'Akademie',
  lessons: 'Lektionen',
  progress: 'Fortschritt',
  percent: '{{value}}\u00a0%',
  courseCount_one: '{{count}} Kurs',
  courseCount_other: '{{count}} Kurse',
  lessonCount_one: '{{count}} Lektion',
  lessonCount_other: '{{count}} Lektionen',
  questionCount_one: '{{count}} Frage',
  questionCount_other: '{{count}} Fragen',
  kind: {
    video: 'Video',
    pdf: 'PDF',
  },
  tab: {
    courses: 'Kurse',
    certificates: 'Meine Zertifikate',
  },
  state: {
    all: 'Alle',
    notStarted: 'Nicht begonnen',
    inProgress: 'Begonnen',
    completed: 'Abgeschlossen',
  },
  list: {
    empty: 'Keine Kurse verfügbar',
    emptyHint:
      'Ein Kurs erscheint hier, sobald er für eine Ihrer Maschinen veröffentlicht ist und deren Serviceplan die Akademie enthält.',
  },
  course: {
    title: 'Kurs',
    start: 'Kurs beginnen',
    resume: 'Fortsetzen',
    takeQuiz: 'Test beginnen',
  },
  lesson: {
    done: 'Erledigt',
    finish: 'Lektion abschließen',
    finishAndNext: 'Abschließen und weiter',
    failed:
      'Die Lektion wurde nicht geladen, oder dieses Gerät kann die Datei nicht anzeigen.',
    offline:
      'Lektionen brauchen eine Verbindung. Sie machen dort weiter, wo Sie aufgehört haben.',
  },
  quiz: {
    title: 'Test',
    passMark: 'Bestanden ab {{value}}\u00a0%',
    position: 'Frage {{number}} von {{total}}',
    previous: 'Vorherige',
    next: 'Weiter',
    submit: 'Abgeben',
    passed: 'Bestanden',
    failed: 'Noch nicht bestanden',
    locked: 'Der Test ist gesperrt',
    score:
      'Sie haben {{score}}\u00a0% erreicht. Nötig sind {{passMark}}\u00a0%.',
    attemptsLeft_one: 'Sie haben heute noch {{count}} Versuch.',
    attemptsLeft_other: 'Sie haben heute noch {{count}} Versuche.',
    nextAttempt:
      'Gehen Sie die Lektionen noch einmal durch. Nächster Versuch: {{time}}',
  },
  certificate: {
    title: 'Abschlusszertifikat',
    date: 'Datum',
    score: 'Ergebnis',
    number: 'Zertifikatsnummer',
    share: 'Zertifikat teilen',
    empty: 'Noch keine Zertifikate',
    emptyHint:
      'Schließen Sie einen Kurs ab und bestehen Sie den Test, um eines zu erhalten.',
  },
  learners: {
    title: 'Teilnehmende',
    lastActive: 'Zuletzt aktiv',
    empty: 'Noch niemand',
    emptyHint:
      'Wer eine Lektion öffnet, erscheint hier. Mit bestandenem Test gilt der Kurs als abgeschlossen.',
  },
  drafts: {
    title: 'Kurse bearbeiten',
    add: 'Neuer Kurs',
    empty: 'Noch keine Kurse',
    emptyHint:
      'Erstellen Sie einen Kurs aus Videos und PDFs. Er endet mit einem Test und einem Zertifikat.',
  },
  form: {
    title: 'Titel',
    description: 'Beschreibung',
    passMark: 'Bestehensgrenze in Prozent',
  },
  editor: {
    title: 'Kurs bearbeiten',
    draft: 'Entwurf',
    published: 'Veröffentlicht',
    liveHint: 'Teilnehmende sehen Ihre Änderungen sofort.',
    addLesson: 'Lektion hinzufügen',
    addQuestion: 'Frage hinzufügen',
    lessonActions: 'Aktionen für {{title}}',
    moveUp: 'Nach oben',
    moveDown: 'Nach unten',
    rename: 'Umbenennen',
    deleteLessonTitle: 'Diese Lektion löschen?',
    deleteLessonMessage: 'Die Datei wird endgültig gelöscht.',
    publish: 'Veröffentlichen',
    publishTitle: 'Diesen Kurs veröffentlichen?',
    publishMessage:
      'Ihr Team und Kunden mit einer Maschine dieser Modelle können dann teilnehmen.',
    unpublish: 'Zurückziehen',
    unpublishTitle: 'Diesen Kurs zurückziehen?',
    unpublishMessage:
      'Niemand kann ihn öffnen, bis Sie ihn erneut veröffentlichen. Fortschritt und Zertifikate bleiben erhalten.',
    delete: 'Kurs löschen',
    deleteTitle: 'Diesen Kurs löschen?',
    deleteMessage:
      'Lektionen und Test werden endgültig gelöscht. Zertifikate bleiben erhalten.',
  },
  lessonForm: {
    kind: 'Art der Lektion',
    file: 'Datei',
    fileRequired: 'Wählen Sie eine Datei.',
    videoHint: 'Bis {{megabytes}} MB. MP4 (H.264) läuft auf jedem Telefon.',
    pdfHint: 'Bis {{megabytes}} MB, ohne Passwort.',
  },
  question: {
    text: 'Frage',
    answer: 'Antwort {{number}}',
    addAnswer: 'Antwort hinzufügen',
    removeAnswer: 'Antwort {{number}} entfernen',
    correct: 'Richtige Antwort',
    correctHint: 'Die Reihenfolge der Antworten ist für jede Person anders.',
    deleteTitle: 'Diese Frage löschen?',
  },
  refusals: {
    courseFull:
      'Ein Kurs fasst höchstens {{lessonCount}} Lektionen und {{questionCount}} Fragen.',
    courseIncomplete:
      'Ein veröffentlichter Kurs braucht mindestens eine Lektion und eine Frage.',
    courseIsPublished: 'Ziehen Sie den Kurs zurück, bevor Sie ihn löschen.',
    unsupportedLessonFile:
      '{{name}} ist weder ein PDF noch ein Video in MP4, MOV, WebM oder 3GP.',
    courseCompleted: 'Sie haben diesen Test bereits bestanden.',
    lessonsNotDone: 'Schließen Sie zuerst alle Lektionen ab.',
    noQuizAttemptsLeft:
      'Sie haben vorerst keinen Versuch mehr. Versuchen Sie es morgen erneut.',
    quizChanged:
      'Der Test wurde geändert, daher zählt dieser Versuch nicht. Beantworten Sie die übrigen Fragen.',
  },
  validation: {
    correctAnswerRequired: 'Wählen Sie die richtige Antwort.',
  },
};

export default strings;
