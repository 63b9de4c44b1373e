import type english from '@i18n/en/calls';

const strings: typeof english = {
  phoneHint: 'Con el prefijo del país, como +34',
  noDialer: 'La llamada no se inició. El número es {{phone}}.',
  request: {
    open: 'Llamar o pedir una llamada',
    title: 'Hablar con el servicio técnico',
    phone: 'Número al que llamarle',
    submit: 'Pedir llamada',
    update: 'Guardar número',
    pending: 'Llamada solicitada',
    cancel: 'Anular solicitud',
    cancelTitle: '¿Anular la solicitud de llamada?',
    keep: 'Mantener',
    callBack: 'Llamar a {{name}}',
  },
  log: {
    title: 'Registrar llamada',
    ticketHeading: 'De qué se trató',
    callHeading: 'La llamada',
    ticket: 'Ticket',
    newTicket: 'Nuevo ticket',
    openTicketCount_zero: 'Esta máquina no tiene tickets abiertos.',
    openTicketCount_one: 'Esta máquina tiene {{count}} ticket abierto.',
    openTicketCount_other: 'Esta máquina tiene {{count}} tickets abiertos.',
    ticketsFailed:
      'No se pudieron cargar los tickets abiertos de esta máquina.',
    callType: 'Tipo de llamada',
    type: {
      inbound: 'Llamó el cliente',
      outbound: 'Cliente localizado',
      unanswered: 'Sin respuesta',
    },
    duration: 'Duración en minutos',
    summary: 'Qué se habló',
    description: 'Será la descripción, que el cliente puede leer.',
    internal: 'Se guarda como nota interna.',
    shared: 'Se envía al cliente como respuesta.',
    shareSummary: 'Mostrar este texto al cliente',
    helpGiven: 'He prestado ayuda en esta llamada',
    countsAsReply: 'Esta llamada cuenta como respuesta al cliente.',
    clockContinues: 'Esta llamada no cuenta como respuesta al cliente.',
    submit: 'Guardar llamada',
  },
  validation: {
    phoneNumber:
      'Introduzca el número completo con el prefijo del país, como +34.',
  },
};

export default strings;
