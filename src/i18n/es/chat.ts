import type english from '@i18n/en/chat';

const strings: typeof english = {
  title: 'Preguntar al manual',
  question: 'Pregunta o código de error',
  ask: 'Preguntar',
  searching: 'Buscando en los manuales…',
  offline:
    'Para preguntar hace falta conexión. Puede leer las respuestas guardadas.',
  newConversation: 'Nueva conversación',
  openTicket: 'Abrir un ticket',
  choose: { title: '¿De qué máquina se trata?', model: 'O un modelo entero' },
  start: {
    title: '¿Qué necesita saber?',
    message:
      'Pregunte con sus palabras o escriba un código de error. Las respuestas salen de los manuales de este modelo e indican su página.',
    recorded: 'Las preguntas quedan en el historial de la máquina.',
    try: 'Pruebe una pregunta o un tema',
  },
  answer: {
    safety: 'Aviso de seguridad',
    safetyBelow: 'Lea antes el aviso de seguridad de abajo',
    fromScan: 'De una página escaneada',
    context: 'Contexto en el manual',
    pinned: 'Elegida por el servicio técnico',
    corrected: 'Se buscó «{{used}}» en lugar de «{{typed}}».',
    written: 'Redactada por un modelo de lenguaje',
    ownWords: 'En palabras del manual',
    variants:
      'El valor depende de la variante: {{names}}. Compruebe en la placa cuál es la suya.',
    scanned:
      'El reconocimiento de texto puede leer mal los valores. Compruébelos en la propia página.',
    sources_one: 'Fuente',
    sources_other: 'Fuentes',
    further: 'Otros posibles resultados',
  },
  noAnswer: {
    title: 'No se encontró respuesta en los manuales',
    message:
      'Pruebe con otras palabras o déjelo en manos del servicio técnico.',
    closest: 'Páginas más afines, no una respuesta',
  },
  source: {
    named: '{{title}}, página {{page}}',
    page: 'Página {{page}}',
    printed: 'impresa como {{printedPage}}',
    article: 'Artículo',
    scanned: 'Escaneada',
    staffOnly: 'Solo interno',
  },
  lapse: {
    askAgain: 'Volver a preguntar',
    superseded: {
      title: 'Sustituida',
      message:
        'Una revisión más reciente ha sustituido esta fuente. Vuelva a preguntar antes de actuar.',
    },
    withdrawn: {
      title: 'Retirada',
      message:
        'Esta fuente ya no está disponible. Vuelva a preguntar antes de actuar.',
    },
  },
  rating: {
    label: '¿Le ha servido?',
    helpful: 'Útil',
    unhelpful: 'No útil',
    noted:
      'El servicio técnico revisará esta respuesta. Si quiere que le contesten, abra un ticket.',
  },
  saved: {
    title: 'Sus conversaciones',
    questions_one: '{{count}} pregunta',
    questions_other: '{{count}} preguntas',
    delete: 'Eliminar «{{title}}»',
    deleteTitle: '¿Eliminar esta conversación?',
    deleteMessage:
      'Sus respuestas se eliminan definitivamente. Se conservan las preguntas del historial de la máquina y las que revisa el servicio técnico.',
  },
  noManuals: {
    title: 'Aún no hay manuales de este modelo',
    admin:
      'Suba un manual en PDF. Responderá preguntas en cuanto esté indexado.',
    agent: 'Pida a un administrador que suba uno.',
    customer: 'Abra un ticket y el servicio técnico responderá a su pregunta.',
  },
  barred: {
    title: 'Los manuales no están disponibles',
    claimUnconfirmed: {
      title: 'Pendiente de confirmación',
      message:
        'Podrá preguntar cuando el fabricante confirme su máquina. Hasta entonces, abra un ticket.',
    },
    notInPlan: {
      title: 'No incluido en su plan de servicio',
      message:
        'El plan de esta máquina no incluye los manuales. Abra un ticket para hacer su pregunta o pedir que se añadan.',
    },
  },
  ticket: {
    asked: 'Pregunta al manual: {{question}}',
    askedBefore: 'Pregunta anterior: {{question}}',
    noAnswer: 'No se encontró respuesta.',
    read: 'Leído: {{pages}}',
    closest: 'Páginas más afines: {{pages}}',
  },
  passages: {
    title: 'Pasajes sugeridos',
    search: 'Buscar en los manuales',
    insert: 'Insertar con la fuente',
    notesOnly:
      'Este cliente no puede leer la fuente, así que solo va en notas internas.',
    none: 'Ningún pasaje encaja',
    tryOthers: 'Busque una pieza, un síntoma o un código de error.',
    offline: 'Para buscar en los manuales hace falta conexión.',
  },
  refusals: {
    conversationFull:
      'Una conversación admite {{limit, number}} preguntas. Empiece una nueva.',
    passageGone: 'Este pasaje se ha sustituido o eliminado. Vuelva a buscar.',
    questionTooVague: 'Esta pregunta no menciona nada que permita reconocerla.',
    articleNotForModel:
      'Publique antes el artículo para el modelo de esta pregunta.',
    tooManyPins:
      'Este modelo no admite más respuestas fijadas. Quite antes algunas.',
    glossaryFull: 'El glosario está lleno. Quite antes algunos términos.',
  },
  validation: { twoWords: 'Introduzca al menos dos palabras distintas.' },
};

export default strings;
