import type english from '@i18n/en/academy';

const strings: typeof english = {
  title: 'Academia',
  lessons: 'Lecciones',
  progress: 'Progreso',
  percent: '{{value}}\u00a0%',
  courseCount_one: '{{count}} curso',
  courseCount_other: '{{count}} cursos',
  lessonCount_one: '{{count}} lección',
  lessonCount_other: '{{count}} lecciones',
  questionCount_one: '{{count}} pregunta',
  questionCount_other: '{{count}} preguntas',
  kind: {
    video: 'Vídeo',
    pdf: 'PDF',
  },
  tab: {
    courses: 'Cursos',
    certificates: 'Mis certificados',
  },
  state: {
    all: 'Todos',
    notStarted: 'Sin empezar',
    inProgress: 'En curso',
    completed: 'Completado',
  },
  list: {
    empty: 'No hay cursos disponibles',
    emptyHint:
      'Un curso aparece aquí cuando se publica para una de sus máquinas y su plan de servicio incluye la academia.',
  },
  course: {
    title: 'Curso',
    start: 'Empezar el curso',
    resume: 'Continuar',
    takeQuiz: 'Hacer el cuestionario',
  },
  lesson: {
    done: 'Hecha',
    finish: 'Terminar la lección',
    finishAndNext: 'Terminar y continuar',
    failed:
      'La lección no se ha cargado o este dispositivo no puede mostrar su archivo.',
    offline: 'Las lecciones necesitan conexión. Continuará donde lo dejó.',
  },
  quiz: {
    title: 'Cuestionario',
    passMark: 'Se aprueba con un {{value}}\u00a0%',
    position: 'Pregunta {{number}} de {{total}}',
    previous: 'Anterior',
    next: 'Siguiente',
    submit: 'Enviar',
    passed: 'Ha aprobado',
    failed: 'Aún no ha aprobado',
    locked: 'El cuestionario no está disponible',
    score:
      'Ha obtenido un {{score}}\u00a0%. Se aprueba con un {{passMark}}\u00a0%.',
    attemptsLeft_one: 'Hoy le queda {{count}} intento.',
    attemptsLeft_other: 'Hoy le quedan {{count}} intentos.',
    nextAttempt: 'Repase las lecciones. Próximo intento: {{time}}',
  },
  certificate: {
    title: 'Certificado de finalización',
    date: 'Fecha',
    score: 'Resultado',
    number: 'Número de certificado',
    share: 'Compartir certificado',
    empty: 'Aún no hay certificados',
    emptyHint: 'Termine un curso y apruebe su cuestionario para obtener uno.',
  },
  learners: {
    title: 'Participantes',
    lastActive: 'Última actividad',
    empty: 'Aún no hay nadie',
    emptyHint:
      'Las personas aparecen aquí al abrir una lección y completan el curso al aprobar el cuestionario.',
  },
  drafts: {
    title: 'Editar cursos',
    add: 'Nuevo curso',
    empty: 'Aún no hay cursos',
    emptyHint:
      'Cree un curso con vídeos y PDF. Termina con un cuestionario y un certificado.',
  },
  form: {
    title: 'Título',
    description: 'Descripción',
    passMark: 'Porcentaje para aprobar',
  },
  editor: {
    title: 'Editar curso',
    draft: 'Borrador',
    published: 'Publicado',
    liveHint: 'Los participantes ven sus cambios de inmediato.',
    addLesson: 'Añadir una lección',
    addQuestion: 'Añadir una pregunta',
    lessonActions: 'Acciones para {{title}}',
    moveUp: 'Subir',
    moveDown: 'Bajar',
    rename: 'Renombrar',
    deleteLessonTitle: '¿Eliminar esta lección?',
    deleteLessonMessage: 'Su archivo se elimina definitivamente.',
    publish: 'Publicar',
    publishTitle: '¿Publicar este curso?',
    publishMessage:
      'Podrán hacerlo su equipo y los clientes con una máquina de estos modelos.',
    unpublish: 'Retirar',
    unpublishTitle: '¿Retirar este curso?',
    unpublishMessage:
      'Nadie podrá abrirlo hasta que vuelva a publicarlo. Se conservan el progreso y los certificados.',
    delete: 'Eliminar el curso',
    deleteTitle: '¿Eliminar este curso?',
    deleteMessage:
      'Sus lecciones y su cuestionario se eliminan definitivamente. Los certificados se conservan.',
  },
  lessonForm: {
    kind: 'Tipo de lección',
    file: 'Archivo',
    fileRequired: 'Elija un archivo.',
    videoHint:
      'Hasta {{megabytes}} MB. MP4 (H.264) se reproduce en cualquier teléfono.',
    pdfHint: 'Hasta {{megabytes}} MB, sin contraseña.',
  },
  question: {
    text: 'Pregunta',
    answer: 'Respuesta {{number}}',
    addAnswer: 'Añadir una respuesta',
    removeAnswer: 'Quitar la respuesta {{number}}',
    correct: 'Respuesta correcta',
    correctHint: 'Cada participante ve las respuestas en otro orden.',
    deleteTitle: '¿Eliminar esta pregunta?',
  },
  refusals: {
    courseFull:
      'Un curso admite como máximo {{lessonCount}} lecciones y {{questionCount}} preguntas.',
    courseIncomplete:
      'Un curso publicado necesita al menos una lección y una pregunta.',
    courseIsPublished: 'Retire el curso antes de eliminarlo.',
    unsupportedLessonFile:
      '{{name}} no es un PDF ni un vídeo MP4, MOV, WebM o 3GP.',
    courseCompleted: 'Ya ha aprobado este cuestionario.',
    lessonsNotDone: 'Termine antes todas las lecciones.',
    noQuizAttemptsLeft: 'Por ahora no le quedan intentos. Inténtelo mañana.',
    quizChanged:
      'El cuestionario ha cambiado y este intento no cuenta. Responda a las preguntas restantes.',
  },
  validation: {
    correctAnswerRequired: 'Elija la respuesta correcta.',
  },
};

export default strings;
