import type english from '@i18n/en/machines';

const strings: typeof english = {
  noCustomer: 'Aún sin cliente',
  state: {
    claimed: 'Por confirmar',
    archived: 'Archivada',
    rejected: 'Registro rechazado',
  },
  picker: {
    machine: { label: 'Máquina', search: 'Buscar por n.º de serie' },
    model: { label: 'Modelo', search: 'Buscar modelos' },
    customer: { label: 'Cliente', search: 'Buscar clientes' },
    models: 'Modelos',
    none: 'Ninguno',
    searchOrAdd: 'Buscar o añadir un nombre',
    add: 'Añadir «{{name}}»',
    addFirst: 'Escriba un nombre para añadir el primero.',
    noMatch: 'Nada empieza por «{{name}}».',
  },
  add: 'Añadir máquina',
  register: 'Registrar máquina',
  edit: 'Editar máquina',
  field: {
    serial: 'Número de serie',
    customer: 'Cliente',
    site: 'Ubicación',
    operatingHours: 'Horas de marcha',
    installDate: 'Fecha de instalación',
    position: 'Posición GPS',
  },
  scanner: {
    title: 'Escanear máquina',
    starting: 'Iniciando la cámara…',
    ready: 'Apunte al código de la placa de la máquina',
    denied: {
      title: 'Sin acceso a la cámara',
      message:
        'Escriba abajo el número de serie o permita la cámara en los ajustes.',
    },
    unavailable: {
      title: 'No hay cámara disponible',
      message: 'Escriba abajo el número de serie de la placa de la máquina.',
    },
    openSettings: 'Abrir ajustes',
    torchOn: 'Encender la linterna',
    torchOff: 'Apagar la linterna',
    typeIt: 'Cópielo de la placa',
    find: 'Buscar máquina',
    scanAgain: 'Volver a escanear',
  },
  lookup: {
    loading: 'Buscando {{serial}}…',
    notASerial:
      'No es un número de serie. Escríbalo tal como figura en la placa.',
    unknownTitle: 'Ninguna máquina con el número {{serial}}',
    unknown: 'Compruebe el número de serie o registre esta máquina.',
    unknownAskAdmin:
      'Compruebe el número de serie o pida a un administrador que añada esta máquina.',
    offlineTitle: '{{serial}} no está guardada en este dispositivo',
    offline: 'Se buscará en cuanto vuelva la conexión.',
    error: 'No se pudo buscar {{serial}}.',
  },
  list: {
    title: 'Máquinas',
    group: {
      inService: 'En servicio',
      claims: 'Pendientes',
      archived: 'Archivadas',
    },
    filter: 'Filtrar',
    clearFilters: 'Quitar filtros',
    all: 'Todos',
    empty: {
      title: 'Aún no hay máquinas',
      admin:
        'Añada su primera máquina. Sus tickets, manuales e historial van ligados a su número de serie.',
      agent:
        'Las máquinas aparecen aquí cuando un administrador las añade o un cliente las registra.',
      customer:
        'Registre una máquina con su número de serie para abrir tickets y leer sus manuales.',
    },
    claims: {
      title: 'Nada que confirmar',
      message:
        'Las máquinas que registran los clientes esperan aquí hasta que el fabricante las confirma.',
    },
    archived: {
      title: 'No hay máquinas archivadas',
      message:
        'Aquí se conservan las máquinas eliminadas que tienen historial.',
    },
    noMatch: {
      title: 'Ninguna máquina coincide',
      message:
        'Escriba el número de serie desde el primer carácter y mire en las otras listas.',
    },
    labels: 'Imprimir etiquetas',
  },
  form: {
    title: 'Datos de la máquina',
    hint: {
      add: 'Solo hacen falta el número de serie y el modelo.',
      register:
        'Puede abrir tickets de inmediato. Los manuales llegan cuando el fabricante confirme.',
      edit: 'Cada cambio queda en el historial.',
    },
    serialPlaceholder: 'Como figura en la placa',
    sitePlaceholder: 'Planta, nave o línea',
    customerHint: 'Mientras no tenga cliente, solo la ve su personal.',
    claimRefused:
      'No se pudo registrar este número de serie. Compárelo con la placa o contacte con el fabricante.',
  },
  remove: {
    action: 'Eliminar máquina',
    title: '¿Eliminar {{serial}}?',
    message:
      'Una máquina con historial se archiva: sus tickets e historial se conservan y puede restaurarla. Si no lo tiene, se elimina definitivamente.',
  },
  detail: {
    title: 'Máquina',
    ask: 'Preguntar al manual',
    newTicket: 'Nuevo ticket',
    tabs: 'Sobre esta máquina',
    tab: {
      tickets: 'Tickets',
      maintenance: 'Mantenimiento',
      manuals: 'Manuales',
      parts: 'Repuestos',
      history: 'Historial',
    },
    parts: {
      title: 'Aún no hay pedidos',
      message: 'Los pedidos de esta máquina aparecen aquí.',
    },
    maintenance: {
      title: 'Aún no hay órdenes de trabajo',
      message: 'Aquí aparece el mantenimiento planificado y realizado.',
    },
    tickets: {
      title: 'Aún no hay tickets',
      message: 'Si algo falla en esta máquina, abra un ticket.',
    },
    manuals: {
      title: 'Aún no hay manuales',
      message:
        'Los manuales aparecen aquí cuando el fabricante los añade para este modelo.',
    },
    history: {
      title: 'Aún no hay historial',
      message: 'Aquí se registra todo lo que le ocurre a esta máquina.',
    },
    uploadHint: 'Basta subirlo una vez para todo el modelo.',
    manualsLocked: 'Los manuales no están disponibles',
    documents: 'Todos los documentos',
    articles: 'Base de conocimiento',
    fullHistory: 'Filtrar, verificar y exportar',
  },
  standing: {
    toConfirm:
      '{{customer}} ha registrado esta máquina. Confírmela para darle acceso a sus manuales.',
    claimed:
      'Ya puede abrir tickets. Los manuales llegan cuando el fabricante confirme esta máquina.',
    archived:
      'Esta máquina está fuera de servicio. Sus tickets e historial se conservan.',
    rejected:
      'Este registro no se confirmó, así que el número de serie vuelve a estar libre.',
    confirm: 'Confirmar',
    reject: 'Rechazar',
    restore: 'Restaurar máquina',
    confirmAfterAll: 'Confirmar igualmente',
  },
  refusals: {
    duplicateSerial: 'Ya existe una máquina con el número de serie {{serial}}.',
    ownerIsFixed:
      'Un administrador lo cambia con «Cambiar de cliente», en el menú de la máquina.',
    machineArchived: 'Esta máquina ya no está en servicio.',
    claimDecided: 'Ya se ha decidido sobre este registro.',
    machineHasOpenTicket:
      'El ticket {{ticket}} sigue abierto. Resuélvalo primero.',
    claimPending: 'Primero confirme o rechace el registro de esta máquina.',
    previousCustomer: 'Esto pertenece al cliente anterior de la máquina.',
    transferDateInFuture: 'La fecha no puede ser futura.',
  },
  validation: {
    sameCustomer: 'La máquina ya pertenece a este cliente.',
  },
  menu: {
    invite: 'Invitar a este cliente',
    transfer: 'Cambiar de cliente',
    label: 'Imprimir la etiqueta',
  },
  transfer: {
    reason: 'Motivo',
    reasonLabel: {
      resale: 'Revendida',
      takeBack: 'Retirada',
      correction: 'Cliente erróneo',
    },
    reasonHint: {
      resale: 'El plan de servicio termina y se borra la ubicación.',
      takeBack:
        'Solo su personal verá la máquina. El plan de servicio termina y se borra la ubicación.',
      correction:
        'El cliente se indicó por error. El plan de servicio y la ubicación se mantienen.',
    },
    newCustomer: 'Nuevo cliente',
    date: 'Fecha',
    dateHint: 'Para el historial. El acceso cambia en cuanto confirme.',
    effects:
      'El siguiente cliente nunca ve los tickets, pedidos, chats ni datos de sensores de {{customer}}. Los planes de mantenimiento, las órdenes de trabajo y los manuales van con la máquina.',
    openTickets_one: '{{count}} ticket sigue abierto. Resuélvalo primero.',
    openTickets_other:
      '{{count}} tickets siguen abiertos. Resuélvalos primero.',
    showTickets: 'Ver los tickets',
    confirmTitle: '¿Transferirla a {{customer}}?',
    confirmNoCustomerTitle: '¿Dejarla sin cliente?',
    confirmMessage:
      '{{customer}} pierde de inmediato el acceso a {{serial}}. Sus tickets resueltos se cierran y sus alarmas activas terminan.',
    noCustomerHint: 'Edite la máquina para asignarle uno.',
  },
  position: {
    locate: 'Usar mi ubicación',
    remove: 'Quitar la posición',
    denied:
      'El acceso a la ubicación está desactivado. Puede guardar la máquina sin posición.',
    unavailable:
      'No se encontró la posición. Active la ubicación y reinténtelo, o guarde sin ella.',
  },
};

export default strings;
