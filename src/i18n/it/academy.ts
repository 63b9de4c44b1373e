import type english from '@i18n/en/academy';

const strings: typeof english = {
  title: 'Accademia',
  lessons: 'Lezioni',
  progress: 'Avanzamento',
  percent: '{{value}}%',
  courseCount_one: '{{count}} corso',
  courseCount_other: '{{count}} corsi',
  lessonCount_one: '{{count}} lezione',
  lessonCount_other: '{{count}} lezioni',
  questionCount_one: '{{count}} domanda',
  questionCount_other: '{{count}} domande',
  kind: {
    video: 'Video',
    pdf: 'PDF',
  },
  tab: {
    courses: 'Corsi',
    certificates: 'I miei attestati',
  },
  state: {
    all: 'Tutti',
    notStarted: 'Non iniziato',
    inProgress: 'In corso',
    completed: 'Completato',
  },
  list: {
    empty: 'Nessun corso disponibile',
    emptyHint:
      'Un corso compare qui quando è pubblicato per una delle Sue macchine e il piano di assistenza include l’accademia.',
  },
  course: {
    title: 'Corso',
    start: 'Inizia il corso',
    resume: 'Continua',
    takeQuiz: 'Fai il quiz',
  },
  lesson: {
    done: 'Completata',
    finish: 'Termina la lezione',
    finishAndNext: 'Termina e continua',
    failed:
      'La lezione non è stata caricata, oppure questo dispositivo non può mostrarne il file.',
    offline:
      'Le lezioni richiedono una connessione. Riprenderà da dove ha interrotto.',
  },
  quiz: {
    title: 'Quiz',
    passMark: 'Soglia {{value}}%',
    position: 'Domanda {{number}} di {{total}}',
    previous: 'Precedente',
    next: 'Avanti',
    submit: 'Invia',
    passed: 'Quiz superato',
    failed: 'Non ancora superato',
    locked: 'Il quiz non è disponibile',
    score: 'Punteggio ottenuto: {{score}}%. Soglia: {{passMark}}%.',
    attemptsLeft_one: 'Oggi Le resta {{count}} tentativo.',
    attemptsLeft_other: 'Oggi Le restano {{count}} tentativi.',
    nextAttempt: 'Ripassi le lezioni. Prossimo tentativo: {{time}}',
  },
  certificate: {
    title: 'Attestato di completamento',
    date: 'Data',
    score: 'Punteggio',
    number: 'Numero dell’attestato',
    share: 'Condividi l’attestato',
    empty: 'Ancora nessun attestato',
    emptyHint: 'Completi un corso e superi il quiz per ottenerne uno.',
  },
  learners: {
    title: 'Partecipanti',
    lastActive: 'Ultima attività',
    empty: 'Ancora nessuno',
    emptyHint:
      'Le persone compaiono qui quando aprono una lezione e completano il corso superando il quiz.',
  },
  drafts: {
    title: 'Modifica corsi',
    add: 'Nuovo corso',
    empty: 'Ancora nessun corso',
    emptyHint:
      'Crei un corso con video e PDF. Si conclude con un quiz e un attestato.',
  },
  form: {
    title: 'Titolo',
    description: 'Descrizione',
    passMark: 'Soglia in percentuale',
  },
  editor: {
    title: 'Modifica corso',
    draft: 'Bozza',
    published: 'Pubblicato',
    liveHint: 'I partecipanti vedono subito le Sue modifiche.',
    addLesson: 'Aggiungi una lezione',
    addQuestion: 'Aggiungi una domanda',
    lessonActions: 'Azioni per {{title}}',
    moveUp: 'Sposta su',
    moveDown: 'Sposta giù',
    rename: 'Rinomina',
    deleteLessonTitle: 'Eliminare questa lezione?',
    deleteLessonMessage: 'Il file viene eliminato definitivamente.',
    publish: 'Pubblica',
    publishTitle: 'Pubblicare questo corso?',
    publishMessage:
      'Potranno seguirlo il Suo team e i clienti con una macchina di questi modelli.',
    unpublish: 'Ritira',
    unpublishTitle: 'Ritirare questo corso?',
    unpublishMessage:
      'Nessuno potrà aprirlo finché non lo pubblica di nuovo. Avanzamento e attestati vengono conservati.',
    delete: 'Elimina il corso',
    deleteTitle: 'Eliminare questo corso?',
    deleteMessage:
      'Lezioni e quiz vengono eliminati definitivamente. Gli attestati vengono conservati.',
  },
  lessonForm: {
    kind: 'Tipo di lezione',
    file: 'File',
    fileRequired: 'Scelga un file.',
    videoHint:
      'Fino a {{megabytes}} MB. L’MP4 (H.264) funziona su ogni telefono.',
    pdfHint: 'Fino a {{megabytes}} MB, senza password.',
  },
  question: {
    text: 'Domanda',
    answer: 'Risposta {{number}}',
    addAnswer: 'Aggiungi una risposta',
    removeAnswer: 'Rimuovi la risposta {{number}}',
    correct: 'Risposta corretta',
    correctHint: 'Ogni partecipante vede le risposte in un ordine diverso.',
    deleteTitle: 'Eliminare questa domanda?',
  },
  refusals: {
    courseFull:
      'Un corso contiene al massimo {{lessonCount}} lezioni e {{questionCount}} domande.',
    courseIncomplete:
      'Un corso pubblicato richiede almeno una lezione e una domanda.',
    courseIsPublished: 'Ritiri il corso prima di eliminarlo.',
    unsupportedLessonFile:
      '{{name}} non è né un PDF né un video MP4, MOV, WebM o 3GP.',
    courseCompleted: 'Ha già superato questo quiz.',
    lessonsNotDone: 'Completi prima tutte le lezioni.',
    noQuizAttemptsLeft: 'Per ora non ha più tentativi. Riprovi domani.',
    quizChanged:
      'Il quiz è cambiato, quindi questo tentativo non conta. Risponda alle domande rimanenti.',
  },
  validation: {
    correctAnswerRequired: 'Scelga la risposta corretta.',
  },
};

export default strings;
