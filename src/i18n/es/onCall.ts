import type english from '@i18n/en/onCall';

const strings: typeof english = {
  title: 'Guardias',
  status: {
    current: 'De guardia hasta: {{end}}',
    callNow: 'Llamar ahora',
    callAgent: 'Llamar ahora: {{name}}',
    checkAlerts: 'Revisar mis avisos',
    nobody: 'No hay nadie de guardia',
    next: '{{name}} empieza el {{start}}.',
    staffHint:
      'Los tickets urgentes van a los administradores hasta que empiece un turno.',
    customerHint: 'Abra un ticket y pida en él una llamada.',
    unknown: 'No se pudo cargar quién está de guardia.',
    notInPlan: 'El servicio de guardia no está incluido',
    notInPlanHint:
      'Pida al fabricante un plan de servicio que lo incluya. Siempre puede abrir un ticket.',
  },
  rota: {
    title: 'Turnos',
    timeZone: 'Zona horaria: {{zone}}',
    previousWeek: '7 días anteriores',
    nextWeek: '7 días siguientes',
    today: 'Hoy',
    gap: 'Nadie de guardia',
    fillGap: 'Nadie de guardia: {{period}}. Añadir un turno',
    overlap: 'Solape',
    gapCount_one: '{{count}} hueco',
    gapCount_other: '{{count}} huecos',
    overlapCount_one: '{{count}} solape',
    overlapCount_other: '{{count}} solapes',
    covered: 'Sin huecos',
    allDay: 'Todo el día',
    from: 'Desde las {{time}}',
    until: 'Hasta las {{time}}',
    editShift: 'Editar el turno de {{name}}: {{period}}',
    inactive:
      'Ya no forma parte del personal, así que este turno no cubre nada',
  },
  shift: {
    add: 'Añadir turno',
    edit: 'Editar turno',
    who: 'Quién',
    when: 'Cuándo',
    agent: 'Agente',
    phone: 'Número al que llaman los clientes',
    startDate: 'Fecha de inicio',
    startTime: 'Hora de inicio',
    endDate: 'Fecha de fin',
    endTime: 'Hora de fin',
    timeZone: 'Zona horaria',
    timeZonesFailed: 'No se pudieron cargar las demás zonas horarias.',
    repeat: 'Repetir',
    recurrence: {
      none: 'Una vez',
      daily: 'Cada día',
      weekdays: 'De lunes a viernes',
      weekly: 'Cada semana',
    },
    repeatUntil: 'Repetir hasta',
    preview_one: '{{period}} en este dispositivo ({{duration}})',
    preview_other:
      '{{count}} turnos. El primero: {{period}} en este dispositivo ({{duration}})',
    deleteTitle: '¿Eliminar este turno?',
    deleteFollowing: 'Eliminar también los turnos posteriores de esta serie',
  },
  validation: {
    shiftEndAfterStart: 'El fin debe ser posterior al inicio.',
    shiftTooLong: 'Un turno dura como máximo 31 días.',
    repeatUntilAfterStart: 'Elija una fecha igual o posterior al primer turno.',
    seriesTooLong:
      'Una serie tiene como máximo 92 turnos. Elija una fecha anterior.',
  },
  refusals: {
    shiftInPast: 'Este turno ya ha terminado. Compruebe las fechas.',
    notOwnShift:
      'Solo un administrador puede cambiar los turnos de un compañero.',
  },
};

export default strings;
