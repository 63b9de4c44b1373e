import type english from '@i18n/en/academy';

const strings: typeof english = {
  title: 'Académie',
  lessons: 'Leçons',
  progress: 'Progression',
  percent: '{{value}}\u00a0%',
  courseCount_one: '{{count}} cours',
  courseCount_other: '{{count}} cours',
  lessonCount_one: '{{count}} leçon',
  lessonCount_other: '{{count}} leçons',
  questionCount_one: '{{count}} question',
  questionCount_other: '{{count}} questions',
  kind: {
    video: 'Vidéo',
    pdf: 'PDF',
  },
  tab: {
    courses: 'Cours',
    certificates: 'Mes certificats',
  },
  state: {
    all: 'Tous',
    notStarted: 'Non commencé',
    inProgress: 'En cours',
    completed: 'Terminé',
  },
  list: {
    empty: 'Aucun cours disponible',
    emptyHint:
      'Un cours apparaît ici dès qu’il est publié pour l’une de vos machines et que son contrat de service inclut l’académie.',
  },
  course: {
    title: 'Cours',
    start: 'Commencer le cours',
    resume: 'Continuer',
    takeQuiz: 'Passer le quiz',
  },
  lesson: {
    done: 'Terminée',
    finish: 'Terminer la leçon',
    finishAndNext: 'Terminer et continuer',
    failed:
      'La leçon ne s’est pas chargée, ou cet appareil ne peut pas afficher son fichier.',
    offline:
      'Les leçons nécessitent une connexion. Vous reprendrez là où vous en étiez.',
  },
  quiz: {
    title: 'Quiz',
    passMark: 'Seuil de réussite\u00a0: {{value}}\u00a0%',
    position: 'Question {{number}} sur {{total}}',
    previous: 'Précédente',
    next: 'Suivante',
    submit: 'Envoyer',
    passed: 'Quiz réussi',
    failed: 'Pas encore réussi',
    locked: 'Le quiz n’est pas ouvert',
    score:
      'Vous avez obtenu {{score}}\u00a0%. Le seuil de réussite est de {{passMark}}\u00a0%.',
    attemptsLeft_one: 'Il vous reste {{count}} tentative aujourd’hui.',
    attemptsLeft_other: 'Il vous reste {{count}} tentatives aujourd’hui.',
    nextAttempt: 'Revoyez les leçons. Prochaine tentative\u00a0: {{time}}',
  },
  certificate: {
    title: 'Certificat de réussite',
    date: 'Date',
    score: 'Score',
    number: 'Numéro du certificat',
    share: 'Partager le certificat',
    empty: 'Aucun certificat',
    emptyHint: 'Terminez un cours et réussissez son quiz pour en obtenir un.',
  },
  learners: {
    title: 'Participants',
    lastActive: 'Dernière activité',
    empty: 'Personne pour l’instant',
    emptyHint:
      'Les personnes apparaissent ici dès qu’elles ouvrent une leçon, et terminent le cours en réussissant le quiz.',
  },
  drafts: {
    title: 'Modifier les cours',
    add: 'Nouveau cours',
    empty: 'Aucun cours',
    emptyHint:
      'Créez un cours à partir de vidéos et de PDF. Il se termine par un quiz et un certificat.',
  },
  form: {
    title: 'Titre',
    description: 'Description',
    passMark: 'Seuil de réussite en pourcentage',
  },
  editor: {
    title: 'Modifier le cours',
    draft: 'Brouillon',
    published: 'Publié',
    liveHint: 'Les participants voient vos modifications aussitôt.',
    addLesson: 'Ajouter une leçon',
    addQuestion: 'Ajouter une question',
    lessonActions: 'Actions pour {{title}}',
    moveUp: 'Monter',
    moveDown: 'Descendre',
    rename: 'Renommer',
    deleteLessonTitle: 'Supprimer cette leçon\u00a0?',
    deleteLessonMessage: 'Son fichier est supprimé définitivement.',
    publish: 'Publier',
    publishTitle: 'Publier ce cours\u00a0?',
    publishMessage:
      'Votre équipe et les clients ayant une machine de ces modèles pourront le suivre.',
    unpublish: 'Retirer',
    unpublishTitle: 'Retirer ce cours\u00a0?',
    unpublishMessage:
      'Personne ne pourra l’ouvrir avant une nouvelle publication. La progression et les certificats sont conservés.',
    delete: 'Supprimer le cours',
    deleteTitle: 'Supprimer ce cours\u00a0?',
    deleteMessage:
      'Ses leçons et son quiz sont supprimés définitivement. Les certificats sont conservés.',
  },
  lessonForm: {
    kind: 'Type de leçon',
    file: 'Fichier',
    fileRequired: 'Choisissez un fichier.',
    videoHint:
      'Jusqu’à {{megabytes}} Mo. Le MP4 (H.264) se lit sur tous les téléphones.',
    pdfHint: 'Jusqu’à {{megabytes}} Mo, sans mot de passe.',
  },
  question: {
    text: 'Question',
    answer: 'Réponse {{number}}',
    addAnswer: 'Ajouter une réponse',
    removeAnswer: 'Retirer la réponse {{number}}',
    correct: 'Bonne réponse',
    correctHint:
      'Chaque participant voit les réponses dans un ordre différent.',
    deleteTitle: 'Supprimer cette question\u00a0?',
  },
  refusals: {
    courseFull:
      'Un cours contient au plus {{lessonCount}} leçons et {{questionCount}} questions.',
    courseIncomplete:
      'Un cours publié doit avoir au moins une leçon et une question.',
    courseIsPublished: 'Retirez le cours avant de le supprimer.',
    unsupportedLessonFile:
      '{{name}} n’est ni un PDF ni une vidéo MP4, MOV, WebM ou 3GP.',
    courseCompleted: 'Vous avez déjà réussi ce quiz.',
    lessonsNotDone: 'Terminez d’abord toutes les leçons.',
    noQuizAttemptsLeft:
      'Vous n’avez plus de tentative pour le moment. Réessayez demain.',
    quizChanged:
      'Le quiz a changé, cette tentative ne compte donc pas. Répondez aux questions restantes.',
  },
  validation: {
    correctAnswerRequired: 'Choisissez la bonne réponse.',
  },
};

export default strings;
