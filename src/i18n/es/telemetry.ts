import type english from '@i18n/en/telemetry';

const strings: typeof english = {
  title: 'Sensores',
  locked: 'Los sensores no están disponibles',
  status: {
    alarms_one: '{{count}} alarma',
    alarms_other: '{{count}} alarmas',
    stale_one: '{{count}} sin señal',
    stale_other: '{{count}} sin señal',
    live_one: '{{count}} activo',
    live_other: '{{count}} activos',
    lastReading: 'Última lectura: {{time}}',
  },
  sensors: {
    title: 'Últimos valores',
    empty: 'Aún no hay lecturas',
    emptyHint: 'Pida al administrador del fabricante que conecte esta máquina.',
    adminHint:
      'Cree una clave de API que pueda enviar lecturas e introdúzcala en la pasarela de la máquina. Cada sensor aparece con su primera lectura.',
    stale: 'Sin señal',
    retention: 'Las lecturas se conservan {{days}} días desde su llegada.',
    remove: 'Quitar sensor',
    removeTitle: '¿Quitar {{sensor}}?',
    removeMessage:
      'Sus alarmas activas terminan. El sensor reaparece con su próxima lectura.',
    confirmRemove: 'Quitar',
  },
  chart: {
    span: 'Periodo',
    hour: 'Hora',
    day: 'Día',
    week: 'Semana',
    earlier: 'Antes',
    later: 'Después',
    range: 'De {{min}} a {{max}}',
    empty: 'No hay lecturas en este periodo.',
    offline: 'El gráfico necesita conexión. Se cargará cuando vuelva.',
  },
  alarms: {
    title: 'Alarmas',
    filter: { active: 'Activas', all: 'Todas' },
    empty: { active: 'No hay alarmas activas', all: 'No hay alarmas' },
    emptyHint: 'Aquí aparece una alarma cuando una lectura rebasa su límite.',
  },
  alarm: {
    title: 'Alarma',
    open: 'Ver alarma',
    status: {
      active: 'Activa',
      recovered: 'Normalizada',
      merged: 'Fusionada',
      dismissed: 'Terminada',
    },
    firstBreach: 'Primer rebase',
    lastBreach: 'Último rebase',
    recoveryHint:
      'La alarma termina cuando el valor lleva {{duration}} dentro del límite.',
    mergedHint: 'Lecturas tardías mostraron que forma parte de otra alarma.',
    allSensors: 'Todos los sensores de la máquina',
    createTicket: 'Crear ticket de la alarma',
    ticketHint: 'El cliente ve el ticket y sus plazos empiezan al instante.',
    confirmTicket: 'Crear ticket',
    openTicket: 'Ver ticket',
  },
  limits: {
    title: 'Límites de sensores',
    empty: 'Aún no hay límites',
    emptyHint:
      'Fije el rango en el que debe mantenerse un sensor. Una lectura fuera de él dispara una alarma.',
    ticket: 'Abre un ticket: {{priority}}',
  },
  limit: {
    add: 'Añadir límite',
    edit: 'Editar límite',
    save: 'Guardar límite',
    delete: 'Eliminar límite',
    deleteTitle: '¿Eliminar este límite?',
    deleteMessage: 'No dispara más alarmas. Las anteriores se conservan.',
    subject: 'Sensor',
    appliesTo: 'Se aplica a',
    target: { model: 'Un modelo', machine: 'Una máquina' },
    targetHint: {
      model: 'Para todas las máquinas de este modelo.',
      machine: 'Para esta máquina, en lugar del límite de su modelo.',
    },
    sensor: 'Nombre del sensor',
    sensorHint: 'Tal como lo envía la máquina, por ejemplo oilTemperature.',
    range: 'Rango permitido',
    rangeHint:
      'En la unidad del sensor. Se aplica a las lecturas que lleguen a partir de ahora.',
    lower: 'Límite inferior',
    upper: 'Límite superior',
    recovery: 'Tiempo de normalización',
    recoveryMinutes: 'Tiempo de normalización en minutos',
    recoveryHint:
      'Cuánto debe seguir el valor en rango para que termine la alarma. Hasta entonces no se dispara otra.',
    onAlarm: 'En cada alarma',
    checklist: 'Lista de control de la orden de trabajo',
    checklistHint: 'Un paso por línea.',
    opensTicket: 'Abrir un ticket',
    priority: 'Prioridad del ticket',
  },
  validation: {
    invalidSensorName: 'Use solo letras de la A a la Z, dígitos y - . / _',
    invalidNumber: 'Introduzca un número como 1500 o -2,5.',
    invalidChecklist:
      'Use como máximo 50 líneas de 200 caracteres, sin tabulaciones.',
    thresholdRequired: 'Introduzca al menos un límite.',
    upperBelowLower: 'Está por debajo del límite inferior.',
  },
  refusals: {
    limitExists: 'Ya hay aquí un límite para {{sensor}}. Edite ese.',
    tooManySensors: 'Una máquina admite como máximo {{limit}} sensores.',
    tooManyReadings: '{{sensor}} envió demasiadas lecturas en una hora.',
    batchTooLarge: 'Se enviaron demasiadas lecturas a la vez.',
    unitMismatch: '{{sensor}} usa la unidad {{expected}}, no {{received}}.',
    invalidHourMeter: 'Las horas de marcha no son válidas.',
  },
};

export default strings;
