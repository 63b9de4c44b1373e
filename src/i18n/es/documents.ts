import type english from '@i18n/en/documents';

const strings: typeof english = {
  title: 'Documentos',
  document: 'Documento',
  upload: 'Subir un manual',
  pages_one: '{{count, number}} página',
  pages_other: '{{count, number}} páginas',
  revision: 'Revisión {{number}}',
  list: {
    allModels: 'Todos los modelos',
    empty: 'Aún no hay documentos',
    emptyForModel: 'No hay documentos de este modelo',
    uploadFirst:
      'Suba un manual en PDF. Los operarios podrán leerlo y hacerle preguntas.',
    askAdmin: 'Un administrador puede subir manuales aquí.',
  },
  state: { pending: 'Indexando', indexed: 'Indexado', failed: 'Error' },
  replacementState: {
    pending: 'Indexando revisión',
    failed: 'Error en la revisión',
  },
  progress: {
    waiting: 'Abriendo el archivo…',
    reading: '{{read, number}} de {{pages, number}} páginas leídas',
    finishing: 'Creando el índice de búsqueda…',
    hint: 'Puede salir de esta pantalla. Cada página escaneada tarda unos segundos.',
  },
  failure: {
    title: 'No se pudo indexar {{name}}',
    notPdf: 'El archivo no es un PDF.',
    passwordProtected: 'El PDF pide contraseña. Suba una copia sin ella.',
    damaged: 'El PDF está dañado. Vuelva a exportarlo o descargarlo.',
    tooLarge: 'El PDF supera los 100 MB. Divídalo en partes.',
    tooManyPages: 'El PDF tiene más de 3000 páginas. Divídalo en partes.',
    nothingSearchable:
      'No se pudo leer texto en ninguna página. Suba un PDF con texto o un escaneo más nítido.',
    libraryFull:
      'Uno de sus modelos tiene demasiados documentos y artículos. Elimine algunos e inténtelo de nuevo.',
    stuck:
      'La indexación se interrumpió cada vez. Inténtelo de nuevo o divida el PDF en partes.',
    stuckAt:
      'La lectura se interrumpió cada vez cerca de la página {{page}}. Vuelva a exportar el PDF u omita esa página.',
  },
  audience: {
    label: 'Quién puede leerlo',
    everyone: 'Todos',
    staff: 'Solo interno',
    customer: 'Un cliente',
    machines: 'Máquinas indicadas',
  },
  audienceHint: {
    everyone: 'Su personal y todo cliente con una máquina de estos modelos.',
    staff: 'Los clientes nunca lo ven, ni siquiera en las respuestas.',
    customer: 'Su personal y este cliente, para sus máquinas de estos modelos.',
    machines: 'Su personal y los propietarios de estas máquinas.',
  },
  form: {
    edit: 'Editar documento',
    file: 'Archivo PDF',
    chooseFile: 'Elegir un archivo',
    fileHint: 'Hasta 100 MB y 3000 páginas.',
    noFile: 'Elija un PDF.',
    name: 'Título',
    nameHint: 'Se muestra en cada respuesta que lo cita.',
    machines: 'Máquinas',
    submit: 'Subir',
    resume: 'Reanudar la subida',
    uploading: 'Subiendo',
    uploaded: 'Subido: {{sent}} de {{size}}',
  },
  detail: {
    open: 'Abrir el manual',
    models: 'Modelos',
    file: 'Archivo',
    published: 'Publicado',
    stillAnswers:
      'La revisión {{number}} sigue respondiendo hasta que se indexe una nueva.',
    unsearchable_one: 'No se puede buscar en {{count, number}} página',
    unsearchable_other: 'No se puede buscar en {{count, number}} páginas',
    unsearchablePages_one:
      'No se pudo leer texto en la página {{pages}}. Se puede ver, pero no da respuestas.',
    unsearchablePages_other:
      'No se pudo leer texto en las páginas {{pages}}. Se pueden ver, pero no dan respuestas.',
    scanned_one: '{{count, number}} página se leyó de un escaneo',
    scanned_other: '{{count, number}} páginas se leyeron de un escaneo',
    scannedPages_one:
      'Los valores de la página {{pages}} pueden estar mal leídos. Sus respuestas lo advierten.',
    scannedPages_other:
      'Los valores de las páginas {{pages}} pueden estar mal leídos. Sus respuestas lo advierten.',
    earlier: 'Revisiones sustituidas',
    keepPublished: 'Mantener revisión {{number}}',
  },
  replace: {
    action: 'Subir nueva revisión',
    other: 'Elegir otro archivo',
    title: '¿Sustituir por {{name}}?',
    message:
      'Una vez indexado, responde en lugar de la revisión actual y se retiran los pasajes fijados de esta.',
  },
  remove: {
    action: 'Eliminar documento',
    title: '¿Eliminar «{{title}}»?',
    message:
      'Deja de responder al instante y se elimina su archivo. No se puede deshacer.',
  },
  copy: {
    current: 'Disponible sin conexión',
    superseded: 'Copia local obsoleta',
  },
  viewer: {
    title: 'Manual',
    opening: 'Abriendo el manual…',
    pageOf: 'Página {{page}} de {{pages}}',
    goTo: 'Ir a la página',
    go: 'Ir',
    pageNumber: 'Número de página',
    pageRange: 'Introduzca un número del 1 al {{pages}}.',
    zoomIn: 'Ampliar',
    zoomOut: 'Reducir',
    showPassage: 'Volver al pasaje citado',
    share: 'Compartir',
    search: 'Buscar en este manual',
    endSearch: 'Cerrar la búsqueda',
    searching: 'Buscando…',
    match: '{{current, number}} de {{total, number}}',
    noMatch: 'Sin resultados',
    next: 'Resultado siguiente',
    previous: 'Resultado anterior',
    superseded:
      'Esta copia está obsoleta. Sus valores pueden no ser ya correctos.',
    openNewest: 'Abrir la nueva revisión',
    connectForNewest: 'Conéctese para abrir la nueva revisión.',
    citedEarlier:
      'La revisión citada se ha sustituido. Esta es la actual, así que el pasaje puede haberse movido o cambiado.',
    notKept: 'No se pudo guardar este manual para usarlo sin conexión.',
    interrupted:
      'No se pudieron cargar algunas páginas. Compruebe su conexión.',
    offline:
      'Este manual no está guardado en este dispositivo. Ábralo una vez con conexión y quedará disponible.',
    unavailable: 'Este manual no está disponible',
    failed:
      'No se pudo mostrar el manual. Inténtelo de nuevo o compártalo para abrirlo en otra app.',
  },
  refusals: {
    libraryFull:
      'No caben más documentos ni artículos. Elimine los que ya no necesite.',
    machineOfOtherModel:
      '{{serial}} no es de los modelos elegidos. Añada su modelo o quite la máquina.',
    tooManyReaders:
      'Hay demasiadas máquinas para tantos modelos. Quite los modelos a los que no pertenece ninguna.',
    indexStateChanged:
      'Este documento ha cambiado entretanto. Compruebe su estado.',
  },
  validation: {
    chooseOne: 'Elija una opción.',
    chooseSome: 'Elija al menos una opción.',
  },
};

export default strings;
