import type english from '@i18n/en/notifications';

const strings: typeof english = {
  title: 'Notificaciones',
  intro:
    'Todos los avisos están en su bandeja de Avisos. Con la app cerrada, solo le llegan correos y SMS.',
  introWithoutSms:
    'Todos los avisos están en su bandeja de Avisos. Con la app cerrada, solo le llegan correos.',
  introWithoutEmail:
    'Todos los avisos están en su bandeja de Avisos. Su cuenta no tiene correo electrónico, así que no recibe correos.',
  channel: { device: 'Notificación', email: 'Correo', sms: 'SMS' },
  category: {
    urgent: 'Urgente',
    messages: 'Mensajes',
    tickets: 'Tickets',
    deadlines: 'Plazos',
    machines: 'Máquinas',
  },
  categoryHint: {
    urgent:
      'Tickets críticos o en riesgo y solicitudes de llamada que le esperan. Se envían al instante.',
    messages: 'Mensajes nuevos en sus tickets.',
    tickets: 'Aperturas, resoluciones y otros cambios.',
    deadlines: 'En riesgo o incumplidos, en tickets que sigue o supervisa.',
    machines: 'Registros, alarmas, mantenimiento y pedidos.',
  },
  delayHint:
    'Los avisos que lea en la app en 2 minutos no se envían por correo.',
  permission: {
    undetermined:
      'Permita las notificaciones para ver los avisos mientras la app está en marcha.',
    allow: 'Permitir notificaciones',
    denied:
      'Las notificaciones están bloqueadas en este dispositivo. Permítalas en sus ajustes.',
    openSettings: 'Abrir ajustes',
  },
  sms: {
    title: 'Móvil para SMS',
    none: 'Añada un número para recibir avisos por SMS.',
    verified: 'Verificado',
    add: 'Añadir número',
    change: 'Cambiar número',
    remove: 'Quitar número',
    phone: 'Número de móvil',
    sendCode: 'Enviar código',
    codeSent: 'Hemos enviado un código al {{phone}}.',
    code: 'Código del SMS',
    wrongCode: 'El código es incorrecto. Revise el SMS e inténtelo de nuevo.',
    verify: 'Verificar',
    restart: 'Pedir otro código',
  },
  escalation: {
    callRequested: 'Llamada solicitada',
    critical: 'Crítico',
    atRisk: 'Plazo en riesgo',
    level: {
      assignee: 'Responsable avisado',
      onCall: 'Guardia avisada',
      admins: 'Administradores avisados',
    },
    acknowledge: 'Confirmar',
  },
  refusals: {
    smsUnavailable: 'Los SMS no están configurados en este servidor.',
    smsNotSent: 'No se pudo enviar el SMS. Inténtelo más tarde.',
    notMobileNumber: 'No es un número de móvil.',
    smsCountryBlocked: 'Este servidor no envía SMS a ese país.',
    tooManySmsCodes: 'Se han pedido demasiados códigos. Inténtelo más tarde.',
    smsCodeExpired: 'Este código ya no sirve. Pida uno nuevo.',
  },
};

export default strings;
