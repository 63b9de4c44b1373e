import type english from '@i18n/en/knowledge';

const strings: typeof english = {
  title: 'Base de conocimiento',
  writeArticle: 'Escribir un artículo',
  allModels: 'Todos los modelos',
  state: {
    draft: 'Borrador',
    edited: 'Cambios sin publicar',
    published: 'Publicado',
  },
  list: {
    search: 'Buscar artículos',
    filter: { all: 'Todos', drafts: 'Borradores', published: 'Publicados' },
    empty: 'Aún no hay artículos',
    emptyForStaff:
      'Anote lo que resolvió un problema. Los artículos publicados también responden en el chat del manual.',
    emptyForCustomer:
      'Aquí aparecen los artículos que el servicio técnico publica para sus máquinas.',
    noMatch: 'Ningún artículo coincide',
    noMatchHint:
      'Pruebe con menos palabras, el nombre de una pieza o un código de error.',
    noMatchForFilter: 'Elija otro filtro u otro modelo.',
    offline: 'Solo figuran los artículos abiertos en este dispositivo.',
    truncated:
      'Estos son los primeros {{limit, number}} artículos. Use la búsqueda para ver los demás.',
    unavailable: 'La base de conocimiento no está disponible',
  },
  article: {
    title: 'Artículo',
    unavailable: 'Este artículo no está disponible',
    publishedOn: 'Publicado el {{date}}',
    editedBy: 'Editado el {{date}} por {{name}}',
    cached:
      'Esta copia se guardó en su dispositivo. Puede estar desactualizada.',
    cited: 'Citado en la respuesta',
    draftHint:
      'Solo su personal ve este borrador, que aún no responde preguntas.',
    editedHint:
      'Los lectores ven la versión de abajo hasta que publique los cambios.',
    continueEditing: 'Seguir editando',
    openTicket: 'Abrir el ticket original',
    unpublish: 'Retirar',
    unpublishTitle: '¿Retirar este artículo?',
    unpublishMessage:
      'Desaparece al instante de la búsqueda de los clientes y de todas las respuestas, y queda aquí como borrador.',
    delete: 'Eliminar artículo',
    deleteTitle: '¿Eliminar este artículo?',
    deleteMessage: 'Se elimina definitivamente y no responde más preguntas.',
  },
  editor: {
    newTitle: 'Nuevo artículo',
    editTitle: 'Editar artículo',
    title: 'Título',
    titlePlaceholder: 'El problema o la tarea',
    body: 'Texto',
    bodyHint:
      'Empiece una línea con # para un título, 1. para un paso, - para una lista o Advertencia: para un aviso de seguridad.',
    preview: 'Vista previa',
    publish: 'Publicar',
    saveDraft: 'Guardar borrador',
    fromTicketTitle: 'Revise antes de publicar',
    fromTicket:
      'Se omiten las notas internas y se sustituyen los nombres y datos de contacto reconocidos, como en [nombre]. Compruebe si queda alguno.',
    forQuestion: 'Una vez publicado, responde a esta pregunta',
    restriction:
      'Quitar un modelo o elegir «Solo interno» surte efecto al guardar, aunque sea como borrador.',
    deleted:
      'Un compañero ha eliminado este artículo. Al guardar, su texto queda como uno nuevo.',
    invalid: 'No se ha guardado nada. Revise los campos marcados arriba.',
  },
  review: {
    title: 'Preguntas por revisar',
    state: {
      open: 'Abiertas',
      settled: 'Respondidas',
      dismissed: 'Descartadas',
    },
    unanswered: '{{count}} sin respuesta',
    unhelpful: '{{count}} sin utilidad',
    lastAsked: 'Última vez: {{date}}',
    empty: {
      open: {
        title: 'Nada que revisar',
        message:
          'Aquí aparecen las preguntas que el chat del manual no pudo responder o cuya respuesta no sirvió.',
      },
      settled: {
        title: 'Aún ninguna respondida',
        message:
          'Elija una pregunta abierta y fije un pasaje o escriba un artículo.',
      },
      dismissed: {
        title: 'Ninguna descartada',
        message: 'Descarte una pregunta abierta si no necesita respuesta.',
      },
    },
  },
  group: {
    title: 'Pregunta',
    askCount_one: 'Planteada una vez',
    askCount_other: 'Planteada {{count}} veces',
    actions: 'Respóndala para la próxima vez',
    replaceActions: 'Cambiar la respuesta',
    pinPassage: 'Fijar un pasaje',
    pinPassageHint: 'La respuesta ya está en un manual.',
    writeArticleHint: 'La respuesta aún no está escrita.',
    pinArticle: 'Fijar un artículo',
    pinArticleHint: 'Un artículo publicado la cubre.',
    addTerm: 'Añadir al glosario',
    addTermHint: 'El manual usa otra palabra.',
    termSaved:
      'Añadido al glosario. Pruebe de nuevo la pregunta y descártela si ya tiene respuesta.',
    givenAnswer: 'La respuesta fue: {{quote}}',
    examples: 'Últimas preguntas',
    shortfall: { unanswered: 'Sin respuesta', unhelpful: 'No útil' },
    dismiss: 'Descartar',
    reopen: 'Reabrir',
  },
  pins: {
    title: 'Respuestas fijadas',
    current: 'Respuesta fijada',
    pinPassage: 'Fijar este pasaje',
    pinArticle: 'Fijar este artículo',
    staffOnlyHint: 'Los clientes no recibirán esta respuesta.',
    withdrawnHint: 'Su fuente se sustituyó o eliminó, así que ya no responde.',
    openGroup: 'Abrir la pregunta',
    remove: 'Dejar de fijar',
    removeTitle: '¿Dejar de fijar esta respuesta?',
    removeMessage:
      'Las preguntas parecidas se buscarán en los manuales como de costumbre.',
    empty: 'Aún no hay nada fijado',
    emptyHint:
      'Elija una pregunta por revisar y fije el pasaje que la responde.',
    noArticle: 'Ningún artículo publicado coincide',
    noArticleHint:
      'Pruebe con otras palabras o escriba un artículo para este modelo.',
  },
  glossary: {
    title: 'Glosario',
    add: 'Añadir palabras',
    edit: 'Editar palabras',
    words: 'Palabras para lo mismo',
    wordsHint: 'Sepárelas con comas e incluya la que usa el manual.',
    wordsPlaceholder: 'carro, corredera',
    empty: 'Aún no hay palabras',
    emptyHint:
      'Añada cómo llaman a las cosas su equipo y sus clientes, para que el chat del manual los entienda.',
    delete: 'Eliminar «{{word}}»',
    deleteTitle: '¿Eliminar «{{word}}»?',
    deleteMessage:
      'El chat del manual dejará de tratar estas palabras como equivalentes.',
  },
  refusals: {
    ticketNotResolved:
      'Resuelva el ticket antes de convertirlo en un artículo.',
  },
  validation: {
    articleBodyRequired: 'Escriba el texto antes de publicar.',
    articleModelRequired: 'Elija al menos un modelo antes de publicar.',
  },
};

export default strings;
