import type english from '@i18n/en/common';

const strings: typeof english = {
  productName: 'Serialwright',
  save: 'Guardar',
  cancel: 'Cancelar',
  close: 'Cerrar',
  edit: 'Editar',
  delete: 'Eliminar',
  discard: 'Descartar',
  retry: 'Reintentar',
  you: 'Usted',
  someone: 'Alguien',
  goHome: 'Ir al inicio',
  notSet: 'Sin indicar',
  notFound: 'No encontrado',
  showingSaved: 'Se muestra lo guardado en este dispositivo.',
  unsent_one: '{{count}} elemento pendiente de envío.',
  unsent_other: '{{count}} elementos pendientes de envío.',
  saveFailure: {
    title: 'Este dispositivo no puede guardar',
    detail:
      'Libere espacio. Hasta entonces, sus últimos borradores se pierden si se cierra la aplicación.',
  },
  unreadable: {
    title_one: '{{count}} elemento sin enviar no se puede leer',
    title_other: '{{count}} elementos sin enviar no se pueden leer',
    detail: 'Todo lo demás se envía como siempre.',
    show: 'Ver',
    keep: 'Conservar',
    damaged:
      'Este elemento se dañó en el dispositivo y no se puede enviar. Introdúzcalo de nuevo.',
    unreadableTicket:
      'Este mensaje pertenece a un ticket sin enviar que no se puede leer.',
    inaccessible: 'No se pudo abrir el almacenamiento del dispositivo',
    restart: 'Reinicie la aplicación para enviar lo que guardó antes.',
    newerVersion:
      'Una versión más reciente de la aplicación guardó este elemento. Actualícela para recuperarlo.',
  },
  role: {
    admin: 'Administrador',
    agent: 'Agente de servicio',
    customer: 'Cliente',
  },
  priority: {
    low: 'Baja',
    normal: 'Normal',
    high: 'Alta',
    critical: 'Crítica',
  },
  status: {
    open: 'Abierto',
    in_progress: 'En curso',
    waiting_customer: 'Esperando al cliente',
    resolved: 'Resuelto',
    closed: 'Cerrado',
  },
  channel: {
    app: 'App',
    phone: 'Teléfono',
    email: 'Correo',
    iot: 'Sensor',
    erp: 'ERP',
    system: 'Automático',
  },
  duration: {
    days: '{{count}} d',
    hours: '{{count}} h',
    minutes: '{{count}} min',
    seconds: '{{count}} s',
  },
  sizeUnit: { kilobytes: 'KB', megabytes: 'MB' },
  leave: {
    title: '¿Descartar los cambios?',
    message: 'Lo que ha introducido aquí no se ha guardado.',
    stay: 'Seguir editando',
  },
  validation: {
    required: 'Rellene este campo.',
    invalid: 'Este valor no es válido.',
    email: 'Introduzca una dirección como nombre@empresa.es.',
    tooLong: 'Use como máximo {{limit, number}} caracteres.',
    tooMany: 'Elija como máximo {{limit, number}}.',
    tooBig: 'Introduzca {{limit, number}} o menos.',
    tooSmall: 'Introduzca {{limit, number}} o más.',
  },
  refusals: {
    unreachable:
      'No se puede conectar con el servidor. Compruebe su conexión e inténtelo de nuevo.',
    unexpected: 'Algo ha fallado. Inténtelo de nuevo.',
    storageFailed:
      'Este dispositivo no pudo guardarlo. Libere espacio e inténtelo de nuevo.',
    sessionRevoked:
      'Se cerró la sesión en este dispositivo. Inicie sesión de nuevo.',
    notDownloaded:
      'No se pudo descargar el archivo. Compruebe la conexión y el espacio libre.',
    signedOut: 'Su sesión ha caducado. Vuelva a iniciarla.',
    deactivated: 'Su cuenta se ha desactivado. Consulte a su administrador.',
    forbidden: 'Su rol no lo permite.',
    notFound: 'Ya no existe o no se ha compartido con usted.',
    invalid: 'El servidor no pudo aceptar este dato ({{field}}).',
    idempotencyKeyReused: 'Ya se envió con otro contenido.',
    moduleOff: 'Esta función está desactivada en su organización.',
    notInPlan: 'El plan de servicio de esta máquina no incluye esta función.',
    claimUnconfirmed:
      'Estará disponible cuando el fabricante confirme su máquina.',
    rateLimited:
      'Demasiadas solicitudes. Espere un minuto e inténtelo de nuevo.',
    busy: 'Muchas personas lo están modificando ahora. Inténtelo de nuevo.',
  },
  moreActions: 'Más acciones',
};

export default strings;
