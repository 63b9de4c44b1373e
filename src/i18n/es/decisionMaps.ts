import type english from '@i18n/en/decisionMaps';

const strings: typeof english = {
  title: 'Árboles de decisión',
  mapCount_one: '{{count}} guía paso a paso',
  mapCount_other: '{{count}} guías paso a paso',
  step: 'Paso {{number}}',
  stepCount_one: '{{count}} paso',
  stepCount_other: '{{count}} pasos',
  version: 'Versión {{version}}',
  unavailable: 'No disponible para esta máquina',
  kind: {
    question: 'Pregunta',
    fix: 'Solución',
    orderPart: 'Pedir repuesto',
    openTicket: 'Abrir ticket',
    blank: 'Vacío',
  },
  state: {
    draft: 'Borrador',
    edited: 'Cambios sin publicar',
    published: 'Publicado',
    withdrawn: 'Retirado',
  },
  list: {
    chooseMachine: '¿Qué máquina tiene la avería?',
    chooseMachineHint:
      'Elíjala arriba para ver los árboles de decisión de su modelo.',
    empty: 'No hay árboles de decisión para este modelo',
    emptyHint:
      'Los árboles aparecen aquí al publicarse. Mientras tanto, abra un ticket desde la máquina.',
    inProgress: 'En curso',
  },
  runner: {
    finish: 'Finalizar',
    restart: 'Empezar de nuevo',
    enlargeImage: 'Ampliar la imagen',
    superseded:
      'Se ha publicado una versión más reciente. Termine este recorrido o empiece de nuevo para usarla.',
    withdrawn:
      'Este árbol se ha retirado y puede que sus pasos ya no sean correctos. En caso de duda, deténgase y abra un ticket.',
    cannotOrder:
      'Los repuestos de esta máquina no se pueden pedir en la aplicación. Abra un ticket para solicitarlo.',
  },
  run: {
    title: 'Recorrido del árbol',
    user: 'Realizado por',
    finishedAt: 'Finalizado',
    path: 'Camino seguido',
  },
  ticket: {
    heading:
      'Pasos seguidos en el árbol de decisión «{{title}}», versión {{version}}:',
    outcome: 'Resultado: {{text}}',
  },
  drafts: {
    title: 'Editar árboles',
    add: 'Nuevo árbol',
    empty: 'Aún no hay árboles de decisión',
    emptyHint:
      'Un árbol lleva al operario del síntoma a una solución, un repuesto o un ticket. Empiece por su avería más frecuente.',
  },
  form: {
    title: 'Título',
    titleHint:
      'Nombre el síntoma como lo haría un operario, por ejemplo «Sin presión».',
    create: 'Crear',
  },
  editor: {
    title: 'Editar árbol',
    addStep: 'Añadir un paso',
    rename: 'Renombrar',
    publish: 'Publicar',
    publishTitle: '¿Publicar la versión {{version}}?',
    publishMessage:
      'Los nuevos recorridos la usarán. Los ya iniciados terminan con su propia versión.',
    withdraw: 'Retirar',
    withdrawTitle: '¿Retirar este árbol?',
    withdrawMessage:
      'Nadie podrá iniciarlo hasta que vuelva a publicarlo. Un teléfono sin conexión lo conserva hasta reconectarse.',
    deleteTitle: '¿Eliminar este árbol?',
    deleteMessage:
      'Sus pasos e imágenes se eliminan definitivamente. Sus recorridos permanecen en el historial de las máquinas.',
  },
  node: {
    kind: 'Tipo de paso',
    text: 'Instrucción',
    blankText: 'Aún sin instrucción',
    part: 'Repuesto',
    image: 'Imagen',
    addImage: 'Añadir una imagen',
    removeImage: 'Quitar la imagen',
    start: 'Inicio',
    makeStart: 'Empezar el árbol en este paso',
    answers: 'Respuestas',
    answersHint: 'Una simple instrucción solo necesita una.',
    yes: 'Sí',
    no: 'No',
    answer: 'Respuesta {{number}}',
    addAnswer: 'Añadir una respuesta',
    removeAnswer: 'Quitar la respuesta {{number}}',
    target: 'La respuesta {{number}} lleva a',
    newTarget: 'Un paso nuevo',
    deletedTarget: 'Un paso eliminado',
    delete: 'Eliminar este paso',
    deleteTitle: '¿Eliminar este paso?',
    deleteMessage:
      'Las respuestas que llevan aquí necesitarán otro paso antes de publicar.',
    deleted: 'Otra persona ha eliminado este paso. Al guardar se restaura.',
  },
  flag: {
    danglingLink: 'Enlace roto',
    unreachable: 'Inaccesible',
    closedLoop: 'Bucle sin salida',
  },
  problem: {
    title_one: '{{count}} problema por resolver',
    title_other: '{{count}} problemas por resolver',
    hint: 'Elija un problema para abrir su paso.',
    blank: 'El paso {{number}} está vacío.',
    danglingLink:
      'En el paso {{number}}, la respuesta «{{label}}» lleva a un paso eliminado.',
    unreachable: 'No se puede llegar al paso {{number}} desde el inicio.',
    closedLoop_one: 'El paso {{numbers}} solo lleva a sí mismo.',
    closedLoop_other: 'Los pasos {{numbers}} forman un bucle sin salida.',
  },
  overview: {
    title: 'Vista general',
    partial:
      'El árbol continúa en los pasos con línea discontinua. Elija uno para ver lo que sigue.',
    toStart: 'Volver al inicio',
  },
  trial: {
    title: 'Prueba',
    hint: 'Está probando el borrador. No se registra nada.',
    end: 'Terminar la prueba',
  },
  refusals: {
    mapHasProblems:
      'El árbol aún no se puede publicar. Revise estos pasos: {{steps}}.',
    mapIsPublished: 'Retire el árbol antes de eliminarlo.',
    mapTooLarge:
      'Este árbol tiene más de {{limit}} pasos o demasiado texto. Divídalo en varios.',
    notAnImage: '{{name}} no es una imagen compatible. Use JPEG o PNG.',
    pathNotInMap:
      'Estas respuestas no llevan a un resultado en la versión {{version}} del árbol. Recórralo de nuevo.',
    startNodeRequired:
      'El árbol empieza en este paso. Elija antes otro paso como inicio.',
  },
  validation: {
    duplicateLabel: 'Otra respuesta tiene el mismo texto.',
  },
};

export default strings;
