export default {
  title: 'Academy',
  lessons: 'Lessons',
  progress: 'Progress',
  percent: '{{value}}%',
  courseCount_one: '{{count}} course',
  courseCount_other: '{{count}} courses',
  lessonCount_one: '{{count}} lesson',
  lessonCount_other: '{{count}} lessons',
  questionCount_one: '{{count}} question',
  questionCount_other: '{{count}} questions',
  kind: {
    video: 'Video',
    pdf: 'PDF',
  },
  tab: {
    courses: 'Courses',
    certificates: 'My certificates',
  },
  state: {
    all: 'All',
    notStarted: 'Not started',
    inProgress: 'In progress',
    completed: 'Completed',
  },
  list: {
    empty: 'No courses available',
    emptyHint:
      'A course appears here once it is published for one of your machines and its service plan includes the academy.',
  },
  course: {
    title: 'Course',
    start: 'Start the course',
    resume: 'Continue',
    takeQuiz: 'Take the quiz',
  },
  lesson: {
    done: 'Done',
    finish: 'Finish the lesson',
    finishAndNext: 'Finish and continue',
    failed: 'The lesson did not load, or this device cannot show its file.',
    offline: 'Lessons need a connection. You will continue where you stopped.',
  },
  quiz: {
    title: 'Quiz',
    passMark: 'Pass mark {{value}}%',
    position: 'Question {{number}} of {{total}}',
    previous: 'Previous',
    next: 'Next',
    submit: 'Submit',
    passed: 'You passed',
    failed: 'Not passed yet',
    locked: 'The quiz is not open',
    score: 'You scored {{score}}%. The pass mark is {{passMark}}%.',
    attemptsLeft_one: 'You have {{count}} attempt left today.',
    attemptsLeft_other: 'You have {{count}} attempts left today.',
    nextAttempt: 'Go through the lessons again. Next attempt: {{time}}',
  },
  certificate: {
    title: 'Certificate of completion',
    date: 'Date',
    score: 'Score',
    number: 'Certificate number',
    share: 'Share the certificate',
    empty: 'No certificates yet',
    emptyHint: 'Finish a course and pass its quiz to get one.',
  },
  learners: {
    title: 'Learners',
    lastActive: 'Last active',
    empty: 'Nobody here yet',
    emptyHint:
      'People appear here once they open a lesson, and count as completed once they pass the quiz.',
  },
  drafts: {
    title: 'Edit courses',
    add: 'New course',
    empty: 'No courses yet',
    emptyHint:
      'Create a course from videos and PDFs. It ends with a quiz and a certificate.',
  },
  form: {
    title: 'Title',
    description: 'Description',
    passMark: 'Pass mark in percent',
  },
  editor: {
    title: 'Edit course',
    draft: 'Draft',
    published: 'Published',
    liveHint: 'Learners see your changes at once.',
    addLesson: 'Add a lesson',
    addQuestion: 'Add a question',
    lessonActions: 'Actions for {{title}}',
    moveUp: 'Move up',
    moveDown: 'Move down',
    rename: 'Rename',
    deleteLessonTitle: 'Delete this lesson?',
    deleteLessonMessage: 'Its file is deleted for good.',
    publish: 'Publish',
    publishTitle: 'Publish this course?',
    publishMessage:
      'Your team can then take it, and so can customers with a machine of these models.',
    unpublish: 'Withdraw',
    unpublishTitle: 'Withdraw this course?',
    unpublishMessage:
      'Nobody can open it until you publish it again. Progress and certificates are kept.',
    delete: 'Delete the course',
    deleteTitle: 'Delete this course?',
    deleteMessage:
      'Its lessons and quiz are deleted for good. Certificates are kept.',
  },
  lessonForm: {
    kind: 'Kind of lesson',
    file: 'File',
    fileRequired: 'Choose a file.',
    videoHint: 'Up to {{megabytes}} MB. MP4 (H.264) plays on every phone.',
    pdfHint: 'Up to {{megabytes}} MB, without a password.',
  },
  question: {
    text: 'Question',
    answer: 'Answer {{number}}',
    addAnswer: 'Add an answer',
    removeAnswer: 'Remove answer {{number}}',
    correct: 'Correct answer',
    correctHint: 'Each learner sees the answers in a different order.',
    deleteTitle: 'Delete this question?',
  },
  refusals: {
    courseFull:
      'A course holds at most {{lessonCount}} lessons and {{questionCount}} questions.',
    courseIncomplete:
      'A published course needs at least one lesson and one question.',
    courseIsPublished: 'Withdraw the course before you delete it.',
    unsupportedLessonFile:
      '{{name}} is neither a PDF nor an MP4, MOV, WebM or 3GP video.',
    courseCompleted: 'You have already passed this quiz.',
    lessonsNotDone: 'Finish every lesson first.',
    noQuizAttemptsLeft:
      'You have no attempts left for now. Try again tomorrow.',
    quizChanged:
      'The quiz has changed, so this attempt was not counted. Answer the remaining questions.',
  },
  validation: {
    correctAnswerRequired: 'Choose the correct answer.',
  },
};
