import type english from '@i18n/en/sla';

const strings: typeof english = {
  clocks: 'Plazos',
  clock: {
    response: 'Primera respuesta',
    nextReply: 'Próxima respuesta',
    resolve: 'Resolución',
  },
  standing: {
    green: 'Quedan {{time}}',
    amber: 'En riesgo · quedan {{time}}',
    red: '{{time}} de retraso',
    paused: 'En pausa',
    met: 'Cumplido',
    missed: 'Incumplido',
  },
  spoken: {
    green: '{{clock}}: en plazo, quedan {{time}}',
    amber: '{{clock}}: en riesgo, quedan {{time}}',
    red: '{{clock}}: {{time}} de retraso',
    paused: '{{clock}}: en pausa',
    met: '{{clock}}: plazo cumplido',
    missed: '{{clock}}: plazo incumplido',
  },
  targetDue: 'Objetivo {{target}} · vence el {{due}}',
  targetPaused: 'Objetivo {{target}} · esperando al cliente',
  used: 'Parte consumida del objetivo',
  earlierMiss:
    'Se incumplió un plazo anterior ({{clock}}). Los detalles están en el historial.',
  standardTerms: 'Condiciones estándar',
  serviceHours: 'Horario de servicio',
  always: 'Las 24 horas',
  timeZone: 'Zona horaria',
  weekday: {
    mon: 'Lunes',
    tue: 'Martes',
    wed: 'Miércoles',
    thu: 'Jueves',
    fri: 'Viernes',
    sat: 'Sábado',
    sun: 'Domingo',
  },
  why: {
    title: '¿Por qué este plazo?',
    short: '¿Por qué?',
    promise: {
      response: 'La primera respuesta debe llegar {{within}}.',
      nextReply: 'La respuesta al mensaje del cliente debe llegar {{within}}.',
      resolve: 'La resolución debe llegar {{within}}.',
    },
    withinHours: 'en {{target}}, contando solo el horario de servicio',
    withinAlways: 'en {{target}}, contando las 24 horas',
    verdict: {
      green: 'En plazo: van {{used}} de {{target}}.',
      amber: 'En riesgo: van {{used}} de {{target}}.',
      red: 'Vencido: el plazo terminó hace {{time}}.',
      paused:
        'En pausa tras {{used}} de {{target}}. El reloj sigue cuando responda el cliente.',
      met: 'Cumplido: el reloj se detuvo {{time}} antes del plazo ({{due}}).',
      missed:
        'Incumplido: el reloj se detuvo {{time}} después del plazo ({{due}}).',
    },
    start: 'Inicio',
    end: { due: 'Vence', stopped: 'Detenido', now: 'Ahora' },
    stretch: {
      counted: 'Cuenta para el objetivo',
      closed: 'Fuera del horario de servicio',
      paused: 'En pausa',
    },
    total: 'Tiempo total',
    holidays: 'Festivos en este tiempo',
    terms: 'Condiciones de este ticket',
    policy: 'Condiciones',
    ownPolicy: 'Las propias del plan',
    priority: 'Prioridad',
    target: 'Objetivo',
    rule: {
      response:
        'Este reloj se detiene cuando el servicio técnico responde al cliente. Las asignaciones, las notas internas y el correo automático no lo detienen.',
      nextReply:
        'Este reloj corre desde el mensaje más antiguo del cliente sin responder hasta que responde el servicio técnico.',
      resolve:
        'Este reloj se pausa mientras el ticket espera al cliente, y entre una resolución y una reapertura.',
    },
    inherited:
      'Este plazo viene de un ticket fusionado que vencía antes. Se cuenta desde el inicio de aquel ticket, con sus condiciones.',
    shownIn: 'Las horas se muestran en la zona {{zone}}.',
  },
  newTicketsOnly:
    'Los cambios solo se aplican a los tickets nuevos. Los existentes mantienen sus condiciones.',
  module: {
    manuals: 'Manuales y chat del manual',
    knowledge: 'Base de conocimiento',
    iot: 'Sensores y alarmas',
    onCall: 'Servicio de guardia',
    maintenance: 'Mantenimiento',
    decisionMaps: 'Árboles de decisión',
    parts: 'Repuestos',
    academy: 'Academia',
    remoteSupport: 'Asistencia remota',
  },
  policy: {
    title: 'Condiciones de servicio',
    save: 'Guardar condiciones',
    saved: 'Condiciones guardadas',
    fixFirst: 'No se ha guardado nada. {{problem}}',
    targets: 'Objetivos',
    targetsHint: 'Elija una prioridad para cambiar sus tiempos.',
    targetsOf: 'Prioridad: {{priority}}',
    countsAlways: 'Estos tiempos cuentan las 24 horas.',
    countsHours: 'Estos tiempos solo cuentan el horario de servicio.',
    hoursOf: '{{label}}, horas',
    minutesOf: '{{label}}, minutos',
    hoursUnit: 'h',
    minutesUnit: 'min',
    hint: {
      response: 'Hasta la primera respuesta de su equipo.',
      nextReply:
        'Para cada mensaje posterior del cliente. Déjelo vacío si no hay objetivo.',
      resolve: 'Se pausa mientras espera al cliente.',
    },
    clocksRun: 'Los plazos corren',
    setHours: 'En un horario',
    listsFailed: 'No se pudieron cargar algunas opciones.',
  },
  day: {
    closed: 'Cerrado',
    closedHint: 'Cerrado todo el día.',
    span: 'Franja {{number}}',
    from: 'Desde',
    to: 'Hasta',
    add: 'Añadir una franja',
    remove: 'Quitar la franja {{number}}',
    overnight: 'Termina al día siguiente',
    hint: 'Para un turno de noche, ponga el fin antes del inicio. De medianoche a medianoche es el día entero.',
    copy: 'Usar de lunes a viernes',
  },
  holiday: {
    title: 'Festivos',
    hint: 'Los plazos no corren estos días.',
    unnamed: 'Día de cierre',
    country: 'Festivos oficiales de',
    noCountry: 'Ningún país',
    region: 'Región',
    wholeCountry: 'Solo festivos nacionales',
    observed: 'Cerrado en',
    observedCount: '{{closed}} de {{all}} festivos',
    observedHint:
      'Desmarque los festivos en los que trabaja. Vale para todos los años.',
    renews:
      'Los años siguientes se añaden solos. Fechas: date-holidays, CC BY-SA 4.0.',
    add: 'Añadir días de cierre',
    confirmAdd: 'Añadir',
    remove: 'Quitar {{name}}, {{dates}}',
    name: 'Nombre',
    nameHint: 'Los clientes lo ven cuando desplaza un plazo.',
    first: 'Primer día',
    last: 'Último día',
    lastHint: 'Déjelo vacío para un solo día.',
  },
  preview: {
    title: 'Un ticket abierto ahora',
    now: '{{time}} en {{zone}}',
    due: '{{clock}}: vence',
    invalid: 'Corrija los datos marcados para ver los plazos.',
    needsHolidays: 'Los plazos se muestran cuando se carguen los festivos.',
  },
  rival: {
    title: 'Modificado por otra persona',
    message:
      'Un compañero lo guardó mientras usted editaba. Cargue esa versión o mantenga la suya y guárdela encima.',
    takeTheirs: 'Cargar la otra',
    keepMine: 'Mantener la mía',
  },
  plan: {
    one: 'Plan de servicio',
    many: 'Planes de servicio',
    none: 'Sin plan de servicio',
    noneHint: 'Condiciones estándar y módulos gratuitos',
    notLoaded: 'Se mostrará cuando vuelva la conexión.',
    change: 'Cambiar de plan',
    add: 'Nuevo plan',
    edit: 'Editar plan',
    save: 'Guardar plan',
    list: 'Planes',
    empty: 'Aún no hay planes',
    emptyHint:
      'Venda un servicio más rápido o el acceso a los manuales por una cuota mensual, máquina a máquina.',
    without: 'Sin plan',
    standardHint: 'Objetivos, horario de servicio y festivos',
    perMonth: '{{fee}} al mes',
    name: 'Nombre',
    fee: 'Cuota mensual',
    currency: 'Moneda',
    feeHint: 'Por máquina',
    basics: 'Nombre y cuota',
    covers: 'Qué cubre',
    coversHint: 'Los tickets y el historial son siempre gratuitos.',
    modules: 'Módulos',
    onlyFree: 'Solo los gratuitos',
    ownTerms: 'Condiciones propias',
    termsHint: {
      standard:
        'El plan sigue los objetivos y el horario de servicio estándar.',
      starting:
        'Empiezan como copia de las condiciones estándar. Las edita después de guardar.',
      own: 'El plan tiene sus propios objetivos y horario de servicio.',
      ending:
        'Al guardar se eliminan las condiciones propias del plan. Los tickets nuevos tendrán las estándar.',
    },
    machines: 'Máquinas con este plan',
    noMachines: 'Aún no hay máquinas',
    noMachinesHint: 'Elija una arriba para incluirla en este plan.',
    assign: 'Añadir una máquina',
    joining: {
      title: '¿Incluir {{serial}} en {{plan}}?',
      message:
        'Los módulos del plan se abren al instante y sus condiciones se aplican a los tickets nuevos.',
      confirm: 'Asignar',
    },
    leaving: {
      title: '¿Quitar {{serial}} de {{plan}}?',
      message:
        'Solo conserva los módulos gratuitos y los tickets nuevos tendrán las condiciones estándar.',
      confirm: 'Quitar',
    },
    replaces: 'Sustituye a su plan actual, {{plan}}.',
    unassign: 'Quitar {{serial}} de este plan',
    delete: 'Eliminar plan',
    deleteTitle: '¿Eliminar {{plan}}?',
    deleteMessage:
      'No se puede deshacer. Los tickets y el historial conservan el nombre y las condiciones del plan.',
  },
  free: {
    title: 'Módulos gratuitos',
    yes: 'Gratis para todos los clientes',
    sold: 'Solo con un plan que lo cubra',
    unsold:
      'No es gratuito ni está en un plan, así que ningún cliente lo tiene',
    withdraw: 'Dejar de ofrecerlo gratis',
    withdrawHint: '{{module}}: los clientes necesitarán un plan que lo cubra.',
    withdrawTitle: '¿Dejar de ofrecerlo gratis?',
    withdrawConfirm: 'Exigir un plan',
  },
  refusals: {
    editedMeanwhile:
      'Un compañero lo cambió antes, así que no se ha guardado nada.',
    unknownCountry:
      'No se conocen festivos de este país o región. Elija otro o añada los días usted.',
    planNameTaken: 'Ya hay un plan llamado {{name}}.',
    tooManyPlans:
      'Puede tener {{limit}} planes como máximo. Elimine uno que no se use.',
    planInUse:
      'Este plan sigue en uso, por ejemplo en {{serial}}. Quite antes sus máquinas.',
  },
  validation: {
    wholeMinutes: 'Introduzca horas o minutos como números enteros.',
    targetTooShort: 'Introduzca al menos 1 minuto.',
    targetTooLong: 'Introduzca como máximo 8760 horas.',
    targetOutOfReach:
      'Con este horario de servicio, un objetivo tardaría más de diez años.',
    invalidTime: 'Elija una hora.',
    emptySpan: 'El fin debe ser distinto del inicio.',
    tooManySpans: 'Un día admite como máximo {{limit}} franjas.',
    noOpenTime:
      'Dé horario de servicio al menos a un día o elija «Las 24 horas».',
    unknownTimeZone: 'Elija una zona horaria de la lista.',
    invalidDate: 'Elija una fecha.',
    lastDayFirst: 'El último día no puede ser anterior al primero.',
    tooManyHolidays:
      'Puede añadir 250 días de cierre como máximo. Quite antes los pasados.',
    invalidAmount:
      'Introduzca un importe como 1249,50, sin separador de miles.',
    tooManyDecimals:
      'Demasiados decimales para esta moneda. No use separador de miles.',
  },
};

export default strings;
