import type english from '@i18n/en/catalogues';

const strings: typeof english = {
  title: 'Catálogo de repuestos',
  listTitle: 'Catálogos de repuestos',
  create: 'Crear un catálogo de repuestos',
  entryHint: 'Busque un repuesto y pídalo',
  cartCount_one: '{{count}} repuesto, aún sin pedir',
  cartCount_other: '{{count}} repuestos, aún sin pedir',
  locked: 'Los repuestos no están disponibles',
  missing: 'No hay catálogo para este modelo',
  missingHint: 'Abra el carrito para pedir por referencia.',
  noModelsHint: 'Cada catálogo pertenece a un modelo. Añada primero el modelo.',
  fitted: '{{quantity, number}} en la máquina',
  openSheet: 'Ver precio y pedir',
  enquire: 'Solicitar esta pieza',
  noNumberHint:
    'Esta pieza aún no tiene referencia. Abra un ticket y el servicio técnico la identificará.',
  enquiryTitle: 'Pieza necesaria: {{name}}',
  notSold: 'Esa pieza no se vende como repuesto.',
  view: {
    mesh: 'Vista 3D',
    picture: 'Imagen',
    explode: 'Despiece',
    fitAll: 'Mostrar toda la máquina',
    fitSelection: 'Ampliar la selección',
    failed:
      'Este dispositivo no ha podido mostrar la vista 3D. Todas las piezas están en la lista.',
    notLoaded:
      'No se ha podido descargar la vista 3D. Todas las piezas están en la lista.',
  },
  state: {
    draft: 'Sin publicar',
    edited: 'Cambios sin publicar',
    published: 'Publicado',
  },
  itemState: {
    matched: 'Asignado',
    suggested: 'Sugerido',
    unmatched: 'Sin referencia',
    hidden: 'Oculto',
  },
  source: {
    title: 'Vista 3D o imagen',
    hint: {
      none: 'Suba un archivo STEP, glTF o GLB de hasta {{megabytes}} MB. Los clientes nunca reciben el archivo. Sin CAD, use un plano o una foto.',
      mesh: 'Una nueva revisión conserva sus asignaciones.',
      picture: 'Abra una pieza de la lista para marcarla en la imagen.',
    },
    addCad: 'Subir archivo CAD',
    replaceCad: 'Subir nueva revisión',
    addPicture: 'Añadir imagen',
    replacePicture: 'Sustituir imagen',
    converting: 'Convirtiendo',
    stage: {
      queued: 'En espera. Puede salir de esta página.',
      reading: 'Leyendo los conjuntos.',
      meshing:
        'Generando cada pieza en 3D. Un archivo grande tarda unos minutos.',
      packing: 'Guardando la vista y buscando referencias.',
    },
    failed: '{{name}} no se ha convertido',
    unchanged: 'El catálogo no ha cambiado.',
  },
  editor: {
    parts: 'Piezas',
    all: 'Todo',
    emptyHint: 'Suba un archivo CAD o añada los repuestos uno a uno.',
    preview: 'Vista previa',
    suggested_one: '{{count}} nombre CAD coincide con una referencia.',
    suggested_other: '{{count}} nombres CAD coinciden con referencias.',
    acceptAll: 'Aceptar todo',
    unmatched_one:
      '{{count}} pieza no tiene referencia. Los clientes ven su nombre CAD y no pueden pedirla.',
    unmatched_other:
      '{{count}} piezas no tienen referencia. Los clientes ven sus nombres CAD y no pueden pedirlas.',
    suggest: 'Buscar referencias',
    noSuggestions:
      'Ningún nombre CAD coincide con una referencia. Abra cada pieza para elegir una.',
  },
  item: {
    assembly: 'Conjunto',
    assemblyHint: 'Elija un repuesto solo si vende el conjunto completo.',
    unmatch: 'Quitar la asignación',
    hide: 'No se vende',
    hideHint: 'Se oculta de la lista. La vista 3D lo sigue mostrando en gris.',
    hideAssemblyHint:
      'Se oculta de la lista con sus piezas. La vista 3D las sigue mostrando en gris.',
    quantity: 'Cantidad en la máquina',
    invalidQuantity: 'Introduzca un número entero de 1 a {{limit, number}}.',
    remove: 'Quitar del catálogo',
  },
  hotspots: {
    title: 'Marcar en la imagen',
    hint: 'Toque donde está la pieza. Toque una marca azul para quitarla.',
    done: 'Listo',
    marked: 'En la imagen',
    unmarked: 'Sin marcar',
  },
  action: {
    publish: {
      label: 'Publicar',
      title: '¿Publicar este catálogo?',
      message: 'Los clientes con este modelo lo verán de inmediato.',
    },
    withdraw: {
      label: 'Retirar',
      title: '¿Retirar este catálogo?',
      message: 'Los clientes dejarán de verlo. Puede volver a publicarlo.',
    },
    removeView: {
      label: 'Quitar vista',
      title: '¿Quitar la vista del borrador?',
      message:
        'Se quitan también sus piezas CAD o marcas. Los repuestos que usted añadió se conservan.',
    },
    delete: {
      label: 'Eliminar',
      title: '¿Eliminar este catálogo?',
      message:
        'Se eliminan el borrador, sus asignaciones y el catálogo publicado. Los repuestos y los pedidos se conservan.',
    },
  },
  refusals: {
    cadUnknownFormat:
      'No es un archivo STEP, glTF 2 ni GLB. Expórtelo en uno de estos formatos.',
    cadTruncated: 'El archivo está incompleto. Vuelva a exportarlo o copiarlo.',
    cadDamaged:
      'No se puede leer el archivo. Vuelva a exportarlo. Detalle: {{detail}}',
    cadExternalFiles:
      'El archivo remite a otros archivos o direcciones. Expórtelo como un único archivo GLB.',
    cadNoGeometry:
      'El archivo no contiene sólidos ni superficies legibles. Exporte todo el conjunto en un solo archivo.',
    cadTooManyParts:
      'El archivo contiene más de {{limit, number}} piezas y conjuntos. Omita las piezas pequeñas.',
    cadTooDeep:
      'Los conjuntos tienen más de {{limit}} niveles o se contienen a sí mismos.',
    cadTooDetailed:
      'El modelo tiene más de {{limit, number}} triángulos. Exporte uno simplificado.',
    cadTimeout:
      'La conversión ha tardado más de {{minutes}} minutos. Exporte un modelo simplificado.',
    cadInterrupted:
      'La conversión se ha interrumpido varias veces. Inténtelo de nuevo o exporte un modelo simplificado.',
    catalogueTooLarge:
      'El catálogo sería demasiado grande. Admite hasta {{itemCount, number}} piezas distintas en {{nodeCount, number}} filas, y menos si los nombres son largos.',
    catalogueEmpty: 'Añada una pieza o muestre una oculta antes de publicar.',
    partAlreadyListed: '{{number}} ya está en este catálogo.',
    tooManyHotspots: 'Una pieza admite como máximo {{limit}} marcas.',
  },
};

export default strings;
