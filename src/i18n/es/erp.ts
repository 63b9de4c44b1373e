import type english from '@i18n/en/erp';

const strings: typeof english = {
  title: 'ERP y CRM',
  endpoint: 'Punto de conexión',
  endpointHint:
    'Los registros nuevos y modificados se envían allí como webhooks firmados.',
  url: 'Dirección',
  urlHint:
    'Una dirección https pública de su ERP, CRM o plataforma de integración.',
  topics: 'Qué se envía',
  topic: {
    order: 'Pedidos',
    ticket: 'Tickets',
    customer: 'Clientes',
  },
  connect: 'Conectar',
  save: 'Guardar cambios',
  test: 'Enviar una prueba',
  secret: {
    title: 'Clave de firma',
    hint: 'Su sistema comprueba con ella la firma de cada webhook.',
  },
  rotate: {
    title: 'Sustituir clave de firma',
    message:
      'Los webhooks se firman de inmediato con la nueva clave. Los que su sistema rechace se reintentan.',
  },
  disconnect: {
    title: 'Desconectar',
    message:
      'No se enviará nada más y se eliminará la clave de firma. Las claves de API seguirán funcionando.',
  },
  apiKeysHint:
    'Con una clave, su ERP confirma pedidos y fija precios, existencias y clientes.',
  undelivered:
    'El ERP no ha aceptado todas las actualizaciones de este pedido. Un administrador puede ver el motivo en el registro de envíos.',
  outcome: {
    accepted: 'El servidor lo ha aceptado (HTTP {{statusCode}}).',
    errorStatus: 'El servidor ha respondido con el error HTTP {{statusCode}}.',
    redirect:
      'El servidor redirige (HTTP {{statusCode}}). Introduzca la dirección final.',
    timeout: 'El servidor no ha respondido a tiempo.',
    connection: 'La conexión se ha rechazado o interrumpido.',
    tls: 'No ha sido posible una conexión segura. Revise el certificado del servidor.',
    hostNotFound: 'No se ha encontrado el nombre del servidor.',
    hostNotPublic: 'La dirección no está en la internet pública.',
    noEndpoint: 'No hay ningún punto de conexión conectado.',
    noSecret: 'La clave de firma ya no se puede leer. Sustitúyala.',
  },
  state: {
    pending: 'En espera',
    delivered: 'Entregado',
    failed: 'Fallido',
  },
  event: {
    order: {
      created: 'Pedido nuevo',
      updated: 'Pedido modificado',
    },
    ticket: {
      created: 'Ticket nuevo',
      updated: 'Ticket modificado',
    },
    customer: {
      created: 'Cliente nuevo',
      updated: 'Cliente modificado',
    },
  },
  log: {
    title: 'Registro de envíos',
    hint: 'Lo enviado en los últimos 30 días.',
    empty: 'Aún no se ha enviado nada',
    emptyHint:
      'Cuando haya un punto de conexión, aquí aparecerá cada registro nuevo o modificado.',
    attempts: 'Intentos: {{attemptCount}}',
    nextAttempt: 'Siguiente: {{time}}',
    resend: 'Reenviar',
    failedCount: 'Fallidos y sin más reintentos: {{failedCount}}',
    resendFailed: 'Reenviarlos',
  },
  validation: {
    invalidEndpoint:
      'Introduzca una dirección como https://erp.example.com/hooks, sin usuario ni contraseña.',
    topicRequired: 'Elija al menos uno.',
  },
  refusals: {
    erpRefConflict: 'El cliente {{name}} ya tiene el número de ERP {{erpRef}}.',
    httpsRequired: 'La dirección debe empezar por https://.',
  },
};

export default strings;
