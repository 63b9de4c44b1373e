import type english from '@i18n/en/thread';

const strings: typeof english = {
  title: 'Ticket',
  numbered: 'Ticket {{number}}',
  showDetails: 'Ver los detalles',
  facts: {
    machine: 'Máquina',
    customer: 'Cliente',
    requester: 'Solicitante',
    priority: 'Prioridad',
    assignee: 'Responsable',
    tags: 'Etiquetas',
    followers: 'Seguidores',
    none: 'Ninguno',
  },
  links: {
    related: 'Vinculado a {{number}}',
    followUp: 'Continúa en {{number}}',
    origin: 'Sigue a {{number}}',
    mergedFrom: 'Incluye {{number}}',
    mergedInto: 'Fusionado con {{number}}',
    open: 'Abrir {{number}}',
  },
  thread: {
    earlier: 'Ver mensajes anteriores',
    newest: 'Ir al último mensaje',
    unseen: 'Mensaje nuevo',
    notSaved:
      'Sin conexión. Los mensajes no guardados en este dispositivo aparecerán cuando vuelva.',
    note: 'Nota interna',
    written: 'Escrito: {{written}}, recibido: {{received}}',
    opened: 'Abrió el ticket',
    openedBy: 'Abrió el ticket · {{channel}}',
    citation: '{{title}}, página {{page}}',
    redactedMessage: 'Este mensaje se ha suprimido.',
    redactedText: 'Este texto se ha suprimido.',
    redactedFiles_one: 'Se ha suprimido {{count}} archivo.',
    redactedFiles_other: 'Se han suprimido {{count}} archivos.',
    setsStatus: 'Cambia el estado a «{{status}}»',
  },
  presence: {
    viewing: '{{name}} lo está viendo',
    typing: '{{name}} está escribiendo…',
    others: '+{{count}} más',
  },
  composer: {
    kind: 'Tipo de mensaje',
    withDraft: '{{name}}, con borrador',
    everyone: {
      tab: 'Respuesta',
      field: 'Respuesta',
      placeholder: 'Responder al cliente',
      send: 'Enviar respuesta',
    },
    staff: {
      tab: 'Nota',
      field: 'Nota interna',
      placeholder: 'Solo para su personal',
      send: 'Añadir nota interna',
    },
    customer: { field: 'Mensaje', placeholder: 'Mensaje', send: 'Enviar' },
    sendAnd: {
      waiting_customer: 'Enviar y esperar',
      resolved: 'Enviar y resolver',
    },
    status: 'Estado tras el envío',
    keepStatus: 'Dejarlo como está',
    removeCitation: 'Quitar la fuente {{name}}',
    closed:
      'Un ticket cerrado no admite respuestas. Aún puede añadir una nota.',
    goesTo: 'Lo que escriba aquí va a {{number}}.',
    opensFollowUp:
      'Este ticket está cerrado. Un mensaje abre otro de seguimiento.',
    reopens: 'Al enviarlo se reabre el ticket.',
    awaited: 'El servicio técnico espera su respuesta.',
  },
  delivery: {
    elsewhere: 'Su mensaje fue al ticket {{number}}.',
    statusSkipped:
      'Su respuesta se envió, pero el ticket ya había cambiado y no pasó a «{{status}}».',
    dismiss: 'Entendido',
  },
  correction: {
    title: 'Editar mensaje sin enviar',
    asNote: 'Convertir en nota interna',
  },
  status: {
    button: 'Estado: {{status}}',
    current: 'Ahora: {{status}}',
    resume: {
      label: 'Reanudar el trabajo',
      detail: 'El plazo de resolución vuelve a correr.',
    },
    wait: {
      label: 'Esperar al cliente',
      detail: 'Requiere un mensaje. Pausa el plazo de resolución.',
    },
    resolve: {
      label: 'Resolver',
      detail: 'El cliente tiene 7 días para confirmar o reabrir.',
    },
    reopen: {
      label: 'Reabrir',
      detail: 'Los plazos siguen con el tiempo que quedaba.',
    },
    closeDuplicate: {
      label: 'Cerrar como duplicado',
      detail: 'Requiere un motivo. Es definitivo.',
    },
  },
  actions: {
    title: 'Acciones del ticket',
    status: 'Cambiar estado',
    take: 'Asignármelo',
    assign: 'Asignar',
    priority: 'Cambiar prioridad',
    rename: 'Editar título',
    logCall: 'Registrar llamada',
    workOrder: 'Crear orden de trabajo',
    tags: 'Editar etiquetas',
    follow: 'Seguir',
    unfollow: 'Dejar de seguir',
    article: 'Escribir un artículo',
    link: 'Vincular un ticket',
    merge: 'Fusionar con otro ticket',
    move: 'Mover a otra máquina',
    redact: 'Suprimir contenido',
  },
  rename: { hint: 'El título anterior queda en el historial.' },
  reason: { label: 'Motivo', hint: 'El cliente ve este motivo.' },
  wait: { label: '¿Qué necesita del cliente?' },
  priority: {
    message: 'Los plazos se recalculan desde la apertura del ticket.',
  },
  duplicate: {
    message: 'Un ticket cerrado no se puede reabrir.',
    confirm: 'Cerrar ticket',
  },
  tags: {
    label: 'Nueva etiqueta',
    hint: 'Solo su personal ve las etiquetas. Separe varias con comas.',
    add: 'Añadir etiqueta',
    remove: 'Quitar la etiqueta {{tag}}',
  },
  picker: {
    noneOpen: 'Este cliente no tiene otro ticket abierto.',
    noneFound: 'Ningún ticket de este cliente coincide. Pruebe con su número.',
  },
  link: { remove: 'Quitar el vínculo con {{number}}' },
  merge: {
    title: '¿Fusionar {{from}} con {{into}}?',
    message:
      '{{from}} se cierra definitivamente y la conversación sigue en {{into}} «{{title}}». Rigen los plazos más próximos.',
    confirm: 'Fusionar',
  },
  move: {
    message:
      'Los plazos se recalculan con las condiciones de esa máquina. Ambos historiales registran el cambio.',
    confirm: 'Mover',
  },
  redact: {
    open: 'Suprimir lo que escribió {{name}}',
    openReason: 'Suprimir el motivo',
    message:
      'Se borra para todos y no se puede deshacer. El historial registra quién lo hizo.',
    confirm: 'Suprimir',
    part: {
      message: 'Todo el mensaje',
      title: 'El título y los títulos anteriores',
      reason: 'El motivo',
      description: 'La descripción',
      ratingComment: 'Los comentarios de valoración',
    },
  },
  resolution: {
    question: '¿Se ha resuelto el problema?',
    closes: 'Si no responde, el ticket se cierra el {{date}}.',
    close: 'Sí, cerrarlo',
    reopen: 'No, reabrir',
  },
  rating: {
    question: '¿Qué tal el servicio?',
    title: 'Valoración',
    stars_one: '{{count}} estrella de 5',
    stars_other: '{{count}} estrellas de 5',
    comment: 'Comentario',
    send: 'Enviar valoración',
  },
  saved: {
    title: 'Respuestas guardadas',
    insert: 'Insertar una respuesta guardada',
    new: 'Nueva respuesta',
    edit: 'Editar respuesta',
    emptyTitle: 'Aún no hay respuestas guardadas',
    emptyMessage:
      'Escriba una vez una respuesta frecuente y todo el equipo podrá insertarla en cualquier ticket.',
    name: 'Nombre',
    namePlaceholder: 'Pedir una foto',
    body: 'Texto',
    placeholders: 'Variables',
    placeholdersHint:
      'Toque una para insertarla. Se rellena con los datos del ticket.',
    placeholder: {
      requester: 'Solicitante',
      agent: 'Su nombre',
      customer: 'Cliente',
      number: 'Número del ticket',
      title: 'Título del ticket',
      serial: 'N.º de serie',
      model: 'Modelo',
    },
    deleteTitle: '¿Eliminar «{{name}}»?',
    deleteMessage:
      'Se elimina para todo el equipo. Los mensajes enviados se conservan.',
  },
};

export default strings;
