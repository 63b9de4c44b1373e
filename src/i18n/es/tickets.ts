import type english from '@i18n/en/tickets';
import ticketRefusals from './ticketRefusals';

const strings: typeof english = {
  ...ticketRefusals,
  unassigned: 'Sin asignar',
  queue: {
    mine: 'Míos',
    unassigned: 'Sin asignar',
    atRisk: 'En riesgo',
    waiting: 'En espera',
    open: 'Abiertos',
    finished: 'Terminados',
  },
  list: {
    title: 'Tickets',
    queues: 'Colas',
    waitingForYou: 'Espera su respuesta',
    savedReplies: 'Respuestas guardadas',
    search: 'Buscar tickets',
    searchPlaceholder: 'Número, serie o palabras',
    searchedCache:
      'Sin conexión: solo se buscó en los tickets guardados en este dispositivo.',
    order: {
      deadline: 'Por plazo más próximo',
      finished: 'Últimos terminados primero',
      search: 'De todas las colas, recientes primero',
    },
    noneOpen: {
      title: 'Elija un ticket',
      message: 'Se abre aquí, junto a la lista.',
    },
    showAllOpen: 'Ver todos los abiertos',
  },
  empty: {
    mine: {
      title: 'No tiene nada asignado',
      message: 'Tome el siguiente de los tickets abiertos.',
    },
    unassigned: {
      title: 'Nada sin asignar',
      message: 'Los tickets nuevos esperan aquí hasta que alguien los toma.',
    },
    atRisk: {
      title: 'Ningún plazo en riesgo',
      message: 'Un ticket aparece aquí al consumir el 80\u00a0% de su tiempo.',
    },
    waiting: {
      title: 'Nada en espera',
      message:
        'Un ticket aparece aquí mientras el servicio técnico espera una respuesta.',
    },
    open: {
      title: 'No hay tickets abiertos',
      message: 'Abra uno cuando una máquina necesite atención.',
    },
    finished: {
      title: 'Aún no hay nada terminado',
      message: 'Aquí se conservan los tickets resueltos y cerrados.',
    },
    filtered: {
      title: 'Ningún ticket cumple estos filtros',
      message: 'Quite un filtro para ver más.',
    },
    search: {
      title: 'Ningún ticket encontrado',
      message: 'Pruebe con su número, el número de serie o menos palabras.',
    },
  },
  filter: {
    title: 'Filtros',
    status: 'Estado',
    priority: 'Prioridad',
    machineId: 'Máquina',
    customerId: 'Cliente',
    assigneeId: 'Responsable',
    any: 'Cualquiera',
    show: 'Ver tickets',
    clear: 'Quitar filtros',
    remove: 'Quitar el filtro {{name}}',
  },
  assign: {
    title: 'Asignar a',
    me: '{{name}} (usted)',
    select: 'Seleccionar',
    selectAll: 'Marcar todos',
    selectNone: 'Desmarcar',
    selected: 'Selección: {{count}}',
    action: 'Asignar',
    limit: 'Puede asignar hasta {{limit}} tickets a la vez.',
    assigned_one: '{{count}} ticket asignado a {{name}}.',
    assigned_other: '{{count}} tickets asignados a {{name}}.',
    released_one: '{{count}} ticket queda sin asignar.',
    released_other: '{{count}} tickets quedan sin asignar.',
    skipped_one: '{{count}} ticket cerrado se dejó como estaba.',
    skipped_other: '{{count}} tickets cerrados se dejaron como estaban.',
  },
  form: {
    new: 'Nuevo ticket',
    edit: 'Ticket sin enviar',
    heading: '¿Qué ocurre?',
    title: 'Título',
    titlePlaceholder: 'El problema en pocas palabras',
    description: 'Descripción',
    descriptionPlaceholder:
      'Qué pasó, desde cuándo y el código de error, si lo hay',
    priority: 'Prioridad',
    priorityHint: {
      low: 'Una pregunta o una petición. La máquina funciona.',
      normal: 'Algo falla, pero se sigue trabajando.',
      high: 'La producción o la calidad se resienten.',
      critical: 'La máquina está parada o no es segura.',
    },
    channel: 'Canal',
    requester: 'Solicitante',
    ownRequest: 'Yo',
    requesterHint: 'Se avisa a esta persona de las respuestas.',
    attachments: 'Fotos y archivos',
    chooseMachine: 'Elija la máquina.',
    send: 'Enviar ticket',
    sendsLater:
      'Sin conexión. El ticket se guarda en este dispositivo y saldrá cuando vuelva.',
    draftRestored: 'Este es el borrador que dejó aquí.',
    discardDraft: 'Descartar borrador',
    alreadyOpen_one: 'Esta máquina ya tiene un ticket abierto',
    alreadyOpen_other: 'Esta máquina ya tiene tickets abiertos',
    alreadyOpenHint: 'Si es el mismo problema, escriba allí.',
    allOpen: 'Ver todos',
  },
  card: {
    unread: 'No leído',
    unnumbered: 'Nuevo ticket',
    redactedTitle: 'Título suprimido',
  },
  outbox: {
    waiting: 'Aún sin enviar. Saldrá cuando vuelva la conexión.',
    sending: 'Aún sin enviar. Enviando…',
    sent: 'Enviado',
    refused: 'No enviado',
    sendAgain: 'Reenviar',
    discardTitle: '¿Descartar lo que ha escrito?',
    discardMessage: 'No se ha enviado y se eliminará de este dispositivo.',
    discardWithMessages_one:
      'Este ticket y el mensaje que le añadió se eliminarán de este dispositivo.',
    discardWithMessages_other:
      'Este ticket y los {{count}} mensajes que le añadió se eliminarán de este dispositivo.',
  },
};

export default strings;
