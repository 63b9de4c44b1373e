import type english from '@i18n/en/maintenance';

const strings: typeof english = {
  title: 'Mantenimiento',
  home: {
    title: 'Trabajos pendientes',
    none: 'Nada vence en los próximos {{days}} días',
  },
  locked: 'El mantenimiento no está disponible',
  planner: {
    view: {
      calendar: 'Calendario',
      mine: 'Mis trabajos',
      overdue: 'Vencidas',
      undated: 'Aún sin fecha',
      closed: 'Finalizadas',
    },
    empty: {
      calendar: 'No vence nada',
      mine: 'No tiene trabajos asignados',
      overdue: 'No hay nada vencido',
      undated: 'Todos los trabajos tienen fecha',
      closed: 'Aún no hay trabajos finalizados',
    },
    emptyHint: 'Los planes crean órdenes para el mantenimiento periódico.',
  },
  calendar: {
    previous: 'Mes anterior',
    next: 'Mes siguiente',
    due: '{{date}}, hay trabajos previstos',
    overdue: '{{date}}, hay trabajos vencidos',
  },
  plans: {
    title: 'Planes de mantenimiento',
    short: 'Planes',
    forModels: 'Modelos',
    forMachines: 'Máquinas',
    empty: 'Aún no hay planes',
    emptyHint:
      'Un plan repite un trabajo tras un número de días u horas de marcha.',
  },
  plan: {
    add: 'Nuevo plan',
    edit: 'Editar el plan',
    delete: 'Eliminar el plan',
    deleteTitle: '¿Eliminar este plan?',
    deleteMessage:
      'Su orden planificada se cancela. Los trabajos empezados o terminados se conservan.',
    deleteModelMessage:
      'Se quita de todas las máquinas que lo siguen y se cancelan sus órdenes planificadas.',
    nextDue: 'Próximo vencimiento',
    lastDone: 'Última realización',
    neverDone: 'Todavía no',
    nextWorkOrder: 'Próxima orden',
    fromModel: 'Sigue el plan del modelo',
  },
  rollout: {
    applying_one: 'Aplicando: {{count, number}} máquina hasta ahora',
    applying_other: 'Aplicando: {{count, number}} máquinas hasta ahora',
    applied_one: 'Aplicado a {{count, number}} máquina',
    applied_other: 'Aplicado a {{count, number}} máquinas',
    deleting: 'Eliminando',
    interrupted: 'Interrumpido: guárdelo o elimínelo de nuevo',
  },
  interval: {
    days_one: 'Cada {{count, number}} día',
    days_other: 'Cada {{count, number}} días',
    hours_one: 'Cada {{count, number}} hora de marcha',
    hours_other: 'Cada {{count, number}} horas de marcha',
  },
  due: {
    noDate: 'Aún sin fecha',
    first: 'Llega antes',
    sinceService: 'Se cuenta desde el último mantenimiento, el {{date}}.',
    sinceStart: 'Se cuenta desde el {{date}}.',
    atReading: 'Vence a las {{hours, number}} h del contador.',
    hours: {
      reached: 'El contador ya las ha alcanzado.',
      estimated: 'Estimado a {{rate}} h al día. Última lectura: {{date}}.',
      idle: 'La máquina apenas ha funcionado últimamente. Última lectura: {{date}}.',
      noRate:
        'Para estimar hacen falta dos lecturas separadas al menos un día.',
      noReadings:
        'Aún no hay lecturas. Introduzca las horas en la pestaña Mantenimiento de la máquina.',
    },
  },
  form: {
    appliesTo: 'Se aplica a',
    target: {
      machine: 'Una máquina',
      model: 'Todo un modelo',
    },
    modelHint:
      'Cada máquina recibe su propia copia. Si se añade más tarde, el plan cuenta desde ese día.',
    detachHint:
      'Si cambia aquí el trabajo o un intervalo, esta máquina deja de seguir el plan del modelo.',
    editHint:
      'Las órdenes existentes conservan su título y su lista de control.',
    interval: 'Intervalo',
    intervalHint: 'Con ambos, se aplica el que llegue antes.',
    intervalDays: 'Días',
    intervalHours: 'Horas de marcha',
    lastDoneHint: 'Déjelo vacío para contar desde hoy.',
    lastDoneHours: 'Contador en la última realización',
    lastDoneHoursHint: 'Déjelo vacío para usar las horas registradas.',
    save: {
      machine: 'Guardar el plan',
      model: 'Guardar y aplicar a todas',
    },
  },
  hours: {
    enter: 'Introducir horas',
    label: 'Lectura del contador de horas',
    date: 'Fecha de lectura',
    current: 'Última lectura: {{hours, number}} h',
    lowerReading: '¿Por qué es menor que la última lectura?',
    cause: {
      replaced: 'Se cambió el contador',
      corrected: 'La última lectura era errónea',
    },
  },
  validation: {
    integerRequired: 'Introduzca un número entero, sin separadores.',
    intervalNotPositive: 'Un intervalo debe ser 1 o más.',
    intervalRequired: 'Introduzca días, horas de marcha o ambos.',
    dateInFuture: 'Elija hoy o un día anterior.',
  },
  refusals: {
    dateInFuture: 'Un trabajo no puede haberse realizado en una fecha futura.',
    tooManyMaintenancePlans:
      'Ya hay {{limit}} planes aquí. Elimine uno primero.',
    hoursOutOfSequence:
      'Esta lectura del contador contradice otras. Descártela e introduzca la actual.',
  },
};

export default strings;
