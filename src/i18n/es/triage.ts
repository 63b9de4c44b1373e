import type english from '@i18n/en/triage';

const strings: typeof english = {
  title: 'Clasificación',
  tabs: 'Solicitudes que se muestran',
  tab: {
    waiting: 'En espera',
    dismissed: 'Descartadas',
  },
  waitingCount_one: '{{count}} solicitud por clasificar',
  waitingCount_other: '{{count}} solicitudes por clasificar',
  noSubject: '(Sin asunto)',
  noSender: 'Sin remitente',
  becomesContact: '{{address}} pasa a ser contacto de {{customer}}.',
  empty: {
    waiting: {
      title: 'Nada que clasificar',
      message:
        'Aquí esperan los correos de remitentes desconocidos y las solicitudes que no indican máquina.',
    },
    dismissed: {
      title: 'Nada descartado',
      message:
        'Las solicitudes descartadas y el correo automático quedan aquí {{days}} días.',
    },
  },
  reason: {
    unknownSender: {
      label: 'Remitente desconocido',
      message:
        'Ningún usuario ni contacto tiene esta dirección. Compruebe quién escribe antes de abrir un ticket.',
    },
    staffSender: {
      label: 'De un compañero',
      message:
        'Un correo nunca cuenta como respuesta del servicio técnico. Abra un ticket para el cliente o añádalo a uno como nota.',
    },
    unverifiedSender: {
      label: 'Remitente sin verificar',
      message:
        'Su servidor de correo indica que la dirección del remitente puede ser falsa.',
    },
    otherCustomer: {
      label: 'Ticket de otro cliente',
      message:
        'Este correo responde a un ticket que no es de la empresa del remitente.',
    },
    noMachine: {
      label: 'No indica máquina',
      message:
        'El correo no menciona ningún número de serie de este cliente. Elija la máquina.',
    },
    severalMachines: {
      label: 'Indica varias máquinas',
      message:
        'El correo menciona más de un número de serie. Elija la máquina.',
    },
    machineUnavailable: {
      label: 'Máquina fuera de servicio',
      message:
        'La máquina está archivada o ya no es de este cliente. Restáurela o elija otra.',
    },
    automatic: {
      label: 'Correo automático',
      message:
        'Un programa envió este correo, así que no abrió ticket ni recibió respuesta.',
    },
    rateLimited: {
      label: 'Demasiados correos',
      message:
        'Este remitente escribió con una frecuencia inusual en una hora.',
    },
    tooLarge: {
      label: 'Demasiado grande',
      message:
        'El correo supera los {{megabytes}} MB. Sus adjuntos solo están en el buzón.',
    },
    unreadable: {
      label: 'Ilegible',
      message: 'No se pudo leer el correo. Ábralo en un programa de correo.',
    },
    refused: {
      label: 'No se pudo añadir',
      message:
        'El ticket o la máquina no admitió este correo. Abra un ticket nuevo o elija otro.',
    },
  },
  item: {
    title: 'Solicitud',
    from: 'De',
    arrived: 'Recibida',
    dismiss: 'Descartar',
    restore: 'Volver a clasificar',
    dismissed: 'Descartada. Se elimina a los {{days}} días.',
  },
  convert: {
    title: 'Nuevo ticket',
    hint: 'Sus plazos cuentan desde la llegada de la solicitud.',
    submit: 'Abrir ticket',
  },
  join: {
    title: 'Añadir a un ticket',
    titleFor: 'Añadir al ticket {{ticket}}',
    another: 'Añadir a otro ticket',
    confirm: 'Añadir',
    asNote: 'Como nota interna',
    asNoteHint: 'Si no, cuenta como mensaje del cliente.',
    onlyAsNote: 'El remitente no trabaja para el cliente de este ticket.',
  },
  filed: {
    title: 'Esta solicitud ya está en un ticket',
    open: 'Ver el ticket',
  },
  diverted: {
    waiting: {
      label: 'En revisión',
      message:
        'El servicio técnico lo ha recibido. Primero comprueba a qué máquina corresponde, ya que esta no está en servicio.',
    },
    dismissed: {
      label: 'Cerrada',
      message:
        'El servicio técnico no abrió ningún ticket. Póngase en contacto con él si aún necesita ayuda.',
    },
    open: 'Abrir en Clasificación',
  },
  refusals: {
    alreadyTriaged: 'Un compañero ya ha pasado esta solicitud a un ticket.',
    senderNotOfCustomer:
      'El remitente no trabaja para este cliente. Elija al solicitante o añádala a un ticket como nota.',
  },
};

export default strings;
